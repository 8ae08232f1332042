package realtime_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/database"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/testserver"
)

func newEvent(number int) realtime.Event {
	return realtime.Event{Channel: realtime.Feed, Type: "counted", Payload: number}
}

func publishNumbers(t *testing.T, server *testserver.Server, first, last int) {
	t.Helper()
	for number := first; number <= last; number++ {
		require.NoError(t, server.Platform.Hub.Publish(t.Context(), newEvent(number)))
	}
}

func joinFeed(t *testing.T, member *testserver.Member) *testserver.Socket {
	t.Helper()
	socket := member.OpenSocket(t)
	socket.Join(t, "feed", nil)
	return socket
}

func rejoinFeed(t *testing.T, member *testserver.Member, lastEventID string) *testserver.Socket {
	t.Helper()
	socket := member.OpenSocket(t)
	require.Empty(t, socket.Send(t, client.Command{Type: "feed.join", Channel: "feed", LastEventID: lastEventID}).Code)
	return socket
}

func takeNumbers(t *testing.T, socket *testserver.Socket, count int) []int {
	t.Helper()
	numbers := make([]int, count)
	for index := range numbers {
		numbers[index] = testserver.Decode[int](t, socket.TakeEvent(t, "counted").Payload)
	}
	return numbers
}

// disconnectAfterOneEvent returns a member who has received event 10, and its id.
func disconnectAfterOneEvent(t *testing.T, server *testserver.Server) (*testserver.Member, string) {
	t.Helper()
	member := server.CreateMember(t)
	socket := joinFeed(t, member)
	defer socket.Disconnect()
	publishNumbers(t, server, 10, 10)
	return member, socket.TakeEvent(t, "counted").EventID
}

func TestRejoinReceivesMissedEventsOnceAndInOrder(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member, lastEventID := disconnectAfterOneEvent(t, server)
	publishNumbers(t, server, 11, 13)

	socket := rejoinFeed(t, member, lastEventID)

	publishNumbers(t, server, 14, 14)
	require.Equal(t, []int{11, 12, 13, 14}, takeNumbers(t, socket, 4))
	require.Empty(t, socket.ListEvents("snapshot"))
}

func TestRejoinAfterRedisLostItsDataGetsOnlyASnapshot(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member, lastEventID := disconnectAfterOneEvent(t, server)
	publishNumbers(t, server, 11, 11)
	server.FlushRedis(t)
	publishNumbers(t, server, 12, 13)

	socket := rejoinFeed(t, member, lastEventID)

	require.Len(t, socket.ListEvents("snapshot"), 1)
	require.Empty(t, socket.ListEvents("counted"))
}

func TestRejoinBeyondTheHistoryGetsOnlyASnapshot(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member, lastEventID := disconnectAfterOneEvent(t, server)
	publishNumbers(t, server, 11, 500)

	socket := rejoinFeed(t, member, lastEventID)

	require.Len(t, socket.ListEvents("snapshot"), 1)
	require.Empty(t, socket.ListEvents("counted"))
}

func TestRejoinDuringPublishingLeavesNoGap(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member, lastEventID := disconnectAfterOneEvent(t, server)
	published := make(chan error, 1)
	go func() {
		var err error
		for number := 11; number <= 200 && err == nil; number++ {
			err = server.Platform.Hub.Publish(t.Context(), newEvent(number))
		}
		published <- err
	}()

	socket := rejoinFeed(t, member, lastEventID)

	require.NoError(t, <-published)
	for index, number := range takeNumbers(t, socket, 190) {
		require.Equal(t, 11+index, number)
	}
}

func TestOpenSubscriptionGetsASnapshotAfterRedisLostItsData(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := joinFeed(t, server.CreateMember(t))
	server.FlushRedis(t)

	publishNumbers(t, server, 1, 1)

	require.Equal(t, "feed", socket.TakeEvent(t, "snapshot").Channel)
}

func TestEventReachesASocketOnAnotherServer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := joinFeed(t, server.CreateMember(t).ConnectTo(server.StartPeer(t)))

	publishNumbers(t, server, 1, 1)

	require.Equal(t, []int{1}, takeNumbers(t, socket, 1))
}

func TestEventOfARolledBackTransactionIsNeverSent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := joinFeed(t, server.CreateMember(t))

	err := server.DB.Transact(t.Context(), func(tx *database.Tx) error {
		return errors.Join(server.Platform.Hub.PublishOnCommit(t.Context(), tx, newEvent(1)), errors.New("roll back"))
	})

	require.EqualError(t, err, "roll back")
	publishNumbers(t, server, 2, 2)
	require.Equal(t, []int{2}, takeNumbers(t, socket, 1))
}

func TestEventLostBetweenCommitAndPublishStillArrives(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := joinFeed(t, server.CreateMember(t))
	started, err := server.DB.Begin(t.Context())
	require.NoError(t, err)

	// Committing outside Transact skips the callback that publishes, as a crash would.
	require.NoError(t, server.Platform.Hub.PublishOnCommit(t.Context(), &database.Tx{Tx: started}, newEvent(1)))
	require.NoError(t, started.Commit(t.Context()))

	require.Equal(t, []int{1}, takeNumbers(t, socket, 1))
}

func TestEventForOneRecipientSkipsTheOthers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := joinFeed(t, server.CreateMember(t))
	private := newEvent(1)
	private.RecipientID = server.CreateMember(t).ID

	require.NoError(t, server.Platform.Hub.Publish(t.Context(), private, newEvent(2)))

	require.Equal(t, []int{2}, takeNumbers(t, socket, 1))
}

func TestBlockHidesEventsFromASocketThatIsAlreadyOpen(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	author, reader := server.CreateMember(t), server.CreateMember(t)
	socket := joinFeed(t, reader)
	author.Block(t, reader)
	authored := newEvent(1)
	authored.AuthorID = author.ID

	require.NoError(t, server.Platform.Hub.Publish(t.Context(), authored, newEvent(2)))

	require.Equal(t, []int{2}, takeNumbers(t, socket, 1))
}

func TestAnotherMembersChannelCannotBeJoined(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	answer := server.CreateMember(t).OpenSocket(t).SendCommand(t, "user.join", "user:"+server.CreateMember(t).ID.String(), nil)

	require.Equal(t, api.ErrorCodeNotFound, answer.Code)
}

func TestUnknownCommandGetsAnError(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Equal(t, api.ErrorCodeInvalidRequest, joinFeed(t, server.CreateMember(t)).SendCommand(t, "feed.dance", "feed", nil).Code)
}

func TestHandshakeWithoutASessionIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	_, err := server.Guest.Dial(t.Context())

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
}

func TestShutdownTellsClientsToReconnect(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := joinFeed(t, server.CreateMember(t))

	server.Stop()

	require.Equal(t, websocket.CloseServiceRestart, socket.WaitForClose(t))
}

func TestPresenceOfAKilledProcessIsRemoved(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	processID := uuid.New()
	server.Exec(t, `
		INSERT INTO channel_presence (channel_id, user_id, connection_id, channel_kind, process_id, joined_at)
		VALUES ($1, $2, $1, 'room', $1, now())`, processID, server.CreateMember(t).ID)

	server.Exec(t, `INSERT INTO server_processes VALUES ($1, now() - interval '1 minute')`, processID)

	testserver.WaitUntil(t, "the presence row is gone", func() bool {
		return testserver.QueryValue[int](t, server, `SELECT count(*) FROM channel_presence`) == 0
	})
}
