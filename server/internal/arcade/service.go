// Package arcade records the runs of the cell eater and snake, which are played on the phone, and
// ranks their scores.
package arcade

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
	"ezwa/server/internal/platform"
)

// Service handles /arcade and /me/arcade-bests.
type Service struct {
	*platform.Platform
}

// NewService registers the feature's hooks.
func NewService(p *platform.Platform) *Service {
	p.OnAccountDeletion.Add(eraseMember)
	return &Service{Platform: p}
}

// getWeekStart returns the date of the last Sunday at or before instant, in the tribe's time zone.
func (s *Service) getWeekStart(instant time.Time) time.Time {
	date := clock.GetDate(instant, s.TimeZone)
	return date.AddDate(0, 0, -int(date.Weekday()))
}

func eraseMember(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return database.ExecAll(ctx, tx, []string{
		`DELETE FROM game_tables WHERE host_id = $1 AND invite_code IS NULL`,
		`DELETE FROM arcade_weekly_bests WHERE user_id = $1`,
	}, userID)
}
