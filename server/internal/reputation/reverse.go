package reputation

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/database"
)

// Reverse takes back the net points of sourceIDs with one event for each member, and returns the
// ids of those members.
func Reverse(ctx context.Context, tx *database.Tx, sourceIDs []uuid.UUID, reason string, now time.Time) ([]uuid.UUID, error) {
	// The reversal gets a source id of its own, because it may cover many sources.
	return database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
		WITH recorded AS (
			INSERT INTO reputation_events (user_id, reason, points, source_id, created_at)
			SELECT user_id, $2, -sum(points), gen_random_uuid(), $3 FROM reputation_events
			WHERE source_id = ANY($1) GROUP BY user_id HAVING sum(points) <> 0
			RETURNING user_id, points)
		UPDATE users SET reputation = reputation + recorded.points FROM recorded WHERE users.id = recorded.user_id
		RETURNING users.id`, sourceIDs, reason, now)
}
