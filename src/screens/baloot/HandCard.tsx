import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, spacing } from '../../theme/tokens';
import { useCardName } from '../games/cards/cardCodes';
import { PlayingCard } from '../games/cards/PlayingCard';
import { TRICK_COUNT } from './round';

export const SELECTED_LIFT = 26;
const LEGAL_LIFT = 10;
const STEP_DEGREES = 2.6;
const DEAL_INTERVAL_MS = 70;
const DEAL_DISTANCE = 260;
const THROW_DISTANCE = 60;

interface HandCardProps {
  card: string;
  width: number;
  /** The distance from the middle of the hand, in cards. */
  offset: number;
  step: number;
  isLegal: boolean;
  isDimmed: boolean;
  isSelected: boolean;
  onPress: () => void;
  onThrow: () => void;
}

/** One card of the fan. It flies in from the table when dealt, and slides as its neighbours come and go. */
export function HandCard({
  card,
  width,
  offset,
  step,
  isLegal,
  isDimmed,
  isSelected,
  onPress,
  onThrow,
}: HandCardProps): ReactElement {
  const { t } = useTranslation('baloot');
  const getCardName = useCardName();
  const lift = isSelected ? SELECTED_LIFT : isLegal ? LEGAL_LIFT : 0;
  const [dealDelayMs] = useState((offset + TRICK_COUNT / 2) * DEAL_INTERVAL_MS);
  const dealProgress = useSharedValue(0);
  const animatedOffset = useSharedValue(offset);
  const animatedLeft = useSharedValue(offset * step);
  const animatedLift = useSharedValue(lift);

  useEffect(() => {
    dealProgress.set(withDelay(dealDelayMs, withTiming(1, { duration: durations.slow })));
  }, [dealDelayMs, dealProgress]);

  useEffect(() => {
    animatedOffset.set(withTiming(offset, { duration: durations.normal }));
    animatedLeft.set(withTiming(offset * step, { duration: durations.normal }));
    animatedLift.set(withTiming(lift, { duration: durations.fast }));
  }, [animatedLeft, animatedLift, animatedOffset, lift, offset, step]);

  const dragDistance = useSharedValue(0);
  const throwGesture = usePanGesture({
    enabled: isLegal,
    activeOffsetY: -spacing.md,
    onUpdate: (event) => {
      'worklet';
      dragDistance.set(Math.max(0, -event.translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (dragDistance.get() > THROW_DISTANCE) {
        scheduleOnRN(onThrow);
      }
      dragDistance.set(withTiming(0, { duration: durations.slow }));
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const dealt = dealProgress.get();
    return {
      opacity: Math.min(1, dealt * 4),
      transform: [
        { translateX: animatedLeft.get() * dealt },
        {
          translateY:
            animatedOffset.get() ** 2 * 0.9 -
            animatedLift.get() -
            dragDistance.get() -
            DEAL_DISTANCE * (1 - dealt),
        },
        { rotate: `${animatedOffset.get() * STEP_DEGREES * dealt}deg` },
        { scale: 0.5 + dealt / 2 },
      ],
    };
  });

  return (
    <GestureDetector gesture={throwGesture}>
      <Animated.View style={[styles.card, { marginLeft: -width / 2 }, animatedStyle]}>
        <Pressable
          role="button"
          aria-label={getCardName(card)}
          aria-selected={isSelected}
          accessibilityHint={t(isSelected ? 'hints.playSelected' : 'hints.selectCard')}
          disabled={!isLegal}
          onPress={onPress}
        >
          <PlayingCard card={card} width={width} isDimmed={isDimmed} isHighlighted={isSelected} />
        </Pressable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: '50%', top: SELECTED_LIFT - spacing.xs },
});
