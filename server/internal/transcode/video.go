package transcode

import (
	"bytes"
	"context"
	"fmt"
	"image/jpeg"
	"os"
	"path/filepath"
	"strconv"
	"time"
)

const (
	// PhotoDuration is the length of the video that a photo becomes.
	PhotoDuration = 7 * time.Second

	photoFrameRate = 10
	// maxDecodeErrorRate tolerates the occasional bad frame of a real recording.
	maxDecodeErrorRate = "0.1"
	// decodeErrorStatus is ffmpeg's exit status when maxDecodeErrorRate is exceeded.
	decodeErrorStatus = 69
)

// Sound is a library sound, as written by TranscodeSound. It loops for the length of the video.
type Sound struct {
	Path                  string
	ReplacesRecordedAudio bool
}

// Options select what goes into the output.
type Options struct {
	// TrimStart is the offset of the MaxDuration that is kept. A photo ignores it.
	TrimStart       time.Duration
	Sound           *Sound
	OutputDirectory string
}

// Output describes the files written to Options.OutputDirectory.
type Output struct {
	VideoPath     string
	ThumbnailPath string
	Width         int
	Height        int
	Duration      time.Duration
}

// TranscodeVideo writes H.264 and AAC at up to 720p30, and a JPEG thumbnail.
func (t *Transcoder) TranscodeVideo(ctx context.Context, video Video, options Options) (Output, error) {
	// A start too close to the end moves back, so that the output keeps its full length.
	trimStart := max(0, min(options.TrimStart, video.Duration-MaxDuration))
	output := newOutput(options.OutputDirectory, video.Width, video.Height, min(video.Duration, MaxDuration))

	inputArguments := []string{"-max_pixels", strconv.Itoa(maxPixelCount)}
	if trimStart > 0 {
		inputArguments = append(inputArguments, "-ss", formatSeconds(trimStart))
	}
	inputArguments = append(inputArguments, buildInputArguments(video.path, videoDemuxers)...)
	filter := buildVideoFilter(video.videoStream, output.Width, output.Height) + ";" + buildAudioFilter(video.audioStream, options.Sound)
	return output, t.encodeOutput(ctx, inputArguments, filter, options.Sound, output)
}

// TranscodePhoto writes a still video of PhotoDuration, so that one player shows every story.
// path is an upright JPEG file that the server encoded itself.
func (t *Transcoder) TranscodePhoto(ctx context.Context, path string, options Options) (Output, error) {
	content, err := os.ReadFile(path) // #nosec G304 -- path is a temporary file that the server created.
	if err != nil {
		return Output{}, err
	}
	photo, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return Output{}, fmt.Errorf("%w: %w", ErrDamaged, err)
	}
	output := newOutput(options.OutputDirectory, photo.Width, photo.Height, PhotoDuration)
	inputArguments := append([]string{"-f", "jpeg_pipe", "-framerate", strconv.Itoa(photoFrameRate)}, buildInputArguments(path, "jpeg_pipe")...)
	filter := buildPhotoFilter(output.Width, output.Height) + ";" + buildAudioFilter(nil, options.Sound)
	return output, t.encodeOutput(ctx, inputArguments, filter, options.Sound, output)
}

func newOutput(directory string, inputWidth, inputHeight int, duration time.Duration) Output {
	width, height := fitOutputSize(inputWidth, inputHeight)
	return Output{
		VideoPath:     filepath.Join(directory, "video.mp4"),
		ThumbnailPath: filepath.Join(directory, "thumbnail.jpg"),
		Width:         width,
		Height:        height,
		Duration:      duration,
	}
}

func (t *Transcoder) encodeOutput(ctx context.Context, inputArguments []string, filter string, sound *Sound, output Output) error {
	if sound != nil {
		inputArguments = append(inputArguments, "-stream_loop", "-1")
		inputArguments = append(inputArguments, buildInputArguments(sound.Path, "mov")...)
	}
	err := t.runFFmpeg(ctx,
		[]string{"-max_error_rate", maxDecodeErrorRate},
		inputArguments,
		[]string{"-filter_complex", filter, "-map", "[video]", "-map", "[audio]", "-t", formatSeconds(output.Duration)},
		// The superfast preset disables macroblock-tree rate control, which costs little and saves many bits.
		[]string{"-c:v", "libx264", "-preset", "superfast", "-x264-params", "mbtree=1:rc-lookahead=10:b-adapt=0:weightp=0"},
		// The rate cap keeps a noisy recording playable over a mobile connection.
		[]string{"-crf", "23", "-maxrate", "6M", "-bufsize", "12M", "-g", "60"},
		[]string{"-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709", "-color_range", "tv", "-a53cc", "0"},
		buildMP4OutputArguments(output.VideoPath),
	)
	if getExitStatus(err) == decodeErrorStatus {
		return fmt.Errorf("%w: %w", ErrDamaged, err)
	}
	if err != nil {
		return err
	}
	return t.writeThumbnail(ctx, output)
}

// writeThumbnail reads the output, so the thumbnail is rotated and tone-mapped like the video.
func (t *Transcoder) writeThumbnail(ctx context.Context, output Output) error {
	// A camera's first frames are often dark while exposure settles.
	offset := min(300*time.Millisecond, output.Duration/3)
	return t.runFFmpeg(ctx,
		[]string{"-ss", formatSeconds(offset)},
		buildInputArguments(output.VideoPath, "mov"),
		[]string{"-vf", "scale=w='min(iw,540)':h=-2:in_color_matrix=bt709:out_color_matrix=bt601:out_range=pc,format=yuvj420p"},
		[]string{"-frames:v", "1", "-q:v", "5", "-flags", "+bitexact", "-f", "mjpeg", "file:" + output.ThumbnailPath},
	)
}
