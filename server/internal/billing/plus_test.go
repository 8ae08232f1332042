package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
)

// startWithSubscriber returns a store whose buyer has Plus for 30 days, and that period's transaction.
func startWithSubscriber(t *testing.T) (appStore, string) {
	t.Helper()
	store := startAppStore(t)
	transaction := store.signSubscription(t, "1001", 30)
	require.True(t, redeemTransaction(t, store.buyer, transaction).IsPlus)
	return store, transaction
}

func TestPlusEndsAtItsExpiry(t *testing.T) {
	t.Parallel()
	store, _ := startWithSubscriber(t)

	store.Advance(t, 30*day-time.Hour)
	require.True(t, getUser(t, store.buyer).IsPlus)
	store.Advance(t, time.Hour)
	require.False(t, getUser(t, store.buyer).IsPlus)
}

func TestRenewalThatNamesNobodyExtendsTheOwnersPlus(t *testing.T) {
	t.Parallel()
	store, _ := startWithSubscriber(t)

	store.notifyServer(t, "DID_RENEW", store.signSubscription(t, "1002", 60, fields{"appAccountToken": nil}))
	store.Advance(t, 45*day)

	require.True(t, getUser(t, store.buyer).IsPlus)
}

func TestLateExpiryOfEarlierPeriodKeepsRenewal(t *testing.T) {
	t.Parallel()
	store, firstPeriod := startWithSubscriber(t)
	store.notifyServer(t, "DID_RENEW", store.signSubscription(t, "1002", 60))

	store.notifyServer(t, "EXPIRED", firstPeriod)

	require.True(t, getUser(t, store.buyer).IsPlus)
}

func TestEndedSubscriptionIsNotRevivedByItsOldReceipt(t *testing.T) {
	t.Parallel()
	for _, notificationType := range []string{"EXPIRED", "REFUND", "REVOKE"} {
		t.Run(notificationType, func(t *testing.T) {
			store, transaction := startWithSubscriber(t)

			store.notifyServer(t, notificationType, transaction)

			require.False(t, redeemTransaction(t, store.buyer, transaction).IsPlus)
		})
	}
}

func TestGracePeriodKeepsPlusThroughRestore(t *testing.T) {
	t.Parallel()
	store, transaction := startWithSubscriber(t)
	store.Advance(t, 31*day)
	store.deliverNotification(t, api.BillingAppleNotification{SignedPayload: store.signer.SignNotification(t,
		fields{"notificationType": "DID_FAIL_TO_RENEW", "subtype": "GRACE_PERIOD", "signedDate": store.Clock.Now().UnixMilli()},
		fields{"signedTransactionInfo": transaction})})
	store.Advance(t, day)

	require.True(t, redeemTransaction(t, store.buyer, store.signSubscription(t, "1001", -2)).IsPlus)
}

func TestF17RestoreByAnotherMemberIsRefused(t *testing.T) {
	t.Parallel()
	store, transaction := startWithSubscriber(t)
	other := store.CreateMember(t)

	response := postTransaction(t, other, transaction)

	require.Equal(t, api.ErrorCodePurchaseOwnerMismatch, response.ErrorCode)
	require.False(t, getUser(t, other).IsPlus)
	require.True(t, getUser(t, store.buyer).IsPlus)
}

func TestNewPeriodGoesToTheMemberWhoPaidForIt(t *testing.T) {
	t.Parallel()
	store, _ := startWithSubscriber(t)
	store.Advance(t, 40*day)
	other := store.CreateMember(t)

	purchase := redeemTransaction(t, other, store.signSubscription(t, "1002", 30, fields{"appAccountToken": other.ID}))

	require.True(t, purchase.IsPlus)
	require.False(t, getUser(t, store.buyer).IsPlus)
}

func TestPlusOfDeletedAccountCanBeRestored(t *testing.T) {
	t.Parallel()
	store, transaction := startWithSubscriber(t)
	store.buyer.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.True(t, redeemTransaction(t, store.CreateMember(t), transaction).IsPlus)
}
