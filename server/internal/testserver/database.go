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

// databases holds the databases that no test is using.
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

// saveInitialRows copies the rows that the migrations created into the schema "initial".
const saveInitialRows = `
	CREATE SCHEMA initial;
	DO $$
	DECLARE
		name text;
	BEGIN
		EXECUTE format('ALTER DATABASE %I SET synchronous_commit = off', current_database());
		FOR name IN SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND pg_relation_size(oid) > 0 LOOP
			EXECUTE format('CREATE TABLE initial.%I AS SELECT %s FROM public.%1$I', name, (
				SELECT string_agg(quote_ident(attname), ', ') FROM pg_attribute
				WHERE attrelid = format('public.%I', name)::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = ''));
		END LOOP;
	END $$`

// restoreInitialRows takes milliseconds, where migrating again would take a second. The replica
// role skips foreign keys and triggers, and needs a superuser.
const restoreInitialRows = `
	SET session_replication_role = replica;
	DO $$
	DECLARE
		name text;
	BEGIN
		FOR name IN SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND pg_relation_size(oid) > 0 LOOP
			EXECUTE format('DELETE FROM public.%I', name);
		END LOOP;
		FOR name IN SELECT relname FROM pg_class WHERE relnamespace = 'initial'::regnamespace AND relkind = 'r' LOOP
			EXECUTE format('INSERT INTO public.%I (%s) OVERRIDING SYSTEM VALUE SELECT * FROM initial.%1$I', name, (
				SELECT string_agg(quote_ident(attname), ', ' ORDER BY attnum) FROM pg_attribute
				WHERE attrelid = format('initial.%I', name)::regclass AND attnum > 0));
		END LOOP;
	END $$`

// acquireDatabase returns the URL of a database that is as the migrations left it and has no Redis keys.
func acquireDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, isReused := takeIdleURL()
	if isReused {
		require.NoError(t, runScript(t.Context(), databaseURL, restoreInitialRows))
	} else {
		var err error
		databaseURL, err = createDatabase(t.Context())
		require.NoError(t, err)
	}
	t.Cleanup(func() {
		databases.mutex.Lock()
		defer databases.mutex.Unlock()
		databases.idleURLs = append(databases.idleURLs, databaseURL)
	})
	return databaseURL
}

func takeIdleURL() (databaseURL string, isFound bool) {
	databases.mutex.Lock()
	defer databases.mutex.Unlock()
	if len(databases.idleURLs) == 0 {
		return "", false
	}
	databaseURL, databases.idleURLs = databases.idleURLs[0], databases.idleURLs[1:]
	return databaseURL, true
}

func createDatabase(ctx context.Context) (string, error) {
	databaseURL, err := devdatabase.NewTemporaryURL("test")
	if err != nil {
		return "", err
	}
	if err := devdatabase.CreateIfMissing(ctx, databaseURL); err != nil {
		return "", err
	}
	if err := database.Migrate(databaseURL); err != nil {
		return "", errors.Join(err, devdatabase.Drop(ctx, databaseURL, devdatabase.GetRedisURL()))
	}
	return databaseURL, runScript(ctx, databaseURL, saveInitialRows)
}

// runScript runs script in the database, and deletes the database's Redis keys.
func runScript(ctx context.Context, databaseURL, script string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	keyPrefix := platform.GetRedisKeyPrefix(connection.Config().Database)
	_, err = connection.Exec(ctx, script)
	return errors.Join(err, connection.Close(ctx), devdatabase.DeleteRedisKeys(ctx, devdatabase.GetRedisURL(), keyPrefix))
}
