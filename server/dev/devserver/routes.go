package devserver

import (
	"cmp"
	"context"
	"encoding/json"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/dev/fake"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/text"
)

// SessionRequest describes a new member who has completed profile setup.
type SessionRequest struct {
	DisplayName string   `json:"displayName"`
	Role        api.Role `json:"role,omitempty"`
	Coins       int      `json:"coins,omitempty"`
	IsPlus      bool     `json:"isPlus,omitempty"`
}

type clockRequest struct {
	AdvanceSeconds float64 `json:"advanceSeconds"`
}

type appleRequest struct {
	Subject string `json:"subject"`
	Nonce   string `json:"nonce"`
}

func (s *Server) mountRoutes() {
	s.mountRoute("GET /dev/otp", s.getLastCode)
	s.mountRoute("GET /dev/pushes", func(*http.Request) (any, error) { return map[string]any{"items": s.Pushes.List()}, nil })
	s.mountRoute("POST /dev/sessions", decodeBody(s.CreateSession))
	s.mountRoute("POST /dev/clock", decodeBody(func(ctx context.Context, request clockRequest) (map[string]time.Time, error) {
		err := s.AdvanceClock(ctx, time.Duration(request.AdvanceSeconds*float64(time.Second)))
		return map[string]time.Time{"now": s.Clock.Now()}, err
	}))
	s.mountRoute("POST /dev/apple-authorizations", decodeBody(func(_ context.Context, request appleRequest) (api.AppleSignIn, error) {
		return s.Apple.Authorize(request.Subject, fake.BundleID, request.Nonce)
	}))
}

// mountRoute answers loopback clients only, and no web page other than the preview.
func (s *Server) mountRoute(pattern string, handle func(r *http.Request) (any, error)) {
	s.Platform.Router.MountRoute(pattern, func(w http.ResponseWriter, r *http.Request) error {
		peer, err := netip.ParseAddrPort(r.RemoteAddr)
		if origin := r.Header.Get("Origin"); err != nil || !peer.Addr().IsLoopback() || (origin != "" && origin != s.Config.PreviewOrigin) {
			return apperror.Forbidden(api.ErrorCodeForbidden, "/dev routes answer only loopback clients and the preview")
		}
		response, err := handle(r)
		if err != nil {
			return err
		}
		w.Header().Set("Content-Type", "application/json")
		return json.NewEncoder(w).Encode(response)
	})
}

func decodeBody[Request, Response any](handle func(context.Context, Request) (Response, error)) func(*http.Request) (any, error) {
	return func(r *http.Request) (any, error) {
		var request Request
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
			return nil, apperror.BadRequest("decode the request body: %v", err)
		}
		return handle(r.Context(), request)
	}
}

func (s *Server) getLastCode(r *http.Request) (any, error) {
	// An unescaped plus sign in a query string arrives as a space.
	phone := "+" + strings.TrimLeft(r.URL.Query().Get("phone"), "+ ")
	code := s.SMS.GetLastCode(phone)
	if code == "" {
		return nil, apperror.NotFound("no code was sent to %s", phone)
	}
	return map[string]string{"code": code}, nil
}

// AdvanceClock returns after the deadlines that fell due have run.
func (s *Server) AdvanceClock(ctx context.Context, duration time.Duration) error {
	if duration < 0 {
		return apperror.BadRequest("advanceSeconds is %v; the clock only moves forward", duration.Seconds())
	}
	s.Clock.Advance(duration)
	return s.Platform.Deadlines.RunDue(ctx)
}

// CreateSession creates a member and signs them in.
func (s *Server) CreateSession(ctx context.Context, request SessionRequest) (api.Session, error) {
	var form text.Form
	form.CleanLine("displayName", &request.DisplayName, 2, 30)
	if err := form.Err(); err != nil {
		return api.Session{}, err
	}
	role := cmp.Or(request.Role, api.RoleMember)
	if !role.Valid() {
		return api.Session{}, apperror.BadRequest("role %q is neither member nor admin", role)
	}
	db, userID := s.Platform.DB, uuid.New()
	_, err := db.Exec(ctx, `
		INSERT INTO users (id, display_name, role, created_at, terms_accepted_at, plus_expires_at)
		VALUES ($1, $2, $3, $4, $4, CASE WHEN $5 THEN $4::timestamptz + interval '30 days' END)`,
		userID, request.DisplayName, role, s.Clock.Now(), request.IsPlus)
	if err != nil {
		return api.Session{}, err
	}
	if err := s.grantCoins(ctx, userID, request.Coins); err != nil {
		return api.Session{}, err
	}
	token, err := s.Platform.Sessions.Create(ctx, db, userID)
	if err != nil {
		return api.Session{}, err
	}
	user, err := s.Features.LoadUser(ctx, db, userID)
	return api.Session{Token: token, User: user}, err
}
