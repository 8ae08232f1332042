package sheet_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/tree/sheet"
)

func FuzzReadSucceedsOrReturnsAFileError(f *testing.F) {
	paths := []sheet.Path{{"آل غانم", "آل عايد", "الفهد"}}
	for _, write := range []func([]sheet.Path) ([]byte, error){sheet.WriteCSV, sheet.WriteWorkbook} {
		content, err := write(paths)
		require.NoError(f, err)
		f.Add(content)
	}

	f.Fuzz(func(t *testing.T, content []byte) {
		if _, err := sheet.Read(bytes.NewReader(content)); err != nil {
			require.ErrorAs(t, err, new(*sheet.FileError))
		}
	})
}
