package tables

import (
	"context"
	"slices"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/games/game"
	"ezwa/server/internal/realtime"
)

func (s *Service) presentTable(t *table) api.GameTable {
	seats := make([]api.GameSeat, len(t.seats))
	for index, source := range t.seats {
		seats[index] = api.GameSeat{
			Index: index, UserID: source.userID, IsBot: source.isBot, IsConnected: source.isConnected(),
			IsMuted: !source.isMicrophoneOn, WinCount: source.winCount, IsReadyForRematch: source.isReadyForRematch,
		}
		if source.member != nil {
			seats[index].Member = new(s.Members.Present(*source.member))
		}
	}
	return api.GameTable{
		ID: t.id, Game: t.game, HostID: t.hostID, InviteCode: t.inviteCode, Visibility: t.visibility, Status: t.status,
		BotLevel: t.botLevel, Seats: seats, Score: t.score, WinnerSeats: t.winnerSeats,
	}
}

// presentState returns the table as the member in seatIndex may see it.
func (s *Service) presentState(t *table, seatIndex int) (api.GameTableState, error) {
	state := api.GameTableState{
		Table: s.presentTable(t), Version: t.version, OwnSeat: seatIndex, MatchIndex: t.matchIndex, MoveCount: t.moveCount,
	}
	if t.match == nil {
		return state, nil
	}
	if turn := t.match.GetTurn(); t.status == api.GameTableStatusPlaying && turn.Seat != game.NoSeat {
		remaining := max(0, t.turnStartsAt.Add(turnTimeout).Sub(s.Clock.Now()))
		state.Turn = &api.GameTurn{
			Seat: turn.Seat, Number: turn.Number,
			RemainingMs: int(remaining.Milliseconds()), DurationMs: int(turnTimeout.Milliseconds()),
		}
	}
	var err error
	state.View, err = t.match.MarshalView(seatIndex)
	return state, err
}

// announceChange sends each member their own state, and unsubscribes those who lost their seat.
func (s *Service) announceChange(ctx context.Context, tx *database.Tx, previous, t *table) error {
	if err := s.unsubscribeFormerMembers(ctx, tx, previous, t); err != nil {
		return err
	}
	events := listListingEvents(previous, t)
	for _, userID := range t.listMemberIDs() {
		state, err := s.presentState(t, t.findSeat(userID))
		if err != nil {
			return err
		}
		events = append(events, realtime.Event{Channel: getChannel(t.id), Type: "table.state", Payload: state, RecipientID: userID})
	}
	return s.Hub.PublishOnCommit(ctx, tx, events...)
}

func (s *Service) unsubscribeFormerMembers(ctx context.Context, tx *database.Tx, previous, t *table) error {
	code := api.ErrorCodeTableRemoved
	if len(t.listMemberIDs()) == 0 {
		code = api.ErrorCodeTableClosed
	}
	for _, userID := range previous.listMemberIDs() {
		if t.findSeat(userID) >= 0 {
			continue
		}
		s.media.SyncOnCommit(tx, getChannel(t.id), userID)
		if err := s.Hub.Unsubscribe(ctx, tx, getChannel(t.id), userID, code); err != nil {
			return err
		}
	}
	return nil
}

// listListingEvents tells the games hubs that show this table to refetch, if what they show has changed.
func listListingEvents(previous, t *table) []realtime.Event {
	isSameOccupancy := slices.EqualFunc(previous.seats, t.seats, func(a, b seat) bool {
		return a.isEmpty() == b.isEmpty() && a.hasMember() == b.hasMember()
	})
	if isSameOccupancy && previous.status == t.status && previous.visibility == t.visibility {
		return nil
	}
	var channels []realtime.Channel
	if previous.isListed() || t.isListed() {
		channels = append(channels, realtime.Feed)
	}
	for _, userID := range previous.listMemberIDs() {
		channels = append(channels, realtime.GetUserChannel(userID))
	}
	events := make([]realtime.Event, len(channels))
	for index, channel := range channels {
		events[index] = realtime.Event{Channel: channel, Type: "tables.changed", Payload: api.ResourceReference{ID: t.id}}
	}
	return events
}

func (t *table) isListed() bool {
	return t.status == api.GameTableStatusWaiting && t.visibility == api.GameTableVisibilityPublic
}
