package rooms

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/gift"
)

// authorizeGift lets anyone who may enter the room give to its owner or to a seated member.
func (s *Service) authorizeGift(ctx context.Context, target gift.Target) error {
	var status api.RoomStatus
	var refusal *api.ErrorCode
	var canReceive bool
	err := s.DB.QueryRow(ctx, `
		SELECT r.status, `+selectRefusal("$2")+`,
			r.owner_id = $3 OR EXISTS (SELECT FROM room_seats WHERE room_id = $1 AND user_id = $3)
		FROM voice_rooms r JOIN users o ON o.id = r.owner_id WHERE r.id = $1`,
		target.ContextID, target.SenderID, target.ReceiverID).Scan(&status, &refusal, &canReceive)
	switch {
	case err != nil:
		return apperror.ReplaceNoRows(err, "room %s does not exist", target.ContextID)
	case status == api.RoomStatusClosed:
		return gift.ErrContextEnded
	case refusal != nil:
		return apperror.Forbidden(*refusal, "user %s may not enter room %s", target.SenderID, target.ContextID)
	case !canReceive:
		return gift.ErrInvalidReceiver
	}
	return nil
}

// sumGiftCoins sums on demand, because a stored total would make every gift wait for the previous one.
func (s *Service) sumGiftCoins(ctx context.Context, roomID uuid.UUID) (coinsByUser map[string]int, err error) {
	err = s.DB.QueryRow(ctx, `
		SELECT coalesce(json_object_agg(receiver_id, coins), '{}')
		FROM (SELECT receiver_id, sum(coins) AS coins FROM gift_sends WHERE context_id = $1 GROUP BY receiver_id) totals`,
		roomID).Scan(&coinsByUser)
	return coinsByUser, err
}
