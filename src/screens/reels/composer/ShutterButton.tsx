import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Touchable } from '../../../components/ui/Touchable';
import { darkColors } from '../../../theme/colors';
import { MAX_CLIP_SECONDS } from '../limits';

const SIZE = 80;
const RING_WIDTH = 5;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ShutterButtonProps {
  state: 'photo' | 'video' | 'recording';
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** While recording, its ring fills over the maximum duration. */
export function ShutterButton({ state, label, isDisabled, onPress }: ShutterButtonProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = {
      duration: MAX_CLIP_SECONDS * 1000,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(state === 'recording' ? withTiming(1, timing) : 0);
  }, [progress, state]);
  const ringProps = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - progress.get()) }));

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={darkColors.onHero} />
        <AnimatedCircle
          {...RING}
          stroke={darkColors.live}
          strokeDasharray={RING_LENGTH}
          animatedProps={ringProps}
        />
      </Svg>
      <View style={styles[state]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  photo: { width: 62, height: 62, borderRadius: 31, backgroundColor: darkColors.onHero },
  video: { width: 62, height: 62, borderRadius: 31, backgroundColor: darkColors.live },
  recording: { width: 30, height: 30, borderRadius: 8, backgroundColor: darkColors.live },
});
