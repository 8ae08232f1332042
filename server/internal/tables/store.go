package tables

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/games/game"
	"ezwa/server/internal/member"
)

// selectTables returns the tables, aliased t, that clauses select, with their seats.
func selectTables(ctx context.Context, q database.Querier, source, clauses string, args ...any) ([]*table, error) {
	tables, err := database.QueryRows(ctx, q, scanTable, `
		SELECT id, game, host_id, invite_code, visibility, status, bot_level, removed_user_ids, score, winner_seats,
			version, match_index, move_count, match_state, turn_starts_at, moved_at, created_at
		FROM `+source+` t WHERE invite_code IS NOT NULL AND `+clauses, args...)
	if err != nil || len(tables) == 0 {
		return tables, err
	}
	return tables, loadSeats(ctx, q, tables...)
}

func selectTable(ctx context.Context, q database.Querier, clauses string, key any) (*table, error) {
	tables, err := selectTables(ctx, q, "game_tables", clauses, key)
	if err != nil {
		return nil, err
	}
	// A table that is deleted between the two queries has no seats.
	if len(tables) == 0 || len(tables[0].seats) == 0 {
		return nil, apperror.NotFound("no open table matches %v", key)
	}
	return tables[0], nil
}

func scanTable(row pgx.CollectableRow) (*table, error) {
	var t table
	var matchState []byte
	err := row.Scan(&t.id, &t.game, &t.hostID, &t.inviteCode, &t.visibility, &t.status, &t.botLevel, &t.removedUserIDs,
		&t.score, &t.winnerSeats, &t.version, &t.matchIndex, &t.moveCount, &matchState, &t.turnStartsAt, &t.movedAt, &t.createdAt)
	if err == nil && matchState != nil {
		t.match, err = engines[t.game].LoadMatch(matchState, game.NewSecureRandom())
	}
	return &t, err
}

func loadSeats(ctx context.Context, q database.Querier, tables ...*table) error {
	tablesByID, tableIDs := map[uuid.UUID]*table{}, []uuid.UUID{}
	for _, t := range tables {
		t.seats, tablesByID[t.id], tableIDs = nil, t, append(tableIDs, t.id)
	}
	rows, err := q.Query(ctx, `
		SELECT s.table_id, s.user_id, `+member.Select("u")+`, s.is_bot, s.disconnected_at, s.is_microphone_on,
			s.win_count, s.is_ready_for_rematch
		FROM game_seats s LEFT JOIN users u ON u.id = s.user_id
		WHERE s.table_id = ANY($1) ORDER BY s.seat_index`, tableIDs)
	if err != nil {
		return err
	}
	var tableID uuid.UUID
	var s seat
	targets := []any{&tableID, &s.userID, &s.member, &s.isBot, &s.disconnectedAt, &s.isMicrophoneOn, &s.winCount, &s.isReadyForRematch}
	_, err = pgx.ForEachRow(rows, targets, func() error {
		tablesByID[tableID].seats = append(tablesByID[tableID].seats, s)
		s = seat{}
		return nil
	})
	return err
}

func writeTable(ctx context.Context, tx *database.Tx, t *table) error {
	var matchState []byte
	if t.match != nil {
		var err error
		if matchState, err = t.match.MarshalState(); err != nil {
			return err
		}
	}
	var dueAt *time.Time
	if next := t.getNextTimeout(); next != nil {
		dueAt = &next.dueAt
	}
	var batch pgx.Batch
	batch.Queue(`
		UPDATE game_tables SET host_id = $2, visibility = $3, status = $4, removed_user_ids = $5, score = $6,
			winner_seats = $7, version = $8, match_index = $9, move_count = $10, match_state = $11,
			turn_starts_at = $12, moved_at = $13, due_at = $14
		WHERE id = $1`,
		t.id, t.hostID, t.visibility, t.status, t.removedUserIDs, t.score, t.winnerSeats, t.version, t.matchIndex,
		t.moveCount, matchState, t.turnStartsAt, t.movedAt, dueAt)
	for index, s := range t.seats {
		batch.Queue(`
			UPDATE game_seats SET user_id = $3, is_bot = $4, disconnected_at = $5, is_microphone_on = $6,
				win_count = $7, is_ready_for_rematch = $8
			WHERE table_id = $1 AND seat_index = $2`,
			t.id, index, s.userID, s.isBot, s.disconnectedAt, s.isMicrophoneOn, s.winCount, s.isReadyForRematch)
	}
	return tx.SendBatch(ctx, &batch).Close()
}

// recordResult counts a finished match for each member who still has a seat.
func recordResult(ctx context.Context, tx *database.Tx, t *table) error {
	for _, userID := range t.listMemberIDs() {
		_, err := tx.Exec(ctx, `
			INSERT INTO game_records AS r (user_id, game, match_count, win_count) VALUES ($1, $2, 1, $3::boolean::integer)
			ON CONFLICT (user_id, game) DO UPDATE
			SET match_count = r.match_count + 1, win_count = r.win_count + excluded.win_count`,
			userID, t.game, slices.Contains(t.winnerSeats, t.findSeat(userID)))
		if err != nil {
			return err
		}
	}
	return nil
}
