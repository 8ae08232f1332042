import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Video, { type OnProgressData, type VideoRef } from 'react-native-video';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { MAX_CLIP_SECONDS } from '../limits';
import { useSoundLoop, useSounds } from '../sounds/queries';
import type { Draft } from '../uploads/draftStore';
import { useVideoAudioProps } from '../useVideoAudioProps';

/** The volume at which the server mixes a sound under the recorded audio. */
const MIXED_SOUND_VOLUME = 0.45;

/** Plays a draft as the server will publish it: trimmed, and with its sound. */
export function DraftPreview({ draft, uri }: { draft: Draft; uri: string }): ReactElement {
  const { t } = useTranslation('reels');
  const video = useRef<VideoRef>(null);
  const audioProps = useVideoAudioProps();
  const lastPositionSeconds = useRef(0);
  const [loopCount, setLoopCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isPlaying = useIsFocused() && isInForeground;
  const { trimStartSeconds } = draft;
  const isMixed = draft.media.kind === 'video' && draft.soundMode === 'mix';

  // The URL stored in an old draft has expired, so the library's is used.
  const sound = useSounds().data?.find(({ id }) => id === draft.sound?.id);
  useSoundLoop(isPlaying ? sound : undefined, {
    volume: isMixed ? MIXED_SOUND_VOLUME : 1,
    restartKey: loopCount,
  });

  useEffect(() => {
    if (lastPositionSeconds.current > 0) {
      video.current?.seek(trimStartSeconds);
    }
  }, [trimStartSeconds, sound?.id]);

  const keepWithinTrim = ({ currentTime }: OnProgressData): void => {
    if (currentTime < lastPositionSeconds.current) {
      setLoopCount((count) => count + 1);
    }
    lastPositionSeconds.current = currentTime;
    // A seek can land slightly before its target.
    if (currentTime < trimStartSeconds - 1 || currentTime > trimStartSeconds + MAX_CLIP_SECONDS) {
      video.current?.seek(trimStartSeconds);
    }
  };

  if (draft.media.kind === 'image') {
    return (
      <Image
        source={{ uri }}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <Text role="alert" color="textSecondary" align="center">
          {t('composer.previewFailed')}
        </Text>
      </View>
    );
  }
  return (
    <Video
      ref={video}
      testID="draft-video"
      source={{ uri }}
      paused={!isPlaying}
      muted={draft.sound !== null && !isMixed}
      repeat
      resizeMode="contain"
      {...audioProps}
      mixWithOthers="mix"
      onProgress={keepWithinTrim}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, justifyContent: 'center', padding: 2 * spacing.xxxl },
});
