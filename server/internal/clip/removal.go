package clip

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gocloud.dev/gcerrors"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/notification"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/session"
	"ezwa/server/internal/storage"
)

// DeleteClip removes one of the viewer's own clips.
func (s *Service) DeleteClip(ctx context.Context, request api.DeleteClipRequestObject) (api.DeleteClipResponseObject, error) {
	return api.DeleteClip204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		clipID, err := database.QueryOne(ctx, tx, pgx.RowTo[uuid.UUID],
			`SELECT id FROM clips WHERE id = $1 AND author_id = $2`, request.ID, session.GetUserID(ctx))
		if err != nil {
			return apperror.ReplaceNoRows(err, "the viewer has no clip %s", request.ID)
		}
		return s.removeClip(ctx, tx, clipID)
	})
}

// removeClip serves the author, moderation and expiry alike. A clip that is already gone is not an error.
func (s *Service) removeClip(ctx context.Context, tx *database.Tx, clipID uuid.UUID) error {
	var kind api.ClipKind
	var sourceKey string
	err := tx.QueryRow(ctx, `DELETE FROM clips WHERE id = $1 RETURNING kind, source_key`, clipID).Scan(&kind, &sourceKey)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	if err := s.deleteFilesOnCommit(ctx, tx, sourceKey, getVideoKey(clipID), getThumbnailKey(clipID)); err != nil {
		return err
	}
	if err := notification.Withdraw(ctx, tx, clipID); err != nil {
		return err
	}
	if err := s.Hub.CloseChannel(ctx, tx, getReelChannel(clipID), api.ErrorCodeNotFound); err != nil {
		return err
	}
	return s.Hub.PublishOnCommit(ctx, tx, newChangedEvent(kind, clipID))
}

// deleteFilesOnCommit deletes before the request ends, because a signed URL works as long as its file exists.
// The scheduled deletion covers a crash or a storage failure.
func (s *Service) deleteFilesOnCommit(ctx context.Context, tx *database.Tx, keys ...string) error {
	tx.AfterCommit(func(ctx context.Context) {
		for _, key := range keys {
			if err := s.Files.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
				s.Logger.WarnContext(ctx, "file left to scheduled deletion", "key", key, "error", err)
			}
		}
	})
	return storage.DeleteOnCommit(ctx, tx, keys...)
}

func (s *Service) newReportableClip(kind api.ClipKind) platform.Reportable {
	load := func(ctx context.Context, clipID uuid.UUID) (platform.ReportedContent, error) {
		clip, err := s.getVisibleClipOfKind(ctx, s.DB, kind, clipID)
		return platform.ReportedContent{AuthorID: clip.AuthorID, Text: joinVisibleText(clip), ImageKey: new(getThumbnailKey(clipID))}, err
	}
	return platform.Reportable{Load: load, Remove: s.removeClip}
}

// joinVisibleText returns the caption and the text layers, which the thumbnail does not show.
func joinVisibleText(clip api.Clip) string {
	lines := []string{clip.Caption}
	for _, layer := range clip.Overlay.Layers {
		if layer.Text != nil {
			lines = append(lines, layer.Text.Content)
		}
	}
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

func (s *Service) loadReportedComment(ctx context.Context, commentID uuid.UUID) (platform.ReportedContent, error) {
	comment, err := s.getVisibleComment(ctx, commentID)
	return platform.ReportedContent{AuthorID: comment.UserID, Text: comment.Text}, err
}

// deleteMemberContent erases a deleted account's clips, and its traces on the clips of others.
func (s *Service) deleteMemberContent(ctx context.Context, tx *database.Tx, userID uuid.UUID) error {
	clipIDs, err := database.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `SELECT id FROM clips WHERE author_id = $1`, userID)
	if err != nil {
		return err
	}
	for _, clipID := range clipIDs {
		if err := s.removeClip(ctx, tx, clipID); err != nil {
			return err
		}
	}
	return database.ExecAll(ctx, tx, []string{
		`WITH deleted AS (DELETE FROM reel_likes WHERE user_id = $1 RETURNING clip_id)
		UPDATE clips SET like_count = like_count - 1 FROM deleted WHERE id = clip_id`,
		`WITH deleted AS (DELETE FROM clip_views WHERE user_id = $1 RETURNING clip_id)
		UPDATE clips SET view_count = view_count - 1 FROM deleted WHERE id = clip_id`,
		`WITH deleted AS (DELETE FROM reel_comments WHERE user_id = $1 RETURNING clip_id)
		UPDATE clips SET comment_count = comment_count - deleted_count
		FROM (SELECT clip_id, count(*) AS deleted_count FROM deleted GROUP BY clip_id) counts WHERE id = clip_id`,
	}, userID)
}
