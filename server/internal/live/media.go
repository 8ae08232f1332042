package live

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/database"
	"ezwa/server/internal/rtc"
)

func (s *Service) getMediaPermissions(ctx context.Context, streamID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]rtc.Permissions, error) {
	type admission struct {
		UserID uuid.UUID
		IsHost bool
	}
	admissions, err := database.QueryRows(ctx, s.DB, pgx.RowToStructByPos[admission], `
		SELECT candidate.id, candidate.id = l.host_id
		FROM unnest($2::uuid[]) AS candidate (id), live_streams l JOIN users h ON h.id = l.host_id
		WHERE l.id = $1 AND l.status = 'live' AND `+selectRefusal("candidate.id")+` IS NULL`, streamID, userIDs)
	permissions := make(map[uuid.UUID]rtc.Permissions, len(admissions))
	for _, admitted := range admissions {
		permissions[admitted.UserID] = rtc.Permissions{CanJoin: true, CanPublishAudio: admitted.IsHost, CanPublishVideo: admitted.IsHost}
	}
	return permissions, err
}

// recordHostMedia clears the media deadline while the host publishes, and otherwise sets it once.
// An outage of the media server counts as no media, because viewers receive none.
func (s *Service) recordHostMedia(ctx context.Context, streamID uuid.UUID, presence rtc.Presence) error {
	// Only the host has the permission to publish.
	deadline := new(s.Clock.Now().Add(mediaTimeout))
	for _, participant := range presence.Participants {
		if participant.IsPublishingVideo || participant.IsPublishingAudio {
			deadline = nil
		}
	}
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		return s.updateState(ctx, tx, streamID, `media_deadline = $2`, `(media_deadline IS NULL) <> ($2::timestamptz IS NULL)`, deadline)
	})
}

func (s *Service) listLiveIDs(ctx context.Context) ([]uuid.UUID, error) {
	return database.QueryRows(ctx, s.DB, pgx.RowTo[uuid.UUID], `SELECT id FROM live_streams WHERE status = 'live'`)
}
