package tree

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/text"
	"ezwa/server/internal/tree/sheet"
)

// cleanName cleans an optional node name in place, and applies the rules that an import applies.
func cleanName(form *text.Form, name *string) error {
	form.CleanLine("name", name, 1, sheet.MaxNameLength)
	if err := form.Err(); err != nil || name == nil {
		return err
	}
	if code := sheet.ValidateName(*name); code != "" {
		return apperror.Invalid("name", api.ErrorCodeTreeInvalidName, "name %q is not a valid node name: %s", *name, code)
	}
	return nil
}

func getChildLevel(parent api.TreeNode) (api.TreeLevel, error) {
	if parent.Level == api.TreeLevelFamily {
		return "", apperror.Invalid("parentId", api.ErrorCodeTreeWrongLevel, "node %s is a family and cannot have children", parent.ID)
	}
	return levels[slices.Index(levels, parent.Level)+1], nil
}

// validateAddition returns the level of a new child of parentID.
func validateAddition(ctx context.Context, q database.Querier, parentID uuid.UUID, name string) (api.TreeLevel, error) {
	parent, err := getNode(ctx, q, parentID)
	if err != nil {
		return "", err
	}
	level, err := getChildLevel(parent)
	if err != nil {
		return "", err
	}
	return level, requireUniqueName(ctx, q, api.TreeNode{ParentID: &parentID, Name: name})
}

// validateUpdate returns node with update applied.
func validateUpdate(ctx context.Context, q database.Querier, node api.TreeNode, update api.TreeNodeUpdate) (api.TreeNode, error) {
	if update.Name != nil {
		node.Name = *update.Name
	}
	if update.ParentID != nil {
		if err := validateParent(ctx, q, node, *update.ParentID); err != nil {
			return node, err
		}
		node.ParentID = update.ParentID
	}
	return node, requireUniqueName(ctx, q, node)
}

func validateParent(ctx context.Context, q database.Querier, node api.TreeNode, parentID uuid.UUID) error {
	parent, err := getNode(ctx, q, parentID)
	if err != nil {
		return err
	}
	isCycle, err := database.QueryOne(ctx, q, pgx.RowTo[bool], `SELECT $1 = ANY (get_tree_path_ids($2))`, node.ID, parentID)
	if err != nil {
		return err
	}
	if isCycle {
		return apperror.Invalid("parentId", api.ErrorCodeTreeCycle, "parentId %s is node %s or one of its descendants", parentID, node.ID)
	}
	if slices.Index(levels, parent.Level)+1 != slices.Index(levels, node.Level) {
		return apperror.Invalid("parentId", api.ErrorCodeTreeWrongLevel, "a %s cannot be the parent of a %s", parent.Level, node.Level)
	}
	return nil
}

func requireUniqueName(ctx context.Context, q database.Querier, node api.TreeNode) error {
	isDuplicate, err := database.QueryOne(ctx, q, pgx.RowTo[bool], `
		SELECT EXISTS (SELECT FROM tree_nodes WHERE parent_id = $1 AND name_key = normalize_arabic($2) AND id <> $3)`,
		node.ParentID, node.Name, node.ID)
	if err == nil && isDuplicate {
		return apperror.Invalid("name", api.ErrorCodeTreeDuplicateName, "node %s already has a child named %q", node.ParentID, node.Name)
	}
	return err
}

func isMoved(before, after api.TreeNode) bool {
	return before.ParentID != nil && *before.ParentID != *after.ParentID
}
