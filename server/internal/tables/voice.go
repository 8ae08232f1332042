package tables

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/database"
	"ezwa/server/internal/rtc"
)

// getVoicePermissions lets every seated member talk. Muting is each player's own choice, so the app applies it.
func (s *Service) getVoicePermissions(ctx context.Context, tableID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]rtc.Permissions, error) {
	seatedIDs, err := database.QueryRows(ctx, s.DB, pgx.RowTo[uuid.UUID],
		`SELECT user_id FROM game_seats WHERE table_id = $1 AND user_id = ANY($2)`, tableID, userIDs)
	permissions := map[uuid.UUID]rtc.Permissions{}
	for _, userID := range seatedIDs {
		permissions[userID] = rtc.Permissions{CanJoin: true, CanPublishAudio: true}
	}
	return permissions, err
}
