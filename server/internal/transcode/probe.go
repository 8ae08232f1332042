package transcode

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"
)

var (
	supportedVideoCodecs = []string{"h264", "hevc", "vp8", "vp9", "av1", "mpeg4", "h263", "prores", "mjpeg", "mpeg2video"}
	supportedAudioCodecs = []string{"aac", "mp3", "opus", "vorbis", "flac", "alac", "ac3", "eac3", "amr_nb", "amr_wb"}
)

// Video describes a file that ProbeVideo accepted.
type Video struct {
	// Width and Height are the displayed size, after rotation and the pixel aspect ratio.
	Width    int
	Height   int
	Duration time.Duration

	path        string
	videoStream stream
	audioStream *stream
}

type container struct {
	Streams []stream `json:"streams"`
	Format  struct {
		StartSeconds    float64 `json:"start_time,string"`
		DurationSeconds float64 `json:"duration,string"`
	} `json:"format"`
}

type stream struct {
	Index             int    `json:"index"`
	CodecName         string `json:"codec_name"`
	Width             int    `json:"width"`
	Height            int    `json:"height"`
	PixelFormat       string `json:"pix_fmt"`
	SampleAspectRatio string `json:"sample_aspect_ratio"`
	AverageFrameRate  string `json:"avg_frame_rate"`
	ColorSpace        string `json:"color_space"`
	ColorTransfer     string `json:"color_transfer"`
	Disposition       struct {
		AttachedPicture int `json:"attached_pic"`
	} `json:"disposition"`
	SideData []struct {
		RotationDegrees int `json:"rotation"`
	} `json:"side_data_list"`
}

// ProbeVideo checks that path holds a complete video, without decoding all of it.
// It returns ErrUnsupportedFormat or ErrDamaged for a file that Transcode cannot use.
func (t *Transcoder) ProbeVideo(ctx context.Context, path string) (Video, error) {
	file, err := t.probeContainer(ctx, path, videoDemuxers)
	if err != nil {
		return Video{}, err
	}
	videoStream := file.findStream(stream.isSupportedVideo)
	if videoStream == nil {
		return Video{}, fmt.Errorf("%w: no stream has a codec in %v", ErrUnsupportedFormat, supportedVideoCodecs)
	}
	if videoStream.PixelFormat == "" || videoStream.Width < 2 || videoStream.Height < 2 {
		return Video{}, fmt.Errorf("%w: video stream %d has no decodable frame", ErrDamaged, videoStream.Index)
	}
	if videoStream.Width*videoStream.Height > maxPixelCount {
		return Video{}, fmt.Errorf("%w: frame size %dx%d exceeds %d pixels", ErrUnsupportedFormat, videoStream.Width, videoStream.Height, maxPixelCount)
	}
	duration, err := t.measureDuration(ctx, path, file)
	if err != nil {
		return Video{}, err
	}
	width, height := videoStream.getDisplaySize()
	return Video{
		Width:       width,
		Height:      height,
		Duration:    duration,
		path:        path,
		videoStream: *videoStream,
		audioStream: file.findStream(stream.isSupportedAudio),
	}, nil
}

func (t *Transcoder) probeContainer(ctx context.Context, path, demuxers string) (container, error) {
	var output bytes.Buffer
	arguments := []string{"-of", "json", "-show_streams", "-show_entries", "format=start_time,duration"}
	err := t.runProcess(ctx, t.ffprobePath, &output, append(arguments, buildInputArguments(path, demuxers)...))
	if hasFailureStatus(err) {
		return container{}, classifyUnreadableFile(path, err)
	}
	if err != nil {
		return container{}, err
	}
	var file container
	if err := json.Unmarshal(output.Bytes(), &file); err != nil {
		return container{}, fmt.Errorf("decode ffprobe output: %w", err)
	}
	return file, nil
}

func (c container) findStream(isMatch func(stream) bool) *stream {
	index := slices.IndexFunc(c.Streams, isMatch)
	if index < 0 {
		return nil
	}
	return &c.Streams[index]
}

func (s stream) isSupportedVideo() bool {
	return slices.Contains(supportedVideoCodecs, s.CodecName) && s.Disposition.AttachedPicture == 0
}

// isSupportedAudio skips tracks that ffmpeg cannot decode, such as an iPhone's spatial audio.
func (s stream) isSupportedAudio() bool {
	return slices.Contains(supportedAudioCodecs, s.CodecName) || strings.HasPrefix(s.CodecName, "pcm_")
}

func (s stream) isHighDynamicRange() bool {
	return s.ColorTransfer == "arib-std-b67" || s.ColorTransfer == "smpte2084"
}

func (s stream) getDisplaySize() (width, height int) {
	width, height = s.Width, s.Height
	if ratio, isValid := parseRatio(s.SampleAspectRatio, ":"); isValid {
		width = int(math.Round(float64(width) * ratio))
	}
	for _, sideData := range s.SideData {
		if sideData.RotationDegrees%180 != 0 {
			return height, width
		}
	}
	return width, height
}

// parseRatio reads a positive ratio such as "30000/1001". ffprobe prints "0/0" for an unknown one.
func parseRatio(text, separator string) (ratio float64, isValid bool) {
	numeratorText, denominatorText, _ := strings.Cut(text, separator)
	numerator, numeratorErr := strconv.Atoi(numeratorText)
	denominator, denominatorErr := strconv.Atoi(denominatorText)
	if numeratorErr != nil || denominatorErr != nil || numerator <= 0 || denominator <= 0 {
		return 0, false
	}
	return float64(numerator) / float64(denominator), true
}
