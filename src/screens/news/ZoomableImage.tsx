import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { useDirection } from '../../i18n/direction';
import { durations } from '../../theme/tokens';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  url: string;
  label: string;
  /** Receives 1 for the next image and -1 for the previous one. A zoomed image pans instead. */
  onSwipe: (step: number) => void;
}

function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function ZoomableImage({ url, label, onSwipe }: ZoomableImageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const forwardSign = useDirection() === 'rtl' ? 1 : -1;
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const clampOffset = (x: number, y: number): { x: number; y: number } => {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -overflow * width, overflow * width),
      y: clamp(y, -overflow * height, overflow * height),
    };
  };

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: (event) => {
      'worklet';
      offset.set(clampOffset(offset.get().x + event.changeX, offset.get().y + event.changeY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (scale.get() === 1 && Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, Math.sign(event.translationX) * forwardSign);
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, { duration: durations.normal }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <RemoteImage
            accessible
            aria-label={label}
            url={url}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
