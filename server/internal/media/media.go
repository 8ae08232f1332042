// Package media receives uploads, and passes each to the feature that its kind names.
package media

import (
	"context"
	"image"
	"io"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/clip"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/imagestore"
	"ezwa/server/internal/platform"
	"ezwa/server/internal/upload"
)

// Service handles /media.
type Service struct {
	*platform.Platform
	clips *clip.Service
}

// NewService returns the service.
func NewService(p *platform.Platform, clips *clip.Service) *Service {
	return &Service{Platform: p, clips: clips}
}

// UploadMedia stores an image that news can then refer to, or publishes a reel or a story.
func (s *Service) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	id, err := upload.Receive(request.Body, func(form upload.Form) (uuid.UUID, error) {
		switch kind := api.MediaKind(form.Fields["kind"]); kind {
		case api.MediaKindImage:
			return s.createImage(ctx, form, request.Params.IdempotencyKey)
		case api.MediaKindReel, api.MediaKindStory:
			return s.clips.CreateClip(ctx, api.ClipKind(kind), form, request.Params.IdempotencyKey)
		default:
			return uuid.Nil, apperror.BadRequest("kind must be image, reel or story")
		}
	})
	if err != nil {
		return nil, err
	}
	media, err := s.findMedia(ctx, id)
	return api.UploadMedia201JSONResponse(media), err
}

// GetMedia returns the state of an upload.
func (s *Service) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	media, err := s.findMedia(ctx, request.ID)
	return api.GetMedia200JSONResponse(media), err
}

func (s *Service) findMedia(ctx context.Context, id uuid.UUID) (api.Media, error) {
	stored, err := s.Images.GetOwn(ctx, id)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return s.clips.GetClipMedia(ctx, id)
	}
	return api.Media{ID: id, Kind: api.MediaKindImage, Status: api.MediaStatusReady, ImageURL: &stored.URL, ThumbURL: &stored.ThumbURL}, err
}

func (s *Service) createImage(ctx context.Context, form upload.Form, idempotencyKey *string) (uuid.UUID, error) {
	picture, err := upload.ReadFile(form, func(file io.Reader) (image.Image, error) {
		return imagestore.Decode(ctx, file, imagestore.MaxSide)
	})
	if err != nil {
		return uuid.Nil, err
	}
	return idempotency.Create(ctx, s.DB, idempotencyKey, picture.Bounds(), func(tx *database.Tx, id uuid.UUID) error {
		return s.Images.Insert(ctx, tx, id, picture)
	})
}
