package gift

import (
	"bytes"
	"context"
	"embed"
	"image/png"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/database"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/imagestore"
	"ezwa/server/internal/storage"
)

const (
	// builtInKeyPrefix marks a file that is embedded in the server instead of kept in the file store.
	builtInKeyPrefix = "gift-assets/"
	iconSide         = 240
)

// builtInAssets is written by scripts/assets/gifts/generate.ts.
//
//go:embed assets
var builtInAssets embed.FS

func serveBuiltInAsset(w http.ResponseWriter, r *http.Request) error {
	name := r.PathValue("name")
	content, err := builtInAssets.ReadFile("assets/" + name)
	if err != nil {
		return apperror.NotFound("gift asset %q does not exist", name)
	}
	w.Header().Set("Cache-Control", "public, max-age=604800")
	http.ServeContent(w, r, name, time.Time{}, bytes.NewReader(content))
	return nil
}

// UploadGiftAnimation stores a Lottie file for a gift that an admin is about to save.
func (s *Service) UploadGiftAnimation(ctx context.Context, request api.UploadGiftAnimationRequestObject) (api.UploadGiftAnimationResponseObject, error) {
	file, err := httpapi.FindPart(request.Body, "file")
	if err != nil {
		return nil, err
	}
	content, err := readAnimation(file)
	if err != nil {
		return nil, err
	}
	asset, err := s.storeAsset(ctx, ".json", "application/json", content)
	return api.UploadGiftAnimation201JSONResponse(asset), err
}

// UploadGiftIcon stores the still picture of a gift that an admin is about to save.
func (s *Service) UploadGiftIcon(ctx context.Context, request api.UploadGiftIconRequestObject) (api.UploadGiftIconResponseObject, error) {
	file, err := httpapi.FindPart(request.Body, "file")
	if err != nil {
		return nil, err
	}
	picture, err := imagestore.DecodeWithAlpha(ctx, file, iconSide)
	if err != nil {
		return nil, err
	}
	var encoded bytes.Buffer
	if err := png.Encode(&encoded, picture); err != nil {
		return nil, err
	}
	asset, err := s.storeAsset(ctx, ".png", "image/png", encoded.Bytes())
	return api.UploadGiftIcon201JSONResponse(asset), err
}

func (s *Service) storeAsset(ctx context.Context, extension, contentType string, content []byte) (api.GiftAsset, error) {
	key := "gifts/" + uuid.NewString() + extension
	if err := s.Files.DeleteUnlessKept(ctx, s.DB, key); err != nil {
		return api.GiftAsset{}, err
	}
	return api.GiftAsset{Key: key, URL: s.Files.SignURL(key)}, s.Files.Write(ctx, key, contentType, content)
}

// keepAssets cancels the deletions before it checks the files, so none can vanish after its check.
func (s *Service) keepAssets(ctx context.Context, tx *database.Tx, keys ...string) error {
	if err := storage.Keep(ctx, tx, keys...); err != nil {
		return err
	}
	for _, key := range keys {
		isStored, err := s.Files.Exists(ctx, key)
		if err != nil {
			return err
		}
		if !isStored {
			return apperror.Conflict(api.ErrorCodeUnknownGiftAsset, "file %q was never uploaded or has expired", key)
		}
	}
	return nil
}

// replaceAsset leaves the previous file for a day, since phones hold its URL.
func (s *Service) replaceAsset(ctx context.Context, tx *database.Tx, previousKey, key string) error {
	if key == previousKey {
		return nil
	}
	if err := s.keepAssets(ctx, tx, key); err != nil || strings.HasPrefix(previousKey, builtInKeyPrefix) {
		return err
	}
	return s.Files.DeleteUnlessKept(ctx, tx, previousKey)
}
