package tables_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestInviteCodeSeatsAGuestInAnyLetterCase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	table, guest := createTable(t, server.CreateMember(t), object{"visibility": "private"}), server.CreateMember(t)

	guest.RequireSuccess(t, http.MethodPut, "/me/table", object{"inviteCode": strings.ToLower(table.InviteCode)})

	require.Equal(t, guest.ID, getCurrentTable(t, guest).Seats[1].Member.ID)
}

func TestOpeningTheLinkTwiceKeepsOneSeat(t *testing.T) {
	t.Parallel()
	table, players := createLobby(t, testserver.Start(t), 2)

	joined := testserver.Decode[api.GameTable](t, requestSeat(t, players[1].Member, table).Body)

	require.Equal(t, players[1].ID, *joined.Seats[1].UserID)
	require.Nil(t, joined.Seats[2].UserID)
}

func TestFifthMemberIsRefusedAndKeepsTheirOwnTable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	table, _ := createLobby(t, server, 4)
	latecomer := server.CreateMember(t)
	ownTable := createTable(t, latecomer, object{})

	response := requestSeat(t, latecomer, table)

	require.Equal(t, api.ErrorCodeTableFull, response.ErrorCode)
	require.Equal(t, ownTable.ID, getCurrentTable(t, latecomer).ID)
}

func TestOnlyPublicLobbiesWithAnEmptySeatAreListed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	open := createTable(t, server.CreateMember(t), object{})
	createTable(t, server.CreateMember(t), object{"visibility": "private"})
	createTable(t, server.CreateMember(t), object{"startsWithBots": true})
	createLobby(t, server, 4)

	require.Equal(t, []api.GameTable{open}, listOpenTables(t, server.CreateMember(t)))
}

func TestNewPublicTableIsAnnouncedOnTheFeed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	socket := server.CreateMember(t).OpenSocket(t)
	socket.Join(t, "feed", nil)

	table := createTable(t, server.CreateMember(t), object{})

	require.Equal(t, table.ID, testserver.Decode[api.ResourceReference](t, socket.TakeEvent(t, "tables.changed").Payload).ID)
}

func TestBlockedMemberNeitherSeesNorJoinsATable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	table, players := createLobby(t, server, 2)
	blocked := server.CreateMember(t)
	players[1].Block(t, blocked)

	require.Empty(t, listOpenTables(t, blocked))
	require.Equal(t, api.ErrorCodeTableBlocked, requestSeat(t, blocked, table).ErrorCode)
}

func TestHostsBlockUnseatsAGuest(t *testing.T) {
	t.Parallel()
	_, players := createLobby(t, testserver.Start(t), 2)

	players[0].Block(t, players[1].Member)

	require.Nil(t, getCurrentTable(t, players[1].Member))
}

func TestMemberWithoutASeatCannotJoinTheChannel(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, players := createLobby(t, server, 1)

	answer := server.CreateMember(t).OpenSocket(t).SendCommand(t, "table.join", players[0].channel, nil)

	require.Equal(t, api.ErrorCodeNotFound, answer.Code)
}

func TestPlayerMovesToAnEmptySeat(t *testing.T) {
	t.Parallel()
	_, players := createLobby(t, testserver.Start(t), 2)

	players[1].requireCommand(t, "table.sit", object{"seat": 2})

	require.Equal(t, 2, players[1].getState(t).OwnSeat)
}

func TestLobbyRefusesInvalidCommands(t *testing.T) {
	t.Parallel()
	_, players := createLobby(t, testserver.Start(t), 2)
	host, guest := players[0], players[1]

	require.Equal(t, api.ErrorCodeTableSeatTaken, guest.sendCommand(t, "table.sit", object{"seat": 0}))
	require.Equal(t, api.ErrorCodeInvalidRequest, guest.sendCommand(t, "table.sit", object{"seat": 4}))
	require.Equal(t, api.ErrorCodeForbidden, guest.sendCommand(t, "table.addBot", object{"seat": 2}))
	require.Equal(t, api.ErrorCodeForbidden, guest.sendCommand(t, "table.clearSeat", object{"seat": 0}))
	require.Equal(t, api.ErrorCodeForbidden, guest.sendCommand(t, "table.start", nil))
	require.Equal(t, api.ErrorCodeTableWrongStatus, host.sendCommand(t, "table.rematch", nil))
}

func TestMatchStartsOnlyWithFourSeatsFilled(t *testing.T) {
	t.Parallel()
	_, players := createLobby(t, testserver.Start(t), 3)

	require.Equal(t, api.ErrorCodeTableNotReady, players[0].sendCommand(t, "table.start", nil))
}

func TestOneRequestStartsAMatchWithThreeBots(t *testing.T) {
	t.Parallel()

	table := createTable(t, testserver.Start(t).CreateMember(t), object{"startsWithBots": true})

	require.Equal(t, api.GameTableStatusPlaying, table.Status)
	for _, seat := range table.Seats {
		require.Equal(t, seat.Index > 0, seat.IsBot)
	}
}

func TestRemovedGuestIsToldAndCannotReturn(t *testing.T) {
	t.Parallel()
	table, players := createLobby(t, testserver.Start(t), 2)

	players[0].requireCommand(t, "table.clearSeat", object{"seat": 1})

	require.JSONEq(t, `{"code": "table_removed"}`, string(players[1].socket.TakeEvent(t, "channel.closed").Payload))
	require.Equal(t, api.ErrorCodeTableRemoved, requestSeat(t, players[1].Member, table).ErrorCode)
}

func TestGuestBecomesHostWhenTheHostLeaves(t *testing.T) {
	t.Parallel()
	_, players := createLobby(t, testserver.Start(t), 2)

	players[0].RequireSuccess(t, http.MethodDelete, "/me/table", nil)

	require.Equal(t, players[1].ID, getCurrentTable(t, players[1].Member).HostID)
}

func TestGuestBecomesHostWhenTheHostStaysDisconnected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, players := createLobby(t, server, 2)
	players[0].disconnect(t)

	server.Advance(t, 2*time.Minute)

	require.Equal(t, players[1].ID, getCurrentTable(t, players[1].Member).HostID)
}

func TestCreatingATableClosesTheOneLeftEmpty(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host := server.CreateMember(t)
	first := createTable(t, host, object{})

	createTable(t, host, object{})

	require.Equal(t, api.ErrorCodeNotFound, requestSeat(t, server.CreateMember(t), first).ErrorCode)
}

func TestAbandonedTableCloses(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, players := startMatch(t, server, 1)
	players[0].disconnect(t)

	server.Advance(t, 10*time.Minute)

	require.Nil(t, getCurrentTable(t, players[0].Member))
}

func TestPhraseReachesTheOtherSeats(t *testing.T) {
	t.Parallel()
	_, players := createLobby(t, testserver.Start(t), 2)

	players[1].requireCommand(t, "table.say", object{"phrase": "greeting"})

	require.JSONEq(t, `{"seat": 1, "phrase": "greeting"}`, string(players[0].socket.TakeEvent(t, "table.phrase").Payload))
}
