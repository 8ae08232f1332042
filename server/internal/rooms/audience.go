package rooms

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

// audienceLimit keeps a crowd's arrival from costing one broadcast a member. The scheduled count
// covers what it drops.
var audienceLimit = ratelimit.Rule{Name: "room-audience", MaxCount: 8, Window: 2 * time.Second}

// isListenerSQL holds for a channel_presence row p whose member has no seat in that room.
const isListenerSQL = `NOT EXISTS (SELECT FROM room_seats s WHERE s.room_id = p.channel_id AND s.user_id = p.user_id)`

// announceAudienceOnCommit publishes the listener count and, unless it is uuid.Nil, the newcomer.
func (s *Service) announceAudienceOnCommit(tx *database.Tx, roomID, newcomerID uuid.UUID) {
	tx.AfterCommit(func(ctx context.Context) {
		if s.Limiter.Check(ctx, audienceLimit, roomID) != nil {
			return
		}
		err := s.publishListenerCounts(ctx, `r.id = $1`, roomID)
		if err == nil && newcomerID != uuid.Nil {
			err = s.publishNewcomer(ctx, roomID, newcomerID)
		}
		if err != nil {
			s.Logger.WarnContext(ctx, "audience not announced", "roomId", roomID, "error", err)
		}
	})
}

func (s *Service) publishNewcomer(ctx context.Context, roomID, userID uuid.UUID) error {
	newcomer, err := s.Members.Get(ctx, s.DB, userID)
	if err != nil {
		return err
	}
	return s.Hub.Publish(ctx, realtime.Event{
		Channel: getChannel(roomID), Type: "room.memberJoined", Payload: newcomer, AuthorID: userID, IsTransient: true,
	})
}

func (s *Service) updateListenerCounts(ctx context.Context) error {
	return s.publishListenerCounts(ctx, `true`)
}

// publishListenerCounts stores and publishes each count that has changed, among the open rooms r
// for which condition holds.
func (s *Service) publishListenerCounts(ctx context.Context, condition string, args ...any) error {
	scanEvent := func(row pgx.CollectableRow) (realtime.Event, error) {
		var roomID uuid.UUID
		var audience api.RoomAudience
		err := row.Scan(&roomID, &audience.ListenerCount)
		return realtime.Event{Channel: getChannel(roomID), Type: "room.audience", Payload: audience}, err
	}
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		events, err := database.QueryRows(ctx, tx, scanEvent, `
			WITH counted AS (
				SELECT r.id, (SELECT count(DISTINCT p.user_id) FROM channel_presence p
					WHERE p.channel_id = r.id AND `+isListenerSQL+`) AS listener_count
				FROM voice_rooms r WHERE r.status = 'open' AND `+condition+`)
			UPDATE voice_rooms r SET listener_count = counted.listener_count FROM counted
			WHERE r.id = counted.id AND r.listener_count <> counted.listener_count
			RETURNING r.id, r.listener_count`, args...)
		if err != nil || len(events) == 0 {
			return err
		}
		// Publishing under the row lock keeps the counts in order, so they need no version.
		return s.Hub.Publish(ctx, events...)
	})
}

// ListRoomListeners lists the members who are in the room without a seat.
func (s *Service) ListRoomListeners(ctx context.Context, request api.ListRoomListenersRequestObject) (api.ListRoomListenersResponseObject, error) {
	viewerID := session.GetUserID(ctx)
	if err := requireAccess(ctx, s.DB, request.ID, viewerID); err != nil {
		return nil, err
	}
	getKey := func(listener api.Member) uuid.UUID { return listener.ID }
	result, err := page.Load(request.Params.Cursor, uuid.Nil, getKey, func(lastID uuid.UUID) ([]api.Member, error) {
		return database.QueryRows(ctx, s.DB, s.Members.Scan, `
			SELECT DISTINCT ON (p.user_id) `+member.Select("u")+`
			FROM channel_presence p JOIN users u ON u.id = p.user_id
			WHERE p.channel_id = $2 AND p.user_id > $3 AND `+isListenerSQL+` AND `+member.IsVisible("u", "$1")+`
			ORDER BY p.user_id LIMIT $4`, viewerID, request.ID, lastID, page.QueryLimit)
	})
	return api.ListRoomListeners200JSONResponse(result), err
}
