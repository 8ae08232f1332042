package rooms_test

import (
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestAcceptedRequesterSitsOnTheRequestedSeat(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)
	listener.run(t, "seat.request", object{"index": 6})

	room.owner.run(t, "seat.accept", createTarget(listener))

	seat := testserver.Decode[api.RoomSeat](t, listener.TakeEvent(t, "seat.updated").Payload)
	require.Equal(t, 6, seat.Index)
	require.Equal(t, &listener.ID, seat.UserID)
	require.True(t, seat.CanSpeak)
}

func TestAcceptUsesAnotherSeatWhenTheRequestedOneIsTaken(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)
	listener.run(t, "seat.request", object{"index": 3})
	room.addSpeaker(t, 3)

	room.owner.run(t, "seat.accept", createTarget(listener))

	require.Equal(t, &listener.ID, room.getSeat(t, 0).UserID)
}

func TestDeclinedRequesterIsTold(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)
	listener.run(t, "seat.request", nil)

	room.owner.run(t, "seat.decline", createTarget(listener))

	request := takeEvent(t, listener, "seatRequest.updated", func(request api.SeatRequest) bool { return request.Status != api.SeatRequestStatusPending })
	require.Equal(t, api.SeatRequestStatusDeclined, request.Status)
}

func TestCancelledRequestCannotBeAccepted(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)
	listener.run(t, "seat.request", nil)

	listener.run(t, "seat.cancel", nil)

	require.Equal(t, api.ErrorCodeSeatRequestNotFound, room.owner.try(t, "seat.accept", createTarget(listener)))
}

func TestDisconnectionCancelsTheRequest(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)
	listener.run(t, "seat.request", nil)

	room.disconnect(t, listener)

	require.Empty(t, room.owner.getSnapshot(t).Requests)
}

func TestInvitedListenerTakesTheSeat(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)
	room.owner.run(t, "seat.invite", object{"userId": listener.ID, "index": 4})

	listener.run(t, "seat.take", nil)

	require.Equal(t, &listener.ID, room.getSeat(t, 4).UserID)
}

func TestHostCannotAcceptAnInvitationForTheListener(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)
	room.owner.run(t, "seat.invite", createTarget(listener))

	require.Equal(t, api.ErrorCodeSeatRequestNotFound, room.owner.try(t, "seat.accept", createTarget(listener)))
}

func TestLockedOrMissingSeatCannotBeRequested(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	listener := room.addListener(t)

	room.owner.run(t, "seat.lock", object{"index": 2, "locked": true})

	require.Equal(t, api.ErrorCodeSeatUnavailable, listener.try(t, "seat.request", object{"index": 2}))
	require.Equal(t, api.ErrorCodeSeatUnavailable, listener.try(t, "seat.request", object{"index": 8}))
}

func TestSpeakerCannotLiftAHostsMute(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)
	room.owner.run(t, "seat.mute", object{"userId": speaker.ID, "muted": true})

	speaker.run(t, "seat.mute", object{"userId": speaker.ID, "muted": false})
	speaker.run(t, "seat.take", object{"index": 0})

	seat := room.getSeat(t, 0)
	require.True(t, seat.Muted)
	require.False(t, seat.CanSpeak)
}

func TestHostCannotLiftASpeakersOwnMute(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	speaker := room.addSpeaker(t, 1)
	speaker.run(t, "seat.mute", object{"userId": speaker.ID, "muted": true})

	room.owner.run(t, "seat.mute", object{"userId": speaker.ID, "muted": false})

	require.False(t, room.getSeat(t, 1).CanSpeak)
}

func TestLeavingFreesTheSeatAtOnce(t *testing.T) {
	t.Parallel()
	room := openRoom(t, testserver.Start(t), nil)
	for index, commandType := range []string{"seat.leave", "room.leave"} {
		room.addSpeaker(t, index).run(t, commandType, nil)

		require.Nil(t, room.getSeat(t, index).UserID, commandType)
	}
}

func TestSpeakerCannotSitInASecondRoom(t *testing.T) {
	t.Parallel()
	first := openRoom(t, testserver.Start(t), nil)
	second := openRoom(t, first.server, nil)
	speaker := second.join(t, first.addSpeaker(t, 1).Member)
	speaker.run(t, "seat.request", nil)

	require.Equal(t, api.ErrorCodeAlreadySeated, second.owner.try(t, "seat.accept", createTarget(speaker)))
}

func TestRequestReleasesASeatThatAnotherRoomHolds(t *testing.T) {
	t.Parallel()
	first := openRoom(t, testserver.Start(t), nil)
	second := openRoom(t, first.server, nil)
	disconnected := first.addSpeaker(t, 1)
	first.disconnect(t, disconnected)
	speaker := second.join(t, disconnected.Member)

	speaker.run(t, "seat.request", nil)

	require.Empty(t, second.owner.try(t, "seat.accept", createTarget(speaker)))
	require.Nil(t, first.getSeat(t, 1).UserID)
}

func TestConcurrentRequestsAndAcceptsNeverShareASeatOrAMember(t *testing.T) {
	t.Parallel()
	const memberCount = 50
	server := testserver.Start(t)
	rooms := []*testRoom{openRoom(t, server, nil), openRoom(t, server, nil)}
	peer := server.StartPeer(t)
	type contender struct{ listener, host *attendee }
	var contenders []contender
	for index := range memberCount {
		member := server.CreateMember(t)
		for _, room := range rooms {
			// One socket's commands run in order, so each accept gets a socket, on either process.
			host := room.owner.ConnectTo([]*testserver.Server{server, peer}[index%2])
			contenders = append(contenders, contender{room.join(t, member), room.join(t, host)})
		}
	}

	acceptCodes := make([]api.ErrorCode, len(contenders))
	var commands sync.WaitGroup
	for index, contender := range contenders {
		commands.Go(func() {
			contender.listener.try(t, "seat.request", nil)
			acceptCodes[index] = contender.host.try(t, "seat.accept", createTarget(contender.listener))
		})
	}
	commands.Wait()

	seatedIDs := map[uuid.UUID]bool{}
	for _, room := range rooms {
		for _, seat := range room.owner.getSnapshot(t).Seats {
			require.NotNil(t, seat.UserID)
			seatedIDs[*seat.UserID] = true
		}
	}
	require.Len(t, seatedIDs, 16)
	require.NotContains(t, acceptCodes, api.ErrorCodeInternalError)
	require.Len(t, slices.DeleteFunc(acceptCodes, func(code api.ErrorCode) bool { return code != "" }), 16)
}
