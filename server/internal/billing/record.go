package billing

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/billing/receipt"
	"ezwa/server/internal/database"
	"ezwa/server/internal/ledger"
	"ezwa/server/internal/realtime"
)

// purchase is a store_transactions row after a store's statement has been merged into it.
type purchase struct {
	id uuid.UUID
	// ownerID is uuid.Nil until a member claims a purchase that names none.
	ownerID       uuid.UUID
	creditedCoins int
	dueCoins      int
}

// recordTransaction stores what a store said, and brings its owner's coins or Plus in line with all that
// is now known. claimantID is the member who posted the receipt, or uuid.Nil for the store's own message.
func (s *Service) recordTransaction(ctx context.Context, store api.BillingStore, transaction receipt.Transaction, claimantID uuid.UUID) (purchase, error) {
	sold, isKnown := findProduct(transaction.ProductID)
	if !isKnown {
		return purchase{}, newUnknownProductError(transaction.ProductID)
	}
	var recorded purchase
	err := s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := tx.Lock(ctx, "purchase:"+string(store)+":"+transaction.OriginalID); err != nil {
			return err
		}
		ownerID, err := findOwner(ctx, tx, store, transaction, claimantID)
		if err != nil {
			return err
		}
		if transaction.IsSandbox && !slices.Contains(s.stores.SandboxUserIDs, ownerID) {
			return apperror.Forbidden(api.ErrorCodeSandboxPurchase, "user %s is not in STORE_SANDBOX_USER_IDS", ownerID)
		}
		if recorded, err = mergeStatement(ctx, tx, store, transaction, ownerID, sold); err != nil || ownerID == uuid.Nil {
			return err
		}
		if transaction.NeedsAcknowledgement {
			s.Jobs.EnqueueOnCommit(tx, acknowledgementJobName, recorded.id)
		}
		if sold.isSubscription {
			return s.updatePlus(ctx, tx, ownerID, store, transaction.ReplacedID)
		}
		return s.settleCoins(ctx, tx, recorded)
	})
	return recorded, err
}

// findOwner returns the first of: the purchase's recorded owner, the member it names, the owner of the
// subscription that it renews or replaces, and claimantID. It passes over a deleted account unless that
// account was credited with the coins, so that a member who signs up again can restore Plus.
func findOwner(ctx context.Context, tx *database.Tx, store api.BillingStore, transaction receipt.Transaction, claimantID uuid.UUID) (uuid.UUID, error) {
	ownerID, err := database.QueryOne(ctx, tx, pgx.RowTo[uuid.UUID], `
		SELECT u.id FROM (
			SELECT user_id, CASE WHEN transaction_id = $2 THEN 1 ELSE 3 END AS priority, expires_at, expires_at IS NULL AS is_coin_pack
			FROM store_transactions WHERE store = $1 AND original_id IN ($3, $4)
			UNION ALL SELECT $5, 2, NULL, false
		) candidate JOIN users u ON u.id = candidate.user_id
		WHERE u.status <> 'deleted' OR candidate.is_coin_pack
		ORDER BY candidate.priority, candidate.expires_at DESC LIMIT 1`,
		store, transaction.ID, transaction.OriginalID, transaction.ReplacedID, transaction.AccountID)
	if errors.Is(err, pgx.ErrNoRows) {
		return claimantID, nil
	}
	return ownerID, err
}

// mergeStatement keeps the latest statement about each of expiry, grace period and refund, so a late
// notification or an old receipt undoes nothing.
func mergeStatement(ctx context.Context, tx *database.Tx, store api.BillingStore, transaction receipt.Transaction, ownerID uuid.UUID, sold product) (purchase, error) {
	arguments := pgx.NamedArgs{
		"store": store, "id": transaction.ID, "originalId": transaction.OriginalID, "productId": transaction.ProductID,
		"quantity": transaction.Quantity, "ownerId": uuid.NullUUID{UUID: ownerID, Valid: ownerID != uuid.Nil},
		"expiresAt": transaction.ExpiresAt, "graceExpiresAt": transaction.GraceExpiresAt, "refundShare": transaction.RefundShare,
		"needsAcknowledgement": transaction.NeedsAcknowledgement, "observedAt": transaction.ObservedAt,
	}
	const updatePurchase = `UPDATE store_transactions SET `
	const isPurchase = ` WHERE store = @store AND transaction_id = @id`
	err := database.ExecAll(ctx, tx, []string{
		`INSERT INTO store_transactions (store, transaction_id, original_id, product_id, quantity, user_id, expires_at, observed_at, needs_acknowledgement)
		VALUES (@store, @id, @originalId, @productId, @quantity, @ownerId, @expiresAt, @observedAt, @needsAcknowledgement)
		ON CONFLICT (store, transaction_id) DO UPDATE SET user_id = coalesce(excluded.user_id, store_transactions.user_id)`,
		updatePurchase + `expires_at = @expiresAt, observed_at = @observedAt` + isPurchase + ` AND observed_at <= @observedAt`,
		updatePurchase + `grace_expires_at = @graceExpiresAt, grace_observed_at = @observedAt` + isPurchase +
			` AND @graceExpiresAt::timestamptz IS NOT NULL AND grace_observed_at <= @observedAt`,
		updatePurchase + `refund_share = @refundShare, refund_observed_at = @observedAt` + isPurchase +
			` AND @refundShare::integer IS NOT NULL AND refund_observed_at <= @observedAt`,
		updatePurchase + `needs_acknowledgement = true` + isPurchase + ` AND @needsAcknowledgement`,
	}, arguments)
	if err != nil {
		return purchase{}, err
	}
	merged := purchase{ownerID: ownerID}
	var quantity, refundShare int
	err = tx.QueryRow(ctx, `SELECT id, credited_coins, quantity, refund_share FROM store_transactions`+isPurchase, arguments).
		Scan(&merged.id, &merged.creditedCoins, &quantity, &refundShare)
	boughtCoins := sold.coins * quantity
	merged.dueCoins = boughtCoins - boughtCoins*refundShare/receipt.FullRefund
	return merged, err
}

// settleCoins credits or takes back the difference between what a purchase is worth and what it has paid out.
func (s *Service) settleCoins(ctx context.Context, tx *database.Tx, recorded purchase) error {
	difference := recorded.dueCoins - recorded.creditedCoins
	if difference == 0 {
		return nil
	}
	if _, err := tx.Exec(ctx, `UPDATE store_transactions SET credited_coins = $2 WHERE id = $1`, recorded.id, recorded.dueCoins); err != nil {
		return err
	}
	adjustment := ledger.Adjustment{UserID: recorded.ownerID, Coins: difference, Ref: recorded.id, CreatedAt: s.Clock.Now()}
	if err := ledger.AdjustCoins(ctx, tx, adjustment); err != nil {
		return err
	}
	return s.announceChange(ctx, tx, recorded.ownerID, "wallet.changed")
}

// updatePlus sets a member's expiry to the latest among their subscriptions that still count.
func (s *Service) updatePlus(ctx context.Context, tx *database.Tx, userID uuid.UUID, store api.BillingStore, replacedID string) error {
	// The lock comes first, so that the update sees a subscription which another transaction has just recorded.
	err := database.ExecAll(ctx, tx, []string{
		`SELECT FROM users WHERE id = @userId FOR NO KEY UPDATE`,
		`UPDATE store_transactions SET is_replaced = true WHERE store = @store AND transaction_id = @replacedId`,
		`UPDATE users SET plus_expires_at = (
			SELECT max(greatest(expires_at, grace_expires_at)) FROM store_transactions
			WHERE user_id = @userId AND refund_share = 0 AND NOT is_replaced
		) WHERE id = @userId AND status <> 'deleted'`,
	}, pgx.NamedArgs{"userId": userID, "store": store, "replacedId": replacedID})
	if err != nil {
		return err
	}
	return s.announceChange(ctx, tx, userID, "me.changed")
}

func (s *Service) announceChange(ctx context.Context, tx *database.Tx, userID uuid.UUID, eventType string) error {
	return s.Hub.PublishOnCommit(ctx, tx,
		realtime.Event{Channel: realtime.GetUserChannel(userID), Type: eventType, Payload: api.ResourceReference{ID: userID}})
}
