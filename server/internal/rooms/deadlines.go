package rooms

import (
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/rtc"
)

func (r *room) getNextDeadline() *time.Time {
	deadlines := []*time.Time{r.ClosesAt}
	if r.Turn != nil {
		deadlines = append(deadlines, &r.Turn.EndsAt)
	}
	for _, seat := range r.Seats {
		deadlines = append(deadlines, seat.SocketDeadline, seat.MediaDeadline)
	}
	var earliest *time.Time
	for _, deadline := range deadlines {
		if deadline != nil && (earliest == nil || deadline.Before(*earliest)) {
			earliest = deadline
		}
	}
	return earliest
}

// applyDeadlines does what has fallen due by now.
func (r *room) applyDeadlines(now time.Time) {
	isDue := func(deadline *time.Time) bool { return deadline != nil && !deadline.After(now) }
	if isDue(r.ClosesAt) {
		r.close()
		return
	}
	for _, seat := range r.Seats {
		if isDue(seat.SocketDeadline) || isDue(seat.MediaDeadline) {
			r.freeSeat(seat.UserID, now)
		}
	}
	if r.Turn != nil && isDue(&r.Turn.EndsAt) {
		r.advanceTurn(now)
	}
}

func (r *room) recordArrival(userID uuid.UUID) {
	if userID == r.OwnerID {
		r.ClosesAt = nil
	}
	if seat := r.findSeat(userID); seat != nil {
		seat.SocketDeadline = nil
	}
}

// recordDeparture holds the seat of a speaker whose connection was lost, and frees that of one who left.
func (r *room) recordDeparture(departure realtime.Departure, now time.Time) {
	if departure.UserID == r.OwnerID {
		r.ClosesAt = new(departure.LastSeenAt.Add(ownerAbsenceTimeout))
	}
	if seat := r.findSeat(departure.UserID); seat != nil && !departure.HasLeft {
		seat.SocketDeadline = new(departure.LastSeenAt.Add(seatHoldTimeout))
	} else {
		r.withdrawMember(departure.UserID, now)
	}
}

// withdrawMember frees the member's seat and cancels their request.
func (r *room) withdrawMember(userID uuid.UUID, now time.Time) {
	r.freeSeat(userID, now)
	r.resolveRequest(userID, api.SeatRequestStatusCancelled)
}

// recordMediaPresence starts the hold of each speaker who has no media connection. An outage of the
// media server is nobody's absence, so it starts no hold and lets none run out.
func (r *room) recordMediaPresence(presence rtc.Presence, now time.Time) {
	holdEndsAt := now.Add(seatHoldTimeout)
	for index := range r.Seats {
		seat := &r.Seats[index]
		_, isConnected := presence.Participants[seat.UserID]
		switch {
		case isConnected || !seat.isOccupied():
			seat.MediaDeadline = nil
		case presence.IsKnown && seat.MediaDeadline == nil:
			seat.MediaDeadline = &holdEndsAt
		case !presence.IsKnown && seat.MediaDeadline != nil && seat.MediaDeadline.Before(holdEndsAt):
			seat.MediaDeadline = &holdEndsAt
		}
	}
}
