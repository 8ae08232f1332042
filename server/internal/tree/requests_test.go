package tree_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/testserver"
)

func (f fixture) requestLink(t *testing.T, nodeID uuid.UUID) api.TreeRequest {
	t.Helper()
	return testserver.Post[api.TreeRequest](t, f.member, "/tree/link-requests", testserver.Object{"nodeId": nodeID})
}

func (f fixture) propose(t *testing.T, proposal testserver.Object) api.TreeRequest {
	t.Helper()
	return testserver.Post[api.TreeRequest](t, f.member, "/tree/proposals", proposal)
}

func (f fixture) approve(t *testing.T, request api.TreeRequest) client.Response {
	t.Helper()
	return f.Admin.Request(t, http.MethodPost, "/admin/tree/requests/"+request.ID.String()+"/approve", nil)
}

func (f fixture) listQueue(t *testing.T) []api.TreeRequest {
	t.Helper()
	return testserver.Get[api.TreeRequestPage](t, f.Admin, "/admin/tree/requests").Items
}

func (f fixture) getLinkedNodeID(t *testing.T) *uuid.UUID {
	t.Helper()
	return testserver.Get[api.User](t, f.member, "/me").BranchNodeID
}

func TestLinkRequestWaitsInAdminQueue(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	request := f.requestLink(t, f.Family)

	require.Equal(t, []api.TreeRequest{request}, f.listQueue(t))
	require.Equal(t, 1, testserver.Get[api.QueueCounts](t, f.Admin, "/admin/queues")["tree"])
}

func TestNodeDetailShowsViewersPendingLinkRequest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	request := f.requestLink(t, f.Family)

	require.Equal(t, &request.ID, f.getDetail(t, f.Family).PendingLinkRequestID)
}

func TestLinkRequestKeepsCurrentLinkUntilApproval(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Link(t, f.member, f.Family)

	f.requestLink(t, f.OtherFamily)

	require.Equal(t, &f.Family, f.getLinkedNodeID(t))
}

func TestLinkRequestReplacesPendingOne(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.requestLink(t, f.Family)

	second := f.requestLink(t, f.OtherFamily)

	require.Equal(t, []api.TreeRequest{second}, f.listQueue(t))
}

func TestLinkRequestRefusesRootAndCurrentNode(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Link(t, f.member, f.Family)

	for nodeID, expectedCode := range map[uuid.UUID]api.ErrorCode{f.Root: api.ErrorCodeTreeWrongLevel, f.Family: api.ErrorCodeTreeAlreadyLinked} {
		assert.Equal(t, expectedCode, f.member.Request(t, http.MethodPost, "/tree/link-requests", testserver.Object{"nodeId": nodeID}).ErrorCode)
	}
}

func TestApprovedLinkMovesMemberBetweenNodes(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Link(t, f.member, f.Family)

	f.approve(t, f.requestLink(t, f.OtherFamily))

	require.Equal(t, []int{1, 0, 1}, f.getMemberCounts(t, f.Root, f.Branch, f.OtherBranch))
}

func TestApprovedLinkNotifiesMember(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.approve(t, f.requestLink(t, f.Family))

	notifications := f.member.ListNotifications(t)
	require.Len(t, notifications, 1)
	require.Equal(t, api.TargetTypeTreeNode, notifications[0].TargetType)
	require.Equal(t, f.Family, notifications[0].TargetID)
}

func TestRequestCannotBeDecidedTwice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.requestLink(t, f.Family)
	f.approve(t, request)

	require.Equal(t, api.ErrorCodeTreeRequestNotPending, f.approve(t, request).ErrorCode)
}

func TestRejectedRequestShowsReasonAndLinksNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.requestLink(t, f.Family)

	f.Admin.RequireSuccess(t, http.MethodPost, "/admin/tree/requests/"+request.ID.String()+"/reject", testserver.Object{"reason": "أضف نسبك"})

	require.Equal(t, "أضف نسبك", testserver.Get[api.TreeRequestPage](t, f.member, "/me/tree-requests").Items[0].RejectionReason)
	require.Nil(t, f.getLinkedNodeID(t))
}

func TestWithdrawnRequestLeavesQueue(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.member.RequireSuccess(t, http.MethodDelete, "/tree/requests/"+f.requestLink(t, f.Family).ID.String(), nil)

	require.Empty(t, f.listQueue(t))
}

func TestMemberCannotWithdrawAnotherMembersRequest(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.requestLink(t, f.Family)

	response := f.server.CreateMember(t).Request(t, http.MethodDelete, "/tree/requests/"+request.ID.String(), nil)

	require.Equal(t, http.StatusNotFound, response.Status)
}

func TestBanRemovesPendingRequests(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.requestLink(t, f.Family)

	f.Admin.Ban(t, f.member)

	require.Empty(t, f.listQueue(t))
}

func TestMemberUnlinksWithoutApproval(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Link(t, f.member, f.Family)

	f.member.RequireSuccess(t, http.MethodDelete, "/me/tree-link", nil)

	require.Nil(t, f.getLinkedNodeID(t))
}

func TestAdditionAppliesOnlyAfterApproval(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.propose(t, testserver.Object{"kind": "addition", "nodeId": f.OtherSubclan, "name": "الطامي"})
	require.Equal(t, []string{"الفهد"}, f.listChildNames(t, f.OtherSubclan))

	f.approve(t, request)

	require.Equal(t, []string{"الطامي", "الفهد"}, f.listChildNames(t, f.OtherSubclan))
}

func TestApprovedCorrectionRenamesAndMovesNode(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.approve(t, f.propose(t, testserver.Object{"kind": "correction", "nodeId": f.Family, "name": "النصار", "parentId": f.OtherSubclan}))

	require.Equal(t, []string{"الفهد", "النصار"}, f.listChildNames(t, f.OtherSubclan))
}

func TestProposalThatBecameDuplicateStaysPending(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	proposal := testserver.Object{"kind": "addition", "nodeId": f.Root, "name": "آل ثامر"}
	first, second := f.propose(t, proposal), f.propose(t, proposal)
	f.approve(t, first)

	require.Equal(t, api.ErrorCodeTreeDuplicateName, f.approve(t, second).ErrorCode)
	require.Len(t, f.listQueue(t), 1)
}

func TestProposalRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Admin.RequireSuccess(t, http.MethodPost, "/admin/blocked-words", testserver.Object{"word": "ممنوع"})
	proposals := map[api.ErrorCode]testserver.Object{
		api.ErrorCodeTreeWrongLevel:        {"kind": "addition", "nodeId": f.Family, "name": "الصغير"},
		api.ErrorCodeTreeDuplicateName:     {"kind": "addition", "nodeId": f.Subclan, "name": "الناصر"},
		api.ErrorCodeBlockedWord:           {"kind": "addition", "nodeId": f.Subclan, "name": "الطامي", "note": "كلام ممنوع"},
		api.ErrorCodeTreeCycle:             {"kind": "correction", "nodeId": f.Branch, "name": "آل راشد", "parentId": f.Subclan},
		api.ErrorCodeTreeProposalUnchanged: {"kind": "correction", "nodeId": f.Family, "name": "الناصر", "parentId": f.Subclan},
	}

	for expectedCode, proposal := range proposals {
		assert.Equal(t, expectedCode, f.member.Request(t, http.MethodPost, "/tree/proposals", proposal).ErrorCode)
	}
}

func TestPendingProposalsAreLimited(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	proposal := testserver.Object{"kind": "addition", "nodeId": f.Root, "name": "آل ثامر"}
	for range 10 {
		f.propose(t, proposal)
	}

	require.Equal(t, api.ErrorCodeTreeTooManyProposals, f.member.Request(t, http.MethodPost, "/tree/proposals", proposal).ErrorCode)
}
