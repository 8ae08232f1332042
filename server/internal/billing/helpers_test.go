package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/app"
	"ezwa/server/internal/billing"
	"ezwa/server/internal/billing/appstore/appstoretest"
	"ezwa/server/internal/billing/receipt"
	"ezwa/server/internal/testserver"
)

const day = 24 * time.Hour

type fields = appstoretest.Fields

func TestMain(m *testing.M) { testserver.Main(m) }

func startWithStore(t *testing.T, store api.BillingStore, verifier receipt.Verifier, sandboxUserIDs []uuid.UUID) *testserver.Server {
	t.Helper()
	return testserver.Start(t, func(_ *app.Config, adapters *app.Adapters) {
		adapters.Stores = billing.Stores{Verifiers: map[api.BillingStore]receipt.Verifier{store: verifier}, SandboxUserIDs: sandboxUserIDs}
	})
}

func getUser(t *testing.T, member *testserver.Member) api.User {
	t.Helper()
	return testserver.Get[api.User](t, member, "/me")
}

// appStore is a server that trusts a generated chain, and one member who buys from it.
type appStore struct {
	*testserver.Server
	signer *appstoretest.Signer
	buyer  *testserver.Member
	// sandboxUserIDs has one entry, which a test may replace.
	sandboxUserIDs []uuid.UUID
}

func startAppStore(t *testing.T) appStore {
	t.Helper()
	store := appStore{signer: appstoretest.NewSigner(t, appstoretest.NoDefect), sandboxUserIDs: []uuid.UUID{uuid.New()}}
	store.Server = startWithStore(t, api.BillingStoreApple, store.signer.NewVerifier(t), store.sandboxUserIDs)
	store.buyer = store.CreateMember(t)
	return store
}

// signPurchase signs the buyer's purchase of 100 coins, changed by overrides.
func (s appStore) signPurchase(t *testing.T, overrides ...fields) string {
	t.Helper()
	base := fields{"appAccountToken": s.buyer.ID, "signedDate": s.Clock.Now().UnixMilli()}
	return s.signer.SignTransaction(t, append([]fields{base}, overrides...)...)
}

// signSubscription signs one period of the buyer's Plus that ends after dayCount days.
func (s appStore) signSubscription(t *testing.T, transactionID string, dayCount int, overrides ...fields) string {
	t.Helper()
	base := fields{"transactionId": transactionID, "productId": "plus_monthly", "expiresDate": s.Clock.Now().AddDate(0, 0, dayCount).UnixMilli()}
	return s.signPurchase(t, append([]fields{base}, overrides...)...)
}

// signNotification advances the clock, so that each notification is later than all that preceded it.
func (s appStore) signNotification(t *testing.T, notificationType, transaction string) api.BillingAppleNotification {
	t.Helper()
	s.Clock.Advance(time.Second)
	return api.BillingAppleNotification{SignedPayload: s.signer.SignNotification(t,
		fields{"notificationType": notificationType, "signedDate": s.Clock.Now().UnixMilli()}, fields{"signedTransactionInfo": transaction})}
}

func (s appStore) deliverNotification(t *testing.T, notification api.BillingAppleNotification) {
	t.Helper()
	s.Guest.RequireSuccess(t, http.MethodPost, "/billing/apple-notifications", notification)
}

func (s appStore) notifyServer(t *testing.T, notificationType, transaction string) {
	t.Helper()
	s.deliverNotification(t, s.signNotification(t, notificationType, transaction))
}

func newAppleReceipt(transaction string) api.BillingReceipt {
	return api.BillingReceipt{Store: api.BillingStoreApple, ProductID: "coins_100", Receipt: transaction}
}

func postTransaction(t *testing.T, member *testserver.Member, transaction string) client.Response {
	t.Helper()
	return member.Request(t, http.MethodPost, "/billing/purchases", newAppleReceipt(transaction))
}

func redeemTransaction(t *testing.T, member *testserver.Member, transaction string) api.BillingPurchase {
	t.Helper()
	return testserver.Post[api.BillingPurchase](t, member, "/billing/purchases", newAppleReceipt(transaction))
}
