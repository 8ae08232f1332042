package tree_test

import (
	"testing"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) {
	testserver.Main(m)
}

type fixture struct {
	testserver.SampleTree
	server *testserver.Server
	member *testserver.Member
}

// startFixture returns the sample tree and a member who is linked to no node.
func startFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t)
	return fixture{SampleTree: server.CreateSampleTree(t), server: server, member: server.CreateMember(t)}
}

func (f fixture) createVisibleMember(t *testing.T, name string, nodeID uuid.UUID) *testserver.Member {
	t.Helper()
	member := f.server.CreateMember(t, testserver.WithName(name))
	member.ShowInTree(t)
	f.Link(t, member, nodeID)
	return member
}

func (f fixture) getDetail(t *testing.T, nodeID uuid.UUID) api.TreeNodeDetail {
	t.Helper()
	return testserver.Get[api.TreeNodeDetail](t, f.member, "/tree/nodes/"+nodeID.String())
}

func (f fixture) getMemberCounts(t *testing.T, nodeIDs ...uuid.UUID) []int {
	t.Helper()
	var counts []int
	for _, nodeID := range nodeIDs {
		counts = append(counts, f.getDetail(t, nodeID).Node.MemberCount)
	}
	return counts
}

func (f fixture) listChildNames(t *testing.T, parentID uuid.UUID) []string {
	t.Helper()
	var names []string
	for _, node := range testserver.Get[api.TreeNodePage](t, f.member, "/tree/nodes?parentId="+parentID.String()).Items {
		names = append(names, node.Name)
	}
	return names
}

func (f fixture) listMemberNames(t *testing.T, nodeID uuid.UUID) []string {
	t.Helper()
	var names []string
	for _, listed := range testserver.Get[api.ListedMemberPage](t, f.member, "/tree/nodes/"+nodeID.String()+"/members").Items {
		names = append(names, listed.Member.DisplayName)
	}
	return names
}

func countNodes(t *testing.T, server *testserver.Server) int {
	t.Helper()
	return testserver.QueryValue[int](t, server, `SELECT count(*) FROM tree_nodes`)
}
