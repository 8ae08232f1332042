package rooms_test

import (
	"testing"
	"time"

	"github.com/livekit/protocol/livekit"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

const reconcileInterval = 5 * time.Second

// openRoomWithSpeaker returns a room whose speaker at index 2 is connected to the media server.
func openRoomWithSpeaker(t *testing.T) (*testRoom, *testserver.MediaServer, *attendee) {
	t.Helper()
	server, media := testserver.StartWithMedia(t)
	room := openRoom(t, server, nil)
	speaker := room.addSpeaker(t, 2)
	speaker.ConnectMedia(t, room.channel)
	return room, media, speaker
}

func TestOnlyASpeakerMayPublishAndOnlyAMicrophone(t *testing.T) {
	t.Parallel()
	room, media, speaker := openRoomWithSpeaker(t)
	listener := room.addListener(t)

	listener.ConnectMedia(t, room.channel)

	require.False(t, media.FindPermission(room.channel, listener.Member).GetCanPublish())
	require.True(t, media.FindPermission(room.channel, listener.Member).GetCanSubscribe())
	require.Equal(t, []livekit.TrackSource{livekit.TrackSource_MICROPHONE}, media.FindPermission(room.channel, speaker.Member).GetCanPublishSources())
}

func TestMuteRevokesPublishingAndKeepsListening(t *testing.T) {
	t.Parallel()
	room, media, speaker := openRoomWithSpeaker(t)

	room.owner.run(t, "seat.mute", object{"userId": speaker.ID, "muted": true})

	require.False(t, media.FindPermission(room.channel, speaker.Member).GetCanPublish())
	require.True(t, media.FindPermission(room.channel, speaker.Member).GetCanSubscribe())
}

func TestKickDisconnectsTheMedia(t *testing.T) {
	t.Parallel()
	room, media, speaker := openRoomWithSpeaker(t)

	room.owner.run(t, "room.kick", createTarget(speaker))

	require.Nil(t, media.FindPermission(room.channel, speaker.Member))
}

func TestClosingDisconnectsTheMedia(t *testing.T) {
	t.Parallel()
	room, media, speaker := openRoomWithSpeaker(t)

	room.owner.run(t, "room.close", nil)

	require.Nil(t, media.FindPermission(room.channel, speaker.Member))
}

func TestF18SeatFreesAfterItsMediaDisconnectsWithoutAWebhook(t *testing.T) {
	t.Parallel()
	room, media, speaker := openRoomWithSpeaker(t)
	media.Disconnect(room.channel, speaker.Member)
	room.server.Advance(t, reconcileInterval)

	room.server.Advance(t, 30*time.Second)

	require.Nil(t, room.getSeat(t, 2).UserID)
}

func TestF18MediaReconnectionAfter25SecondsKeepsTheSeat(t *testing.T) {
	t.Parallel()
	room, media, speaker := openRoomWithSpeaker(t)
	media.Disconnect(room.channel, speaker.Member)
	room.server.Advance(t, reconcileInterval)
	room.server.Advance(t, 25*time.Second-reconcileInterval)

	speaker.ConnectMedia(t, room.channel)
	require.NoError(t, room.server.Features.RTC.Reconcile(t.Context()))
	room.server.Advance(t, time.Minute)

	require.Equal(t, &speaker.ID, room.getSeat(t, 2).UserID)
}

func TestF19RemovalFreesTheSeatOnceWhenTheParticipantIsNotFound(t *testing.T) {
	t.Parallel()
	room, media, speaker := openRoomWithSpeaker(t)
	observer := room.addListener(t)
	media.Disconnect(room.channel, speaker.Member)

	room.owner.run(t, "seat.remove", createTarget(speaker))
	room.server.Advance(t, time.Minute)
	room.owner.run(t, "chat.send", object{"text": "السلام عليكم"})

	observer.TakeEvent(t, "chat.message")
	updates := observer.ListEvents("seat.updated")
	require.Len(t, updates, 1)
	require.Nil(t, testserver.Decode[api.RoomSeat](t, updates[0].Payload).UserID)
}

func TestMediaOutageKeepsTheSeats(t *testing.T) {
	t.Parallel()
	room, media, speaker := openRoomWithSpeaker(t)
	media.Disconnect(room.channel, speaker.Member)
	room.server.Advance(t, reconcileInterval)

	media.IsDown.Store(true)
	for range 12 {
		room.server.Advance(t, reconcileInterval)
	}

	require.Equal(t, &speaker.ID, room.getSeat(t, 2).UserID)
}

func TestMuteDuringAnOutageIsAppliedAfterIt(t *testing.T) {
	t.Parallel()
	room, media, speaker := openRoomWithSpeaker(t)
	media.IsDown.Store(true)
	room.owner.run(t, "seat.mute", object{"userId": speaker.ID, "muted": true})

	media.IsDown.Store(false)
	room.server.Advance(t, reconcileInterval)

	require.False(t, media.FindPermission(room.channel, speaker.Member).GetCanPublish())
}
