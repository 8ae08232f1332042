package rooms

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/database"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/rtc"
)

func (s *Service) handleArrival(ctx context.Context, tx *database.Tx, roomID, userID uuid.UUID) error {
	s.announceAudienceOnCommit(tx, roomID, userID)
	return s.updateRoomIfInvolved(ctx, tx, roomID, userID, func(r *room) { r.recordArrival(userID) })
}

func (s *Service) handleDeparture(ctx context.Context, tx *database.Tx, departure realtime.Departure) error {
	s.announceAudienceOnCommit(tx, departure.ChannelID, uuid.Nil)
	return s.updateRoomIfInvolved(ctx, tx, departure.ChannelID, departure.UserID,
		func(r *room) { r.recordDeparture(departure, s.Clock.Now()) })
}

// updateRoomIfInvolved skips a plain listener, so that a crowd never queues for the room's lock.
func (s *Service) updateRoomIfInvolved(ctx context.Context, tx *database.Tx, roomID, userID uuid.UUID, change func(r *room)) error {
	isInvolved, err := database.QueryOne(ctx, tx, pgx.RowTo[bool], `
		SELECT EXISTS (SELECT FROM voice_rooms WHERE id = $1 AND owner_id = $2)
			OR EXISTS (SELECT FROM room_seats WHERE room_id = $1 AND user_id = $2)
			OR EXISTS (SELECT FROM seat_requests WHERE room_id = $1 AND user_id = $2 AND status = 'pending')`, roomID, userID)
	if err != nil || !isInvolved {
		return err
	}
	return s.updateRoomIfOpen(ctx, tx, roomID, change)
}

func (s *Service) handleMediaPresence(ctx context.Context, roomID uuid.UUID, presence rtc.Presence) error {
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		return s.updateRoomIfOpen(ctx, tx, roomID, func(r *room) { r.recordMediaPresence(presence, s.Clock.Now()) })
	})
}

func (s *Service) listRoomsWithSpeakers(ctx context.Context) ([]uuid.UUID, error) {
	return database.QueryRows(ctx, s.DB, pgx.RowTo[uuid.UUID], `SELECT DISTINCT room_id FROM room_seats WHERE user_id IS NOT NULL`)
}

func (s *Service) handleDeadline(ctx context.Context, tx *database.Tx, roomID uuid.UUID) error {
	return s.updateRoomIfOpen(ctx, tx, roomID, func(r *room) { r.applyDeadlines(s.Clock.Now()) })
}

// releaseHeldSeat frees a seat that another room holds for the member's lost connection, since they
// have evidently moved on. A seat that they are using stays theirs.
func (s *Service) releaseHeldSeat(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	return forEachRoom(ctx, tx, `SELECT room_id FROM room_seats WHERE user_id = $1 AND socket_deadline IS NOT NULL`, userID,
		func(roomID uuid.UUID) error {
			return s.updateRoomIfOpen(ctx, tx, roomID, func(r *room) { r.freeSeat(userID, s.Clock.Now()) })
		})
}
