package tree_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func (f fixture) editNode(t *testing.T, nodeID uuid.UUID, update testserver.Object) client.Response {
	t.Helper()
	return f.Admin.Request(t, http.MethodPatch, "/admin/tree/nodes/"+nodeID.String(), update)
}

func (f fixture) deleteNode(t *testing.T, nodeID uuid.UUID) client.Response {
	t.Helper()
	return f.Admin.Request(t, http.MethodDelete, "/admin/tree/nodes/"+nodeID.String(), nil)
}

func TestCreateNodeUsesLevelBelowParent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	node := testserver.Post[api.TreeNode](t, f.Admin, "/admin/tree/nodes", testserver.Object{"parentId": f.Branch, "name": " آل  زايد "})

	require.Equal(t, api.TreeNode{ID: node.ID, ParentID: &f.Branch, Name: "آل زايد", Level: api.TreeLevelSubclan}, node)
}

func TestCreateNodeRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	inputs := map[api.ErrorCode]testserver.Object{
		api.ErrorCodeTreeWrongLevel:    {"parentId": f.Family, "name": "الصغير"},
		api.ErrorCodeTreeDuplicateName: {"parentId": f.Root, "name": "ال راشِد"},
		api.ErrorCodeTreeInvalidName:   {"parentId": f.Root, "name": "؟!"},
		api.ErrorCodeTextTooLong:       {"parentId": f.Root, "name": strings.Repeat("ن", 61)},
		api.ErrorCodeNotFound:          {"parentId": uuid.New(), "name": "آل زايد"},
	}

	for expectedCode, input := range inputs {
		assert.Equal(t, expectedCode, f.Admin.Request(t, http.MethodPost, "/admin/tree/nodes", input).ErrorCode)
	}
}

func TestCreateNodeRetryReturnsSameNode(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	admin, input := f.Admin.WithHeader("Idempotency-Key", "first"), testserver.Object{"parentId": f.Root, "name": "آل ثامر"}

	first := testserver.Post[api.TreeNode](t, admin, "/admin/tree/nodes", input)

	require.Equal(t, first, testserver.Post[api.TreeNode](t, admin, "/admin/tree/nodes", input))
}

func TestRenameNodeAcceptsAnotherSpellingOfItsName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.editNode(t, f.OtherFamily, testserver.Object{"name": "الفَهد"})

	require.Equal(t, []string{"الفَهد"}, f.listChildNames(t, f.OtherSubclan))
}

func TestRenameNodeRefusesSiblingName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.Equal(t, api.ErrorCodeTreeDuplicateName, f.editNode(t, f.Family, testserver.Object{"name": "المطلق"}).ErrorCode)
}

func TestMoveNodeTransfersMemberCounts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Link(t, f.member, f.Family)

	f.editNode(t, f.Family, testserver.Object{"parentId": f.OtherSubclan})

	require.Equal(t, []int{1, 0, 0, 1, 1, 1}, f.getMemberCounts(t, f.Root, f.Branch, f.Subclan, f.OtherBranch, f.OtherSubclan, f.Family))
}

func TestMoveNodeTransfersListedMembers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.createVisibleMember(t, "ماجد", f.Family)
	f.createVisibleMember(t, "بدر", f.SiblingSubclan)

	f.editNode(t, f.Subclan, testserver.Object{"parentId": f.OtherBranch})

	require.Equal(t, []string{"بدر"}, f.listMemberNames(t, f.Branch))
	require.Equal(t, []string{"ماجد"}, f.listMemberNames(t, f.OtherBranch))
}

func TestF14MoveUnderOwnDescendantIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.editNode(t, f.Branch, testserver.Object{"parentId": f.Subclan})

	require.Equal(t, api.ErrorCodeTreeCycle, response.ErrorCode)
	require.Equal(t, []string{"آل راشد", "آل غانم"}, f.listChildNames(t, f.Root))
}

func TestF14DatabaseRefusesCycle(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	_, err := f.server.DB.Exec(t.Context(), `UPDATE tree_nodes SET parent_id = $2 WHERE id = $1`, f.Branch, f.Subclan)

	require.ErrorContains(t, err, "tree_nodes_parent_level_fkey")
}

func TestMoveToWrongLevelIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.Equal(t, api.ErrorCodeTreeWrongLevel, f.editNode(t, f.Family, testserver.Object{"parentId": f.OtherBranch}).ErrorCode)
}

func TestCountsStayCorrectWhenMovesRaceWithMemberChanges(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	relative := f.createVisibleMember(t, "بدر", f.Family)

	var requests sync.WaitGroup
	for index, parentID := range []uuid.UUID{f.OtherSubclan, f.SiblingSubclan, f.OtherSubclan, f.Subclan} {
		requests.Go(func() { assert.Empty(t, f.editNode(t, f.Family, testserver.Object{"parentId": parentID}).ErrorCode) })
		requests.Go(func() {
			assert.Empty(t, relative.Request(t, http.MethodPatch, "/me", testserver.Object{"showInTree": index%2 == 0}).ErrorCode)
		})
	}
	requests.Wait()

	require.Empty(t, testserver.QueryValue[[]string](t, f.server, `
		SELECT ARRAY(SELECT name FROM tree_nodes n
			WHERE member_count <> (SELECT count(*) FROM users WHERE n.id = ANY (get_tree_path_ids(branch_node_id)))
				OR visible_member_count <> (SELECT count(*) FROM tree_visible_members WHERE node_id = n.id))`))
}

func TestDeleteNodeRemovesDescendants(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.deleteNode(t, f.Branch)

	require.Equal(t, 4, countNodes(t, f.server))
}

func TestDeleteNodeRefusesMembersInDescendants(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Link(t, f.member, f.Family)

	require.Equal(t, api.ErrorCodeTreeNodeHasMembers, f.deleteNode(t, f.Branch).ErrorCode)
}

func TestDeleteNodeUnlinksBannedMembers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Admin.Ban(t, f.createVisibleMember(t, "بدر", f.Family))

	require.Equal(t, http.StatusNoContent, f.deleteNode(t, f.Branch).Status)
}

func TestDeleteRootIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	require.Equal(t, api.ErrorCodeTreeWrongLevel, f.deleteNode(t, f.Root).ErrorCode)
}

func TestEditIsAudited(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.editNode(t, f.Family, testserver.Object{"name": "النصار"})

	entry := testserver.Get[api.AuditEntryPage](t, f.Admin, "/admin/audit-log").Items[0]
	require.Equal(t, api.AuditActionTreeNodeEdited, entry.Action)
	require.Equal(t, "النصار", entry.Subject)
}
