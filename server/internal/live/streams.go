package live

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/member"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/page"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

const maxTitleLength = 60

// createLimit also bounds the notifications that one host can cause.
var createLimit = ratelimit.Rule{Name: "live-create", MaxCount: 10, Window: time.Hour}

var startedKind = notification.Kind{
	Type: "live_started", Category: api.NotificationCategoryLive, TargetType: api.TargetTypeLive,
	ArabicTitle: "بث مباشر من {actor}", EnglishTitle: "{actor} went live",
}

// selectStreamsSQL selects the streams l with the hosts h, for scanStream.
var selectStreamsSQL = `
	SELECT l.id, ` + member.Select("h") + `, l.title, l.status, l.viewer_count, l.started_at, l.ended_at, l.end_reason
	FROM live_streams l JOIN users h ON h.id = l.host_id`

func (s *Service) scanStream(row pgx.CollectableRow) (api.LiveStream, error) {
	var stream api.LiveStream
	var host member.Row
	err := row.Scan(&stream.ID, &host, &stream.Title, &stream.Status, &stream.ViewerCount,
		&stream.StartedAt, &stream.EndedAt, &stream.EndReason)
	stream.HostID, stream.Host, stream.RtcRoomID = host.ID, s.Members.Present(host), getChannel(stream.ID).String()
	return stream, err
}

func (s *Service) loadStream(ctx context.Context, q database.Querier, streamID uuid.UUID) (api.LiveStream, error) {
	stream, err := database.QueryOne(ctx, q, s.scanStream, selectStreamsSQL+` WHERE l.id = $1`, streamID)
	return stream, apperror.ReplaceNoRows(err, "stream %s does not exist", streamID)
}

func (s *Service) getVisibleStream(ctx context.Context, streamID uuid.UUID) (api.LiveStream, error) {
	if _, err := requireAccess(ctx, s.DB, streamID, session.GetUserID(ctx)); err != nil {
		return api.LiveStream{}, err
	}
	return s.loadStream(ctx, s.DB, streamID)
}

// GetLiveStream returns a live or ended stream.
func (s *Service) GetLiveStream(ctx context.Context, request api.GetLiveStreamRequestObject) (api.GetLiveStreamResponseObject, error) {
	stream, err := s.getVisibleStream(ctx, request.ID)
	return api.GetLiveStream200JSONResponse(stream), err
}

// ListLiveStreams lists the live streams that the member may watch.
func (s *Service) ListLiveStreams(ctx context.Context, request api.ListLiveStreamsRequestObject) (api.ListLiveStreamsResponseObject, error) {
	getKey := func(stream api.LiveStream) page.TimeKey { return page.TimeKey{Time: stream.StartedAt, ID: stream.ID} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.LiveStream, error) {
		return database.QueryRows(ctx, s.DB, s.scanStream, selectStreamsSQL+`
			WHERE l.status = 'live' AND `+selectRefusal("$1")+` IS NULL AND (l.started_at, l.id) < ($2, $3)
			ORDER BY l.started_at DESC, l.id DESC LIMIT $4`, session.GetUserID(ctx), key.Time, key.ID, page.QueryLimit)
	})
	return api.ListLiveStreams200JSONResponse(result), err
}

// CreateLiveStream starts a stream, whose media timeout runs until the host publishes.
func (s *Service) CreateLiveStream(ctx context.Context, request api.CreateLiveStreamRequestObject) (api.CreateLiveStreamResponseObject, error) {
	var form text.Form
	form.CleanLine("title", &request.Body.Title, 1, maxTitleLength)
	if err := wordfilter.Validate(ctx, s.DB, &form); err != nil {
		return nil, err
	}
	streamID, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		return s.startStream(ctx, tx, id, request.Body.Title)
	})
	if err != nil {
		return nil, err
	}
	stream, err := s.loadStream(ctx, s.DB, streamID)
	return api.CreateLiveStream201JSONResponse(stream), err
}

func (s *Service) startStream(ctx context.Context, tx *database.Tx, streamID uuid.UUID, title string) error {
	hostID, now := session.GetUserID(ctx), s.Clock.Now()
	if err := s.Limiter.Check(ctx, createLimit, hostID); err != nil {
		return err
	}
	if err := tx.Lock(ctx, "live-host:"+hostID.String()); err != nil {
		return err
	}
	if err := s.endHostedStream(ctx, tx, hostID, api.LiveEndReasonHost); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `INSERT INTO live_streams (id, host_id, title, started_at, media_deadline) VALUES ($1, $2, $3, $4, $5)`,
		streamID, hostID, title, now, now.Add(mediaTimeout))
	if err != nil {
		return err
	}
	err = s.Notifier.NotifyFollowers(ctx, tx, notification.Notification{Kind: startedKind, TargetID: streamID, ActorID: &hostID, Body: title})
	if err != nil {
		return err
	}
	return s.publishListChange(ctx, tx, streamID)
}

func (s *Service) publishListChange(ctx context.Context, tx *database.Tx, streamID uuid.UUID) error {
	return s.Hub.PublishOnCommit(ctx, tx, realtime.NewChangeEvents("live.changed", streamID, realtime.Feed)...)
}

func (s *Service) loadReportedStream(ctx context.Context, streamID uuid.UUID) (platform.ReportedContent, error) {
	stream, err := s.getVisibleStream(ctx, streamID)
	return platform.ReportedContent{AuthorID: stream.HostID, Text: stream.Title}, err
}
