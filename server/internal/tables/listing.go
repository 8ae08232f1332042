package tables

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/session"
)

// ListOpenTables lists the public lobbies that the viewer could join.
func (s *Service) ListOpenTables(ctx context.Context, request api.ListOpenTablesRequestObject) (api.ListOpenTablesResponseObject, error) {
	getKey := func(t *table) page.TimeKey { return page.TimeKey{Time: t.createdAt, ID: t.id} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]*table, error) {
		// Sorting before the seats are checked lets a page stop early.
		const openTables = `(SELECT * FROM game_tables WHERE status = 'waiting' AND visibility = 'public' ORDER BY created_at DESC, id DESC OFFSET 0)`
		return selectTables(ctx, s.DB, openTables, `
			(created_at, id) < ($2, $3) AND $1 <> ALL (removed_user_ids)
			AND (SELECT bool_or(user_id IS NULL AND NOT is_bot) AND bool_and(user_id IS DISTINCT FROM $1)
				FROM game_seats WHERE table_id = t.id)
			AND NOT `+hasHiddenMember("t.id", "$1")+`
			ORDER BY created_at DESC, id DESC LIMIT $4`, session.GetUserID(ctx), key.Time, key.ID, page.QueryLimit)
	})
	items := make([]api.GameTable, len(result.Items))
	for index, t := range result.Items {
		items[index] = s.presentTable(t)
	}
	return api.ListOpenTables200JSONResponse{Items: items, NextCursor: result.NextCursor}, err
}

// GetMyTable returns the table at which the viewer has a seat, if any.
func (s *Service) GetMyTable(ctx context.Context, _ api.GetMyTableRequestObject) (api.GetMyTableResponseObject, error) {
	t, err := selectTable(ctx, s.DB, `id = (SELECT table_id FROM game_seats WHERE user_id = $1)`, session.GetUserID(ctx))
	if err != nil {
		return api.GetMyTable200JSONResponse{}, ignoreNotFound(err)
	}
	return api.GetMyTable200JSONResponse{Table: new(s.presentTable(t))}, nil
}

func (s *Service) getTable(ctx context.Context, tableID uuid.UUID) (api.GameTable, error) {
	t, err := selectTable(ctx, s.DB, `id = $1`, tableID)
	if err != nil {
		return api.GameTable{}, err
	}
	return s.presentTable(t), nil
}

// ListGameRecords returns a member's matches and wins by game. A hidden member has none.
func (s *Service) ListGameRecords(ctx context.Context, request api.ListGameRecordsRequestObject) (api.ListGameRecordsResponseObject, error) {
	records, err := database.QueryRows(ctx, s.DB, pgx.RowToStructByName[api.GameRecord], `
		SELECT r.game, r.match_count, r.win_count FROM game_records r JOIN users u ON u.id = r.user_id
		WHERE r.user_id = $2 AND `+member.IsVisible("u", "$1")+` ORDER BY r.game`, session.GetUserID(ctx), request.ID)
	return api.ListGameRecords200JSONResponse{Items: records}, err
}
