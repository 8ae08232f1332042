package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/billing/receipt"
	"ezwa/server/internal/jobs"
)

const (
	acknowledgementJobName = "acknowledge-purchase"
	// awaitsAcknowledgement excludes an unclaimed purchase, which the store should refund.
	awaitsAcknowledgement = `needs_acknowledgement AND user_id IS NOT NULL`
)

func (s *Service) getAcknowledgementJob() jobs.Job {
	return jobs.Job{
		Name:         acknowledgementJobName,
		PendingQuery: `SELECT id FROM store_transactions WHERE ` + awaitsAcknowledgement,
		Run:          s.acknowledgePurchase,
		Timeout:      30 * time.Second,
		Concurrency:  2,
	}
}

func (s *Service) acknowledgePurchase(ctx context.Context, id uuid.UUID) error {
	var store api.BillingStore
	var proof receipt.Receipt
	err := s.DB.QueryRow(ctx, `
		SELECT store, transaction_id, product_id, expires_at IS NOT NULL FROM store_transactions
		WHERE id = $1 AND `+awaitsAcknowledgement, id,
	).Scan(&store, &proof.Data, &proof.ProductID, &proof.IsSubscription)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	acknowledger, canAcknowledge := s.stores.Verifiers[store].(receipt.Acknowledger)
	if !canAcknowledge {
		return fmt.Errorf("purchase %s awaits acknowledgement, but store %q is not configured", id, store)
	}
	// The store rejects a purchase that is already consumed or refunded, and a retry would not change that.
	if err := acknowledger.Acknowledge(ctx, proof); err != nil && !errors.Is(err, receipt.ErrInvalid) {
		return err
	}
	_, err = s.DB.Exec(ctx, `UPDATE store_transactions SET needs_acknowledgement = false WHERE id = $1`, id)
	return err
}

// applyListedRefunds covers the refunds whose notifications were lost.
func (s *Service) applyListedRefunds(ctx context.Context) error {
	for store, verifier := range s.stores.Verifiers {
		lister, canList := verifier.(receipt.RefundLister)
		if !canList {
			continue
		}
		refunds, err := lister.ListRefunds(ctx)
		if err != nil {
			return fmt.Errorf("list the refunds of store %q: %w", store, err)
		}
		for _, refund := range refunds {
			if err := s.applyStoreStatement(ctx, store, refund); err != nil {
				return err
			}
		}
	}
	return nil
}
