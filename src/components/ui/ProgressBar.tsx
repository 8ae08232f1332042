import { useEffect, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { ColorRole } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { durations } from '../../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  color?: ColorRole;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  color = 'action',
  height = 8,
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const shownPercent = useSharedValue(percent);
  useEffect(
    () => shownPercent.set(withTiming(percent, { duration: durations.normal })),
    [percent, shownPercent],
  );
  const widthStyle = useAnimatedStyle(() => ({ width: `${shownPercent.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { height, backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.actionSoft, overflow: 'hidden' },
  fill: { borderRadius: radii.pill },
}));
