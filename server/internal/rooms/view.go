package rooms

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/session"
)

// roomView presents the parts of a room that events and snapshots carry.
type roomView struct {
	room    *room
	members map[uuid.UUID]api.Member
	version int
}

// loadMembers returns every member whom one of the given states names.
func (s *Service) loadMembers(ctx context.Context, q database.Querier, states ...*room) (map[uuid.UUID]api.Member, error) {
	var userIDs []uuid.UUID
	for _, r := range states {
		userIDs = append(append(userIDs, r.OwnerID), r.getSpeakerIDs()...)
		for _, request := range r.Requests {
			userIDs = append(userIDs, request.UserID)
		}
		if r.Contest != nil {
			userIDs = append(userIDs, r.Contest.ContestantIDs...)
		}
	}
	found, err := database.QueryRows(ctx, q, s.Members.Scan, `SELECT `+member.Select("u")+` FROM users u WHERE u.id = ANY($1)`, userIDs)
	members := make(map[uuid.UUID]api.Member, len(found))
	for _, named := range found {
		members[named.ID] = named
	}
	return members, err
}

func (v roomView) presentDetails() api.RoomDetails {
	r := v.room
	details := api.RoomDetails{
		Version: v.version, ID: r.ID, Owner: v.members[r.OwnerID], Name: r.Name, Visibility: r.Visibility,
		Background: r.Background, SoundPack: r.SoundPack, Mode: r.Mode, Subject: r.Subject,
		ModeratorIds: r.ModeratorIDs, ClosesAt: r.ClosesAt, Turn: r.Turn,
	}
	if contest := r.Contest; contest != nil {
		details.Contest = &api.Contest{
			ID: contest.ID, Phase: contest.Phase, Round: contest.getRound(), RoundCount: contest.RoundCount,
			VoteCounts: contest.VoteCounts, WinnerIds: contest.getWinnerIDs(),
		}
		for _, userID := range contest.ContestantIDs {
			details.Contest.Contestants = append(details.Contest.Contestants, v.members[userID])
		}
	}
	return details
}

func (v roomView) presentSeat(index int) api.RoomSeat {
	seat := v.room.Seats[index]
	presented := api.RoomSeat{
		Version: v.version, Index: index, Locked: seat.Locked, Muted: seat.Muted, SelfMuted: seat.SelfMuted,
		CanSpeak: v.room.canSpeak(seat.UserID), IsReconnecting: seat.SocketDeadline != nil,
	}
	if seat.isOccupied() {
		presented.UserID, presented.Member = &seat.UserID, new(v.members[seat.UserID])
	}
	return presented
}

func (v roomView) presentRequest(request seatRequest) api.SeatRequest {
	return api.SeatRequest{
		Version: v.version, ID: request.ID, UserID: request.UserID, Member: v.members[request.UserID],
		Kind: request.Kind, Status: request.Status, Index: request.SeatIndex,
	}
}

func (s *Service) takeSnapshot(ctx context.Context, roomID uuid.UUID) (any, error) {
	r, err := loadRoom(ctx, s.DB, roomID)
	if err != nil {
		return nil, err
	}
	members, err := s.loadMembers(ctx, s.DB, r)
	if err != nil {
		return nil, err
	}
	view := roomView{room: r, members: members, version: r.Version}
	snapshot := api.RoomSnapshot{Details: view.presentDetails(), Requests: []api.SeatRequest{}, ServerTime: s.Clock.Now()}
	for index := range r.Seats {
		snapshot.Seats = append(snapshot.Seats, view.presentSeat(index))
	}
	for _, request := range r.Requests {
		snapshot.Requests = append(snapshot.Requests, view.presentRequest(request))
	}

	if snapshot.Messages, err = s.chat.GetHistory(ctx, getChannel(roomID)); err != nil {
		return nil, err
	}
	if err := s.DB.QueryRow(ctx, `SELECT listener_count FROM voice_rooms WHERE id = $1`, roomID).Scan(&snapshot.ListenerCount); err != nil {
		return nil, err
	}
	if snapshot.GiftCoinsByUser, err = s.sumGiftCoins(ctx, roomID); err != nil {
		return nil, err
	}
	snapshot.VotedForID, err = s.findOwnVote(ctx, r.Contest)
	return snapshot, err
}

func (s *Service) findOwnVote(ctx context.Context, running *contest) (contestantID *uuid.UUID, err error) {
	if running != nil {
		err = s.DB.QueryRow(ctx, `SELECT contestant_id FROM contest_votes WHERE voter_id = $1 AND contest_id = $2`,
			session.GetUserID(ctx), running.ID).Scan(&contestantID)
	}
	if errors.Is(err, pgx.ErrNoRows) {
		err = nil
	}
	return contestantID, err
}
