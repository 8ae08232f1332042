package tables_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

// startHandMatch returns a member who plays Hand against three bots, in their first turn.
func startHandMatch(t *testing.T, server *testserver.Server) *player {
	t.Helper()
	member := server.CreateMember(t)
	host := connect(t, member, testserver.Post[api.GameTable](t, member, "/tables", object{"game": "hand", "startsWithBots": true}))
	for state := host.getState(t); state.Turn == nil || state.Turn.Seat != state.OwnSeat; state = host.getState(t) {
		server.Advance(t, 5*time.Second)
	}
	return host
}

func TestHandTimeoutDrawsAndDiscardsWithoutOpening(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host := startHandMatch(t, server)

	server.Advance(t, 34*time.Second)

	view := testserver.Decode[api.HandView](t, host.getState(t).View)
	require.Equal(t, api.HandPlayer{CardCount: 14}, view.Players[view.Seat])
	require.NotNil(t, view.TopDiscard)
}

func TestHandDiscardWithoutACardIsRejected(t *testing.T) {
	t.Parallel()
	host := startHandMatch(t, testserver.Start(t))

	code := host.sendCommand(t, "table.move", newMove(host.getState(t), "discard"))

	require.Equal(t, api.ErrorCodeIllegalMove, code)
}
