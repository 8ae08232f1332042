import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations, radii, spacing } from '../../../theme/tokens';
import { tablePalette } from '../palette';
import { TableText } from './TableLabel';

interface SpeechBubbleProps {
  text: string;
  /** The corner that points at the speaker. */
  tail: 'left' | 'right';
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** What a player says. It pops in again whenever `text` changes. */
export function SpeechBubble({ text, tail, children, style }: SpeechBubbleProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(0);
    progress.set(withTiming(1, { duration: durations.normal }));
  }, [progress, text]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.7 + 0.3 * progress.get() }],
  }));
  return (
    <Animated.View aria-live="polite" style={[styles.bubble, styles[tail], style, animatedStyle]}>
      <TableText variant="body" weight="bold" color="onGold" align="center">
        {text}
      </TableText>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: 'center',
    gap: spacing.xxs,
    minWidth: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: tablePalette.paper,
    boxShadow: tablePalette.cardShadow,
    pointerEvents: 'none',
  },
  left: { borderBottomLeftRadius: 3 },
  right: { borderBottomRightRadius: 3 },
});
