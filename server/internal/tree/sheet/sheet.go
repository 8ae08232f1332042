// Package sheet reads and writes the family tree as a spreadsheet with one row per family.
package sheet

import (
	"bytes"
	"fmt"
	"io"
)

// Limits of one import.
const (
	MaxFileBytes  = 10 << 20
	MaxRowCount   = 50_000
	MaxNameLength = 60
)

// Codes of a FileError.
const (
	CodeFileTooLarge    = "import_file_too_large"
	CodeTooManyRows     = "import_too_many_rows"
	CodeInvalidEncoding = "import_invalid_encoding"
	CodeUnreadableFile  = "import_unreadable_file"
	CodeHeaderNotFound  = "import_header_not_found"
	CodeDuplicateColumn = "import_duplicate_column"
	CodeNoRows          = "import_no_rows"
)

// Codes of a RowError.
const (
	CodeMissingName  = "missing_name"
	CodeInvalidName  = "invalid_name"
	CodeNameTooLong  = "name_too_long"
	CodeMalformedRow = "malformed_row"
)

// Indexes of a Path.
const (
	BranchColumn = iota
	SubclanColumn
	FamilyColumn
	ColumnCount
)

// Path holds the names of a branch, a sub-clan and a family. Trailing names are empty when the
// path ends at a branch or a sub-clan.
type Path [ColumnCount]string

// RowError describes a cell that prevents the import.
type RowError struct {
	// SheetName is empty for a CSV file.
	SheetName string
	// RowNumber starts at 1, as in a spreadsheet program.
	RowNumber int
	Column    int
	Code      string
	Value     string
}

// FileError reports that the whole file is unusable.
type FileError struct {
	Code   string
	Detail string
}

func (e *FileError) Error() string {
	return e.Detail
}

func newFileError(code, format string, arguments ...any) error {
	return &FileError{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// Result holds the valid rows of a file and the errors of the other rows.
type Result struct {
	Paths  []Path
	Errors []RowError
}

var (
	zipSignature = []byte("PK\x03\x04")
	// Both .xls files and password-protected .xlsx files are OLE compound files.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// Read parses an .xlsx or UTF-8 .csv file, which it recognises by content.
// It returns a *FileError when the file is unusable.
func Read(reader io.Reader) (Result, error) {
	content, err := io.ReadAll(io.LimitReader(reader, MaxFileBytes+1))
	if err != nil {
		return Result{}, fmt.Errorf("read spreadsheet: %w", err)
	}

	parser := &rowParser{}
	switch {
	case len(content) > MaxFileBytes:
		err = newFileError(CodeFileTooLarge, "file exceeds %d bytes", MaxFileBytes)
	case bytes.HasPrefix(content, oleSignature):
		err = newFileError(CodeUnreadableFile, "file is an .xls or password-protected workbook; save it as .xlsx without a password")
	case bytes.HasPrefix(content, zipSignature):
		err = readWorkbook(content, parser)
	default:
		err = readCSV(content, parser)
	}
	if err != nil {
		return Result{}, err
	}
	return parser.getResult()
}
