package session

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

// Viewer is the member who makes a request.
type Viewer struct {
	UserID     uuid.UUID
	SessionID  uuid.UUID
	Role       api.Role
	Status     api.UserStatus
	IsAdmitted bool
}

type viewerKey struct{}

// WithViewer returns a context whose requests act as viewer.
func WithViewer(ctx context.Context, viewer Viewer) context.Context {
	return context.WithValue(ctx, viewerKey{}, viewer)
}

// GetViewer returns the request's member, or the zero Viewer on a public route or in a job.
func GetViewer(ctx context.Context) Viewer {
	viewer, _ := ctx.Value(viewerKey{}).(Viewer)
	return viewer
}

// GetUserID returns the id of the request's member.
func GetUserID(ctx context.Context) uuid.UUID {
	return GetViewer(ctx).UserID
}

// IsAdmin reports whether the viewer has the admin role.
func (v Viewer) IsAdmin() bool {
	return v.Role == api.RoleAdmin
}

// RequireActive refuses a viewer who is banned, awaits admission or has no profile.
func (v Viewer) RequireActive() error {
	switch v.Status {
	case api.UserStatusActive:
		return nil
	case api.UserStatusIncomplete:
		return apperror.Forbidden(api.ErrorCodeProfileIncomplete, "user %s has no display name", v.UserID)
	case api.UserStatusPending:
		return apperror.Forbidden(api.ErrorCodeMembershipPending, "user %s awaits admission", v.UserID)
	default:
		return apperror.Forbidden(api.ErrorCodeAccountBanned, "user %s is banned", v.UserID)
	}
}
