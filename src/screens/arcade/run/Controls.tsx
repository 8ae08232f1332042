import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Gradient } from '../../../components/ui/Gradient';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { green } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/tokens';
import { arenaPalette } from '../palette';
import type { GameLoop } from './useGameLoop';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const JOYSTICK_SIZE = 124;
const KNOB_SIZE = 54;
const KNOB_TRAVEL = (JOYSTICK_SIZE - KNOB_SIZE) / 2;
const JOYSTICK_ARROWS = 'M57 16l5 -5l5 5M57 108l5 5l5 -5M16 57l-5 5l5 5M108 57l5 5l-5 5';
const BOOST_SIZE = 84;
const RING_WIDTH = 4;
const RING_RADIUS = (BOOST_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** A drag anywhere on `children` moves the joystick, so that either hand can steer without looking. */
export function SteeringArea({
  loop: { direction },
  children,
}: {
  loop: GameLoop;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('arcade');
  const gesture = usePanGesture({
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const x = direction.get().x + changeX / KNOB_TRAVEL;
      const y = direction.get().y + changeY / KNOB_TRAVEL;
      const divisor = Math.max(1, Math.hypot(x, y));
      direction.set({ x: x / divisor, y: y / divisor });
    },
    onFinalize: () => {
      'worklet';
      direction.set({ x: 0, y: 0 });
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('arena')} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Shows the deflection. Touches pass through it to the `SteeringArea`. */
export function Joystick({ loop: { direction } }: { loop: GameLoop }): ReactElement {
  const knobStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: direction.get().x * KNOB_TRAVEL },
      { translateY: direction.get().y * KNOB_TRAVEL },
    ],
  }));
  return (
    <View style={styles.joystick}>
      <Svg width={JOYSTICK_SIZE} height={JOYSTICK_SIZE} style={styles.overlay}>
        <Path d={JOYSTICK_ARROWS} fill="none" stroke={green[400]} strokeWidth={1.5} />
      </Svg>
      <Animated.View style={[styles.knob, knobStyle]} />
    </View>
  );
}

/** Boosts while held. A gesture rather than a pressable, so that it works while another finger steers. */
export function BoostButton({ loop: { isBoosting, boostEnergy } }: { loop: GameLoop }): ReactElement {
  const { t } = useTranslation('arcade');
  const { haptics } = useAdapters();
  const playHaptic = (): void => haptics.playEffect('light');
  const gesture = usePanGesture({
    onBegin: () => {
      'worklet';
      isBoosting.set(true);
      scheduleOnRN(playHaptic);
    },
    onFinalize: () => {
      'worklet';
      isBoosting.set(false);
    },
  });
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: isBoosting.get() ? 0.9 : 1 }] }));
  const energyProps = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - boostEnergy.get()) }));
  const ring = {
    cx: BOOST_SIZE / 2,
    cy: BOOST_SIZE / 2,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="button" aria-label={t('boost')} style={styles.boost}>
        <View style={styles.boostRing}>
          <View style={[styles.overlay, styles.startAtTop]}>
            <Svg width={BOOST_SIZE} height={BOOST_SIZE}>
              <Circle {...ring} stroke={green[700]} />
              <AnimatedCircle
                {...ring}
                stroke={arenaPalette.gold}
                strokeDasharray={[RING_LENGTH, RING_LENGTH]}
                animatedProps={energyProps}
              />
            </Svg>
          </View>
          <Animated.View style={pressStyle}>
            <Gradient name="gold" style={styles.boostDisc}>
              <Icon name="lightning-bolt" size={32} color="onGold" />
            </Gradient>
          </Animated.View>
        </View>
        <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.2}>
          {t('boost')}
        </Text>
      </View>
    </GestureDetector>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill } as const;

const styles = StyleSheet.create({
  overlay: { position: 'absolute' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
  joystick: {
    ...centred,
    width: JOYSTICK_SIZE,
    height: JOYSTICK_SIZE,
    marginLeft: 'auto',
    pointerEvents: 'none',
    borderWidth: 1.5,
    borderColor: green[500],
    backgroundColor: 'rgba(29, 58, 51, 0.55)',
  },
  knob: {
    ...centred,
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderWidth: 2,
    borderColor: green[200],
    backgroundColor: green[300],
  },
  boost: { alignItems: 'center', gap: spacing.xs },
  boostRing: { ...centred, width: BOOST_SIZE, height: BOOST_SIZE },
  boostDisc: { ...centred, width: BOOST_SIZE - 16, height: BOOST_SIZE - 16, overflow: 'hidden' },
});
