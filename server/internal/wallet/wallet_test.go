package wallet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/page"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }

// startAfterGift returns a server on which sender, who had 1,000 coins, has sent 30 to receiver.
func startAfterGift(t *testing.T) (server *testserver.Server, sender, receiver *testserver.Member) {
	t.Helper()
	server = testserver.Start(t)
	server.AllowAllReelGifts()
	sender, receiver = server.CreateMember(t, testserver.WithCoins(1000)), server.CreateMember(t)
	sender.SendGift(t, testserver.NewReelGiftInput(testserver.Gift30Coins, receiver))
	return server, sender, receiver
}

func TestNewMemberHasEmptyWallet(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateMember(t)

	require.Equal(t, api.Wallet{UserID: member.ID}, member.GetWallet(t))
	require.JSONEq(t, `{"items":[],"nextCursor":null}`, string(member.Request(t, http.MethodGet, "/wallet/transactions", nil).Body))
}

func TestGiftAppearsInBothLedgers(t *testing.T) {
	t.Parallel()
	_, sender, receiver := startAfterGift(t)

	debit, credit := sender.ListTransactions(t)[0], receiver.ListTransactions(t)[0]

	require.Equal(t, []any{api.WalletTransactionKindGiftOut, -30, receiver.ID}, []any{debit.Kind, debit.Amount, debit.GiftSend.OtherMember.ID})
	require.Equal(t, []any{api.WalletTransactionKindGiftIn, 15, sender.ID}, []any{credit.Kind, credit.Amount, credit.GiftSend.OtherMember.ID})
}

func TestTopUpNamesItsStore(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateMember(t)

	member.BuyProduct(t, "coins_550")

	require.Equal(t, new(api.BillingStoreApple), member.ListTransactions(t)[0].Store)
}

func TestHistoryFiltersByKind(t *testing.T) {
	t.Parallel()
	_, sender, _ := startAfterGift(t)

	topUps := testserver.Get[api.WalletTransactionPage](t, sender, "/wallet/transactions?kind=topup").Items

	require.Len(t, topUps, 1)
	require.Equal(t, 1000, topUps[0].Amount)
}

func TestHistoryContinuesOnNextPage(t *testing.T) {
	t.Parallel()
	_, sender, receiver := startAfterGift(t)
	for range page.Size {
		sender.SendGift(t, testserver.NewReelGiftInput(testserver.Gift10Coins, receiver))
	}

	firstPage := testserver.Get[api.WalletTransactionPage](t, sender, "/wallet/transactions")
	lastPage := testserver.Get[api.WalletTransactionPage](t, sender, "/wallet/transactions?cursor="+*firstPage.NextCursor)

	require.Len(t, lastPage.Items, 2)
	require.Equal(t, []int{-30, 1000}, []int{lastPage.Items[0].Amount, lastPage.Items[1].Amount})
	require.Nil(t, lastPage.NextCursor)
}

func TestHistoryOmitsBlockedMember(t *testing.T) {
	t.Parallel()
	_, sender, receiver := startAfterGift(t)

	receiver.Block(t, sender)

	require.Nil(t, receiver.ListTransactions(t)[0].GiftSend.OtherMember)
}

func TestLedgerSurvivesAccountDeletion(t *testing.T) {
	t.Parallel()
	server, sender, receiver := startAfterGift(t)

	sender.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.Equal(t, 15, receiver.GetWallet(t).Diamonds)
	server.RequireBalancedLedger(t)
}

func TestAdminLooksUpMemberLedger(t *testing.T) {
	t.Parallel()
	server, sender, _ := startAfterGift(t)
	admin, path := server.CreateAdmin(t), "/admin/members/"+sender.ID.String()+"/wallet"

	require.Equal(t, sender.GetWallet(t), testserver.Get[api.MemberWallet](t, admin, path).Wallet)
	require.Equal(t, sender.ListTransactions(t), testserver.Get[api.WalletTransactionPage](t, admin, path+"/transactions").Items)
}

func TestMemberCannotReadAnotherLedger(t *testing.T) {
	t.Parallel()
	_, sender, receiver := startAfterGift(t)

	response := receiver.Request(t, http.MethodGet, "/admin/members/"+sender.ID.String()+"/wallet/transactions", nil)

	require.Equal(t, api.ErrorCodeForbidden, response.ErrorCode)
}

func TestLedgerIsAppendOnly(t *testing.T) {
	t.Parallel()
	server, _, _ := startAfterGift(t)

	for _, statement := range []string{
		`UPDATE wallet_transactions SET amount = 0`, `DELETE FROM wallet_transactions`,
		`UPDATE gift_sends SET coins = 1`, `DELETE FROM gift_sends`,
	} {
		_, err := server.DB.Exec(t.Context(), statement)
		require.ErrorContains(t, err, "append-only", statement)
	}
}
