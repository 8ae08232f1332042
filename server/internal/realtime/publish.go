package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
)

// Publish sends events that no transaction records, such as chat. It fails while Redis is down.
func (h *Hub) Publish(ctx context.Context, events ...Event) error {
	envelopes, err := newEnvelopes(events)
	if err != nil {
		return err
	}
	publications, err := encodeEnvelopes(envelopes)
	if err != nil {
		return err
	}
	if err := h.broker.publish(ctx, publications); err != nil {
		h.logger.WarnContext(ctx, "events not published", "error", err)
		return apperror.Unavailable(api.ErrorCodeServiceUnavailable, "the event broker is unreachable")
	}
	return nil
}

// PublishOnCommit stores events in tx and sends them when it commits. If this process or Redis
// fails in between, any process sends them a few seconds later.
func (h *Hub) PublishOnCommit(ctx context.Context, tx *database.Tx, events ...Event) error {
	envelopes, err := newEnvelopes(events)
	if err != nil {
		return err
	}
	return h.storeEnvelopes(ctx, tx, envelopes...)
}

// QueueEvents is PublishOnCommit for a transaction that is sent as one batch. Call the returned
// function after the batch has committed.
func (h *Hub) QueueEvents(batch *pgx.Batch, events ...Event) (publish func(ctx context.Context), err error) {
	envelopes, err := newEnvelopes(events)
	if err != nil {
		return nil, err
	}
	return h.queueEnvelopes(batch, envelopes)
}

func (h *Hub) storeEnvelopes(ctx context.Context, tx *database.Tx, envelopes ...envelope) error {
	var batch pgx.Batch
	publish, err := h.queueEnvelopes(&batch, envelopes)
	if err != nil {
		return err
	}
	tx.AfterCommit(publish)
	return tx.SendBatch(ctx, &batch).Close()
}

func (h *Hub) queueEnvelopes(batch *pgx.Batch, envelopes []envelope) (func(ctx context.Context), error) {
	publications, err := encodeEnvelopes(envelopes)
	if err != nil {
		return nil, err
	}
	ids, encoded := make([]uuid.UUID, len(publications)), make([][]byte, len(publications))
	for index := range publications {
		publications[index].id = uuid.New()
		ids[index], encoded[index] = publications[index].id, publications[index].encoded
	}
	batch.Queue(`INSERT INTO pending_events (id, envelope) SELECT * FROM unnest($1::uuid[], $2::bytea[])`, ids, encoded)
	return func(ctx context.Context) {
		if err := h.broker.publish(ctx, publications); err != nil {
			h.logger.WarnContext(ctx, "events left pending", "error", err)
			return
		}
		h.publishedIDs.add(ids...)
	}, nil
}

func encodeEnvelopes(envelopes []envelope) ([]publication, error) {
	publications := make([]publication, len(envelopes))
	for index, item := range envelopes {
		encoded, err := json.Marshal(item)
		if err != nil {
			return nil, err
		}
		publications[index] = publication{channel: item.Channel, isReplayable: !item.IsTransient, encoded: encoded}
	}
	return publications, nil
}

// publishPendingEvents forgets the events that this process has sent, and sends those that have
// waited so long that their own process must have failed to.
func (h *Hub) publishPendingEvents(ctx context.Context) error {
	if publishedIDs := h.publishedIDs.takeAll(); len(publishedIDs) > 0 {
		if _, err := h.db.Exec(ctx, `DELETE FROM pending_events WHERE id = ANY($1)`, publishedIDs); err != nil {
			h.publishedIDs.add(publishedIDs...)
			return fmt.Errorf("delete published events: %w", err)
		}
	}
	return h.db.Transact(ctx, func(tx *database.Tx) error {
		overdue, err := database.QueryRows(ctx, tx, scanPublication, `
			WITH claimed AS (
				DELETE FROM pending_events WHERE id IN (
					SELECT id FROM pending_events WHERE created_at < now() - interval '3 seconds'
					ORDER BY position LIMIT 2000 FOR UPDATE SKIP LOCKED)
				RETURNING id, position, envelope)
			SELECT id, envelope FROM claimed ORDER BY position`)
		if err != nil {
			return err
		}
		return h.broker.publish(ctx, overdue)
	})
}

func scanPublication(row pgx.CollectableRow) (publication, error) {
	var stored publication
	if err := row.Scan(&stored.id, &stored.encoded); err != nil {
		return stored, err
	}
	var decoded envelope
	err := json.Unmarshal(stored.encoded, &decoded)
	stored.channel, stored.isReplayable = decoded.Channel, !decoded.IsTransient
	return stored, err
}
