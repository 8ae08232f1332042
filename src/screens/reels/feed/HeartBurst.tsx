import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DirectionView } from '../../../components/ui/DirectionView';
import { Icon } from '../../../components/ui/Icon';

const SIZE = 110;
const DURATION_MS = 900;

export interface Point {
  x: number;
  y: number;
}

/** The large heart that a double tap leaves under the finger. */
export function HeartBurst({ x, y }: Point): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: x - SIZE / 2 },
      { translateY: y - SIZE / 2 - interpolate(progress.get(), [0, 0.6, 1], [0, 0, 70]) },
      { rotate: '-10deg' },
      { scale: interpolate(progress.get(), [0, 0.1, 0.3, 1], [0.3, 1.2, 1, 1.15]) },
    ],
  }));
  return (
    <DirectionView direction="ltr" style={styles.layer}>
      <Animated.View style={[styles.heart, animatedStyle]}>
        <Icon name="heart" size={SIZE} color="live" />
      </Animated.View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  heart: { width: SIZE, height: SIZE },
});
