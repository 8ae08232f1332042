package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func TestNewStreamIsAnnouncedAndListed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t)
	feed := member.OpenSocket(t)
	feed.Join(t, "feed", nil)

	stream := createStream(t, server.CreateMember(t))

	feed.TakeEvent(t, "live.changed")
	require.Equal(t, []api.LiveStream{stream}, listStreams(t, member))
}

func TestTitleHasOneToSixtyCharacters(t *testing.T) {
	t.Parallel()
	host := testserver.Start(t).CreateMember(t)
	expectedStatuses := map[string]int{
		" ": http.StatusUnprocessableEntity, strings.Repeat("ب", 60): http.StatusCreated, strings.Repeat("ب", 61): http.StatusUnprocessableEntity,
	}

	for title, expected := range expectedStatuses {
		require.Equal(t, expected, host.Request(t, http.MethodPost, "/live-streams", object{"title": title}).Status, title)
	}
}

func TestFollowersAreNotified(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host, follower, stranger := server.CreateMember(t), server.CreateMember(t), server.CreateMember(t)
	follower.Follow(t, host)

	stream := createStream(t, host)

	testserver.WaitUntil(t, "the follower is notified", func() bool { return len(follower.ListNotifications(t)) == 1 })
	require.Equal(t, stream.ID, follower.ListNotifications(t)[0].TargetID)
	require.Empty(t, stranger.ListNotifications(t))
}

func TestConcurrentStartsLeaveOneLiveStream(t *testing.T) {
	t.Parallel()
	host := testserver.Start(t).CreateMember(t)

	statusCounts := testserver.SendConcurrently(t, 4, func(int) (client.Response, error) {
		return host.Send(t.Context(), http.MethodPost, "/live-streams", object{"title": "سمرة"})
	})

	require.Equal(t, map[int]int{http.StatusCreated: 4}, statusCounts)
	require.Len(t, listStreams(t, host), 1)
}

func TestRetriedStartCreatesOneStream(t *testing.T) {
	t.Parallel()
	host := testserver.Start(t).CreateMember(t).WithHeader("Idempotency-Key", "first-stream")

	first, second := createStream(t, host), createStream(t, host)

	require.Equal(t, first, second)
}

func TestViewerCountReachesTheFeed(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	stream.host.Join(t, "feed", nil)
	viewer := stream.addViewer(t)
	stream.join(t, viewer.Member)

	stream.server.Advance(t, time.Second)

	event := stream.host.TakeMessage(t, "the feed's count", func(message client.Message) bool {
		return message.Type == "live.audience" && message.Channel == "feed"
	})
	require.Equal(t, api.LiveAudience{ID: stream.ID, ViewerCount: 1}, testserver.Decode[api.LiveAudience](t, event.Payload))
}

func TestViewerListExcludesTheHostAndThoseWhoLeft(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)

	stream.addViewer(t).RequireCommand(t, "live.leave", stream.RtcRoomID, nil)

	viewers := testserver.Get[api.LiveViewerPage](t, stream.host.Member, stream.path+"/viewers").Items
	require.Len(t, viewers, 1)
	require.Equal(t, viewer.ID, viewers[0].ID)
}

func TestLikesReachTheHost(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)

	viewer.RequireCommand(t, "live.like", stream.RtcRoomID, object{"count": 3})

	likes := testserver.Decode[api.LiveLikeEvent](t, stream.host.TakeEvent(t, "live.liked").Payload)
	require.Equal(t, api.LiveLikeEvent{UserID: viewer.ID, Count: 3}, likes)
}

func TestEndedStreamIsClosedAndUnlisted(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.addViewer(t)

	stream.end(t, stream.host.Member)

	require.Equal(t, api.ErrorCodeLiveEnded, viewer.takeCloseCode(t))
	require.Equal(t, api.ErrorCodeLiveEnded, stream.tryJoin(t, viewer.Member))
	require.Empty(t, listStreams(t, viewer.Member))
}

func TestSummaryHasDurationViewersAndDiamonds(t *testing.T) {
	t.Parallel()
	stream, _ := startPublishing(t)
	stream.addViewer(t).SendGift(t, stream.newGift(testserver.Gift50Coins))
	stream.addViewer(t).RequireCommand(t, "live.leave", stream.RtcRoomID, nil)
	stream.server.Advance(t, 10*time.Minute)
	stream.end(t, stream.host.Member)
	stream.server.Advance(t, time.Hour)

	summary := stream.getSummary(t)

	require.InDelta(t, 600, summary.DurationSeconds, 120)
	require.Equal(t, 2, summary.TotalViewerCount)
	require.Equal(t, stream.host.GetWallet(t).Diamonds, summary.Ranking.Diamonds)
}

func TestHostAndViewerCanUseDifferentServers(t *testing.T) {
	t.Parallel()
	stream := startStream(t, testserver.Start(t))
	viewer := stream.join(t, stream.server.CreateMember(t, testserver.WithCoins(50)).ConnectTo(stream.server.StartPeer(t)))

	viewer.RequireCommand(t, "chat.send", stream.RtcRoomID, object{"text": "كفو"})
	viewer.RequireCommand(t, "gift.send", stream.RtcRoomID, stream.newGift(testserver.Gift50Coins))

	require.Equal(t, "كفو", testserver.Decode[api.ChatMessage](t, stream.host.TakeEvent(t, "chat.message").Payload).Text)
	require.Equal(t, viewer.ID, stream.host.waitForRanking(t, 50).Supporters[0].Member.ID)
	stream.end(t, stream.host.Member)
	require.Equal(t, api.ErrorCodeLiveEnded, viewer.takeCloseCode(t))
}
