// Package media receives uploads.
package media

import (
	"context"
	"errors"
	"image"
	"io"
	"mime/multipart"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/idempotency"
	"ezwa/server/internal/imagestore"
	"ezwa/server/internal/platform"
)

// Service handles /media.
type Service struct {
	*platform.Platform
}

// NewService returns the service.
func NewService(p *platform.Platform) *Service {
	return &Service{Platform: p}
}

// UploadMedia stores an image that news can then refer to.
func (s *Service) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	picture, err := readImageUpload(ctx, request.Body)
	if err != nil {
		return nil, err
	}
	id, err := idempotency.Create(ctx, s.DB, request.Params.IdempotencyKey, picture.Bounds(), func(tx *database.Tx, id uuid.UUID) error {
		return s.Images.Insert(ctx, tx, id, picture)
	})
	if err != nil {
		return nil, err
	}
	stored, err := s.Images.GetOwn(ctx, id)
	return api.UploadMedia201JSONResponse(presentImage(stored)), err
}

// GetMedia returns one of the viewer's uploads.
func (s *Service) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	stored, err := s.Images.GetOwn(ctx, request.ID)
	return api.GetMedia200JSONResponse(presentImage(stored)), err
}

func presentImage(stored api.Image) api.Media {
	return api.Media{ID: stored.ID, Kind: api.MediaKindImage, Status: api.MediaStatusReady, ImageURL: &stored.URL, ThumbURL: &stored.ThumbURL}
}

func readImageUpload(ctx context.Context, body *multipart.Reader) (image.Image, error) {
	var kind []byte
	var picture image.Image
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, apperror.BadRequest("read the multipart body: %v", err)
		}
		switch part.FormName() {
		case "kind":
			kind, err = io.ReadAll(io.LimitReader(part, 16))
		case "file":
			picture, err = imagestore.Decode(ctx, part, imagestore.MaxSide)
		}
		if err != nil {
			return nil, err
		}
	}
	if api.MediaKind(kind) != api.MediaKindImage || picture == nil {
		return nil, apperror.BadRequest("the upload needs kind %q and a file", api.MediaKindImage)
	}
	return picture, nil
}
