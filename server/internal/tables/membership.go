package tables

import (
	"context"
	"crypto/rand"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/member"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
)

// inviteCodeLength gives 40 bits, which seatingLimit puts out of reach of guessing.
const inviteCodeLength = 8

var seatingLimit = ratelimit.Rule{Name: "table seating", MaxCount: 30, Window: time.Minute}

// CreateTable seats the viewer as the host of a new table.
func (s *Service) CreateTable(ctx context.Context, request api.CreateTableRequestObject) (api.CreateTableResponseObject, error) {
	userID := session.GetUserID(ctx)
	if err := s.Limiter.Check(ctx, seatingLimit, userID); err != nil {
		return nil, err
	}
	tableID, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, tableID uuid.UUID) error {
		if err := s.leaveCurrentTable(ctx, tx, userID); err != nil {
			return err
		}
		if err := s.insertTable(ctx, tx, tableID, userID, request.Body.Game, request.Body.BotLevel); err != nil {
			return err
		}
		return s.updateTable(ctx, tx, tableID, func(t *table, now time.Time) error { return t.open(*request.Body, now) })
	})
	if err != nil {
		return nil, err
	}
	created, err := s.getTable(ctx, tableID)
	return api.CreateTable201JSONResponse(created), err
}

func (s *Service) insertTable(ctx context.Context, tx *database.Tx, tableID, hostID uuid.UUID, game api.TableGame, botLevel *api.GameBotLevel) error {
	_, err := tx.Exec(ctx, `
		WITH created AS (
			INSERT INTO game_tables (id, game, host_id, invite_code, status, bot_level, created_at)
			VALUES ($1, $2, $3, $4, 'waiting', coalesce($5, 'hard'), $6))
		INSERT INTO game_seats (table_id, seat_index) SELECT $1, generate_series(0, $7::integer - 1)`,
		tableID, game, hostID, rand.Text()[:inviteCodeLength], botLevel, s.Clock.Now(), engines[game].GetSeatCount())
	return err
}

// open seats the host of a new table. A table is public unless input says otherwise or it starts with bots.
func (t *table) open(input api.GameTableInput, now time.Time) error {
	if err := t.seatMember(t.hostID, now); err != nil {
		return err
	}
	if input.StartsWithBots != nil && *input.StartsWithBots {
		for index := range t.seats {
			t.seats[index].isBot = !t.seats[index].hasMember()
		}
		return t.startMatch(now)
	}
	t.visibility = api.GameTableVisibilityPublic
	if input.Visibility != nil {
		t.visibility = *input.Visibility
	}
	return nil
}

// JoinTable seats the viewer at the table of an invite code. Joining one's own table changes nothing.
func (s *Service) JoinTable(ctx context.Context, request api.JoinTableRequestObject) (api.JoinTableResponseObject, error) {
	userID := session.GetUserID(ctx)
	if err := s.Limiter.Check(ctx, seatingLimit, userID); err != nil {
		return nil, err
	}
	invited, err := selectTable(ctx, s.DB, `invite_code = $1`, strings.ToUpper(request.Body.InviteCode))
	if err != nil {
		return nil, err
	}
	if err := s.DB.Transact(ctx, func(tx *database.Tx) error { return s.takeSeat(ctx, tx, invited.id, userID) }); err != nil {
		return nil, err
	}
	joined, err := s.getTable(ctx, invited.id)
	return api.JoinTable200JSONResponse(joined), err
}

func (s *Service) takeSeat(ctx context.Context, tx *database.Tx, tableID, userID uuid.UUID) error {
	currentTableID, err := lockCurrentTableID(ctx, tx, userID)
	if err != nil || currentTableID == tableID {
		return err
	}
	if err := s.leaveCurrentTable(ctx, tx, userID); err != nil {
		return err
	}
	return s.updateTable(ctx, tx, tableID, func(t *table, now time.Time) error {
		isBlocked, err := database.QueryOne(ctx, tx, pgx.RowTo[bool], `SELECT `+hasHiddenMember("$1", "$2"), tableID, userID)
		if err != nil {
			return err
		}
		if isBlocked {
			return apperror.Forbidden(api.ErrorCodeTableBlocked, "a block stands between user %s and a player of table %s", userID, tableID)
		}
		return t.seatMember(userID, now)
	})
}

// hasHiddenMember returns the SQL predicate that holds when the viewer may not see a player of the table.
func hasHiddenMember(tableID, viewerID string) string {
	return `EXISTS (SELECT FROM game_seats s JOIN users u ON u.id = s.user_id
		WHERE s.table_id = ` + tableID + ` AND NOT ` + member.IsVisible("u", viewerID) + `)`
}

// LeaveTable gives up the viewer's seat, if they have one.
func (s *Service) LeaveTable(ctx context.Context, _ api.LeaveTableRequestObject) (api.LeaveTableResponseObject, error) {
	err := s.DB.Transact(ctx, func(tx *database.Tx) error { return s.leaveCurrentTable(ctx, tx, session.GetUserID(ctx)) })
	return api.LeaveTable204Response{}, err
}

// lockCurrentTableID serialises the seating of userID, and returns their table's id or uuid.Nil.
func lockCurrentTableID(ctx context.Context, tx *database.Tx, userID uuid.UUID) (uuid.UUID, error) {
	if err := tx.Lock(ctx, "game seat:"+userID.String()); err != nil {
		return uuid.Nil, err
	}
	return database.QueryOne(ctx, tx, pgx.RowTo[uuid.UUID],
		`SELECT coalesce((SELECT table_id FROM game_seats WHERE user_id = $1), $2)`, userID, uuid.Nil)
}

func (s *Service) leaveCurrentTable(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	tableID, err := lockCurrentTableID(ctx, tx, userID)
	if err != nil || tableID == uuid.Nil {
		return err
	}
	return ignoreNotFound(s.updateSeat(ctx, tx, tableID, userID, func(t *table, seatIndex int, _ time.Time) error {
		t.vacateSeat(seatIndex)
		return nil
	}))
}

// removeBlockedGuest unseats a member whom the host of their table has blocked.
func (s *Service) removeBlockedGuest(ctx context.Context, tx *database.Tx, block platform.Block) error {
	isGuest, err := database.QueryOne(ctx, tx, pgx.RowTo[bool], `
		SELECT EXISTS (SELECT FROM game_seats s JOIN game_tables t ON t.id = s.table_id WHERE s.user_id = $1 AND t.host_id = $2)`,
		block.BlockedID, block.BlockerID)
	if err != nil || !isGuest {
		return err
	}
	return s.leaveCurrentTable(ctx, tx, block.BlockedID)
}

func (s *Service) eraseMember(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := s.leaveCurrentTable(ctx, tx, userID); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `DELETE FROM game_records WHERE user_id = $1`, userID)
	return err
}
