package clip

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/member"
	"ezwa/server/internal/page"
	"ezwa/server/internal/session"
)

const homeReelCount = 6

// In these fragments c is the clip, u its author, $1 the viewer's id and $2 the current time.
const isAuthorFollowed = `EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = c.author_id)`

var (
	isPublished = `c.status = 'ready' AND (c.expires_at IS NULL OR c.expires_at > $2) AND ` + member.IsVisible("u", "$1")

	selectPublishedClips = `
		SELECT c.id, c.kind, ` + member.Select("u") + `, ` + isAuthorFollowed + `, c.duration_seconds, c.caption, c.overlay,
			c.sound_id, (SELECT jsonb_build_object('ar', arabic_name, 'en', english_name) FROM sounds WHERE id = c.sound_id),
			c.like_count, c.comment_count, CASE WHEN c.kind = 'reel' OR c.author_id = $1 THEN c.view_count ELSE 0 END,
			EXISTS (SELECT FROM reel_likes WHERE clip_id = c.id AND user_id = $1),
			EXISTS (SELECT FROM clip_views WHERE clip_id = c.id AND user_id = $1),
			c.expires_at, c.created_at
		FROM clips c JOIN users u ON u.id = c.author_id
		WHERE ` + isPublished + ` `
)

func (s *Service) scanClip(row pgx.CollectableRow) (api.Clip, error) {
	var clip api.Clip
	var author member.Row
	err := row.Scan(&clip.ID, &clip.Kind, &author, &clip.IsAuthorFollowed, &clip.DurationSeconds, &clip.Caption, &clip.Overlay,
		&clip.SoundID, &clip.SoundName, &clip.LikeCount, &clip.CommentCount, &clip.ViewCount, &clip.IsLiked, &clip.IsViewed,
		&clip.ExpiresAt, &clip.CreatedAt)
	clip.AuthorID, clip.Author = author.ID, s.Members.Present(author)
	clip.VideoURL = s.signURL(getVideoKey(clip.ID), clip.ExpiresAt)
	clip.ThumbURL = s.signURL(getThumbnailKey(clip.ID), clip.ExpiresAt)
	return clip, err
}

// queryClips appends clauses to selectPublishedClips. Their parameters start at $3.
func (s *Service) queryClips(ctx context.Context, q database.Querier, clauses string, args ...any) ([]api.Clip, error) {
	args = append([]any{session.GetUserID(ctx), s.Clock.Now()}, args...)
	return database.QueryRows(ctx, q, s.scanClip, selectPublishedClips+clauses, args...)
}

// getVisibleClip returns a published clip that the viewer may watch. Admins see every story, to judge reports.
func (s *Service) getVisibleClip(ctx context.Context, q database.Querier, clipID uuid.UUID) (api.Clip, error) {
	clips, err := s.queryClips(ctx, q, `AND c.id = $3 AND (c.kind = 'reel' OR c.author_id = $1 OR $4 OR `+isAuthorFollowed+`)`,
		clipID, session.GetViewer(ctx).IsAdmin())
	if err != nil {
		return api.Clip{}, err
	}
	if len(clips) == 0 {
		return api.Clip{}, apperror.NotFound("clip %s does not exist", clipID)
	}
	return clips[0], nil
}

func (s *Service) getVisibleClipOfKind(ctx context.Context, q database.Querier, kind api.ClipKind, clipID uuid.UUID) (api.Clip, error) {
	clip, err := s.getVisibleClip(ctx, q, clipID)
	if err == nil && clip.Kind != kind {
		return api.Clip{}, apperror.NotFound("clip %s is not a %s", clipID, kind)
	}
	return clip, err
}

// lockVisibleReel keeps the reel from being removed, and its counts from changing, until tx ends.
func (s *Service) lockVisibleReel(ctx context.Context, tx *database.Tx, reelID uuid.UUID) (api.Clip, error) {
	if err := lockClip(ctx, tx, reelID); err != nil {
		return api.Clip{}, err
	}
	return s.getVisibleClipOfKind(ctx, tx, api.ClipKindReel, reelID)
}

func lockClip(ctx context.Context, tx *database.Tx, clipID uuid.UUID) error {
	_, err := tx.Exec(ctx, `SELECT FROM clips WHERE id = $1 FOR NO KEY UPDATE`, clipID)
	return err
}

// GetClip returns one reel or story.
func (s *Service) GetClip(ctx context.Context, request api.GetClipRequestObject) (api.GetClipResponseObject, error) {
	clip, err := s.getVisibleClip(ctx, s.DB, request.ID)
	return api.GetClip200JSONResponse(clip), err
}

// ListReels returns a page of reels, newest first.
func (s *Service) ListReels(ctx context.Context, request api.ListReelsRequestObject) (api.ListReelsResponseObject, error) {
	getKey := func(reel api.Clip) page.TimeKey { return page.TimeKey{Time: reel.CreatedAt, ID: reel.ID} }
	result, err := page.Load(request.Params.Cursor, page.NewestFirst, getKey, func(key page.TimeKey) ([]api.Clip, error) {
		return s.queryReels(ctx, request.Params, key, page.QueryLimit)
	})
	return api.ListReels200JSONResponse(result), err
}

// ListHomeReels returns the latest reels for Home.
func (s *Service) ListHomeReels(ctx context.Context) ([]api.Clip, error) {
	return s.queryReels(ctx, api.ListReelsParams{}, page.NewestFirst, homeReelCount)
}

// queryReels adds only the filters that apply, so that each variant gets the plan that suits it.
func (s *Service) queryReels(ctx context.Context, filter api.ListReelsParams, before page.TimeKey, limit int) ([]api.Clip, error) {
	conditions, args := `AND c.kind = 'reel' AND (c.created_at, c.id) < ($3, $4)`, []any{before.Time, before.ID, limit}
	if filter.Following != nil && *filter.Following {
		conditions += ` AND ` + isAuthorFollowed
	}
	if filter.AuthorID != nil {
		conditions, args = conditions+` AND c.author_id = $6`, append(args, filter.AuthorID)
	}
	return s.queryClips(ctx, s.DB, conditions+` ORDER BY c.created_at DESC, c.id DESC LIMIT $5`, args...)
}
