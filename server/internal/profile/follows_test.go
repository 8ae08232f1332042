package profile_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func listMembers(t *testing.T, viewer *testserver.Member, path string) []api.ListedMember {
	t.Helper()
	return testserver.Get[api.ListedMemberPage](t, viewer, path).Items
}

func countFollows(t *testing.T, server *testserver.Server) int {
	t.Helper()
	return testserver.QueryValue[int](t, server, `SELECT count(*) FROM follows`)
}

func TestRepeatedFollowCountsOnce(t *testing.T) {
	t.Parallel()
	_, viewer, other := startWithTwoMembers(t)

	viewer.Follow(t, other)
	viewer.Follow(t, other)

	require.Equal(t, 1, getProfile(t, viewer, other).FollowerCount)
	require.Equal(t, 1, getProfile(t, other, viewer).FollowingCount)
}

func TestProfileShowsDirectionOfFollow(t *testing.T) {
	t.Parallel()
	_, viewer, other := startWithTwoMembers(t)

	viewer.Follow(t, other)

	followee, follower := getProfile(t, viewer, other), getProfile(t, other, viewer)
	require.Equal(t, []bool{true, false}, []bool{followee.IsFollowing, followee.IsFollower})
	require.Equal(t, []bool{false, true}, []bool{follower.IsFollowing, follower.IsFollower})
}

func TestUnfollowEndsFollow(t *testing.T) {
	t.Parallel()
	_, viewer, other := startWithTwoMembers(t)
	viewer.Follow(t, other)

	viewer.RequireSuccess(t, http.MethodDelete, getPath(other)+"/follow", nil)

	require.False(t, getProfile(t, viewer, other).IsFollowing)
}

func TestFollowingOneselfIsRefused(t *testing.T) {
	t.Parallel()
	_, viewer, _ := startWithTwoMembers(t)

	require.Equal(t, api.ErrorCodeCannotTargetSelf, viewer.Request(t, http.MethodPut, getPath(viewer)+"/follow", nil).ErrorCode)
}

func TestFollowingAgainDoesNotNotifyAgain(t *testing.T) {
	t.Parallel()
	_, viewer, other := startWithTwoMembers(t)
	viewer.Follow(t, other)
	viewer.RequireSuccess(t, http.MethodDelete, getPath(other)+"/follow", nil)

	viewer.Follow(t, other)

	notifications := other.ListNotifications(t)
	require.Len(t, notifications, 1)
	require.Equal(t, viewer.ID, notifications[0].TargetID)
}

func TestBlockRemovesFollowsInBothDirections(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	viewer.Follow(t, other)
	other.Follow(t, viewer)

	viewer.Block(t, other)

	require.Zero(t, countFollows(t, server))
}

func TestFollowAcrossBlockIsNotFound(t *testing.T) {
	t.Parallel()
	_, viewer, other := startWithTwoMembers(t)
	other.Block(t, viewer)

	require.Equal(t, http.StatusNotFound, viewer.Request(t, http.MethodPut, getPath(other)+"/follow", nil).Status)
}

func TestFollowThatRacesWithBlockDoesNotSurvive(t *testing.T) {
	t.Parallel()
	server, viewer, _ := startWithTwoMembers(t)

	var requests sync.WaitGroup
	for range 10 {
		other := server.CreateMember(t)
		requests.Go(func() { viewer.Request(t, http.MethodPut, getPath(other)+"/follow", nil) })
		requests.Go(func() { other.Block(t, viewer) })
	}
	requests.Wait()

	require.Zero(t, countFollows(t, server))
}

func TestAccountDeletionRemovesFollows(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	viewer.Follow(t, other)
	other.Follow(t, viewer)

	other.RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.Zero(t, countFollows(t, server))
}

func TestFollowingListShowsViewersOwnFollowState(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	followee := server.CreateMember(t)
	other.Follow(t, followee)
	viewer.Follow(t, followee)

	following := listMembers(t, viewer, getPath(other)+"/following")

	require.Len(t, following, 1)
	require.True(t, following[0].IsFollowing)
}

func TestFollowerListHidesBlockedMembers(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	follower := server.CreateMember(t)
	follower.Follow(t, other)

	follower.Block(t, viewer)

	require.Empty(t, listMembers(t, viewer, getPath(other)+"/followers"))
}

func TestFollowerListPagesThroughEqualTimes(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	server.Exec(t, `
		WITH followers AS (INSERT INTO users (display_name) SELECT 'محمد' FROM generate_series(1, 25) RETURNING id)
		INSERT INTO follows (follower_id, followee_id) SELECT id, $1 FROM followers`, other.ID)

	first := testserver.Get[api.ListedMemberPage](t, viewer, getPath(other)+"/followers")
	second := listMembers(t, viewer, getPath(other)+"/followers?cursor="+*first.NextCursor)

	require.Len(t, append(first.Items, second...), 25)
}
