package httpapi

import (
	"bufio"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// statusRecorder keeps the response's status, and leaves the writer's other abilities reachable.
type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}

func (r *statusRecorder) Unwrap() http.ResponseWriter {
	return r.ResponseWriter
}

func (r *statusRecorder) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	r.status = http.StatusSwitchingProtocols
	return http.NewResponseController(r.ResponseWriter).Hijack()
}

// ObserveRequests measures each request and logs it at debug level. It records the route's pattern
// and never the URL, whose path and query can hold tokens, invite codes and phone numbers.
func ObserveRequests(router *Router, metrics prometheus.Registerer) http.Handler {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "ezwa_http_request_duration_seconds", Help: "Time to answer an HTTP request.",
	}, []string{"route", "status"})
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		recorder, startedAt := &statusRecorder{ResponseWriter: w, status: http.StatusOK}, time.Now()
		router.ServeHTTP(recorder, r)
		elapsed := time.Since(startedAt)
		durations.WithLabelValues(r.Pattern, strconv.Itoa(recorder.status)).Observe(elapsed.Seconds())
		router.logger.LogAttrs(r.Context(), slog.LevelDebug, "request", slog.String("requestId", w.Header().Get(requestIDHeader)),
			slog.String("route", r.Pattern), slog.Int("status", recorder.status), slog.Duration("elapsed", elapsed))
	})
}
