package testserver

import (
	"context"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/dev/fake"
	"ezwa/server/internal/gift"
)

// The ids of built-in gifts, named for their prices.
const (
	Gift10Coins      = "finjan"
	Gift30Coins      = "dates"
	Gift50Coins      = "rose"
	Gift150Coins     = "dallah"
	VIPGift2000Coins = "tent"
)

// NewGiftInput returns a request with a new request id.
func NewGiftInput(giftID string, receiver *Member, contextType api.GiftContextType, contextID uuid.UUID) api.GiftSendInput {
	return api.GiftSendInput{
		RequestID: uuid.NewString(), GiftID: giftID, ReceiverID: receiver.ID, ContextType: contextType, ContextID: contextID,
	}
}

// AllowAllReelGifts replaces the reel context with one that refuses nobody, for tests of the rules that
// hold in every context.
func (s *Server) AllowAllReelGifts() {
	s.Features.RegisterContext(api.GiftContextTypeReel, gift.Context{
		Authorize: func(context.Context, gift.Target) error { return nil },
	})
}

// NewReelGiftInput returns a request that AllowAllReelGifts admits.
func NewReelGiftInput(giftID string, receiver *Member) api.GiftSendInput {
	return NewGiftInput(giftID, receiver, api.GiftContextTypeReel, uuid.New())
}

// RequestGift posts a gift and returns the response, whatever its status.
func (m *Member) RequestGift(t *testing.T, input api.GiftSendInput) client.Response {
	t.Helper()
	return m.Request(t, http.MethodPost, "/gift-sends", input)
}

// SendGift posts a gift that must succeed.
func (m *Member) SendGift(t *testing.T, input api.GiftSendInput) api.GiftSend {
	t.Helper()
	return Post[api.GiftSend](t, m, "/gift-sends", input)
}

// GetWallet returns the member's balances.
func (m *Member) GetWallet(t *testing.T) api.Wallet {
	t.Helper()
	return Get[api.Wallet](t, m, "/wallet")
}

// ListTransactions returns the first page of the member's ledger.
func (m *Member) ListTransactions(t *testing.T) []api.WalletTransaction {
	t.Helper()
	return Get[api.WalletTransactionPage](t, m, "/wallet/transactions").Items
}

// BuyProduct buys from the fake store.
func (m *Member) BuyProduct(t *testing.T, productID string) fake.StoreReceipt {
	t.Helper()
	purchase := fake.StoreReceipt{TransactionID: uuid.NewString(), ProductID: productID, AppAccountToken: m.ID}
	m.RequireSuccess(t, http.MethodPost, "/billing/purchases", purchase.ToRequest())
	return purchase
}

// RequireBalancedLedger checks that every balance equals the sum of its ledger, and that each gift has
// exactly its debit and its credit.
func (s *Server) RequireBalancedLedger(t require.TestingT) {
	var unbalancedCount, unpairedCount int
	err := s.DB.QueryRow(context.Background(), `
		SELECT (
			SELECT count(*) FROM users u LEFT JOIN wallets w ON w.user_id = u.id
			WHERE (coalesce(w.coins, 0), coalesce(w.debt, 0), (SELECT coalesce(sum(diamonds), 0) FROM diamond_shards WHERE user_id = u.id)) <> (
				SELECT coalesce(sum(amount) FILTER (WHERE kind <> 'gift_in'), 0), coalesce(sum(debt_change), 0),
					coalesce(sum(amount) FILTER (WHERE kind = 'gift_in'), 0)
				FROM wallet_transactions WHERE user_id = u.id)
		), (
			SELECT count(*) FROM (
				SELECT id, sender_id, -coins FROM gift_sends UNION ALL SELECT id, receiver_id, coins / 2 FROM gift_sends
			) expected (ref, user_id, amount)
			FULL JOIN (SELECT * FROM wallet_transactions WHERE kind IN ('gift_out', 'gift_in')) actual USING (ref, user_id, amount)
			WHERE expected.ref IS NULL OR actual.ref IS NULL
		)`).Scan(&unbalancedCount, &unpairedCount)
	require.NoError(t, err)
	require.Zero(t, unbalancedCount, "members whose balances differ from their ledgers")
	require.Zero(t, unpairedCount, "ledger rows that do not match a gift")
}
