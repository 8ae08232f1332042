package news

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
)

var notificationKinds = map[api.NewsType]notification.Kind{
	api.NewsTypeNews: {
		Type: "news_published", Category: api.NotificationCategoryNews, TargetType: api.TargetTypeNews,
		ArabicTitle: "خبر جديد", EnglishTitle: "Tribe news",
	},
	api.NewsTypeCondolence: {
		Type: "condolence_published", Category: api.NotificationCategoryCondolences, TargetType: api.TargetTypeNews,
		ArabicTitle: "إنا لله وإنا إليه راجعون", EnglishTitle: "Condolence notice",
	},
}

type lockedItem struct {
	Type     api.NewsType
	Title    string
	ImageIDs []uuid.UUID
}

func lockItem(ctx context.Context, tx *database.Tx, id uuid.UUID) (lockedItem, error) {
	item, err := database.QueryOne(ctx, tx, pgx.RowToStructByPos[lockedItem],
		`SELECT type, title, image_ids FROM news_items WHERE id = $1 FOR NO KEY UPDATE`, id)
	return item, apperror.ReplaceNoRows(err, "news item %s does not exist", id)
}

func cleanInput(input *api.NewsInput) error {
	if input.ImageIds == nil {
		input.ImageIds = &[]uuid.UUID{}
	}
	var form text.Form
	form.CleanLine("title", &input.Title, 1, 120)
	if input.Type == api.NewsTypeNews {
		input.Condolence = nil
		form.CleanParagraphs("body", &input.Body, 1, 5000)
		return form.Err()
	}
	form.CleanParagraphs("body", &input.Body, 0, 5000)
	if details := input.Condolence; details != nil {
		form.CleanLine("condolence.deceasedName", details.DeceasedName, 0, 120)
		form.CleanLine("condolence.relatives", details.Relatives, 0, 200)
		form.CleanLine("condolence.mosque", details.Mosque, 0, 120)
		form.CleanLine("condolence.cemetery", details.Cemetery, 0, 120)
		form.CleanLine("condolence.menVenue", details.MenVenue, 0, 200)
		form.CleanLine("condolence.womenVenue", details.WomenVenue, 0, 200)
		form.CleanLine("condolence.days", details.Days, 0, 200)
	}
	return form.Err()
}

// CreateNews publishes an item and notifies every member.
func (s *Service) CreateNews(ctx context.Context, request api.CreateNewsRequestObject) (api.CreateNewsResponseObject, error) {
	input := request.Body
	if err := cleanInput(input); err != nil {
		return nil, err
	}
	id, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		if err := s.Images.Attach(ctx, tx, *input.ImageIds, nil); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO news_items (id, type, title, body, image_ids, condolence, author_id, published_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
			id, input.Type, input.Title, input.Body, input.ImageIds, input.Condolence, session.GetUserID(ctx), s.Clock.Now())
		if err != nil {
			return err
		}
		content := notification.Notification{Kind: notificationKinds[input.Type], TargetID: id, Body: input.Title}
		if err := s.Notifier.NotifyEveryone(ctx, tx, content); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, api.AuditActionNewsPublished, id, input.Title)
	})
	if err != nil {
		return nil, err
	}
	item, err := s.loadItem(ctx, id)
	return api.CreateNews201JSONResponse(item), err
}

// UpdateNews corrects an item, and the notification that announced it.
func (s *Service) UpdateNews(ctx context.Context, request api.UpdateNewsRequestObject) (api.UpdateNewsResponseObject, error) {
	id, input := request.ID, request.Body
	if err := cleanInput(input); err != nil {
		return nil, err
	}
	err := s.DB.Transact(ctx, func(tx *database.Tx) error {
		previous, err := lockItem(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := s.Images.Attach(ctx, tx, *input.ImageIds, previous.ImageIDs); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			UPDATE news_items SET type = $2, title = $3, body = $4, image_ids = $5, condolence = $6, edited_at = $7 WHERE id = $1`,
			id, input.Type, input.Title, input.Body, input.ImageIds, input.Condolence, s.Clock.Now())
		if err != nil {
			return err
		}
		if err := notification.CorrectBody(ctx, tx, notificationKinds[previous.Type], id, input.Title); err != nil {
			return err
		}
		return s.recordChange(ctx, tx, api.AuditActionNewsEdited, id, input.Title)
	})
	if err != nil {
		return nil, err
	}
	item, err := s.loadItem(ctx, id)
	return api.UpdateNews200JSONResponse(item), err
}

// DeleteNews deletes an item with its images, messages and notifications.
func (s *Service) DeleteNews(ctx context.Context, request api.DeleteNewsRequestObject) (api.DeleteNewsResponseObject, error) {
	return api.DeleteNews204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error { return s.removeItem(ctx, tx, request.ID) })
}

func (s *Service) removeIfPresent(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if err := s.removeItem(ctx, tx, id); !apperror.HasCode(err, api.ErrorCodeNotFound) {
		return err
	}
	return nil
}

func (s *Service) removeItem(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	item, err := lockItem(ctx, tx, id)
	if err != nil {
		return err
	}
	if err := s.Images.Attach(ctx, tx, nil, item.ImageIDs); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `DELETE FROM news_items WHERE id = $1`, id); err != nil {
		return err
	}
	if err := notification.Withdraw(ctx, tx, id); err != nil {
		return err
	}
	return s.recordChange(ctx, tx, api.AuditActionNewsDeleted, id, item.Title)
}

// recordChange audits an admin's action and tells the open lists and detail screens.
func (s *Service) recordChange(ctx context.Context, tx *database.Tx, action api.AuditAction, id uuid.UUID, title string) error {
	if err := s.Audit.Record(ctx, tx, action, id, title); err != nil {
		return err
	}
	return s.Hub.PublishOnCommit(ctx, tx, realtime.NewChangeEvents("news.changed", id, realtime.Feed, getChannel(id))...)
}
