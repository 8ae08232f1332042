package appstore

import (
	"context"
	"fmt"
	"time"

	"ezwa/server/internal/billing/receipt"
)

// shortestGracePeriod is the shortest setting in App Store Connect. It applies when a grace
// period notification lacks gracePeriodExpiresDate.
const shortestGracePeriod = 3 * 24 * time.Hour

type notificationPayload struct {
	signedClaims
	NotificationType string `json:"notificationType"`
	Subtype          string `json:"subtype"`
	Data             *struct {
		AppAppleID            int64  `json:"appAppleId"`
		BundleID              string `json:"bundleId"`
		Environment           string `json:"environment"`
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

type renewalPayload struct {
	signedClaims
	GracePeriodExpiresDate *int64 `json:"gracePeriodExpiresDate"`
}

// VerifyNotification verifies a signedPayload and the signed objects inside it.
func (v *Verifier) VerifyNotification(_ context.Context, notification receipt.Notification) (*receipt.Transaction, error) {
	var payload notificationPayload
	if err := v.decodeSigned(notification.Payload, &payload); err != nil {
		return nil, err
	}
	data := payload.Data
	if data == nil {
		return nil, nil
	}
	if err := v.checkApp(data.BundleID, data.Environment); err != nil {
		return nil, err
	}
	if data.Environment == environmentProduction && data.AppAppleID != v.appAppleID {
		return nil, fmt.Errorf("%w: appAppleId is %d, expected %d", receipt.ErrInvalid, data.AppAppleID, v.appAppleID)
	}
	if data.SignedTransactionInfo == "" {
		return nil, nil
	}
	transaction, err := v.decodeTransaction(data.SignedTransactionInfo)
	if err != nil {
		return nil, err
	}
	var renewal renewalPayload
	if data.SignedRenewalInfo != "" {
		if err := v.decodeSigned(data.SignedRenewalInfo, &renewal); err != nil {
			return nil, err
		}
	}
	transaction.ObservedAt = payload.getSignedAt()
	return payload.applyTo(transaction, renewal), nil
}

// applyTo adds what the notification's type says to its transaction. Unknown types yield nil.
func (p notificationPayload) applyTo(transaction receipt.Transaction, renewal renewalPayload) *receipt.Transaction {
	switch p.NotificationType {
	case "SUBSCRIBED", "DID_RENEW", "ONE_TIME_CHARGE", "OFFER_REDEEMED", "RENEWAL_EXTENDED", "DID_CHANGE_RENEWAL_PREF":
		return &transaction
	case "REFUND", "REVOKE":
		if transaction.RefundShare == nil {
			transaction.RefundShare = new(receipt.FullRefund)
		}
		return &transaction
	case "REFUND_REVERSED":
		transaction.RefundShare = new(0)
		return &transaction
	case "DID_FAIL_TO_RENEW":
		if p.Subtype == "GRACE_PERIOD" {
			return startGracePeriod(transaction, renewal)
		}
		return endAccess(transaction)
	case "GRACE_PERIOD_EXPIRED", "EXPIRED":
		return endAccess(transaction)
	default:
		return nil
	}
}

func startGracePeriod(transaction receipt.Transaction, renewal renewalPayload) *receipt.Transaction {
	transaction.GraceExpiresAt = parseMilliseconds(renewal.GracePeriodExpiresDate)
	if transaction.GraceExpiresAt == nil {
		transaction.GraceExpiresAt = new(transaction.ObservedAt.Add(shortestGracePeriod))
	}
	return &transaction
}

func endAccess(transaction receipt.Transaction) *receipt.Transaction {
	if transaction.ExpiresAt == nil || transaction.ExpiresAt.After(transaction.ObservedAt) {
		transaction.ExpiresAt = new(transaction.ObservedAt)
	}
	transaction.GraceExpiresAt = transaction.ExpiresAt
	return &transaction
}
