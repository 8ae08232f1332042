package sheet

import (
	"bytes"
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"
)

const (
	// maxUnzippedBytes refuses a small archive that expands to a very large workbook.
	maxUnzippedBytes  = 64 << 20
	exportSheetName   = "الشجرة"
	exportColumnWidth = 28
	// textNumberFormat is Excel's built-in "@" format, which keeps a cell as text after editing.
	textNumberFormat = 49
)

var headerTitles = Path{"الفرع", "الفخذ", "العائلة"}

// readWorkbook reads every visible worksheet that has a header.
func readWorkbook(content []byte, parser *rowParser) (err error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return newUnreadableError(err)
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	for _, sheetName := range workbook.GetSheetList() {
		isVisible, err := workbook.GetSheetVisible(sheetName)
		if err != nil {
			return newUnreadableError(err)
		}
		if !isVisible {
			continue
		}
		if err := readWorksheet(workbook, sheetName, parser); err != nil {
			return err
		}
	}
	return nil
}

func readWorksheet(workbook *excelize.File, sheetName string, parser *rowParser) error {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return newUnreadableError(err)
	}
	parser.startSheet(sheetName)
	for rowNumber := 1; !parser.isSheetSkipped() && rows.Next(); rowNumber++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return newUnreadableError(err)
		}
		if err := parser.parseRow(rowNumber, cells); err != nil {
			return err
		}
	}
	if err := rows.Close(); err != nil {
		return newUnreadableError(err)
	}
	return nil
}

func newUnreadableError(cause error) error {
	return newFileError(CodeUnreadableFile, "file is not a readable .xlsx workbook: %v", cause)
}

// WriteWorkbook writes paths as a right-to-left .xlsx file of text cells. Without paths, the
// result is the import template.
func WriteWorkbook(paths []Path) (content []byte, err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()

	if err := writeWorksheet(workbook, paths); err != nil {
		return nil, fmt.Errorf("write worksheet: %w", err)
	}
	buffer, err := workbook.WriteToBuffer()
	if err != nil {
		return nil, fmt.Errorf("write workbook: %w", err)
	}
	return buffer.Bytes(), nil
}

func writeWorksheet(workbook *excelize.File, paths []Path) error {
	if err := workbook.SetSheetName(workbook.GetSheetName(0), exportSheetName); err != nil {
		return err
	}
	if err := workbook.SetSheetView(exportSheetName, 0, &excelize.ViewOptions{RightToLeft: new(true)}); err != nil {
		return err
	}
	headerStyleID, err := workbook.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"2E6F59"}},
	})
	if err != nil {
		return err
	}
	textStyleID, err := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	if err != nil {
		return err
	}

	writer, err := workbook.NewStreamWriter(exportSheetName)
	if err != nil {
		return err
	}
	if err := writer.SetColWidth(1, ColumnCount, exportColumnWidth); err != nil {
		return err
	}
	if err := writeRow(writer, 1, headerTitles, headerStyleID); err != nil {
		return err
	}
	for index, path := range paths {
		if err := writeRow(writer, index+2, path, textStyleID); err != nil {
			return err
		}
	}
	return writer.Flush()
}

func writeRow(writer *excelize.StreamWriter, rowNumber int, path Path, styleID int) error {
	cells := make([]any, ColumnCount)
	for column, name := range path {
		cells[column] = excelize.Cell{StyleID: styleID, Value: name}
	}
	return writer.SetRow(fmt.Sprintf("A%d", rowNumber), cells)
}
