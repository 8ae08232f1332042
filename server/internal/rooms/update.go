package rooms

import (
	"context"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/realtime"
)

// updateRoom is the only way in which an open room changes. It locks the room, applies change, and
// then saves the difference, announces it and updates the media permissions that it affects.
func (s *Service) updateRoom(ctx context.Context, tx *database.Tx, roomID uuid.UUID, change func(r *room) error) error {
	before, err := lockRoom(ctx, tx, roomID)
	if err != nil {
		return err
	}
	if before.Status == api.RoomStatusClosed {
		return newClosedError(roomID)
	}
	after := before.clone()
	if err := change(after); err != nil || reflect.DeepEqual(before, after) {
		return err
	}
	after.Version++
	if err := saveRoom(ctx, tx, before, after); err != nil {
		return err
	}
	if after.Status == api.RoomStatusClosed {
		return s.announceClosure(ctx, tx, roomID)
	}
	return s.announceChanges(ctx, tx, before, after)
}

// updateRoomIfOpen is updateRoom for a change that has nothing to do once the room has ended.
func (s *Service) updateRoomIfOpen(ctx context.Context, tx *database.Tx, roomID uuid.UUID, change func(r *room)) error {
	err := s.updateRoom(ctx, tx, roomID, func(r *room) error {
		change(r)
		return nil
	})
	if apperror.HasCode(err, api.ErrorCodeRoomClosed) || apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	return err
}

func (s *Service) closeRoom(ctx context.Context, tx *database.Tx, roomID uuid.UUID) error {
	return s.updateRoomIfOpen(ctx, tx, roomID, (*room).close)
}

func (s *Service) announceClosure(ctx context.Context, tx *database.Tx, roomID uuid.UUID) error {
	channel := getChannel(roomID)
	event := realtime.Event{Channel: channel, Type: "room.closed", Payload: api.ResourceReference{ID: roomID}}
	if err := s.Hub.PublishOnCommit(ctx, tx, event); err != nil {
		return err
	}
	if err := s.Hub.CloseChannel(ctx, tx, channel, api.ErrorCodeRoomClosed); err != nil {
		return err
	}
	s.media.CloseOnCommit(tx, channel)
	return nil
}

func (s *Service) announceChanges(ctx context.Context, tx *database.Tx, before, after *room) error {
	members, err := s.loadMembers(ctx, tx, before, after)
	if err != nil {
		return err
	}
	// Both views get the same version, so that only the parts that changed differ.
	oldView, newView := roomView{before, members, after.Version}, roomView{after, members, after.Version}
	channel := getChannel(after.ID)
	var events []realtime.Event
	if details := newView.presentDetails(); !reflect.DeepEqual(details, oldView.presentDetails()) {
		events = append(events, realtime.Event{Channel: channel, Type: "room.updated", Payload: details})
	}
	for index := range after.Seats {
		if seat := newView.presentSeat(index); !reflect.DeepEqual(seat, oldView.presentSeat(index)) {
			events = append(events, realtime.Event{Channel: channel, Type: "seat.updated", Payload: seat})
		}
	}
	for _, request := range after.Requests {
		if !slices.Contains(before.Requests, request) {
			events = append(events, realtime.Event{Channel: channel, Type: "seatRequest.updated", Payload: newView.presentRequest(request)})
		}
	}
	if len(events) == 0 {
		return nil
	}
	if err := s.Hub.PublishOnCommit(ctx, tx, events...); err != nil {
		return err
	}

	var changedSpeakerIDs []uuid.UUID
	for userID := range members {
		if before.canSpeak(userID) != after.canSpeak(userID) {
			changedSpeakerIDs = append(changedSpeakerIDs, userID)
		}
	}
	s.media.SyncOnCommit(tx, channel, changedSpeakerIDs...)
	if len(before.getSpeakerIDs()) != len(after.getSpeakerIDs()) {
		s.announceAudienceOnCommit(tx, after.ID, uuid.Nil)
	}
	return nil
}

func newClosedError(roomID uuid.UUID) error {
	return apperror.Conflict(api.ErrorCodeRoomClosed, "room %s is closed", roomID)
}
