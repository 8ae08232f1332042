package devserver

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/dev/fake"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/billing"
	"ezwa/server/internal/billing/receipt"
	"ezwa/server/internal/database"
	"ezwa/server/internal/ledger"
)

const maxGrantedCoins = 1_000_000_000_000

func (s *Server) createFakeStores() billing.Stores {
	store := &fake.Store{Clock: s.Clock}
	return billing.Stores{Verifiers: map[api.BillingStore]receipt.Verifier{api.BillingStoreApple: store, api.BillingStoreGoogle: store}}
}

// grantCoins records a top-up that no store sold.
func (s *Server) grantCoins(ctx context.Context, userID uuid.UUID, coins int) error {
	if coins < 0 || coins > maxGrantedCoins {
		return apperror.BadRequest("coins is %d; expected 0 to %d", coins, maxGrantedCoins)
	}
	if coins == 0 {
		return nil
	}
	return s.Platform.DB.Transact(ctx, func(tx *database.Tx) error {
		return ledger.AdjustCoins(ctx, tx, ledger.Adjustment{UserID: userID, Coins: coins, Ref: uuid.New(), CreatedAt: s.Clock.Now()})
	})
}
