package rooms

import (
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

type seat struct {
	Index int
	// UserID is uuid.Nil for an empty seat.
	UserID         uuid.UUID
	Locked         bool
	Muted          bool
	SelfMuted      bool
	SocketDeadline *time.Time
	MediaDeadline  *time.Time
}

func (s seat) isOccupied() bool { return s.UserID != uuid.Nil }

func (s seat) isFree() bool { return !s.isOccupied() && !s.Locked }

func (r *room) findSeat(userID uuid.UUID) *seat {
	for index, seat := range r.Seats {
		if seat.isOccupied() && seat.UserID == userID {
			return &r.Seats[index]
		}
	}
	return nil
}

func (r *room) requireSeat(userID uuid.UUID) (*seat, error) {
	if seat := r.findSeat(userID); seat != nil {
		return seat, nil
	}
	return nil, apperror.Conflict(api.ErrorCodeNotSeated, "user %s has no seat in room %s", userID, r.ID)
}

// requireFreeSeat returns the seat at index, or the first free seat when index is nil.
func (r *room) requireFreeSeat(index *int) (*seat, error) {
	for _, seat := range r.Seats {
		if seat.isFree() && (index == nil || *index == seat.Index) {
			return &r.Seats[seat.Index], nil
		}
	}
	return nil, apperror.Conflict(api.ErrorCodeSeatUnavailable, "room %s has no such free seat", r.ID)
}

// occupySeat seats userID, or moves them with their mutes and deadlines.
func (r *room) occupySeat(userID uuid.UUID, index *int) error {
	target, err := r.requireFreeSeat(index)
	if err != nil {
		return err
	}
	occupied := seat{UserID: userID}
	if previous := r.findSeat(userID); previous != nil {
		occupied, *previous = *previous, seat{Index: previous.Index}
	}
	occupied.Index = target.Index
	*target = occupied
	r.resolveRequest(userID, api.SeatRequestStatusAccepted)
	return nil
}

// takeSeat seats a host or an invited listener, and lets a speaker change seats.
func (r *room) takeSeat(actorID uuid.UUID, index *int) error {
	if invitation := r.findRequest(actorID); invitation != nil && invitation.Kind == api.SeatRequestKindInvitation {
		if index == nil {
			index = r.getPreferredIndex(invitation)
		}
	} else if r.findSeat(actorID) == nil {
		if err := r.requireHost(actorID); err != nil {
			return err
		}
	}
	return r.occupySeat(actorID, index)
}

// freeSeat does nothing when userID has no seat.
func (r *room) freeSeat(userID uuid.UUID, now time.Time) {
	if occupied := r.findSeat(userID); occupied != nil {
		*occupied = seat{Index: occupied.Index}
	}
	if r.isTurnOf(userID) {
		r.advanceTurn(now)
	}
}

func (r *room) removeSpeaker(actorID, targetID uuid.UUID, now time.Time) error {
	if err := r.requireAuthorityOver(actorID, targetID); err != nil {
		return err
	}
	if _, err := r.requireSeat(targetID); err != nil {
		return err
	}
	r.freeSeat(targetID, now)
	return nil
}

// muteSpeaker keeps the speaker's own mute apart from a host's, so that neither can lift the other.
func (r *room) muteSpeaker(actorID, targetID uuid.UUID, isMuted bool) error {
	seat, err := r.requireSeat(targetID)
	if err != nil {
		return err
	}
	if actorID == targetID {
		seat.SelfMuted = isMuted
		return nil
	}
	if err := r.requireAuthorityOver(actorID, targetID); err != nil {
		return err
	}
	seat.Muted = isMuted
	return nil
}

func (r *room) lockSeat(actorID uuid.UUID, index int, isLocked bool) error {
	if err := r.requireHost(actorID); err != nil {
		return err
	}
	if index < 0 || index >= len(r.Seats) || r.Seats[index].isOccupied() {
		return apperror.Conflict(api.ErrorCodeSeatUnavailable, "room %s has no empty seat at index %d", r.ID, index)
	}
	r.Seats[index].Locked = isLocked
	return nil
}

func (r *room) getSpeakerIDs() []uuid.UUID {
	var speakerIDs []uuid.UUID
	for _, seat := range r.Seats {
		if seat.isOccupied() {
			speakerIDs = append(speakerIDs, seat.UserID)
		}
	}
	return speakerIDs
}
