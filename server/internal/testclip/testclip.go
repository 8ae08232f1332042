// Package testclip generates small media files with ffmpeg for tests, and inspects the results.
package testclip

import (
	"bytes"
	"encoding/binary"
	"encoding/json"
	"fmt"
	"image"
	"image/png"
	"math"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// ToneFrequency is the pitch, in hertz, of the audio track of GenerateVideo.
const ToneFrequency = 440

// Generate runs ffmpeg with the space-separated arguments, and returns the path of its output.
func Generate(tb testing.TB, fileName, arguments string) string {
	tb.Helper()
	path := filepath.Join(tb.TempDir(), fileName)
	runTool(tb, "ffmpeg", append(strings.Fields(arguments), path)...)
	return path
}

// GenerateVideo returns a portrait H.264 clip with a tone, and its index at the start of the file.
func GenerateVideo(tb testing.TB, durationSeconds int) string {
	tb.Helper()
	return Generate(tb, "clip.mp4", fmt.Sprintf(
		"-f lavfi -i testsrc2=s=72x128:r=10 -f lavfi -i sine=%d:r=8000 -t %d -preset ultrafast -pix_fmt yuv420p -movflags +faststart",
		ToneFrequency, durationSeconds))
}

// ReadFile returns the content of path.
func ReadFile(tb testing.TB, path string) []byte {
	tb.Helper()
	content, err := os.ReadFile(path) // #nosec G304 -- path is the test's own file.
	require.NoError(tb, err)
	return content
}

// WriteFile stores content in a temporary directory, and returns its path.
func WriteFile(tb testing.TB, fileName string, content []byte) string {
	tb.Helper()
	path := filepath.Join(tb.TempDir(), fileName)
	require.NoError(tb, os.WriteFile(path, content, 0o600))
	return path
}

// Stream is ffprobe's description of one stream.
type Stream struct {
	CodecName         string  `json:"codec_name"`
	Width             int     `json:"width"`
	Height            int     `json:"height"`
	PixelFormat       string  `json:"pix_fmt"`
	SampleAspectRatio string  `json:"sample_aspect_ratio"`
	AverageFrameRate  string  `json:"avg_frame_rate"`
	ColorRange        string  `json:"color_range"`
	ColorSpace        string  `json:"color_space"`
	ColorTransfer     string  `json:"color_transfer"`
	ColorPrimaries    string  `json:"color_primaries"`
	DurationSeconds   float64 `json:"duration,string"`
	SideData          []any   `json:"side_data_list"`
}

// ProbeStreams lists the streams of path in file order.
func ProbeStreams(tb testing.TB, path string) []Stream {
	tb.Helper()
	var result struct {
		Streams []Stream `json:"streams"`
	}
	require.NoError(tb, json.Unmarshal(runTool(tb, "ffprobe", "-of", "json", "-show_streams", path), &result))
	return result.Streams
}

// DecodeFrame returns the frame that a player shows at offsetSeconds.
func DecodeFrame(tb testing.TB, path string, offsetSeconds float64) image.Image {
	tb.Helper()
	output := runTool(tb, "ffmpeg", "-i", path, "-ss", fmt.Sprint(offsetSeconds), "-frames:v", "1", "-c:v", "png", "-f", "image2pipe", "-")
	frame, err := png.Decode(bytes.NewReader(output))
	require.NoError(tb, err)
	return frame
}

// MeasureTone returns the amplitude, from 0 to 1, of one frequency in the half second after offsetSeconds.
func MeasureTone(tb testing.TB, path string, frequency, offsetSeconds float64) float64 {
	tb.Helper()
	const sampleRate = 8000
	output := runTool(tb, "ffmpeg", "-i", path, "-ss", fmt.Sprint(offsetSeconds), "-t", "0.5", "-ac", "1", "-ar", fmt.Sprint(sampleRate), "-f", "f32le", "-")
	samples := make([]float32, len(output)/4)
	require.NotEmpty(tb, samples)
	require.NoError(tb, binary.Read(bytes.NewReader(output), binary.LittleEndian, samples))

	var sineSum, cosineSum float64
	for index, sample := range samples {
		sine, cosine := math.Sincos(2 * math.Pi * frequency * float64(index) / sampleRate)
		sineSum += float64(sample) * sine
		cosineSum += float64(sample) * cosine
	}
	return 2 * math.Hypot(sineSum, cosineSum) / float64(len(samples))
}

func runTool(tb testing.TB, name string, arguments ...string) []byte {
	tb.Helper()
	var stderr bytes.Buffer
	command := exec.CommandContext(tb.Context(), name, append([]string{"-loglevel", "error"}, arguments...)...) // #nosec G204 -- the test supplies the arguments.
	command.Stderr = &stderr
	output, err := command.Output()
	require.NoError(tb, err, stderr.String())
	return output
}
