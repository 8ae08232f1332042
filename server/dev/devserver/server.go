// Package devserver runs the app with fakes, and adds the /dev routes.
package devserver

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"ezwa/server/dev/fake"
	"ezwa/server/dev/livekit"
	"ezwa/server/internal/app"
	"ezwa/server/internal/gateway"
	"ezwa/server/internal/notification"
)

// Server is the app and the fakes that it was given.
type Server struct {
	*app.App
	Config Config
	Clock  *fake.Clock
	SMS    *fake.SMS
	Pushes *fake.Pushes
	Mailer *fake.Mailer
	Apple  *fake.AppleIssuer

	liveKit *livekit.Server
}

// Option replaces a fake or a setting before the app starts.
type Option func(config *app.Config, adapters *app.Adapters)

// Start runs the app on a migrated database.
func Start(ctx context.Context, config Config, logger *slog.Logger, options ...Option) (*Server, error) {
	s := &Server{Config: config, Clock: &fake.Clock{}, SMS: &fake.SMS{Logger: logger}, Pushes: &fake.Pushes{}, Mailer: &fake.Mailer{}}
	liveKitConfig, err := s.prepareLiveKit()
	if err != nil {
		return nil, err
	}
	if s.Apple, err = fake.StartAppleIssuer(ctx, s.Clock); err != nil {
		return nil, err
	}
	adapters := app.Adapters{
		SMS:     s.SMS,
		Pushes:  s.Pushes,
		Apple:   s.Apple.Client,
		Mailer:  s.Mailer,
		LiveKit: liveKitConfig,
		Stores:  s.createFakeStores(),
	}
	if config.PushGatewayURL != "" {
		adapters.Pushes = notification.PushGateway{Client: gateway.Client{URL: config.PushGatewayURL}}
	}
	for _, apply := range options {
		apply(&s.Config.App, &adapters)
	}
	if s.App, err = app.Start(ctx, s.Config.App, adapters, s.Clock, logger); err != nil {
		s.Apple.Close()
		return nil, err
	}
	s.mountRoutes()
	s.startLiveKit(ctx)
	s.Handler = allowOrigin(s.Handler, config.PreviewOrigin)
	return s, nil
}

// Close stops the app and the fakes.
func (s *Server) Close() error {
	defer s.Apple.Close()
	return errors.Join(s.App.Close(), s.stopLiveKit())
}

// allowOrigin lets the browser preview, and no other page, call the API.
func allowOrigin(next http.Handler, origin string) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Add("Vary", "Origin")
		if r.Header.Get("Origin") == origin {
			w.Header().Set("Access-Control-Allow-Origin", origin)
			if r.Method == http.MethodOptions {
				w.Header().Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
				w.Header().Set("Access-Control-Allow-Headers", r.Header.Get("Access-Control-Request-Headers"))
				w.Header().Set("Access-Control-Max-Age", "3600")
				w.WriteHeader(http.StatusNoContent)
				return
			}
		}
		next.ServeHTTP(w, r)
	})
}
