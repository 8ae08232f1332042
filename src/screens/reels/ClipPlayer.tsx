import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Easing, ReduceMotion, withTiming, type SharedValue } from 'react-native-reanimated';
import Video, { type OnProgressData, type VideoRef } from 'react-native-video';
import { Button } from '../../components/ui/Button';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { Text } from '../../components/ui/Text';
import { useFileUrl } from '../../services/api/useFileUrl';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { ClipCanvas } from './canvas/ClipCanvas';
import type { Clip } from './types';
import { useVideoAudioProps } from './useVideoAudioProps';

const PROGRESS_INTERVAL_MS = 250;

/** `poster` mounts no player. `preloading` buffers the start of the video. */
export type PlaybackState = 'poster' | 'preloading' | 'paused' | 'playing';

interface ClipPlayerProps {
  clip: Clip;
  state: PlaybackState;
  /** Receives the fraction played, from 0 to 1. */
  progress: SharedValue<number>;
  /** Without it the clip loops. */
  onEnd?: () => void;
}

export function ClipPlayer({ clip, state, progress, onEnd }: ClipPlayerProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const [status, setStatus] = useState<VideoStatus>('buffering');

  return (
    <>
      <ClipCanvas overlay={clip.overlay}>
        <RemoteImage url={clip.thumbUrl} resizeMode="contain" style={StyleSheet.absoluteFill} />
        {state !== 'poster' && status !== 'failed' && (
          <ClipVideo clip={clip} state={state} progress={progress} onEnd={onEnd} onStatusChange={setStatus} />
        )}
      </ClipCanvas>
      <View style={styles.status}>
        {status === 'buffering' && state === 'playing' && (
          <ActivityIndicator aria-label={t('common:states.loading')} size="large" color={colors.onHero} />
        )}
        {status === 'failed' && (
          <View style={styles.failure}>
            <Text role="alert" weight="medium" align="center">
              {t('playbackFailed')}
            </Text>
            <Button label={t('common:actions.retry')} icon="refresh" onPress={() => setStatus('buffering')} />
          </View>
        )}
      </View>
    </>
  );
}

type VideoStatus = 'buffering' | 'ready' | 'failed';

interface ClipVideoProps extends ClipPlayerProps {
  onStatusChange: (status: VideoStatus) => void;
}

function ClipVideo({ clip, state, progress, onEnd, onStatusChange }: ClipVideoProps): ReactElement {
  const video = useRef<VideoRef>(null);
  const audioProps = useVideoAudioProps();
  const hasPlayed = useRef(false);
  // A refetch can renew the URL's signature, which must not restart playback.
  const [source] = useState({ uri: useFileUrl()(clip.videoUrl) });

  useEffect(() => {
    if (state === 'preloading' && hasPlayed.current) {
      hasPlayed.current = false;
      video.current?.seek(0);
    }
  }, [state]);

  const updateProgress = ({ currentTime }: OnProgressData): void => {
    const fraction = Math.min(1, currentTime / clip.durationSeconds);
    const timing = {
      duration: PROGRESS_INTERVAL_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    if (state !== 'preloading') {
      hasPlayed.current = true;
      progress.set(fraction < progress.get() ? fraction : withTiming(fraction, timing));
    }
  };

  return (
    <Video
      ref={video}
      testID="clip-video"
      source={source}
      paused={state !== 'playing'}
      repeat={!onEnd}
      resizeMode="contain"
      {...audioProps}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={updateProgress}
      onBuffer={({ isBuffering }) => onStatusChange(isBuffering ? 'buffering' : 'ready')}
      onReadyForDisplay={() => onStatusChange('ready')}
      onError={() => onStatusChange('failed')}
      onEnd={onEnd}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  status: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  failure: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.scrimStrong,
  },
}));
