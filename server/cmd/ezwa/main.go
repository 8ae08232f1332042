// Command ezwa is the release server. docs/deployment.md lists its environment variables.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"ezwa/server/internal/account"
	"ezwa/server/internal/app"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
)

const usage = "usage: ezwa serve | ezwa migrate | ezwa grant-admin <phone>"

type releaseConfig struct {
	App            app.Config
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	MetricsAddress string     `env:"METRICS_ADDRESS"`
}

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch {
	case len(args) == 1 && args[0] == "serve":
		return serve(ctx)
	case len(args) == 1 && args[0] == "migrate":
		_, err := migrateDatabase()
		return err
	case len(args) == 2 && args[0] == "grant-admin":
		return grantAdmin(ctx, args[1])
	default:
		return errors.New(usage)
	}
}

func migrateDatabase() (databaseURL string, err error) {
	if databaseURL = os.Getenv("DATABASE_URL"); databaseURL == "" {
		return "", errors.New("DATABASE_URL is not set")
	}
	return databaseURL, database.Migrate(databaseURL)
}

func grantAdmin(ctx context.Context, phone string) error {
	databaseURL, err := migrateDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, databaseURL, 1)
	if err != nil {
		return err
	}
	defer db.Close()
	return account.GrantAdmin(ctx, db, phone)
}

func serve(ctx context.Context) error {
	config, configErr := env.ParseAs[releaseConfig]()
	adapters, adaptersErr := loadAdapters(ctx)
	if err := errors.Join(configErr, adaptersErr); err != nil {
		return err
	}
	if _, err := migrateDatabase(); err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	server, err := app.Start(ctx, config.App, adapters, clock.System{}, logger)
	if err != nil {
		return err
	}
	return errors.Join(serveListeners(ctx, config, server, logger), server.Close())
}

func serveListeners(ctx context.Context, config releaseConfig, server *app.App, logger *slog.Logger) error {
	listener, err := app.Listen(ctx, config.App)
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	listeners, ctx := errgroup.WithContext(ctx)
	listeners.Go(func() error { return app.Serve(ctx, listener, server.Handler) })
	if config.MetricsAddress != "" {
		listeners.Go(func() error { return server.ServeMetrics(ctx, config.MetricsAddress) })
	}
	return listeners.Wait()
}
