package forum

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
)

var upvoteLimit = ratelimit.Rule{Name: "upvotes", MaxCount: 120, Window: time.Minute}

// upvoteStatements take the content's id as $1 and the voter's as $2.
type upvoteStatements struct {
	add, withdraw string
}

var (
	topicUpvotes = upvoteStatements{
		add: `WITH added AS (INSERT INTO topic_upvotes (topic_id, user_id) VALUES ($1, $2))
			UPDATE topics SET score = score + 1 WHERE id = $1`,
		withdraw: `WITH withdrawn AS (DELETE FROM topic_upvotes WHERE topic_id = $1 AND user_id = $2)
			UPDATE topics SET score = score - 1 WHERE id = $1`,
	}
	replyUpvotes = upvoteStatements{
		add: `WITH added AS (INSERT INTO reply_upvotes (reply_id, user_id) VALUES ($1, $2))
			UPDATE replies SET upvotes = upvotes + 1 WHERE id = $1`,
		withdraw: `WITH withdrawn AS (DELETE FROM reply_upvotes WHERE reply_id = $1 AND user_id = $2)
			UPDATE replies SET upvotes = upvotes - 1 WHERE id = $1`,
	}
)

// applyUpvote adds or withdraws the viewer's upvote, with its reputation point. The caller has
// checked, under the topic's lock, that this is a change.
func (s *Service) applyUpvote(ctx context.Context, tx *database.Tx, statements upvoteStatements, contentID, authorID uuid.UUID, isUpvoted bool) error {
	userID := session.GetUserID(ctx)
	if authorID == userID {
		return apperror.Forbidden(api.ErrorCodeOwnUpvote, "content %s is the member's own", contentID)
	}
	statement, reason := statements.withdraw, api.ReputationReasonUpvoteWithdrawn
	if isUpvoted {
		statement, reason = statements.add, api.ReputationReasonUpvoteReceived
	}
	if _, err := tx.Exec(ctx, statement, contentID, userID); err != nil {
		return err
	}
	return s.recordPoints(ctx, tx, authorID, reason, contentID)
}

func (s *Service) setTopicUpvote(ctx context.Context, id uuid.UUID, isUpvoted bool) (api.Topic, error) {
	if err := s.Limiter.Check(ctx, upvoteLimit, session.GetUserID(ctx)); err != nil {
		return api.Topic{}, err
	}
	return s.changeTopic(ctx, id, func(tx *database.Tx, topic api.Topic) error {
		if topic.IsUpvoted == isUpvoted {
			return nil
		}
		if err := s.applyUpvote(ctx, tx, topicUpvotes, topic.ID, topic.AuthorID, isUpvoted); err != nil {
			return err
		}
		if err := s.publishTopicChange(ctx, tx, topic.ID); err != nil {
			return err
		}
		if isUpvoted {
			return s.recordScoreChange(ctx, tx, topic.ID, 1)
		}
		return s.recordScoreChange(ctx, tx, topic.ID, -1)
	})
}

func (s *Service) setReplyUpvote(ctx context.Context, id uuid.UUID, isUpvoted bool) (api.Reply, error) {
	if err := s.Limiter.Check(ctx, upvoteLimit, session.GetUserID(ctx)); err != nil {
		return api.Reply{}, err
	}
	return s.changeReply(ctx, id, func(tx *database.Tx, reply api.Reply) error {
		if reply.IsUpvoted == isUpvoted {
			return nil
		}
		return s.applyUpvote(ctx, tx, replyUpvotes, reply.ID, reply.UserID, isUpvoted)
	})
}

// UpvoteTopic adds the viewer's upvote once.
func (s *Service) UpvoteTopic(ctx context.Context, request api.UpvoteTopicRequestObject) (api.UpvoteTopicResponseObject, error) {
	topic, err := s.setTopicUpvote(ctx, request.ID, true)
	return api.UpvoteTopic200JSONResponse(topic), err
}

// WithdrawTopicUpvote removes the viewer's upvote, if there is one.
func (s *Service) WithdrawTopicUpvote(ctx context.Context, request api.WithdrawTopicUpvoteRequestObject) (api.WithdrawTopicUpvoteResponseObject, error) {
	topic, err := s.setTopicUpvote(ctx, request.ID, false)
	return api.WithdrawTopicUpvote200JSONResponse(topic), err
}

// UpvoteReply adds the viewer's upvote once.
func (s *Service) UpvoteReply(ctx context.Context, request api.UpvoteReplyRequestObject) (api.UpvoteReplyResponseObject, error) {
	reply, err := s.setReplyUpvote(ctx, request.ID, true)
	return api.UpvoteReply200JSONResponse(reply), err
}

// WithdrawReplyUpvote removes the viewer's upvote, if there is one.
func (s *Service) WithdrawReplyUpvote(ctx context.Context, request api.WithdrawReplyUpvoteRequestObject) (api.WithdrawReplyUpvoteResponseObject, error) {
	reply, err := s.setReplyUpvote(ctx, request.ID, false)
	return api.WithdrawReplyUpvote200JSONResponse(reply), err
}
