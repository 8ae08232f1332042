package live_test

import (
	"net/http"
	"testing"

	"github.com/livekit/protocol/livekit"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }

type object = testserver.Object

// testStream is a stream whose host has joined its channel.
type testStream struct {
	api.LiveStream
	server *testserver.Server
	host   *attendee
	path   string
}

// attendee is a member with a socket that has joined one stream.
type attendee struct {
	*testserver.Member
	*testserver.Socket
}

func createStream(t *testing.T, host *testserver.Member) api.LiveStream {
	t.Helper()
	return testserver.Post[api.LiveStream](t, host, "/live-streams", object{"title": "شبّة نار في الصمان"})
}

func startStream(t *testing.T, server *testserver.Server) *testStream {
	t.Helper()
	host := server.CreateMember(t)
	stream := &testStream{LiveStream: createStream(t, host), server: server}
	stream.path = "/live-streams/" + stream.ID.String()
	stream.host = stream.join(t, host)
	return stream
}

// startPublishing is startStream with a host who publishes video to the fake media server.
func startPublishing(t *testing.T) (*testStream, *testserver.MediaServer) {
	t.Helper()
	server, media := testserver.StartWithMedia(t)
	stream := startStream(t, server)
	stream.publishVideo(t, media)
	return stream, media
}

func (s *testStream) publishVideo(t *testing.T, media *testserver.MediaServer) {
	t.Helper()
	s.host.ConnectMedia(t, s.RtcRoomID)
	media.SetTracks(t, s.RtcRoomID, s.host.Member, livekit.TrackType_VIDEO)
	s.reconcileMedia(t)
}

func (s *testStream) reconcileMedia(t *testing.T) {
	t.Helper()
	require.NoError(t, s.server.Features.RTC.Reconcile(t.Context()))
}

func (s *testStream) join(t *testing.T, member *testserver.Member) *attendee {
	t.Helper()
	joined := &attendee{Member: member, Socket: member.OpenSocket(t)}
	joined.Join(t, s.RtcRoomID, nil)
	return joined
}

func (s *testStream) tryJoin(t *testing.T, member *testserver.Member) api.ErrorCode {
	t.Helper()
	return member.OpenSocket(t).SendCommand(t, "live.join", s.RtcRoomID, nil).Code
}

func (s *testStream) addViewer(t *testing.T) *attendee {
	t.Helper()
	return s.join(t, s.server.CreateMember(t, testserver.WithCoins(1000)))
}

func (s *testStream) newGift(giftID string) api.GiftSendInput {
	return testserver.NewGiftInput(giftID, s.host.Member, api.GiftContextTypeLive, s.ID)
}

func (s *testStream) end(t *testing.T, actor *testserver.Member) {
	t.Helper()
	actor.RequireSuccess(t, http.MethodPost, s.path+"/end", nil)
}

func (s *testStream) reload(t *testing.T) api.LiveStream {
	t.Helper()
	return testserver.Get[api.LiveStream](t, s.host.Member, s.path)
}

func (s *testStream) getSummary(t *testing.T) api.LiveSummary {
	t.Helper()
	return testserver.Get[api.LiveSummary](t, s.host.Member, s.path+"/summary")
}

func listStreams(t *testing.T, member *testserver.Member) []api.LiveStream {
	t.Helper()
	return testserver.Get[api.LiveStreamPage](t, member, "/live-streams").Items
}

// waitForEvent discards events of eventType until one matches.
func waitForEvent[T any](t *testing.T, socket *testserver.Socket, eventType string, matches func(T) bool) T {
	t.Helper()
	for {
		if payload := testserver.Decode[T](t, socket.TakeEvent(t, eventType).Payload); matches(payload) {
			return payload
		}
	}
}

func (a *attendee) waitForRanking(t *testing.T, totalCoins int) api.LiveRanking {
	t.Helper()
	return waitForEvent(t, a.Socket, "supporters.top10", func(ranking api.LiveRanking) bool { return ranking.TotalCoins == totalCoins })
}

func (a *attendee) takeCloseCode(t *testing.T) api.ErrorCode {
	t.Helper()
	return testserver.Decode[struct{ Code api.ErrorCode }](t, a.TakeEvent(t, "channel.closed").Payload).Code
}
