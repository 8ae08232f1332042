package rooms

import (
	"context"
	"crypto/rand"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
)

// inviteCodeLength gives 60 bits in base 32.
const inviteCodeLength = 12

var redeemLimit = ratelimit.Rule{Name: "room-invite", MaxCount: 30, Window: 10 * time.Minute}

func generateInviteCode() string {
	return rand.Text()[:inviteCodeLength]
}

// RedeemRoomInviteCode admits the member to the room, unless they were kicked or blocked.
func (s *Service) RedeemRoomInviteCode(ctx context.Context, request api.RedeemRoomInviteCodeRequestObject) (api.RedeemRoomInviteCodeResponseObject, error) {
	userID := session.GetUserID(ctx)
	if err := s.Limiter.Check(ctx, redeemLimit, userID); err != nil {
		return nil, err
	}
	var roomID uuid.UUID
	err := s.DB.Transact(ctx, func(tx *database.Tx) error {
		err := tx.QueryRow(ctx, `
			INSERT INTO room_members (room_id, user_id, is_invited) SELECT id, $2, true FROM voice_rooms WHERE invite_code = $1
			ON CONFLICT (room_id, user_id) DO UPDATE SET is_invited = true RETURNING room_id`,
			strings.ToUpper(request.Body.InviteCode), userID).Scan(&roomID)
		if errors.Is(err, pgx.ErrNoRows) {
			return apperror.New(http.StatusNotFound, api.ErrorCodeRoomInviteInvalid, "inviteCode belongs to no room")
		}
		if err != nil {
			return err
		}
		return requireAccess(ctx, tx, roomID, userID)
	})
	if err != nil {
		return nil, err
	}
	admitted, err := s.getVisibleRoom(ctx, roomID)
	return api.RedeemRoomInviteCode200JSONResponse(admitted), err
}

// ResetRoomInviteCode also withdraws the admission of everyone who is not in the room, except its
// moderators and speakers whose seats are being held.
func (s *Service) ResetRoomInviteCode(ctx context.Context, request api.ResetRoomInviteCodeRequestObject) (api.ResetRoomInviteCodeResponseObject, error) {
	err := s.DB.Transact(ctx, func(tx *database.Tx) error {
		r, err := lockRoom(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := r.requireOwner(session.GetUserID(ctx)); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			WITH reset AS (UPDATE voice_rooms SET invite_code = $2 WHERE id = $1)
			UPDATE room_members m SET is_invited = false
			WHERE room_id = $1 AND user_id <> ALL($3)
				AND NOT EXISTS (SELECT FROM channel_presence p WHERE p.channel_id = $1 AND p.user_id = m.user_id)`,
			r.ID, generateInviteCode(), append(r.ModeratorIDs, r.getSpeakerIDs()...))
		return err
	})
	if err != nil {
		return nil, err
	}
	updated, err := s.getVisibleRoom(ctx, request.ID)
	return api.ResetRoomInviteCode200JSONResponse(updated), err
}
