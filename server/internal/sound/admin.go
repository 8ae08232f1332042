package sound

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"path/filepath"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/text"
	"ezwa/server/internal/transcode"
	"ezwa/server/internal/upload"
)

const maxNameLength = 40

// CreateSound converts an admin's audio file and adds it to the library.
func (s *Service) CreateSound(ctx context.Context, request api.CreateSoundRequestObject) (api.CreateSoundResponseObject, error) {
	soundID, err := upload.Receive(request.Body, func(form upload.Form) (uuid.UUID, error) {
		return s.insertSound(ctx, form, request.Params.IdempotencyKey)
	})
	if err != nil {
		return nil, err
	}
	sound, err := s.getRow(ctx, soundID)
	return api.CreateSound201JSONResponse(s.present(sound)), err
}

func (s *Service) insertSound(ctx context.Context, form upload.Form, idempotencyKey *string) (uuid.UUID, error) {
	name := api.SoundName{Ar: form.Fields["arabicName"], En: form.Fields["englishName"]}
	var fields text.Form
	fields.CleanLine("arabicName", &name.Ar, 1, maxNameLength)
	fields.CleanLine("englishName", &name.En, 0, maxNameLength)
	if err := fields.Err(); err != nil {
		return uuid.Nil, err
	}

	outputPath := filepath.Join(form.Directory, "sound.m4a")
	duration, err := s.transcoder.TranscodeSound(ctx, form.FilePath, outputPath)
	if errors.Is(err, transcode.ErrUnsupportedFormat) || errors.Is(err, transcode.ErrDamaged) {
		return uuid.Nil, apperror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedSound, "file is not a whole audio file of at least one second")
	}
	if err != nil {
		return uuid.Nil, err
	}

	return idempotency.Create(ctx, s.DB, idempotencyKey, []any{name, form.FileBytes}, func(tx *database.Tx, soundID uuid.UUID) error {
		fileKey := keyPrefix + soundID.String() + ".m4a"
		_, err := tx.Exec(ctx, `INSERT INTO sounds (id, arabic_name, english_name, file_key, duration_seconds) VALUES ($1, $2, $3, $4, $5)`,
			soundID, name.Ar, cmp.Or(name.En, name.Ar), fileKey, duration.Seconds())
		if err != nil {
			return err
		}
		if err := s.Audit.Record(ctx, tx, api.AuditActionSoundAdded, soundID, name.Ar); err != nil {
			return err
		}
		return s.Files.UploadFile(ctx, fileKey, contentType, outputPath)
	})
}

// DeleteSound withdraws a sound. Its file stays for the clips that are still being processed.
func (s *Service) DeleteSound(ctx context.Context, request api.DeleteSoundRequestObject) (api.DeleteSoundResponseObject, error) {
	return api.DeleteSound204Response{}, s.DB.Transact(ctx, func(tx *database.Tx) error {
		var name string
		err := tx.QueryRow(ctx, `UPDATE sounds SET is_withdrawn = true WHERE id = $1 AND NOT is_withdrawn RETURNING arabic_name`, request.ID).Scan(&name)
		if err != nil {
			return apperror.ReplaceNoRows(err, "sound %s is not in the library", request.ID)
		}
		return s.Audit.Record(ctx, tx, api.AuditActionSoundWithdrawn, request.ID, name)
	})
}
