// Package thread keeps the messages under an occasion or a condolence notice.
package thread

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

// The channel kinds of a thread's parents. Each has the thread_messages column <kind>_id.
const (
	KindNews     = "news"
	KindOccasion = "occasion"
)

var postingLimit = ratelimit.Rule{Name: "thread-messages", MaxCount: 60, Window: time.Minute}

var selectMessages = `
	SELECT m.id, m.occasion_id, m.news_id, m.text, m.created_at, ` + member.Select("u") + `
	FROM thread_messages m JOIN users u ON u.id = m.user_id `

// Service stores messages. The parent's feature decides who may read and write them.
type Service struct {
	*platform.Platform
}

// NewService makes messages reportable and erasable.
func NewService(p *platform.Platform) *Service {
	s := &Service{Platform: p}
	p.Reportables[api.ReportTargetTypeThreadMessage] = platform.Reportable{Load: s.loadReported, Remove: s.removeMessage}
	p.OnAccountDeletion.Add(func(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
		_, err := tx.Exec(ctx, `DELETE FROM thread_messages WHERE user_id = $1`, userID)
		return err
	})
	return s
}

func (s *Service) scanMessage(row pgx.CollectableRow) (api.ThreadMessage, error) {
	var message api.ThreadMessage
	var author member.Row
	err := row.Scan(&message.ID, &message.OccasionID, &message.NewsID, &message.Text, &message.CreatedAt, &author)
	message.UserID, message.Author = author.ID, s.Members.Present(author)
	return message, err
}

func (s *Service) loadMessage(ctx context.Context, id uuid.UUID) (api.ThreadMessage, error) {
	message, err := database.QueryOne(ctx, s.DB, s.scanMessage, selectMessages+`WHERE m.id = $1`, id)
	return message, apperror.ReplaceNoRows(err, "message %s does not exist", id)
}

// ListMessages returns a page of parent's messages, newest first.
func (s *Service) ListMessages(ctx context.Context, parent realtime.Channel, cursor *string) (page.Result[api.ThreadMessage], error) {
	getKey := func(message api.ThreadMessage) page.TimeKey {
		return page.TimeKey{Time: message.CreatedAt, ID: message.ID}
	}
	return page.Load(cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.ThreadMessage, error) {
		return database.QueryRows(ctx, s.DB, s.scanMessage, selectMessages+`
			WHERE m.`+parent.Kind+`_id = $2 AND (m.created_at, m.id) < ($3, $4) AND `+member.IsVisible("u", "$1")+`
			ORDER BY m.created_at DESC, m.id DESC LIMIT $5`,
			session.GetUserID(ctx), parent.ID, key.Time, key.ID, page.QueryLimit)
	})
}

// CreateMessage adds the viewer's message. lockParent locks the parent's row, and refuses a parent
// that takes no messages.
func (s *Service) CreateMessage(
	ctx context.Context, parent realtime.Channel, input api.ThreadMessageInput, idempotencyKey *string,
	lockParent func(tx *database.Tx) error,
) (api.ThreadMessage, error) {
	userID := session.GetUserID(ctx)
	var form text.Form
	form.CleanParagraphs("text", &input.Text, 1, 500)
	if err := wordfilter.Validate(ctx, s.DB, &form); err != nil {
		return api.ThreadMessage{}, err
	}
	if err := s.Limiter.Check(ctx, postingLimit, userID); err != nil {
		return api.ThreadMessage{}, err
	}
	id, err := idempotency.Create(ctx, s.DB, idempotencyKey, []any{parent, input}, func(tx *database.Tx, id uuid.UUID) error {
		if err := lockParent(tx); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `INSERT INTO thread_messages (id, `+parent.Kind+`_id, user_id, text, created_at) VALUES ($1, $2, $3, $4, $5)`,
			id, parent.ID, userID, input.Text, s.Clock.Now())
		if err != nil {
			return err
		}
		return s.publishChange(ctx, tx, parent)
	})
	if err != nil {
		return api.ThreadMessage{}, err
	}
	return s.loadMessage(ctx, id)
}

// DeleteThreadMessage lets the author or an admin delete a message.
func (s *Service) DeleteThreadMessage(ctx context.Context, request api.DeleteThreadMessageRequestObject) (api.DeleteThreadMessageResponseObject, error) {
	viewer := session.GetViewer(ctx)
	message, err := s.loadMessage(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	isAuthor := message.UserID == viewer.UserID
	if !isAuthor && !viewer.IsAdmin() {
		return nil, apperror.Forbidden(api.ErrorCodeForbidden, "message %s belongs to another member", message.ID)
	}
	return api.DeleteThreadMessage204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := s.removeMessage(ctx, tx, message.ID); err != nil || isAuthor {
			return err
		}
		return s.Audit.Record(ctx, tx, api.AuditActionMessageDeleted, message.UserID, message.Author.DisplayName)
	})
}

func (s *Service) removeMessage(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	parents, err := database.QueryRows(ctx, tx, pgx.RowToStructByPos[realtime.Channel], `
		DELETE FROM thread_messages WHERE id = $1
		RETURNING CASE WHEN news_id IS NULL THEN $2 ELSE $3 END, coalesce(news_id, occasion_id)`, id, KindOccasion, KindNews)
	if err != nil || len(parents) == 0 {
		return err
	}
	return s.publishChange(ctx, tx, parents[0])
}

func (s *Service) publishChange(ctx context.Context, tx *database.Tx, parent realtime.Channel) error {
	return s.Hub.PublishOnCommit(ctx, tx, realtime.Event{Channel: parent, Type: "thread.changed", Payload: api.ResourceReference{ID: parent.ID}})
}

func (s *Service) loadReported(ctx context.Context, id uuid.UUID) (platform.ReportedContent, error) {
	message, err := s.loadMessage(ctx, id)
	return platform.ReportedContent{AuthorID: message.UserID, Text: message.Text}, err
}
