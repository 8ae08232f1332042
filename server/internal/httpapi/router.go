// Package httpapi applies the contract to HTTP requests: access rules, size limits, validation and
// problem documents.
package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"net/http"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/session"
)

const (
	requestTimeout = 30 * time.Second
	uploadTimeout  = 30 * time.Minute
)

// Router is the server's ServeMux.
type Router struct {
	*http.ServeMux
	contract *Contract
	sessions *session.Store
	logger   *slog.Logger
}

// NewRouter returns a router that answers every path with 404.
func NewRouter(contract *Contract, sessions *session.Store, logger *slog.Logger) *Router {
	router := &Router{ServeMux: http.NewServeMux(), contract: contract, sessions: sessions, logger: logger}
	router.MountRoute("/", func(_ http.ResponseWriter, r *http.Request) error {
		return apperror.NotFound("no route matches %s %q", r.Method, r.URL.Path)
	})
	return router
}

// MountRoute adds a route that is not JSON and so not in the contract. It checks its own access.
func (rt *Router) MountRoute(pattern string, handle func(w http.ResponseWriter, r *http.Request) error) {
	rt.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		if err := handle(w, r); err != nil {
			rt.WriteProblem(w, r, err)
		}
	})
}

// MountOperations adds every route of the contract.
func (rt *Router) MountOperations(handlers api.StrictServerInterface) {
	writeBadRequest := func(w http.ResponseWriter, r *http.Request, err error) {
		rt.WriteProblem(w, r, describeViolation(err))
	}
	strict := api.NewStrictHandlerWithOptions(handlers, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc: writeBadRequest, ResponseErrorHandlerFunc: rt.WriteProblem,
	})
	api.HandlerWithOptions(strict, api.StdHTTPServerOptions{BaseRouter: guardedMux{rt}, ErrorHandlerFunc: writeBadRequest})
}

// guardedMux puts the contract's checks before each handler that the generated code registers.
type guardedMux struct{ *Router }

func (m guardedMux) HandleFunc(pattern string, handle func(http.ResponseWriter, *http.Request)) {
	operation := m.contract.Operations[pattern]
	timeout := requestTimeout
	if operation.IsUpload {
		timeout = uploadTimeout
	}
	m.MountRoute(pattern, func(w http.ResponseWriter, r *http.Request) error {
		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()
		ctx, err := m.authorizeRequest(ctx, operation, r)
		if err != nil {
			return err
		}
		r = r.WithContext(ctx)
		if err := limitRequest(w, r, operation.MaxBodyBytes, timeout); err != nil {
			return err
		}
		if err := operation.validateRequest(r); err != nil {
			return err
		}
		handle(w, r)
		return nil
	})
}

func (rt *Router) authorizeRequest(ctx context.Context, operation Operation, r *http.Request) (context.Context, error) {
	if operation.IsPublic {
		return ctx, nil
	}
	viewer, err := rt.sessions.Authenticate(ctx, strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
	if err != nil {
		return nil, err
	}
	if operation.IsAdminOnly && !viewer.IsAdmin() {
		return nil, apperror.Forbidden(api.ErrorCodeForbidden, "%s needs the admin role", r.Pattern)
	}
	// Profile setup shows the family tree, so an admitted member may read before it is complete.
	isSetupRead := viewer.Status == api.UserStatusIncomplete && viewer.IsAdmitted && r.Method == http.MethodGet
	if err := viewer.RequireActive(); err != nil && !operation.HasAnyStatus && !isSetupRead {
		return nil, err
	}
	return session.WithViewer(ctx, viewer), nil
}

// limitRequest bounds the body's size and duration, and refuses text that PostgreSQL cannot store.
func limitRequest(w http.ResponseWriter, r *http.Request, maxBodyBytes int64, timeout time.Duration) error {
	if r.ContentLength > maxBodyBytes {
		return &http.MaxBytesError{Limit: maxBodyBytes}
	}
	if !utf8.ValidString(r.Header.Get("Idempotency-Key")) {
		return apperror.BadRequest("Idempotency-Key is not valid UTF-8")
	}
	if r.ContentLength == 0 {
		return nil
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
	return http.NewResponseController(w).SetReadDeadline(time.Now().Add(timeout))
}

// WriteProblem answers with the problem document of err, and logs err if it is internal.
func (rt *Router) WriteProblem(w http.ResponseWriter, r *http.Request, err error) {
	problem := apperror.ToProblem(err)
	if problem.Code == api.ErrorCodeInternalError && !errors.Is(err, context.Canceled) {
		rt.logger.ErrorContext(r.Context(), "request failed",
			"requestId", w.Header().Get(requestIDHeader), "route", r.Pattern, "error", err)
	}
	if problem.RetryAfterSeconds != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*problem.RetryAfterSeconds))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(problem.Status)
	if err := json.NewEncoder(w).Encode(problem); err != nil {
		rt.logger.DebugContext(r.Context(), "problem not delivered", "route", r.Pattern, "error", err)
	}
}
