package tree

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/arabic"
	"ezwa/server/internal/database"
	"ezwa/server/internal/tree/sheet"
)

const maxPreviewRowCount = 20

// siblingKey identifies a node by its parent and its name in any spelling.
type siblingKey struct {
	parentID uuid.UUID
	nameKey  string
}

type plannedRow struct {
	names []string
	// nodeID is the node of the deepest level that has been planned so far.
	nodeID     uuid.UUID
	hasNewNode bool
}

// importPlan holds the nodes that an import adds, each after its parent.
type importPlan struct {
	rootID   uuid.UUID
	rows     []*plannedRow
	newNodes []newNode
}

// planImport resolves the paths one level at a time, so its cost depends on the file and not on the tree.
func planImport(ctx context.Context, q database.Querier, paths []sheet.Path) (plan importPlan, err error) {
	if err := q.QueryRow(ctx, `SELECT id FROM tree_nodes WHERE level = 'tribe'`).Scan(&plan.rootID); err != nil {
		return plan, err
	}
	for _, path := range paths {
		names := slices.DeleteFunc(path[:], func(name string) bool { return name == "" })
		plan.rows = append(plan.rows, &plannedRow{names: names, nodeID: plan.rootID})
	}
	for column := range sheet.ColumnCount {
		if err := plan.planLevel(ctx, q, column); err != nil {
			return plan, err
		}
	}
	return plan, nil
}

func (p *importPlan) planLevel(ctx context.Context, q database.Querier, column int) error {
	rows := slices.DeleteFunc(slices.Clone(p.rows), func(row *plannedRow) bool { return column >= len(row.names) })
	keys := make([]siblingKey, len(rows))
	for index, row := range rows {
		keys[index] = siblingKey{parentID: row.nodeID, nameKey: arabic.Normalize(row.names[column])}
	}
	nodeIDs, err := findNodeIDs(ctx, q, keys)
	if err != nil {
		return err
	}
	for index, row := range rows {
		key := keys[index]
		if _, exists := nodeIDs[key]; !exists {
			node := newNode{id: uuid.New(), parentID: key.parentID, name: row.names[column], level: getColumnLevel(column)}
			p.newNodes = append(p.newNodes, node)
			nodeIDs[key], row.hasNewNode = node.id, true
		}
		row.nodeID = nodeIDs[key]
	}
	return nil
}

// findNodeIDs returns the ids of the keys that exist in the tree.
func findNodeIDs(ctx context.Context, q database.Querier, keys []siblingKey) (map[siblingKey]uuid.UUID, error) {
	parentIDs, nameKeys := make([]uuid.UUID, len(keys)), make([]string, len(keys))
	for index, key := range keys {
		parentIDs[index], nameKeys[index] = key.parentID, key.nameKey
	}
	rows, err := q.Query(ctx, `
		SELECT id, parent_id, name_key FROM tree_nodes
		WHERE (parent_id, name_key) IN (SELECT * FROM unnest($1::uuid[], $2::text[]))`, parentIDs, nameKeys)
	if err != nil {
		return nil, err
	}
	nodeIDs := map[siblingKey]uuid.UUID{}
	var id uuid.UUID
	var key siblingKey
	_, err = pgx.ForEachRow(rows, []any{&id, &key.parentID, &key.nameKey}, func() error {
		nodeIDs[key] = id
		return nil
	})
	return nodeIDs, err
}

func (p *importPlan) summarize() api.TreeImportResult {
	countsByLevel := map[api.TreeLevel]int{}
	for _, node := range p.newNodes {
		countsByLevel[node.level]++
	}
	preview := [][]string{}
	for _, row := range p.rows {
		if row.hasNewNode && len(preview) < maxPreviewRowCount {
			preview = append(preview, row.names)
		}
	}
	return api.TreeImportResult{
		CreatedCount: len(p.newNodes), RowCount: len(p.rows), Errors: []api.TreeImportError{}, Preview: preview,
		BranchCount:  countsByLevel[api.TreeLevelBranch],
		SubclanCount: countsByLevel[api.TreeLevelSubclan],
		FamilyCount:  countsByLevel[api.TreeLevelFamily],
	}
}
