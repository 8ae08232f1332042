package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/phone"
	"ezwa/server/internal/text"
)

const (
	codeLifetime   = 5 * time.Minute
	resendCooldown = time.Minute
)

// otpLimit allows maxCount events in any window.
type otpLimit struct {
	maxCount int
	window   time.Duration
}

// otpAction is a counted action and the code of its refusal.
type otpAction struct {
	name string
	code api.ErrorCode
}

var (
	sendAction   = otpAction{name: "send", code: api.ErrorCodeOtpSendLimit}
	verifyAction = otpAction{name: "verify", code: api.ErrorCodeOtpAttemptsExceeded}

	cooldownLimit   = otpLimit{maxCount: 1, window: resendCooldown}
	numberSendLimit = otpLimit{maxCount: 5, window: time.Hour}
	attemptLimit    = otpLimit{maxCount: 5, window: 10 * time.Minute}
)

// SendOtp replaces the number's code. It never reads users, so it cannot reveal who is a member.
func (s *Service) SendOtp(ctx context.Context, request api.SendOtpRequestObject) (api.SendOtpResponseObject, error) {
	number, err := phone.ParseMobile("phone", request.Body.Phone)
	if err != nil {
		return nil, err
	}
	if !slices.Contains(s.config.AllowedCountries, number.Region) {
		return nil, apperror.Invalid("phone", api.ErrorCodePhoneCountryNotAllowed, "country %s is not in OTP_COUNTRIES", number.Region)
	}
	code, err := generateCode()
	if err != nil {
		return nil, err
	}
	if err := s.DB.Transact(ctx, func(tx *database.Tx) error { return s.storeCode(ctx, tx, number.E164, code) }); err != nil {
		return nil, err
	}
	if err := s.sms.SendCode(ctx, number.E164, code); err != nil {
		s.Logger.ErrorContext(ctx, "sign-in code not sent", "error", err)
		return nil, apperror.Unavailable(api.ErrorCodeSmsUnavailable, "the SMS gateway did not accept the message")
	}
	return api.SendOtp200JSONResponse{Phone: number.E164, ResendAfterSeconds: int(resendCooldown.Seconds())}, nil
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	return fmt.Sprintf("%06d", value), err
}

func (s *Service) storeCode(ctx context.Context, tx *database.Tx, number, code string) error {
	if err := s.countEvent(ctx, tx, sendAction, number, numberSendLimit, cooldownLimit); err != nil {
		return err
	}
	addressLimit := otpLimit{maxCount: s.config.HourlySendsByClient, window: time.Hour}
	if err := s.countEvent(ctx, tx, sendAction, httpapi.GetClientAddress(ctx).String(), addressLimit); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO otp_codes (phone, code_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (phone) DO UPDATE SET code_hash = $2, expires_at = $3`,
		number, s.hashCode(number, code), s.Clock.Now().Add(codeLifetime))
	return err
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed in moments.
func (s *Service) hashCode(number, code string) []byte {
	return s.Secret.Derive("sign-in codes").Sign(number + ":" + code)
}

// countEvent records one action by subject unless that would exceed a limit. The lock makes
// concurrent requests count one by one.
func (s *Service) countEvent(ctx context.Context, tx *database.Tx, action otpAction, subject string, limits ...otpLimit) error {
	if err := tx.Lock(ctx, "otp:"+subject); err != nil {
		return err
	}
	now := s.Clock.Now()
	for _, limit := range limits {
		oldestCounted, err := database.QueryOne(ctx, tx, pgx.RowTo[time.Time], `
			SELECT created_at FROM otp_events WHERE subject = $1 AND action = $2 AND created_at > $3
			ORDER BY created_at DESC OFFSET $4 LIMIT 1`, subject, action.name, now.Add(-limit.window), limit.maxCount-1)
		if err == nil {
			return apperror.TooManyRequests(action.code, oldestCounted.Add(limit.window).Sub(now),
				"%s is limited to %d in %s", action.name, limit.maxCount, limit.window)
		}
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
	}
	_, err := tx.Exec(ctx, `INSERT INTO otp_events (action, subject, created_at) VALUES ($1, $2, $3)`, action.name, subject, now)
	return err
}

// VerifyOtp exchanges a code for a session.
func (s *Service) VerifyOtp(ctx context.Context, request api.VerifyOtpRequestObject) (api.VerifyOtpResponseObject, error) {
	started, err := s.SignInWithCode(ctx, request.Body.Phone, request.Body.Code)
	return api.VerifyOtp200JSONResponse(started), err
}

// SignInWithCode counts an attempt and, if typedCode is right, starts a session.
func (s *Service) SignInWithCode(ctx context.Context, typedPhone, typedCode string) (api.Session, error) {
	number, err := phone.ParseMobile("phone", typedPhone)
	if err != nil {
		return api.Session{}, err
	}
	// The attempt commits first, so that a wrong code stays counted.
	err = s.DB.Transact(ctx, func(tx *database.Tx) error { return s.countEvent(ctx, tx, verifyAction, number.E164, attemptLimit) })
	if err != nil {
		return api.Session{}, err
	}
	var started api.Session
	err = s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := s.consumeCode(ctx, tx, number.E164, extractDigits(typedCode)); err != nil {
			return err
		}
		started, err = s.startSession(ctx, tx, phoneColumn, number.E164)
		return err
	})
	return started, err
}

func extractDigits(typed string) string {
	return strings.Join(strings.FieldsFunc(text.ToASCIIDigits(typed), func(character rune) bool { return !unicode.IsDigit(character) }), "")
}

func (s *Service) consumeCode(ctx context.Context, tx *database.Tx, number, code string) error {
	consumed, err := tx.Exec(ctx, `DELETE FROM otp_codes WHERE phone = $1 AND code_hash = $2 AND expires_at > $3`,
		number, s.hashCode(number, code), s.Clock.Now())
	if err != nil {
		return err
	}
	if consumed.RowsAffected() == 0 {
		return apperror.Unauthorized(api.ErrorCodeInvalidOtp, "the code is wrong, used or expired")
	}
	_, err = tx.Exec(ctx, `DELETE FROM otp_events WHERE subject = $1 AND action = $2`, number, verifyAction.name)
	return err
}
