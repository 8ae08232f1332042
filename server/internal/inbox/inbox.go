// Package inbox lets a member read their notifications and choose which are pushed.
package inbox

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/session"
)

// maxUnreadCount is where the badge shows "99+", so counting further is wasted.
const maxUnreadCount = 100

// fromVisible selects the notifications of viewer $1. A later block or ban hides an actor's earlier ones.
var fromVisible = `
	FROM notification_recipients r
	JOIN notifications n ON n.id = r.notification_id
	LEFT JOIN users actor ON actor.id = n.actor_id
	WHERE r.user_id = $1 AND (n.actor_id IS NULL OR ` + member.IsVisible("actor", "$1") + `) `

// Service handles /notifications and the push settings.
type Service struct {
	*platform.Platform
}

// NewService registers the clean-up of old notifications and of deleted accounts.
func NewService(p *platform.Platform) *Service {
	p.Deadlines.Schedule("delete old notifications", "@hourly", func(ctx context.Context) error {
		_, err := p.DB.Exec(ctx, `DELETE FROM notifications WHERE created_at < $1`, p.Clock.Now().AddDate(0, 0, -60))
		return err
	})
	p.OnAccountDeletion.Add(func(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
		return database.ExecAll(ctx, tx, []string{
			`DELETE FROM notifications WHERE actor_id = $1`,
			`DELETE FROM notification_recipients WHERE user_id = $1`,
		}, userID)
	})
	return &Service{Platform: p}
}

func (s *Service) scanNotification(row pgx.CollectableRow) (api.Notification, error) {
	var n api.Notification
	var actor *member.Row
	err := row.Scan(&n.ID, &n.Type, &n.Category, &n.Title, &n.Body, &n.TargetType, &n.TargetID, &n.ItemID, &n.Read, &n.CreatedAt, &actor)
	if actor != nil {
		n.Actor = new(s.Members.Present(*actor))
	}
	return n, err
}

// ListNotifications returns a page of the viewer's notifications.
func (s *Service) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	getKey := func(n api.Notification) page.TimeKey { return page.TimeKey{Time: n.CreatedAt, ID: n.ID} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.Notification, error) {
		return database.QueryRows(ctx, s.DB, s.scanNotification, `
			SELECT n.id, n.type, n.category,
				CASE (SELECT language FROM users WHERE id = $1) WHEN 'en' THEN n.title_en ELSE n.title_ar END,
				n.body, n.target_type, n.target_id, n.item_id, r.is_read, r.created_at, `+member.Select("actor")+fromVisible+`
				AND (r.created_at, r.notification_id) < ($2, $3)
			ORDER BY r.created_at DESC, r.notification_id DESC LIMIT $4`,
			session.GetUserID(ctx), key.Time, key.ID, page.QueryLimit)
	})
	return api.ListNotifications200JSONResponse(result), err
}

// GetUnreadCount returns the number on the bell.
func (s *Service) GetUnreadCount(ctx context.Context, _ api.GetUnreadCountRequestObject) (api.GetUnreadCountResponseObject, error) {
	count, err := database.QueryOne(ctx, s.DB, pgx.RowTo[int],
		`SELECT count(*) FROM (SELECT `+fromVisible+`AND NOT r.is_read LIMIT $2) unread`, session.GetUserID(ctx), maxUnreadCount)
	return api.GetUnreadCount200JSONResponse{Count: count}, err
}

// MarkAllNotificationsRead clears the bell.
func (s *Service) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	_, err := s.DB.Exec(ctx, `UPDATE notification_recipients SET is_read = true WHERE user_id = $1 AND NOT is_read`, session.GetUserID(ctx))
	return api.MarkAllNotificationsRead204Response{}, err
}

// MarkNotificationRead succeeds for a notification that was withdrawn after its push, too.
func (s *Service) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	_, err := s.DB.Exec(ctx, `UPDATE notification_recipients SET is_read = true WHERE notification_id = $1 AND user_id = $2`,
		request.ID, session.GetUserID(ctx))
	return api.MarkNotificationRead204Response{}, err
}
