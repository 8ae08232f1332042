package app_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ezwa/server/dev/demo"
	"ezwa/server/dev/fake"
	"ezwa/server/internal/app"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/testserver"
)

func TestNoListRunsAQueryPerRow(t *testing.T) {
	t.Parallel()
	queries := &fake.QueryLog{}
	server := testserver.Start(t, func(config *app.Config, _ *app.Adapters) { config.Platform.QueryTracers = []pgx.QueryTracer{queries} })
	require.NoError(t, demo.Load(t.Context(), server.Server))
	contract, err := httpapi.LoadContract()
	require.NoError(t, err)
	admin := server.CreateAdmin(t)

	for pattern := range contract.Operations {
		if path, isRead := strings.CutPrefix(pattern, "GET "); isRead {
			earlierCount := len(queries.List())
			admin.Request(t, http.MethodGet, strings.Replace(path, "{id}", findExampleID(t, server, path), 1), nil)

			runCounts := map[string]int{}
			for _, query := range queries.List()[earlierCount:] {
				runCounts[query.SQL]++
				assert.Equal(t, 1, runCounts[query.SQL], "%s repeats %s", pattern, query.SQL)
			}
		}
	}
}

// findExampleID returns the id of a demo row that has children, for the paths of nested lists.
func findExampleID(t *testing.T, server *testserver.Server, path string) string {
	t.Helper()
	for prefix, column := range map[string]string{
		"/news/": "news_id FROM thread_messages", "/occasions/": "occasion_id FROM thread_messages", "/users/": "followee_id FROM follows",
	} {
		if strings.HasPrefix(path, prefix) {
			return testserver.QueryValue[uuid.UUID](t, server, `SELECT `+column+` GROUP BY 1 ORDER BY 1 NULLS LAST, count(*) DESC LIMIT 1`).String()
		}
	}
	return uuid.NewString()
}
