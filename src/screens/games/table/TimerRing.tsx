import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { useTheme } from '../../../theme/theme';

const STROKE_WIDTH = 4;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface TimerRingProps {
  size: number;
  endsAtMs: number;
  durationMs: number;
}

/** A ring that empties until `endsAtMs`. It is positioned absolutely, in the centre of its parent. */
export function TimerRing({ size, endsAtMs, durationMs }: TimerRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    const remainingMs = Math.max(0, endsAtMs - Date.now());
    remainingFraction.set(remainingMs / durationMs);
    // The ring carries information, so it also runs with reduce-motion.
    const timing = { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    remainingFraction.set(withTiming(0, timing));
  }, [durationMs, endsAtMs, remainingFraction]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - Math.min(1, remainingFraction.get())),
  }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.surfaceRaised} />
        <AnimatedCircle
          {...circle}
          stroke={colors.goldAccent}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
