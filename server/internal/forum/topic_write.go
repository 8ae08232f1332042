package forum

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

const (
	maxTitleLength     = 120
	maxTopicBodyLength = 5000

	defaultOpenDuration = 3 * 24 * time.Hour
	maxOpenDuration     = 366 * 24 * time.Hour
)

var topicLimit = ratelimit.Rule{Name: "topics", MaxCount: 60, Window: time.Hour}

func cleanTopicText(form *text.Form, kind api.TopicKind, title, body *string) {
	form.CleanLine("title", title, 1, maxTitleLength)
	if kind == api.TopicKindPoetry {
		form.CleanParagraphs("body", body, 1, maxVerseLength)
	} else {
		form.CleanParagraphs("body", body, 0, maxTopicBodyLength)
	}
}

// cleanTopicInput also clears the options and the answer of a kind that has none.
func (s *Service) cleanTopicInput(ctx context.Context, input *api.TopicInput) error {
	options, answer := cmp.Or(input.Options, new([]string)), cmp.Or(input.Answer, new(""))
	input.Body, input.Options, input.Answer = cmp.Or(input.Body, new("")), nil, nil
	var form text.Form
	cleanTopicText(&form, input.Kind, &input.Title, input.Body)
	var kindErr error
	switch input.Kind {
	case api.TopicKindPoll:
		input.Options, kindErr = options, cleanOptions(&form, *options)
	case api.TopicKindRiddle:
		input.Answer, kindErr = answer, cleanAnswer(&form, answer)
	case api.TopicKindPoetry:
		kindErr = requireArabicVerse(*input.Body)
	}
	if err := cmp.Or(form.Err(), kindErr); err != nil {
		return err
	}
	return wordfilter.Validate(ctx, s.DB, &form)
}

// getClosingTime returns nil for a kind that never closes.
func (s *Service) getClosingTime(input *api.TopicInput) (*time.Time, error) {
	if input.Kind != api.TopicKindPoll && input.Kind != api.TopicKindRiddle {
		return nil, nil
	}
	now := s.Clock.Now()
	closesAt := cmp.Or(input.ClosesAt, new(now.Add(defaultOpenDuration)))
	if !closesAt.After(now) || closesAt.After(now.Add(maxOpenDuration)) {
		return nil, apperror.Invalid("closesAt", api.ErrorCodeClosingTimeInvalid, "closesAt %s is not within the next year", closesAt)
	}
	return closesAt, nil
}

// CreateTopic publishes a topic.
func (s *Service) CreateTopic(ctx context.Context, request api.CreateTopicRequestObject) (api.CreateTopicResponseObject, error) {
	if err := s.cleanTopicInput(ctx, request.Body); err != nil {
		return nil, err
	}
	if err := s.Limiter.Check(ctx, topicLimit, session.GetUserID(ctx)); err != nil {
		return nil, err
	}
	id, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		return s.insertTopic(ctx, tx, id, request.Body)
	})
	if err != nil {
		return nil, err
	}
	topic, err := s.loadTopic(ctx, s.DB, id)
	return api.CreateTopic201JSONResponse(topic), err
}

func (s *Service) insertTopic(ctx context.Context, tx *database.Tx, id uuid.UUID, input *api.TopicInput) error {
	userID := session.GetUserID(ctx)
	closesAt, err := s.getClosingTime(input)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		WITH topic AS (
			INSERT INTO topics (id, author_id, kind, title, body, closes_at, riddle_answer, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8))
		INSERT INTO poll_options (topic_id, label, position) SELECT $1, * FROM unnest($9::text[]) WITH ORDINALITY`,
		id, userID, input.Kind, input.Title, input.Body, closesAt, input.Answer, s.Clock.Now(), input.Options)
	if err != nil {
		return err
	}
	if err := s.recordPoints(ctx, tx, userID, api.ReputationReasonTopicCreated, id); err != nil {
		return err
	}
	return s.publishTopicChange(ctx, tx, id, realtime.Feed)
}

// UpdateTopic lets the author edit the title and the body.
func (s *Service) UpdateTopic(ctx context.Context, request api.UpdateTopicRequestObject) (api.UpdateTopicResponseObject, error) {
	topic, err := s.changeTopic(ctx, request.ID, func(tx *database.Tx, topic api.Topic) error {
		edit := *request.Body
		if err := cmp.Or(requireAuthor(ctx, topic.AuthorID), requireUnlocked(topic)); err != nil {
			return err
		}
		var form text.Form
		cleanTopicText(&form, topic.Kind, &edit.Title, &edit.Body)
		if err := wordfilter.Validate(ctx, tx, &form); err != nil {
			return err
		}
		if topic.Kind == api.TopicKindPoetry {
			if err := checkOpeningVerseEdit(topic, edit.Body); err != nil {
				return err
			}
		}
		_, err := tx.Exec(ctx, `UPDATE topics SET title = $2, body = $3, edited_at = $4 WHERE id = $1 AND (title, body) <> ($2, $3)`,
			topic.ID, edit.Title, edit.Body, s.Clock.Now())
		if err != nil {
			return err
		}
		return s.publishTopicChange(ctx, tx, topic.ID, realtime.Feed)
	})
	return api.UpdateTopic200JSONResponse(topic), err
}

// ModerateTopic pins, unpins, locks or unlocks a topic.
func (s *Service) ModerateTopic(ctx context.Context, request api.ModerateTopicRequestObject) (api.ModerateTopicResponseObject, error) {
	topic, err := s.changeTopic(ctx, request.ID, func(tx *database.Tx, topic api.Topic) error {
		isPinned, isLocked := *cmp.Or(request.Body.IsPinned, &topic.IsPinned), *cmp.Or(request.Body.IsLocked, &topic.IsLocked)
		if _, err := tx.Exec(ctx, `UPDATE topics SET is_pinned = $2, is_locked = $3 WHERE id = $1`, topic.ID, isPinned, isLocked); err != nil {
			return err
		}
		for action, isTaken := range map[api.AuditAction]bool{
			api.AuditActionTopicPinned:   isPinned && !topic.IsPinned,
			api.AuditActionTopicUnpinned: !isPinned && topic.IsPinned,
			api.AuditActionTopicLocked:   isLocked && !topic.IsLocked,
			api.AuditActionTopicUnlocked: !isLocked && topic.IsLocked,
		} {
			if !isTaken {
				continue
			}
			if err := s.Audit.Record(ctx, tx, action, topic.ID, topic.Title); err != nil {
				return err
			}
		}
		return s.publishTopicChange(ctx, tx, topic.ID, realtime.Feed)
	})
	return api.ModerateTopic200JSONResponse(topic), err
}
