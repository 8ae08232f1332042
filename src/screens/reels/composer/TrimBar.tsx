import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DirectionView } from '../../../components/ui/DirectionView';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { formatDuration } from '../../../utils/numbers';
import { MAX_CLIP_SECONDS } from '../limits';

const TICK_COUNT = 32;

interface TrimBarProps {
  durationSeconds: number;
  startSeconds: number;
  onChange: (startSeconds: number) => void;
}

/** Chooses which minute of a longer video is kept: by dragging its window, or a second at a time. */
export function TrimBar({ durationSeconds, startSeconds, onChange }: TrimBarProps): ReactElement {
  const { t } = useTranslation('reels');
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const draggedStart = useSharedValue<number | null>(null);
  const maxStartSeconds = durationSeconds - MAX_CLIP_SECONDS;
  const windowWidth = Math.max(MIN_TOUCH_TARGET / 2, (trackWidth * MAX_CLIP_SECONDS) / durationSeconds);
  const pixelsPerSecond = (trackWidth - windowWidth) / maxStartSeconds;

  const clampStart = (seconds: number): number => {
    'worklet';
    return Math.min(maxStartSeconds, Math.max(0, seconds));
  };
  const finishDrag = (seconds: number): void => {
    onChange(seconds);
    draggedStart.set(null);
  };
  const dragGesture = usePanGesture({
    minDistance: 1,
    onUpdate: (event) => {
      'worklet';
      draggedStart.set(clampStart(startSeconds + event.translationX / pixelsPerSecond));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(finishDrag, draggedStart.get() ?? startSeconds);
    },
  });
  const windowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (draggedStart.get() ?? startSeconds) * pixelsPerSecond }],
  }));

  return (
    <View style={styles.panel}>
      <Text variant="bodySmall" weight="medium" align="center">
        {t('composer.trimRange', {
          start: formatDuration(startSeconds),
          end: formatDuration(startSeconds + MAX_CLIP_SECONDS),
        })}
      </Text>
      <DirectionView direction="ltr" style={styles.row}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('composer.trimEarlier')}
          onPress={() => onChange(clampStart(startSeconds - 1))}
        />
        <GestureDetector gesture={dragGesture}>
          <View
            collapsable={false}
            aria-label={t('composer.trimWindow')}
            onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
            style={styles.track}
          >
            {Array.from({ length: TICK_COUNT }, (_, index) => (
              <View key={index} style={styles.tick} />
            ))}
            <Animated.View style={[styles.window, { width: windowWidth }, windowStyle]} />
          </View>
        </GestureDetector>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('composer.trimLater')}
          onPress={() => onChange(clampStart(startSeconds + 1))}
        />
      </DirectionView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    gap: spacing.xs,
    margin: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colors.scrimStrong,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  tick: { width: 2, height: 18, borderRadius: radii.pill, backgroundColor: colors.outline },
  window: {
    position: 'absolute',
    left: 0,
    height: '100%',
    borderWidth: 2,
    borderLeftWidth: 6,
    borderRightWidth: 6,
    borderRadius: radii.tag,
    borderColor: colors.action,
    backgroundColor: colors.translucent,
  },
}));
