// Package receipt describes store purchases independently of the store that sold them.
package receipt

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
)

// FullRefund is the RefundShare of a purchase refunded in full. Shares are thousandths of a percent.
const FullRefund = 100_000

var (
	// ErrInvalid marks a receipt or notification that can never become valid, so a retry is useless.
	ErrInvalid = errors.New("invalid receipt")
	// ErrPending marks a purchase whose payment the store has not collected yet.
	ErrPending = errors.New("purchase is pending")
)

// Receipt is the proof of purchase that the app received from its store.
type Receipt struct {
	ProductID      string
	IsSubscription bool
	// Data is an App Store signed transaction or a Google Play purchase token.
	Data string
}

// Transaction is a store's verified statement about one purchase at ObservedAt.
type Transaction struct {
	// ID is unique within the store. A purchase is credited once per ID.
	ID string
	// OriginalID is shared by the renewals of a subscription, which all have one owner.
	OriginalID string
	// ReplacedID names the transaction that this one supersedes, or is empty.
	ReplacedID string
	ProductID  string
	Quantity   int
	// AccountID is the member named at purchase time, or uuid.Nil.
	AccountID uuid.UUID
	IsSandbox bool
	// ExpiresAt is nil for a coin pack.
	ExpiresAt *time.Time
	// GraceExpiresAt is nil when the statement says nothing about a billing grace period.
	GraceExpiresAt *time.Time
	// RefundShare is nil when the statement says nothing about refunds, and 0 when one is reversed.
	RefundShare *int
	// NeedsAcknowledgement is set while the store would refund the purchase unless acknowledged.
	NeedsAcknowledgement bool
	ObservedAt           time.Time
}

// Notification is an unverified request from a store's server.
type Notification struct {
	// Payload is the App Store's signedPayload or the decoded data of a Pub/Sub message.
	Payload string
	// BearerToken authenticates a Pub/Sub push request.
	BearerToken string
}

// Verifier checks the receipts and notifications of one store.
// An error that wraps neither ErrInvalid nor ErrPending is transient.
type Verifier interface {
	VerifyReceipt(ctx context.Context, receipt Receipt) (Transaction, error)
	// VerifyNotification returns nil for an authentic notification that changes no purchase.
	VerifyNotification(ctx context.Context, notification Notification) (*Transaction, error)
}

// Acknowledger is implemented by a Verifier whose store must be told that a purchase was delivered.
type Acknowledger interface {
	Acknowledge(ctx context.Context, receipt Receipt) error
}

// RefundLister is implemented by a Verifier whose store lists recent refunds of coin packs.
type RefundLister interface {
	ListRefunds(ctx context.Context) ([]Transaction, error)
}
