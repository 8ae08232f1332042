package rooms

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
)

// loadRoom reads the room, its seats and its pending requests in one statement, so they are consistent.
func loadRoom(ctx context.Context, q database.Querier, roomID uuid.UUID) (*room, error) {
	var r room
	err := q.QueryRow(ctx, `
		SELECT id, version, owner_id, name, visibility, background, sound_pack, status, mode, subject,
			moderator_ids, turn, contest, closes_at,
			(SELECT json_agg(json_build_object(
					'Index', seat_index, 'UserID', user_id, 'Locked', locked, 'Muted', muted, 'SelfMuted', self_muted,
					'SocketDeadline', socket_deadline, 'MediaDeadline', media_deadline) ORDER BY seat_index)
				FROM room_seats WHERE room_id = $1),
			(SELECT json_agg(json_build_object(
					'ID', id, 'UserID', user_id, 'Kind', kind, 'Status', status, 'SeatIndex', seat_index,
					'CreatedAt', created_at) ORDER BY created_at)
				FROM seat_requests WHERE room_id = $1 AND status = 'pending')
		FROM voice_rooms WHERE id = $1`, roomID,
	).Scan(&r.ID, &r.Version, &r.OwnerID, &r.Name, &r.Visibility, &r.Background, &r.SoundPack, &r.Status, &r.Mode, &r.Subject,
		&r.ModeratorIDs, &r.Turn, &r.Contest, &r.ClosesAt, &r.Seats, &r.Requests)
	return &r, apperror.ReplaceNoRows(err, "room %s does not exist", roomID)
}

// lockRoom loads in a second statement, whose snapshot includes the commit that the lock waited for.
func lockRoom(ctx context.Context, tx *database.Tx, roomID uuid.UUID) (*room, error) {
	if _, err := tx.Exec(ctx, `SELECT FROM voice_rooms WHERE id = $1 FOR NO KEY UPDATE`, roomID); err != nil {
		return nil, err
	}
	return loadRoom(ctx, tx, roomID)
}

// saveRoom writes the room's row, and the seats and requests that differ from before.
func saveRoom(ctx context.Context, tx *database.Tx, before, after *room) error {
	var batch pgx.Batch
	batch.Queue(`
		UPDATE voice_rooms SET version = $2, background = $3, sound_pack = $4, status = $5, mode = $6, subject = $7,
			moderator_ids = $8, turn = $9, contest = $10, closes_at = $11, next_deadline = $12
		WHERE id = $1`,
		after.ID, after.Version, after.Background, after.SoundPack, after.Status, after.Mode, after.Subject,
		after.ModeratorIDs, after.Turn, after.Contest, after.ClosesAt, after.getNextDeadline())

	// Empty seats go first, so that a member who moves never holds two.
	for _, isOccupied := range []bool{false, true} {
		for _, seat := range after.Seats {
			if seat.isOccupied() != isOccupied || seat == before.Seats[seat.Index] {
				continue
			}
			batch.Queue(`
				UPDATE room_seats SET user_id = $3, locked = $4, muted = $5, self_muted = $6, socket_deadline = $7, media_deadline = $8
				WHERE room_id = $1 AND seat_index = $2`,
				after.ID, seat.Index, uuid.NullUUID{UUID: seat.UserID, Valid: isOccupied},
				seat.Locked, seat.Muted, seat.SelfMuted, seat.SocketDeadline, seat.MediaDeadline)
		}
	}
	for _, request := range after.Requests {
		if !slices.Contains(before.Requests, request) {
			batch.Queue(`
				INSERT INTO seat_requests (id, room_id, user_id, kind, status, seat_index, created_at)
				VALUES ($1, $2, $3, $4, $5, $6, $7)
				ON CONFLICT (id) DO UPDATE SET status = excluded.status, seat_index = excluded.seat_index`,
				request.ID, after.ID, request.UserID, request.Kind, request.Status, request.SeatIndex, request.CreatedAt)
		}
	}

	err := tx.SendBatch(ctx, &batch).Close()
	if database.IsUniqueViolation(err) {
		return apperror.Conflict(api.ErrorCodeAlreadySeated, "the member has a seat in another room than %s", after.ID)
	}
	return err
}
