package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/testserver"
)

func TestMetricsCountRequestsByRoute(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.CreateMember(t).RequireSuccess(t, http.MethodGet, "/home", nil)

	testserver.WaitUntil(t, "the request is counted", func() bool {
		families, err := server.Metrics.Gather()
		require.NoError(t, err)
		return strings.Contains(fmt.Sprint(families), "GET /home")
	})
}
