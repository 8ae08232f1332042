// Package account signs members in and out, and keeps their own profile.
package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/apple"
	"ezwa/server/internal/database"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/session"
)

// Config limits where and how often sign-in codes are sent.
type Config struct {
	AllowedCountries    []string `env:"OTP_COUNTRIES" envDefault:"SA,KW,AE,QA,BH,OM"`
	HourlySendsByClient int      `env:"OTP_HOURLY_SENDS_PER_ADDRESS" envDefault:"100"`
}

// Service handles the /auth and /me routes.
type Service struct {
	*platform.Platform
	config Config
	sms    SMSSender
	// apple is nil when Sign in with Apple is not configured.
	apple *apple.Client
}

// identityColumn is the users column that a sign-in method proves.
type identityColumn string

const (
	phoneColumn identityColumn = "phone"
	appleColumn identityColumn = "apple_subject"
)

// NewService registers the feature's jobs and schedules.
func NewService(p *platform.Platform, config Config, sms SMSSender, appleClient *apple.Client) *Service {
	s := &Service{Platform: p, config: config, sms: sms, apple: appleClient}
	p.Deadlines.Schedule("delete expired sign-in records", "@hourly", s.deleteExpiredRecords)
	if appleClient != nil {
		p.Jobs.Register(s.getRevocationJob())
	}
	return s
}

// startSession signs in the member with the given identity, and creates their account on first use.
func (s *Service) startSession(ctx context.Context, tx *database.Tx, column identityColumn, identity string) (api.Session, error) {
	wasBanned, err := database.QueryOne(ctx, tx, pgx.RowTo[bool],
		`SELECT EXISTS (SELECT FROM banned_identities WHERE digest = $1)`, s.digestIdentity(identity))
	if err != nil {
		return api.Session{}, err
	}
	if wasBanned {
		return api.Session{}, apperror.Forbidden(api.ErrorCodeAccountBanned, "this identity belonged to a banned account")
	}
	name := string(column)
	user, err := database.QueryOne(ctx, tx, s.scanUser, `
		INSERT INTO users (`+name+`, is_admitted, created_at) VALUES ($1, $2, $3)
		ON CONFLICT (`+name+`) DO UPDATE SET `+name+` = $1
		RETURNING `+userColumns, identity, s.Config.MembershipMode == api.TribeMembershipModeOpen, s.Clock.Now())
	if err != nil {
		return api.Session{}, err
	}
	token, err := s.Sessions.Create(ctx, tx, user.ID)
	return api.Session{Token: token, User: user}, err
}

func (s *Service) digestIdentity(identity string) []byte {
	return s.Secret.Derive("banned identities").Sign(identity)
}

// SignOut revokes the viewer's session. Its push token goes with it.
func (s *Service) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	viewer := session.GetViewer(ctx)
	return api.SignOut204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, viewer.SessionID); err != nil {
			return err
		}
		if err := s.OnSignOut.Run(ctx, tx, viewer.UserID); err != nil {
			return err
		}
		return s.Hub.DisconnectSession(ctx, tx, viewer.UserID, viewer.SessionID)
	})
}

func (s *Service) deleteExpiredRecords(ctx context.Context) error {
	return database.ExecAll(ctx, s.DB, []string{
		`DELETE FROM otp_codes WHERE expires_at <= $1`,
		`DELETE FROM apple_nonces WHERE expires_at <= $1`,
		`DELETE FROM otp_events WHERE created_at <= $1::timestamptz - interval '1 hour'`,
	}, s.Clock.Now())
}

// RequireAnotherAdmin refuses a change that would take userID's role and leave the tribe without an admin.
func RequireAnotherAdmin(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := tx.Lock(ctx, "admin roles"); err != nil {
		return err
	}
	isLastAdmin, err := database.QueryOne(ctx, tx, pgx.RowTo[bool], `
		SELECT NOT EXISTS (SELECT FROM users WHERE role = 'admin' AND status = 'active' AND id <> $1)
		FROM users WHERE id = $1 AND role = 'admin'`, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if isLastAdmin {
		return apperror.Conflict(api.ErrorCodeLastAdmin, "user %s is the only admin", userID)
	}
	return err
}
