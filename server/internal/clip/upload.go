package clip

import (
	"context"
	"errors"
	"image"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/imagestore"
	"ezwa/server/internal/ratelimit"
	"ezwa/server/internal/session"
	"ezwa/server/internal/storage"
	"ezwa/server/internal/transcode"
	"ezwa/server/internal/upload"
)

const (
	storyLifetime = 24 * time.Hour
	// maxStoryCount bounds the size of a page of story groups.
	maxStoryCount = 30
	// sniffLength is the number of bytes that http.DetectContentType considers.
	sniffLength = 512
)

var uploadRule = ratelimit.Rule{Name: "clip-upload", MaxCount: 60, Window: time.Hour}

// source is an accepted upload in storage.
type source struct {
	key     string
	isPhoto bool
}

// CreateClip checks and stores an uploaded reel or story, and queues its processing.
func (s *Service) CreateClip(ctx context.Context, kind api.ClipKind, form upload.Form, idempotencyKey *string) (uuid.UUID, error) {
	if err := s.Limiter.Check(ctx, uploadRule, session.GetUserID(ctx)); err != nil {
		return uuid.Nil, err
	}
	fields, err := s.parseInput(ctx, form.Fields)
	if err != nil {
		return uuid.Nil, err
	}
	stored, err := s.storeSource(ctx, kind, form)
	if err != nil {
		return uuid.Nil, err
	}
	// The other fields are left out, so that a draft edited after a lost response is still posted only once.
	fingerprint := []any{kind, form.FileBytes}
	return idempotency.Create(ctx, s.DB, idempotencyKey, fingerprint, func(tx *database.Tx, clipID uuid.UUID) error {
		return s.insertClip(ctx, tx, clipID, kind, stored, fields)
	})
}

// storeSource runs outside the transaction, since copying a large file must not hold a connection.
func (s *Service) storeSource(ctx context.Context, kind api.ClipKind, form upload.Form) (source, error) {
	isImage, err := upload.ReadFile(form, hasImageSignature)
	if err != nil {
		return source{}, err
	}
	stored := source{key: "uploads/" + uuid.NewString(), isPhoto: isImage && kind == api.ClipKindStory}
	if err := s.Files.DeleteUnlessKept(ctx, s.DB, stored.key); err != nil {
		return source{}, err
	}
	if stored.isPhoto {
		return stored, s.storePhoto(ctx, stored.key, form)
	}
	return stored, s.storeVideo(ctx, stored.key, form)
}

func hasImageSignature(file io.Reader) (bool, error) {
	header, err := io.ReadAll(io.LimitReader(file, sniffLength))
	return strings.HasPrefix(http.DetectContentType(header), "image/"), err
}

func (s *Service) storePhoto(ctx context.Context, key string, form upload.Form) error {
	photo, err := upload.ReadFile(form, func(file io.Reader) (image.Image, error) {
		return imagestore.Decode(ctx, file, imagestore.MaxSide)
	})
	if err != nil {
		return err
	}
	return s.Images.WriteJPEG(ctx, key, photo)
}

func (s *Service) storeVideo(ctx context.Context, key string, form upload.Form) error {
	_, err := s.transcoder.ProbeVideo(ctx, form.FilePath)
	switch {
	case errors.Is(err, transcode.ErrUnsupportedFormat):
		return apperror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedVideo, "file is not a video in a supported format")
	case errors.Is(err, transcode.ErrDamaged):
		return apperror.Invalid("file", api.ErrorCodeDamagedVideo, "file is a truncated or damaged video")
	case err != nil:
		return err
	}
	return s.Files.UploadFile(ctx, key, "application/octet-stream", form.FilePath)
}

func (s *Service) insertClip(ctx context.Context, tx *database.Tx, clipID uuid.UUID, kind api.ClipKind, stored source, fields input) error {
	now := s.Clock.Now()
	var expiresAt *time.Time
	if kind == api.ClipKindStory {
		expiresAt = new(now.Add(storyLifetime))
		if err := s.checkStoryLimit(ctx, tx); err != nil {
			return err
		}
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO clips (id, author_id, kind, source_key, is_photo, trim_start_seconds, sound_id, sound_mode, caption, overlay, created_at, expires_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
		clipID, session.GetUserID(ctx), kind, stored.key, stored.isPhoto, fields.trimStartSeconds, fields.soundID, fields.soundMode,
		fields.caption, fields.overlay, now, expiresAt)
	if err != nil {
		return err
	}
	s.Jobs.EnqueueOnCommit(tx, transcodeJobName, clipID)
	return storage.Keep(ctx, tx, stored.key)
}

func (s *Service) checkStoryLimit(ctx context.Context, tx *database.Tx) error {
	userID := session.GetUserID(ctx)
	if err := tx.Lock(ctx, "stories:"+userID.String()); err != nil {
		return err
	}
	storyCount, err := database.QueryOne(ctx, tx, pgx.RowTo[int],
		`SELECT count(*) FROM clips WHERE author_id = $1 AND kind = 'story' AND status <> 'failed' AND expires_at > $2`, userID, s.Clock.Now())
	if err == nil && storyCount >= maxStoryCount {
		return apperror.Conflict(api.ErrorCodeStoryLimitReached, "the member has %d unexpired stories; the maximum is %d", storyCount, maxStoryCount)
	}
	return err
}

// GetClipMedia returns the state of the viewer's own clip in any status, or of a clip that they may watch.
func (s *Service) GetClipMedia(ctx context.Context, clipID uuid.UUID) (api.Media, error) {
	media := api.Media{ID: clipID}
	var authorID uuid.UUID
	err := s.DB.QueryRow(ctx, `
		SELECT author_id, kind, status, error_code, expires_at FROM clips WHERE id = $1 AND (expires_at IS NULL OR expires_at > $2)`,
		clipID, s.Clock.Now()).Scan(&authorID, &media.Kind, &media.Status, &media.ErrorCode, &media.ExpiresAt)
	if err != nil {
		return api.Media{}, apperror.ReplaceNoRows(err, "clip %s does not exist", clipID)
	}
	if authorID != session.GetUserID(ctx) {
		if _, err := s.getVisibleClip(ctx, s.DB, clipID); err != nil {
			return api.Media{}, err
		}
	}
	if media.Status != api.MediaStatusFailed {
		media.VideoURL = new(s.signURL(getVideoKey(clipID), media.ExpiresAt))
		media.ThumbURL = new(s.signURL(getThumbnailKey(clipID), media.ExpiresAt))
	}
	return media, nil
}
