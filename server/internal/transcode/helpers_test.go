package transcode_test

import (
	"image"
	"image/color"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/transcode"
)

var (
	red  = color.RGBA{R: 255}
	blue = color.RGBA{B: 255}
)

func newTranscoder(t *testing.T) *transcode.Transcoder {
	t.Helper()
	transcoder, err := transcode.New(5 * time.Minute)
	require.NoError(t, err)
	return transcoder
}

func transcodeFile(t *testing.T, path string, options transcode.Options) transcode.Output {
	t.Helper()
	transcoder := newTranscoder(t)
	video, err := transcoder.ProbeVideo(t.Context(), path)
	require.NoError(t, err)
	options.OutputDirectory = t.TempDir()
	output, err := transcoder.TranscodeVideo(t.Context(), video, options)
	require.NoError(t, err)
	return output
}

func requirePixelColor(t *testing.T, expected color.RGBA, frame image.Image, x, y int) {
	t.Helper()
	const tolerance = 12
	r, g, b, _ := frame.At(x, y).RGBA()
	require.InDeltaSlice(t, []uint8{expected.R, expected.G, expected.B}, []uint32{r >> 8, g >> 8, b >> 8}, tolerance,
		"pixel (%d, %d) is RGB(%d, %d, %d)", x, y, r>>8, g>>8, b>>8)
}
