package gift

import (
	"encoding/json"
	"io"
	"slices"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
)

const (
	maxAnimationBytes   = 1 << 20
	maxAnimationSeconds = 8
)

// lottieDocument holds the fields of a Lottie file that decide whether phones can play it.
type lottieDocument struct {
	FrameRate  float64       `json:"fr"`
	FirstFrame float64       `json:"ip"`
	LastFrame  float64       `json:"op"`
	Width      float64       `json:"w"`
	Height     float64       `json:"h"`
	Layers     []struct{}    `json:"layers"`
	Assets     []lottieAsset `json:"assets"`
	Fonts      struct {
		List []struct{} `json:"list"`
	} `json:"fonts"`
}

type lottieAsset struct {
	ImagePath string `json:"p"`
}

// readAnimation returns the content of a short, vector-only Lottie file. Images and fonts are refused
// because they can make each phone fetch from another host.
func readAnimation(file io.Reader) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(file, maxAnimationBytes+1))
	if err != nil {
		return nil, apperror.BadRequest("read file: %v", err)
	}
	if len(content) > maxAnimationBytes {
		return nil, newInvalidAnimationError("the file exceeds %d bytes", maxAnimationBytes)
	}
	var document lottieDocument
	if err := json.Unmarshal(content, &document); err != nil {
		return nil, newInvalidAnimationError("the file is not Lottie JSON: %v", err)
	}
	if document.FrameRate <= 0 || document.Width <= 0 || document.Height <= 0 || len(document.Layers) == 0 {
		return nil, newInvalidAnimationError("the file lacks fr, w, h or layers")
	}
	if seconds := (document.LastFrame - document.FirstFrame) / document.FrameRate; seconds <= 0 || seconds > maxAnimationSeconds {
		return nil, newInvalidAnimationError("the animation lasts %.1f s; the maximum is %d s", seconds, maxAnimationSeconds)
	}
	isImage := func(asset lottieAsset) bool { return asset.ImagePath != "" }
	if slices.ContainsFunc(document.Assets, isImage) || len(document.Fonts.List) > 0 {
		return nil, newInvalidAnimationError("the animation refers to an image or a font")
	}
	return content, nil
}

func newInvalidAnimationError(format string, args ...any) error {
	return apperror.Invalid("file", api.ErrorCodeInvalidAnimation, format, args...)
}
