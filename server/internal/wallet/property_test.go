package wallet_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/dev/fake"
	"ezwa/server/internal/testserver"
)

const (
	memberCount    = 4
	initialCoins   = 200
	packCoins      = 100
	operationCount = 160
)

// operation is one request and, once it has run, its response.
type operation struct {
	member   *testserver.Member
	path     string
	body     any
	response client.Response
}

// workload is a seeded mix of requests among a few members, so that gifts cross in both directions.
type workload struct {
	operations []*operation
	// expectedPackCoins is each member's purchases that are not refunded, in whatever order the requests run.
	expectedPackCoins map[uuid.UUID]int
}

func generateWorkload(seed uint64, guest *testserver.Member, members []*testserver.Member) workload {
	random := rand.New(rand.NewPCG(seed, 0))
	generated := workload{expectedPackCoins: map[uuid.UUID]int{}}
	addOperation := func(member *testserver.Member, path string, body any) {
		for range 1 + random.IntN(4)/2 {
			generated.operations = append(generated.operations, &operation{member: member, path: path, body: body})
		}
	}
	giftIDs := []string{testserver.Gift10Coins, testserver.Gift30Coins, testserver.Gift50Coins, testserver.Gift150Coins}
	for len(generated.operations) < operationCount {
		order := random.Perm(len(members))
		member, other := members[order[0]], members[order[1]]
		purchase := fake.StoreReceipt{TransactionID: uuid.NewString(), ProductID: "coins_100", AppAccountToken: member.ID}
		switch random.IntN(6) {
		case 0:
			addOperation(member, "/billing/purchases", purchase.ToRequest())
			generated.expectedPackCoins[member.ID] += packCoins
		case 1:
			addOperation(member, "/billing/purchases", purchase.ToRequest())
			addOperation(guest, "/billing/apple-notifications", purchase.ToRefundNotification())
		default:
			addOperation(member, "/gift-sends", testserver.NewReelGiftInput(giftIDs[random.IntN(len(giftIDs))], other))
		}
	}
	random.Shuffle(len(generated.operations), func(i, j int) {
		generated.operations[i], generated.operations[j] = generated.operations[j], generated.operations[i]
	})
	return generated
}

// runWorkload returns the gifts that the server acknowledged, by id.
func runWorkload(t *testing.T, operations []*operation) map[uuid.UUID]api.GiftSend {
	t.Helper()
	var requests errgroup.Group
	requests.SetLimit(24)
	for _, current := range operations {
		requests.Go(func() (err error) {
			current.response, err = current.member.Send(t.Context(), http.MethodPost, current.path, current.body)
			return err
		})
	}
	require.NoError(t, requests.Wait())
	sends := map[uuid.UUID]api.GiftSend{}
	for _, current := range operations {
		// A gift is never retried, so a deadlock would surface here as an internal error.
		require.Contains(t, []api.ErrorCode{"", api.ErrorCodeInsufficientCoins}, current.response.ErrorCode, current.path)
		if current.response.Status == http.StatusCreated {
			send := testserver.Decode[api.GiftSend](t, current.response.Body)
			sends[send.ID] = send
		}
	}
	return sends
}

func TestConcurrentGiftsTopUpsAndRefundsConserveCoins(t *testing.T) {
	t.Parallel()
	for seed := range uint64(6) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			server := testserver.Start(t)
			server.AllowAllReelGifts()
			members := make([]*testserver.Member, memberCount)
			for index := range members {
				members[index] = server.CreateMember(t, testserver.WithCoins(initialCoins))
			}
			generated := generateWorkload(seed, server.Guest, members)

			sends := runWorkload(t, generated.operations)

			spentCoins, earnedDiamonds := map[uuid.UUID]int{}, map[uuid.UUID]int{}
			for _, send := range sends {
				spentCoins[send.SenderID] += send.Coins
				earnedDiamonds[send.ReceiverID] += send.Coins / 2
			}
			for _, member := range members {
				netCoins := initialCoins + generated.expectedPackCoins[member.ID] - spentCoins[member.ID]
				expected := api.Wallet{UserID: member.ID, Coins: max(netCoins, 0), Debt: max(-netCoins, 0), Diamonds: earnedDiamonds[member.ID]}
				require.Equal(t, expected, member.GetWallet(t))
			}
			require.NotEmpty(t, sends)
			require.Equal(t, len(sends), testserver.QueryValue[int](t, server, `SELECT count(*) FROM gift_sends`))
			server.RequireBalancedLedger(t)
		})
	}
}
