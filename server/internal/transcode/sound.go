package transcode

import (
	"context"
	"fmt"
	"time"
)

// minSoundDuration bounds how often a sound is reopened while it loops.
const minSoundDuration = time.Second

// TranscodeSound writes the first MaxDuration of an audio file, or of a video's audio track,
// to outputPath as AAC, and returns the duration of the result.
func (t *Transcoder) TranscodeSound(ctx context.Context, inputPath, outputPath string) (time.Duration, error) {
	input, err := t.probeContainer(ctx, inputPath, soundDemuxers)
	if err != nil {
		return 0, err
	}
	audioStream := input.findStream(stream.isSupportedAudio)
	if audioStream == nil {
		return 0, fmt.Errorf("%w: no stream has a codec in %v", ErrUnsupportedFormat, supportedAudioCodecs)
	}

	err = t.runFFmpeg(ctx,
		buildInputArguments(inputPath, soundDemuxers),
		[]string{"-map", fmt.Sprintf("0:%d", audioStream.Index), "-t", formatSeconds(MaxDuration)},
		buildMP4OutputArguments(outputPath),
	)
	if hasFailureStatus(err) {
		return 0, fmt.Errorf("%w: %w", ErrDamaged, err)
	}
	if err != nil {
		return 0, err
	}

	output, err := t.probeContainer(ctx, outputPath, "mov")
	if err != nil {
		return 0, err
	}
	duration := min(convertSeconds(output.Format.DurationSeconds), MaxDuration)
	if duration < minSoundDuration {
		return 0, fmt.Errorf("%w: sound duration %s is below %s", ErrUnsupportedFormat, duration, minSoundDuration)
	}
	return duration, nil
}
