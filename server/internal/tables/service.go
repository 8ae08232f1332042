// Package tables runs turn-based games: lobbies, seats, turn timers and bot takeover. A table is a row, and
// every change to it is one transaction that ends by sending each member the state that their seat may see.
package tables

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/deadline"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/rtc"
)

const (
	channelKind = "table"
	// timeoutWorkerCount lets the bots of several tables think at once.
	timeoutWorkerCount = 4
)

// Service serves the table routes and the table channel.
type Service struct {
	*platform.Platform
	media *rtc.Service
}

// NewService registers the table channel, its commands, its timeouts and its voice.
func NewService(p *platform.Platform, media *rtc.Service) *Service {
	s := &Service{Platform: p, media: media}
	media.RegisterKind(channelKind, rtc.Kind{GetPermissions: s.getVoicePermissions})
	s.registerChannel()
	s.registerCommands()
	p.Deadlines.Register(deadline.Deadline{Table: "game_tables", Column: "due_at", Handle: s.applyTimeout, WorkerCount: timeoutWorkerCount})
	p.OnBan.Add(s.leaveCurrentTable)
	p.OnBlock.Add(s.removeBlockedGuest)
	p.OnAccountDeletion.Add(s.eraseMember)
	return s
}

func getChannel(tableID uuid.UUID) realtime.Channel {
	return realtime.Channel{Kind: channelKind, ID: tableID}
}

// updateTable locks a table, applies change, stores the result and announces it. A table without members is deleted.
func (s *Service) updateTable(ctx context.Context, tx *database.Tx, tableID uuid.UUID, change func(t *table, now time.Time) error) error {
	t, err := selectTable(ctx, tx, `id = $1 FOR NO KEY UPDATE`, tableID)
	if err != nil {
		return err
	}
	previous, now := *t, s.Clock.Now()
	previous.seats = slices.Clone(t.seats)
	if err := change(t, now); err != nil {
		return err
	}
	if t.isRematchAgreed() {
		if err := t.startMatch(now); err != nil {
			return err
		}
	}
	t.version++
	if err := storeChange(ctx, tx, &previous, t); err != nil {
		return err
	}
	return s.announceChange(ctx, tx, &previous, t)
}

func storeChange(ctx context.Context, tx *database.Tx, previous, t *table) error {
	if len(t.listMemberIDs()) == 0 {
		_, err := tx.Exec(ctx, `DELETE FROM game_tables WHERE id = $1`, t.id)
		return err
	}
	if previous.status == api.GameTableStatusPlaying && t.status == api.GameTableStatusFinished {
		if err := recordResult(ctx, tx, t); err != nil {
			return err
		}
	}
	if err := writeTable(ctx, tx, t); err != nil {
		return err
	}
	// A member who has just sat down has no profile loaded yet.
	return loadSeats(ctx, tx, t)
}

// updateSeat is updateTable for a change by or about the member userID, who must have a seat there.
func (s *Service) updateSeat(ctx context.Context, tx *database.Tx, tableID, userID uuid.UUID, change func(t *table, seatIndex int, now time.Time) error) error {
	return s.updateTable(ctx, tx, tableID, func(t *table, now time.Time) error {
		seatIndex := t.findSeat(userID)
		if seatIndex < 0 {
			return newNotSeatedError(tableID, userID)
		}
		return change(t, seatIndex, now)
	})
}

func newNotSeatedError(tableID, userID uuid.UUID) error {
	return apperror.NotFound("user %s has no seat at table %s", userID, tableID)
}

// ignoreNotFound is for changes that are moot once the table or the seat is gone.
func ignoreNotFound(err error) error {
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil
	}
	return err
}

// applyTimeout applies the earliest timeout only. The runner calls it again if another is due.
func (s *Service) applyTimeout(ctx context.Context, tx *database.Tx, tableID uuid.UUID) error {
	return s.updateTable(ctx, tx, tableID, func(t *table, now time.Time) error {
		if next := t.getNextTimeout(); next != nil && !next.dueAt.After(now) {
			return next.apply(now)
		}
		return nil
	})
}
