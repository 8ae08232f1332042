package live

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

// arrivalLimit keeps a crowd's arrival from costing one broadcast a member.
var arrivalLimit = ratelimit.Rule{Name: "live-arrival", MaxCount: 4, Window: 2 * time.Second}

// recordViewer counts and announces a member's first arrival in the stream.
func (s *Service) recordViewer(ctx context.Context, tx *database.Tx, streamID, userID uuid.UUID) error {
	result, err := tx.Exec(ctx, `
		INSERT INTO live_viewers (stream_id, user_id) SELECT id, $2 FROM live_streams WHERE id = $1 AND host_id <> $2
		ON CONFLICT DO NOTHING`, streamID, userID)
	if err != nil || result.RowsAffected() == 0 || !s.canBroadcast(ctx, arrivalLimit, streamID) {
		return err
	}
	viewer, err := s.Members.Get(ctx, tx, userID)
	if err != nil {
		return err
	}
	return s.Hub.PublishOnCommit(ctx, tx, realtime.Event{
		Channel: getChannel(streamID), Type: "live.viewerJoined", Payload: viewer, AuthorID: userID, IsTransient: true,
	})
}

// publishViewerCounts stores each count that has changed, and tells the stream and the live list.
func (s *Service) publishViewerCounts(ctx context.Context) error {
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		audiences, err := database.QueryRows(ctx, tx, pgx.RowToStructByPos[api.LiveAudience], `
			WITH counted AS (
				SELECT l.id, (SELECT count(DISTINCT p.user_id) FROM channel_presence p
					WHERE p.channel_id = l.id AND p.user_id <> l.host_id) AS viewer_count
				FROM live_streams l WHERE l.status = 'live')
			UPDATE live_streams l SET viewer_count = counted.viewer_count FROM counted
			WHERE l.id = counted.id AND l.status = 'live' AND l.viewer_count <> counted.viewer_count
			RETURNING l.id, l.viewer_count`)
		if err != nil || len(audiences) == 0 {
			return err
		}
		var events []realtime.Event
		for _, audience := range audiences {
			events = append(events,
				realtime.Event{Channel: getChannel(audience.ID), Type: "live.audience", Payload: audience},
				realtime.Event{Channel: realtime.Feed, Type: "live.audience", Payload: audience, IsTransient: true})
		}
		// Publishing under the row locks keeps the counts in order, so they need no version.
		return s.Hub.Publish(ctx, events...)
	})
}

// ListLiveViewers lists the members who are watching.
func (s *Service) ListLiveViewers(ctx context.Context, request api.ListLiveViewersRequestObject) (api.ListLiveViewersResponseObject, error) {
	userID := session.GetUserID(ctx)
	found, err := requireLiveAccess(ctx, s.DB, request.ID, userID)
	if err != nil {
		return nil, err
	}
	getKey := func(viewer api.Member) uuid.UUID { return viewer.ID }
	result, err := page.Load(request.Params.Cursor, uuid.Nil, getKey, func(lastID uuid.UUID) ([]api.Member, error) {
		return database.QueryRows(ctx, s.DB, s.Members.Scan, `
			SELECT DISTINCT ON (p.user_id) `+member.Select("u")+`
			FROM channel_presence p JOIN users u ON u.id = p.user_id
			WHERE p.channel_id = $2 AND p.user_id > $3 AND p.user_id <> $4 AND `+member.IsVisible("u", "$1")+`
			ORDER BY p.user_id LIMIT $5`, userID, request.ID, lastID, found.hostID, page.QueryLimit)
	})
	return api.ListLiveViewers200JSONResponse(result), err
}
