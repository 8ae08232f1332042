package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/internal/database"
	"ezwa/server/internal/jobs"
	"ezwa/server/internal/realtime"
)

const (
	deliveryJobName   = "notification"
	audienceEveryone  = "everyone"
	audienceFollowers = "followers"
	// recipientBatchSize is the number of members whose pushes go in one gateway request.
	recipientBatchSize = 1000
	// maxPushAge stops a push that the gateway has refused for so long that it would mislead.
	maxPushAge = 24 * time.Hour
)

func (n *Notifier) getDeliveryJob() jobs.Job {
	return jobs.Job{
		Name:         deliveryJobName,
		PendingQuery: `SELECT id FROM notifications WHERE push_cursor IS NOT NULL`,
		Run:          n.deliver,
		Timeout:      10 * time.Minute,
		Concurrency:  4,
	}
}

// deliver records its progress after each batch, so that a retry repeats at most one batch.
func (n *Notifier) deliver(ctx context.Context, id uuid.UUID) error {
	err := n.db.Transact(ctx, func(tx *database.Tx) error { return n.expandAudience(ctx, tx, id) })
	for err == nil {
		err = n.pushNextBatch(ctx, id)
	}
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	return err
}

func (n *Notifier) expandAudience(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	var audience *string
	if err := tx.QueryRow(ctx, `SELECT audience FROM notifications WHERE id = $1 FOR UPDATE`, id).Scan(&audience); err != nil || audience == nil {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE notifications SET audience = NULL WHERE id = $1`, id); err != nil {
		return err
	}
	if *audience == audienceFollowers {
		return n.addRecipients(ctx, tx, id, `u.id IN (SELECT follower_id FROM follows WHERE followee_id = n.actor_id)`)
	}
	// Inserting in key order keeps both indexes' writes local.
	if _, err := tx.Exec(ctx, insertRecipients+`true ORDER BY u.id`, id); err != nil {
		return err
	}
	return n.hub.PublishOnCommit(ctx, tx, newCreatedEvent(realtime.Feed, id))
}

// pushNextBatch returns pgx.ErrNoRows when the notification is delivered or deleted.
func (n *Notifier) pushNextBatch(ctx context.Context, id uuid.UUID) error {
	var cursor uuid.UUID
	var lastID *uuid.UUID
	err := n.db.QueryRow(ctx, `
		SELECT push_cursor, (
			SELECT user_id FROM (
				SELECT user_id FROM notification_recipients
				WHERE notification_id = $1 AND user_id > n.push_cursor AND n.created_at > $3
				ORDER BY user_id LIMIT $2) batch
			ORDER BY user_id DESC LIMIT 1)
		FROM notifications n WHERE id = $1 AND push_cursor IS NOT NULL`,
		id, recipientBatchSize, n.clock.Now().Add(-maxPushAge)).Scan(&cursor, &lastID)
	if err != nil {
		return err
	}
	if lastID != nil {
		if err := n.pushToRange(ctx, id, cursor, *lastID); err != nil {
			return err
		}
	}
	_, err = n.db.Exec(ctx, `UPDATE notifications SET push_cursor = $2 WHERE id = $1`, id, lastID)
	return err
}

func (n *Notifier) pushToRange(ctx context.Context, id, afterUserID, lastUserID uuid.UUID) error {
	pushes, err := database.QueryRows(ctx, n.db, pgx.RowToStructByPos[Push], `
		SELECT s.push_token, s.push_platform, CASE u.language WHEN 'en' THEN n.title_en ELSE n.title_ar END,
			n.body, n.id, n.target_type, n.target_id, n.item_id
		FROM notifications n
		JOIN notification_recipients r ON r.notification_id = n.id AND r.user_id > $2 AND r.user_id <= $3
		JOIN users u ON u.id = r.user_id AND u.id > $2 AND u.id <= $3
		JOIN sessions s ON s.user_id = r.user_id AND s.user_id > $2 AND s.user_id <= $3
		WHERE n.id = $1 AND s.push_token IS NOT NULL AND u.status = 'active' AND n.category <> ALL (u.muted_categories)`,
		id, afterUserID, lastUserID)
	if err != nil || len(pushes) == 0 {
		return err
	}
	invalidTokens, err := n.pushes.SendPushes(ctx, pushes)
	if err != nil {
		return fmt.Errorf("send %d pushes: %w", len(pushes), err)
	}
	_, err = n.db.Exec(ctx, `UPDATE sessions SET push_token = NULL, push_platform = NULL WHERE push_token = ANY($1)`, invalidTokens)
	return err
}
