package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/apple"
	"ezwa/server/internal/database"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/jobs"
	"ezwa/server/internal/ratelimit"
)

const (
	nonceLifetime     = 10 * time.Minute
	revocationJobName = "apple-revocation"
)

var nonceLimit = ratelimit.Rule{Name: "apple-nonces", MaxCount: 300, Window: time.Minute}

func newAppleUnavailableError() error {
	return apperror.Unavailable(api.ErrorCodeAppleUnavailable, "Sign in with Apple is not configured or not reachable")
}

// CreateAppleNonce issues the nonce that binds an identity token to one sign-in.
func (s *Service) CreateAppleNonce(ctx context.Context, _ api.CreateAppleNonceRequestObject) (api.CreateAppleNonceResponseObject, error) {
	if s.apple == nil {
		return nil, newAppleUnavailableError()
	}
	if err := s.Limiter.Check(ctx, nonceLimit, httpapi.GetClientAddress(ctx)); err != nil {
		return nil, err
	}
	nonce := rand.Text()
	_, err := s.DB.Exec(ctx, `INSERT INTO apple_nonces (nonce, expires_at) VALUES ($1, $2)`, nonce, s.Clock.Now().Add(nonceLifetime))
	return api.CreateAppleNonce201JSONResponse{Nonce: nonce}, err
}

// SignInWithApple identifies the member by the token's subject, since the address may be a relay.
func (s *Service) SignInWithApple(ctx context.Context, request api.SignInWithAppleRequestObject) (api.SignInWithAppleResponseObject, error) {
	if s.apple == nil {
		return nil, newAppleUnavailableError()
	}
	subject, refreshToken, err := s.verifyAppleSignIn(ctx, *request.Body)
	if errors.Is(err, apple.ErrRefused) {
		return nil, apperror.Unauthorized(api.ErrorCodeInvalidAppleToken, "the identity token, its nonce or the authorization code is invalid")
	}
	if err != nil {
		s.Logger.ErrorContext(ctx, "Apple sign-in failed", "error", err)
		return nil, newAppleUnavailableError()
	}
	var started api.Session
	err = s.DB.Transact(ctx, func(tx *database.Tx) error {
		if started, err = s.startSession(ctx, tx, appleColumn, subject); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE users SET apple_refresh_token = $2 WHERE id = $1`, started.User.ID, refreshToken)
		return err
	})
	return api.SignInWithApple200JSONResponse(started), err
}

func (s *Service) verifyAppleSignIn(ctx context.Context, input api.AppleSignIn) (subject, refreshToken string, err error) {
	identity, err := s.apple.VerifyIdentity(ctx, input.IdentityToken)
	if err != nil {
		return "", "", err
	}
	if digest := sha256.Sum256([]byte(input.Nonce)); identity.Nonce != hex.EncodeToString(digest[:]) {
		return "", "", apple.ErrRefused
	}
	consumed, err := s.DB.Exec(ctx, `DELETE FROM apple_nonces WHERE nonce = $1 AND expires_at > $2`, input.Nonce, s.Clock.Now())
	if err != nil {
		return "", "", err
	}
	if consumed.RowsAffected() == 0 {
		return "", "", apple.ErrRefused
	}
	refreshToken, err = s.apple.ExchangeCode(ctx, input.AuthorizationCode)
	return identity.Subject, refreshToken, err
}

func (s *Service) getRevocationJob() jobs.Job {
	return jobs.Job{
		Name: revocationJobName, PendingQuery: `SELECT id FROM apple_revocations`,
		Run: s.revokeAppleToken, Timeout: time.Minute, Concurrency: 1,
	}
}

func (s *Service) revokeAppleToken(ctx context.Context, id uuid.UUID) error {
	refreshToken, err := database.QueryOne(ctx, s.DB, pgx.RowTo[string], `SELECT refresh_token FROM apple_revocations WHERE id = $1`, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := s.apple.RevokeToken(ctx, refreshToken); err != nil {
		return err
	}
	_, err = s.DB.Exec(ctx, `DELETE FROM apple_revocations WHERE id = $1`, id)
	return err
}
