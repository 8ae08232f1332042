package transcode_test

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/testclip"
	"ezwa/server/internal/transcode"
)

func TestProbeRejectsFileThatIsNotVideo(t *testing.T) {
	t.Parallel()
	pathsByName := map[string]string{
		"empty": testclip.WriteFile(t, "clip.mp4", nil),
		"text":  testclip.WriteFile(t, "clip.mp4", []byte("plain text")),
		"image": testclip.Generate(t, "photo.png", "-f lavfi -i color=s=16x16 -frames:v 1"),
		"audio": testclip.Generate(t, "sound.m4a", "-f lavfi -i sine -t 0.5"),
	}
	for name, path := range pathsByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()

			_, err := newTranscoder(t).ProbeVideo(t.Context(), path)

			require.ErrorIs(t, err, transcode.ErrUnsupportedFormat)
		})
	}
}

func TestProbeRejectsTruncatedVideo(t *testing.T) {
	t.Parallel()
	pathsByName := map[string]string{
		"index first": testclip.GenerateVideo(t, 2),
		"index last":  testclip.Generate(t, "clip.mp4", "-f lavfi -i testsrc2=s=72x128 -t 2 -preset ultrafast"),
		"matroska":    testclip.Generate(t, "clip.mkv", "-f lavfi -i testsrc2=s=72x128 -t 2 -preset ultrafast"),
	}
	for name, path := range pathsByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			content := testclip.ReadFile(t, path)

			_, err := newTranscoder(t).ProbeVideo(t.Context(), testclip.WriteFile(t, "upload", content[:len(content)/2]))

			require.ErrorIs(t, err, transcode.ErrDamaged)
		})
	}
}

func TestTranscodeRejectsUndecodableFrames(t *testing.T) {
	t.Parallel()
	transcoder := newTranscoder(t)
	content := testclip.ReadFile(t, testclip.GenerateVideo(t, 3))
	copy(content[len(content)/2:], bytes.Repeat([]byte{0xFF}, len(content)))
	video, err := transcoder.ProbeVideo(t.Context(), testclip.WriteFile(t, "upload", content))
	require.NoError(t, err)

	_, err = transcoder.TranscodeVideo(t.Context(), video, transcode.Options{OutputDirectory: t.TempDir()})

	require.ErrorIs(t, err, transcode.ErrDamaged)
}

func TestProbeRejectsFileThatNamesSecondFile(t *testing.T) {
	t.Parallel()
	contentByFileName := map[string]string{
		"playlist.m3u8":   "#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXT-X-MEDIA-SEQUENCE:0\n#EXTINF:1,\nsecond.ts\n#EXT-X-ENDLIST\n",
		"script.ffconcat": "ffconcat version 1.0\nfile second.ts\n",
	}
	for fileName, content := range contentByFileName {
		t.Run(fileName, func(t *testing.T) {
			t.Parallel()
			secondPath := testclip.Generate(t, "second.ts", "-f lavfi -i testsrc2=s=72x128:r=10 -t 1 -c:v libx264")
			path := filepath.Join(filepath.Dir(secondPath), fileName)
			require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
			require.NotEmpty(t, testclip.ProbeStreams(t, path), "an unrestricted ffprobe opens the second file")

			_, err := newTranscoder(t).ProbeVideo(t.Context(), path)

			require.ErrorIs(t, err, transcode.ErrUnsupportedFormat)
		})
	}
}
