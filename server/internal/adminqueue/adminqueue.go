// Package adminqueue lists the queues of items that wait for an admin.
package adminqueue

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/database"
	"ezwa/server/internal/realtime"
)

// Queue is one kind of waiting item.
type Queue struct {
	// Name is the queue's key in GET /admin/queues.
	Name string
	// Label names the queue in the daily mail, in Arabic.
	Label string
	// CountQuery selects the number of waiting items.
	CountQuery string
}

// Count is a queue and its length.
type Count struct {
	Queue
	WaitingCount int
}

// Registry holds the queues of every feature.
type Registry struct {
	hub    *realtime.Hub
	queues []Queue
}

// NewRegistry returns an empty registry.
func NewRegistry(hub *realtime.Hub) *Registry {
	return &Registry{hub: hub}
}

// Register adds a queue.
func (r *Registry) Register(queue Queue) {
	r.queues = append(r.queues, queue)
}

// CountAll returns the length of every queue.
func (r *Registry) CountAll(ctx context.Context, q database.Querier) ([]Count, error) {
	counts := make([]Count, len(r.queues))
	for index, queue := range r.queues {
		counts[index].Queue = queue
		if err := q.QueryRow(ctx, queue.CountQuery).Scan(&counts[index].WaitingCount); err != nil {
			return nil, fmt.Errorf("count queue %s: %w", queue.Name, err)
		}
	}
	return counts, nil
}

// PublishChange tells every admin's app that tx added an item to a queue or removed one.
func (r *Registry) PublishChange(ctx context.Context, tx *database.Tx) error {
	scanEvent := func(row pgx.CollectableRow) (realtime.Event, error) {
		adminID, err := pgx.RowTo[uuid.UUID](row)
		return realtime.Event{Channel: realtime.GetUserChannel(adminID), Type: "queues.changed", Payload: struct{}{}}, err
	}
	events, err := database.QueryRows(ctx, tx, scanEvent, `SELECT id FROM users WHERE role = 'admin'`)
	if err != nil {
		return err
	}
	return r.hub.PublishOnCommit(ctx, tx, events...)
}
