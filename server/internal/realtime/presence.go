package realtime

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/database"
)

// processTimeout is how long a process may miss its heartbeat before its sockets count as lost.
const processTimeout = 12 * time.Second

// PresenceHooks run in the transaction that changes channel_presence. Either may be nil.
type PresenceHooks struct {
	// OnArrive runs when a member's first socket joins the channel.
	OnArrive func(ctx context.Context, tx *database.Tx, channelID, userID uuid.UUID) error
	// OnDepart runs when a member's last socket is gone, even if its server process was killed.
	// The channel's resource may have been deleted by then.
	OnDepart func(ctx context.Context, tx *database.Tx, departure Departure) error
}

// Departure describes a member who is no longer in a channel.
type Departure struct {
	ChannelID uuid.UUID
	UserID    uuid.UUID
	// LastSeenAt is when their last frame arrived. Disconnect deadlines count from it.
	LastSeenAt time.Time
	// HasLeft is true if they left or were removed, and false if their connection was lost.
	HasLeft bool
}

// departure is the end of one socket's presence.
type departure struct {
	channel      Channel
	userID       uuid.UUID
	connectionID uuid.UUID
	lastSeenAt   time.Time
	hasLeft      bool
}

// changePresence runs statement on one socket's row, and reports whether that changed the member's
// presence. statement gets the channel id, user id and connection id, then extraArgs.
func changePresence(
	ctx context.Context, tx *database.Tx, channel Channel, userID, connectionID uuid.UUID, statement string, extraArgs ...any,
) (bool, error) {
	if err := tx.Lock(ctx, "presence:"+channel.String()+":"+userID.String()); err != nil {
		return false, err
	}
	return database.QueryOne(ctx, tx, pgx.RowTo[bool], `
		WITH changed AS (`+statement+` RETURNING 1)
		SELECT EXISTS (SELECT FROM changed) AND NOT EXISTS (
			SELECT FROM channel_presence WHERE channel_id = $1 AND user_id = $2 AND connection_id <> $3)`,
		append([]any{channel.ID, userID, connectionID}, extraArgs...)...)
}

func (h *Hub) recordArrival(ctx context.Context, socket *connection, channel Channel) error {
	hooks := h.kinds[channel.Kind].Presence
	if hooks == nil {
		return nil
	}
	return h.db.Transact(ctx, func(tx *database.Tx) error {
		isFirst, err := changePresence(ctx, tx, channel, socket.userID, socket.id, `
			INSERT INTO channel_presence (channel_id, user_id, connection_id, channel_kind, process_id, joined_at)
			VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`, channel.Kind, h.processID, h.clock.Now())
		if err != nil || !isFirst || hooks.OnArrive == nil {
			return err
		}
		return hooks.OnArrive(ctx, tx, channel.ID, socket.userID)
	})
}

func (h *Hub) recordDeparture(ctx context.Context, ended departure) error {
	hooks := h.kinds[ended.channel.Kind].Presence
	return h.db.Transact(ctx, func(tx *database.Tx) error {
		isLast, err := changePresence(ctx, tx, ended.channel, ended.userID, ended.connectionID,
			`DELETE FROM channel_presence WHERE channel_id = $1 AND user_id = $2 AND connection_id = $3`)
		if err != nil || !isLast || hooks == nil || hooks.OnDepart == nil {
			return err
		}
		return hooks.OnDepart(ctx, tx, Departure{
			ChannelID: ended.channel.ID, UserID: ended.userID, LastSeenAt: ended.lastSeenAt, HasLeft: ended.hasLeft,
		})
	})
}

func (h *Hub) recordDepartureOrRetry(ended departure) {
	ctx, cancel := context.WithTimeout(context.Background(), commandTimeout)
	defer cancel()
	if err := h.recordDeparture(ctx, ended); err != nil {
		h.logger.WarnContext(ctx, "departure will be retried", "channel", ended.channel.String(), "error", err)
		h.failedDepartures.add(ended)
	}
}

// recordHeartbeat reports whether the process's row was missing.
func (h *Hub) recordHeartbeat(ctx context.Context) (wasMissing bool, err error) {
	return database.QueryOne(ctx, h.db, pgx.RowTo[bool], `
		WITH recorded AS (
			INSERT INTO server_processes (id, heartbeat_at) VALUES ($1, now())
			ON CONFLICT (id) DO UPDATE SET heartbeat_at = now())
		SELECT NOT EXISTS (SELECT FROM server_processes WHERE id = $1)`, h.processID)
}

func (h *Hub) maintainPresence(ctx context.Context) error {
	wasPresumedDead, err := h.recordHeartbeat(ctx)
	if err != nil {
		return fmt.Errorf("record the process heartbeat: %w", err)
	}
	if wasPresumedDead {
		// Another process has removed this one's presence rows, and rejoining restores them.
		h.closeConnections()
	}
	for _, ended := range h.failedDepartures.takeAll() {
		h.recordDepartureOrRetry(ended)
	}
	return h.removeDeadProcesses(ctx)
}

func (h *Hub) removeDeadProcesses(ctx context.Context) error {
	deadIDs, err := database.QueryRows(ctx, h.db, pgx.RowTo[uuid.UUID],
		`SELECT id FROM server_processes WHERE heartbeat_at < now() - $1::interval`, processTimeout)
	if err != nil || len(deadIDs) == 0 {
		return err
	}
	scanDeparture := func(row pgx.CollectableRow) (departure, error) {
		ended := departure{lastSeenAt: h.clock.Now().Add(-processTimeout)}
		err := row.Scan(&ended.channel.Kind, &ended.channel.ID, &ended.userID, &ended.connectionID)
		return ended, err
	}
	// The limit keeps this process's own heartbeat regular.
	departures, err := database.QueryRows(ctx, h.db, scanDeparture, `
		SELECT channel_kind, channel_id, user_id, connection_id FROM channel_presence
		WHERE process_id = ANY($1) LIMIT 1000`, deadIDs)
	if err != nil {
		return err
	}
	for _, ended := range departures {
		h.recordDepartureOrRetry(ended)
	}
	_, err = h.db.Exec(ctx, `
		DELETE FROM server_processes p
		WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM channel_presence WHERE process_id = p.id)`, deadIDs)
	return err
}
