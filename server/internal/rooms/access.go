package rooms

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/rtc"
	"ezwa/server/internal/session"
)

// selectRefusal returns the SQL expression for the error code that keeps userID, an SQL expression,
// out of the room r with the owner o. It is NULL for a member who may enter while the room is open.
func selectRefusal(userID string) string {
	membership := `SELECT FROM room_members m WHERE m.room_id = r.id AND m.user_id = ` + userID
	return `CASE
		WHEN r.owner_id = ` + userID + ` THEN NULL
		WHEN NOT ` + member.IsVisible("o", userID) + ` THEN 'room_blocked'
		WHEN EXISTS (` + membership + ` AND m.is_kicked) THEN 'room_kicked'
		WHEN r.visibility = 'private' AND NOT EXISTS (` + membership + ` AND m.is_invited) THEN 'room_invite_required'
	END`
}

// requireAccess returns the reason why userID may not be in the room, if there is one.
func requireAccess(ctx context.Context, q database.Querier, roomID, userID uuid.UUID) error {
	var status api.RoomStatus
	var refusal *api.ErrorCode
	err := q.QueryRow(ctx, `
		SELECT r.status, `+selectRefusal("$2")+` FROM voice_rooms r JOIN users o ON o.id = r.owner_id WHERE r.id = $1`,
		roomID, userID).Scan(&status, &refusal)
	switch {
	case err != nil:
		return apperror.ReplaceNoRows(err, "room %s does not exist", roomID)
	case status == api.RoomStatusClosed:
		return newClosedError(roomID)
	case refusal != nil:
		return apperror.Forbidden(*refusal, "user %s may not enter room %s", userID, roomID)
	}
	return nil
}

func (s *Service) authorizeJoin(ctx context.Context, roomID uuid.UUID, _ json.RawMessage) error {
	return requireAccess(ctx, s.DB, roomID, session.GetUserID(ctx))
}

func (s *Service) getMediaPermissions(ctx context.Context, roomID uuid.UUID, userIDs []uuid.UUID) (map[uuid.UUID]rtc.Permissions, error) {
	permissions := map[uuid.UUID]rtc.Permissions{}
	admittedIDs, err := database.QueryRows(ctx, s.DB, pgx.RowTo[uuid.UUID], `
		SELECT candidate.id FROM unnest($2::uuid[]) AS candidate (id), voice_rooms r JOIN users o ON o.id = r.owner_id
		WHERE r.id = $1 AND r.status = 'open' AND `+selectRefusal("candidate.id")+` IS NULL`, roomID, userIDs)
	if err != nil || len(admittedIDs) == 0 {
		return permissions, err
	}
	r, err := loadRoom(ctx, s.DB, roomID)
	if err != nil {
		return nil, err
	}
	for _, userID := range admittedIDs {
		permissions[userID] = rtc.Permissions{CanJoin: true, CanPublishAudio: r.canSpeak(userID)}
	}
	return permissions, nil
}

func requirePresence(ctx context.Context, q database.Querier, roomID, userID uuid.UUID) error {
	isPresent, err := database.QueryOne(ctx, q, pgx.RowTo[bool],
		`SELECT EXISTS (SELECT FROM channel_presence WHERE channel_id = $1 AND user_id = $2)`, roomID, userID)
	if err == nil && !isPresent {
		return apperror.Conflict(api.ErrorCodeRoomMemberAbsent, "user %s is not in room %s", userID, roomID)
	}
	return err
}

// expelMember takes away the seat, the role, the subscription and the audio of a member whom
// requireAccess now refuses.
func (s *Service) expelMember(ctx context.Context, tx *database.Tx, roomID, userID uuid.UUID, code api.ErrorCode) error {
	err := s.updateRoomIfOpen(ctx, tx, roomID, func(r *room) {
		r.removeModerator(userID)
		r.withdrawMember(userID, s.Clock.Now())
	})
	if err != nil {
		return err
	}
	if err := s.Hub.Unsubscribe(ctx, tx, getChannel(roomID), userID, code); err != nil {
		return err
	}
	s.media.SyncOnCommit(tx, getChannel(roomID), userID)
	return nil
}

func (s *Service) kickMember(ctx context.Context, tx *database.Tx, roomID, actorID, targetID uuid.UUID) error {
	r, err := lockRoom(ctx, tx, roomID)
	if err != nil {
		return err
	}
	if err := r.requireAuthorityOver(actorID, targetID); err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO room_members (room_id, user_id, is_kicked) SELECT $1, id, true FROM users WHERE id = $2
		ON CONFLICT (room_id, user_id) DO UPDATE SET is_kicked = true`, roomID, targetID)
	if err != nil {
		return err
	}
	return s.expelMember(ctx, tx, roomID, targetID, api.ErrorCodeRoomKicked)
}

// handleBlock removes each of the two members from the other's rooms.
func (s *Service) handleBlock(ctx context.Context, tx *database.Tx, block platform.Block) error {
	for ownerID, guestID := range map[uuid.UUID]uuid.UUID{block.BlockerID: block.BlockedID, block.BlockedID: block.BlockerID} {
		err := forEachRoom(ctx, tx, `SELECT id FROM voice_rooms WHERE owner_id = $1 AND status = 'open'`, ownerID,
			func(roomID uuid.UUID) error { return s.expelMember(ctx, tx, roomID, guestID, api.ErrorCodeRoomBlocked) })
		if err != nil {
			return err
		}
	}
	return nil
}

// removeFromAllRooms closes the rooms of a banned or deleted member, and frees their seat at once.
func (s *Service) removeFromAllRooms(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	err := forEachRoom(ctx, tx, `SELECT id FROM voice_rooms WHERE owner_id = $1 AND status = 'open'`, userID,
		func(roomID uuid.UUID) error { return s.closeRoom(ctx, tx, roomID) })
	if err != nil {
		return err
	}
	return forEachRoom(ctx, tx, `
		SELECT room_id FROM room_seats WHERE user_id = $1
		UNION SELECT room_id FROM seat_requests WHERE user_id = $1 AND status = 'pending'`, userID,
		func(roomID uuid.UUID) error { return s.expelMember(ctx, tx, roomID, userID, api.ErrorCodeForbidden) })
}

func (s *Service) eraseMember(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := s.removeFromAllRooms(ctx, tx, userID); err != nil {
		return err
	}
	return database.ExecAll(ctx, tx, []string{
		`DELETE FROM voice_rooms WHERE owner_id = $1`,
		`DELETE FROM room_members WHERE user_id = $1`,
		`DELETE FROM seat_requests WHERE user_id = $1`,
		`DELETE FROM contest_votes WHERE voter_id = $1`,
	}, userID)
}

// forEachRoom calls handle with each room id that query selects for userID.
func forEachRoom(ctx context.Context, tx *database.Tx, query string, userID uuid.UUID, handle func(roomID uuid.UUID) error) error {
	roomIDs, err := database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], query, userID)
	if err != nil {
		return err
	}
	for _, roomID := range roomIDs {
		if err := handle(roomID); err != nil {
			return err
		}
	}
	return nil
}
