package live_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

type standing struct {
	userID uuid.UUID
	coins  int
}

func listStandings(ranking api.LiveRanking) (standings []standing) {
	for _, supporter := range ranking.Supporters {
		standings = append(standings, standing{supporter.Member.ID, supporter.Coins})
	}
	return standings
}

func TestRankingIsPushedInOrderOfCoins(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	first, second := stream.addViewer(t), stream.addViewer(t)

	second.SendGift(t, stream.newGift(testserver.Gift30Coins))
	first.SendGift(t, stream.newGift(testserver.Gift50Coins))

	require.Equal(t, []standing{{first.ID, 50}, {second.ID, 30}}, listStandings(stream.host.waitForRanking(t, 80)))
}

func TestTieGoesToWhoeverReachedTheTotalFirst(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	overtaken, leader := stream.addViewer(t), stream.addViewer(t)

	overtaken.SendGift(t, stream.newGift(testserver.Gift50Coins))
	leader.SendGift(t, stream.newGift(testserver.Gift30Coins))
	leader.SendGift(t, stream.newGift(testserver.Gift30Coins))
	overtaken.SendGift(t, stream.newGift(testserver.Gift10Coins))

	require.Equal(t, []standing{{leader.ID, 60}, {overtaken.ID, 60}}, listStandings(stream.getSummary(t).Ranking))
}

func TestEleventhSupporterIsUnlistedButHasARank(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	var sender *testserver.Member

	for range 11 {
		sender = stream.server.CreateMember(t, testserver.WithCoins(10))
		sender.SendGift(t, stream.newGift(testserver.Gift10Coins))
	}

	require.Len(t, stream.host.waitForRanking(t, 110).Supporters, 10)
	require.Equal(t, api.OwnLiveSupport{Coins: 10, Rank: new(11)}, testserver.Get[api.OwnLiveSupport](t, sender, stream.path+"/my-support"))
}

func TestBurstOfGiftsEndsWithTheExactRanking(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	sender := stream.server.CreateMember(t, testserver.WithCoins(200))

	testserver.SendConcurrently(t, 30, func(int) (client.Response, error) {
		return sender.Send(t.Context(), http.MethodPost, "/gift-sends", stream.newGift(testserver.Gift10Coins))
	})

	require.Equal(t, []standing{{sender.ID, 200}}, listStandings(stream.host.waitForRanking(t, 200)))
	require.Equal(t, 200, stream.getSummary(t).Ranking.TotalCoins)
}

func TestRankingStartsEmptyInEachStream(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)
	viewer.SendGift(t, stream.newGift(testserver.Gift50Coins))

	next := createStream(t, stream.host.Member)

	snapshot := testserver.Decode[api.LiveSnapshot](t, viewer.Join(t, next.RtcRoomID, nil).Payload)
	require.Equal(t, api.LiveRanking{Supporters: []api.LiveSupporter{}}, snapshot.Ranking)
}

func TestOnlyTheHostReceivesGifts(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	input := stream.newGift(testserver.Gift10Coins)
	input.ReceiverID = stream.addViewer(t).ID

	require.Equal(t, api.ErrorCodeInvalidGiftReceiver, stream.addViewer(t).RequestGift(t, input).ErrorCode)
}

func TestGiftAfterTheEndIsRefused(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)
	stream.end(t, stream.host.Member)

	require.Equal(t, api.ErrorCodeGiftContextEnded, viewer.RequestGift(t, stream.newGift(testserver.Gift10Coins)).ErrorCode)
}
