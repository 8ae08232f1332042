package live

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/realtime"
)

const stateColumns = `version, is_chat_muted, media_deadline IS NULL`

func scanState(row pgx.CollectableRow) (state api.LiveState, err error) {
	err = row.Scan(&state.Version, &state.IsChatMuted, &state.HasHostMedia)
	return state, err
}

// updateState applies assignment to a live stream for which condition holds, and publishes the new
// state. Both are SQL in which $2 is value.
func (s *Service) updateState(ctx context.Context, tx *database.Tx, streamID uuid.UUID, assignment, condition string, value any) error {
	state, err := database.QueryOne(ctx, tx, scanState, `
		UPDATE live_streams SET version = version + 1, `+assignment+`
		WHERE id = $1 AND status = 'live' AND `+condition+` RETURNING `+stateColumns, streamID, value)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.Hub.PublishOnCommit(ctx, tx, realtime.Event{Channel: getChannel(streamID), Type: "live.updated", Payload: state})
}

func (s *Service) takeSnapshot(ctx context.Context, streamID uuid.UUID) (any, error) {
	var snapshot api.LiveSnapshot
	var err error
	if snapshot.Stream, err = s.loadStream(ctx, s.DB, streamID); err != nil {
		return nil, err
	}
	snapshot.State, err = database.QueryOne(ctx, s.DB, scanState, `SELECT `+stateColumns+` FROM live_streams WHERE id = $1`, streamID)
	if err != nil {
		return nil, err
	}
	if snapshot.Ranking, err = s.loadRanking(ctx, s.DB, streamID); err != nil {
		return nil, err
	}
	snapshot.Messages, err = s.chat.GetHistory(ctx, getChannel(streamID))
	return snapshot, err
}
