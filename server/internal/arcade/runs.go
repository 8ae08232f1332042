package arcade

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
)

// maxPointsPerSecond is the rate at which both engines add eaten points to a score:
// MAX_POINTS_PER_STEP times STEPS_PER_SECOND in src/screens/arcade/engine/arena.ts.
const maxPointsPerSecond = 240

var runLimit = ratelimit.Rule{Name: "arcade_runs", MaxCount: 600, Window: time.Hour}

// CreateArcadeRun stores a run and raises the member's best score of the week in which it ended.
func (s *Service) CreateArcadeRun(ctx context.Context, request api.CreateArcadeRunRequestObject) (api.CreateArcadeRunResponseObject, error) {
	userID, run := session.GetUserID(ctx), *request.Body
	if maxScore := run.DurationMs * maxPointsPerSecond / 1000; run.Score > maxScore {
		return nil, apperror.Invalid("score", api.ErrorCodeImpossibleScore,
			"score %d exceeds the maximum of %d for durationMs %d", run.Score, maxScore, run.DurationMs)
	}
	if err := s.Limiter.Check(ctx, runLimit, userID); err != nil {
		return nil, err
	}
	if now := s.Clock.Now(); run.EndedAt.After(now) {
		run.EndedAt = now
	}
	id, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		return s.insertRun(ctx, tx, id, userID, run)
	})
	return api.CreateArcadeRun201JSONResponse{ID: id}, err
}

func (s *Service) insertRun(ctx context.Context, tx *database.Tx, id, userID uuid.UUID, run api.ArcadeRunInput) error {
	startedAt := run.EndedAt.Add(-time.Duration(run.DurationMs) * time.Millisecond)
	_, err := tx.Exec(ctx, `
		INSERT INTO game_tables (id, game, host_id, status, score, created_at, moved_at)
		VALUES ($1, $2, $3, 'finished', $4, $5, $6)`,
		id, run.Game, userID, []int{run.Score}, startedAt, run.EndedAt)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO arcade_weekly_bests AS best (user_id, game, week_start, score, achieved_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (user_id, game, week_start) DO UPDATE SET score = excluded.score, achieved_at = excluded.achieved_at
		WHERE excluded.score > best.score`,
		userID, run.Game, s.getWeekStart(run.EndedAt), run.Score, run.EndedAt)
	return err
}
