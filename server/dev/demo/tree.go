package demo

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/database"
)

const treeCSV = `الفرع,الفخذ,العائلة
آل راشد,آل حمدان,الناصر
,,المطلق
,آل مبارك,السعد
,,الحمد
آل غانم,آل عايد,الفهد
,,الطامي
,آل زايد,العايض
آل ثامر,آل سلطان,السعود
,,المتعب
`

// familyLinks is in the order of memberNames. The members after these are linked to no node.
var familyLinks = []struct {
	family     string
	lineage    string
	isApproved bool
}{
	{"الناصر", "بن ناصر بن حمدان بن راشد", true},
	{"الفهد", "بن فهد بن عايد بن غانم", true},
	{"المطلق", "بنت عبدالعزيز بن مطلق", true},
	{"السعود", "بن سعود بن سلطان بن ثامر", true},
	{"الفهد", "بن فهد بن عايد بن غانم", true},
	{"الناصر", "بن ناصر بن حمدان بن راشد", true},
	{"السعد", "بن سعد بن مبارك", true},
	{"المطلق", "بنت محمد بن مطلق", true},
	{"المتعب", "بن سلطان بن متعب", true},
	{"الطامي", "بن طامي بن عايد بن غانم", false},
	{"الحمد", "بن حمد بن مبارك بن راشد", false},
}

func loadTree(ctx context.Context, tribe *Tribe) error {
	upload := client.Upload{FileName: "شجرة بني سالم.csv", Content: []byte(treeCSV)}
	if _, err := client.Call[any](ctx, tribe.Admin.Client, http.MethodPost, "/admin/tree/imports", upload); err != nil {
		return err
	}
	for index, link := range familyLinks {
		member := tribe.Members[index].Client
		if _, err := client.Call[any](ctx, member, http.MethodPatch, "/me", api.UserUpdate{Lineage: &link.lineage, ShowInTree: new(true)}); err != nil {
			return err
		}
		nodeID, err := findNodeID(ctx, tribe, link.family)
		if err != nil {
			return err
		}
		request, err := client.Call[api.TreeRequest](ctx, member, http.MethodPost, "/tree/link-requests", api.TreeLinkRequestInput{NodeID: nodeID})
		if err == nil && link.isApproved {
			_, err = client.Call[any](ctx, tribe.Admin.Client, http.MethodPost, "/admin/tree/requests/"+request.ID.String()+"/approve", nil)
		}
		if err != nil {
			return err
		}
	}
	return proposeFamily(ctx, tribe)
}

func proposeFamily(ctx context.Context, tribe *Tribe) error {
	parentID, err := findNodeID(ctx, tribe, "آل زايد")
	if err != nil {
		return err
	}
	_, err = client.Call[any](ctx, tribe.Members[len(familyLinks)].Client, http.MethodPost, "/tree/proposals", api.TreeProposalInput{
		Kind: api.TreeProposalKindAddition, NodeID: parentID, Name: "المشعل", Note: new("مذكورة في مشجّرة الجد عايض."),
	})
	return err
}

func findNodeID(ctx context.Context, tribe *Tribe, name string) (uuid.UUID, error) {
	return database.QueryOne(ctx, tribe.Server.Platform.DB, pgx.RowTo[uuid.UUID], `SELECT id FROM tree_nodes WHERE name = $1`, name)
}

// loadFollows has each member follow the next few, so that some follows are mutual.
func loadFollows(ctx context.Context, tribe *Tribe) error {
	const followeeCount = 7
	for index, follower := range tribe.Members {
		for offset := 1; offset <= followeeCount; offset++ {
			followee := tribe.Members[(index+offset)%len(tribe.Members)]
			if _, err := client.Call[any](ctx, follower.Client, http.MethodPut, "/users/"+followee.User.ID.String()+"/follow", nil); err != nil {
				return err
			}
		}
	}
	return nil
}
