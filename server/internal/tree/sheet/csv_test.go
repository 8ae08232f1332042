package sheet_test

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/tree/sheet"
)

const header = "الفرع,الفخذ,العائلة\n"

var expectedPaths = []sheet.Path{
	{"آل راشد", "آل حمدان", "الناصر"},
	{"آل راشد", "آل حمدان", "المطلق"},
}

func readText(t *testing.T, content string) sheet.Result {
	t.Helper()
	result, err := sheet.Read(strings.NewReader(content))
	require.NoError(t, err)
	return result
}

func getFileErrorCode(t *testing.T, content []byte) string {
	t.Helper()
	_, err := sheet.Read(bytes.NewReader(content))
	var fileError *sheet.FileError
	require.ErrorAs(t, err, &fileError)
	return fileError.Code
}

func TestReadAcceptsCommonCSVLayouts(t *testing.T) {
	t.Parallel()
	const rows = "آل راشد,آل حمدان,الناصر\nآل راشد,آل حمدان,المطلق\n"
	layouts := map[string]string{
		"plain":                  header + rows,
		"F15 byte order mark":    "\uFEFF" + header + rows,
		"alternative titles":     "البطن,الفخذ,الاسره\n" + rows,
		"English titles":         "Branch,Sub-clan,FAMILY NAME\n" + rows,
		"bilingual titles":       "اسم الفرع / Branch,الفخذ (Subclan),العائلة أو الأسرة\n" + rows,
		"title above header":     "شجرة \"بني سالم\"\n\n,,\n" + header + rows,
		"semicolons":             strings.ReplaceAll(header+rows, ",", ";"),
		"tabs":                   strings.ReplaceAll(header+rows, ",", "\t"),
		"CRLF line endings":      strings.ReplaceAll(header+rows, "\n", "\r\n"),
		"CR line endings":        strings.ReplaceAll(header+rows, "\n", "\r"),
		"reordered and extra":    "م,العائلة,عدد الأسر,الفرع,الفخذ\n1,الناصر,9,آل راشد,آل حمدان\n2,المطلق,4,آل راشد,آل حمدان\n",
		"blank cells":            header + "آل راشد,آل حمدان,الناصر\n,,المطلق\n",
		"blank sub-clan only":    header + "آل راشد,آل حمدان,الناصر\nآل راشد,,المطلق\n",
		"ditto marks":            header + "آل راشد,آل حمدان,الناصر\n//,\"\"\"\",المطلق\n",
		"blank rows":             header + "آل راشد,آل حمدان,الناصر\n\n , ,\n,,المطلق\n",
		"surrounding whitespace": header + " آل  راشد ,آل\u00A0حمدان,الناصر\t\n,,المطلق",
		"repeated header":        header + "آل راشد,آل حمدان,الناصر\n" + header + ",,المطلق\n",
		"total row":              header + rows + "الإجمالي,,2\n",
	}
	for name, content := range layouts {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			require.Equal(t, sheet.Result{Paths: expectedPaths}, readText(t, content))
		})
	}
}

func TestReadAcceptsOutlineWithOneNamePerRow(t *testing.T) {
	t.Parallel()

	result := readText(t, header+"آل راشد\n,آل حمدان\n,,الناصر\n")

	require.Equal(t, []sheet.Path{{"آل راشد"}, {"آل راشد", "آل حمدان"}, expectedPaths[0]}, result.Paths)
}

func TestReadReportsRowErrors(t *testing.T) {
	t.Parallel()
	longName := strings.Repeat("ن", sheet.MaxNameLength)
	testCases := map[string]struct {
		rows     string
		expected sheet.RowError
	}{
		"no branch to inherit": {
			",آل حمدان,الناصر",
			sheet.RowError{RowNumber: 2, Column: sheet.BranchColumn, Code: sheet.CodeMissingName},
		},
		"sub-clan of another branch": {
			"آل راشد,آل حمدان,الناصر\n\nآل غانم,,الفهد",
			sheet.RowError{RowNumber: 4, Column: sheet.SubclanColumn, Code: sheet.CodeMissingName},
		},
		"F15 placeholders": {
			"آل راشد,آل حمدان,???",
			sheet.RowError{RowNumber: 2, Column: sheet.FamilyColumn, Code: sheet.CodeInvalidName, Value: "???"},
		},
		"formula error": {
			"آل راشد,#REF!,الناصر",
			sheet.RowError{RowNumber: 2, Column: sheet.SubclanColumn, Code: sheet.CodeInvalidName, Value: "#REF!"},
		},
		"long name": {
			longName + "ن",
			sheet.RowError{RowNumber: 2, Column: sheet.BranchColumn, Code: sheet.CodeNameTooLong, Value: longName + "…"},
		},
		"unclosed quote": {
			"آل راشد,\"آل حمدان,الناصر\n,,المطلق",
			sheet.RowError{RowNumber: 2, Code: sheet.CodeMalformedRow},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			require.Equal(t, []sheet.RowError{testCase.expected}, readText(t, header+testCase.rows).Errors)
		})
	}
}

func TestReadRejectsUnusableFiles(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ content, expectedCode string }{
		"F15 Windows-1256":  {"branch,subclan,family\n\xE4\xCC\xCF,a,b\n", sheet.CodeInvalidEncoding},
		"UTF-16":            {"b\x00r\x00a\x00", sheet.CodeInvalidEncoding},
		"legacy workbook":   {"\xD0\xCF\x11\xE0\xA1\xB1", sheet.CodeUnreadableFile},
		"truncated archive": {"PK\x03\x04\x14", sheet.CodeUnreadableFile},
		"empty":             {"", sheet.CodeHeaderNotFound},
		"missing column":    {"الفرع,العائلة\nآل راشد,الناصر\n", sheet.CodeHeaderNotFound},
		"ambiguous column":  {"البطن,الفرع,الفخذ,العائلة\n", sheet.CodeDuplicateColumn},
		"header only":       {header, sheet.CodeNoRows},
		"too many rows":     {header + strings.Repeat("a\n", sheet.MaxRowCount+1), sheet.CodeTooManyRows},
		"too many bytes":    {strings.Repeat("a", sheet.MaxFileBytes+1), sheet.CodeFileTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			require.Equal(t, testCase.expectedCode, getFileErrorCode(t, []byte(testCase.content)))
		})
	}
}

func TestReadAcceptsMaximumRowCount(t *testing.T) {
	t.Parallel()

	result := readText(t, header+strings.Repeat("a\n", sheet.MaxRowCount))

	require.Len(t, result.Paths, sheet.MaxRowCount)
}

func TestWriteCSVEscapesFormulas(t *testing.T) {
	t.Parallel()

	content, err := sheet.WriteCSV([]sheet.Path{{"=1+1", "+2", "@SUM(A1)"}, {"-3"}})

	require.NoError(t, err)
	require.Equal(t, "\uFEFFالفرع,الفخذ,العائلة\r\n'=1+1,'+2,'@SUM(A1)\r\n'-3,,\r\n", string(content))
}

func TestWriteCSVRoundTrips(t *testing.T) {
	t.Parallel()
	paths := []sheet.Path{{"آل راشد", `آل "حمدان", الكبير`, "=1+1"}, {"آل غانم"}}

	content, err := sheet.WriteCSV(paths)

	require.NoError(t, err)
	require.Equal(t, paths, readText(t, string(content)).Paths)
}
