package transcode_test

import (
	"fmt"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/testclip"
	"ezwa/server/internal/transcode"
)

const (
	soundFrequency   = 1000
	audibleAmplitude = 0.02
)

func createSound(t *testing.T) string {
	t.Helper()
	inputPath := testclip.Generate(t, "sound.wav", fmt.Sprintf("-f lavfi -i sine=%d -t 1.2", soundFrequency))
	outputPath := filepath.Join(t.TempDir(), "sound.m4a")
	_, err := newTranscoder(t).TranscodeSound(t.Context(), inputPath, outputPath)
	require.NoError(t, err)
	return outputPath
}

func TestRecordedAudioIsKept(t *testing.T) {
	t.Parallel()

	output := transcodeFile(t, testclip.GenerateVideo(t, 1), transcode.Options{})

	require.Greater(t, testclip.MeasureTone(t, output.VideoPath, testclip.ToneFrequency, 0.2), audibleAmplitude)
}

func TestVideoWithoutAudioGetsSilentTrack(t *testing.T) {
	t.Parallel()
	path := testclip.Generate(t, "clip.mp4", "-f lavfi -i testsrc2=s=72x128:r=10 -t 1")

	output := transcodeFile(t, path, transcode.Options{})

	require.Equal(t, "aac", testclip.ProbeStreams(t, output.VideoPath)[1].CodecName)
}

func TestSoundIsMixedWithRecordedAudio(t *testing.T) {
	t.Parallel()

	output := transcodeFile(t, testclip.GenerateVideo(t, 1), transcode.Options{Sound: &transcode.Sound{Path: createSound(t)}})

	require.Greater(t, testclip.MeasureTone(t, output.VideoPath, testclip.ToneFrequency, 0.2), audibleAmplitude)
	require.Greater(t, testclip.MeasureTone(t, output.VideoPath, soundFrequency, 0.2), audibleAmplitude)
}

func TestSoundReplacesRecordedAudio(t *testing.T) {
	t.Parallel()
	sound := &transcode.Sound{Path: createSound(t), ReplacesRecordedAudio: true}

	output := transcodeFile(t, testclip.GenerateVideo(t, 1), transcode.Options{Sound: sound})

	require.Less(t, testclip.MeasureTone(t, output.VideoPath, testclip.ToneFrequency, 0.2), audibleAmplitude/10)
	require.Greater(t, testclip.MeasureTone(t, output.VideoPath, soundFrequency, 0.2), audibleAmplitude)
}

func TestShortSoundLoops(t *testing.T) {
	t.Parallel()

	output := transcodeFile(t, testclip.GenerateVideo(t, 2), transcode.Options{Sound: &transcode.Sound{Path: createSound(t)}})

	require.Greater(t, testclip.MeasureTone(t, output.VideoPath, soundFrequency, 1.4), audibleAmplitude)
}

func TestTranscodeSoundRejectsFileWithoutAudio(t *testing.T) {
	t.Parallel()
	path := testclip.Generate(t, "clip.mp4", "-f lavfi -i testsrc2=s=72x128:r=10 -t 1")

	_, err := newTranscoder(t).TranscodeSound(t.Context(), path, filepath.Join(t.TempDir(), "sound.m4a"))

	require.ErrorIs(t, err, transcode.ErrUnsupportedFormat)
}
