package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/billing/googleplay/googleplaytest"
	"ezwa/server/internal/testserver"
)

type playFields = googleplaytest.Fields

func startGooglePlay(t *testing.T) (*testserver.Server, *googleplaytest.Server, *testserver.Member) {
	t.Helper()
	play := googleplaytest.Start(t)
	server := startWithStore(t, api.BillingStoreGoogle, play.NewClient(), nil)
	return server, play, server.CreateMember(t)
}

func postToken(t *testing.T, member *testserver.Member, productID, token string) client.Response {
	t.Helper()
	return member.Request(t, http.MethodPost, "/billing/purchases", api.BillingReceipt{Store: api.BillingStoreGoogle, ProductID: productID, Receipt: token})
}

func pushEvent(t *testing.T, server *testserver.Server, play *googleplaytest.Server, eventName string, event playFields) {
	t.Helper()
	body := testserver.Object{"message": testserver.Object{"data": play.EncodeNotification(eventName, event)}}
	server.Guest.WithHeader("Authorization", "Bearer "+play.SignPushToken(nil)).
		RequireSuccess(t, http.MethodPost, "/billing/google-notifications", body)
}

func TestGooglePackIsCreditedAndThenConsumed(t *testing.T) {
	t.Parallel()
	_, play, buyer := startGooglePlay(t)
	play.SetProduct("token-1", "PURCHASED", nil)

	postToken(t, buyer, "coins_100", "token-1")

	require.Equal(t, 100, buyer.GetWallet(t).Coins)
	testserver.WaitUntil(t, "the pack is consumed", func() bool { return len(play.GetPostedPaths()) > 0 })
	require.Equal(t, "products/coins_100/tokens/token-1:consume", play.GetPostedPaths()[0])
}

func TestAcknowledgementSurvivesOutageAndRedisFlush(t *testing.T) {
	t.Parallel()
	server, play, buyer := startGooglePlay(t)
	play.SetProduct("token-1", "PURCHASED", nil)
	play.SetFailingMethod(http.MethodPost)
	postToken(t, buyer, "coins_100", "token-1")
	server.FlushRedis(t)

	play.SetFailingMethod("")

	testserver.WaitUntil(t, "the pack is consumed", func() bool {
		server.Advance(t, time.Minute)
		return len(play.GetPostedPaths()) > 0
	})
	require.Equal(t, 100, buyer.GetWallet(t).Coins)
}

func TestPendingGooglePurchaseIsCreditedByItsNotification(t *testing.T) {
	t.Parallel()
	server, play, buyer := startGooglePlay(t)
	play.SetProduct("token-1", "PENDING", nil)
	require.Equal(t, api.ErrorCodePurchasePending, postToken(t, buyer, "coins_100", "token-1").ErrorCode)
	play.SetProduct("token-1", "PURCHASED", playFields{"obfuscatedExternalAccountId": buyer.ID})

	pushEvent(t, server, play, "oneTimeProductNotification", playFields{"purchaseToken": "token-1"})

	require.Equal(t, 100, buyer.GetWallet(t).Coins)
}

func TestGoogleOutageAsksForRetry(t *testing.T) {
	t.Parallel()
	_, play, buyer := startGooglePlay(t)
	play.SetFailingMethod(http.MethodGet)

	require.Equal(t, http.StatusServiceUnavailable, postToken(t, buyer, "coins_100", "token-1").Status)
}

func TestDailyJobAppliesRefundWhoseNotificationWasLost(t *testing.T) {
	t.Parallel()
	server, play, buyer := startGooglePlay(t)
	play.SetProduct("token-1", "PURCHASED", nil)
	require.Empty(t, postToken(t, buyer, "coins_100", "token-1").ErrorCode)
	play.SetResponse("voidedpurchases", playFields{"voidedPurchases": []playFields{{"purchaseToken": "token-1"}}})

	server.Advance(t, day)

	require.Zero(t, buyer.GetWallet(t).Coins)
}

func TestGoogleSubscriptionOnHoldEndsPlus(t *testing.T) {
	t.Parallel()
	server, play, buyer := startGooglePlay(t)
	play.SetSubscription("token-1", "ACTIVE", time.Now().Add(30*day), nil)
	postToken(t, buyer, "plus_monthly", "token-1")
	require.True(t, getUser(t, buyer).IsPlus)
	play.SetSubscription("token-1", "ON_HOLD", time.Now().Add(30*day), nil)

	pushEvent(t, server, play, "subscriptionNotification", playFields{"purchaseToken": "token-1"})

	require.False(t, getUser(t, buyer).IsPlus)
}

func TestLinkedTokenReplacesEarlierSubscription(t *testing.T) {
	t.Parallel()
	server, play, buyer := startGooglePlay(t)
	play.SetSubscription("token-1", "ACTIVE", time.Now().Add(300*day), nil)
	postToken(t, buyer, "plus_monthly", "token-1")
	expiresAt := time.Now().UTC().Add(30 * day).Truncate(time.Second)
	play.SetSubscription("token-2", "ACTIVE", expiresAt, playFields{"linkedPurchaseToken": "token-1"})

	pushEvent(t, server, play, "subscriptionNotification", playFields{"purchaseToken": "token-2"})

	require.Equal(t, &expiresAt, getUser(t, buyer).PlusExpiresAt)
}
