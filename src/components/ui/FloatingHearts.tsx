import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from './Icon';

const MAX_HEART_COUNT = 8;
const STAGGER_MS = 380;
const FLIGHT_MS = 2800;
const FLIGHT_HEIGHT = 290;
const HEART_COLORS = ['live', 'onHero', 'error'] as const;

/** Floats one heart for each of the latest likes, and another for each like that arrives. */
export function FloatingHearts({ likeCount }: { likeCount: number }): ReactElement {
  const [initialCount] = useState(likeCount);
  const firstInitialNumber = Math.max(0, initialCount - MAX_HEART_COUNT);
  const firstNumber = Math.max(firstInitialNumber, likeCount - MAX_HEART_COUNT);
  const likeNumbers = Array.from({ length: likeCount - firstNumber }, (_, index) => firstNumber + index);
  return (
    <View style={styles.origin}>
      {likeNumbers.map((likeNumber) => (
        <FloatingHeart
          key={likeNumber}
          likeNumber={likeNumber}
          delayMs={likeNumber < initialCount ? (likeNumber - firstInitialNumber) * STAGGER_MS : 0}
        />
      ))}
    </View>
  );
}

function FloatingHeart({ likeNumber, delayMs }: { likeNumber: number; delayMs: number }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: FLIGHT_MS, easing: Easing.out(Easing.sin) })));
  }, [progress, delayMs]);

  const animatedStyle = useAnimatedStyle(() => {
    const sway = Math.sin(progress.get() * 5 + likeNumber * 2.4);
    return {
      opacity: interpolate(progress.get(), [0, 0.08, 0.7, 1], [0, 1, 0.9, 0]),
      transform: [
        { translateX: sway * 16 },
        { translateY: -FLIGHT_HEIGHT * progress.get() },
        { rotate: `${sway * 16}deg` },
        { scale: interpolate(progress.get(), [0, 0.2, 1], [0.5, 1.1, 0.7]) },
      ],
    };
  });
  return (
    <Animated.View testID="floating-heart" style={[styles.heart, animatedStyle]}>
      <Icon name="heart" size={30} color={HEART_COLORS[likeNumber % HEART_COLORS.length]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', top: 0, width: '100%', alignItems: 'center', pointerEvents: 'none' },
  heart: { position: 'absolute' },
});
