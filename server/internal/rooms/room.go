package rooms

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const (
	ownerAbsenceTimeout = 5 * time.Minute
	seatHoldTimeout     = 30 * time.Second
	maxModeratorCount   = 20
)

// room is the whole state of one voice room. Its methods are the rules: they change only this
// value, and Service.updateRoom saves and announces the difference.
type room struct {
	ID           uuid.UUID
	Version      int
	OwnerID      uuid.UUID
	Name         string
	Visibility   api.RoomVisibility
	Background   api.RoomBackground
	SoundPack    api.RoomSoundPack
	Status       api.RoomStatus
	Mode         api.RoomMode
	Subject      string
	ModeratorIDs []uuid.UUID
	Turn         *api.RoomTurn
	Contest      *contest
	ClosesAt     *time.Time
	Seats        []seat
	// Requests holds the pending requests, and those that the current update resolved.
	Requests []seatRequest
}

func (r *room) clone() *room {
	cloned := *r
	cloned.ModeratorIDs = slices.Clone(r.ModeratorIDs)
	cloned.Seats = slices.Clone(r.Seats)
	cloned.Requests = slices.Clone(r.Requests)
	if r.Contest != nil {
		cloned.Contest = new(*r.Contest)
		cloned.Contest.VoteCounts = slices.Clone(r.Contest.VoteCounts)
	}
	return &cloned
}

// isHost reports whether userID is the owner or a moderator.
func (r *room) isHost(userID uuid.UUID) bool {
	return userID == r.OwnerID || slices.Contains(r.ModeratorIDs, userID)
}

func (r *room) requireOwner(actorID uuid.UUID) error {
	if actorID != r.OwnerID {
		return apperror.Forbidden(api.ErrorCodeForbidden, "user %s does not own room %s", actorID, r.ID)
	}
	return nil
}

func (r *room) requireHost(actorID uuid.UUID) error {
	if !r.isHost(actorID) {
		return apperror.Forbidden(api.ErrorCodeForbidden, "user %s is not a host of room %s", actorID, r.ID)
	}
	return nil
}

// requireAuthorityOver lets the owner act on anyone else, and a moderator on anyone but a host.
func (r *room) requireAuthorityOver(actorID, targetID uuid.UUID) error {
	if targetID == r.OwnerID {
		return apperror.Forbidden(api.ErrorCodeForbidden, "user %s owns room %s", targetID, r.ID)
	}
	if r.isHost(targetID) {
		return r.requireOwner(actorID)
	}
	return r.requireHost(actorID)
}

// canSpeak decides whether userID may be heard.
func (r *room) canSpeak(userID uuid.UUID) bool {
	seat := r.findSeat(userID)
	if seat == nil || seat.Muted || seat.SelfMuted {
		return false
	}
	if r.Turn == nil || r.Turn.UserID == nil || *r.Turn.UserID == userID {
		return true
	}
	// A host may interrupt a turn, unless they compete.
	return r.isHost(userID) && !r.Contest.hasContestant(userID)
}

func (r *room) setModerator(actorID, targetID uuid.UUID, isModerator bool) error {
	if err := r.requireOwner(actorID); err != nil {
		return err
	}
	if err := r.requireAuthorityOver(actorID, targetID); err != nil {
		return err
	}
	r.removeModerator(targetID)
	if !isModerator {
		return nil
	}
	if len(r.ModeratorIDs) >= maxModeratorCount {
		return apperror.Conflict(api.ErrorCodeRoomModeratorsFull, "room %s has %d moderators", r.ID, maxModeratorCount)
	}
	r.ModeratorIDs = append(r.ModeratorIDs, targetID)
	return nil
}

func (r *room) removeModerator(userID uuid.UUID) {
	r.ModeratorIDs = slices.DeleteFunc(r.ModeratorIDs, func(id uuid.UUID) bool { return id == userID })
}

func (r *room) applySettings(actorID uuid.UUID, settings api.RoomUpdate) error {
	if err := r.requireHost(actorID); err != nil {
		return err
	}
	if settings.Mode != nil && *settings.Mode != r.Mode {
		if err := r.requireNoRunningContest(); err != nil {
			return err
		}
		r.Mode, r.Turn, r.Contest = *settings.Mode, nil, nil
	}
	if settings.Background != nil {
		r.Background = *settings.Background
	}
	if settings.SoundPack != nil {
		r.SoundPack = *settings.SoundPack
	}
	if settings.Subject != nil {
		r.Subject = *settings.Subject
	}
	return nil
}

func (r *room) close() {
	r.Status, r.Turn, r.ClosesAt = api.RoomStatusClosed, nil, nil
	for index := range r.Seats {
		r.Seats[index] = seat{Index: index}
	}
	for _, request := range r.Requests {
		r.resolveRequest(request.UserID, api.SeatRequestStatusCancelled)
	}
}
