package imagestore

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/color"
	"io"
	"net/http"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Android pickers return WebP.

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const (
	maxFileBytes  = 25 << 20
	maxPixelCount = 52_000_000
	jpegQuality   = 82
)

// decodeSlots bounds memory: a decoded photo takes up to 400 MB while it is being turned.
var decodeSlots = make(chan struct{}, 2)

// Decode reads an image, whatever its file name claims, and returns it upright, opaque and at most
// maxSide pixels on each side.
func Decode(ctx context.Context, file io.Reader, maxSide int) (*image.NRGBA, error) {
	picture, err := DecodeWithAlpha(ctx, file, maxSide)
	if err != nil || picture.Opaque() {
		return picture, err
	}
	return imaging.Overlay(imaging.New(picture.Rect.Dx(), picture.Rect.Dy(), color.White), picture, image.Point{}, 1), nil
}

// DecodeWithAlpha is Decode for a picture that keeps its transparency.
func DecodeWithAlpha(ctx context.Context, file io.Reader, maxSide int) (*image.NRGBA, error) {
	content, err := io.ReadAll(http.MaxBytesReader(nil, io.NopCloser(file), maxFileBytes))
	if _, isOverflow := errors.AsType[*http.MaxBytesError](err); isOverflow {
		return nil, err
	}
	if err != nil {
		return nil, apperror.BadRequest("read file: %v", err)
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || header.Width == 0 || header.Height == 0 {
		return nil, newUnsupportedError()
	}
	if header.Width*header.Height > maxPixelCount {
		return nil, apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge,
			"the image has %d×%d pixels; the maximum is %d", header.Width, header.Height, maxPixelCount)
	}
	select {
	case decodeSlots <- struct{}{}:
		defer func() { <-decodeSlots }()
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, newUnsupportedError()
	}
	return imaging.Fit(decoded, maxSide, maxSide, imaging.CatmullRom), nil
}

func newUnsupportedError() error {
	return apperror.New(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedImage, "file is not a whole JPEG, PNG, WebP or GIF image")
}

// encodeJPEG writes only pixels, so no metadata of the upload survives.
func encodeJPEG(picture image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	err := imaging.Encode(&encoded, picture, imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return encoded.Bytes(), err
}
