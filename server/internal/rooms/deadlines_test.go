package rooms_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

// stepMargin exceeds the real time that a test takes, which also moves the clock.
const stepMargin = 15 * time.Second

func TestDisconnectedSpeakersSeatFreesAfter30Seconds(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)
	room.disconnect(t, speaker)

	room.server.Advance(t, 30*time.Second-stepMargin)
	require.True(t, room.getSeat(t, 1).IsReconnecting)

	room.server.Advance(t, stepMargin)
	require.Nil(t, room.getSeat(t, 1).UserID)
}

func TestSpeakerWhoReconnectsKeepsTheSeat(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)
	room.disconnect(t, speaker)

	room.join(t, speaker.Member)
	room.server.Advance(t, time.Minute)

	require.Equal(t, &speaker.ID, room.getSeat(t, 1).UserID)
}

func TestRoomClosesFiveMinutesAfterItsOwnerLeft(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)
	room.owner.run(t, "room.leave", nil)

	room.server.Advance(t, 5*time.Minute-stepMargin)
	require.Equal(t, api.RoomStatusOpen, room.getStatus(t))

	room.server.Advance(t, stepMargin)
	listener.requireRemoval(t, api.ErrorCodeRoomClosed)
}

func TestRoomStaysOpenWhenItsOwnerReturns(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	room.disconnect(t, room.owner)
	room.server.Advance(t, 4*time.Minute)

	room.join(t, room.owner.Member)
	room.server.Advance(t, time.Hour)

	require.Equal(t, api.RoomStatusOpen, room.getStatus(t))
}

func TestRoomClosesWhenItsOwnerNeverJoins(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateMember(t)
	room := createRoom(t, owner, nil)

	server.Advance(t, 5*time.Minute)

	require.Equal(t, api.RoomStatusClosed, testserver.Get[api.Room](t, owner, "/rooms/"+room.ID.String()).Status)
}

func TestDeadlinesSurviveARestart(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	room.addSpeaker(t, 1)
	room.server.Stop()
	room.server = room.server.StartPeer(t)

	room.server.Advance(t, 30*time.Second)
	require.Zero(t, testserver.QueryValue[int](t, room.server, `SELECT count(user_id) FROM room_seats`))

	room.server.Advance(t, 5*time.Minute)
	require.Equal(t, api.RoomStatusClosed, room.getStatus(t))
}
