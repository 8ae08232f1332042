package tree_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ezwa/server/api"
	"ezwa/server/dev/client"
	"ezwa/server/internal/arabic"
	"ezwa/server/internal/testserver"
	"ezwa/server/internal/tree/sheet"
)

const (
	importPath = "/admin/tree/imports"
	header     = "الفرع,الفخذ,العائلة\n"
	twoRows    = header + "آل ثامر,آل سلطان,السعود\n,,المتعب\n"
)

func newUpload(content string) client.Upload {
	return client.Upload{FileName: "tree.csv", Content: []byte(content)}
}

func TestImportCreatesEachLevelOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	result := testserver.Post[api.TreeImportResult](t, server.CreateAdmin(t), importPath, newUpload(twoRows))

	require.Equal(t, api.TreeImportResult{
		CreatedCount: 4, RowCount: 2, BranchCount: 1, SubclanCount: 1, FamilyCount: 2, Errors: []api.TreeImportError{},
		Preview: [][]string{{"آل ثامر", "آل سلطان", "السعود"}, {"آل ثامر", "آل سلطان", "المتعب"}},
	}, result)
	require.Equal(t, 5, countNodes(t, server))
}

func TestDryRunCountsButWritesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	result := testserver.Post[api.TreeImportResult](t, server.CreateAdmin(t), importPath+"?dryRun=true", newUpload(twoRows))

	require.Equal(t, 4, result.CreatedCount)
	require.Equal(t, 1, countNodes(t, server))
}

func TestImportMatchesExistingNodesInAnySpelling(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	result := testserver.Post[api.TreeImportResult](t, f.Admin, importPath, newUpload(header+"ال راشد,آل حَمدان,النـاصر\n"))

	require.Zero(t, result.CreatedCount)
}

func TestImportKeepsEqualNamesUnderDifferentParents(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	testserver.Post[api.TreeImportResult](t, f.Admin, importPath, newUpload(header+"آل غانم,آل عايد,الناصر\n"))

	require.Equal(t, []string{"الفهد", "الناصر"}, f.listChildNames(t, f.OtherSubclan))
}

func TestConcurrentImportsCreateNoDuplicates(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)

	var imports sync.WaitGroup
	for range 4 {
		imports.Go(func() { assert.Empty(t, admin.Request(t, http.MethodPost, importPath, newUpload(twoRows)).ErrorCode) })
	}
	imports.Wait()

	require.Equal(t, 5, countNodes(t, server))
}

func TestImportWithOneBadRowWritesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	result := testserver.Post[api.TreeImportResult](t, server.CreateAdmin(t), importPath, newUpload(twoRows+"آل غانم,,الفهد\n"))

	require.Equal(t, []api.TreeImportError{{Row: 4, Level: api.TreeLevelSubclan, Code: api.TreeImportErrorCodeMissingName}}, result.Errors)
	require.Equal(t, 1, countNodes(t, server))
}

func TestImportReportsFirstHundredErrors(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	result := testserver.Post[api.TreeImportResult](t, server.CreateAdmin(t), importPath, newUpload(header+strings.Repeat("???\n", 150)))

	require.Len(t, result.Errors, 100)
	require.Equal(t, 150, result.ErrorCount)
}

func TestF15ImportRefusesWindows1256(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateAdmin(t).Request(t, http.MethodPost, importPath, newUpload("branch,subclan,family\n\xE4\xCC\xCF,a,b\n"))

	require.Equal(t, api.ErrorCodeImportInvalidEncoding, response.ErrorCode)
	require.Equal(t, 1, countNodes(t, server))
}

func TestF15ImportReadsUTF8WithByteOrderMark(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	testserver.Post[api.TreeImportResult](t, f.Admin, importPath, newUpload("\uFEFFbranch,subclan,family\nنجد,a,b\n"))

	require.Contains(t, f.listChildNames(t, f.Root), "نجد")
}

func TestImportRefusesOversizedFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateAdmin(t).Request(t, http.MethodPost, importPath, newUpload(strings.Repeat("a", sheet.MaxFileBytes+1)))

	require.Equal(t, http.StatusRequestEntityTooLarge, response.Status)
}

func TestExportRecreatesTreeOnAnotherServer(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	testserver.Post[api.TreeNode](t, f.Admin, "/admin/tree/nodes", testserver.Object{"parentId": f.Root, "name": "=1+1"})

	for _, format := range []string{"xlsx", "csv"} {
		exported := f.Admin.Request(t, http.MethodGet, "/admin/tree/export?format="+format, nil).Body
		otherAdmin := testserver.Start(t).CreateAdmin(t)

		otherAdmin.RequireSuccess(t, http.MethodPost, importPath, client.Upload{FileName: "tree." + format, Content: exported})

		require.Equal(t, string(f.Admin.Request(t, http.MethodGet, "/admin/tree/export?format=csv", nil).Body),
			string(otherAdmin.Request(t, http.MethodGet, "/admin/tree/export?format=csv", nil).Body))
	}
}

func TestTemplateHasHeaderThatImportRecognises(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateAdmin(t)
	template := admin.Request(t, http.MethodGet, "/admin/tree/template", nil).Body

	response := admin.Request(t, http.MethodPost, importPath, client.Upload{FileName: "template.xlsx", Content: template})

	require.Equal(t, api.ErrorCodeImportNoRows, response.ErrorCode)
}

func TestDatabaseNormalizationEqualsGoNormalization(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	character := rapid.OneOf(
		rapid.SampledFrom([]string{" ", " عبد ", " أبو ", "ابو", "عبد"}),
		rapid.StringMatching(`[ -\x{00FF}]`),
		rapid.StringMatching(`[\x{0600}-\x{06FF}]`),
		rapid.StringMatching(`[\x{2000}-\x{206F}\x{FB50}-\x{FEFF}\x{1F600}-\x{1F64F}]`),
	)

	rapid.Check(t, func(property *rapid.T) {
		input := strings.Join(rapid.SliceOfN(character, 1, 40).Draw(property, "characters"), "")
		require.Equal(property, arabic.Normalize(input), testserver.QueryValue[string](t, server, `SELECT normalize_arabic($1)`, input))
	})
}
