package rtc

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/livekit/protocol/auth"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

const (
	tokenLifetime = 10 * time.Minute
	// sessionAttribute survives in the tokens that LiveKit refreshes, and a client cannot change it.
	sessionAttribute = "sessionId"
)

// principal is the member and the session behind a token or a participant.
type principal struct {
	userID    uuid.UUID
	sessionID uuid.UUID
}

// parsePrincipal returns the zero principal, which has no permissions, for a foreign identity.
func parsePrincipal(identity string, attributes map[string]string) principal {
	userID, userErr := uuid.Parse(identity)
	sessionID, sessionErr := uuid.Parse(attributes[sessionAttribute])
	if userErr != nil || sessionErr != nil {
		return principal{}
	}
	return principal{userID: userID, sessionID: sessionID}
}

// CreateRtcToken issues a token that by itself allows no publishing.
func (s *Service) CreateRtcToken(ctx context.Context, request api.CreateRtcTokenRequestObject) (api.CreateRtcTokenResponseObject, error) {
	channel, err := s.parseRoomName(request.Body.Channel)
	if err != nil {
		return nil, err
	}
	viewer := session.GetViewer(ctx)
	holder := principal{userID: viewer.UserID, sessionID: viewer.SessionID}
	if _, err := s.requirePermissions(ctx, channel, holder); err != nil {
		return nil, err
	}
	token, err := s.signToken(channel, holder, Permissions{CanJoin: true})
	return api.CreateRtcToken201JSONResponse{Token: token}, err
}

func (s *Service) signToken(channel realtime.Channel, holder principal, permissions Permissions) (string, error) {
	grant := &auth.VideoGrant{RoomJoin: true, Room: channel.String()}
	grant.UpdateFromPermission(permissions.toLiveKit())
	return auth.NewAccessToken(s.config.APIKey, s.config.APISecret).
		SetIdentity(holder.userID.String()).
		SetAttributes(map[string]string{sessionAttribute: holder.sessionID.String()}).
		SetVideoGrant(grant).
		SetValidFor(tokenLifetime).
		ToJWT()
}

// verifyToken reads whom a token names. Its grants may be outdated, so they are ignored.
func (s *Service) verifyToken(token string) (realtime.Channel, principal, error) {
	refusal := apperror.Unauthorized(api.ErrorCodeUnauthenticated, "access_token is missing, invalid or expired")
	verifier, err := auth.ParseAPIToken(token)
	if err != nil {
		return realtime.Channel{}, principal{}, refusal
	}
	_, grants, err := verifier.Verify(s.config.APISecret)
	if err != nil || grants.Video == nil {
		return realtime.Channel{}, principal{}, refusal
	}
	channel, err := s.parseRoomName(grants.Video.Room)
	return channel, parsePrincipal(grants.Identity, grants.Attributes), err
}

func (s *Service) requirePermissions(ctx context.Context, channel realtime.Channel, holder principal) (Permissions, error) {
	permissions, err := s.computePermissions(ctx, channel, []principal{holder})
	if err == nil && !permissions[holder].CanJoin {
		err = apperror.Forbidden(api.ErrorCodeForbidden, "user %s may not join media room %s", holder.userID, channel)
	}
	return permissions[holder], err
}

// computePermissions is the one source of permissions for tokens, the proxy, webhooks and reconciliation.
func (s *Service) computePermissions(ctx context.Context, channel realtime.Channel, principals []principal) (map[principal]Permissions, error) {
	userIDs, sessionIDs := make([]uuid.UUID, len(principals)), make([]uuid.UUID, len(principals))
	for index, holder := range principals {
		userIDs[index], sessionIDs[index] = holder.userID, holder.sessionID
	}
	scanPrincipal := func(row pgx.CollectableRow) (holder principal, err error) {
		err = row.Scan(&holder.userID, &holder.sessionID)
		return holder, err
	}
	activePrincipals, err := database.QueryRows(ctx, s.DB, scanPrincipal, `
		SELECT s.user_id, s.id FROM sessions s JOIN users u ON u.id = s.user_id
		WHERE s.id = ANY($1) AND u.status = 'active'`, sessionIDs)
	if err != nil {
		return nil, err
	}
	permissionsByUser, err := s.kinds[channel.Kind].GetPermissions(ctx, channel.ID, userIDs)
	permissions := make(map[principal]Permissions, len(activePrincipals))
	for _, holder := range activePrincipals {
		permissions[holder] = permissionsByUser[holder.userID]
	}
	return permissions, err
}
