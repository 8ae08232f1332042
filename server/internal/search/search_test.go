package search_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ezwa/server/api"
	"ezwa/server/internal/testserver"
)

func TestMain(m *testing.M) {
	testserver.Main(m)
}

func findResults(t *testing.T, viewer *testserver.Member, query string) api.SearchResults {
	t.Helper()
	return testserver.Get[api.SearchResults](t, viewer, "/search?q="+url.QueryEscape(query))
}

func findTitles(t *testing.T, viewer *testserver.Member, query string) []string {
	t.Helper()
	var titles []string
	for _, item := range findResults(t, viewer, query).Items {
		titles = append(titles, item.Title)
	}
	return titles
}

func submitOccasion(t *testing.T, submitter *testserver.Member, title string) api.Occasion {
	t.Helper()
	return testserver.Post[api.Occasion](t, submitter, "/occasions",
		testserver.Object{"type": "wedding", "title": title, "date": "2999-01-01", "city": "الخرج", "hosts": "آل ثامر"})
}

func approveOccasion(t *testing.T, admin *testserver.Member, occasion api.Occasion) {
	t.Helper()
	admin.RequireSuccess(t, http.MethodPost, "/admin/occasions/"+occasion.ID.String()+"/approve", nil)
}

func TestSearchMatchesCommonSpellings(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer := server.CreateAdmin(t)
	queriesByName := map[string][]string{
		"أحمد بن إبراهيم":    {"احمد", "ابراهيم احمد", "أَحْمَد", "احـــمد", "ابرا", "احمد ابن ابراهيم"},
		"نورة العتيبي":       {"نوره", "عتيبي", "العتيبى"},
		"عبد الرحمن آل ظافر": {"عبدالرحمن", "عبد الرحمان", "الرحمن", "الضافر"},
		"أبوسلطان داوود":     {"ابو سلطان", "سلطان", "داود"},
		"Fahad Al-Nasser 7":  {"NASSER", "fahad ٧"},
	}

	for name, queries := range queriesByName {
		server.CreateMember(t, testserver.WithName(name))
		for _, query := range queries {
			assert.Equal(t, []string{name}, findTitles(t, viewer, query), query)
			assert.False(t, findResults(t, viewer, query).IsApproximate, query)
		}
	}
}

func TestSearchFallsBackToSimilarSpelling(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t, testserver.WithName("نورة بنت إسماعيل"))

	results := findResults(t, member, "نورا اسمعيل")

	require.True(t, results.IsApproximate)
	require.Len(t, results.Items, 1)
}

func TestSearchOmitsSimilarSpellingsWhenWordMatches(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateMember(t, testserver.WithName("سعود"))

	require.Equal(t, []string{"سعد"}, findTitles(t, server.CreateMember(t, testserver.WithName("سعد")), "سعد"))
}

func TestSearchRequiresEveryWord(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	require.Empty(t, findTitles(t, server.CreateMember(t, testserver.WithName("ماجد بن فهد")), "ماجد تركي"))
}

func TestSearchPutsEqualNameFirstAmongManyMatches(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Exec(t, `INSERT INTO users (display_name) SELECT 'فهد بن ماجد ' || n FROM generate_series(1, 30) n`)

	titles := findTitles(t, server.CreateMember(t, testserver.WithName("ماجد بن فهد")), "ماجد بن فهد")

	require.Len(t, titles, 10)
	require.Equal(t, "ماجد بن فهد", titles[0])
}

func TestSearchCoversEveryType(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateSampleTree(t).Admin
	member := server.CreateMember(t, testserver.WithName("عمر بن مطلق"))
	admin.RequireSuccess(t, http.MethodPost, "/news", testserver.Object{"type": "news", "title": "تكريم", "body": "كرّمت اللجنة أسرة المطلق"})
	approveOccasion(t, admin, submitOccasion(t, member, "زواج ابن مطلق"))

	require.Equal(t, []string{"عمر بن مطلق", "المطلق", "تكريم", "زواج ابن مطلق"}, findTitles(t, member, "مطلق"))
}

func TestSearchFiltersByType(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tree := server.CreateSampleTree(t)

	results := testserver.Get[api.SearchResults](t, server.CreateMember(t), "/search?type=treeNode&q="+url.QueryEscape("ناصر"))

	require.Equal(t, []api.SearchResult{
		{TargetType: api.TargetTypeTreeNode, TargetID: tree.Family, Title: "الناصر", Subtitle: "آل راشد · آل حمدان", Kind: "family"},
	}, results.Items)
}

func TestSearchFollowsRename(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateMember(t, testserver.WithName("ماجد"))

	member.RequireSuccess(t, http.MethodPatch, "/me", testserver.Object{"displayName": "تركي"})

	require.Empty(t, findTitles(t, member, "ماجد"))
	require.Equal(t, []string{"تركي"}, findTitles(t, member, "تركي"))
}

func TestSearchOmitsPendingOccasion(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateMember(t)

	submitOccasion(t, member, "زواج سلطان")

	require.Empty(t, findTitles(t, member, "زواج"))
}

func TestSearchOmitsMemberAndOccasionAcrossBlock(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer, other := server.CreateMember(t), server.CreateMember(t, testserver.WithName("سلطان"))
	approveOccasion(t, server.CreateAdmin(t), submitOccasion(t, other, "زواج سلطان"))

	other.Block(t, viewer)

	require.Empty(t, findTitles(t, viewer, "سلطان"))
	require.Empty(t, findTitles(t, other, viewer.User.DisplayName))
}

func TestSearchOmitsBannedMember(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)

	admin.Ban(t, server.CreateMember(t, testserver.WithName("سلطان")))

	require.Empty(t, findTitles(t, admin, "سلطان"))
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	t.Parallel()
	member := testserver.Start(t).CreateMember(t)

	for _, query := range []string{"", "%", "__", `x' | 'y':* \`, "!(xy", "بن", "ءء", "xy\x00", "xy\xFF", strings.Repeat("ﷺ", 200)} {
		assert.Empty(t, findTitles(t, member, query), query)
	}
}
