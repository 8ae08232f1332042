package app

import (
	"context"
	"fmt"
	"net"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"ezwa/server/internal/platform"
)

func newMetrics(p *platform.Platform) *prometheus.Registry {
	metrics := prometheus.NewRegistry()
	metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	addGauge := func(name, help string, read func() float64) {
		promauto.With(metrics).NewGaugeFunc(prometheus.GaugeOpts{Name: name, Help: help}, read)
	}
	addGauge("ezwa_open_sockets", "Open WebSockets.", func() float64 { return float64(p.Hub.CountConnections()) })
	addGauge("ezwa_database_connections_in_use", "Acquired PostgreSQL connections.", func() float64 {
		return float64(p.DB.Stat().AcquiredConns())
	})
	return metrics
}

// ServeMetrics serves Prometheus' metrics at address, apart from the public port, until ctx ends.
func (a *App) ServeMetrics(ctx context.Context, address string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	return Serve(ctx, listener, promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{}))
}
