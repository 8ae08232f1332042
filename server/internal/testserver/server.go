// Package testserver starts a whole server, with fakes, for one test. Each has its own database,
// Redis keys and files, so tests run in parallel.
package testserver

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"ezwa/server/dev/client"
	"ezwa/server/dev/devdatabase"
	"ezwa/server/dev/devserver"
	"ezwa/server/internal/database"
)

// WaitTimeout bounds every wait for something that should happen at once. It is long for the sake
// of loaded machines.
const WaitTimeout = 30 * time.Second

// Server is a running server.
type Server struct {
	*devserver.Server
	URL string
	DB  *database.DB
	// Guest makes requests without a session.
	Guest *Member
	// Stop shuts the server down before the test ends.
	Stop func()

	options []devserver.Option
}

// Main runs a package's tests, drops their databases, and fails if a goroutine leaked.
// Call it from TestMain.
func Main(m *testing.M) {
	goleak.VerifyTestMain(testRun{m}, goleak.IgnoreCurrent())
}

// Start returns a server with an empty tribe, and stops it when the test ends.
func Start(t *testing.T, options ...devserver.Option) *Server {
	t.Helper()
	config, err := devserver.LoadConfig(map[string]string{
		"DATABASE_URL":         acquireDatabase(t),
		"DATABASE_CONNECTIONS": "6",
		"REDIS_URL":            devdatabase.GetRedisURL(),
		"STORAGE_URL":          "file://" + t.TempDir(),
	})
	require.NoError(t, err)
	return startWithConfig(t, config, options)
}

// StartPeer starts a second server on the same database, Redis and files. After Stop, it is a restart.
func (s *Server) StartPeer(t *testing.T) *Server {
	t.Helper()
	peer := startWithConfig(t, s.Config, s.options)
	peer.Clock.Advance(max(s.Clock.Now().Sub(peer.Clock.Now()), 0))
	return peer
}

func startWithConfig(t *testing.T, config devserver.Config, options []devserver.Option) *Server {
	t.Helper()
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	running, err := devserver.Start(context.WithoutCancel(t.Context()), config, logger, options...)
	require.NoError(t, err)
	listener := httptest.NewServer(running.Handler)
	server := &Server{
		Server: running, URL: listener.URL, DB: running.Platform.DB, options: options,
		Guest: &Member{Client: client.Client{HTTP: listener.Client(), BaseURL: listener.URL}},
	}
	isStopped := false
	server.Stop = func() {
		if !isStopped {
			isStopped = true
			listener.Close()
			require.NoError(t, running.Close())
		}
	}
	t.Cleanup(server.Stop)
	return server
}

// Advance moves the clock, and returns after the deadlines that fell due have run.
func (s *Server) Advance(t *testing.T, duration time.Duration) {
	t.Helper()
	require.NoError(t, s.AdvanceClock(t.Context(), duration))
}

// Exec runs SQL to arrange a state that no route can.
func (s *Server) Exec(t *testing.T, sql string, args ...any) {
	t.Helper()
	_, err := s.DB.Exec(t.Context(), sql, args...)
	require.NoError(t, err)
}

// QueryValue returns the one value that sql selects.
func QueryValue[T any](t *testing.T, server *Server, sql string, args ...any) T {
	t.Helper()
	var value T
	require.NoError(t, server.DB.QueryRow(t.Context(), sql, args...).Scan(&value))
	return value
}

// FlushRedis deletes this server's Redis keys, as a Redis restart would.
func (s *Server) FlushRedis(t *testing.T) {
	t.Helper()
	require.NoError(t, devdatabase.DeleteRedisKeys(t.Context(), devdatabase.GetRedisURL(), s.Platform.RedisKeyPrefix))
}

// WaitUntil polls condition on the test's goroutine until it holds.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for timeoutAt := time.Now().Add(WaitTimeout); !condition(); time.Sleep(20 * time.Millisecond) {
		require.True(t, time.Now().Before(timeoutAt), "timed out waiting until %s", description)
	}
}
