package tables

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

var phraseLimit = ratelimit.Rule{Name: "table phrases", MaxCount: 5, Window: 15 * time.Second}

func (s *Service) registerChannel() {
	s.Hub.RegisterKind(channelKind, realtime.Kind{
		Authorize: func(ctx context.Context, tableID uuid.UUID, _ json.RawMessage) error {
			_, err := getSeatIndex(ctx, s.DB, tableID, session.GetUserID(ctx))
			return err
		},
		Snapshot: s.getSnapshot,
		Presence: &realtime.PresenceHooks{OnArrive: s.markConnected, OnDepart: s.markDisconnected},
	})
}

func getSeatIndex(ctx context.Context, q database.Querier, tableID, userID uuid.UUID) (int, error) {
	seatIndex, err := database.QueryOne(ctx, q, pgx.RowTo[int],
		`SELECT seat_index FROM game_seats WHERE table_id = $1 AND user_id = $2`, tableID, userID)
	return seatIndex, apperror.ReplaceNoRows(err, "user %s has no seat at table %s", userID, tableID)
}

func (s *Service) getSnapshot(ctx context.Context, tableID uuid.UUID) (any, error) {
	t, err := selectTable(ctx, s.DB, `id = $1`, tableID)
	if err != nil {
		return nil, err
	}
	seatIndex := t.findSeat(session.GetUserID(ctx))
	if seatIndex < 0 {
		return nil, newNotSeatedError(tableID, session.GetUserID(ctx))
	}
	return s.presentState(t, seatIndex)
}

// markConnected also takes the seat back from its bot.
func (s *Service) markConnected(ctx context.Context, tx *database.Tx, tableID, userID uuid.UUID) error {
	return s.updateSeat(ctx, tx, tableID, userID, func(t *table, seatIndex int, _ time.Time) error {
		t.seats[seatIndex].disconnectedAt, t.seats[seatIndex].isBot = nil, false
		return nil
	})
}

func (s *Service) markDisconnected(ctx context.Context, tx *database.Tx, departure realtime.Departure) error {
	return ignoreNotFound(s.updateSeat(ctx, tx, departure.ChannelID, departure.UserID, func(t *table, seatIndex int, _ time.Time) error {
		t.seats[seatIndex].disconnectedAt = &departure.LastSeenAt
		return nil
	}))
}

func (s *Service) registerCommands() {
	handleSeatCommand(s, "table.move", (*table).playMove)
	handleSeatCommand(s, "table.sit", func(t *table, seatIndex int, command api.GameSeatCommand, _ time.Time) error {
		return t.changeSeat(seatIndex, command.Seat)
	})
	handleSeatCommand(s, "table.addBot", func(t *table, seatIndex int, command api.GameSeatCommand, _ time.Time) error {
		return t.addBot(seatIndex, command.Seat)
	})
	handleSeatCommand(s, "table.clearSeat", func(t *table, seatIndex int, command api.GameSeatCommand, _ time.Time) error {
		return t.clearSeat(seatIndex, command.Seat)
	})
	handleSeatCommand(s, "table.setVisibility", func(t *table, seatIndex int, command api.GameVisibilityCommand, _ time.Time) error {
		if err := t.requireLobbyHost(seatIndex); err != nil {
			return err
		}
		t.visibility = command.Visibility
		return nil
	})
	handleSeatCommand(s, "table.start", func(t *table, seatIndex int, _ struct{}, now time.Time) error {
		if err := t.requireLobbyHost(seatIndex); err != nil {
			return err
		}
		return t.startMatch(now)
	})
	handleSeatCommand(s, "table.rematch", func(t *table, seatIndex int, _ struct{}, _ time.Time) error {
		if err := t.requireStatus(api.GameTableStatusFinished); err != nil {
			return err
		}
		t.seats[seatIndex].isReadyForRematch = true
		return nil
	})
	handleSeatCommand(s, "table.setMuted", func(t *table, seatIndex int, command api.GameMuteCommand, _ time.Time) error {
		t.seats[seatIndex].isMicrophoneOn = !command.IsMuted
		return nil
	})
	realtime.HandleCommand(s.Hub, "table.say", []string{channelKind}, s.sayPhrase)
}

// handleSeatCommand registers a command that changes the table on behalf of the sender's seat.
func handleSeatCommand[Command any](s *Service, commandType string, apply func(t *table, seatIndex int, command Command, now time.Time) error) {
	realtime.HandleCommand(s.Hub, commandType, []string{channelKind}, func(ctx context.Context, channel realtime.Channel, command Command) (any, error) {
		return nil, s.DB.Transact(ctx, func(tx *database.Tx) error {
			return s.updateSeat(ctx, tx, channel.ID, session.GetUserID(ctx), func(t *table, seatIndex int, now time.Time) error {
				return apply(t, seatIndex, command, now)
			})
		})
	})
}

func (s *Service) sayPhrase(ctx context.Context, channel realtime.Channel, command api.GamePhraseCommand) (any, error) {
	userID := session.GetUserID(ctx)
	if err := s.Limiter.Check(ctx, phraseLimit, userID); err != nil {
		return nil, err
	}
	seatIndex, err := getSeatIndex(ctx, s.DB, channel.ID, userID)
	if err != nil {
		return nil, err
	}
	return nil, s.Hub.Publish(ctx, realtime.Event{
		Channel: channel, Type: "table.phrase", AuthorID: userID, IsTransient: true,
		Payload: api.GameSeatPhrase{Seat: seatIndex, Phrase: command.Phrase},
	})
}
