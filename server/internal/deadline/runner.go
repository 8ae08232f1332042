// Package deadline runs timeouts and schedules that are stored as columns. They follow the injected
// clock, survive a restart, and run on exactly one server process.
package deadline

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
)

const (
	pollInterval  = 250 * time.Millisecond
	handleTimeout = 30 * time.Second
	// maxPassCount bounds RunDue when handlers keep setting deadlines that are already due.
	maxPassCount = 1000
)

// Deadline is a nullable, indexed timestamptz column of a table with a uuid primary key named id.
type Deadline struct {
	Table  string
	Column string
	// Handle receives a locked row that is due. It must clear or move the deadline, or delete the row.
	Handle func(ctx context.Context, tx *database.Tx, id uuid.UUID) error
	// WorkerCount is the number of rows that one process handles at once. The default is 1.
	WorkerCount int
}

// Runner finds and handles what is due.
type Runner struct {
	db        *database.DB
	clock     clock.Clock
	logger    *slog.Logger
	deadlines []Deadline
	schedules []schedule
	// running is held shared by the background workers and exclusively by RunDue.
	running sync.RWMutex
}

// NewRunner returns a runner with nothing registered.
func NewRunner(db *database.DB, clock clock.Clock, logger *slog.Logger) *Runner {
	return &Runner{db: db, clock: clock, logger: logger}
}

// Register adds a deadline. Call it before Run.
func (r *Runner) Register(deadline Deadline) {
	r.deadlines = append(r.deadlines, deadline)
}

// Run polls until ctx ends. Each deadline has its own workers, so a slow one delays no other.
func (r *Runner) Run(ctx context.Context) {
	var workers sync.WaitGroup
	for _, deadline := range r.deadlines {
		for range max(deadline.WorkerCount, 1) {
			workers.Go(func() {
				r.poll(ctx, pollInterval, func() error {
					_, err := r.handleDueRows(ctx, deadline)
					return err
				})
			})
		}
	}
	workers.Go(func() { r.poll(ctx, schedulePollInterval, func() error { return r.runDueSchedules(ctx) }) })
	workers.Wait()
}

func (r *Runner) poll(ctx context.Context, interval time.Duration, run func() error) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(interval):
		}
		r.running.RLock()
		err := run()
		r.running.RUnlock()
		if err != nil && ctx.Err() == nil {
			r.logger.ErrorContext(ctx, "deadline failed", "error", err)
		}
	}
}

// RunDue returns once everything that is due has run, including what became due as a result.
func (r *Runner) RunDue(ctx context.Context) error {
	r.running.Lock()
	defer r.running.Unlock()
	if err := r.runDueSchedules(ctx); err != nil {
		return err
	}
	for range maxPassCount {
		totalCount := 0
		for _, deadline := range r.deadlines {
			handledCount, err := r.handleDueRows(ctx, deadline)
			if err != nil {
				return err
			}
			totalCount += handledCount
		}
		if totalCount == 0 {
			return nil
		}
	}
	return fmt.Errorf("deadlines are still due after %d passes", maxPassCount)
}

// handleDueRows handles each due row in its own transaction, so that one failure blocks no other row.
func (r *Runner) handleDueRows(ctx context.Context, deadline Deadline) (int, error) {
	selectDue := fmt.Sprintf(`SELECT id FROM %s WHERE %s <= $1`, deadline.Table, deadline.Column)
	dueIDs, err := database.QueryRows(ctx, r.db, pgx.RowTo[uuid.UUID],
		selectDue+` ORDER BY `+deadline.Column+` LIMIT 200`, r.clock.Now())
	if err != nil {
		return 0, err
	}
	var failures []error
	for _, id := range dueIDs {
		if err := r.handleRow(ctx, deadline, selectDue+` AND id = $2 FOR NO KEY UPDATE SKIP LOCKED`, id); err != nil {
			failures = append(failures, fmt.Errorf("%s.%s of row %s: %w", deadline.Table, deadline.Column, id, err))
		}
	}
	return len(dueIDs), errors.Join(failures...)
}

func (r *Runner) handleRow(ctx context.Context, deadline Deadline, claimQuery string, id uuid.UUID) (err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("handler panicked: %v", cause)
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, handleTimeout)
	defer cancel()
	return r.db.Transact(ctx, func(tx *database.Tx) error {
		claim, err := tx.Exec(ctx, claimQuery, r.clock.Now(), id)
		if err != nil || claim.RowsAffected() == 0 {
			return err
		}
		return deadline.Handle(ctx, tx, id)
	})
}
