package clip

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/member"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/page"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

const maxCommentLength = 300

var (
	commentRule = ratelimit.Rule{Name: "reel-comment", MaxCount: 30, Window: time.Minute}

	commentNotification = notification.Kind{
		Type: "reel_comment", Category: api.NotificationCategoryReels, TargetType: api.TargetTypeReel,
		ArabicTitle: "تعليق جديد من {actor} على مقطعك", EnglishTitle: "{actor} commented on your reel",
	}

	// selectVisibleComments takes the viewer's id as $1.
	selectVisibleComments = `
		SELECT m.id, m.clip_id, ` + member.Select("u") + `, m.text, m.created_at
		FROM reel_comments m JOIN users u ON u.id = m.user_id
		WHERE ` + member.IsVisible("u", "$1") + ` `
)

func (s *Service) scanComment(row pgx.CollectableRow) (api.ReelComment, error) {
	var comment api.ReelComment
	var author member.Row
	err := row.Scan(&comment.ID, &comment.MediaID, &author, &comment.Text, &comment.CreatedAt)
	comment.UserID, comment.Author = author.ID, s.Members.Present(author)
	return comment, err
}

func (s *Service) getVisibleComment(ctx context.Context, commentID uuid.UUID) (api.ReelComment, error) {
	comment, err := database.QueryOne(ctx, s.DB, s.scanComment, selectVisibleComments+`AND m.id = $2`, session.GetUserID(ctx), commentID)
	return comment, apperror.ReplaceNoRows(err, "comment %s does not exist", commentID)
}

// ListReelComments returns a page of a reel's comments, newest first.
func (s *Service) ListReelComments(ctx context.Context, request api.ListReelCommentsRequestObject) (api.ListReelCommentsResponseObject, error) {
	if _, err := s.getVisibleClipOfKind(ctx, s.DB, api.ClipKindReel, request.ID); err != nil {
		return nil, err
	}
	getKey := func(comment api.ReelComment) page.TimeKey {
		return page.TimeKey{Time: comment.CreatedAt, ID: comment.ID}
	}
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.ReelComment, error) {
		return database.QueryRows(ctx, s.DB, s.scanComment,
			selectVisibleComments+`AND m.clip_id = $2 AND (m.created_at, m.id) < ($3, $4) ORDER BY m.created_at DESC, m.id DESC LIMIT $5`,
			session.GetUserID(ctx), request.ID, key.Time, key.ID, page.QueryLimit)
	})
	return api.ListReelComments200JSONResponse(result), err
}

// CreateReelComment adds a comment and notifies the reel's author.
func (s *Service) CreateReelComment(ctx context.Context, request api.CreateReelCommentRequestObject) (api.CreateReelCommentResponseObject, error) {
	var form text.Form
	form.CleanParagraphs("text", &request.Body.Text, 1, maxCommentLength)
	if err := wordfilter.Validate(ctx, s.DB, &form); err != nil {
		return nil, err
	}
	if err := s.Limiter.Check(ctx, commentRule, session.GetUserID(ctx)); err != nil {
		return nil, err
	}
	commentID, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, request, func(tx *database.Tx, id uuid.UUID) error {
		return s.insertComment(ctx, tx, request.ID, id, request.Body.Text)
	})
	if err != nil {
		return nil, err
	}
	comment, err := s.getVisibleComment(ctx, commentID)
	return api.CreateReelComment201JSONResponse(comment), err
}

func (s *Service) insertComment(ctx context.Context, tx *database.Tx, reelID, commentID uuid.UUID, commentText string) error {
	reel, err := s.lockVisibleReel(ctx, tx, reelID)
	if err != nil {
		return err
	}
	userID := session.GetUserID(ctx)
	_, err = tx.Exec(ctx, `INSERT INTO reel_comments (id, clip_id, user_id, text, created_at) VALUES ($1, $2, $3, $4, $5)`,
		commentID, reelID, userID, commentText, s.Clock.Now())
	if err != nil {
		return err
	}
	if err := s.addToCounts(ctx, tx, reelID, commentsChangedEvent, api.ReelCounts{CommentCount: 1}); err != nil {
		return err
	}
	return s.Notifier.Notify(ctx, tx, notification.Notification{
		Kind: commentNotification, TargetID: reelID, ItemID: &commentID, ActorID: &userID, Body: commentText,
	}, reel.AuthorID)
}

// DeleteReelComment deletes a comment for its author or the reel's.
func (s *Service) DeleteReelComment(ctx context.Context, request api.DeleteReelCommentRequestObject) (api.DeleteReelCommentResponseObject, error) {
	return api.DeleteReelComment204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		mayDelete, err := database.QueryOne(ctx, tx, pgx.RowTo[bool],
			`SELECT $2 IN (m.user_id, c.author_id) FROM reel_comments m JOIN clips c ON c.id = m.clip_id WHERE m.id = $1`,
			request.ID, session.GetUserID(ctx))
		if err != nil {
			return apperror.ReplaceNoRows(err, "comment %s does not exist", request.ID)
		}
		if !mayDelete {
			return apperror.Forbidden(api.ErrorCodeForbidden, "comment %s and its reel belong to other members", request.ID)
		}
		return s.removeComment(ctx, tx, request.ID)
	})
}

func (s *Service) removeComment(ctx context.Context, tx *database.Tx, commentID uuid.UUID) error {
	reelID, err := database.QueryOne(ctx, tx, pgx.RowTo[uuid.UUID], `DELETE FROM reel_comments WHERE id = $1 RETURNING clip_id`, commentID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := notification.Withdraw(ctx, tx, commentID); err != nil {
		return err
	}
	return s.addToCounts(ctx, tx, reelID, commentsChangedEvent, api.ReelCounts{CommentCount: -1})
}
