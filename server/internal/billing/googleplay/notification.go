package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"

	"ezwa/server/internal/billing/receipt"
)

const (
	productTypeSubscription = 1
	refundTypeFull          = 1
)

type purchaseReference struct {
	PurchaseToken string `json:"purchaseToken"`
	ProductType   int    `json:"productType"`
	RefundType    int    `json:"refundType"`
}

type developerNotification struct {
	PackageName  string             `json:"packageName"`
	Subscription *purchaseReference `json:"subscriptionNotification"`
	OneTime      *purchaseReference `json:"oneTimeProductNotification"`
	Voided       *purchaseReference `json:"voidedPurchaseNotification"`
}

// VerifyNotification authenticates a Pub/Sub push and refetches the purchase that it names,
// because pushes arrive late, twice and out of order.
func (c *Client) VerifyNotification(ctx context.Context, notification receipt.Notification) (*receipt.Transaction, error) {
	if err := c.authenticatePush(ctx, notification.BearerToken); err != nil {
		return nil, fmt.Errorf("%w: %w", receipt.ErrInvalid, err)
	}
	var message developerNotification
	if err := json.Unmarshal([]byte(notification.Payload), &message); err != nil {
		return nil, fmt.Errorf("%w: decode the notification: %w", receipt.ErrInvalid, err)
	}
	if message.PackageName != c.config.PackageName {
		return nil, fmt.Errorf("%w: packageName is %q, expected %q", receipt.ErrInvalid, message.PackageName, c.config.PackageName)
	}
	switch {
	case message.Subscription != nil:
		return c.refetchPurchase(ctx, message.Subscription.PurchaseToken, true)
	case message.OneTime != nil:
		return c.refetchPurchase(ctx, message.OneTime.PurchaseToken, false)
	case message.Voided == nil:
		return nil, nil
	case message.Voided.ProductType == productTypeSubscription:
		return c.refetchPurchase(ctx, message.Voided.PurchaseToken, true)
	default:
		return c.refetchVoidedProduct(ctx, message.Voided.PurchaseToken, message.Voided.RefundType == refundTypeFull)
	}
}

func (c *Client) authenticatePush(ctx context.Context, bearerToken string) error {
	token, err := c.pushVerifier.Verify(ctx, bearerToken)
	if err != nil {
		return fmt.Errorf("verify the push token: %w", err)
	}
	var claims struct {
		Email           string `json:"email"`
		IsEmailVerified bool   `json:"email_verified"`
	}
	if err := token.Claims(&claims); err != nil {
		return fmt.Errorf("decode the push token: %w", err)
	}
	if claims.Email != c.config.PushEmail || !claims.IsEmailVerified {
		return errors.New("the push token does not belong to the configured service account")
	}
	return nil
}

// refetchPurchase returns nil for a pending or unknown token, which a redelivery would not change.
func (c *Client) refetchPurchase(ctx context.Context, token string, isSubscription bool) (*receipt.Transaction, error) {
	transaction, err := c.VerifyReceipt(ctx, receipt.Receipt{Data: token, IsSubscription: isSubscription})
	if errors.Is(err, receipt.ErrPending) || errors.Is(err, receipt.ErrInvalid) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return &transaction, nil
}

// refetchVoidedProduct does not rely on the fetched state alone, since a refund without
// revocation can leave it PURCHASED.
func (c *Client) refetchVoidedProduct(ctx context.Context, token string, isFullRefund bool) (*receipt.Transaction, error) {
	transaction, err := c.refetchPurchase(ctx, token, false)
	if transaction != nil && isFullRefund {
		transaction.RefundShare = new(receipt.FullRefund)
	}
	return transaction, err
}

// ListRefunds returns the coin packs voided in the last 30 days, which covers lost notifications.
func (c *Client) ListRefunds(ctx context.Context) ([]receipt.Transaction, error) {
	var refunds []receipt.Transaction
	query := url.Values{"includeQuantityBasedPartialRefund": {"true"}}
	for {
		var page struct {
			VoidedPurchases []struct {
				PurchaseToken  string `json:"purchaseToken"`
				VoidedQuantity int    `json:"voidedQuantity"`
			} `json:"voidedPurchases"`
			TokenPagination struct {
				NextPageToken string `json:"nextPageToken"`
			} `json:"tokenPagination"`
		}
		if err := c.getJSON(ctx, "voidedpurchases?"+query.Encode(), &page); err != nil {
			return nil, err
		}
		for _, voided := range page.VoidedPurchases {
			refund, err := c.refetchVoidedProduct(ctx, voided.PurchaseToken, voided.VoidedQuantity == 0)
			if err != nil {
				return nil, err
			}
			if refund != nil {
				refunds = append(refunds, *refund)
			}
		}
		if page.TokenPagination.NextPageToken == "" {
			return refunds, nil
		}
		query.Set("token", page.TokenPagination.NextPageToken)
	}
}
