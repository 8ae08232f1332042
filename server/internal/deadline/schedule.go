package deadline

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/robfig/cron/v3"
)

const (
	schedulePollInterval = time.Second
	scheduleTimeout      = 5 * time.Minute
)

type schedule struct {
	name  string
	times cron.Schedule
	run   func(ctx context.Context) error
}

// Schedule runs run on one process at each time that cronExpression names, such as "@every 30s" or
// "CRON_TZ=Asia/Riyadh 0 8 * * *". A run that fails waits for the next time. Call it before Run.
func (r *Runner) Schedule(name, cronExpression string, run func(ctx context.Context) error) {
	times, err := cron.ParseStandard(cronExpression)
	if err != nil {
		panic(fmt.Sprintf("schedule %q has the invalid cron expression %q: %v", name, cronExpression, err))
	}
	r.schedules = append(r.schedules, schedule{name: name, times: times, run: run})
}

// StoreSchedules records the first run of each schedule that the database does not know yet.
func (r *Runner) StoreSchedules(ctx context.Context) error {
	for _, schedule := range r.schedules {
		_, err := r.db.Exec(ctx, `INSERT INTO schedules (name, next_run_at) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
			schedule.name, schedule.times.Next(r.clock.Now()))
		if err != nil {
			return fmt.Errorf("store schedule %q: %w", schedule.name, err)
		}
	}
	return nil
}

func (r *Runner) runDueSchedules(ctx context.Context) error {
	var failures []error
	for _, schedule := range r.schedules {
		if err := r.runIfDue(ctx, schedule); err != nil {
			failures = append(failures, fmt.Errorf("schedule %q: %w", schedule.name, err))
		}
	}
	return errors.Join(failures...)
}

func (r *Runner) runIfDue(ctx context.Context, schedule schedule) error {
	now := r.clock.Now()
	claim, err := r.db.Exec(ctx, `UPDATE schedules SET next_run_at = $3 WHERE name = $1 AND next_run_at <= $2`,
		schedule.name, now, schedule.times.Next(now))
	if err != nil || claim.RowsAffected() == 0 {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, scheduleTimeout)
	defer cancel()
	return schedule.run(ctx)
}
