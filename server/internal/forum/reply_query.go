package forum

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/session"
)

// selectReplies takes the viewer's id as $1.
var selectReplies = `
	SELECT r.id, r.topic_id, r.position, r.body, r.upvotes, r.edited_at IS NOT NULL, r.created_at, ` + member.Select("u") + `,
		(SELECT true FROM reply_upvotes WHERE reply_id = r.id AND user_id = $1) IS NOT NULL,
		` + selectExcerpt("r.quoted_reply_id") + `
	FROM replies r JOIN users u ON u.id = r.user_id `

type excerptRow struct {
	ID     uuid.UUID
	Body   string
	Author member.Row
}

// selectExcerpt returns the SQL expression that selects the reply with the id in idColumn as an
// excerptRow, or null if the viewer, $1, may not see it.
func selectExcerpt(idColumn string) string {
	return `CASE WHEN ` + idColumn + ` IS NOT NULL THEN (
		SELECT ROW(excerpt.id, left(excerpt.body, 300), ` + member.Select("writer") + `)
		FROM replies excerpt JOIN users writer ON writer.id = excerpt.user_id
		WHERE excerpt.id = ` + idColumn + ` AND ` + member.IsVisible("writer", "$1") + `) END`
}

func (s *Service) presentExcerpt(row *excerptRow) *api.ReplyExcerpt {
	if row == nil {
		return nil
	}
	return &api.ReplyExcerpt{ID: row.ID, Body: row.Body, Author: s.Members.Present(row.Author)}
}

func (s *Service) scanReply(row pgx.CollectableRow) (api.Reply, error) {
	var r api.Reply
	var author member.Row
	var quote *excerptRow
	err := row.Scan(&r.ID, &r.TopicID, &r.Position, &r.Body, &r.Upvotes, &r.IsEdited, &r.CreatedAt, &author, &r.IsUpvoted, &quote)
	r.UserID, r.Author, r.Quote = author.ID, s.Members.Present(author), s.presentExcerpt(quote)
	return r, err
}

// loadReply returns a reply if the viewer may see both its author and its topic's.
func (s *Service) loadReply(ctx context.Context, q database.Querier, id uuid.UUID) (api.Reply, error) {
	viewer := session.GetViewer(ctx)
	reply, err := database.QueryOne(ctx, q, s.scanReply, selectReplies+`
		JOIN topics t ON t.id = r.topic_id JOIN users topic_author ON topic_author.id = t.author_id
		WHERE r.id = $2 AND ($3 OR `+isAuthorVisible+` AND `+member.IsVisible("topic_author", "$1")+`)`,
		viewer.UserID, id, viewer.IsAdmin())
	return reply, apperror.ReplaceNoRows(err, "reply %s does not exist", id)
}

// loadReferencedReply returns the reply of topicID that the request's field names.
func (s *Service) loadReferencedReply(ctx context.Context, tx *database.Tx, field string, topicID, replyID uuid.UUID) (api.Reply, error) {
	reply, err := s.loadReply(ctx, tx, replyID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) || err == nil && reply.TopicID != topicID {
		return reply, apperror.Invalid(field, api.ErrorCodeReplyUnavailable, "topic %s has no reply %s", topicID, replyID)
	}
	return reply, err
}

func lockTopicRowOfReply(ctx context.Context, tx *database.Tx, replyID uuid.UUID) error {
	_, err := tx.Exec(ctx, `SELECT FROM topics WHERE id = (SELECT topic_id FROM replies WHERE id = $1) FOR NO KEY UPDATE`, replyID)
	return err
}

// changeReply calls change with the reply while its topic is locked, and returns the reply as committed.
func (s *Service) changeReply(ctx context.Context, id uuid.UUID, change func(tx *database.Tx, reply api.Reply) error) (api.Reply, error) {
	err := s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := lockTopicRowOfReply(ctx, tx, id); err != nil {
			return err
		}
		reply, err := s.loadReply(ctx, tx, id)
		if err != nil {
			return err
		}
		if err := change(tx, reply); err != nil {
			return err
		}
		return s.publishReplyChange(ctx, tx, reply.TopicID, reply.ID, reply.UserID)
	})
	if err != nil {
		return api.Reply{}, err
	}
	return s.loadReply(ctx, s.DB, id)
}

// GetReply returns one reply.
func (s *Service) GetReply(ctx context.Context, request api.GetReplyRequestObject) (api.GetReplyResponseObject, error) {
	reply, err := s.loadReply(ctx, s.DB, request.ID)
	return api.GetReply200JSONResponse(reply), err
}
