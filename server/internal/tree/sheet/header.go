package sheet

import (
	"strings"

	"ezwa/server/internal/arabic"
)

// columnIndexes holds the cell index of each Path column.
type columnIndexes [ColumnCount]int

// columnsByTitle is keyed by normalised words without the definite article.
var columnsByTitle = map[string]int{
	"فرع": BranchColumn, "فروع": BranchColumn, "بطن": BranchColumn, "بطون": BranchColumn,
	"branch": BranchColumn, "branches": BranchColumn,
	"فخذ": SubclanColumn, "افخاذ": SubclanColumn,
	"subclan": SubclanColumn, "subclans": SubclanColumn, "clan": SubclanColumn,
	"عايله": FamilyColumn, "عوايل": FamilyColumn, "عايلات": FamilyColumn, "اسره": FamilyColumn, "اسر": FamilyColumn,
	"family": FamilyColumn, "families": FamilyColumn,
}

// A longer cell is not a title, and normalising it would only cost time.
const maxTitleBytes = 120

// findTitleColumn reports which column a header cell names. It accepts "اسم الفرع", "Branch name",
// "Sub-clan" and a title given twice, such as "الفرع / Branch".
func findTitleColumn(cell string) (int, bool) {
	if len(cell) > maxTitleBytes {
		return 0, false
	}
	column, isFound := 0, false
	for word := range strings.FieldsSeq(arabic.Normalize(cell)) {
		if word == "اسم" || word == "name" || word == "sub" || word == "او" {
			continue
		}
		wordColumn, isTitle := columnsByTitle[strings.TrimPrefix(word, "ال")]
		if !isTitle || (isFound && wordColumn != column) {
			return 0, false
		}
		column, isFound = wordColumn, true
	}
	return column, isFound
}

// parseHeader returns nil unless cells name all three columns.
func parseHeader(cells []string) (*columnIndexes, error) {
	var matches [ColumnCount][]int
	for cellIndex, cell := range cells {
		if column, isTitle := findTitleColumn(cell); isTitle {
			matches[column] = append(matches[column], cellIndex)
		}
	}
	for _, cellIndexes := range matches {
		if len(cellIndexes) == 0 {
			return nil, nil
		}
	}

	var indexes columnIndexes
	for column, cellIndexes := range matches {
		if len(cellIndexes) > 1 {
			return nil, newFileError(CodeDuplicateColumn, "headers %q and %q name the same level; remove or rename one",
				cells[cellIndexes[0]], cells[cellIndexes[1]])
		}
		indexes[column] = cellIndexes[0]
	}
	return &indexes, nil
}
