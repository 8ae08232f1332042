package tree

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/text"
)

// subtreeIDs is the array of node $1 and its descendants, which below the root span at most two levels.
const subtreeIDs = `ARRAY(
	SELECT id FROM tree_nodes
	WHERE id = $1 OR parent_id = ANY ($1::uuid || ARRAY(SELECT id FROM tree_nodes WHERE parent_id = $1)))`

// CreateTreeNode adds a node one level below its parent.
func (s *Service) CreateTreeNode(ctx context.Context, request api.CreateTreeNodeRequestObject) (api.CreateTreeNodeResponseObject, error) {
	input := request.Body
	if err := cleanName(&text.Form{}, &input.Name); err != nil {
		return nil, err
	}
	nodeID, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		if err := lockTree(ctx, tx); err != nil {
			return err
		}
		if err := insertNode(ctx, tx, id, input.ParentID, input.Name); err != nil {
			return err
		}
		return s.Audit.Record(ctx, tx, api.AuditActionTreeNodeAdded, id, input.Name)
	})
	if err != nil {
		return nil, err
	}
	node, err := getNode(ctx, s.DB, nodeID)
	return api.CreateTreeNode201JSONResponse(node), err
}

// UpdateTreeNode renames or moves a node.
func (s *Service) UpdateTreeNode(ctx context.Context, request api.UpdateTreeNodeRequestObject) (api.UpdateTreeNodeResponseObject, error) {
	if err := cleanName(&text.Form{}, request.Body.Name); err != nil {
		return nil, err
	}
	var node api.TreeNode
	err := s.editTree(ctx, func(tx *database.Tx) (err error) {
		if node, err = updateNode(ctx, tx, request.ID, *request.Body); err != nil {
			return err
		}
		return s.Audit.Record(ctx, tx, api.AuditActionTreeNodeEdited, node.ID, node.Name)
	})
	return api.UpdateTreeNode200JSONResponse(node), err
}

// DeleteTreeNode deletes a node that has no members, with its descendants and their requests.
func (s *Service) DeleteTreeNode(ctx context.Context, request api.DeleteTreeNodeRequestObject) (api.DeleteTreeNodeResponseObject, error) {
	return api.DeleteTreeNode204Response{}, s.editTree(ctx, func(tx *database.Tx) error {
		node, err := getNode(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if node.Level == api.TreeLevelTribe {
			return apperror.Invalid("id", api.ErrorCodeTreeWrongLevel, "node %s is the root and cannot be deleted", node.ID)
		}
		if node.MemberCount > 0 {
			return apperror.Conflict(api.ErrorCodeTreeNodeHasMembers, "node %s has %d members", node.ID, node.MemberCount)
		}
		// Banned members are not counted, but may still be linked.
		if err := database.ExecAll(ctx, tx, []string{
			`UPDATE users SET branch_node_id = NULL WHERE branch_node_id = ANY (` + subtreeIDs + `)`,
			`DELETE FROM tree_nodes WHERE id = ANY (` + subtreeIDs + `)`,
		}, node.ID); err != nil {
			return err
		}
		if err := s.AdminQueues.PublishChange(ctx, tx); err != nil {
			return err
		}
		return s.Audit.Record(ctx, tx, api.AuditActionTreeNodeDeleted, node.ID, node.Name)
	})
}

// insertNode requires the tree lock.
func insertNode(ctx context.Context, tx *database.Tx, id, parentID uuid.UUID, name string) error {
	level, err := validateAddition(ctx, tx, parentID, name)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `INSERT INTO tree_nodes (id, parent_id, name, level) VALUES ($1, $2, $3, $4)`, id, parentID, name, level)
	return err
}

// updateNode requires the tree lock.
func updateNode(ctx context.Context, tx *database.Tx, nodeID uuid.UUID, update api.TreeNodeUpdate) (api.TreeNode, error) {
	node, err := getNode(ctx, tx, nodeID)
	if err != nil {
		return node, err
	}
	updated, err := validateUpdate(ctx, tx, node, update)
	if err != nil {
		return node, err
	}
	if isMoved(node, updated) {
		if err := transferMembers(ctx, tx, nodeID, *node.ParentID, *updated.ParentID); err != nil {
			return node, err
		}
	}
	_, err = tx.Exec(ctx, `UPDATE tree_nodes SET name = $2, parent_id = $3 WHERE id = $1`, nodeID, updated.Name, updated.ParentID)
	return updated, err
}

// transferMembers moves a node's members from the counts and lists of its old ancestors to those of
// its new ones. Both paths have the same length, so they pair up level by level.
func transferMembers(ctx context.Context, tx *database.Tx, nodeID, oldParentID, newParentID uuid.UUID) error {
	const withAncestors = `
		WITH ancestors AS (
			SELECT * FROM unnest(get_tree_path_ids($2), get_tree_path_ids($3)) pair (old_id, new_id) WHERE old_id <> new_id) `
	return database.ExecAll(ctx, tx, []string{
		withAncestors + `
		UPDATE tree_visible_members listed SET node_id = ancestors.new_id
		FROM ancestors, tree_visible_members moved
		WHERE moved.node_id = $1 AND listed.user_id = moved.user_id AND listed.node_id = ancestors.old_id`,
		withAncestors + `
		UPDATE tree_nodes n
		SET member_count = n.member_count + change.delta * moved.member_count,
			visible_member_count = n.visible_member_count + change.delta * moved.visible_member_count
		FROM tree_nodes moved, ancestors, LATERAL (VALUES (old_id, -1), (new_id, 1)) change (id, delta)
		WHERE moved.id = $1 AND n.id = change.id`,
	}, nodeID, oldParentID, newParentID)
}
