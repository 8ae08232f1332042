import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../../components/ui/Icon';
import {
  REACTION_DURATION_MS,
  reactions,
  useReactionStore,
  type VisibleReaction,
} from '../session/reactions';

const RISE_DISTANCE = 220;
const SWAY_DISTANCE = 16;

export function FloatingReactions(): ReactElement {
  const visible = useReactionStore((state) => state.visible);
  return (
    <View aria-hidden style={styles.origin}>
      {visible.map((reaction) => (
        <FloatingReaction key={reaction.key} reaction={reaction} />
      ))}
    </View>
  );
}

const FloatingReaction = memo(function Reaction({ reaction }: { reaction: VisibleReaction }): ReactElement {
  const { icon, color } = reactions[reaction.reaction];
  const phase = reaction.key;
  // With reduced motion the icon rests halfway until it is removed.
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);
  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(withTiming(1, { duration: REACTION_DURATION_MS }));
    }
  }, [isMotionReduced, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: -RISE_DISTANCE * progress.get() },
      { translateX: SWAY_DISTANCE * Math.sin(phase + 5 * progress.get()) },
    ],
  }));
  return (
    <Animated.View testID={`reaction-${reaction.reaction}`} style={[styles.reaction, animatedStyle]}>
      <Icon name={icon} color={color} size={32} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', bottom: 150, end: 28, width: 32, height: 32, pointerEvents: 'none' },
  reaction: { position: 'absolute' },
});
