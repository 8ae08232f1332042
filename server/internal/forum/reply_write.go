package forum

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

const maxReplyLength = 2000

var replyLimit = ratelimit.Rule{Name: "replies", MaxCount: 30, Window: time.Minute}

var (
	repliedKind = notification.Kind{
		Type: "topic_replied", Category: api.NotificationCategoryReplies, TargetType: api.TargetTypeTopic,
		ArabicTitle: "ردّ جديد من {actor} على موضوعك", EnglishTitle: "{actor} replied to your topic",
	}
	quotedKind = notification.Kind{
		Type: "reply_quoted", Category: api.NotificationCategoryReplies, TargetType: api.TargetTypeTopic,
		ArabicTitle: "تعقيب من {actor} على ردّك", EnglishTitle: "{actor} quoted your reply",
	}
)

func cleanReplyBody(ctx context.Context, tx *database.Tx, topic api.Topic, body string) (string, error) {
	maxLength := maxReplyLength
	if topic.Kind == api.TopicKindPoetry {
		maxLength = maxVerseLength
	}
	var form text.Form
	form.CleanParagraphs("body", &body, 1, maxLength)
	return body, wordfilter.Validate(ctx, tx, &form)
}

// CreateReply adds a reply, or a verse, to the end of a thread.
func (s *Service) CreateReply(ctx context.Context, request api.CreateReplyRequestObject) (api.CreateReplyResponseObject, error) {
	if err := s.Limiter.Check(ctx, replyLimit, session.GetUserID(ctx)); err != nil {
		return nil, err
	}
	id, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		topic, err := s.lockTopic(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		reply, err := s.buildReply(ctx, tx, topic, id, *request.Body)
		if err != nil {
			return err
		}
		if err := s.insertReply(ctx, tx, reply); err != nil {
			return err
		}
		return s.notifyOfReply(ctx, tx, topic, reply)
	})
	if err != nil {
		return nil, err
	}
	reply, err := s.loadReply(ctx, s.DB, id)
	return api.CreateReply201JSONResponse(reply), err
}

// newReply is a validated reply that is not stored yet.
type newReply struct {
	id, topicID, userID uuid.UUID
	body                string
	// quotedReplyID and quotedUserID are nil unless the reply quotes another.
	quotedReplyID, quotedUserID *uuid.UUID
}

func (s *Service) buildReply(ctx context.Context, tx *database.Tx, topic api.Topic, id uuid.UUID, input api.ReplyInput) (newReply, error) {
	if err := requireUnlocked(topic); err != nil {
		return newReply{}, err
	}
	body, err := cleanReplyBody(ctx, tx, topic, input.Body)
	if err != nil {
		return newReply{}, err
	}
	if topic.Kind == api.TopicKindPoetry {
		if err := checkNextVerse(topic, body); err != nil {
			return newReply{}, err
		}
	}
	reply := newReply{id: id, topicID: topic.ID, userID: session.GetUserID(ctx), body: body}
	if input.QuotedReplyID == nil {
		return reply, nil
	}
	quoted, err := s.loadReferencedReply(ctx, tx, "quotedReplyId", topic.ID, *input.QuotedReplyID)
	reply.quotedReplyID, reply.quotedUserID = &quoted.ID, &quoted.UserID
	return reply, err
}

func (s *Service) insertReply(ctx context.Context, tx *database.Tx, reply newReply) error {
	_, err := tx.Exec(ctx, `
		WITH topic AS (
			UPDATE topics SET reply_count = reply_count + 1, last_reply_position = last_reply_position + 1
			WHERE id = $2 RETURNING last_reply_position)
		INSERT INTO replies (id, topic_id, position, user_id, body, quoted_reply_id, created_at)
		SELECT $1, $2, last_reply_position, $3, $4, $5, $6 FROM topic`,
		reply.id, reply.topicID, reply.userID, reply.body, reply.quotedReplyID, s.Clock.Now())
	if err != nil {
		return err
	}
	if err := s.recordPoints(ctx, tx, reply.userID, api.ReputationReasonReplyCreated, reply.id); err != nil {
		return err
	}
	if err := s.publishReplyChange(ctx, tx, reply.topicID, reply.id, reply.userID); err != nil {
		return err
	}
	return s.publishTopicChange(ctx, tx, reply.topicID)
}

// notifyOfReply sends one notification to an author who is also the quoted member.
func (s *Service) notifyOfReply(ctx context.Context, tx *database.Tx, topic api.Topic, reply newReply) error {
	kindByRecipient := map[uuid.UUID]notification.Kind{topic.AuthorID: repliedKind}
	if reply.quotedUserID != nil {
		kindByRecipient[*reply.quotedUserID] = quotedKind
	}
	delete(kindByRecipient, reply.userID)
	for recipientID, kind := range kindByRecipient {
		content := notification.Notification{Kind: kind, TargetID: topic.ID, ItemID: &reply.id, ActorID: &reply.userID, Body: reply.body}
		if err := s.Notifier.Notify(ctx, tx, content, recipientID); err != nil {
			return err
		}
	}
	return nil
}

// UpdateReply lets the author edit a reply.
func (s *Service) UpdateReply(ctx context.Context, request api.UpdateReplyRequestObject) (api.UpdateReplyResponseObject, error) {
	reply, err := s.changeReply(ctx, request.ID, func(tx *database.Tx, reply api.Reply) error {
		topic, err := s.loadTopic(ctx, tx, reply.TopicID)
		if err := cmp.Or(err, requireAuthor(ctx, reply.UserID), requireUnlocked(topic)); err != nil {
			return err
		}
		body, err := cleanReplyBody(ctx, tx, topic, request.Body.Body)
		if err != nil || body == reply.Body {
			return err
		}
		if topic.Kind == api.TopicKindPoetry {
			if err := checkVerseEdit(reply.Body, body); err != nil {
				return err
			}
		}
		return s.applyReplyEdit(ctx, tx, reply, body)
	})
	return api.UpdateReply200JSONResponse(reply), err
}

func (s *Service) applyReplyEdit(ctx context.Context, tx *database.Tx, reply api.Reply, body string) error {
	if _, err := tx.Exec(ctx, `UPDATE replies SET body = $2, edited_at = $3 WHERE id = $1`, reply.ID, body, s.Clock.Now()); err != nil {
		return err
	}
	for _, kind := range []notification.Kind{repliedKind, quotedKind} {
		if err := notification.CorrectBody(ctx, tx, kind, reply.ID, body); err != nil {
			return err
		}
	}
	// The topic repeats the text of its accepted reply.
	return s.publishTopicChange(ctx, tx, reply.TopicID)
}
