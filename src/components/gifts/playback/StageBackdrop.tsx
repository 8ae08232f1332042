import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle, Defs, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { darkColors, gold, green } from '../../../theme/colors';

const DURATION_SECONDS = 10;
const RAY_COUNT = 18;
const CONFETTI_COUNT = 28;
const CONFETTI_COLORS: readonly string[] = [darkColors.goldAccent, gold[200], green[300], gold[500]];
/** The vector layer is rasterised at this size and scaled up, which keeps its bitmap small. */
const CANVAS_SIZE = 400;

const RAYS = Array.from({ length: RAY_COUNT }, (_, index) => {
  const corners = [index, index + 0.45].map((position) => {
    const radians = (2 * Math.PI * position) / RAY_COUNT;
    return `${100 * Math.cos(radians)} ${100 * Math.sin(radians)}`;
  });
  return `M0 0L${corners.join(' ')}z`;
}).join('');

interface ConfettiProps {
  index: number;
  size: number;
  seconds: SharedValue<number>;
}

function Confetti({ index, size, seconds }: ConfettiProps): ReactElement {
  // Multiples of irrational numbers spread the pieces evenly without a visible pattern.
  const column = ((index * 0.618) % 1) - 0.5;
  const phase = (index * 0.414) % 1;
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: column * size * 0.36 + Math.sin(seconds.get() * 2 + index) * 12 },
      { translateY: (((phase + seconds.get() * (0.14 + (index % 3) * 0.04)) % 1) - 0.42) * size * 0.85 },
      { scaleX: Math.cos(seconds.get() * 4 + index) * 0.8 },
      { rotate: '45deg' },
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.confetti,
        { backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length] },
        fallStyle,
      ]}
    />
  );
}

/** Darkens a disc behind a gift. The full-screen form adds turning rays and falling confetti. */
export function StageBackdrop({ size, isFullScreen }: { size: number; isFullScreen: boolean }): ReactElement {
  const seconds = useSharedValue(0);
  useEffect(
    () =>
      seconds.set(withTiming(DURATION_SECONDS, { duration: DURATION_SECONDS * 1000, easing: Easing.linear })),
    [seconds],
  );
  const canvasStyle = useAnimatedStyle(() => ({
    transform: [{ scale: size / CANVAS_SIZE }, { rotate: `${seconds.get() * 8}deg` }],
  }));
  return (
    <View style={[StyleSheet.absoluteFill, styles.center]}>
      <Animated.View style={[styles.canvas, canvasStyle]}>
        <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} viewBox="-100 -100 200 200">
          <Defs>
            <RadialGradient id="giftShade" gradientUnits="userSpaceOnUse" cx={0} cy={0} r={100}>
              <Stop offset={0.45} stopColor={darkColors.canvas} stopOpacity={0.88} />
              <Stop offset={1} stopColor={darkColors.canvas} stopOpacity={isFullScreen ? 0.55 : 0} />
            </RadialGradient>
            <RadialGradient id="giftRays" gradientUnits="userSpaceOnUse" cx={0} cy={0} r={85}>
              <Stop offset={0} stopColor={darkColors.goldAccent} stopOpacity={0.45} />
              <Stop offset={1} stopColor={darkColors.goldAccent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={100} fill="url(#giftShade)" />
          {isFullScreen && <Path d={RAYS} fill="url(#giftRays)" />}
        </Svg>
      </Animated.View>
      {isFullScreen &&
        Array.from({ length: CONFETTI_COUNT }, (_, index) => (
          <Confetti key={index} index={index} size={size} seconds={seconds} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', width: CANVAS_SIZE, height: CANVAS_SIZE },
  confetti: { position: 'absolute', width: 8, height: 8 },
});
