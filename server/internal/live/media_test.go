package live_test

import (
	"testing"
	"time"

	"github.com/livekit/protocol/livekit"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestOnlyTheHostCanPublish(t *testing.T) {
	t.Parallel()
	stream, media := startPublishing(t)
	viewer := stream.server.CreateAdmin(t)

	viewer.ConnectMedia(t, stream.RtcRoomID)

	require.False(t, media.FindPermission(stream.RtcRoomID, viewer).GetCanPublish())
	require.ElementsMatch(t, []livekit.TrackSource{livekit.TrackSource_CAMERA, livekit.TrackSource_MICROPHONE},
		media.FindPermission(stream.RtcRoomID, stream.host.Member).GetCanPublishSources())
}

func TestEndingDisconnectsTheMedia(t *testing.T) {
	t.Parallel()
	stream, media := startPublishing(t)

	stream.end(t, stream.host.Member)

	require.Nil(t, media.FindPermission(stream.RtcRoomID, stream.host.Member))
}

func TestStreamEndsSixtySecondsAfterTheHostsMediaStops(t *testing.T) {
	t.Parallel()
	stream, media := startPublishing(t)
	stream.server.Advance(t, time.Hour)
	media.Disconnect(stream.RtcRoomID, stream.host.Member)
	stream.reconcileMedia(t)

	stream.server.Advance(t, 45*time.Second)
	require.Equal(t, api.LiveStreamStatusLive, stream.reload(t).Status)
	stream.server.Advance(t, 15*time.Second)
	require.Equal(t, new(api.LiveEndReasonMediaTimeout), stream.reload(t).EndReason)
}

func TestConnectedHostWithoutTracksTimesOut(t *testing.T) {
	t.Parallel()
	server, _ := testserver.StartWithMedia(t)
	stream := startStream(t, server)
	stream.host.ConnectMedia(t, stream.RtcRoomID)

	server.Advance(t, time.Minute)

	require.Equal(t, api.LiveStreamStatusEnded, stream.reload(t).Status)
}

func TestReturningMediaCancelsTheTimeout(t *testing.T) {
	t.Parallel()
	stream, media := startPublishing(t)
	media.Disconnect(stream.RtcRoomID, stream.host.Member)
	stream.reconcileMedia(t)
	stream.server.Advance(t, 45*time.Second)

	stream.publishVideo(t, media)
	stream.server.Advance(t, time.Hour)

	require.Equal(t, api.LiveStreamStatusLive, stream.reload(t).Status)
}

func TestViewersLearnThatTheHostsMediaStopped(t *testing.T) {
	t.Parallel()
	stream, media := startPublishing(t)
	viewer := stream.addViewer(t)

	media.SetTracks(t, stream.RtcRoomID, stream.host.Member)
	stream.reconcileMedia(t)

	state := waitForEvent(t, viewer.Socket, "live.updated", func(state api.LiveState) bool { return !state.HasHostMedia })
	require.Greater(t, state.Version, 1)
}

func TestMediaServerOutageEndsTheStream(t *testing.T) {
	t.Parallel()
	stream, media := startPublishing(t)
	media.IsDown.Store(true)
	stream.reconcileMedia(t)

	stream.server.Advance(t, time.Minute)

	require.Equal(t, api.LiveStreamStatusEnded, stream.reload(t).Status)
}

func TestMediaTimeoutSurvivesARestart(t *testing.T) {
	t.Parallel()
	stream, media := startPublishing(t)
	media.Disconnect(stream.RtcRoomID, stream.host.Member)
	stream.reconcileMedia(t)
	stream.server.Advance(t, 40*time.Second)

	stream.server.Stop()
	restarted := stream.server.StartPeer(t)
	restarted.Advance(t, 20*time.Second)

	ended := testserver.Get[api.LiveStream](t, stream.host.ConnectTo(restarted), stream.path)
	require.Equal(t, new(api.LiveEndReasonMediaTimeout), ended.EndReason)
}
