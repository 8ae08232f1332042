package googleplay_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/internal/billing/googleplay/googleplaytest"
	"ezwa/server/internal/billing/receipt"
)

type fields = googleplaytest.Fields

var (
	productReceipt      = receipt.Receipt{ProductID: "coins_100", Data: "token-1"}
	subscriptionReceipt = receipt.Receipt{ProductID: "plus_monthly", Data: "token-1", IsSubscription: true}
	nextMonth           = time.Now().UTC().AddDate(0, 1, 0).Truncate(time.Second)
)

func requireVerified(t *testing.T, play *googleplaytest.Server, proof receipt.Receipt) receipt.Transaction {
	t.Helper()
	transaction, err := play.NewClient().VerifyReceipt(t.Context(), proof)
	require.NoError(t, err)
	return transaction
}

func TestVerifyReceiptReturnsPurchasedProduct(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	accountID := uuid.New()
	play.SetProduct("token-1", "PURCHASED", fields{"obfuscatedExternalAccountId": accountID})

	transaction := requireVerified(t, play, productReceipt)

	require.Equal(t, receipt.Transaction{
		ID:                   "token-1",
		OriginalID:           "token-1",
		ProductID:            "coins_100",
		Quantity:             1,
		AccountID:            accountID,
		NeedsAcknowledgement: true,
		ObservedAt:           transaction.ObservedAt,
	}, transaction)
}

func TestVerifyReceiptMarksTestPurchase(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetProduct("token-1", "PURCHASED", fields{"testPurchaseContext": fields{"fopType": "TEST"}})

	require.True(t, requireVerified(t, play, productReceipt).IsSandbox)
}

func TestVerifyReceiptTreatsCancelledProductAsRefunded(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetProduct("token-1", "CANCELLED", nil)

	require.Equal(t, new(receipt.FullRefund), requireVerified(t, play, productReceipt).RefundShare)
}

func TestVerifyReceiptReadsRefundedQuantity(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetProduct("token-1", "PURCHASED", fields{"productLineItem": []fields{{
		"productId":           "coins_100",
		"productOfferDetails": fields{"quantity": 4, "refundableQuantity": 3},
	}}})

	require.Equal(t, new(25_000), requireVerified(t, play, productReceipt).RefundShare)
}

func TestVerifyReceiptReportsPendingPayment(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetProduct("token-1", "PENDING", nil)
	play.SetSubscription("token-1", "PENDING", nextMonth, nil)

	for _, proof := range []receipt.Receipt{productReceipt, subscriptionReceipt} {
		_, err := play.NewClient().VerifyReceipt(t.Context(), proof)
		require.ErrorIs(t, err, receipt.ErrPending, proof.ProductID)
	}
}

func TestVerifyReceiptRejectsUnknownOrMalformedToken(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetProduct("token-1", "PURCHASED", nil)

	for _, token := range []string{"token-2", "", "..", "token-1?x=1", "token-1#x", "../tokens/token-1"} {
		_, err := play.NewClient().VerifyReceipt(t.Context(), receipt.Receipt{Data: token})
		require.ErrorIs(t, err, receipt.ErrInvalid, token)
	}
}

func TestVerifyReceiptTreatsOutageAsTransient(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetFailingMethod(http.MethodGet)

	_, err := play.NewClient().VerifyReceipt(t.Context(), productReceipt)

	require.ErrorContains(t, err, "status 503")
	require.NotErrorIs(t, err, receipt.ErrInvalid)
}

func TestPaidSubscriptionStatesLastUntilExpiry(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	for _, state := range []string{"ACTIVE", "IN_GRACE_PERIOD", "CANCELED"} {
		play.SetSubscription("token-1", state, nextMonth, nil)

		require.Equal(t, nextMonth, *requireVerified(t, play, subscriptionReceipt).ExpiresAt, state)
	}
}

func TestUnpaidSubscriptionStatesEndAccess(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	for _, state := range []string{"PAUSED", "ON_HOLD", "EXPIRED", "PENDING_PURCHASE_CANCELED"} {
		play.SetSubscription("token-1", state, nextMonth, nil)

		transaction := requireVerified(t, play, subscriptionReceipt)

		require.Equal(t, transaction.ObservedAt, *transaction.ExpiresAt, state)
	}
}

func TestAcknowledgeUsesTheEndpointOfTheProductKind(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)

	require.NoError(t, play.NewClient().Acknowledge(t.Context(), productReceipt))
	require.NoError(t, play.NewClient().Acknowledge(t.Context(), subscriptionReceipt))

	require.Equal(t, []string{
		"products/coins_100/tokens/token-1:consume",
		"subscriptions/plus_monthly/tokens/token-1:acknowledge",
	}, play.GetPostedPaths())
}
