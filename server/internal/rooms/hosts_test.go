package rooms_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestListenerCannotUseHostCommands(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), object{"mode": "discussion"})
	speaker, requester, listener := room.addSpeaker(t, 1), room.addListener(t), room.addListener(t)
	requester.run(t, "seat.request", nil)

	for commandType, payload := range map[string]object{
		"seat.take":         nil,
		"seat.accept":       createTarget(requester),
		"seat.decline":      createTarget(requester),
		"seat.invite":       createTarget(requester),
		"seat.remove":       createTarget(speaker),
		"seat.mute":         {"userId": speaker.ID, "muted": true},
		"seat.lock":         {"index": 3, "locked": true},
		"room.kick":         createTarget(speaker),
		"room.setModerator": {"userId": listener.ID, "isModerator": true},
		"room.update":       {"background": "majlis"},
		"room.playSound":    {"sound": "drums"},
		"room.close":        nil,
		"turn.start":        {"userId": speaker.ID, "durationSeconds": 60},
		"turn.end":          nil,
	} {
		require.Equal(t, api.ErrorCodeForbidden, listener.try(t, commandType, payload), commandType)
	}
}

func TestModeratorManagesSeats(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	moderator, listener := room.addModerator(t), room.addListener(t)
	listener.run(t, "seat.request", nil)

	moderator.run(t, "seat.accept", createTarget(listener))
	moderator.run(t, "seat.mute", object{"userId": listener.ID, "muted": true})

	require.True(t, room.getSeat(t, 0).Muted)
}

func TestModeratorCannotActOnHostsOrCloseTheRoom(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	moderator, other := room.addModerator(t), room.addModerator(t)
	room.owner.run(t, "seat.take", nil)

	require.Equal(t, api.ErrorCodeForbidden, moderator.try(t, "seat.mute", object{"userId": room.owner.ID, "muted": true}))
	require.Equal(t, api.ErrorCodeForbidden, moderator.try(t, "room.kick", createTarget(other)))
	require.Equal(t, api.ErrorCodeForbidden, moderator.try(t, "room.close", nil))
}

func TestDismissedModeratorLosesTheirRights(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	moderator := room.addModerator(t)

	room.owner.run(t, "room.setModerator", object{"userId": moderator.ID, "isModerator": false})

	require.Equal(t, api.ErrorCodeForbidden, moderator.try(t, "seat.take", nil))
}

func TestBackgroundChangeReachesEveryone(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)

	room.owner.run(t, "room.update", object{"background": "diriyah"})

	details := testserver.Decode[api.RoomDetails](t, listener.TakeEvent(t, "room.updated").Payload)
	require.Equal(t, api.RoomBackgroundDiriyah, details.Background)
}

func TestSoundEffectReachesEveryone(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)

	room.owner.run(t, "room.playSound", object{"sound": "drums"})

	require.JSONEq(t, `{"sound": "drums"}`, string(listener.TakeEvent(t, "room.sound").Payload))
}

func TestReactionNamesItsSender(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)

	listener.run(t, "room.react", object{"reaction": "heart"})

	reaction := testserver.Decode[api.RoomReactionEvent](t, room.owner.TakeEvent(t, "room.reaction").Payload)
	require.Equal(t, api.RoomReactionEvent{UserID: listener.ID, Reaction: api.RoomReactionHeart}, reaction)
}

func TestClosingEndsTheRoomForEveryone(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)

	room.owner.run(t, "room.close", nil)

	speaker.TakeEvent(t, "room.closed")
	require.Empty(t, listRoomIDs(t, speaker.Member, ""))
	require.Equal(t, api.ErrorCodeRoomClosed, room.tryJoin(t, speaker.Member))
	require.Zero(t, testserver.QueryValue[int](t, room.server, `SELECT count(user_id) FROM room_seats`))
}

func TestAdminClosesAnotherMembersRoom(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)

	room.join(t, room.server.CreateAdmin(t)).run(t, "room.close", nil)

	require.Equal(t, api.RoomStatusClosed, room.getStatus(t))
}
