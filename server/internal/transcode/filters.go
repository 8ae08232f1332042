package transcode

import (
	"fmt"
	"math"
)

const (
	maxLongSide  = 1280
	maxShortSide = 720
	maxFrameRate = 30

	// HDR reference white (ITU-R BT.2408), and the peak to which phones master, in nits.
	referenceWhiteNits = 203
	peakNits           = 1000

	// mixedSoundVolume keeps speech audible above a library sound.
	mixedSoundVolume = 0.45

	audioFormatFilter = "aformat=sample_fmts=fltp:sample_rates=48000:channel_layouts=stereo"
	videoFormatFilter = "format=yuv420p,setsar=1[video]"
)

// fitOutputSize scales a size down to 720p in either orientation. 4:2:0 chroma needs even sides.
func fitOutputSize(width, height int) (outputWidth, outputHeight int) {
	scale := min(1, maxLongSide/float64(max(width, height)), maxShortSide/float64(min(width, height)))
	scaleSide := func(side int) int {
		return max(2, int(math.Round(float64(side)*scale))/2*2)
	}
	return scaleSide(width), scaleSide(height)
}

// buildVideoFilter produces constant-rate 8-bit BT.709 frames. ffmpeg applies rotation before it.
func buildVideoFilter(source stream, width, height int) string {
	frameRate := maxFrameRate
	if averageRate, isValid := parseRatio(source.AverageFrameRate, "/"); isValid && averageRate > 23 && averageRate < 26 {
		// Repeating frames of 24 and 25 fps footage to reach 30 fps would make it stutter.
		frameRate = int(math.Round(averageRate))
	}
	colorFilter := buildScaleFilter(width, height, getColorMatrix(source))
	if source.isHighDynamicRange() {
		colorFilter = buildToneMappingFilter(width, height, source.ColorTransfer)
	}
	// The fps filter drops a last frame that has no duration, which may be the only one, so copies follow it.
	rateFilter := fmt.Sprintf("tpad=stop=2:stop_mode=clone,fps=%d:start_time=0:eof_action=pass", frameRate)
	// The second tpad holds the last frame, which a variable-rate recording may display for a long time.
	return fmt.Sprintf("[0:%d]%s,%s,tpad=stop=-1:stop_mode=clone,%s", source.Index, rateFilter, colorFilter, videoFormatFilter)
}

func buildPhotoFilter(width, height int) string {
	return fmt.Sprintf("[0:v]%s,loop=loop=-1:size=1,%s", buildScaleFilter(width, height, "bt601"), videoFormatFilter)
}

func buildScaleFilter(width, height int, inputColorMatrix string) string {
	return fmt.Sprintf("scale=%d:%d:in_color_matrix=%s:out_color_matrix=bt709:out_range=tv", width, height, inputColorMatrix)
}

// getColorMatrix interprets an untagged stream as players do: BT.709 from 720p upward.
func getColorMatrix(source stream) string {
	switch {
	case source.ColorSpace != "":
		return "auto"
	case min(source.Width, source.Height) >= maxShortSide:
		return "bt709"
	default:
		return "bt601"
	}
}

// buildToneMappingFilter scales first, because tone mapping costs more per pixel than any other step.
// The Möbius curve leaves colours below the highlights unchanged.
func buildToneMappingFilter(width, height int, inputTransfer string) string {
	return fmt.Sprintf(
		"scale=%d:%d,"+
			"zscale=transferin=%s:matrixin=bt2020nc:primariesin=bt2020:transfer=linear:npl=%d,format=gbrpf32le,"+
			"zscale=primaries=bt709,tonemap=mobius:param=0.6:desat=0:peak=%.2f,"+
			"zscale=transfer=bt709:matrix=bt709:range=tv",
		width, height, inputTransfer, referenceWhiteNits, float64(peakNits)/referenceWhiteNits)
}

// buildAudioFilter always yields an endless track, so that every output has the same streams and
// the output duration alone decides its length. A library sound is the second input.
func buildAudioFilter(recordedStream *stream, sound *Sound) string {
	if recordedStream == nil && sound == nil {
		return "anullsrc=sample_rate=48000:channel_layout=stereo[audio]"
	}
	soundFilter := "[1:a]" + audioFormatFilter
	if recordedStream == nil || (sound != nil && sound.ReplacesRecordedAudio) {
		return soundFilter + "[audio]"
	}
	recordedFilter := fmt.Sprintf("[0:%d]aresample=async=1:first_pts=0,%s,apad", recordedStream.Index, audioFormatFilter)
	if sound == nil {
		return recordedFilter + "[audio]"
	}
	return fmt.Sprintf("%s[recorded];%s,volume=%.2f[sound];[recorded][sound]amix=normalize=0,alimiter=level=false[audio]",
		recordedFilter, soundFilter, mixedSoundVolume)
}
