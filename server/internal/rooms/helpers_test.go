package rooms_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }

type object = testserver.Object

// testRoom is a room that its owner has joined.
type testRoom struct {
	api.Room
	server  *testserver.Server
	channel string
	owner   *attendee
}

// attendee is a member with a socket for one room.
type attendee struct {
	*testserver.Member
	*testserver.Socket
	channel string
}

func createRoom(t *testing.T, owner *testserver.Member, overrides object) api.Room {
	t.Helper()
	input := object{"name": "مجلس السمر", "visibility": "public", "seatCount": 8}
	maps.Copy(input, overrides)
	return testserver.Post[api.Room](t, owner, "/rooms", input)
}

func openRoom(t *testing.T, server *testserver.Server, overrides object) *testRoom {
	t.Helper()
	owner := server.CreateMember(t)
	room := &testRoom{Room: createRoom(t, owner, overrides), server: server}
	room.channel = "room:" + room.ID.String()
	room.owner = room.join(t, owner)
	return room
}

func (r *testRoom) getPath() string { return "/rooms/" + r.ID.String() }

func (r *testRoom) connect(t *testing.T, member *testserver.Member) *attendee {
	t.Helper()
	return &attendee{Member: member, Socket: member.OpenSocket(t), channel: r.channel}
}

func (r *testRoom) join(t *testing.T, member *testserver.Member) *attendee {
	t.Helper()
	joined := r.connect(t, member)
	joined.Join(t, r.channel, nil)
	return joined
}

func (r *testRoom) tryJoin(t *testing.T, member *testserver.Member) api.ErrorCode {
	t.Helper()
	return r.connect(t, member).try(t, "room.join", nil)
}

func (r *testRoom) addListener(t *testing.T) *attendee {
	t.Helper()
	return r.join(t, r.server.CreateMember(t))
}

func (r *testRoom) addSpeaker(t *testing.T, index int) *attendee {
	t.Helper()
	speaker := r.addListener(t)
	speaker.run(t, "seat.request", object{"index": index})
	r.owner.run(t, "seat.accept", createTarget(speaker))
	return speaker
}

func (r *testRoom) addModerator(t *testing.T) *attendee {
	t.Helper()
	moderator := r.addListener(t)
	r.owner.run(t, "room.setModerator", object{"userId": moderator.ID, "isModerator": true})
	return moderator
}

func (r *testRoom) getStatus(t *testing.T) api.RoomStatus {
	t.Helper()
	return testserver.QueryValue[api.RoomStatus](t, r.server, `SELECT status FROM voice_rooms WHERE id = $1`, r.ID)
}

// getSeat returns the seat as the owner sees it.
func (r *testRoom) getSeat(t *testing.T, index int) api.RoomSeat {
	t.Helper()
	return r.owner.getSnapshot(t).Seats[index]
}

// disconnect drops the member's socket, and waits until the server has noticed.
func (r *testRoom) disconnect(t *testing.T, member *attendee) {
	t.Helper()
	member.Disconnect()
	testserver.WaitUntil(t, "the departure is recorded", func() bool {
		return testserver.QueryValue[int](t, r.server,
			`SELECT count(*) FROM channel_presence WHERE channel_id = $1 AND user_id = $2`, r.ID, member.ID) == 0
	})
}

func (a *attendee) run(t *testing.T, commandType string, payload any) {
	t.Helper()
	a.RequireCommand(t, commandType, a.channel, payload)
}

// try returns the command's error code, which is empty on success.
func (a *attendee) try(t *testing.T, commandType string, payload any) api.ErrorCode {
	t.Helper()
	return a.SendCommand(t, commandType, a.channel, payload).Code
}

func (a *attendee) getSnapshot(t *testing.T) api.RoomSnapshot {
	t.Helper()
	return testserver.Decode[api.RoomSnapshot](t, a.Join(t, a.channel, nil).Payload)
}

func (a *attendee) requireRemoval(t *testing.T, expectedCode api.ErrorCode) {
	t.Helper()
	closure := testserver.Decode[api.Problem](t, a.TakeEvent(t, "channel.closed").Payload)
	require.Equal(t, expectedCode, closure.Code)
}

// takeEvent waits for an event of eventType whose payload matches.
func takeEvent[T any](t *testing.T, receiver *attendee, eventType string, matches func(payload T) bool) T {
	t.Helper()
	event := receiver.TakeMessage(t, eventType, func(message client.Message) bool {
		return message.Type == eventType && matches(testserver.Decode[T](t, message.Payload))
	})
	return testserver.Decode[T](t, event.Payload)
}

func createTarget(member *attendee) object { return object{"userId": member.ID} }

func listRoomIDs(t *testing.T, viewer *testserver.Member, query string) []uuid.UUID {
	t.Helper()
	var ids []uuid.UUID
	for _, room := range testserver.Get[api.RoomPage](t, viewer, "/rooms"+query).Items {
		ids = append(ids, room.ID)
	}
	return ids
}
