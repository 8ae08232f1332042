package tree

import (
	"bytes"
	"context"

	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/tree/sheet"
)

// ExportTree returns the tree as a file that ImportTree accepts.
func (s *Service) ExportTree(ctx context.Context, request api.ExportTreeRequestObject) (api.ExportTreeResponseObject, error) {
	paths, err := database.QueryRows(ctx, s.DB, scanPath, `
		SELECT branch.name, coalesce(subclan.name, ''), coalesce(family.name, '')
		FROM tree_nodes branch
		LEFT JOIN tree_nodes subclan ON subclan.parent_id = branch.id
		LEFT JOIN tree_nodes family ON family.parent_id = subclan.id
		WHERE branch.level = 'branch'
		ORDER BY branch.name_key, subclan.name_key, family.name_key`)
	if err != nil {
		return nil, err
	}

	if format := request.Params.Format; format != nil && *format == api.TreeExportFormatCsv {
		content, err := sheet.WriteCSV(paths)
		return api.ExportTree200TextCsvResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
	}
	content, err := sheet.WriteWorkbook(paths)
	return api.ExportTree200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: bytes.NewReader(content), ContentLength: int64(len(content)),
	}, err
}

// GetTreeTemplate returns an empty workbook with the import's header.
func (s *Service) GetTreeTemplate(context.Context, api.GetTreeTemplateRequestObject) (api.GetTreeTemplateResponseObject, error) {
	content, err := sheet.WriteWorkbook(nil)
	return api.GetTreeTemplate200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{
		Body: bytes.NewReader(content), ContentLength: int64(len(content)),
	}, err
}

func scanPath(row pgx.CollectableRow) (path sheet.Path, err error) {
	err = row.Scan(&path[sheet.BranchColumn], &path[sheet.SubclanColumn], &path[sheet.FamilyColumn])
	return path, err
}
