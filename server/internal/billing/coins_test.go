package billing_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/billing/appstore/appstoretest"
	"ezwa/server/internal/testserver"
)

func TestCoinsFollowSignedProductAndQuantity(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)

	purchase := redeemTransaction(t, store.buyer, store.signPurchase(t, fields{"productId": "coins_550", "quantity": 2}))

	require.Equal(t, 1100, purchase.Wallet.Coins)
}

func TestF16ConcurrentPostsAndNotificationCreditOnce(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	transaction := store.signPurchase(t)
	notification := store.signNotification(t, "ONE_TIME_CHARGE", transaction)

	var requests errgroup.Group
	for range 5 {
		requests.Go(func() error {
			_, err := client.Call[any](t.Context(), store.buyer.Client, http.MethodPost, "/billing/purchases", newAppleReceipt(transaction))
			return err
		})
	}
	store.deliverNotification(t, notification)

	require.NoError(t, requests.Wait())
	require.Equal(t, 100, store.buyer.GetWallet(t).Coins)
	require.Len(t, store.buyer.ListTransactions(t), 1)
}

func TestNotificationAloneCreditsAndTellsTheApp(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	socket := store.buyer.OpenSocket(t)
	socket.Join(t, "user:"+store.buyer.ID.String(), nil)

	store.notifyServer(t, "ONE_TIME_CHARGE", store.signPurchase(t))

	socket.TakeEvent(t, "wallet.changed")
	require.Equal(t, 100, store.buyer.GetWallet(t).Coins)
}

func TestPurchaseThatNamesNobodyGoesToFirstClaimant(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	transaction := store.signer.SignTransaction(t)
	store.notifyServer(t, "ONE_TIME_CHARGE", transaction)

	require.Equal(t, 100, redeemTransaction(t, store.buyer, transaction).Wallet.Coins)
	require.Equal(t, api.ErrorCodePurchaseOwnerMismatch, postTransaction(t, store.CreateMember(t), transaction).ErrorCode)
}

func TestPurchasePostedByAnotherMemberCreditsItsBuyer(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	other := store.CreateMember(t)

	response := postTransaction(t, other, store.signPurchase(t))

	require.Equal(t, api.ErrorCodePurchaseOwnerMismatch, response.ErrorCode)
	require.Equal(t, []int{100, 0}, []int{store.buyer.GetWallet(t).Coins, other.GetWallet(t).Coins})
}

func TestDeletedAccountsCoinsCannotBeClaimedAgain(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	transaction := store.signPurchase(t)
	redeemTransaction(t, store.buyer, transaction)
	store.buyer.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.Equal(t, api.ErrorCodePurchaseOwnerMismatch, postTransaction(t, store.CreateMember(t), transaction).ErrorCode)
}

func TestRefusedReceiptChangesNothing(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)

	for expectedCode, transaction := range map[api.ErrorCode]string{
		api.ErrorCodeInvalidReceipt:  appstoretest.NewSigner(t, appstoretest.NoDefect).SignTransaction(t),
		api.ErrorCodeUnknownProduct:  store.signPurchase(t, fields{"productId": "coins_1"}),
		api.ErrorCodeSandboxPurchase: store.signPurchase(t, fields{"environment": "Sandbox"}),
	} {
		require.Equal(t, expectedCode, postTransaction(t, store.buyer, transaction).ErrorCode)
	}
	require.Empty(t, store.buyer.ListTransactions(t))
}

func TestSandboxPurchaseCountsForListedMember(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	store.sandboxUserIDs[0] = store.buyer.ID

	purchase := redeemTransaction(t, store.buyer, store.signPurchase(t, fields{"environment": "Sandbox"}))

	require.Equal(t, 100, purchase.Wallet.Coins)
}

func TestUnconfiguredStoreIsUnavailable(t *testing.T) {
	t.Parallel()
	input := api.BillingReceipt{Store: api.BillingStoreGoogle, ProductID: "coins_100", Receipt: "token"}

	response := startAppStore(t).buyer.Request(t, http.MethodPost, "/billing/purchases", input)

	require.Equal(t, api.ErrorCodeStoreUnavailable, response.ErrorCode)
}

// refundAfterSpending buys 100 coins, spends 30 and has the purchase refunded.
func refundAfterSpending(t *testing.T, store appStore) {
	t.Helper()
	store.AllowAllReelGifts()
	redeemTransaction(t, store.buyer, store.signPurchase(t))
	store.buyer.SendGift(t, testserver.NewReelGiftInput(testserver.Gift30Coins, store.CreateMember(t)))
	store.notifyServer(t, "REFUND", store.signPurchase(t, fields{"revocationDate": 1}))
}

func TestRefundOfSpentCoinsLeavesDebt(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)

	refundAfterSpending(t, store)

	require.Equal(t, api.Wallet{UserID: store.buyer.ID, Coins: 0, Debt: 30}, store.buyer.GetWallet(t))
}

func TestNextTopUpSettlesDebt(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	refundAfterSpending(t, store)

	purchase := redeemTransaction(t, store.buyer, store.signPurchase(t, fields{"transactionId": "2", "originalTransactionId": "2"}))

	require.Equal(t, api.Wallet{UserID: store.buyer.ID, Coins: 70, Debt: 0}, purchase.Wallet)
	store.RequireBalancedLedger(t)
}

func TestPartialRefundTakesItsShareOnce(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	redeemTransaction(t, store.buyer, store.signPurchase(t))
	refund := store.signNotification(t, "REFUND", store.signPurchase(t, fields{"revocationDate": 1, "revocationPercentage": 25_000}))

	store.deliverNotification(t, refund)
	store.deliverNotification(t, refund)

	require.Equal(t, 75, store.buyer.GetWallet(t).Coins)
}

func TestReceiptPostedAfterItsRefundCreditsNothing(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	transaction := store.signPurchase(t)
	store.notifyServer(t, "REFUND", store.signPurchase(t, fields{"revocationDate": 1}))

	require.Zero(t, redeemTransaction(t, store.buyer, transaction).Wallet.Coins)
}

func TestReversedRefundOutlastsLateRetryOfTheRefund(t *testing.T) {
	t.Parallel()
	store := startAppStore(t)
	refund := store.signNotification(t, "REFUND", store.signPurchase(t, fields{"revocationDate": 1}))
	store.deliverNotification(t, refund)

	store.notifyServer(t, "REFUND_REVERSED", store.signPurchase(t))
	store.deliverNotification(t, refund)

	require.Equal(t, 100, store.buyer.GetWallet(t).Coins)
}

func TestUnsignedNotificationIsRejected(t *testing.T) {
	t.Parallel()
	notification := api.BillingAppleNotification{SignedPayload: `{"notificationType":"ONE_TIME_CHARGE"}`}

	response := startAppStore(t).Guest.Request(t, http.MethodPost, "/billing/apple-notifications", notification)

	require.Equal(t, api.ErrorCodeInvalidReceipt, response.ErrorCode)
}
