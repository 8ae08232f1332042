package arcade_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

const week = 7 * 24 * time.Hour

func TestMain(m *testing.M) {
	testserver.Main(m)
}

func newSnakeRun(server *testserver.Server, score int) api.ArcadeRunInput {
	return api.ArcadeRunInput{Game: api.ArcadeGameSnake, Score: score, DurationMs: 10_000, EndedAt: server.Platform.Clock.Now()}
}

func uploadRun(t *testing.T, player *testserver.Member, run api.ArcadeRunInput) {
	t.Helper()
	player.RequireSuccess(t, http.MethodPost, "/arcade/runs", run)
}

func getBests(t *testing.T, player *testserver.Member) api.ArcadeBests {
	t.Helper()
	return testserver.Get[api.ArcadeBests](t, player, "/me/arcade-bests")
}

func getLeaderboard(t *testing.T, viewer *testserver.Member) api.ArcadeLeaderboard {
	t.Helper()
	return testserver.Get[api.ArcadeLeaderboard](t, viewer, "/arcade/leaderboard?game=snake")
}

func listTopScores(t *testing.T, viewer *testserver.Member) []int {
	t.Helper()
	var scores []int
	for _, entry := range getLeaderboard(t, viewer).Entries {
		scores = append(scores, entry.Score)
	}
	return scores
}

func countRuns(t *testing.T, server *testserver.Server) int {
	t.Helper()
	return testserver.QueryValue[int](t, server, `SELECT count(*) FROM game_tables WHERE game = 'snake' AND status = 'finished'`)
}

func TestScoreAtTheMaximumRateIsAccepted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	player := server.CreateMember(t)

	uploadRun(t, player, newSnakeRun(server, 2400))

	require.Equal(t, api.ArcadeBests{Snake: 2400}, getBests(t, player))
}

func TestScoreAboveTheMaximumRateIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateMember(t).Request(t, http.MethodPost, "/arcade/runs", newSnakeRun(server, 2401))

	require.EqualValues(t, api.ErrorCodeImpossibleScore, response.ErrorCode)
	require.Zero(t, countRuns(t, server))
}

func TestRepeatedUploadStoresOneTable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	player, run := server.CreateMember(t).WithHeader("Idempotency-Key", uuid.NewString()), newSnakeRun(server, 100)

	uploadRun(t, player, run)
	uploadRun(t, player, run)

	require.Equal(t, 1, countRuns(t, server))
}

func TestLeaderboardRanksEachMembersBestScore(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	player, rival := server.CreateMember(t), server.CreateMember(t)
	uploadRun(t, player, newSnakeRun(server, 300))
	uploadRun(t, player, newSnakeRun(server, 100))
	uploadRun(t, rival, newSnakeRun(server, 200))
	uploadRun(t, rival, newSnakeRun(server, 500))

	require.Equal(t, []int{500, 300}, listTopScores(t, player))
	require.Equal(t, 300, getLeaderboard(t, player).OwnScore)
}

func TestEachGameHasItsOwnLeaderboard(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	player, run := server.CreateMember(t), newSnakeRun(server, 300)
	run.Game = api.ArcadeGameCells

	uploadRun(t, player, run)

	require.Empty(t, listTopScores(t, player))
}

func TestLateUploadCountsForTheWeekInWhichTheRunEnded(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	player, run := server.CreateMember(t), newSnakeRun(server, 300)
	server.Advance(t, week)

	uploadRun(t, player, run)

	require.Empty(t, listTopScores(t, player))
	require.Equal(t, 300, getBests(t, player).Snake)
}

func TestFutureEndTimeCountsAsNow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	player, run := server.CreateMember(t), newSnakeRun(server, 300)
	run.EndedAt = run.EndedAt.Add(2 * week)

	uploadRun(t, player, run)

	require.Equal(t, []int{300}, listTopScores(t, player))
}

func TestLeaderboardHidesBlockedMembers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, rival := server.CreateMember(t), server.CreateMember(t)
	uploadRun(t, rival, newSnakeRun(server, 300))

	viewer.Block(t, rival)

	require.Empty(t, listTopScores(t, viewer))
}

func TestScoreEarnsNeitherCoinsNorReputation(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	player := server.CreateMember(t)
	expectedWallet := testserver.Get[testserver.Object](t, player, "/wallet")

	uploadRun(t, player, newSnakeRun(server, 2000))

	require.Equal(t, expectedWallet, testserver.Get[testserver.Object](t, player, "/wallet"))
	require.Zero(t, getLeaderboard(t, player).Entries[0].Member.Reputation)
}

func TestAccountDeletionErasesRunsAndScores(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	player := server.CreateMember(t)
	uploadRun(t, player, newSnakeRun(server, 300))

	player.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.Zero(t, countRuns(t, server))
	require.Zero(t, testserver.QueryValue[int](t, server, `SELECT count(*) FROM arcade_weekly_bests`))
}
