// Package reputation keeps each member's reputation equal to the sum of their reputation events.
package reputation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ezwa/server/internal/database"
)

// Event is one change of a member's reputation. Points are taken back by an opposite event.
type Event struct {
	UserID uuid.UUID
	Reason string
	Points int
	// SourceID is the content that earned or cost the points.
	SourceID  uuid.UUID
	CreatedAt time.Time
}

// Record stores event and applies its points.
func Record(ctx context.Context, tx *database.Tx, event Event) error {
	_, err := tx.Exec(ctx, `
		WITH recorded AS (
			INSERT INTO reputation_events (user_id, reason, points, source_id, created_at) VALUES ($1, $2, $3, $4, $5))
		UPDATE users SET reputation = reputation + $3 WHERE id = $1`,
		event.UserID, event.Reason, event.Points, event.SourceID, event.CreatedAt)
	return err
}
