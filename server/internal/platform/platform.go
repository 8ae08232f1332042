// Package platform builds the infrastructure that every feature's service embeds.
package platform

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"ezwa/server/api"
	"ezwa/server/internal/adminqueue"
	"ezwa/server/internal/audit"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
	"ezwa/server/internal/deadline"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/imagestore"
	"ezwa/server/internal/jobs"
	"ezwa/server/internal/member"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/secret"
	"ezwa/server/internal/session"
	"ezwa/server/internal/storage"
)

// Platform is the shared infrastructure.
type Platform struct {
	Config   Config
	TimeZone *time.Location
	Secret   secret.Key
	Clock    clock.Clock
	Logger   *slog.Logger

	DB    *database.DB
	Redis *redis.Client
	// RedisKeyPrefix starts every Redis key of this deployment.
	RedisKeyPrefix string
	Files          *storage.Store
	Images         *imagestore.Store

	Router    *httpapi.Router
	Sessions  *session.Store
	Hub       *realtime.Hub
	Jobs      *jobs.Queue
	Deadlines *deadline.Runner
	Limiter   *ratelimit.Limiter

	Members     *member.Presenter
	Notifier    *notification.Notifier
	Audit       audit.Log
	AdminQueues *adminqueue.Registry
	Reportables map[api.ReportTargetType]Reportable

	// OnSignOut, OnBan and OnAccountDeletion receive the user id. On deletion, each feature erases
	// that member's personal data.
	OnSignOut         Hook[uuid.UUID]
	OnBan             Hook[uuid.UUID]
	OnAccountDeletion Hook[uuid.UUID]
	OnBlock           Hook[Block]
}

// GetRedisKeyPrefix derives the prefix from the database's name, so that deployments and tests can
// share one Redis.
func GetRedisKeyPrefix(databaseName string) string {
	return "ezwa:" + databaseName + ":"
}

// Open connects to a migrated database, Redis and the file store.
func Open(ctx context.Context, config Config, clock clock.Clock, logger *slog.Logger, pushes notification.PushSender) (*Platform, error) {
	if err := config.validate(); err != nil {
		return nil, err
	}
	zone, err := config.loadTimeZone()
	if err != nil {
		return nil, err
	}
	contract, err := httpapi.LoadContract()
	if err != nil {
		return nil, err
	}
	p := &Platform{
		Config: config, TimeZone: zone, Secret: secret.NewKey(config.Secret), Clock: clock, Logger: logger,
		Audit: audit.Log{Clock: clock}, Reportables: map[api.ReportTargetType]Reportable{},
	}
	if err := p.openStores(ctx); err != nil {
		return nil, err
	}
	p.Sessions = session.NewStore(p.DB, clock, p.Secret)
	p.Router = httpapi.NewRouter(contract, p.Sessions, logger)
	p.Hub = realtime.NewHub(realtime.Dependencies{
		DB: p.DB, Redis: p.Redis, RedisKeyPrefix: p.RedisKeyPrefix, Sessions: p.Sessions,
		Clock: clock, Logger: logger, ValidateCommand: contract.ValidateCommand,
	})
	p.Jobs = jobs.NewQueue(p.DB, p.Redis, p.RedisKeyPrefix, logger)
	p.Deadlines = deadline.NewRunner(p.DB, clock, logger)
	p.Limiter = ratelimit.NewLimiter(p.Redis, p.RedisKeyPrefix, clock, logger)
	p.Images = imagestore.NewStore(p.DB, p.Files, clock)
	p.Members = member.NewPresenter(clock, p.Files)
	p.Notifier = notification.NewNotifier(p.DB, p.Hub, p.Jobs, clock, pushes)
	p.AdminQueues = adminqueue.NewRegistry(p.Hub)

	p.Router.MountRoute("GET /ws", p.Hub.ServeSocket)
	p.Router.MountRoute(storage.RoutePattern, p.Files.ServeFile)
	p.Deadlines.Register(p.Files.GetDeletionDeadline())
	p.Deadlines.Register(p.Images.GetExpiryDeadline())
	p.Deadlines.Schedule("reconcile jobs", "@every 30s", p.Jobs.Reconcile)
	p.Deadlines.Schedule("delete expired keys and sessions", "@daily", func(ctx context.Context) error {
		return errors.Join(idempotency.DeleteExpired(ctx, p.DB), p.Sessions.DeleteExpired(ctx))
	})
	return p, nil
}

func (p *Platform) openStores(ctx context.Context) error {
	redisOptions, err := redis.ParseURL(p.Config.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	// Requests carry on without Redis, so they must learn quickly that it is down.
	redisOptions.ContextTimeoutEnabled, redisOptions.DialerRetries = true, 1
	if p.Files, err = storage.Open(ctx, p.Config.StorageURL, p.Clock, p.Secret); err != nil {
		return err
	}
	if p.DB, err = database.Open(ctx, p.Config.DatabaseURL, p.Config.DatabaseConnections, p.Config.QueryTracers...); err != nil {
		return errors.Join(err, p.Files.Close())
	}
	p.Redis = redis.NewClient(redisOptions)
	p.RedisKeyPrefix = GetRedisKeyPrefix(p.DB.Config().ConnConfig.Database)
	if err := p.DB.CheckLocale(ctx); err != nil {
		return errors.Join(err, p.Close())
	}
	return nil
}

// StartWorkers starts the hub, the jobs and the deadlines. stop returns when all have ended.
func (p *Platform) StartWorkers(ctx context.Context) (stop func(), err error) {
	if err := p.Deadlines.StoreSchedules(ctx); err != nil {
		return nil, err
	}
	runHub, err := p.Hub.Start(ctx)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	for _, run := range []func(context.Context){runHub, p.Jobs.Run, p.Deadlines.Run} {
		workers.Go(func() { run(ctx) })
	}
	return func() {
		cancel()
		workers.Wait()
	}, nil
}

// Close releases the connections.
func (p *Platform) Close() error {
	p.DB.Close()
	return errors.Join(p.Redis.Close(), p.Files.Close())
}

// GetToday returns today's date in the tribe's time zone.
func (p *Platform) GetToday() time.Time {
	return clock.GetDate(p.Clock.Now(), p.TimeZone)
}
