package forum

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/database"
)

// AcceptReply marks a reply as the question's answer, in place of any other.
func (s *Service) AcceptReply(ctx context.Context, request api.AcceptReplyRequestObject) (api.AcceptReplyResponseObject, error) {
	topic, err := s.setAcceptedReply(ctx, request.ID, &request.Body.ID)
	return api.AcceptReply200JSONResponse(topic), err
}

// ClearAcceptedReply leaves the question without an answer.
func (s *Service) ClearAcceptedReply(ctx context.Context, request api.ClearAcceptedReplyRequestObject) (api.ClearAcceptedReplyResponseObject, error) {
	topic, err := s.setAcceptedReply(ctx, request.ID, nil)
	return api.ClearAcceptedReply200JSONResponse(topic), err
}

func (s *Service) setAcceptedReply(ctx context.Context, topicID uuid.UUID, replyID *uuid.UUID) (api.Topic, error) {
	return s.changeTopic(ctx, topicID, func(tx *database.Tx, topic api.Topic) error {
		if err := cmp.Or(requireAuthor(ctx, topic.AuthorID), requireKind(topic, api.TopicKindQuestion)); err != nil {
			return err
		}
		if replyID != nil {
			if _, err := s.loadReferencedReply(ctx, tx, "id", topic.ID, *replyID); err != nil {
				return err
			}
		}
		if _, err := tx.Exec(ctx, `UPDATE topics SET accepted_reply_id = $2 WHERE id = $1`, topic.ID, replyID); err != nil {
			return err
		}
		return s.publishTopicChange(ctx, tx, topic.ID)
	})
}
