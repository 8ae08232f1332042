package testserver

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

const sampleTreeCSV = `الفرع,الفخذ,العائلة
آل راشد,آل حمدان,الناصر
,,المطلق
,آل مبارك,السعد
آل غانم,آل عايد,الفهد
`

// SampleTree is a small imported tree and the admin who imported it.
//
//	Root
//	├── Branch ── Subclan ── Family, SiblingFamily
//	│          └─ SiblingSubclan ── one family
//	└── OtherBranch ── OtherSubclan ── OtherFamily
type SampleTree struct {
	Admin *Member

	Root, Branch, Subclan, Family          uuid.UUID
	SiblingSubclan, SiblingFamily          uuid.UUID
	OtherBranch, OtherSubclan, OtherFamily uuid.UUID
}

// CreateSampleTree imports the tree.
func (s *Server) CreateSampleTree(t *testing.T) SampleTree {
	t.Helper()
	admin := s.CreateAdmin(t)
	admin.RequireSuccess(t, http.MethodPost, "/admin/tree/imports", client.Upload{FileName: "tree.csv", Content: []byte(sampleTreeCSV)})
	findID := func(name string) uuid.UUID {
		return QueryValue[uuid.UUID](t, s, `SELECT id FROM tree_nodes WHERE name = $1`, name)
	}
	return SampleTree{
		Admin: admin, Root: Get[api.TreeNodePage](t, admin, "/tree/nodes").Items[0].ID,
		Branch: findID("آل راشد"), Subclan: findID("آل حمدان"), Family: findID("الناصر"),
		SiblingSubclan: findID("آل مبارك"), SiblingFamily: findID("المطلق"),
		OtherBranch: findID("آل غانم"), OtherSubclan: findID("آل عايد"), OtherFamily: findID("الفهد"),
	}
}

// Link links member to a node through an approved request.
func (tree SampleTree) Link(t *testing.T, member *Member, nodeID uuid.UUID) {
	t.Helper()
	request := Post[api.TreeRequest](t, member, "/tree/link-requests", Object{"nodeId": nodeID})
	tree.Admin.RequireSuccess(t, http.MethodPost, "/admin/tree/requests/"+request.ID.String()+"/approve", nil)
}

// ShowInTree makes the member appear in the tree.
func (m *Member) ShowInTree(t *testing.T) {
	t.Helper()
	m.RequireSuccess(t, http.MethodPatch, "/me", Object{"showInTree": true})
}

// Follow follows other.
func (m *Member) Follow(t *testing.T, other *Member) {
	t.Helper()
	m.RequireSuccess(t, http.MethodPut, "/users/"+other.ID.String()+"/follow", nil)
}
