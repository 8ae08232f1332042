package live

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

var (
	hostCommandLimit = ratelimit.Rule{Name: "live-command", MaxCount: 50, Window: 10 * time.Second}
	memberLikeLimit  = ratelimit.Rule{Name: "live-like", MaxCount: 30, Window: 10 * time.Second}
	// streamLikeLimit drops the likes that a screen could not show anyway.
	streamLikeLimit = ratelimit.Rule{Name: "live-like-broadcast", MaxCount: 10, Window: time.Second}
)

// handleHostCommand registers a command that only the host of a live stream may send.
func handleHostCommand[P any](
	s *Service, commandType string, handle func(ctx context.Context, tx *database.Tx, streamID uuid.UUID, payload P) error,
) {
	realtime.HandleCommand(s.Hub, commandType, []string{channelKind},
		func(ctx context.Context, channel realtime.Channel, payload P) (any, error) {
			actorID := session.GetUserID(ctx)
			if err := s.Limiter.Check(ctx, hostCommandLimit, actorID); err != nil {
				return nil, err
			}
			return nil, s.DB.Transact(ctx, func(tx *database.Tx) error {
				found, err := requireLiveAccess(ctx, tx, channel.ID, actorID)
				if err != nil {
					return err
				}
				if found.hostID != actorID {
					return apperror.Forbidden(api.ErrorCodeForbidden, "only the host of stream %s may send %s", channel.ID, commandType)
				}
				return handle(ctx, tx, channel.ID, payload)
			})
		})
}

func (s *Service) muteChat(ctx context.Context, tx *database.Tx, streamID uuid.UUID, input api.LiveChatMuteInput) error {
	return s.updateState(ctx, tx, streamID, `is_chat_muted = $2`, `is_chat_muted <> $2`, input.IsChatMuted)
}

// kickViewer refuses to kick an admin, who must stay able to watch and end any stream.
func (s *Service) kickViewer(ctx context.Context, tx *database.Tx, streamID uuid.UUID, input api.LiveKickInput) error {
	var isAdmin bool
	err := tx.QueryRow(ctx, `
		UPDATE live_viewers v SET is_kicked = true FROM users u
		WHERE v.stream_id = $1 AND v.user_id = $2 AND u.id = v.user_id RETURNING u.role = 'admin'`,
		streamID, input.UserID).Scan(&isAdmin)
	if err != nil {
		return apperror.ReplaceNoRows(err, "user %s is not a viewer of stream %s", input.UserID, streamID)
	}
	if isAdmin {
		return apperror.Forbidden(api.ErrorCodeLiveAdminNotKickable, "user %s is an admin", input.UserID)
	}
	return s.expelViewer(ctx, tx, streamID, input.UserID, api.ErrorCodeLiveKicked)
}

func (s *Service) sendLikes(ctx context.Context, channel realtime.Channel, input api.LiveLikeInput) (any, error) {
	userID := session.GetUserID(ctx)
	if err := s.Limiter.Check(ctx, memberLikeLimit, userID); err != nil {
		return nil, err
	}
	if !s.canBroadcast(ctx, streamLikeLimit, channel.ID) {
		return nil, nil
	}
	return nil, s.Hub.Publish(ctx, realtime.Event{
		Channel: channel, Type: "live.liked", AuthorID: userID, IsTransient: true,
		Payload: api.LiveLikeEvent{UserID: userID, Count: input.Count},
	})
}

// canBroadcast counts one optional broadcast of the stream against rule.
func (s *Service) canBroadcast(ctx context.Context, rule ratelimit.Rule, streamID uuid.UUID) bool {
	return s.Limiter.Check(ctx, rule, streamID) == nil
}
