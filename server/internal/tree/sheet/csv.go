package sheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"
)

const (
	byteOrderMark = "\uFEFF"
	// A spreadsheet program evaluates a CSV cell that starts with one of these characters.
	formulaPrefixes = "=+-@"
)

var (
	delimiters         = []rune{',', ';', '\t', '؛', '|'}
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// readCSV uses the first delimiter with which the file has a header.
func readCSV(content []byte, parser *rowParser) error {
	// UTF-16 text without a byte order mark can be valid UTF-8, but it contains NUL bytes.
	if !utf8.Valid(content) || bytes.IndexByte(content, 0) >= 0 {
		return newFileError(CodeInvalidEncoding, `file encoding is not UTF-8; save it as "CSV UTF-8" or .xlsx`)
	}
	csvText := lineEndingReplacer.Replace(strings.TrimPrefix(string(content), byteOrderMark))

	for _, delimiter := range delimiters {
		if err := readRecords(csvText, delimiter, parser); err != nil || parser.hasFoundHeader {
			return err
		}
	}
	return nil
}

func readRecords(csvText string, delimiter rune, parser *rowParser) error {
	reader := csv.NewReader(strings.NewReader(csvText))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'

	parser.startSheet("")
	for !parser.isSheetSkipped() {
		cells, err := reader.Read()
		var parseError *csv.ParseError
		switch {
		case errors.Is(err, io.EOF):
			return nil
		case errors.As(err, &parseError):
			err = parser.rejectRow(parseError.StartLine)
		case err == nil:
			rowNumber, _ := reader.FieldPos(0)
			err = parser.parseRow(rowNumber, cells)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// WriteCSV writes paths as UTF-8 with the byte order mark that Excel needs to detect the encoding.
func WriteCSV(paths []Path) ([]byte, error) {
	records := [][]string{headerTitles[:]}
	for _, path := range paths {
		record := make([]string, ColumnCount)
		for column, name := range path {
			record[column] = escapeFormula(name)
		}
		records = append(records, record)
	}

	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	if err := writer.WriteAll(records); err != nil {
		return nil, fmt.Errorf("write CSV: %w", err)
	}
	return buffer.Bytes(), nil
}

func isFormula(cell string) bool {
	return cell != "" && strings.IndexByte(formulaPrefixes, cell[0]) >= 0
}

func escapeFormula(name string) string {
	if isFormula(name) {
		return "'" + name
	}
	return name
}

func unescapeFormula(cell string) string {
	if name, isEscaped := strings.CutPrefix(cell, "'"); isEscaped && isFormula(name) {
		return name
	}
	return cell
}
