package clip

import (
	"context"
	"errors"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/database"
	"ezwa/server/internal/realtime"
	"ezwa/server/internal/storage"
	"ezwa/server/internal/transcode"
)

const (
	// maxAttemptCount stops a file that kills or stalls its worker from being retried for ever.
	maxAttemptCount = 4
	// failedReelLifetime leaves the author's phone time to learn of the failure.
	failedReelLifetime = 7 * 24 * time.Hour
)

// pendingClip is a clip whose status is processing.
type pendingClip struct {
	ID               uuid.UUID
	AuthorID         uuid.UUID
	Kind             api.ClipKind
	SourceKey        string
	IsPhoto          bool
	TrimStartSeconds float64
	SoundID          *uuid.UUID
	SoundMode        api.ClipSoundMode
	AttemptCount     int
}

// processClip is the transcoding job. It returns an error only when another attempt may succeed.
func (s *Service) processClip(ctx context.Context, clipID uuid.UUID) error {
	clip, err := database.QueryOne(ctx, s.DB, pgx.RowToStructByPos[pendingClip], `
		UPDATE clips SET attempt_count = attempt_count + 1 WHERE id = $1 AND status = 'processing'
		RETURNING id, author_id, kind, source_key, is_photo, trim_start_seconds, sound_id, sound_mode, attempt_count`, clipID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	if clip.AttemptCount > maxAttemptCount {
		return s.markFailed(ctx, clip, api.ErrorCodeVideoProcessingFailed)
	}

	duration, err := s.writeOutputFiles(ctx, clip)
	if errors.Is(err, transcode.ErrDamaged) || errors.Is(err, transcode.ErrUnsupportedFormat) {
		s.Logger.InfoContext(ctx, "clip cannot be decoded", "clipId", clipID, "error", err)
		return s.markFailed(ctx, clip, api.ErrorCodeDamagedVideo)
	}
	if err != nil {
		return err
	}
	return s.markReady(ctx, clip, duration)
}

func (s *Service) writeOutputFiles(ctx context.Context, clip pendingClip) (duration time.Duration, err error) {
	directory, err := os.MkdirTemp("", "ezwa-transcode-")
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(directory)) }()

	output, err := s.transcodeSource(ctx, clip, directory)
	if err != nil {
		return 0, err
	}
	if err := s.Files.UploadFile(ctx, getVideoKey(clip.ID), "video/mp4", output.VideoPath); err != nil {
		return 0, err
	}
	return output.Duration, s.Files.UploadFile(ctx, getThumbnailKey(clip.ID), "image/jpeg", output.ThumbnailPath)
}

func (s *Service) transcodeSource(ctx context.Context, clip pendingClip, directory string) (transcode.Output, error) {
	sourcePath := filepath.Join(directory, "source")
	if err := s.Files.DownloadFile(ctx, clip.SourceKey, sourcePath); err != nil {
		return transcode.Output{}, err
	}
	options := transcode.Options{TrimStart: time.Duration(clip.TrimStartSeconds * float64(time.Second)), OutputDirectory: directory}
	if clip.SoundID != nil {
		soundPath, err := s.sounds.DownloadSound(ctx, *clip.SoundID, directory)
		if err != nil {
			return transcode.Output{}, err
		}
		options.Sound = &transcode.Sound{Path: soundPath, ReplacesRecordedAudio: clip.SoundMode == api.ClipSoundModeReplace}
	}
	if clip.IsPhoto {
		return s.transcoder.TranscodePhoto(ctx, sourcePath, options)
	}
	video, err := s.transcoder.ProbeVideo(ctx, sourcePath)
	if err != nil {
		return transcode.Output{}, err
	}
	return s.transcoder.TranscodeVideo(ctx, video, options)
}

func (s *Service) markReady(ctx context.Context, clip pendingClip, duration time.Duration) error {
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		updated, err := tx.Exec(ctx, `UPDATE clips SET status = 'ready', duration_seconds = $2 WHERE id = $1 AND status <> 'failed'`,
			clip.ID, duration.Seconds())
		if err != nil {
			return err
		}
		if updated.RowsAffected() == 0 {
			// The clip was removed while ffmpeg ran.
			return storage.DeleteOnCommit(ctx, tx, getVideoKey(clip.ID), getThumbnailKey(clip.ID))
		}
		return s.finishProcessing(ctx, tx, clip, newChangedEvent(clip.Kind, clip.ID))
	})
}

func (s *Service) markFailed(ctx context.Context, clip pendingClip, code api.ErrorCode) error {
	return s.DB.Transact(ctx, func(tx *database.Tx) error {
		_, err := tx.Exec(ctx, `
			UPDATE clips SET status = 'failed', error_code = $2, expires_at = coalesce(expires_at, $3) WHERE id = $1 AND status = 'processing'`,
			clip.ID, code, s.Clock.Now().Add(failedReelLifetime))
		if err != nil {
			return err
		}
		return s.finishProcessing(ctx, tx, clip)
	})
}

// finishProcessing deletes the upload, which still holds the camera's metadata, and tells its author.
func (s *Service) finishProcessing(ctx context.Context, tx *database.Tx, clip pendingClip, events ...realtime.Event) error {
	if err := storage.DeleteOnCommit(ctx, tx, clip.SourceKey); err != nil {
		return err
	}
	authorEvent := realtime.Event{Channel: realtime.GetUserChannel(clip.AuthorID), Type: "media.changed", Payload: api.ResourceReference{ID: clip.ID}}
	return s.Hub.PublishOnCommit(ctx, tx, append(events, authorEvent)...)
}
