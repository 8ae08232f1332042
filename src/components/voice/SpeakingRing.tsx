import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createStyles } from '../../theme/createStyles';

const PULSE_DURATION_MS = 1100;

/** Surrounds the round avatar that fills its parent. Render it only while the member speaks. */
export function SpeakingRing(): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1)), [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.7 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.22 * progress.get() }],
  }));
  return (
    <>
      <Animated.View style={[styles.ring, pulseStyle]} />
      <View testID="speaking-ring" style={styles.ring} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  ring: {
    position: 'absolute',
    inset: -4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.action,
    pointerEvents: 'none',
  },
}));
