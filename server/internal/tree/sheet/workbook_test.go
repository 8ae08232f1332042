package sheet_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"ezwa/server/internal/tree/sheet"
)

var headerCells = []string{"الفرع", "الفخذ", "العائلة"}

func addWorksheet(t *testing.T, workbook *excelize.File, name string, rows ...[]string) {
	t.Helper()
	_, err := workbook.NewSheet(name)
	require.NoError(t, err)
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(name, fmt.Sprintf("A%d", index+1), &row))
	}
}

func readWorkbook(t *testing.T, workbook *excelize.File) sheet.Result {
	t.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return readText(t, buffer.String())
}

func TestReadFillsMergedCells(t *testing.T) {
	t.Parallel()
	workbook := excelize.NewFile()
	addWorksheet(t, workbook, "الشجرة", []string{"شجرة القبيلة"}, nil, headerCells, expectedPaths[0][:], []string{"", "", "المطلق"})
	require.NoError(t, workbook.MergeCell("الشجرة", "A4", "A5"))
	require.NoError(t, workbook.MergeCell("الشجرة", "B4", "B5"))

	require.Equal(t, sheet.Result{Paths: expectedPaths}, readWorkbook(t, workbook))
}

func TestReadCombinesWorksheetsThatHaveHeader(t *testing.T) {
	t.Parallel()
	workbook := excelize.NewFile()
	addWorksheet(t, workbook, "الأولى", headerCells, expectedPaths[0][:])
	addWorksheet(t, workbook, "ملاحظات", []string{"جمعها", "أبو فهد"})
	addWorksheet(t, workbook, "الثانية", headerCells, expectedPaths[1][:])

	require.Equal(t, expectedPaths, readWorkbook(t, workbook).Paths)
}

func TestReadSkipsHiddenWorksheet(t *testing.T) {
	t.Parallel()
	workbook := excelize.NewFile()
	addWorksheet(t, workbook, "الحالية", headerCells, expectedPaths[0][:])
	addWorksheet(t, workbook, "القديمة", headerCells, expectedPaths[1][:])
	require.NoError(t, workbook.SetSheetVisible("القديمة", false))

	require.Equal(t, expectedPaths[:1], readWorkbook(t, workbook).Paths)
}

func TestReadReportsWorksheetAndRowNumber(t *testing.T) {
	t.Parallel()
	workbook := excelize.NewFile()
	addWorksheet(t, workbook, "الشجرة", nil, headerCells, nil, []string{"آل راشد", "", "الناصر"})

	expected := sheet.RowError{SheetName: "الشجرة", RowNumber: 4, Column: sheet.SubclanColumn, Code: sheet.CodeMissingName}
	require.Equal(t, []sheet.RowError{expected}, readWorkbook(t, workbook).Errors)
}

func TestReadRejectsArchiveThatExpandsBeyondLimit(t *testing.T) {
	t.Parallel()
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	entry, err := archive.Create("xl/sharedStrings.xml")
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, 65<<20))
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = sheet.Read(&buffer)

	require.ErrorContains(t, err, "unzip size exceeds")
}

func TestWriteWorkbookRoundTrips(t *testing.T) {
	t.Parallel()
	paths := []sheet.Path{expectedPaths[0], {"آل راشد", "=1+1"}, {"آل غانم"}}

	content, err := sheet.WriteWorkbook(paths)

	require.NoError(t, err)
	require.Equal(t, paths, readText(t, string(content)).Paths)
}

func TestWriteWorkbookStoresFormulaAsText(t *testing.T) {
	t.Parallel()
	content, err := sheet.WriteWorkbook([]sheet.Path{{"=1+1"}})
	require.NoError(t, err)
	workbook, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)

	formula, err := workbook.GetCellFormula(workbook.GetSheetName(0), "A2")

	require.NoError(t, err)
	require.Empty(t, formula)
}

func TestTemplateHasHeaderAndNoRows(t *testing.T) {
	t.Parallel()

	content, err := sheet.WriteWorkbook(nil)

	require.NoError(t, err)
	require.Equal(t, sheet.CodeNoRows, getFileErrorCode(t, content))
}
