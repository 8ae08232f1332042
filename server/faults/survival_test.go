//go:build faults

package faults

import (
	"cmp"
	"math/rand/v2"
	"net/http"
	"os"
	"os/exec"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

const (
	defaultSeed = 1
	// giftsBetweenFaults shows that the cluster has recovered before the next fault.
	giftsBetweenFaults = 150
)

// newRandom returns the numbered stream of FAULTS_SEED.
func newRandom(t *testing.T, stream int) *rand.Rand {
	t.Helper()
	seed, err := strconv.ParseUint(cmp.Or(os.Getenv("FAULTS_SEED"), strconv.Itoa(defaultSeed)), 10, 64)
	require.NoError(t, err)
	return rand.New(rand.NewPCG(seed, uint64(stream)))
}

func (c *cluster) setMediaServer(t *testing.T, isRunning bool) {
	t.Helper()
	sender := c.getClient(nil, 0)
	// Its first start compiles LiveKit.
	sender.HTTP = &http.Client{Timeout: 10 * time.Minute}
	call[any](t, sender, http.MethodPost, "/dev/media-server", map[string]bool{"isRunning": isRunning})
}

// causeFaults causes each fault once, in a seeded order. waitForProgress returns after more gifts have succeeded.
func (c *cluster) causeFaults(t *testing.T, waitForProgress func()) {
	t.Helper()
	restart := func(target *process, whileDown func()) func() {
		return func() {
			target.stopWith(t, target.stopSignal)
			whileDown()
			target.start(t)
		}
	}
	faults := []func(){
		restart(c.servers[0], waitForProgress),
		restart(c.servers[1], waitForProgress),
		restart(c.redis, waitForProgress),
		restart(c.postgres, func() { time.Sleep(2 * time.Second) }),
		func() { runCommand(t, exec.Command("redis-cli", "-h", "127.0.0.1", "-p", c.redisPort, "FLUSHALL")) },
		func() { c.setMediaServer(t, true); c.setMediaServer(t, false); c.setMediaServer(t, true) },
	}
	waitForProgress()
	for _, index := range newRandom(t, 0).Perm(len(faults)) {
		faults[index]()
		waitForProgress()
	}
}

func startMatch(t *testing.T, c *cluster, running *traffic) []*tableView {
	t.Helper()
	members := c.createMembers(t, 4, api.RoleMember)
	table := call[api.GameTable](t, c.getClient(members[0], 0), http.MethodPost, "/tables", api.GameTableInput{Game: "baloot"})
	var players []*tableView
	for index, member := range members {
		call[any](t, c.getClient(member, index), http.MethodPut, "/me/table", api.GameTableInvite{InviteCode: table.InviteCode})
		players = append(players, c.watchTable(t, member, index, table))
		running.playCards(players[index], newRandom(t, 10+index))
	}
	players[0].trySend("table.start", nil)
	return players
}

func startSeatChanges(t *testing.T, c *cluster, running *traffic, owner *api.Session, room api.Room) []*roomView {
	t.Helper()
	views := []*roomView{c.watchRoom(t, owner, 0, room)}
	for index, guest := range c.createMembers(t, 6, api.RoleMember) {
		views = append(views, c.watchRoom(t, guest, index, room))
		running.changeSeats(views[0], views[index+1], guest.User.ID, newRandom(t, 20+index))
	}
	return views
}

func TestNothingIsLostThroughFaults(t *testing.T) {
	c := startCluster(t, "-livekit")
	c.setMediaServer(t, true)
	owner, running := c.createMembers(t, 1, api.RoleAdmin)[0], newTraffic(t, c)
	room, notice := c.createRoom(t, owner), c.publishCondolence(t, owner)
	roomViews, players := startSeatChanges(t, c, running, owner, room), startMatch(t, c, newTraffic(t, c))
	for _, sender := range c.createMembers(t, 6, api.RoleMember) {
		running.sendGifts(t, sender, room)
		running.sendMessages(t, sender, notice)
	}

	c.causeFaults(t, func() {
		expectedCount := running.countAcknowledged("gifts") + giftsBetweenFaults
		waitUntil(t, "gifts succeed again", func() bool { return running.countAcknowledged("gifts") >= expectedCount })
	})
	running.stop()

	t.Logf("%d gifts, %d messages, %d card moves", running.countAcknowledged("gifts"), running.countAcknowledged("messages"), players[0].getState().MoveCount)
	t.Run("each acknowledged write exists once", func(t *testing.T) {
		require.ElementsMatch(t, running.acknowledged["gifts"], queryRows[string](t, c, `SELECT request_id FROM gift_sends`))
		require.ElementsMatch(t, running.acknowledged["messages"], queryRows[string](t, c, `SELECT text FROM thread_messages`))
	})
	t.Run("the ledger balances", func(t *testing.T) {
		require.Empty(t, queryRows[uuid.UUID](t, c, `
			SELECT user_id FROM wallets w
			WHERE coins <> (SELECT sum(amount) FROM wallet_transactions WHERE user_id = w.user_id AND kind <> 'gift_in')`))
		require.Equal(t, 15*running.countAcknowledged("gifts"), call[api.Wallet](t, c.getClient(owner, 0), http.MethodGet, "/wallet", nil).Diamonds)
	})
	t.Run("every client shows the stored seats", func(t *testing.T) {
		for _, view := range roomViews {
			waitUntil(t, "the seats converge", func() bool {
				return slices.Equal(view.listOccupants(), queryRows[string](t, c,
					`SELECT coalesce(user_id, '00000000-0000-0000-0000-000000000000')::text FROM room_seats ORDER BY seat_index`))
			})
		}
	})
	t.Run("the match finishes for every player", func(t *testing.T) {
		for _, player := range players {
			waitUntil(t, "the match is finished", func() bool {
				for serverIndex := range c.servers {
					call[any](t, c.getClient(nil, serverIndex), http.MethodPost, "/dev/clock", map[string]int{"advanceSeconds": 8})
				}
				return player.getState().Table.Status == api.GameTableStatusFinished
			})
		}
	})
}

func TestReadsWorkWhileRedisIsDown(t *testing.T) {
	c := startCluster(t)
	admin := c.createMembers(t, 1, api.RoleAdmin)[0]
	c.publishCondolence(t, admin)

	c.redis.stopWith(t, os.Kill)

	require.Len(t, call[api.Home](t, c.getClient(admin, 1), http.MethodGet, "/home", nil).News, 1)
}

func TestOTPLimitHoldsAcrossServersWhileRedisIsDown(t *testing.T) {
	c := startCluster(t)
	c.redis.stopWith(t, os.Kill)

	statusCounts := testserver.SendConcurrently(t, 12, func(index int) (client.Response, error) {
		return c.getClient(nil, index).Send(t.Context(), http.MethodPost, "/auth/otp/verify", api.OtpVerification{Phone: "0501234567", Code: "1"})
	})

	require.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 7}, statusCounts)
}
