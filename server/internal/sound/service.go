// Package sound keeps the library of sounds that members add to reels and stories.
package sound

import (
	"context"
	"embed"
	"errors"
	"path/filepath"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/transcode"
)

const (
	keyPrefix   = "sounds/"
	contentType = "audio/mp4"
)

//go:embed builtin/*.m4a
var builtinFiles embed.FS

// Service serves the library.
type Service struct {
	*platform.Platform
	transcoder *transcode.Transcoder
}

// NewService returns the sound service.
func NewService(p *platform.Platform, transcoder *transcode.Transcoder) *Service {
	return &Service{Platform: p, transcoder: transcoder}
}

const selectSounds = `SELECT id, arabic_name, english_name, duration_seconds, file_key FROM sounds `

type row struct {
	ID              uuid.UUID
	ArabicName      string
	EnglishName     string
	DurationSeconds float64
	FileKey         string
}

// ListSounds returns the whole library.
func (s *Service) ListSounds(ctx context.Context, _ api.ListSoundsRequestObject) (api.ListSoundsResponseObject, error) {
	rows, err := database.QueryRows(ctx, s.DB, pgx.RowToStructByPos[row], selectSounds+`WHERE NOT is_withdrawn ORDER BY position DESC`)
	if err != nil {
		return nil, err
	}
	sounds := make([]api.Sound, len(rows))
	for index, sound := range rows {
		if err := s.installBuiltinFile(ctx, sound.FileKey); err != nil {
			return nil, err
		}
		sounds[index] = s.present(sound)
	}
	return api.ListSounds200JSONResponse{Items: sounds}, nil
}

func (s *Service) present(sound row) api.Sound {
	return api.Sound{
		ID:              sound.ID,
		Name:            api.SoundName{Ar: sound.ArabicName, En: sound.EnglishName},
		URL:             s.Files.SignURL(sound.FileKey),
		DurationSeconds: sound.DurationSeconds,
	}
}

func (s *Service) getRow(ctx context.Context, soundID uuid.UUID) (row, error) {
	return database.QueryOne(ctx, s.DB, pgx.RowToStructByPos[row], selectSounds+`WHERE id = $1`, soundID)
}

// RequireAvailable refuses a sound that is not in the library.
func (s *Service) RequireAvailable(ctx context.Context, soundID uuid.UUID) error {
	_, err := database.QueryOne(ctx, s.DB, pgx.RowTo[uuid.UUID], `SELECT id FROM sounds WHERE id = $1 AND NOT is_withdrawn`, soundID)
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.Invalid("soundId", api.ErrorCodeUnknownSound, "sound %s is not in the library", soundID)
	}
	return err
}

// DownloadSound writes a sound, withdrawn or not, to directory and returns its path.
func (s *Service) DownloadSound(ctx context.Context, soundID uuid.UUID, directory string) (string, error) {
	sound, err := s.getRow(ctx, soundID)
	if err != nil {
		return "", err
	}
	if err := s.installBuiltinFile(ctx, sound.FileKey); err != nil {
		return "", err
	}
	path := filepath.Join(directory, "sound.m4a")
	return path, s.Files.DownloadFile(ctx, sound.FileKey, path)
}

// installBuiltinFile copies an embedded sound to storage on first use, so that every sound is served alike.
func (s *Service) installBuiltinFile(ctx context.Context, fileKey string) error {
	if !strings.HasPrefix(fileKey, keyPrefix+"builtin/") {
		return nil
	}
	if isInstalled, err := s.Files.Exists(ctx, fileKey); err != nil || isInstalled {
		return err
	}
	content, err := builtinFiles.ReadFile(strings.TrimPrefix(fileKey, keyPrefix))
	if err != nil {
		return err
	}
	return s.Files.Write(ctx, fileKey, contentType, content)
}
