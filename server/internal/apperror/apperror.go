// Package apperror defines the errors that a client may see. Every other error is an internal error.
package apperror

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"ezwa/server/api"
)

// Error is a refusal with a stable code, which the contract's ErrorCode enum lists.
type Error struct {
	Status     int
	Code       api.ErrorCode
	Detail     string
	Field      string
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns a refusal with the given HTTP status.
func New(status int, code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// BadRequest refuses a request that does not follow the contract.
func BadRequest(format string, args ...any) *Error {
	return New(http.StatusBadRequest, api.ErrorCodeInvalidRequest, format, args...)
}

// Invalid refuses the value of one request field.
func Invalid(field string, code api.ErrorCode, format string, args ...any) *Error {
	refusal := New(http.StatusUnprocessableEntity, code, format, args...)
	refusal.Field = field
	return refusal
}

// Unauthorized refuses missing or wrong credentials.
func Unauthorized(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusUnauthorized, code, format, args...)
}

// Forbidden refuses an action that this member may not take.
func Forbidden(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusForbidden, code, format, args...)
}

// NotFound reports a resource that does not exist or that the member may not know of.
func NotFound(format string, args ...any) *Error {
	return New(http.StatusNotFound, api.ErrorCodeNotFound, format, args...)
}

// Conflict refuses an action that the resource's state does not allow.
func Conflict(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// TooManyRequests refuses an action until retryAfter has passed.
func TooManyRequests(code api.ErrorCode, retryAfter time.Duration, format string, args ...any) *Error {
	refusal := New(http.StatusTooManyRequests, code, format, args...)
	refusal.RetryAfter = retryAfter
	return refusal
}

// Unavailable reports that a service which the action needs cannot be reached.
func Unavailable(code api.ErrorCode, format string, args ...any) *Error {
	return New(http.StatusServiceUnavailable, code, format, args...)
}

// ReplaceNoRows turns pgx.ErrNoRows into NotFound, and returns any other err, or nil, unchanged.
func ReplaceNoRows(err error, format string, args ...any) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return NotFound(format, args...)
	}
	return err
}

// HasCode reports whether err is a refusal with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	refusal, isRefusal := errors.AsType[*Error](err)
	return isRefusal && refusal.Code == code
}

// ToProblem maps any error to what the client receives. It reveals nothing of an internal error.
func ToProblem(err error) api.Problem {
	refusal := classifyError(err)
	problem := api.Problem{
		Title:  http.StatusText(refusal.Status),
		Status: refusal.Status,
		Code:   refusal.Code,
		Detail: refusal.Detail,
	}
	if refusal.Field != "" {
		problem.Field = &refusal.Field
	}
	if refusal.RetryAfter > 0 {
		problem.RetryAfterSeconds = new(int(math.Ceil(refusal.RetryAfter.Seconds())))
	}
	return problem
}

func classifyError(err error) *Error {
	if refusal, isRefusal := errors.AsType[*Error](err); isRefusal {
		return refusal
	}
	if overflow, isOverflow := errors.AsType[*http.MaxBytesError](err); isOverflow {
		return New(http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge, "request body exceeds %d bytes", overflow.Limit)
	}
	if _, isUnreachable := errors.AsType[*pgconn.ConnectError](err); isUnreachable {
		return Unavailable(api.ErrorCodeServiceUnavailable, "the database is unreachable")
	}
	return New(http.StatusInternalServerError, api.ErrorCodeInternalError, "internal error")
}
