package forum

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/account"
	"ezwa/server/internal/database"
	"ezwa/server/internal/page"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/reputation"
	"ezwa/server/internal/session"
)

var pointsByReason = map[api.ReputationReason]int{
	api.ReputationReasonTopicCreated:    2,
	api.ReputationReasonReplyCreated:    1,
	api.ReputationReasonUpvoteReceived:  1,
	api.ReputationReasonUpvoteWithdrawn: -1,
}

func (s *Service) recordPoints(ctx context.Context, tx *database.Tx, userID uuid.UUID, reason api.ReputationReason, contentID uuid.UUID) error {
	err := reputation.Record(ctx, tx, reputation.Event{
		UserID: userID, Reason: string(reason), Points: pointsByReason[reason], SourceID: contentID, CreatedAt: s.Clock.Now(),
	})
	if err != nil {
		return err
	}
	return s.Hub.PublishOnCommit(ctx, tx, account.NewChangedEvent(userID))
}

// reversePoints takes back all that the deleted content earned.
func (s *Service) reversePoints(ctx context.Context, tx *database.Tx, contentIDs ...uuid.UUID) error {
	userIDs, err := reputation.Reverse(ctx, tx, contentIDs, string(api.ReputationReasonContentDeleted), s.Clock.Now())
	if err != nil {
		return err
	}
	events := make([]realtime.Event, len(userIDs))
	for index, userID := range userIDs {
		events[index] = account.NewChangedEvent(userID)
	}
	return s.Hub.PublishOnCommit(ctx, tx, events...)
}

// ListReputationEvents returns a page of the viewer's own history.
func (s *Service) ListReputationEvents(ctx context.Context, request api.ListReputationEventsRequestObject) (api.ListReputationEventsResponseObject, error) {
	getKey := func(event api.ReputationEvent) page.TimeKey { return page.TimeKey{Time: event.CreatedAt, ID: event.ID} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.ReputationEvent, error) {
		return database.QueryRows(ctx, s.DB, pgx.RowToStructByName[api.ReputationEvent], `
			SELECT e.id, e.reason, e.points, e.created_at, source.topic_id, source.topic_title, r.id AS reply_id
			FROM reputation_events e
			LEFT JOIN replies r ON r.id = e.source_id
			LEFT JOIN LATERAL (
				SELECT t.id AS topic_id, t.title AS topic_title `+topicTables+`
				WHERE t.id = coalesce(r.topic_id, e.source_id) AND `+isAuthorVisible+` LIMIT 1
			) source ON true
			WHERE e.user_id = $1 AND (e.created_at, e.id) < ($2, $3) ORDER BY e.created_at DESC, e.id DESC LIMIT $4`,
			session.GetUserID(ctx), key.Time, key.ID, page.QueryLimit)
	})
	return api.ListReputationEvents200JSONResponse(result), err
}
