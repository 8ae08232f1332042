package rooms

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ezwa/server/internal/database"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

// commandLimit bounds the broadcasts that one member can cause, and leaves room for a busy host.
var commandLimit = ratelimit.Rule{Name: "room-command", MaxCount: 100, Window: 10 * time.Second}

// command is the context of one command from a member who has joined the room.
type command struct {
	tx      *database.Tx
	roomID  uuid.UUID
	actorID uuid.UUID
	now     time.Time
}

// handleCommand registers a command that runs in a transaction.
func handleCommand[P any](s *Service, commandType string, handle func(ctx context.Context, c command, payload P) error) {
	realtime.HandleCommand(s.Hub, commandType, []string{channelKind},
		func(ctx context.Context, channel realtime.Channel, payload P) (any, error) {
			actorID := session.GetUserID(ctx)
			if err := s.Limiter.Check(ctx, commandLimit, actorID); err != nil {
				return nil, err
			}
			return nil, s.DB.Transact(ctx, func(tx *database.Tx) error {
				// The subscription of a member who was just removed may not have ended yet.
				if err := requireAccess(ctx, tx, channel.ID, actorID); err != nil {
					return err
				}
				return handle(ctx, command{tx: tx, roomID: channel.ID, actorID: actorID, now: s.Clock.Now()}, payload)
			})
		})
}

// handleRule registers a command that applies one rule to the locked room.
func handleRule[P any](s *Service, commandType string, apply func(r *room, c command, payload P) error) {
	handleCommand(s, commandType, func(ctx context.Context, c command, payload P) error {
		return s.updateRoom(ctx, c.tx, c.roomID, func(r *room) error { return apply(r, c, payload) })
	})
}
