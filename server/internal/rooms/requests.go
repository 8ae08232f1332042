package rooms

import (
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const maxPendingRequestCount = 100

// seatRequest is a listener's request for a seat, or a host's invitation to one.
type seatRequest struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Kind      api.SeatRequestKind
	Status    api.SeatRequestStatus
	SeatIndex *int
	CreatedAt time.Time
}

// findRequest returns the pending request or invitation of userID.
func (r *room) findRequest(userID uuid.UUID) *seatRequest {
	for index, request := range r.Requests {
		if request.UserID == userID && request.Status == api.SeatRequestStatusPending {
			return &r.Requests[index]
		}
	}
	return nil
}

func (r *room) resolveRequest(userID uuid.UUID, status api.SeatRequestStatus) {
	if request := r.findRequest(userID); request != nil {
		request.Status = status
	}
}

// getPreferredIndex returns the seat that the request names while it is free, and otherwise nil.
func (r *room) getPreferredIndex(request *seatRequest) *int {
	if request.SeatIndex != nil && r.Seats[*request.SeatIndex].isFree() {
		return request.SeatIndex
	}
	return nil
}

// addRequest seats the member at once when a request meets an invitation, since both sides agree.
func (r *room) addRequest(userID uuid.UUID, kind api.SeatRequestKind, index *int, now time.Time) error {
	if r.findSeat(userID) != nil {
		return apperror.Conflict(api.ErrorCodeAlreadySeated, "user %s has a seat in room %s", userID, r.ID)
	}
	if index != nil {
		if _, err := r.requireFreeSeat(index); err != nil {
			return err
		}
	}
	if pending := r.findRequest(userID); pending != nil {
		if pending.Kind != kind {
			return r.occupySeat(userID, index)
		}
		pending.SeatIndex = index
		return nil
	}
	if kind == api.SeatRequestKindRequest && len(r.Requests) >= maxPendingRequestCount {
		return apperror.Conflict(api.ErrorCodeSeatRequestsFull, "room %s has %d pending requests", r.ID, len(r.Requests))
	}
	r.Requests = append(r.Requests, seatRequest{
		ID: uuid.New(), UserID: userID, Kind: kind, Status: api.SeatRequestStatusPending, SeatIndex: index, CreatedAt: now,
	})
	return nil
}

func (r *room) inviteToSeat(actorID, targetID uuid.UUID, index *int, now time.Time) error {
	if err := r.requireHost(actorID); err != nil {
		return err
	}
	if _, err := r.requireFreeSeat(index); err != nil {
		return err
	}
	return r.addRequest(targetID, api.SeatRequestKindInvitation, index, now)
}

// acceptRequest never accepts an invitation: only the invited member may open their microphone.
func (r *room) acceptRequest(actorID, targetID uuid.UUID) error {
	if err := r.requireHost(actorID); err != nil {
		return err
	}
	request := r.findRequest(targetID)
	if request == nil || request.Kind != api.SeatRequestKindRequest {
		return apperror.Conflict(api.ErrorCodeSeatRequestNotFound, "user %s has no pending request in room %s", targetID, r.ID)
	}
	return r.occupySeat(targetID, r.getPreferredIndex(request))
}

func (r *room) declineRequest(actorID, targetID uuid.UUID) error {
	if err := r.requireHost(actorID); err != nil {
		return err
	}
	r.resolveRequest(targetID, api.SeatRequestStatusDeclined)
	return nil
}
