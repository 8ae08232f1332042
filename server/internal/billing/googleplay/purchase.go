package googleplay

import (
	"context"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"time"

	"github.com/google/uuid"

	"ezwa/server/internal/billing/receipt"
)

// tokenPattern keeps a purchase token within one URL path segment.
var tokenPattern = regexp.MustCompile(`^[A-Za-z0-9_-][A-Za-z0-9._-]*$`)

type productPurchase struct {
	PurchaseStateContext struct {
		PurchaseState string `json:"purchaseState"`
	} `json:"purchaseStateContext"`
	TestPurchaseContext         *struct{} `json:"testPurchaseContext"`
	ObfuscatedExternalAccountID string    `json:"obfuscatedExternalAccountId"`
	ProductLineItem             []struct {
		ProductID           string `json:"productId"`
		ProductOfferDetails struct {
			Quantity           int    `json:"quantity"`
			RefundableQuantity *int   `json:"refundableQuantity"`
			ConsumptionState   string `json:"consumptionState"`
		} `json:"productOfferDetails"`
	} `json:"productLineItem"`
}

type subscriptionPurchase struct {
	SubscriptionState          string    `json:"subscriptionState"`
	AcknowledgementState       string    `json:"acknowledgementState"`
	LinkedPurchaseToken        string    `json:"linkedPurchaseToken"`
	TestPurchase               *struct{} `json:"testPurchase"`
	ExternalAccountIdentifiers struct {
		ObfuscatedExternalAccountID string `json:"obfuscatedExternalAccountId"`
	} `json:"externalAccountIdentifiers"`
	LineItems []struct {
		ProductID  string    `json:"productId"`
		ExpiryTime time.Time `json:"expiryTime"`
	} `json:"lineItems"`
}

// VerifyReceipt fetches the current state of the purchase token in proof.Data.
func (c *Client) VerifyReceipt(ctx context.Context, proof receipt.Receipt) (receipt.Transaction, error) {
	if !tokenPattern.MatchString(proof.Data) {
		return receipt.Transaction{}, fmt.Errorf("%w: the purchase token is malformed", receipt.ErrInvalid)
	}
	// The time is read before the request, so that a slow response never overrides a later one.
	transaction := receipt.Transaction{ID: proof.Data, OriginalID: proof.Data, Quantity: 1, ObservedAt: c.config.Now()}
	if proof.IsSubscription {
		return c.fetchSubscription(ctx, transaction)
	}
	return c.fetchProduct(ctx, transaction)
}

func (c *Client) fetchProduct(ctx context.Context, transaction receipt.Transaction) (receipt.Transaction, error) {
	var purchase productPurchase
	if err := c.getJSON(ctx, "productsv2/tokens/"+transaction.ID, &purchase); err != nil {
		return receipt.Transaction{}, err
	}
	if len(purchase.ProductLineItem) != 1 {
		return receipt.Transaction{}, fmt.Errorf("%w: %d line items, expected 1", receipt.ErrInvalid, len(purchase.ProductLineItem))
	}
	offer := purchase.ProductLineItem[0].ProductOfferDetails
	transaction.ProductID = purchase.ProductLineItem[0].ProductID
	transaction.Quantity = max(offer.Quantity, 1)
	transaction.AccountID = parseAccountID(purchase.ObfuscatedExternalAccountID)
	transaction.IsSandbox = purchase.TestPurchaseContext != nil

	switch state := purchase.PurchaseStateContext.PurchaseState; state {
	case "PURCHASED":
		transaction.NeedsAcknowledgement = offer.ConsumptionState != "CONSUMPTION_STATE_CONSUMED"
		if offer.RefundableQuantity != nil && *offer.RefundableQuantity < transaction.Quantity {
			refundedQuantity := transaction.Quantity - *offer.RefundableQuantity
			transaction.RefundShare = new(refundedQuantity * receipt.FullRefund / transaction.Quantity)
		}
	case "CANCELLED":
		transaction.RefundShare = new(receipt.FullRefund)
	case "PENDING":
		return receipt.Transaction{}, receipt.ErrPending
	default:
		return receipt.Transaction{}, fmt.Errorf("%w: purchaseState is %q", receipt.ErrInvalid, state)
	}
	return transaction, nil
}

func (c *Client) fetchSubscription(ctx context.Context, transaction receipt.Transaction) (receipt.Transaction, error) {
	var purchase subscriptionPurchase
	if err := c.getJSON(ctx, "subscriptionsv2/tokens/"+transaction.ID, &purchase); err != nil {
		return receipt.Transaction{}, err
	}
	if len(purchase.LineItems) == 0 {
		return receipt.Transaction{}, fmt.Errorf("%w: the subscription has no line item", receipt.ErrInvalid)
	}
	latestItem := purchase.LineItems[0]
	for _, item := range purchase.LineItems {
		if item.ExpiryTime.After(latestItem.ExpiryTime) {
			latestItem = item
		}
	}
	transaction.ProductID = latestItem.ProductID
	transaction.ExpiresAt = &latestItem.ExpiryTime
	transaction.AccountID = parseAccountID(purchase.ExternalAccountIdentifiers.ObfuscatedExternalAccountID)
	transaction.IsSandbox = purchase.TestPurchase != nil

	switch purchase.SubscriptionState {
	case "SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED":
		transaction.ReplacedID = purchase.LinkedPurchaseToken
		transaction.NeedsAcknowledgement = purchase.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING"
	case "SUBSCRIPTION_STATE_PENDING":
		return receipt.Transaction{}, receipt.ErrPending
	default:
		if latestItem.ExpiryTime.IsZero() || latestItem.ExpiryTime.After(transaction.ObservedAt) {
			transaction.ExpiresAt = new(transaction.ObservedAt)
		}
	}
	return transaction, nil
}

// parseAccountID returns uuid.Nil when the purchase names no member, as one made in the Play Store does.
func parseAccountID(value string) uuid.UUID {
	accountID, err := uuid.Parse(value)
	if err != nil {
		return uuid.Nil
	}
	return accountID
}

// Acknowledge consumes a coin pack or acknowledges a subscription. Google Play refunds a
// purchase that is not acknowledged within three days.
func (c *Client) Acknowledge(ctx context.Context, proof receipt.Receipt) error {
	suffix := url.PathEscape(proof.ProductID) + "/tokens/" + url.PathEscape(proof.Data)
	path := "products/" + suffix + ":consume"
	if proof.IsSubscription {
		path = "subscriptions/" + suffix + ":acknowledge"
	}
	_, err := c.callAPI(ctx, http.MethodPost, path)
	return err
}
