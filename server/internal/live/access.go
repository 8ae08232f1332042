package live

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/gift"
	"ezwa/server/internal/member"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/session"
)

// selectRefusal returns the SQL expression for the error code that keeps userID, an SQL expression,
// out of the stream l with the host h. It is NULL for a member who may watch.
func selectRefusal(userID string) string {
	return `CASE
		WHEN NOT ` + member.IsVisible("h", userID) + ` THEN 'live_blocked'
		WHEN EXISTS (SELECT FROM live_viewers v WHERE v.stream_id = l.id AND v.user_id = ` + userID + ` AND v.is_kicked)
			THEN 'live_kicked'
	END`
}

// access is what the rules need to know about a stream.
type access struct {
	hostID      uuid.UUID
	status      api.LiveStreamStatus
	isChatMuted bool
}

// requireAccess refuses a member who may not see the stream, whether it is live or has ended.
func requireAccess(ctx context.Context, q database.Querier, streamID, userID uuid.UUID) (access, error) {
	var found access
	var refusal *api.ErrorCode
	err := q.QueryRow(ctx, `
		SELECT l.host_id, l.status, l.is_chat_muted, `+selectRefusal("$2")+`
		FROM live_streams l JOIN users h ON h.id = l.host_id WHERE l.id = $1`,
		streamID, userID).Scan(&found.hostID, &found.status, &found.isChatMuted, &refusal)
	if refusal != nil {
		return found, apperror.Forbidden(*refusal, "user %s may not watch stream %s", userID, streamID)
	}
	return found, apperror.ReplaceNoRows(err, "stream %s does not exist", streamID)
}

// requireLiveAccess is requireAccess for a stream that must not have ended.
func requireLiveAccess(ctx context.Context, q database.Querier, streamID, userID uuid.UUID) (access, error) {
	found, err := requireAccess(ctx, q, streamID, userID)
	if err == nil && found.status == api.LiveStreamStatusEnded {
		return found, apperror.Conflict(api.ErrorCodeLiveEnded, "stream %s has ended", streamID)
	}
	return found, err
}

func (s *Service) authorizeJoin(ctx context.Context, streamID uuid.UUID, _ json.RawMessage) error {
	_, err := requireLiveAccess(ctx, s.DB, streamID, session.GetUserID(ctx))
	return err
}

func (s *Service) authorizeChat(ctx context.Context, streamID, userID uuid.UUID) error {
	found, err := requireLiveAccess(ctx, s.DB, streamID, userID)
	if err == nil && found.isChatMuted && userID != found.hostID {
		return apperror.Forbidden(api.ErrorCodeLiveChatMuted, "the host has muted the chat of stream %s", streamID)
	}
	return err
}

func (s *Service) authorizeGift(ctx context.Context, target gift.Target) error {
	found, err := requireAccess(ctx, s.DB, target.ContextID, target.SenderID)
	switch {
	case err != nil:
		return err
	case found.status == api.LiveStreamStatusEnded:
		return gift.ErrContextEnded
	case target.ReceiverID != found.hostID:
		return gift.ErrInvalidReceiver
	}
	return nil
}

// expelViewer ends the subscription and the media of a member whom requireAccess now refuses.
func (s *Service) expelViewer(ctx context.Context, tx *database.Tx, streamID, userID uuid.UUID, code api.ErrorCode) error {
	s.media.SyncOnCommit(tx, getChannel(streamID), userID)
	return s.Hub.Unsubscribe(ctx, tx, getChannel(streamID), userID, code)
}

// handleBlock removes each of the two members from the other's stream.
func (s *Service) handleBlock(ctx context.Context, tx *database.Tx, block platform.Block) error {
	for hostID, viewerID := range map[uuid.UUID]uuid.UUID{block.BlockerID: block.BlockedID, block.BlockedID: block.BlockerID} {
		streamID, err := findHostedStreamID(ctx, tx, hostID)
		if err == nil && streamID != nil {
			err = s.expelViewer(ctx, tx, *streamID, viewerID, api.ErrorCodeLiveBlocked)
		}
		if err != nil {
			return err
		}
	}
	return nil
}
