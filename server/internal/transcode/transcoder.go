// Package transcode turns an untrusted upload into an MP4 file that every phone plays.
// It runs ffmpeg and ffprobe on local files, and knows nothing of HTTP or the database.
package transcode

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os/exec"
	"slices"
	"strconv"
	"time"
)

// MaxDuration is the length to which a longer video or sound is trimmed.
const MaxDuration = 60 * time.Second

// These errors describe the input file, so a retry cannot succeed.
var (
	ErrUnsupportedFormat = errors.New("file format is not supported")
	ErrDamaged           = errors.New("file is damaged")
)

const (
	// The listed demuxers read one self-contained file. Playlists and concatenation scripts,
	// which name further files or URLs, are absent on purpose.
	videoDemuxers = "mov,matroska,avi,mpegts"
	soundDemuxers = "mov,matroska,mp3,wav,ogg,flac,aac"

	maxPixelCount     = 8192 * 4352
	maxErrorLogLength = 4096
)

// Transcoder runs ffmpeg and ffprobe. It is safe for concurrent use.
type Transcoder struct {
	ffmpegPath  string
	ffprobePath string
	timeout     time.Duration
}

// New finds ffmpeg and ffprobe in PATH. A process that runs longer than timeout is killed.
func New(timeout time.Duration) (*Transcoder, error) {
	ffmpegPath, err := exec.LookPath("ffmpeg")
	if err != nil {
		return nil, fmt.Errorf("video processing requires ffmpeg in PATH: %w", err)
	}
	ffprobePath, err := exec.LookPath("ffprobe")
	if err != nil {
		return nil, fmt.Errorf("video processing requires ffprobe in PATH: %w", err)
	}
	return &Transcoder{ffmpegPath: ffmpegPath, ffprobePath: ffprobePath, timeout: timeout}, nil
}

// buildInputArguments opens path with the given demuxers only, and with no network protocol.
func buildInputArguments(path, demuxers string) []string {
	return []string{
		"-protocol_whitelist", "file",
		"-format_whitelist", demuxers,
		"-i", "file:" + path,
	}
}

// buildMP4OutputArguments writes an MP4 file with its index first and none of the input's metadata.
func buildMP4OutputArguments(path string) []string {
	return []string{
		"-c:a", "aac", "-aac_coder", "fast", "-b:a", "128k", "-ar", "48000", "-ac", "2",
		"-map_metadata", "-1", "-map_chapters", "-1", "-fflags", "+bitexact",
		"-movflags", "+faststart", "-f", "mp4", "file:" + path,
	}
}

func (t *Transcoder) runFFmpeg(ctx context.Context, arguments ...[]string) error {
	globalArguments := []string{"-nostdin", "-y"}
	return t.runProcess(ctx, t.ffmpegPath, io.Discard, append(globalArguments, slices.Concat(arguments...)...))
}

func (t *Transcoder) runProcess(ctx context.Context, executablePath string, stdout io.Writer, arguments []string) error {
	ctx, cancel := context.WithTimeout(ctx, t.timeout)
	defer cancel()

	var stderr truncatingBuffer
	command := exec.CommandContext(ctx, executablePath, append([]string{"-loglevel", "error"}, arguments...)...) // #nosec G204 -- no argument holds client text.
	// The server's environment holds secrets that a decoder of untrusted files must not inherit.
	command.Env = []string{}
	command.Stdout = stdout
	command.Stderr = &stderr

	err := command.Run()
	if ctx.Err() != nil {
		return fmt.Errorf("run %s with timeout %s: %w", executablePath, t.timeout, ctx.Err())
	}
	if err != nil {
		return fmt.Errorf("run %s: %w: %s", executablePath, err, bytes.TrimSpace(stderr.content))
	}
	return nil
}

// getExitStatus returns the status of a failed process, or -1 if it was killed or never started.
func getExitStatus(err error) int {
	var exitError *exec.ExitError
	if errors.As(err, &exitError) {
		return exitError.ExitCode()
	}
	return -1
}

func hasFailureStatus(err error) bool {
	return getExitStatus(err) > 0
}

// truncatingBuffer keeps the first maxErrorLogLength bytes, since a damaged file can log without limit.
type truncatingBuffer struct {
	content []byte
}

func (b *truncatingBuffer) Write(data []byte) (int, error) {
	b.content = append(b.content, data[:min(len(data), maxErrorLogLength-len(b.content))]...)
	return len(data), nil
}

func formatSeconds(duration time.Duration) string {
	return strconv.FormatFloat(duration.Seconds(), 'f', 3, 64)
}
