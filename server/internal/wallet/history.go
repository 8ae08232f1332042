package wallet

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/gift"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
)

type historyFilter struct {
	userID uuid.UUID
	kind   *api.WalletTransactionKind
	// ignoresBlocks also names the banned and blocked members on the other side of a gift.
	ignoresBlocks bool
}

var selectHistory = `
	SELECT t.id, t.user_id, t.kind, t.amount, t.debt_change, t.ref, t.created_at,
		(SELECT store FROM store_transactions WHERE id = t.ref),
		coalesce(gs.quantity, 0), coalesce(gs.coins, 0), coalesce(gs.context_type, ''),
		` + gift.Select + `, ` + member.Select("u") + `
	FROM (
		SELECT * FROM wallet_transactions
		WHERE user_id = $1 AND (created_at, id) < ($2, $3) AND kind = coalesce($4, kind)
		ORDER BY created_at DESC, id DESC LIMIT $6
	) t
	LEFT JOIN gift_sends gs ON gs.id = t.ref
	LEFT JOIN gifts g ON g.id = gs.gift_id
	LEFT JOIN users u ON u.id = CASE t.kind WHEN 'gift_in' THEN gs.sender_id ELSE gs.receiver_id END
		AND u.status <> 'deleted' AND ($5 OR ` + member.IsVisible("u", "$1") + `)
	ORDER BY t.created_at DESC, t.id DESC`

func (s *Service) loadHistory(ctx context.Context, filter historyFilter, cursor *string) (page.Result[api.WalletTransaction], error) {
	getKey := func(entry api.WalletTransaction) page.TimeKey {
		return page.TimeKey{Time: entry.CreatedAt, ID: entry.ID}
	}
	return page.Load(cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.WalletTransaction, error) {
		return database.QueryRows(ctx, s.DB, s.scanTransaction, selectHistory,
			filter.userID, key.Time, key.ID, filter.kind, filter.ignoresBlocks, page.QueryLimit)
	})
}

func (s *Service) scanTransaction(row pgx.CollectableRow) (api.WalletTransaction, error) {
	var entry api.WalletTransaction
	var send api.WalletGiftSend
	var sentGift *gift.Row
	var otherMember *member.Row
	err := row.Scan(&entry.ID, &entry.UserID, &entry.Kind, &entry.Amount, &entry.DebtChange, &entry.Ref, &entry.CreatedAt,
		&entry.Store, &send.Quantity, &send.Coins, &send.ContextType, &sentGift, &otherMember)
	if otherMember != nil {
		send.OtherMember = new(s.Members.Present(*otherMember))
	}
	if sentGift != nil {
		send.Gift = s.gifts.Present(*sentGift)
		entry.GiftSend = &send
	}
	return entry, err
}
