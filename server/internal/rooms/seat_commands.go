package rooms

import (
	"context"
	"time"

	"ezwa/server/api"
	"ezwa/server/internal/ratelimit"
)

var seatRequestLimit = ratelimit.Rule{Name: "seat-request", MaxCount: 10, Window: time.Minute}

func (s *Service) registerSeatCommands() {
	handleCommand(s, "seat.request", s.requestSeat)
	handleCommand(s, "seat.take", s.takeSeat)
	handleCommand(s, "seat.invite", s.inviteToSeat)
	handleRule(s, "seat.cancel", func(r *room, c command, _ struct{}) error {
		r.resolveRequest(c.actorID, api.SeatRequestStatusCancelled)
		return nil
	})
	handleRule(s, "seat.leave", func(r *room, c command, _ struct{}) error {
		r.freeSeat(c.actorID, c.now)
		return nil
	})
	handleRule(s, "seat.accept", func(r *room, c command, input api.RoomMemberInput) error {
		return r.acceptRequest(c.actorID, input.UserID)
	})
	handleRule(s, "seat.decline", func(r *room, c command, input api.RoomMemberInput) error {
		return r.declineRequest(c.actorID, input.UserID)
	})
	handleRule(s, "seat.remove", func(r *room, c command, input api.RoomMemberInput) error {
		return r.removeSpeaker(c.actorID, input.UserID, c.now)
	})
	handleRule(s, "seat.mute", func(r *room, c command, input api.SeatMuteInput) error {
		return r.muteSpeaker(c.actorID, input.UserID, input.Muted)
	})
	handleRule(s, "seat.lock", func(r *room, c command, input api.SeatLockInput) error {
		return r.lockSeat(c.actorID, input.Index, input.Locked)
	})
}

func (s *Service) requestSeat(ctx context.Context, c command, choice api.SeatChoice) error {
	if err := s.Limiter.Check(ctx, seatRequestLimit, c.actorID); err != nil {
		return err
	}
	if err := s.releaseHeldSeat(ctx, c.tx, c.actorID); err != nil {
		return err
	}
	return s.updateRoom(ctx, c.tx, c.roomID, func(r *room) error {
		return r.addRequest(c.actorID, api.SeatRequestKindRequest, choice.Index, c.now)
	})
}

func (s *Service) takeSeat(ctx context.Context, c command, choice api.SeatChoice) error {
	if err := s.releaseHeldSeat(ctx, c.tx, c.actorID); err != nil {
		return err
	}
	return s.updateRoom(ctx, c.tx, c.roomID, func(r *room) error { return r.takeSeat(c.actorID, choice.Index) })
}

func (s *Service) inviteToSeat(ctx context.Context, c command, input api.SeatInvitationInput) error {
	if err := requirePresence(ctx, c.tx, c.roomID, input.UserID); err != nil {
		return err
	}
	return s.updateRoom(ctx, c.tx, c.roomID, func(r *room) error {
		return r.inviteToSeat(c.actorID, input.UserID, input.Index, c.now)
	})
}
