package tables_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/testserver"
)

func TestNoMessageHoldsAnotherSeatsCards(t *testing.T) {
	t.Parallel()
	_, players := startMatch(t, testserver.Start(t), 4)
	actor := getPlayerToAct(t, players)
	actor.requireCommand(t, "table.move", newMove(actor.getState(t), "pass"))
	version := actor.getState(t).Version
	testserver.WaitUntil(t, "the move is announced", func() bool {
		return slices.ContainsFunc(players[0].socket.ListEvents("table.state"), func(event client.Message) bool {
			return testserver.Decode[api.GameTableState](t, event.Payload).Version == version
		})
	})

	for _, other := range players[1:] {
		for _, card := range other.getView(t).Hand {
			for _, event := range players[0].socket.ListEvents("table.state") {
				require.NotContains(t, string(event.Payload), `"`+card+`"`)
			}
		}
	}
}

func TestEveryStateOfARoundFollowsTheContract(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, players := startMatch(t, server, 1)
	contract, err := httpapi.LoadContract()
	require.NoError(t, err)

	finishMatch(t, server, players[0])

	events := players[0].socket.ListEvents("table.state")
	require.NotEmpty(t, events)
	for _, event := range events {
		require.NoError(t, contract.Document.Components.Schemas["GameTableState"].Value.VisitJSON(testserver.Decode[any](t, event.Payload)))
	}
}

func TestRepeatedMoveIsAppliedOnce(t *testing.T) {
	t.Parallel()
	_, players := startMatch(t, testserver.Start(t), 4)
	actor := getPlayerToAct(t, players)
	move := newMove(actor.getState(t), "pass")
	actor.requireCommand(t, "table.move", move)

	require.Equal(t, api.ErrorCodeStaleMove, actor.sendCommand(t, "table.move", move))
	require.Len(t, actor.getView(t).Calls, 1)
}

func TestMoveOutOfTurnIsRefused(t *testing.T) {
	t.Parallel()
	_, players := startMatch(t, testserver.Start(t), 4)
	state := players[0].getState(t)

	code := players[(state.Turn.Seat+1)%4].sendCommand(t, "table.move", newMove(state, "sun"))

	require.Equal(t, api.ErrorCodeIllegalMove, code)
}

func TestTurnTimerPassesAfterThirtySeconds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, players := startMatch(t, server, 4)
	actor := getPlayerToAct(t, players)
	server.Advance(t, 15*time.Second)
	require.Empty(t, actor.getView(t).Calls)

	server.Advance(t, 17*time.Second)

	require.Equal(t, api.BalootMoveTypePass, actor.getView(t).Calls[0].Move.Type)
}

func TestBotPlaysForAPlayerDisconnectedForTwentySeconds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, players := startMatch(t, server, 4)
	before := players[0].getState(t)
	seat, watcher := before.Turn.Seat, players[(before.Turn.Seat+1)%4]
	players[seat].disconnect(t)
	server.Advance(t, 5*time.Second)
	require.False(t, watcher.getState(t).Table.Seats[seat].IsBot)

	server.Advance(t, 15*time.Second)

	after := watcher.getState(t)
	require.True(t, after.Table.Seats[seat].IsBot)
	require.Greater(t, after.MoveCount, before.MoveCount)
}

func TestPlayerReclaimsTheSeatOnRejoining(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	table, players := startMatch(t, server, 4)
	players[2].disconnect(t)
	server.Advance(t, 25*time.Second)

	state := connect(t, players[2].Member, table).getState(t)

	require.Equal(t, 2, state.OwnSeat)
	require.False(t, state.Table.Seats[2].IsBot)
}

func TestBotKeepsTheSeatOfAPlayerWhoLeft(t *testing.T) {
	t.Parallel()
	table, players := startMatch(t, testserver.Start(t), 4)

	players[3].RequireSuccess(t, http.MethodDelete, "/me/table", nil)

	require.True(t, players[0].getState(t).Table.Seats[3].IsBot)
	require.Equal(t, api.ErrorCodeTableFull, requestSeat(t, players[3].Member, table).ErrorCode)
}

func TestBotTakesTheSeatOfABannedPlayer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, players := startMatch(t, server, 2)

	server.CreateAdmin(t).Ban(t, players[1].Member)

	require.Equal(t, api.GameSeat{Index: 1, IsBot: true, IsMuted: true}, players[0].getState(t).Table.Seats[1])
}

func TestMatchResumesAfterARestartThatLostRedis(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	table, players := startMatch(t, server, 4)
	actor := getPlayerToAct(t, players)
	view := actor.getView(t)
	server.Stop()
	server.FlushRedis(t)

	returned := connect(t, actor.ConnectTo(server.StartPeer(t)), table)

	require.Equal(t, view, returned.getView(t))
	returned.requireCommand(t, "table.move", newMove(returned.getState(t), "pass"))
}

func TestFinishedMatchCountsOnEachProfile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, players := startMatch(t, server, 2)

	table := finishMatch(t, server, players[0])

	for seat, finisher := range players {
		expected := api.GameRecord{Game: api.TableGameBaloot, MatchCount: 1}
		if slices.Contains(table.WinnerSeats, seat) {
			expected.WinCount = 1
		}
		records := testserver.Get[api.GameRecords](t, players[0].Member, "/users/"+finisher.ID.String()+"/game-records")
		require.Equal(t, []api.GameRecord{expected}, records.Items)
	}
}

func TestRematchStartsWhenEveryConnectedPlayerAgrees(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, players := startMatch(t, server, 2)
	finished := finishMatch(t, server, players[0])
	players[0].requireCommand(t, "table.rematch", nil)
	require.Equal(t, api.GameTableStatusFinished, players[0].getState(t).Table.Status)

	players[1].requireCommand(t, "table.rematch", nil)

	state := players[0].getState(t)
	require.Equal(t, 1, state.MatchIndex)
	require.Equal(t, 1, state.Table.Seats[finished.WinnerSeats[0]].WinCount)
}
