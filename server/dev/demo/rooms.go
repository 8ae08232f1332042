package demo

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/dev/client"
)

// seatLifetime replaces the 30-second hold of a seat, since no demo member is connected.
const seatLifetime = 30 * 24 * time.Hour

type demoRoom struct {
	name       string
	subject    string
	mode       api.RoomMode
	background api.RoomBackground
	seatCount  api.RoomInputSeatCount
	// speakerIndexes index Tribe.Members. The first is the owner.
	speakerIndexes []int
}

var demoRooms = []demoRoom{
	{"تحدّي الفروع", "مسابقة الشعر بين الفروع", api.RoomModeContest, api.RoomBackgroundDiriyah, 12, []int{4, 9}},
	{"ليلة القصيد", "شعر الحكمة عند الأولين", api.RoomModeDiscussion, api.RoomBackgroundDesertNight, 8, []int{5, 6, 7}},
	{"مجلس أبو مشعل", "سوالف الأولين وقصص الديرة", api.RoomModeChat, api.RoomBackgroundMajlis, 8, []int{11, 1, 3, 8, 10}},
}

func loadRooms(ctx context.Context, tribe *Tribe) error {
	deadline := tribe.Server.Clock.Now().Add(seatLifetime)
	for _, room := range demoRooms {
		created, err := client.Call[api.Room](ctx, tribe.Members[room.speakerIndexes[0]].Client, http.MethodPost, "/rooms", api.RoomInput{
			Name: room.name, Subject: &room.subject, Mode: &room.mode, Background: &room.background,
			SeatCount: room.seatCount, Visibility: api.RoomVisibilityPublic,
		})
		if err != nil {
			return err
		}
		var speakerIDs []uuid.UUID
		for _, index := range room.speakerIndexes {
			speakerIDs = append(speakerIDs, tribe.Members[index].User.ID)
		}
		_, err = tribe.Server.Platform.DB.Exec(ctx, `
			WITH kept_open AS (UPDATE voice_rooms SET closes_at = NULL, next_deadline = $3 WHERE id = $1)
			UPDATE room_seats s SET user_id = speaker.id, self_muted = true, media_deadline = $3
			FROM unnest($2::uuid[]) WITH ORDINALITY AS speaker (id, position)
			WHERE s.room_id = $1 AND s.seat_index = speaker.position - 1`, created.ID, speakerIDs, deadline)
		if err != nil {
			return err
		}
	}
	return nil
}
