package transcode_test

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"image/color"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"ezwa/server/internal/testclip"
	"ezwa/server/internal/transcode"
)

func TestEveryCameraFormatBecomesH264AndAAC(t *testing.T) {
	t.Parallel()
	encoderArgumentsByFileName := map[string]string{
		"h264.mp4":     "-pix_fmt yuv420p",
		"hevc.mov":     "-c:v libx265 -x265-params log-level=none -preset ultrafast -tag:v hvc1 -pix_fmt yuv420p",
		"prores.mov":   "-c:v prores -c:a pcm_s16le",
		"streamed.mkv": "-c:v libvpx -deadline realtime -c:a libopus -f webm -live 1",
		"mpeg4.3gp":    "-c:v mpeg4 -c:a aac",
		"surround.mp4": "-ac 6",
	}
	for fileName, encoderArguments := range encoderArgumentsByFileName {
		t.Run(fileName, func(t *testing.T) {
			t.Parallel()
			path := testclip.Generate(t, fileName, "-f lavfi -i testsrc2=s=72x128:r=10 -f lavfi -i sine -t 1 "+encoderArguments)

			streams := testclip.ProbeStreams(t, transcodeFile(t, path, transcode.Options{}).VideoPath)

			require.Len(t, streams, 2)
			require.Equal(t, "h264", streams[0].CodecName)
			require.Equal(t, "yuv420p", streams[0].PixelFormat)
			require.InDelta(t, 1, streams[0].DurationSeconds, 0.15)
			require.Equal(t, "aac", streams[1].CodecName)
		})
	}
}

func TestOutputSizeFitsWithin720p(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		source       string
		expectedSize [2]int
	}{
		"portrait 1080p":    {"color=s=1080x1920", [2]int{720, 1280}},
		"landscape 1080p":   {"color=s=1920x1080", [2]int{1280, 720}},
		"square":            {"color=s=1000x1000", [2]int{720, 720}},
		"small":             {"color=s=72x128", [2]int{72, 128}},
		"odd sides":         {"testsrc=s=75x131", [2]int{74, 130}},
		"non-square pixels": {"color=s=64x64,setsar=2", [2]int{128, 64}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			path := testclip.Generate(t, "clip.mp4", "-f lavfi -i "+testCase.source+" -t 0.12 -preset ultrafast -pix_fmt yuv444p")

			output := transcodeFile(t, path, transcode.Options{})

			video := testclip.ProbeStreams(t, output.VideoPath)[0]
			require.Equal(t, testCase.expectedSize, [2]int{video.Width, video.Height})
			require.Equal(t, testCase.expectedSize, [2]int{output.Width, output.Height})
		})
	}
}

// setDisplayRotation writes the matrix that a phone held upright stores: 90° clockwise.
// ffmpeg's own options for that differ between versions.
func setDisplayRotation(t *testing.T, path string) string {
	t.Helper()
	const matrixOffset, fixedPointOne = 44, 1 << 16
	content := testclip.ReadFile(t, path)
	_, err := binary.Encode(content[bytes.Index(content, []byte("tkhd"))+matrixOffset:], binary.BigEndian,
		[]int32{0, fixedPointOne, 0, -fixedPointOne, 0, 0})
	require.NoError(t, err)
	return testclip.WriteFile(t, "rotated.mp4", content)
}

func TestRotationIsAppliedToThePixels(t *testing.T) {
	t.Parallel()
	redLeftHalf := testclip.Generate(t, "clip.mp4", "-f lavfi -i color=red:s=64x72,pad=128:72:color=blue -t 0.5 -pix_fmt yuv420p")

	output := transcodeFile(t, setDisplayRotation(t, redLeftHalf), transcode.Options{})

	video := testclip.ProbeStreams(t, output.VideoPath)[0]
	require.Equal(t, [2]int{72, 128}, [2]int{video.Width, video.Height})
	require.Empty(t, video.SideData)
	frame := testclip.DecodeFrame(t, output.VideoPath, 0)
	requirePixelColor(t, red, frame, 36, 20)
	requirePixelColor(t, blue, frame, 36, 108)
}

func TestF11HighDynamicRangeKeepsItsColours(t *testing.T) {
	t.Parallel()
	for _, transfer := range []string{"arib-std-b67", "smpte2084"} {
		t.Run(transfer, func(t *testing.T) {
			t.Parallel()
			orange := color.RGBA{R: 0xC8, G: 0x64, B: 0x32}
			path := testclip.Generate(t, "hdr.mov", fmt.Sprintf(
				"-f lavfi -i color=0xC86432:s=72x128:r=5,format=gbrp -t 2 "+
					"-vf zscale=tin=bt709:pin=bt709:t=%[1]s:p=bt2020:m=bt2020nc:r=tv:npl=203,format=yuv420p10le "+
					"-c:v libx265 -x265-params log-level=none -preset ultrafast -tag:v hvc1 "+
					"-color_trc %[1]s -color_primaries bt2020 -colorspace bt2020nc", transfer))

			output := transcodeFile(t, path, transcode.Options{})

			video := testclip.ProbeStreams(t, output.VideoPath)[0]
			require.Equal(t, []string{"h264", "yuv420p", "bt709", "bt709", "bt709"},
				[]string{video.CodecName, video.PixelFormat, video.ColorSpace, video.ColorTransfer, video.ColorPrimaries})
			requirePixelColor(t, orange, testclip.DecodeFrame(t, output.VideoPath, 1), 36, 64)
			requirePixelColor(t, orange, testclip.DecodeFrame(t, output.ThumbnailPath, 0), 36, 64)
		})
	}
}

func TestFullRangeBT601KeepsItsColours(t *testing.T) {
	t.Parallel()
	path := testclip.Generate(t, "clip.mp4", "-f lavfi -i color=0x20C040:s=72x128 -t 0.5 -pix_fmt yuvj420p -colorspace bt470bg")

	output := transcodeFile(t, path, transcode.Options{})

	require.Equal(t, "tv", testclip.ProbeStreams(t, output.VideoPath)[0].ColorRange)
	requirePixelColor(t, color.RGBA{R: 0x20, G: 0xC0, B: 0x40}, testclip.DecodeFrame(t, output.VideoPath, 0), 36, 64)
}

func TestVariableFrameRateKeepsItsTiming(t *testing.T) {
	t.Parallel()
	redAt120ThenBlueAt5 := "color=red:s=72x128:r=120:d=1[a];color=blue:s=72x128:r=5:d=1[b];[a][b]concat"
	path := testclip.Generate(t, "clip.mp4", "-filter_complex "+redAt120ThenBlueAt5+" -fps_mode vfr -bf 0 -pix_fmt yuv420p")

	output := transcodeFile(t, path, transcode.Options{})

	require.Equal(t, "30/1", testclip.ProbeStreams(t, output.VideoPath)[0].AverageFrameRate)
	requirePixelColor(t, red, testclip.DecodeFrame(t, output.VideoPath, 0.9), 36, 64)
	requirePixelColor(t, blue, testclip.DecodeFrame(t, output.VideoPath, 1.1), 36, 64)
}

func TestLastFrameIsHeldUntilTheAudioEnds(t *testing.T) {
	t.Parallel()
	path := testclip.Generate(t, "clip.mkv", "-f lavfi -i color=red:s=72x128:r=1000:d=0.001 -f lavfi -i sine=d=2 -c:a pcm_s16le -pix_fmt yuv420p")

	output := transcodeFile(t, path, transcode.Options{})

	requirePixelColor(t, red, testclip.DecodeFrame(t, output.VideoPath, 1.8), 36, 64)
}

func TestMetadataIsRemoved(t *testing.T) {
	t.Parallel()
	path := testclip.Generate(t, "clip.mov", "-f lavfi -i testsrc2=s=72x128 -t 0.5 -timecode 01:00:00:00 "+
		"-metadata location=+24.7136+046.6753/ -metadata model=PrivatePhone -metadata:s:v handler_name=PrivatePhone")
	require.Contains(t, string(testclip.ReadFile(t, path)), "24.7136")

	output := transcodeFile(t, path, transcode.Options{})

	require.Len(t, testclip.ProbeStreams(t, output.VideoPath), 2)
	for _, outputPath := range []string{output.VideoPath, output.ThumbnailPath} {
		require.NotRegexp(t, `24\.7136|loci\x00|PrivatePhone`, string(testclip.ReadFile(t, outputPath)))
	}
}

func TestIndexPrecedesMediaData(t *testing.T) {
	t.Parallel()
	path := testclip.Generate(t, "clip.mp4", "-f lavfi -i testsrc2=s=72x128 -t 0.5")

	content := testclip.ReadFile(t, transcodeFile(t, path, transcode.Options{}).VideoPath)

	require.Less(t, bytes.Index(content, []byte("moov")), bytes.Index(content, []byte("mdat")))
}

func TestLongVideoIsTrimmedToTheChosenMinute(t *testing.T) {
	t.Parallel()
	redFor5ThenBlueFor65 := "color=red:s=16x16:r=2:d=5[a];color=blue:s=16x16:r=2:d=65[b];[a][b]concat"
	path := testclip.Generate(t, "clip.mp4", "-filter_complex "+redFor5ThenBlueFor65+" -pix_fmt yuv420p")

	output := transcodeFile(t, path, transcode.Options{TrimStart: 4 * time.Second})

	require.InDelta(t, 60, testclip.ProbeStreams(t, output.VideoPath)[0].DurationSeconds, 0.05)
	requirePixelColor(t, red, testclip.DecodeFrame(t, output.VideoPath, 0.5), 8, 8)
	requirePixelColor(t, blue, testclip.DecodeFrame(t, output.VideoPath, 1.5), 8, 8)
}

func TestTrimStartIsIgnoredForShortVideo(t *testing.T) {
	t.Parallel()

	output := transcodeFile(t, testclip.GenerateVideo(t, 1), transcode.Options{TrimStart: time.Hour})

	require.InDelta(t, 1, testclip.ProbeStreams(t, output.VideoPath)[0].DurationSeconds, 0.05)
}

func TestPhotoBecomesStillVideo(t *testing.T) {
	t.Parallel()
	photo := testclip.Generate(t, "photo.jpg", "-f lavfi -i color=red:s=72x128 -frames:v 1")

	output, err := newTranscoder(t).TranscodePhoto(t.Context(), photo, transcode.Options{OutputDirectory: t.TempDir()})

	require.NoError(t, err)
	require.InDelta(t, transcode.PhotoDuration.Seconds(), testclip.ProbeStreams(t, output.VideoPath)[0].DurationSeconds, 0.05)
	requirePixelColor(t, red, testclip.DecodeFrame(t, output.VideoPath, 6), 36, 64)
}

func TestProcessIsKilledAtTimeout(t *testing.T) {
	t.Parallel()
	video, err := newTranscoder(t).ProbeVideo(t.Context(), testclip.GenerateVideo(t, 1))
	require.NoError(t, err)
	transcoder, err := transcode.New(time.Millisecond)
	require.NoError(t, err)

	_, err = transcoder.TranscodeVideo(t.Context(), video, transcode.Options{OutputDirectory: t.TempDir()})

	require.ErrorIs(t, err, context.DeadlineExceeded)
}
