// Package billing turns verified store purchases into coins and Plus.
package billing

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/billing/receipt"
	"ezwa/server/internal/ledger"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
)

// redeemRule protects the daily quota of Google Play's API.
var redeemRule = ratelimit.Rule{Name: "purchases", MaxCount: 60, Window: time.Minute}

// Service implements the billing routes.
type Service struct {
	*platform.Platform
	stores Stores
}

// NewService registers the acknowledgement job and the daily search for refunds.
func NewService(p *platform.Platform, stores Stores) *Service {
	s := &Service{Platform: p, stores: stores}
	p.Jobs.Register(s.getAcknowledgementJob())
	p.Deadlines.Schedule("apply store refunds", "@daily", s.applyListedRefunds)
	return s
}

// RedeemPurchase delivers the purchase of a receipt to the member it belongs to, and fails unless that
// member is the viewer.
func (s *Service) RedeemPurchase(ctx context.Context, request api.RedeemPurchaseRequestObject) (api.RedeemPurchaseResponseObject, error) {
	input, viewerID := request.Body, session.GetUserID(ctx)
	claimedProduct, isKnown := findProduct(input.ProductID)
	if !isKnown {
		return nil, newUnknownProductError(input.ProductID)
	}
	verifier, err := s.getVerifier(input.Store)
	if err != nil {
		return nil, err
	}
	if err := s.Limiter.Check(ctx, redeemRule, viewerID); err != nil {
		return nil, err
	}
	transaction, err := verifier.VerifyReceipt(ctx,
		receipt.Receipt{ProductID: input.ProductID, IsSubscription: claimedProduct.isSubscription, Data: input.Receipt})
	if err != nil {
		return nil, s.describeStoreError(ctx, input.Store, err)
	}
	recorded, err := s.recordTransaction(ctx, input.Store, transaction, viewerID)
	if err != nil {
		return nil, err
	}
	if recorded.ownerID != viewerID {
		return nil, apperror.Conflict(api.ErrorCodePurchaseOwnerMismatch, "the purchase belongs to another member")
	}
	result := api.RedeemPurchase200JSONResponse{ID: recorded.id, ProductID: transaction.ProductID, Coins: recorded.dueCoins}
	if err := s.DB.QueryRow(ctx, `SELECT plus_expires_at FROM users WHERE id = $1`, viewerID).Scan(&result.PlusExpiresAt); err != nil {
		return nil, err
	}
	result.IsPlus = result.PlusExpiresAt != nil && result.PlusExpiresAt.After(s.Clock.Now())
	result.Wallet, err = ledger.GetWallet(ctx, s.DB, viewerID)
	return result, err
}

// ReceiveAppleNotification applies an App Store Server Notification.
func (s *Service) ReceiveAppleNotification(ctx context.Context, request api.ReceiveAppleNotificationRequestObject) (api.ReceiveAppleNotificationResponseObject, error) {
	notification := receipt.Notification{Payload: request.Body.SignedPayload}
	return api.ReceiveAppleNotification204Response{}, s.applyNotification(ctx, api.BillingStoreApple, notification)
}

// ReceiveGoogleNotification applies a Google Play real-time developer notification.
func (s *Service) ReceiveGoogleNotification(ctx context.Context, request api.ReceiveGoogleNotificationRequestObject) (api.ReceiveGoogleNotificationResponseObject, error) {
	notification := receipt.Notification{Payload: string(request.Body.Message.Data)}
	if header := request.Params.Authorization; header != nil {
		notification.BearerToken = strings.TrimPrefix(*header, "Bearer ")
	}
	return api.ReceiveGoogleNotification204Response{}, s.applyNotification(ctx, api.BillingStoreGoogle, notification)
}

func (s *Service) applyNotification(ctx context.Context, store api.BillingStore, notification receipt.Notification) error {
	verifier, err := s.getVerifier(store)
	if err != nil {
		return err
	}
	transaction, err := verifier.VerifyNotification(ctx, notification)
	if err != nil {
		return s.describeStoreError(ctx, store, err)
	}
	if transaction == nil {
		return nil
	}
	return s.applyStoreStatement(ctx, store, *transaction)
}

// applyStoreStatement skips a purchase that this server does not deliver, so that the store stops retrying.
func (s *Service) applyStoreStatement(ctx context.Context, store api.BillingStore, transaction receipt.Transaction) error {
	_, err := s.recordTransaction(ctx, store, transaction, uuid.Nil)
	if apperror.HasCode(err, api.ErrorCodeUnknownProduct) || apperror.HasCode(err, api.ErrorCodeSandboxPurchase) {
		s.Logger.WarnContext(ctx, "store statement skipped", "store", store, "reason", err)
		return nil
	}
	return err
}

func (s *Service) getVerifier(store api.BillingStore) (receipt.Verifier, error) {
	verifier, isConfigured := s.stores.Verifiers[store]
	if !isConfigured {
		return nil, apperror.Conflict(api.ErrorCodeStoreUnavailable, "store %q is not configured", store)
	}
	return verifier, nil
}

// describeStoreError answers a transient failure with 503, which both the app and the stores retry.
func (s *Service) describeStoreError(ctx context.Context, store api.BillingStore, err error) error {
	switch {
	case errors.Is(err, receipt.ErrInvalid):
		return apperror.Invalid("receipt", api.ErrorCodeInvalidReceipt, "%v", err)
	case errors.Is(err, receipt.ErrPending):
		return apperror.Conflict(api.ErrorCodePurchasePending, "the store has not collected the payment")
	default:
		s.Logger.ErrorContext(ctx, "store request failed", "store", store, "error", err)
		return apperror.Unavailable(api.ErrorCodeStoreUnavailable, "store %q is unreachable", store)
	}
}

func newUnknownProductError(productID string) error {
	return apperror.Invalid("productId", api.ErrorCodeUnknownProduct, "product %q is not in the catalogue", productID)
}
