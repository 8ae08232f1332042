package rooms_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestCreateRoomCleansTheNameAndAppliesDefaults(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateMember(t)

	room := createRoom(t, owner, object{"name": "  مجلس\u202e السمر ", "seatCount": 12})

	require.Equal(t, "مجلس السمر", room.Name)
	require.Equal(t, owner.ID, room.OwnerID)
	require.Equal(t, 12, room.SeatCount)
	require.Equal(t, api.RoomBackgroundDesertNight, room.Background)
	require.Equal(t, api.RoomStatusOpen, room.Status)
}

func TestCreateRoomRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateMember(t)
	for name, testCase := range map[string]struct {
		field        string
		value        any
		expectedCode api.ErrorCode
	}{
		"blank name":         {"name", " ", api.ErrorCodeTextRequired},
		"long name":          {"name", strings.Repeat("م", 41), api.ErrorCodeTextTooLong},
		"unsupported count":  {"seatCount", 5, api.ErrorCodeInvalidRequest},
		"unknown background": {"background", "beach", api.ErrorCodeInvalidRequest},
	} {
		input := object{"name": "مجلس", "visibility": "public", "seatCount": 8}
		input[testCase.field] = testCase.value

		response := owner.Request(t, http.MethodPost, "/rooms", input)

		require.Equal(t, testCase.expectedCode, response.ErrorCode, name)
	}
}

func TestCreateRoomRetryReturnsTheFirstRoom(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateMember(t).WithHeader("Idempotency-Key", "first-attempt")

	first, second := createRoom(t, owner, nil), createRoom(t, owner, nil)

	require.Equal(t, first.ID, second.ID)
}

func TestListRoomsShowsSpeakersAndListenerCount(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)
	listener := room.addListener(t)
	room.server.Advance(t, 2*time.Second)

	listed := testserver.Get[api.RoomPage](t, listener.Member, "/rooms").Items[0]

	require.Len(t, listed.Speakers, 1)
	require.Equal(t, speaker.ID, listed.Speakers[0].ID)
	require.Equal(t, 2, listed.ListenerCount)
}

func TestListRoomsFiltersByMode(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateMember(t)
	createRoom(t, owner, nil)
	contest := createRoom(t, owner, object{"mode": "contest"})

	require.Equal(t, []uuid.UUID{contest.ID}, listRoomIDs(t, owner, "?mode=contest"))
}

func TestListRoomsContinuesOnTheNextPage(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateMember(t)
	oldest := createRoom(t, owner, nil)
	for range 20 {
		createRoom(t, owner, nil)
	}

	firstPage := testserver.Get[api.RoomPage](t, owner, "/rooms")

	require.Equal(t, []uuid.UUID{oldest.ID}, listRoomIDs(t, owner, "?cursor="+*firstPage.NextCursor))
}

func TestListenerListOmitsSpeakersAndRepeatsNoMember(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	room.owner.run(t, "seat.take", nil)
	listener := room.addListener(t)
	room.join(t, listener.Member)

	listeners := testserver.Get[api.RoomListenerPage](t, room.owner.Member, room.getPath()+"/listeners").Items

	require.Len(t, listeners, 1)
	require.Equal(t, listener.ID, listeners[0].ID)
}

func TestArrivalIsAnnouncedWithTheListenerCount(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)

	listener := room.addListener(t)

	takeEvent(t, room.owner, "room.memberJoined", func(member api.Member) bool { return member.ID == listener.ID })
	audience := takeEvent(t, room.owner, "room.audience", func(audience api.RoomAudience) bool { return audience.ListenerCount > 1 })
	require.Equal(t, 2, audience.ListenerCount)
}
