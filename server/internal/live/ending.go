package live

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/session"
)

// EndLiveStream ends the host's own stream, or any stream for an admin, across a block too.
func (s *Service) EndLiveStream(ctx context.Context, request api.EndLiveStreamRequestObject) (api.EndLiveStreamResponseObject, error) {
	actor := session.GetViewer(ctx)
	return api.EndLiveStream204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		stream, err := s.loadStream(ctx, tx, request.ID)
		switch {
		case err != nil:
			return err
		case stream.HostID == actor.UserID:
			return s.endStream(ctx, tx, stream.ID, api.LiveEndReasonHost)
		case !actor.IsAdmin():
			return apperror.Forbidden(api.ErrorCodeForbidden, "only the host or an admin may end stream %s", stream.ID)
		case stream.Status == api.LiveStreamStatusEnded:
			return nil
		}
		if err := s.Audit.Record(ctx, tx, api.AuditActionLiveEnded, stream.ID, stream.Title); err != nil {
			return err
		}
		return s.takeDownStream(ctx, tx, stream.ID)
	})
}

// endStream does nothing to a stream that has ended or does not exist.
func (s *Service) endStream(ctx context.Context, tx *database.Tx, streamID uuid.UUID, reason api.LiveEndReason) error {
	result, err := tx.Exec(ctx, `
		UPDATE live_streams SET status = 'ended', ended_at = $2, end_reason = $3, media_deadline = NULL, viewer_count = 0
		WHERE id = $1 AND status = 'live'`, streamID, s.Clock.Now(), reason)
	if err != nil || result.RowsAffected() == 0 {
		return err
	}
	if err := s.Hub.CloseChannel(ctx, tx, getChannel(streamID), api.ErrorCodeLiveEnded); err != nil {
		return err
	}
	s.media.CloseOnCommit(tx, getChannel(streamID))
	return s.publishListChange(ctx, tx, streamID)
}

func (s *Service) endAfterMediaTimeout(ctx context.Context, tx *database.Tx, streamID uuid.UUID) error {
	return s.endStream(ctx, tx, streamID, api.LiveEndReasonMediaTimeout)
}

func (s *Service) takeDownStream(ctx context.Context, tx *database.Tx, streamID uuid.UUID) error {
	if err := notification.Withdraw(ctx, tx, streamID); err != nil {
		return err
	}
	return s.endStream(ctx, tx, streamID, api.LiveEndReasonModeration)
}

// findHostedStreamID returns nil for a member who is not live.
func findHostedStreamID(ctx context.Context, q database.Querier, hostID uuid.UUID) (*uuid.UUID, error) {
	return database.QueryOne(ctx, q, pgx.RowTo[*uuid.UUID],
		`SELECT (SELECT id FROM live_streams WHERE host_id = $1 AND status = 'live')`, hostID)
}

func (s *Service) endHostedStream(ctx context.Context, tx *database.Tx, hostID uuid.UUID, reason api.LiveEndReason) error {
	streamID, err := findHostedStreamID(ctx, tx, hostID)
	if err != nil || streamID == nil {
		return err
	}
	return s.endStream(ctx, tx, *streamID, reason)
}

func (s *Service) endBannedHostStream(ctx context.Context, tx *database.Tx, hostID uuid.UUID) error {
	return s.endHostedStream(ctx, tx, hostID, api.LiveEndReasonModeration)
}

// eraseMember keeps the member's live_supporters rows, which repeat the ledger and carry hosts' totals.
func (s *Service) eraseMember(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := s.endHostedStream(ctx, tx, userID, api.LiveEndReasonHost); err != nil {
		return err
	}
	return database.ExecAll(ctx, tx, []string{
		`DELETE FROM notifications WHERE target_id IN (SELECT id FROM live_streams WHERE host_id = $1)`,
		`DELETE FROM live_streams WHERE host_id = $1`,
		`DELETE FROM live_viewers WHERE user_id = $1`,
	}, userID)
}

// GetLiveSummary returns the totals of a stream, up to now if it is still live.
func (s *Service) GetLiveSummary(ctx context.Context, request api.GetLiveSummaryRequestObject) (api.GetLiveSummaryResponseObject, error) {
	stream, err := s.getVisibleStream(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	endedAt := s.Clock.Now()
	if stream.EndedAt != nil {
		endedAt = *stream.EndedAt
	}
	summary := api.GetLiveSummary200JSONResponse{Stream: stream, DurationSeconds: int(endedAt.Sub(stream.StartedAt).Seconds())}
	err = s.DB.QueryRow(ctx, `SELECT count(*) FROM live_viewers WHERE stream_id = $1`, stream.ID).Scan(&summary.TotalViewerCount)
	if err != nil {
		return nil, err
	}
	summary.Ranking, err = s.loadRanking(ctx, s.DB, stream.ID)
	return summary, err
}
