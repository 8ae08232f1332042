package clip

import (
	"context"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/session"
)

const (
	likesChangedEvent    = "reel.likes.changed"
	commentsChangedEvent = "reel.comments.changed"
)

// RecordClipView marks a clip as seen. The author's own view is stored but not counted.
func (s *Service) RecordClipView(ctx context.Context, request api.RecordClipViewRequestObject) (api.RecordClipViewResponseObject, error) {
	return api.RecordClipView204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		if err := lockClip(ctx, tx, request.ID); err != nil {
			return err
		}
		if clip, err := s.getVisibleClip(ctx, tx, request.ID); err != nil || clip.IsViewed {
			return err
		}
		_, err := tx.Exec(ctx, `
			WITH inserted AS (INSERT INTO clip_views (clip_id, user_id, created_at) VALUES ($1, $2, $3))
			UPDATE clips SET view_count = view_count + 1 WHERE id = $1 AND author_id <> $2`,
			request.ID, session.GetUserID(ctx), s.Clock.Now())
		return err
	})
}

// LikeReel adds the viewer's like, once.
func (s *Service) LikeReel(ctx context.Context, request api.LikeReelRequestObject) (api.LikeReelResponseObject, error) {
	return api.LikeReel204Response{}, s.setLiked(ctx, request.ID, true)
}

// UnlikeReel removes the viewer's like, if there is one.
func (s *Service) UnlikeReel(ctx context.Context, request api.UnlikeReelRequestObject) (api.UnlikeReelResponseObject, error) {
	return api.UnlikeReel204Response{}, s.setLiked(ctx, request.ID, false)
}

func (s *Service) setLiked(ctx context.Context, reelID uuid.UUID, isLiked bool) error {
	statement, change := `DELETE FROM reel_likes WHERE clip_id = $1 AND user_id = $2`, -1
	if isLiked {
		statement, change = `INSERT INTO reel_likes (clip_id, user_id) VALUES ($1, $2)`, 1
	}
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		if reel, err := s.lockVisibleReel(ctx, tx, reelID); err != nil || reel.IsLiked == isLiked {
			return err
		}
		if _, err := tx.Exec(ctx, statement, reelID, session.GetUserID(ctx)); err != nil {
			return err
		}
		return s.addToCounts(ctx, tx, reelID, likesChangedEvent, api.ReelCounts{LikeCount: change})
	})
}

// addToCounts applies change to a reel's counts, and sends the new counts to its viewers.
func (s *Service) addToCounts(ctx context.Context, tx *database.Tx, reelID uuid.UUID, eventType string, change api.ReelCounts) error {
	var counts api.ReelCounts
	err := tx.QueryRow(ctx, `
		UPDATE clips SET like_count = like_count + $2, comment_count = comment_count + $3 WHERE id = $1
		RETURNING like_count, comment_count`, reelID, change.LikeCount, change.CommentCount,
	).Scan(&counts.LikeCount, &counts.CommentCount)
	if err != nil {
		return err
	}
	return s.Hub.PublishOnCommit(ctx, tx, realtime.Event{Channel: getReelChannel(reelID), Type: eventType, Payload: counts})
}
