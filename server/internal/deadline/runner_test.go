package deadline_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ezwa/server/internal/database"
	"ezwa/server/internal/deadline"
	"ezwa/server/internal/testserver"
)

func newRunner(t *testing.T, server *testserver.Server, handle func(id uuid.UUID) error) *deadline.Runner {
	t.Helper()
	server.Exec(t, `CREATE TABLE IF NOT EXISTS timers (id uuid PRIMARY KEY DEFAULT gen_random_uuid(), due_at timestamptz)`)
	runner := deadline.NewRunner(server.DB, server.Clock, server.Platform.Logger)
	runner.Register(deadline.Deadline{Table: "timers", Column: "due_at", Handle: func(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
		_, err := tx.Exec(ctx, `DELETE FROM timers WHERE id = $1`, id)
		return errors.Join(err, handle(id))
	}})
	return runner
}

func runConcurrently(t *testing.T, first, second *deadline.Runner) {
	t.Helper()
	finished := make(chan error)
	go func() { finished <- first.RunDue(t.Context()) }()
	require.NoError(t, errors.Join(second.RunDue(t.Context()), <-finished))
}

func TestTwoRunnersHandleEachDueRowOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	var handledCount atomic.Int32
	countRow := func(uuid.UUID) error { handledCount.Add(1); return nil }
	first, second := newRunner(t, server, countRow), newRunner(t, server, countRow)
	server.Exec(t, `INSERT INTO timers (due_at) SELECT now() + n * interval '1 day' - interval '1 hour' FROM generate_series(-29, 10) n`)

	runConcurrently(t, first, second)

	require.EqualValues(t, 30, handledCount.Load())
}

func TestFailingRowDoesNotBlockLaterRows(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	failingID := uuid.New()
	runner := newRunner(t, server, func(id uuid.UUID) error {
		if id == failingID {
			return errors.New("handler failed")
		}
		return nil
	})
	server.Exec(t, `INSERT INTO timers VALUES ($1, now() - interval '2 hours'), (DEFAULT, now() - interval '1 hour')`, failingID)

	require.ErrorContains(t, runner.RunDue(t.Context()), "handler failed")

	require.Equal(t, []uuid.UUID{failingID}, testserver.QueryValue[[]uuid.UUID](t, server, `SELECT array_agg(id) FROM timers`))
}

func TestTwoRunnersRunAScheduleOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	var runCount atomic.Int32
	first, second := newRunner(t, server, nil), newRunner(t, server, nil)
	for _, runner := range []*deadline.Runner{first, second} {
		runner.Schedule("count", "@every 1h", func(context.Context) error { runCount.Add(1); return nil })
		require.NoError(t, runner.StoreSchedules(t.Context()))
	}
	server.Clock.Advance(time.Hour)

	runConcurrently(t, first, second)

	require.EqualValues(t, 1, runCount.Load())
}
