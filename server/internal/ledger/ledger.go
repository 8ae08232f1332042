// Package ledger makes every change to coins and diamonds. A balance and its wallet_transactions row
// change in one transaction, so each balance equals the sum of its ledger.
//
// A transaction locks at most one wallets row and then at most one diamond_shards row, so no two
// can deadlock.
package ledger

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"ezwa/server/api"
	"ezwa/server/internal/database"
)

const (
	coinsPerDiamond   = 2
	diamondShardCount = 64
)

// Adjustment is a top-up if Coins is positive, and otherwise a refund.
type Adjustment struct {
	UserID    uuid.UUID
	Coins     int
	Ref       uuid.UUID
	CreatedAt time.Time
}

// GetWallet returns the balances of userID, which are zero before the first transaction.
func GetWallet(ctx context.Context, q database.Querier, userID uuid.UUID) (api.Wallet, error) {
	wallet := api.Wallet{UserID: userID}
	err := q.QueryRow(ctx, `
		SELECT coalesce(w.coins, 0), coalesce(w.debt, 0), shards.diamonds
		FROM (SELECT coalesce(sum(diamonds), 0)::bigint AS diamonds FROM diamond_shards WHERE user_id = $1) shards
		LEFT JOIN wallets w ON w.user_id = $1`, userID,
	).Scan(&wallet.Coins, &wallet.Debt, &wallet.Diamonds)
	return wallet, err
}

// AdjustCoins applies a top-up or a refund. A top-up settles debt first, and the part of a refund
// that the balance cannot cover becomes debt.
func AdjustCoins(ctx context.Context, tx *database.Tx, adjustment Adjustment) error {
	var coins, debt int
	err := tx.QueryRow(ctx, `
		INSERT INTO wallets (user_id) VALUES ($1)
		ON CONFLICT (user_id) DO UPDATE SET coins = wallets.coins
		RETURNING coins, debt`, adjustment.UserID).Scan(&coins, &debt)
	if err != nil {
		return err
	}
	netCoins := coins - debt + adjustment.Coins
	coinChange, debtChange := max(netCoins, 0)-coins, max(-netCoins, 0)-debt
	kind := api.WalletTransactionKindTopup
	if adjustment.Coins < 0 {
		kind = api.WalletTransactionKindRefund
	}
	_, err = tx.Exec(ctx, `
		WITH balance AS (UPDATE wallets SET coins = coins + $2, debt = debt + $3 WHERE user_id = $1)
		INSERT INTO wallet_transactions (user_id, amount, debt_change, kind, ref, created_at)
		VALUES ($1, $2, $3, $4, $5, $6)`,
		adjustment.UserID, coinChange, debtChange, kind, adjustment.Ref, adjustment.CreatedAt)
	return err
}

// ConvertToDiamonds returns what the receiver of one gift earns.
func ConvertToDiamonds(coins int) int {
	return coins / coinsPerDiamond
}

// QueueGift adds the debit and the credit of send to batch. If the sender's balance is too low, the
// whole batch fails with an error that IsOverdraft recognises.
func QueueGift(batch *pgx.Batch, send api.GiftSend) {
	shardIndex := int(send.SenderID[len(send.SenderID)-1]) % diamondShardCount
	// Reading user_id from debit and credit orders the two locks, and fails if the sender has no wallet.
	batch.Queue(`
		WITH debit AS (
			UPDATE wallets SET coins = coins - $3::bigint WHERE user_id = $1 RETURNING user_id
		), credit AS (
			INSERT INTO diamond_shards (user_id, shard_index, diamonds) SELECT $2, $5, $4 FROM debit
			ON CONFLICT (user_id, shard_index) DO UPDATE SET diamonds = diamond_shards.diamonds + excluded.diamonds
			RETURNING user_id
		)
		INSERT INTO wallet_transactions (user_id, kind, amount, ref, created_at)
		VALUES ((SELECT user_id FROM debit), 'gift_out', -$3::bigint, $6, $7),
			((SELECT user_id FROM credit), 'gift_in', $4, $6, $7)`,
		send.SenderID, send.ReceiverID, send.Coins, ConvertToDiamonds(send.Coins), shardIndex, send.ID, send.CreatedAt)
}

// IsOverdraft reports whether err is the refusal of a debit that exceeds the balance.
func IsOverdraft(err error) bool {
	failure, isPostgres := errors.AsType[*pgconn.PgError](err)
	return isPostgres && failure.ConstraintName == "wallets_coins_not_negative"
}
