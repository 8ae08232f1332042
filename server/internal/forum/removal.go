package forum

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

// authorizeRemoval admits the author, and an admin, whose action it records.
func (s *Service) authorizeRemoval(ctx context.Context, tx *database.Tx, authorID uuid.UUID, action api.AuditAction, subjectID uuid.UUID, subject string) error {
	if viewer := session.GetViewer(ctx); viewer.IsAdmin() && viewer.UserID != authorID {
		return s.Audit.Record(ctx, tx, action, subjectID, subject)
	}
	return requireAuthor(ctx, authorID)
}

// DeleteTopic lets the author or an admin delete a topic.
func (s *Service) DeleteTopic(ctx context.Context, request api.DeleteTopicRequestObject) (api.DeleteTopicResponseObject, error) {
	return api.DeleteTopic204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		topic, err := s.loadTopic(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := s.authorizeRemoval(ctx, tx, topic.AuthorID, api.AuditActionTopicDeleted, topic.ID, topic.Title); err != nil {
			return err
		}
		return s.removeTopic(ctx, tx, topic.ID)
	})
}

// DeleteReply lets the author or an admin delete a reply.
func (s *Service) DeleteReply(ctx context.Context, request api.DeleteReplyRequestObject) (api.DeleteReplyResponseObject, error) {
	return api.DeleteReply204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		reply, err := s.loadReply(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if err := s.authorizeRemoval(ctx, tx, reply.UserID, api.AuditActionReplyDeleted, reply.UserID, reply.Author.DisplayName); err != nil {
			return err
		}
		return s.removeReply(ctx, tx, reply.ID)
	})
}

// removeTopic also removes the replies, and takes back their points.
func (s *Service) removeTopic(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if err := lockTopicRow(ctx, tx, id); err != nil {
		return err
	}
	contentIDs, err := database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
		WITH deleted AS (DELETE FROM topics WHERE id = $1 RETURNING id)
		SELECT id FROM deleted UNION ALL SELECT id FROM replies WHERE topic_id = $1`, id)
	if err != nil || len(contentIDs) == 0 {
		return err
	}
	if err := s.reversePoints(ctx, tx, contentIDs...); err != nil {
		return err
	}
	if err := notification.Withdraw(ctx, tx, id); err != nil {
		return err
	}
	return s.publishTopicChange(ctx, tx, id, realtime.Feed)
}

func (s *Service) removeReply(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	if err := lockTopicRowOfReply(ctx, tx, id); err != nil {
		return err
	}
	topicID, err := database.QueryOne(ctx, tx, pgx.RowTo[uuid.UUID], `DELETE FROM replies WHERE id = $1 RETURNING topic_id`, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE topics SET reply_count = reply_count - 1 WHERE id = $1`, topicID); err != nil {
		return err
	}
	if err := s.reversePoints(ctx, tx, id); err != nil {
		return err
	}
	if err := notification.Withdraw(ctx, tx, id); err != nil {
		return err
	}
	if err := s.Hub.PublishOnCommit(ctx, tx, realtime.NewChangeEvents("reply.deleted", id, getChannel(topicID))...); err != nil {
		return err
	}
	return s.publishTopicChange(ctx, tx, topicID)
}

func (s *Service) loadReportedTopic(ctx context.Context, id uuid.UUID) (platform.ReportedContent, error) {
	topic, err := s.loadTopic(ctx, s.DB, id)
	content := platform.ReportedContent{AuthorID: topic.AuthorID, Text: topic.Title + "\n" + topic.Body}
	for _, option := range topic.Options {
		content.Text += "\n" + option.Label
	}
	if topic.Riddle != nil && topic.Riddle.Answer != nil {
		content.Text += "\n" + *topic.Riddle.Answer
	}
	return content, err
}

func (s *Service) loadReportedReply(ctx context.Context, id uuid.UUID) (platform.ReportedContent, error) {
	reply, err := s.loadReply(ctx, s.DB, id)
	return platform.ReportedContent{AuthorID: reply.UserID, Text: reply.Body}, err
}

// eraseMember removes what the member wrote, and forgets how they voted. Poll results and scores stay.
func (s *Service) eraseMember(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	if err := removeEach(ctx, tx, s.removeTopic, `SELECT id FROM topics WHERE author_id = $1`, userID); err != nil {
		return err
	}
	if err := removeEach(ctx, tx, s.removeReply, `SELECT id FROM replies WHERE user_id = $1`, userID); err != nil {
		return err
	}
	return database.ExecAll(ctx, tx, []string{
		`DELETE FROM poll_votes WHERE user_id = $1`,
		`DELETE FROM riddle_guesses WHERE user_id = $1`,
		`DELETE FROM topic_upvotes WHERE user_id = $1`,
		`DELETE FROM reply_upvotes WHERE user_id = $1`,
	}, userID)
}

func removeEach(ctx context.Context, tx *database.Tx, remove func(context.Context, *database.Tx, uuid.UUID) error, selectIDs string, userID uuid.UUID) error {
	ids, err := database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], selectIDs, userID)
	if err != nil {
		return err
	}
	for _, id := range ids {
		if err := remove(ctx, tx, id); err != nil {
			return err
		}
	}
	return nil
}
