package tree

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/profile"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
)

// childrenPageSize lets one request load nearly any level.
const childrenPageSize = 200

// The subquery with LIMIT always probes the index; EXISTS may be planned as a scan of every node.
const selectNodes = `
	SELECT n.id, n.parent_id, n.name, n.level, n.member_count,
		(SELECT child.name_key FROM tree_nodes child WHERE child.parent_id = n.id ORDER BY 1 LIMIT 1) IS NOT NULL
	FROM tree_nodes n `

func scanNode(row pgx.CollectableRow) (node api.TreeNode, err error) {
	err = row.Scan(&node.ID, &node.ParentID, &node.Name, &node.Level, &node.MemberCount, &node.HasChildren)
	return node, err
}

func getNode(ctx context.Context, q database.Querier, nodeID uuid.UUID) (api.TreeNode, error) {
	node, err := database.QueryOne(ctx, q, scanNode, selectNodes+`WHERE n.id = $1`, nodeID)
	return node, apperror.ReplaceNoRows(err, "tree node %s does not exist", nodeID)
}

// ListTreeNodes returns the children of a node, or the root.
func (s *Service) ListTreeNodes(ctx context.Context, request api.ListTreeNodesRequestObject) (api.ListTreeNodesResponseObject, error) {
	parentID := request.Params.ParentID
	if parentID == nil {
		roots, err := database.QueryRows(ctx, s.DB, scanNode, selectNodes+`WHERE n.level = 'tribe'`)
		return api.ListTreeNodes200JSONResponse{Items: roots}, err
	}

	previousName, err := page.DecodeCursor(request.Params.Cursor, "")
	if err != nil {
		return nil, err
	}
	children, err := database.QueryRows(ctx, s.DB, scanNode,
		selectNodes+`WHERE n.parent_id = $1 AND n.name_key > normalize_arabic($2) ORDER BY n.name_key LIMIT $3`,
		parentID, text.Clean(previousName), childrenPageSize+1)
	if err == nil && len(children) == 0 {
		_, err = getNode(ctx, s.DB, *parentID)
	}
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := page.SplitAt(children, childrenPageSize, func(node api.TreeNode) string { return node.Name })
	return api.ListTreeNodes200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// GetTreeNode returns a node with its ancestors.
func (s *Service) GetTreeNode(ctx context.Context, request api.GetTreeNodeRequestObject) (api.GetTreeNodeResponseObject, error) {
	path, err := database.QueryRows(ctx, s.DB, scanNode,
		selectNodes+`JOIN unnest(get_tree_path_ids($1)) WITH ORDINALITY path (id, depth) USING (id) ORDER BY path.depth`, request.ID)
	if err != nil {
		return nil, err
	}
	if len(path) == 0 {
		return nil, apperror.NotFound("tree node %s does not exist", request.ID)
	}

	detail := api.TreeNodeDetail{Node: path[len(path)-1], Ancestors: path[:len(path)-1]}
	err = s.DB.QueryRow(ctx, `
		SELECT n.visible_member_count,
			(SELECT id FROM tree_requests WHERE user_id = $2 AND node_id = n.id AND kind = 'link' AND status = 'pending')
		FROM tree_nodes n WHERE n.id = $1`, request.ID, session.GetUserID(ctx),
	).Scan(&detail.VisibleMemberCount, &detail.PendingLinkRequestID)
	return api.GetTreeNode200JSONResponse(detail), apperror.ReplaceNoRows(err, "tree node %s does not exist", request.ID)
}

type memberKey struct {
	DisplayName string    `json:"n"`
	ID          uuid.UUID `json:"i"`
}

func getMemberKey(listed api.ListedMember) memberKey {
	return memberKey{DisplayName: listed.Member.DisplayName, ID: listed.Member.ID}
}

// ListTreeNodeMembers returns the members of a node and its descendants who chose to appear.
func (s *Service) ListTreeNodeMembers(ctx context.Context, request api.ListTreeNodeMembersRequestObject) (api.ListTreeNodeMembersResponseObject, error) {
	if _, err := getNode(ctx, s.DB, request.ID); err != nil {
		return nil, err
	}
	scanMember := func(row pgx.CollectableRow) (api.ListedMember, error) {
		return profile.ScanListedMember(s.Members, row)
	}
	result, err := page.Load(request.Params.Cursor, memberKey{}, getMemberKey, func(key memberKey) ([]api.ListedMember, error) {
		return database.QueryRows(ctx, s.DB, scanMember, `
			SELECT `+profile.ListedMemberColumns+`
			FROM tree_visible_members v JOIN users u ON u.id = v.user_id
			WHERE v.node_id = $2 AND (v.display_name, v.user_id) > ($3, $4) AND `+member.IsVisible("u", "$1")+`
			ORDER BY v.display_name, v.user_id LIMIT $5`,
			session.GetUserID(ctx), request.ID, text.Clean(key.DisplayName), key.ID, page.QueryLimit)
	})
	return api.ListTreeNodeMembers200JSONResponse(result), err
}
