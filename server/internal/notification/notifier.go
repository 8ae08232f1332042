// Package notification stores notifications, announces them to open apps and pushes them to phones.
package notification

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/clock"
	"ezwa/server/internal/database"
	"ezwa/server/internal/jobs"
	"ezwa/server/internal/member"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/text"
)

const (
	// maxBodyBytes keeps a push far below the 4,096 bytes that APNs accepts.
	maxBodyBytes     = 400
	actorPlaceholder = "{actor}"
)

// Kind is a type of notification. Its titles may hold {actor}.
type Kind struct {
	Type         string
	Category     api.NotificationCategory
	TargetType   api.TargetType
	ArabicTitle  string
	EnglishTitle string
}

// Notification is what to tell members.
type Notification struct {
	Kind     Kind
	TargetID uuid.UUID
	// ItemID optionally names the part of the target to show, such as a reply.
	ItemID *uuid.UUID
	// ActorID is the member who caused it. Neither they nor anyone across a block with them is notified.
	// News and admins' decisions leave it nil.
	ActorID *uuid.UUID
	Body    string
}

// Notifier creates and delivers notifications.
type Notifier struct {
	db     *database.DB
	hub    *realtime.Hub
	jobs   *jobs.Queue
	clock  clock.Clock
	pushes PushSender
}

// NewNotifier registers the delivery job.
func NewNotifier(db *database.DB, hub *realtime.Hub, queue *jobs.Queue, clock clock.Clock, pushes PushSender) *Notifier {
	notifier := &Notifier{db: db, hub: hub, jobs: queue, clock: clock, pushes: pushes}
	queue.Register(notifier.getDeliveryJob())
	return notifier
}

// Notify addresses content to the given members.
func (n *Notifier) Notify(ctx context.Context, tx *database.Tx, content Notification, userIDs ...uuid.UUID) error {
	id, err := n.insertContent(ctx, tx, content, nil)
	if err != nil {
		return err
	}
	return n.addRecipients(ctx, tx, id, `u.id = ANY($2)`, userIDs)
}

// NotifyEveryone addresses content to every member. A job lists them, so the time that this takes
// does not depend on their number.
func (n *Notifier) NotifyEveryone(ctx context.Context, tx *database.Tx, content Notification) error {
	_, err := n.insertContent(ctx, tx, content, new(audienceEveryone))
	return err
}

// NotifyFollowers is NotifyEveryone for the followers of content.ActorID.
func (n *Notifier) NotifyFollowers(ctx context.Context, tx *database.Tx, content Notification) error {
	_, err := n.insertContent(ctx, tx, content, new(audienceFollowers))
	return err
}

// CorrectBody replaces the body of the notifications about a target or an item that was edited.
func CorrectBody(ctx context.Context, tx *database.Tx, kind Kind, id uuid.UUID, body string) error {
	_, err := tx.Exec(ctx, `UPDATE notifications SET body = $3 WHERE type = $1 AND (target_id = $2 OR item_id = $2)`,
		kind.Type, id, shortenBody(body))
	return err
}

// Withdraw deletes the notifications about a target or an item that was removed.
func Withdraw(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM notifications WHERE target_id = $1 OR item_id = $1`, id)
	return err
}

func shortenBody(body string) string {
	return text.Truncate(text.CleanLine(body), maxBodyBytes)
}

func (n *Notifier) insertContent(ctx context.Context, tx *database.Tx, content Notification, audience *string) (uuid.UUID, error) {
	var actorName string
	if content.ActorID != nil {
		if err := tx.QueryRow(ctx, `SELECT display_name FROM users WHERE id = $1`, content.ActorID).Scan(&actorName); err != nil {
			return uuid.Nil, err
		}
	}
	id, err := uuid.NewV7()
	if err != nil {
		return uuid.Nil, err
	}
	kind, titles := content.Kind, strings.NewReplacer(actorPlaceholder, text.Isolate(actorName))
	_, err = tx.Exec(ctx, `
		INSERT INTO notifications
			(id, type, category, title_ar, title_en, body, actor_id, target_type, target_id, item_id, created_at, audience)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
		id, kind.Type, kind.Category, titles.Replace(kind.ArabicTitle), titles.Replace(kind.EnglishTitle),
		shortenBody(content.Body), content.ActorID, kind.TargetType, content.TargetID, content.ItemID, n.clock.Now(), audience)
	n.jobs.EnqueueOnCommit(tx, deliveryJobName, id)
	return id, err
}

// insertRecipients addresses notification $1 to the members u for whom a condition, appended to it, holds.
var insertRecipients = `
	INSERT INTO notification_recipients (notification_id, user_id, created_at)
	SELECT n.id, u.id, n.created_at FROM notifications n, users u
	WHERE n.id = $1 AND u.id IS DISTINCT FROM n.actor_id AND ` + member.IsVisible("u", "n.actor_id") + ` AND `

// addRecipients also tells each recipient's open app.
func (n *Notifier) addRecipients(ctx context.Context, tx *database.Tx, id uuid.UUID, condition string, args ...any) error {
	scanEvent := func(row pgx.CollectableRow) (realtime.Event, error) {
		userID, err := pgx.RowTo[uuid.UUID](row)
		return newCreatedEvent(realtime.GetUserChannel(userID), id), err
	}
	events, err := database.QueryRows(ctx, tx, scanEvent, insertRecipients+condition+` RETURNING user_id`, append([]any{id}, args...)...)
	if err != nil {
		return err
	}
	return n.hub.PublishOnCommit(ctx, tx, events...)
}

func newCreatedEvent(channel realtime.Channel, id uuid.UUID) realtime.Event {
	return realtime.Event{Channel: channel, Type: "notification.created", Payload: api.ResourceReference{ID: id}}
}
