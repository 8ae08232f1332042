package googleplay_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/billing/googleplay/googleplaytest"
	"ezwa/server/internal/billing/receipt"
)

func pushEvent(t *testing.T, play *googleplaytest.Server, eventName string, event fields) *receipt.Transaction {
	t.Helper()
	transaction, err := play.NewClient().VerifyNotification(t.Context(), receipt.Notification{
		Payload:     string(play.EncodeNotification(eventName, event)),
		BearerToken: play.SignPushToken(nil),
	})
	require.NoError(t, err)
	return transaction
}

func TestSubscriptionNotificationRefetchesState(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetSubscription("token-1", "ACTIVE", nextMonth, nil)

	transaction := pushEvent(t, play, "subscriptionNotification", fields{"purchaseToken": "token-1"})

	require.Equal(t, nextMonth, *transaction.ExpiresAt)
}

func TestVoidedNotificationRefundsProductStillListedAsPurchased(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetProduct("token-1", "PURCHASED", nil)

	transaction := pushEvent(t, play, "voidedPurchaseNotification", fields{"purchaseToken": "token-1", "productType": 2, "refundType": 1})

	require.Equal(t, new(receipt.FullRefund), transaction.RefundShare)
}

func TestNotificationOfPendingProductChangesNothing(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetProduct("token-1", "PENDING", nil)

	require.Nil(t, pushEvent(t, play, "oneTimeProductNotification", fields{"purchaseToken": "token-1"}))
}

func TestTestNotificationChangesNothing(t *testing.T) {
	t.Parallel()

	require.Nil(t, pushEvent(t, googleplaytest.Start(t), "testNotification", fields{}))
}

func TestVerifyNotificationRejectsInvalidPushToken(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	payload := string(play.EncodeNotification("testNotification", fields{}))
	for name, token := range map[string]string{
		"missing":          "",
		"another audience": play.SignPushToken(fields{"aud": "other"}),
		"another issuer":   play.SignPushToken(fields{"iss": "other"}),
		"another account":  play.SignPushToken(fields{"email": "other@ezwa.test"}),
		"unverified email": play.SignPushToken(fields{"email_verified": false}),
		"expired":          play.SignPushToken(fields{"exp": 1}),
		"another key":      googleplaytest.Start(t).SignPushToken(nil),
	} {
		_, err := play.NewClient().VerifyNotification(t.Context(), receipt.Notification{Payload: payload, BearerToken: token})

		require.ErrorIs(t, err, receipt.ErrInvalid, name)
	}
}

func TestVerifyNotificationRejectsAnotherPackage(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	notification := receipt.Notification{Payload: `{"packageName":"app.other"}`, BearerToken: play.SignPushToken(nil)}

	_, err := play.NewClient().VerifyNotification(t.Context(), notification)

	require.ErrorIs(t, err, receipt.ErrInvalid)
}

func TestListRefundsFollowsPages(t *testing.T) {
	t.Parallel()
	play := googleplaytest.Start(t)
	play.SetProduct("token-1", "CANCELLED", nil)
	play.SetProduct("token-2", "CANCELLED", nil)
	play.SetResponse("voidedpurchases", fields{
		"voidedPurchases": []fields{{"purchaseToken": "token-1"}},
		"tokenPagination": fields{"nextPageToken": "page-2"},
	})
	play.SetResponse("voidedpurchases?token=page-2", fields{"voidedPurchases": []fields{{"purchaseToken": "token-2"}}})

	refunds, err := play.NewClient().ListRefunds(t.Context())

	require.NoError(t, err)
	require.Len(t, refunds, 2)
	require.Equal(t, "token-2", refunds[1].ID)
}
