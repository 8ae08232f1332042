package fake

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/billing/receipt"
	"ezwa/server/internal/clock"
)

var subscriptionDays = map[string]int{"plus_monthly": 30, "plus_yearly": 365}

// StoreReceipt is the unsigned receipt that the app's fake billing issues. It is also the payload of
// the fake store's notifications.
type StoreReceipt struct {
	TransactionID   string    `json:"transactionId"`
	ProductID       string    `json:"productId"`
	AppAccountToken uuid.UUID `json:"appAccountToken"`
	IsRefunded      bool      `json:"isRefunded,omitempty"`
}

// ToRequest returns the body of POST /billing/purchases.
func (r StoreReceipt) ToRequest() api.BillingReceipt {
	return api.BillingReceipt{Store: api.BillingStoreApple, ProductID: r.ProductID, Receipt: r.encode()}
}

// ToRefundNotification returns the body of POST /billing/apple-notifications that refunds the purchase.
func (r StoreReceipt) ToRefundNotification() api.BillingAppleNotification {
	r.IsRefunded = true
	return api.BillingAppleNotification{SignedPayload: r.encode()}
}

func (r StoreReceipt) encode() string {
	return fmt.Sprintf(`{"transactionId":%q,"productId":%q,"appAccountToken":%q,"isRefunded":%t}`,
		r.TransactionID, r.ProductID, r.AppAccountToken, r.IsRefunded)
}

// Store believes every StoreReceipt. A subscription starts when the store first sees it.
type Store struct {
	Clock clock.Clock

	purchaseTimes sync.Map
}

// VerifyReceipt decodes a StoreReceipt.
func (s *Store) VerifyReceipt(_ context.Context, proof receipt.Receipt) (receipt.Transaction, error) {
	var decoded StoreReceipt
	if err := json.Unmarshal([]byte(proof.Data), &decoded); err != nil {
		return receipt.Transaction{}, fmt.Errorf("%w: %w", receipt.ErrInvalid, err)
	}
	if err := uuid.Validate(decoded.TransactionID); err != nil {
		return receipt.Transaction{}, fmt.Errorf("%w: transactionId: %w", receipt.ErrInvalid, err)
	}
	transaction := receipt.Transaction{
		ID: decoded.TransactionID, OriginalID: decoded.TransactionID, ProductID: decoded.ProductID,
		Quantity: 1, AccountID: decoded.AppAccountToken, ObservedAt: s.Clock.Now(),
	}
	if dayCount, isSubscription := subscriptionDays[decoded.ProductID]; isSubscription {
		purchasedAt, _ := s.purchaseTimes.LoadOrStore(transaction.ID, transaction.ObservedAt)
		transaction.ExpiresAt = new(purchasedAt.(time.Time).AddDate(0, 0, dayCount))
	}
	if decoded.IsRefunded {
		transaction.RefundShare = new(receipt.FullRefund)
	}
	return transaction, nil
}

// VerifyNotification decodes a payload that is a StoreReceipt.
func (s *Store) VerifyNotification(ctx context.Context, notification receipt.Notification) (*receipt.Transaction, error) {
	transaction, err := s.VerifyReceipt(ctx, receipt.Receipt{Data: notification.Payload})
	if err != nil {
		return nil, err
	}
	return &transaction, nil
}
