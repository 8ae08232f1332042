package rooms

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

const (
	maxNameLength    = 40
	maxSubjectLength = 140
)

var createLimit = ratelimit.Rule{Name: "room-create", MaxCount: 30, Window: time.Hour}

// selectRoomsSQL selects the rooms r that the viewer $1 may see, for scanRoom.
var selectRoomsSQL = `
	SELECT r.id, ` + member.Select("o") + `, r.name, r.visibility, r.seat_count, r.background, r.sound_pack, r.mode,
		r.subject, r.status, r.listener_count, r.created_at,
		CASE WHEN r.visibility = 'public' OR r.owner_id = $1 OR $1 = ANY(r.moderator_ids) THEN r.invite_code END,
		ARRAY(SELECT ` + member.Select("u") + ` FROM room_seats s JOIN users u ON u.id = s.user_id
			WHERE s.room_id = r.id AND ` + member.IsVisible("u", "$1") + ` ORDER BY s.seat_index)
	FROM voice_rooms r JOIN users o ON o.id = r.owner_id
	WHERE ` + selectRefusal("$1") + ` IS NULL`

func (s *Service) scanRoom(row pgx.CollectableRow) (api.Room, error) {
	var found api.Room
	var owner member.Row
	var speakers []member.Row
	err := row.Scan(&found.ID, &owner, &found.Name, &found.Visibility, &found.SeatCount, &found.Background, &found.SoundPack,
		&found.Mode, &found.Subject, &found.Status, &found.ListenerCount, &found.CreatedAt, &found.InviteCode, &speakers)
	found.OwnerID, found.Owner, found.Speakers = owner.ID, s.Members.Present(owner), make([]api.Member, len(speakers))
	for index, speaker := range speakers {
		found.Speakers[index] = s.Members.Present(speaker)
	}
	return found, err
}

func (s *Service) getVisibleRoom(ctx context.Context, roomID uuid.UUID) (api.Room, error) {
	found, err := database.QueryOne(ctx, s.DB, s.scanRoom, selectRoomsSQL+` AND r.id = $2`, session.GetUserID(ctx), roomID)
	return found, apperror.ReplaceNoRows(err, "room %s does not exist", roomID)
}

// GetRoom returns an open or closed room.
func (s *Service) GetRoom(ctx context.Context, request api.GetRoomRequestObject) (api.GetRoomResponseObject, error) {
	found, err := s.getVisibleRoom(ctx, request.ID)
	return api.GetRoom200JSONResponse(found), err
}

// ListRooms lists open rooms. A private room appears only among the member's own.
func (s *Service) ListRooms(ctx context.Context, request api.ListRoomsRequestObject) (api.ListRoomsResponseObject, error) {
	scope := `r.visibility = 'public'`
	if getValueOr(request.Params.Mine, false) {
		scope = `(r.visibility = 'private' OR r.owner_id = $1 OR $1 = ANY(r.moderator_ids))`
	}
	getKey := func(found api.Room) page.TimeKey { return page.TimeKey{Time: found.CreatedAt, ID: found.ID} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.Room, error) {
		return database.QueryRows(ctx, s.DB, s.scanRoom, selectRoomsSQL+` AND r.status = 'open' AND `+scope+`
			AND ($2::text IS NULL OR r.mode = $2) AND (r.created_at, r.id) < ($3, $4)
			ORDER BY r.created_at DESC, r.id DESC LIMIT $5`,
			session.GetUserID(ctx), request.Params.Mode, key.Time, key.ID, page.QueryLimit)
	})
	return api.ListRooms200JSONResponse(result), err
}

// CreateRoom opens a room whose owner counts as absent until they join.
func (s *Service) CreateRoom(ctx context.Context, request api.CreateRoomRequestObject) (api.CreateRoomResponseObject, error) {
	input, ownerID := request.Body, session.GetUserID(ctx)
	var form text.Form
	form.CleanLine("name", &input.Name, 1, maxNameLength)
	form.CleanParagraphs("subject", input.Subject, 0, maxSubjectLength)
	if err := wordfilter.Validate(ctx, s.DB, &form); err != nil {
		return nil, err
	}
	roomID, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		if err := s.Limiter.Check(ctx, createLimit, ownerID); err != nil {
			return err
		}
		now := s.Clock.Now()
		_, err := tx.Exec(ctx, `
			WITH created AS (
				INSERT INTO voice_rooms (id, owner_id, name, visibility, seat_count, background, sound_pack, mode, subject,
					invite_code, created_at, closes_at, next_deadline)
				VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $12) RETURNING id, seat_count)
			INSERT INTO room_seats (room_id, seat_index) SELECT id, generate_series(0, seat_count - 1) FROM created`,
			id, ownerID, input.Name, input.Visibility, int(input.SeatCount),
			getValueOr(input.Background, api.RoomBackgroundDesertNight), getValueOr(input.SoundPack, api.RoomSoundPackHeritage),
			getValueOr(input.Mode, api.RoomModeChat), getValueOr(input.Subject, ""),
			generateInviteCode(), now, now.Add(ownerAbsenceTimeout))
		return err
	})
	if err != nil {
		return nil, err
	}
	created, err := s.getVisibleRoom(ctx, roomID)
	return api.CreateRoom201JSONResponse(created), err
}

func (s *Service) loadReportedRoom(ctx context.Context, roomID uuid.UUID) (platform.ReportedContent, error) {
	found, err := s.getVisibleRoom(ctx, roomID)
	return platform.ReportedContent{AuthorID: found.OwnerID, Text: strings.TrimSpace(found.Name + "\n" + found.Subject)}, err
}

func getValueOr[T any](optional *T, fallback T) T {
	if optional == nil {
		return fallback
	}
	return *optional
}
