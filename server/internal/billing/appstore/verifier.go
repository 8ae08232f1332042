// Package appstore verifies App Store signed transactions and Server Notifications V2 offline.
package appstore

import (
	"context"
	"crypto/x509"
	"encoding/pem"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ezwa/server/internal/billing/receipt"
)

const (
	environmentProduction = "Production"
	environmentSandbox    = "Sandbox"
)

// Config identifies the app and the root that its receipts must chain to.
type Config struct {
	// RootCertificate is Apple Root CA - G3, in DER or PEM.
	RootCertificate []byte
	BundleID        string
	// AppAppleID is the app's numeric identifier in App Store Connect.
	AppAppleID int64
}

// Verifier implements receipt.Verifier for the App Store.
type Verifier struct {
	roots      *x509.CertPool
	bundleID   string
	appAppleID int64
}

// NewVerifier returns a Verifier that trusts config.RootCertificate only.
func NewVerifier(config Config) (*Verifier, error) {
	if config.BundleID == "" || config.AppAppleID == 0 {
		return nil, errors.New("the App Store verifier needs BundleID and AppAppleID")
	}
	der := config.RootCertificate
	if block, _ := pem.Decode(der); block != nil {
		der = block.Bytes
	}
	root, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, fmt.Errorf("parse the App Store root certificate: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Verifier{roots: roots, bundleID: config.BundleID, appAppleID: config.AppAppleID}, nil
}

type transactionPayload struct {
	signedClaims
	TransactionID         string    `json:"transactionId"`
	OriginalTransactionID string    `json:"originalTransactionId"`
	BundleID              string    `json:"bundleId"`
	Environment           string    `json:"environment"`
	ProductID             string    `json:"productId"`
	Quantity              int       `json:"quantity"`
	AppAccountToken       uuid.UUID `json:"appAccountToken"`
	ExpiresDate           *int64    `json:"expiresDate"`
	RevocationDate        *int64    `json:"revocationDate"`
	RevocationPercentage  *int      `json:"revocationPercentage"`
}

// VerifyReceipt verifies a signed transaction. The product is the signed one, not the claimed one.
func (v *Verifier) VerifyReceipt(_ context.Context, proof receipt.Receipt) (receipt.Transaction, error) {
	return v.decodeTransaction(proof.Data)
}

func (v *Verifier) decodeTransaction(jws string) (receipt.Transaction, error) {
	var payload transactionPayload
	if err := v.decodeSigned(jws, &payload); err != nil {
		return receipt.Transaction{}, err
	}
	if err := v.checkApp(payload.BundleID, payload.Environment); err != nil {
		return receipt.Transaction{}, err
	}
	if payload.TransactionID == "" || payload.OriginalTransactionID == "" {
		return receipt.Transaction{}, fmt.Errorf("%w: transactionId or originalTransactionId is empty", receipt.ErrInvalid)
	}
	// Transaction identifiers are unique only within one environment.
	return receipt.Transaction{
		ID:          payload.Environment + ":" + payload.TransactionID,
		OriginalID:  payload.Environment + ":" + payload.OriginalTransactionID,
		ProductID:   payload.ProductID,
		Quantity:    max(payload.Quantity, 1),
		AccountID:   payload.AppAccountToken,
		IsSandbox:   payload.Environment == environmentSandbox,
		ExpiresAt:   parseMilliseconds(payload.ExpiresDate),
		RefundShare: payload.getRefundShare(),
		ObservedAt:  payload.getSignedAt(),
	}, nil
}

func (p transactionPayload) getRefundShare() *int {
	switch {
	case p.RevocationDate == nil:
		return nil
	case p.RevocationPercentage == nil:
		return new(receipt.FullRefund)
	default:
		return new(min(max(*p.RevocationPercentage, 0), receipt.FullRefund))
	}
}

// checkApp also rejects the Xcode and LocalTesting environments, whose data Apple does not sign.
func (v *Verifier) checkApp(bundleID, environment string) error {
	if bundleID != v.bundleID {
		return fmt.Errorf("%w: bundleId is %q, expected %q", receipt.ErrInvalid, bundleID, v.bundleID)
	}
	if environment != environmentProduction && environment != environmentSandbox {
		return fmt.Errorf("%w: environment %q is not accepted", receipt.ErrInvalid, environment)
	}
	return nil
}

func parseMilliseconds(milliseconds *int64) *time.Time {
	if milliseconds == nil {
		return nil
	}
	return new(time.UnixMilli(*milliseconds).UTC())
}
