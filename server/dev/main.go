// Command dev runs the server with fakes, on a database that it creates and migrates.
//
//	dev        serves; with -livekit, also runs the media server
//	dev demo   loads demo data
//	dev drop   removes the database and its Redis keys
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"ezwa/server/dev/demo"
	"ezwa/server/dev/devdatabase"
	"ezwa/server/dev/devserver"
	"ezwa/server/internal/app"
	"ezwa/server/internal/database"
)

var hasLiveKit = flag.Bool("livekit", false, "also run the media server")

func main() {
	flag.Parse()
	if err := runCommand(flag.Arg(0)); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(command string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	config, err := devserver.LoadConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(config.LogLevel)
	switch command {
	case "":
		config.LiveKit.IsEnabled = *hasLiveKit
		return runWithServer(ctx, config, serve)
	case "demo":
		return runWithServer(ctx, config, demo.Load)
	case "drop":
		return devdatabase.Drop(ctx, config.App.Platform.DatabaseURL, config.App.Platform.RedisURL)
	default:
		return fmt.Errorf("unknown command %q; expected demo, drop or none", command)
	}
}

func runWithServer(ctx context.Context, config devserver.Config, run func(context.Context, *devserver.Server) error) error {
	databaseURL := config.App.Platform.DatabaseURL
	if err := devdatabase.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}
	if err := database.Migrate(databaseURL); err != nil {
		return err
	}
	server, err := devserver.Start(ctx, config, slog.Default())
	if err != nil {
		return err
	}
	if err = server.Platform.Redis.Ping(ctx).Err(); err != nil {
		err = fmt.Errorf("no answer from Redis; start it or set REDIS_URL: %w", err)
	} else {
		err = run(ctx, server)
	}
	return errors.Join(err, server.Close())
}

func serve(ctx context.Context, server *devserver.Server) error {
	listener, err := app.Listen(ctx, server.Config.App)
	if err != nil {
		return err
	}
	fmt.Printf("Ezwa dev server: http://%s\n", listener.Addr())
	return app.Serve(ctx, listener, server.Handler)
}
