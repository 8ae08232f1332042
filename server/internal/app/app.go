// Package app assembles the features into a server.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"ezwa/server/internal/clip"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/transcode"
)

const shutdownTimeout = 10 * time.Second

// App is a server whose background workers are running.
type App struct {
	Platform *platform.Platform
	Features *Features
	Handler  http.Handler
	Metrics  *prometheus.Registry

	stopWorkers func()
}

// Start connects to a migrated database and starts the background workers.
func Start(ctx context.Context, config Config, adapters Adapters, clock clock.Clock, logger *slog.Logger) (*App, error) {
	transcoder, err := transcode.New(clip.ProcessTimeout)
	if err != nil {
		return nil, err
	}
	p, err := platform.Open(ctx, config.Platform, clock, logger, adapters.Pushes)
	if err != nil {
		return nil, err
	}
	features := buildFeatures(p, config, adapters, transcoder)
	p.Router.MountOperations(features)
	stopWorkers, err := p.StartWorkers(ctx)
	if err != nil {
		return nil, errors.Join(err, p.Close())
	}
	metrics := newMetrics(p)
	handler := httpapi.AddRequestContext(httpapi.ObserveRequests(p.Router, metrics), config.Platform.TrustedProxyCount)
	return &App{Platform: p, Features: features, Handler: handler, Metrics: metrics, stopWorkers: stopWorkers}, nil
}

// Close closes the sockets, stops the workers and releases the connections.
func (a *App) Close() error {
	a.stopWorkers()
	return a.Platform.Close()
}

// Listen opens the configured address.
func Listen(ctx context.Context, config Config) (net.Listener, error) {
	return new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(config.Host, strconv.Itoa(config.Port)))
}

// Serve answers requests until ctx ends, and then lets those in progress finish.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{Handler: handler, ReadHeaderTimeout: 10 * time.Second, IdleTimeout: 2 * time.Minute, MaxHeaderBytes: 32 << 10}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if server.Shutdown(ctx) != nil {
		return server.Close()
	}
	return nil
}
