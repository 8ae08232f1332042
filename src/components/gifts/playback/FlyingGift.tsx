import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { GiftAnimation } from '../GiftAnimation';
import { GiftIcon } from '../GiftIcon';
import { findGiftTarget, type MeasurableView } from '../GiftTarget';
import { useTimeout, type PlayerProps } from './player';
import { CaptionRow } from './StillGift';

const SIZE = 180;
const HOLD_MS = 1700;
const FLIGHT_MS = 900;
const SLOT_OFFSETS: readonly number[] = [0, 110, -110];
const ARC_WIDTH = 50;

/** Plays a basic gift, then carries it to its receiver's `GiftTarget`, or else to the top of the screen. */
export function FlyingGift({ playback, onFinish }: PlayerProps): ReactElement {
  const { gift, receiverId, slotIndex } = playback;
  const { height: windowHeight } = useWindowDimensions();
  const origin = useRef<MeasurableView>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const progress = useSharedValue(0);
  const destination = useSharedValue({ x: 0, y: -windowHeight * 0.32 });
  const startX = SLOT_OFFSETS[slotIndex ?? 0] ?? 0;

  useTimeout(onFinish, HOLD_MS + FLIGHT_MS);
  useEffect(() => {
    origin.current?.measureInWindow((originX, originY) =>
      findGiftTarget(receiverId)?.measureInWindow((x, y, width, height) =>
        destination.set({ x: x + width / 2 - originX - SIZE / 2, y: y + height / 2 - originY - SIZE / 2 }),
      ),
    );
    progress.set(
      withDelay(HOLD_MS, withTiming(1, { duration: FLIGHT_MS, easing: Easing.inOut(Easing.cubic) })),
    );
  }, [destination, progress, receiverId]);

  const flightStyle = useAnimatedStyle(() => {
    const fraction = progress.get();
    return {
      opacity: interpolate(fraction, [0, 0.97, 1], [1, 1, 0]),
      transform: [
        {
          translateX:
            interpolate(fraction, [0, 1], [startX, destination.get().x]) +
            Math.sin(fraction * Math.PI) * ARC_WIDTH,
        },
        { translateY: fraction * destination.get().y },
        { scale: interpolate(fraction, [0, 1], [1, 0.35]) },
      ],
    };
  });

  return (
    <>
      <CaptionRow playback={playback} />
      <View ref={origin} collapsable={false} style={styles.origin}>
        <Animated.View style={[styles.gift, flightStyle]}>
          {hasFailed ? (
            <GiftIcon gift={gift} size={SIZE * 0.75} />
          ) : (
            <GiftAnimation url={gift.animationUrl} size={SIZE} onFailure={() => setHasFailed(true)} />
          )}
        </Animated.View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', bottom: '47%', alignSelf: 'center' },
  gift: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
