package testserver

import (
	"context"
	"errors"
	"fmt"
	"os"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"ezwa/server/dev/devdatabase"
	"ezwa/server/internal/database"
	"ezwa/server/internal/platform"
)

// databases holds the databases that no test is using. Dropping one forces a checkpoint, so a test
// gets a used one with a new schema instead.
var databases struct {
	mutex    sync.Mutex
	idleURLs []string
}

type testRun struct{ *testing.M }

// Run runs the tests and then drops their databases.
func (r testRun) Run() int {
	exitCode := r.M.Run()
	for _, databaseURL := range databases.idleURLs {
		if err := devdatabase.Drop(context.Background(), databaseURL, devdatabase.GetRedisURL()); err != nil {
			fmt.Fprintln(os.Stderr, "drop a test database:", err)
			exitCode = 1
		}
	}
	return exitCode
}

// acquireDatabase returns the URL of a freshly migrated database that has no Redis keys.
func acquireDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, err := takeIdleURL()
	require.NoError(t, err)
	t.Cleanup(func() {
		databases.mutex.Lock()
		defer databases.mutex.Unlock()
		databases.idleURLs = append(databases.idleURLs, databaseURL)
	})
	require.NoError(t, devdatabase.CreateIfMissing(t.Context(), databaseURL))
	require.NoError(t, clearDatabase(t.Context(), databaseURL))
	require.NoError(t, database.Migrate(databaseURL))
	return databaseURL
}

func takeIdleURL() (string, error) {
	databases.mutex.Lock()
	defer databases.mutex.Unlock()
	if len(databases.idleURLs) == 0 {
		return devdatabase.NewTemporaryURL("test")
	}
	databaseURL := databases.idleURLs[0]
	databases.idleURLs = databases.idleURLs[1:]
	return databaseURL, nil
}

func clearDatabase(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	name := connection.Config().Database
	_, err = connection.Exec(ctx, `
		ALTER DATABASE `+pgx.Identifier{name}.Sanitize()+` SET synchronous_commit = off;
		DROP SCHEMA public CASCADE;
		CREATE SCHEMA public`)
	return errors.Join(err, connection.Close(ctx),
		devdatabase.DeleteRedisKeys(ctx, devdatabase.GetRedisURL(), platform.GetRedisKeyPrefix(name)))
}
