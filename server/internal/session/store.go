// Package session issues and checks session tokens. A token is a JWT that names a session row, so
// deleting the row revokes it at once.
package session

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
	"ezwa/server/internal/secret"
)

const (
	idleTimeout = 180 * 24 * time.Hour
	// activityResolution limits how often a session's last-active time is written.
	activityResolution = time.Hour
)

// Store keeps sessions in PostgreSQL.
type Store struct {
	db     *database.DB
	clock  clock.Clock
	key    secret.Key
	parser *jwt.Parser
}

// NewStore returns a store whose tokens are signed with a key derived from rootKey.
func NewStore(db *database.DB, clock clock.Clock, rootKey secret.Key) *Store {
	parser := jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	return &Store{db: db, clock: clock, key: rootKey.Derive("sessions"), parser: parser}
}

// Create starts a session for userID and returns its token.
func (s *Store) Create(ctx context.Context, q database.Querier, userID uuid.UUID) (string, error) {
	sessionID := uuid.New()
	_, err := q.Exec(ctx, `INSERT INTO sessions (id, user_id, last_active_at) VALUES ($1, $2, $3)`,
		sessionID, userID, s.clock.Now())
	if err != nil {
		return "", err
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: sessionID.String()}).SignedString(s.key[:])
}

// Authenticate returns the viewer whose session token names.
func (s *Store) Authenticate(ctx context.Context, token string) (Viewer, error) {
	var claims jwt.RegisteredClaims
	if _, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.key[:], nil }); err != nil {
		return Viewer{}, apperror.Unauthorized(api.ErrorCodeUnauthenticated, "the session token is missing or invalid")
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Viewer{}, err
	}
	return s.LoadViewer(ctx, sessionID)
}

// LoadViewer returns the current role and status of a session's member.
func (s *Store) LoadViewer(ctx context.Context, sessionID uuid.UUID) (Viewer, error) {
	now := s.clock.Now()
	viewer := Viewer{SessionID: sessionID}
	var lastActiveAt time.Time
	err := s.db.QueryRow(ctx, `
		SELECT u.id, u.role, u.status, u.is_admitted, s.last_active_at
		FROM sessions s JOIN users u ON u.id = s.user_id
		WHERE s.id = $1 AND s.last_active_at > $2`, sessionID, now.Add(-idleTimeout),
	).Scan(&viewer.UserID, &viewer.Role, &viewer.Status, &viewer.IsAdmitted, &lastActiveAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return Viewer{}, apperror.Unauthorized(api.ErrorCodeUnauthenticated, "the session has ended")
	}
	if err == nil && now.Sub(lastActiveAt) > activityResolution {
		_, err = s.db.Exec(ctx, `UPDATE sessions SET last_active_at = $2 WHERE id = $1`, sessionID, now)
	}
	return viewer, err
}

// DeleteExpired removes the sessions that have been idle for too long.
func (s *Store) DeleteExpired(ctx context.Context) error {
	_, err := s.db.Exec(ctx, `DELETE FROM sessions WHERE last_active_at <= $1`, s.clock.Now().Add(-idleTimeout))
	return err
}
