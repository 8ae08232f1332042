package transcode

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"strconv"
	"strings"
	"time"
)

const minDuration = 100 * time.Millisecond

var matroskaSignature = []byte{0x1A, 0x45, 0xDF, 0xA3}

// classifyUnreadableFile tells a broken video from a file that never was one, by its signature.
func classifyUnreadableFile(path string, probeErr error) (err error) {
	file, err := os.Open(path) // #nosec G304 -- path is a temporary file that the server created.
	if err != nil {
		return fmt.Errorf("open probed file: %w", err)
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	header, err := io.ReadAll(io.LimitReader(file, 16))
	if err != nil {
		return fmt.Errorf("read header of probed file: %w", err)
	}
	isHEIFImage := bytes.Contains(header, []byte("ftyphei")) || bytes.Contains(header, []byte("ftypmif1"))
	isMP4 := bytes.Contains(header, []byte("ftyp")) && !isHEIFImage
	if isMP4 || bytes.HasPrefix(header, matroskaSignature) {
		return fmt.Errorf("%w: %w", ErrDamaged, probeErr)
	}
	return fmt.Errorf("%w: %w", ErrUnsupportedFormat, probeErr)
}

// measureDuration reads every packet header. That detects a truncated file whose index is intact,
// and measures a streamed recording, which declares no duration.
func (t *Transcoder) measureDuration(ctx context.Context, path string, file container) (time.Duration, error) {
	var packets packetScanner
	arguments := []string{"-of", "csv=print_section=0", "-show_entries", "packet=pts_time,dts_time,duration_time"}
	err := t.runProcess(ctx, t.ffprobePath, &packets, append(arguments, buildInputArguments(path, videoDemuxers)...))
	if hasFailureStatus(err) {
		return 0, fmt.Errorf("%w: %w", ErrDamaged, err)
	}
	if err != nil {
		return 0, err
	}

	declaredSeconds := file.Format.DurationSeconds
	toleranceSeconds := min(1, declaredSeconds/5)
	if packets.endSeconds < declaredSeconds-toleranceSeconds {
		return 0, fmt.Errorf("%w: packets end at %.2f s of a declared %.2f s", ErrDamaged, packets.endSeconds, declaredSeconds)
	}

	seconds := packets.endSeconds - file.Format.StartSeconds
	if declaredSeconds > 0 {
		// An edit list can end before the last packet.
		seconds = min(seconds, declaredSeconds)
	}
	duration := convertSeconds(seconds)
	if duration < minDuration {
		return 0, fmt.Errorf("%w: duration %s is below %s", ErrUnsupportedFormat, duration, minDuration)
	}
	return duration, nil
}

// packetScanner consumes ffprobe's packet lines as they arrive, and keeps only the latest end time.
type packetScanner struct {
	endSeconds     float64
	incompleteLine string
}

func (s *packetScanner) Write(data []byte) (int, error) {
	lines := strings.Split(s.incompleteLine+string(data), "\n")
	s.incompleteLine = lines[len(lines)-1]
	for _, line := range lines[:len(lines)-1] {
		fields := strings.Split(line, ",")
		if len(fields) < 3 {
			continue
		}
		presentationTime, decodeTime, duration := fields[0], fields[1], fields[2]
		endSeconds := max(parseSeconds(presentationTime), parseSeconds(decodeTime)) + parseSeconds(duration)
		s.endSeconds = max(s.endSeconds, endSeconds)
	}
	return len(data), nil
}

// parseSeconds returns 0 for ffprobe's "N/A".
func parseSeconds(text string) float64 {
	seconds, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return 0
	}
	return seconds
}

func convertSeconds(seconds float64) time.Duration {
	return time.Duration(seconds * float64(time.Second)).Round(time.Millisecond)
}
