// Package jobs runs background work through asynq. A row in PostgreSQL records that work is pending,
// and Reconcile enqueues whatever Redis has lost.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/redis/go-redis/v9"

	"ezwa/server/internal/database"
)

const (
	enqueueTimeout = 500 * time.Millisecond
	// retryCount is how often asynq retries before the job returns to reconciliation.
	retryCount = 6
)

// Job is one kind of background work on a row.
type Job struct {
	Name string
	// PendingQuery selects the ids of the rows that still need the job.
	PendingQuery string
	// Run may be called again for a row that is done or deleted, and then returns nil.
	Run         func(ctx context.Context, id uuid.UUID) error
	Timeout     time.Duration
	Concurrency int
}

// Queue enqueues and runs jobs.
type Queue struct {
	db        *database.DB
	redis     *redis.Client
	client    *asynq.Client
	keyPrefix string
	logger    *slog.Logger
	jobs      map[string]Job
}

// NewQueue returns a queue whose asynq queue names start with keyPrefix.
func NewQueue(db *database.DB, redisClient *redis.Client, keyPrefix string, logger *slog.Logger) *Queue {
	return &Queue{
		db: db, redis: redisClient, client: asynq.NewClientFromRedisClient(redisClient),
		keyPrefix: keyPrefix, logger: logger, jobs: map[string]Job{},
	}
}

// Register adds a kind of job. Call it before Run.
func (q *Queue) Register(job Job) {
	q.jobs[job.Name] = job
}

// EnqueueOnCommit starts the job for a row that tx makes pending.
func (q *Queue) EnqueueOnCommit(tx *database.Tx, jobName string, id uuid.UUID) {
	tx.AfterCommit(func(ctx context.Context) {
		if err := q.enqueue(ctx, q.jobs[jobName], id); err != nil {
			q.logger.WarnContext(ctx, "job left to reconciliation", "job", jobName, "id", id, "error", err)
		}
	})
}

// Reconcile enqueues every pending row that has no task.
func (q *Queue) Reconcile(ctx context.Context) error {
	for _, job := range q.jobs {
		pendingIDs, err := database.QueryRows(ctx, q.db, pgx.RowTo[uuid.UUID], job.PendingQuery)
		if err != nil {
			return fmt.Errorf("list pending %s jobs: %w", job.Name, err)
		}
		for _, id := range pendingIDs {
			if err := q.enqueue(ctx, job, id); err != nil {
				return fmt.Errorf("enqueue %s job %s: %w", job.Name, id, err)
			}
		}
	}
	return nil
}

func (q *Queue) enqueue(ctx context.Context, job Job, id uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	// An archived task would keep its id reserved, so MaxRetry stays above the point where runTask revokes.
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(job.Name, id[:]),
		asynq.Queue(q.keyPrefix+job.Name), asynq.TaskID(id.String()), asynq.Timeout(job.Timeout), asynq.MaxRetry(10*retryCount))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}

// Run works until ctx ends. Each kind of job has its own workers, so videos never delay pushes.
func (q *Queue) Run(ctx context.Context) {
	var servers sync.WaitGroup
	for _, job := range q.jobs {
		servers.Go(func() { q.serveJob(ctx, job) })
	}
	servers.Wait()
}

func (q *Queue) serveJob(ctx context.Context, job Job) {
	server := asynq.NewServerFromRedisClient(q.redis, asynq.Config{
		Concurrency:              job.Concurrency,
		Queues:                   map[string]int{q.keyPrefix + job.Name: 1},
		TaskCheckInterval:        100 * time.Millisecond,
		DelayedTaskCheckInterval: time.Second,
		ShutdownTimeout:          2 * time.Second,
		LogLevel:                 asynq.FatalLevel,
		RetryDelayFunc: func(retriedCount int, _ error, _ *asynq.Task) time.Duration {
			return time.Second << min(retriedCount, retryCount)
		},
	})
	handler := asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error { return q.runTask(ctx, job, task) })
	if err := server.Start(handler); err != nil {
		q.logger.ErrorContext(ctx, "job workers did not start", "job", job.Name, "error", err)
		return
	}
	<-ctx.Done()
	server.Shutdown()
}

func (q *Queue) runTask(ctx context.Context, job Job, task *asynq.Task) error {
	id, err := uuid.FromBytes(task.Payload())
	if err == nil {
		err = job.Run(ctx, id)
	}
	if err == nil {
		return nil
	}
	q.logger.WarnContext(ctx, "job failed", "job", job.Name, "id", id, "error", err)
	if retriedCount, _ := asynq.GetRetryCount(ctx); retriedCount >= retryCount {
		return asynq.RevokeTask
	}
	return err
}
