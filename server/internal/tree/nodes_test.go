package tree_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestListNodesWithoutParentReturnsRoot(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	roots := testserver.Get[api.TreeNodePage](t, server.CreateMember(t), "/tree/nodes").Items

	require.Len(t, roots, 1)
	require.Equal(t, api.TreeLevelTribe, roots[0].Level)
	require.False(t, roots[0].HasChildren)
}

func TestListNodesReturnsChildrenByName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.Equal(t, []string{"المطلق", "الناصر"}, f.listChildNames(t, f.Subclan))
}

func TestListNodesPagesThroughLargeLevel(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.Exec(t, `INSERT INTO tree_nodes (parent_id, name, level) SELECT $1, 'أسرة ' || n, 'family' FROM generate_series(1, 249) n`, f.OtherSubclan)
	path := "/tree/nodes?parentId=" + f.OtherSubclan.String()

	first := testserver.Get[api.TreeNodePage](t, f.member, path)
	second := testserver.Get[api.TreeNodePage](t, f.member, path+"&cursor="+*first.NextCursor)

	require.Len(t, append(first.Items, second.Items...), 250)
	require.Nil(t, second.NextCursor)
}

func TestListNodesOfUnknownParentIsNotFound(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.Equal(t, http.StatusNotFound, f.member.Request(t, http.MethodGet, "/tree/nodes?parentId="+uuid.NewString(), nil).Status)
}

func TestGetNodeReturnsAncestorsFromRoot(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	ancestors := f.getDetail(t, f.Family).Ancestors

	require.Len(t, ancestors, 3)
	require.Equal(t, []uuid.UUID{f.Root, f.Branch, f.Subclan}, []uuid.UUID{ancestors[0].ID, ancestors[1].ID, ancestors[2].ID})
}

func TestMemberCountIncludesDescendants(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.Link(t, f.member, f.Family)
	f.Link(t, f.server.CreateMember(t), f.SiblingSubclan)

	require.Equal(t, []int{2, 2, 1, 1, 0}, f.getMemberCounts(t, f.Root, f.Branch, f.Subclan, f.Family, f.OtherBranch))
}

func TestLinkedMemberIsNotListedUntilTheyChooseToAppear(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Link(t, f.member, f.Family)
	require.Empty(t, f.listMemberNames(t, f.Family))

	f.member.ShowInTree(t)

	require.Equal(t, []string{f.member.User.DisplayName}, f.listMemberNames(t, f.Family))
	require.Equal(t, 1, f.getDetail(t, f.Family).VisibleMemberCount)
}

func TestMemberWhoStopsAppearingIsNotListed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	relative := f.createVisibleMember(t, "بدر", f.Family)

	relative.RequireSuccess(t, http.MethodPatch, "/me", testserver.Object{"showInTree": false})

	require.Empty(t, f.listMemberNames(t, f.Branch))
}

func TestNodeMembersIncludeDescendantsByName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.createVisibleMember(t, "ماجد", f.Family)
	f.createVisibleMember(t, "بدر", f.SiblingFamily)
	f.createVisibleMember(t, "تركي", f.OtherFamily)

	require.Equal(t, []string{"بدر", "ماجد"}, f.listMemberNames(t, f.Branch))
}

func TestNodeMembersPageThroughEqualNames(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.Exec(t, `INSERT INTO users (display_name, branch_node_id, show_in_tree) SELECT 'محمد', $1, true FROM generate_series(1, 25)`, f.Family)
	path := "/tree/nodes/" + f.Branch.String() + "/members"

	first := testserver.Get[api.ListedMemberPage](t, f.member, path)
	second := testserver.Get[api.ListedMemberPage](t, f.member, path+"?cursor="+*first.NextCursor)

	require.Len(t, append(first.Items, second.Items...), 25)
}

func TestBlockHidesMemberButKeepsCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.createVisibleMember(t, "بدر", f.Family).Block(t, f.member)

	require.Empty(t, f.listMemberNames(t, f.Family))
	require.Equal(t, []int{1}, f.getMemberCounts(t, f.Family))
}

func TestBannedMemberIsNotCounted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.Admin.Ban(t, f.createVisibleMember(t, "بدر", f.Family))

	require.Equal(t, []int{0, 0}, f.getMemberCounts(t, f.Root, f.Family))
}

func TestAccountDeletionErasesMemberFromTree(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.createVisibleMember(t, "بدر", f.Family).RequireSuccess(t, http.MethodDelete, "/me", nil)

	require.Equal(t, []int{0}, f.getMemberCounts(t, f.Root))
	require.Zero(t, testserver.QueryValue[int](t, f.server,
		`SELECT (SELECT count(*) FROM tree_visible_members) + (SELECT count(*) FROM tree_requests)`))
}
