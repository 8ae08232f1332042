package profile_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) {
	testserver.Main(m)
}

func getPath(member *testserver.Member) string {
	return "/users/" + member.ID.String()
}

func getProfile(t *testing.T, viewer, member *testserver.Member) api.Profile {
	t.Helper()
	return testserver.Get[api.Profile](t, viewer, getPath(member))
}

func startWithTwoMembers(t *testing.T) (server *testserver.Server, viewer, other *testserver.Member) {
	t.Helper()
	server = testserver.Start(t)
	return server, server.CreateMember(t), server.CreateMember(t, testserver.WithName("ماجد بن فهد"), testserver.WithPlus())
}

func TestProfileShowsBadgeAndLineage(t *testing.T) {
	t.Parallel()
	_, viewer, other := startWithTwoMembers(t)
	other.RequireSuccess(t, http.MethodPatch, "/me", testserver.Object{"lineage": "بن فهد بن عايد"})

	profile := getProfile(t, viewer, other)

	require.True(t, profile.Member.IsPlus)
	require.Equal(t, "بن فهد بن عايد", profile.Lineage)
}

func TestProfileNeverContainsPhoneNumber(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	server.Exec(t, `UPDATE users SET phone = '+966501234567' WHERE id = $1`, other.ID)

	response := viewer.Request(t, http.MethodGet, getPath(other), nil)

	require.Equal(t, http.StatusOK, response.Status)
	require.NotContains(t, string(response.Body), "501234567")
}

func TestProfileShowsNearestCommonNode(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	tree := server.CreateSampleTree(t)
	tree.Link(t, viewer, tree.Family)
	other.ShowInTree(t)
	expectedIDs := map[uuid.UUID]uuid.UUID{
		tree.Family: tree.Family, tree.SiblingFamily: tree.Subclan, tree.SiblingSubclan: tree.Branch, tree.OtherFamily: tree.Root,
	}

	for nodeID, expectedID := range expectedIDs {
		tree.Link(t, other, nodeID)
		require.Equal(t, expectedID, getProfile(t, viewer, other).CommonNode.ID)
	}
}

func TestProfileHasNoCommonNodeForUnlinkedViewer(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	tree := server.CreateSampleTree(t)
	tree.Link(t, other, tree.Family)
	other.ShowInTree(t)

	require.Nil(t, getProfile(t, viewer, other).CommonNode)
}

func TestProfileOfMemberWhoDoesNotAppearStopsAtBranch(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	tree := server.CreateSampleTree(t)
	tree.Link(t, viewer, tree.Family)
	tree.Link(t, other, tree.Family)

	profile := getProfile(t, viewer, other)

	require.Len(t, profile.TreePath, 2)
	require.Nil(t, profile.CommonNode)
}

func TestOwnProfileHasWholePath(t *testing.T) {
	t.Parallel()
	server, viewer, _ := startWithTwoMembers(t)
	tree := server.CreateSampleTree(t)
	tree.Link(t, viewer, tree.Family)

	require.Len(t, getProfile(t, viewer, viewer).TreePath, 4)
}

func TestProfileOfBlockerIsNotFound(t *testing.T) {
	t.Parallel()
	_, viewer, other := startWithTwoMembers(t)

	other.Block(t, viewer)

	require.Equal(t, http.StatusNotFound, viewer.Request(t, http.MethodGet, getPath(other), nil).Status)
}

func TestProfileOfBlockedMemberHasOnlyTheirSummary(t *testing.T) {
	t.Parallel()
	_, viewer, other := startWithTwoMembers(t)
	other.RequireSuccess(t, http.MethodPatch, "/me", testserver.Object{"lineage": "بن فهد"})

	viewer.Block(t, other)

	profile := getProfile(t, viewer, other)
	require.Equal(t, api.Profile{Member: profile.Member, TreePath: api.TreePath{}, IsBlocked: true}, profile)
}

func TestProfileOfBannedMemberIsVisibleToAdminsOnly(t *testing.T) {
	t.Parallel()
	server, viewer, other := startWithTwoMembers(t)
	admin := server.CreateAdmin(t)

	admin.Ban(t, other)

	require.Equal(t, http.StatusNotFound, viewer.Request(t, http.MethodGet, getPath(other), nil).Status)
	require.Equal(t, other.ID, getProfile(t, admin, other).Member.ID)
}
