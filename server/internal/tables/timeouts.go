package tables

import (
	"slices"
	"time"

	"ezwa/server/api"
	"ezwa/server/internal/games/game"
)

const (
	turnTimeout = 30 * time.Second
	// takeoverTimeout is how long a player may be disconnected before a bot plays their seat.
	takeoverTimeout = 20 * time.Second
	// hostTimeout leaves a host the time to share the link from another app.
	hostTimeout = 2 * time.Minute
	// abandonTimeout closes a table at which no member has been connected.
	abandonTimeout = 10 * time.Minute
	// botMoveDelay lets players follow a bot's moves.
	botMoveDelay = 700 * time.Millisecond
)

// timeout is something that happens to a table at dueAt unless the table changes first.
type timeout struct {
	dueAt time.Time
	apply func(now time.Time) error
}

// getNextTimeout returns the earliest timeout, or nil if the table waits for its members.
func (t *table) getNextTimeout() *timeout {
	timeouts := slices.Concat(t.listAbandonTimeout(), t.listSeatTimeouts(), t.listTurnTimeout())
	if len(timeouts) == 0 {
		return nil
	}
	return new(slices.MinFunc(timeouts, func(a, b timeout) int { return a.dueAt.Compare(b.dueAt) }))
}

func (t *table) listAbandonTimeout() []timeout {
	var lastSeenAt time.Time
	for _, s := range t.seats {
		if s.isConnected() {
			return nil
		}
		if s.hasMember() && s.disconnectedAt.After(lastSeenAt) {
			lastSeenAt = *s.disconnectedAt
		}
	}
	return []timeout{{dueAt: lastSeenAt.Add(abandonTimeout), apply: func(time.Time) error {
		clear(t.seats)
		return nil
	}}}
}

func (t *table) listSeatTimeouts() []timeout {
	var timeouts []timeout
	successorIndex := slices.IndexFunc(t.seats, seat.isConnected)
	for index, s := range t.seats {
		switch {
		case !s.hasMember() || s.isConnected():
		case t.status == api.GameTableStatusPlaying && !s.isBot:
			timeouts = append(timeouts, timeout{dueAt: s.disconnectedAt.Add(takeoverTimeout), apply: func(time.Time) error {
				t.seats[index].isBot = true
				return nil
			}})
		case t.status == api.GameTableStatusWaiting && *s.userID == t.hostID && successorIndex >= 0:
			timeouts = append(timeouts, timeout{dueAt: s.disconnectedAt.Add(hostTimeout), apply: func(time.Time) error {
				t.hostID = *t.seats[successorIndex].userID
				return nil
			}})
		}
	}
	return timeouts
}

func (t *table) listTurnTimeout() []timeout {
	if t.status != api.GameTableStatusPlaying {
		return nil
	}
	dueAt, play := t.turnStartsAt.Add(turnTimeout), t.match.PlayTimeout
	switch seatIndex := t.match.GetTurn().Seat; {
	case seatIndex == game.NoSeat:
		dueAt = t.turnStartsAt
	case t.seats[seatIndex].isBot:
		dueAt = slices.MaxFunc([]time.Time{t.turnStartsAt, t.movedAt}, time.Time.Compare).Add(botMoveDelay)
		play = func() error { return t.match.PlayBotMove(game.BotLevel(t.botLevel)) }
	}
	return []timeout{{dueAt: dueAt, apply: func(now time.Time) error { return t.advanceMatch(now, play) }}}
}
