import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, spacing } from '../../theme/tokens';
import { useCardName } from '../games/cards/cardCodes';
import { PlayingCard } from '../games/cards/PlayingCard';
import { getFace } from './arrangement';
import type { Slot } from './rackLayout';
import type { Point } from './types';

const SELECTED_LIFT = 14;
const DRAGGED_SCALE_GAIN = 0.12;
const DRAGGED_Z_INDEX = 100;

interface RackCardProps {
  slot: Slot;
  /** The card's index in the hand, which decides what it covers. */
  index: number;
  width: number;
  /** Where a new card flies in from. */
  origin: Point;
  isGrouped: boolean;
  isSelected: boolean;
  onPress: () => void;
  onDragChange: (card?: string) => void;
  /** `dropped` is in the rack's coordinates and `pointer` in the window's. */
  onDrop: (dropped: Slot, pointer: Point) => void;
}

/** One card of the player's hand. It follows a drag, and slides to its slot. */
export function RackCard({
  slot,
  index,
  width,
  origin,
  isGrouped,
  isSelected,
  onPress,
  onDragChange,
  onDrop,
}: RackCardProps): ReactElement {
  const { t } = useTranslation('hand');
  const getCardName = useCardName();
  const { card, x } = slot;
  const y = slot.y - (isSelected ? SELECTED_LIFT : 0);
  const [isDragging, setIsDragging] = useState(false);
  const left = useSharedValue(origin.x);
  const top = useSharedValue(origin.y);
  const elevation = useSharedValue(0);
  const grabOffset = useSharedValue<Point>({ x: 0, y: 0 });

  useEffect(() => {
    if (!isDragging) {
      left.set(withTiming(x, { duration: durations.slow }));
      top.set(withTiming(y, { duration: durations.normal }));
      elevation.set(withTiming(0, { duration: durations.slow }));
    }
  }, [elevation, isDragging, left, top, x, y]);

  function startDrag(): void {
    setIsDragging(true);
    onDragChange(card);
  }

  function finishDrag(dropped: Slot, pointer: Point | null): void {
    setIsDragging(false);
    onDragChange();
    if (pointer) {
      onDrop(dropped, pointer);
    }
  }

  const dragGesture = usePanGesture({
    minDistance: spacing.sm,
    // The gesture's own translation starts at activation, which would leave the card behind a fast finger.
    onBegin: (event) => {
      'worklet';
      grabOffset.set({ x: event.absoluteX - x, y: event.absoluteY - y });
    },
    onActivate: () => {
      'worklet';
      elevation.set(1);
      scheduleOnRN(startDrag);
    },
    onUpdate: (event) => {
      'worklet';
      left.set(event.absoluteX - grabOffset.get().x);
      top.set(event.absoluteY - grabOffset.get().y);
    },
    onDeactivate: (event) => {
      'worklet';
      const pointer = event.canceled ? null : { x: event.absoluteX, y: event.absoluteY };
      scheduleOnRN(finishDrag, { card, x: left.get(), y: top.get() }, pointer);
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: left.get() },
      { translateY: top.get() },
      { scale: 1 + DRAGGED_SCALE_GAIN * elevation.get() },
    ],
  }));

  function pressCard(): void {
    // The card stays under the finger during a drag, so its release would also count as a press.
    if (elevation.get() === 0) {
      onPress();
    }
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.card, { zIndex: isDragging ? DRAGGED_Z_INDEX : index }, animatedStyle]}>
        <Pressable
          role="button"
          aria-label={getCardName(getFace(card))}
          aria-selected={isSelected}
          accessibilityHint={t('cardHint')}
          onPress={pressCard}
        >
          <PlayingCard card={getFace(card)} width={width} isHighlighted={isGrouped || isSelected} />
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', start: 0, top: 0 },
});
