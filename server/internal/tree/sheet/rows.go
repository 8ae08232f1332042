package sheet

import (
	"slices"
	"strings"

	"ezwa/server/internal/arabic"
)

// maxRowsAboveHeader bounds the search for a header in one worksheet.
const maxRowsAboveHeader = 50

var totalLabels = []string{"المجموع", "الاجمالي", "المجموع الكلي", "total", "grand total"}

// rowParser turns the rows of one or more worksheets into paths.
type rowParser struct {
	result         Result
	dataRowCount   int
	hasFoundHeader bool

	sheetName       string
	columns         *columnIndexes
	skippedRowCount int
	previousPath    Path
}

func (p *rowParser) startSheet(name string) {
	p.sheetName, p.columns, p.skippedRowCount, p.previousPath = name, nil, 0, Path{}
}

// isSheetSkipped reports that the current worksheet has no header, so its other rows are irrelevant.
func (p *rowParser) isSheetSkipped() bool {
	return p.skippedRowCount > maxRowsAboveHeader
}

func (p *rowParser) parseRow(rowNumber int, cells []string) error {
	if !slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" }) {
		return nil
	}
	if p.columns == nil {
		return p.findHeader(cells)
	}

	if err := p.countDataRow(); err != nil {
		return err
	}
	path := p.extractPath(cells)
	if path == (Path{}) || isRepeatedHeader(path) || isTotalRow(path) {
		return nil
	}
	p.addPath(rowNumber, path)
	return nil
}

// rejectRow records a row that could not be split into cells. Above the header it is only a title.
func (p *rowParser) rejectRow(rowNumber int) error {
	if p.columns == nil {
		p.skippedRowCount++
		return nil
	}
	p.addError(rowNumber, BranchColumn, CodeMalformedRow, "")
	return p.countDataRow()
}

func (p *rowParser) countDataRow() error {
	p.dataRowCount++
	if p.dataRowCount > MaxRowCount {
		return newFileError(CodeTooManyRows, "file has more than %d rows", MaxRowCount)
	}
	return nil
}

func (p *rowParser) findHeader(cells []string) error {
	columns, err := parseHeader(cells)
	if err != nil {
		return err
	}
	if columns == nil {
		p.skippedRowCount++
		return nil
	}
	p.columns, p.hasFoundHeader = columns, true
	return nil
}

func (p *rowParser) extractPath(cells []string) Path {
	var path Path
	for column, cellIndex := range p.columns {
		if cellIndex < len(cells) {
			path[column] = cleanCell(cells[cellIndex])
		}
	}
	return path
}

// addPath fills the blank cells before the row's last name from the row above. A sub-clan is not
// inherited across a change of branch.
func (p *rowParser) addPath(rowNumber int, path Path) {
	depth := ColumnCount
	for path[depth-1] == "" {
		depth--
	}

	previousErrorCount := len(p.result.Errors)
	hasSameAncestors := true
	for column := range depth {
		var errorCode string
		switch {
		case path[column] != "":
			errorCode = ValidateName(path[column])
			hasSameAncestors = hasSameAncestors && isSameName(path[column], p.previousPath[column])
		case hasSameAncestors && p.previousPath[column] != "":
			path[column] = p.previousPath[column]
		default:
			errorCode = CodeMissingName
		}
		if errorCode != "" {
			p.addError(rowNumber, column, errorCode, path[column])
		}
	}

	p.previousPath = path
	if len(p.result.Errors) == previousErrorCount {
		p.result.Paths = append(p.result.Paths, path)
	}
}

func (p *rowParser) addError(rowNumber, column int, code, value string) {
	if characters := []rune(value); len(characters) > MaxNameLength {
		value = string(characters[:MaxNameLength]) + "…"
	}
	p.result.Errors = append(p.result.Errors,
		RowError{SheetName: p.sheetName, RowNumber: rowNumber, Column: column, Code: code, Value: value})
}

func (p *rowParser) getResult() (Result, error) {
	if !p.hasFoundHeader {
		return Result{}, newFileError(CodeHeaderNotFound, "no row names the branch, sub-clan and family columns")
	}
	if len(p.result.Paths) == 0 && len(p.result.Errors) == 0 {
		return Result{}, newFileError(CodeNoRows, "file has no rows below its header")
	}
	return p.result, nil
}

func isRepeatedHeader(path Path) bool {
	for column, name := range path {
		if titleColumn, isTitle := findTitleColumn(name); !isTitle || titleColumn != column {
			return false
		}
	}
	return true
}

// isTotalRow reports whether the row has a label such as "المجموع" and otherwise only numbers.
func isTotalRow(path Path) bool {
	hasLabel := false
	for _, name := range path {
		key := arabic.Normalize(name)
		if slices.Contains(totalLabels, key) {
			hasLabel = true
		} else if strings.Trim(key, "0123456789 ") != "" {
			return false
		}
	}
	return hasLabel
}
