package tables_test

import (
	"net/http"
	"testing"
	"time"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) { testserver.Main(m) }

type object = testserver.Object

// player is a seated member who has joined the table's channel.
type player struct {
	*testserver.Member
	socket  *testserver.Socket
	channel string
}

func createTable(t *testing.T, host *testserver.Member, options object) api.GameTable {
	t.Helper()
	options["game"] = "baloot"
	return testserver.Post[api.GameTable](t, host, "/tables", options)
}

func requestSeat(t *testing.T, member *testserver.Member, table api.GameTable) client.Response {
	t.Helper()
	return member.Request(t, http.MethodPut, "/me/table", object{"inviteCode": table.InviteCode})
}

func getCurrentTable(t *testing.T, member *testserver.Member) *api.GameTable {
	t.Helper()
	return testserver.Get[api.CurrentGameTable](t, member, "/me/table").Table
}

func listOpenTables(t *testing.T, member *testserver.Member) []api.GameTable {
	t.Helper()
	return testserver.Get[api.GameTablePage](t, member, "/tables").Items
}

func connect(t *testing.T, member *testserver.Member, table api.GameTable) *player {
	t.Helper()
	connected := &player{Member: member, socket: member.OpenSocket(t), channel: "table:" + table.ID.String()}
	connected.getState(t)
	return connected
}

// createLobby returns a table with playerCount connected members. A player's index is their seat.
func createLobby(t *testing.T, server *testserver.Server, playerCount int) (api.GameTable, []*player) {
	t.Helper()
	host := server.CreateMember(t)
	table := createTable(t, host, object{})
	players := []*player{connect(t, host, table)}
	for len(players) < playerCount {
		guest := server.CreateMember(t)
		guest.RequireSuccess(t, http.MethodPut, "/me/table", object{"inviteCode": table.InviteCode})
		players = append(players, connect(t, guest, table))
	}
	return table, players
}

// startMatch starts a match of playerCount members, with bots in the other seats.
func startMatch(t *testing.T, server *testserver.Server, playerCount int) (api.GameTable, []*player) {
	t.Helper()
	table, players := createLobby(t, server, playerCount)
	for seat := playerCount; seat < len(table.Seats); seat++ {
		players[0].requireCommand(t, "table.addBot", object{"seat": seat})
	}
	players[0].requireCommand(t, "table.start", nil)
	return table, players
}

// finishMatch lets timeouts and bots play one round from a score at which any result decides the match.
func finishMatch(t *testing.T, server *testserver.Server, watcher *player) api.GameTable {
	t.Helper()
	server.Exec(t, `UPDATE game_tables SET match_state = jsonb_set(match_state::jsonb, '{Scores}', '[151, 150]')`)
	for {
		if table := getCurrentTable(t, watcher.Member); table.Status == api.GameTableStatusFinished {
			return *table
		}
		server.Advance(t, 35*time.Second)
	}
}

// getState joins again, which yields a fresh snapshot.
func (p *player) getState(t *testing.T) api.GameTableState {
	t.Helper()
	return testserver.Decode[api.GameTableState](t, p.socket.Join(t, p.channel, nil).Payload)
}

func (p *player) getView(t *testing.T) api.BalootView {
	t.Helper()
	return testserver.Decode[api.BalootView](t, p.getState(t).View)
}

func (p *player) sendCommand(t *testing.T, commandType string, payload any) api.ErrorCode {
	t.Helper()
	return p.socket.SendCommand(t, commandType, p.channel, payload).Code
}

func (p *player) requireCommand(t *testing.T, commandType string, payload any) {
	t.Helper()
	p.socket.RequireCommand(t, commandType, p.channel, payload)
}

// disconnect drops the socket and waits until the server has noticed.
func (p *player) disconnect(t *testing.T) {
	t.Helper()
	seat := p.getState(t).OwnSeat
	p.socket.Disconnect()
	testserver.WaitUntil(t, "the seat is disconnected", func() bool { return !getCurrentTable(t, p.Member).Seats[seat].IsConnected })
}

func getPlayerToAct(t *testing.T, players []*player) *player {
	t.Helper()
	return players[players[0].getState(t).Turn.Seat]
}

func newMove(state api.GameTableState, moveType string) object {
	return object{"moveCount": state.MoveCount, "move": object{"type": moveType}}
}
