import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { Avatar } from '../../../components/ui/Avatar';
import { MemberName } from '../../../components/ui/MemberName';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { durations } from '../../../theme/tokens';
import { getGivenName } from '../../../utils/text';
import type { ReelComment } from '../types';
import { useComments } from './commentQueries';

const MAX_VISIBLE_COUNT = 3;
/** On a shorter screen, or with larger text, one comment shows, so that the video stays in view. */
const MIN_HEIGHT_FOR_SEVERAL = 640;
const STAGGER_MS = 350;
const RISE_DISTANCE = 28;

/** The newest comments, which rise over the reel one after another. */
export function FloatingComments({ reelId }: { reelId: string }): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const visibleCount = height / fontScale >= MIN_HEIGHT_FOR_SEVERAL ? MAX_VISIBLE_COUNT : 1;
  const comments = useComments(reelId).data?.slice(0, visibleCount).reverse() ?? [];
  return (
    <View style={styles.list}>
      {comments.map((comment, index) => (
        <FloatingComment key={comment.id} comment={comment} delayMs={index * STAGGER_MS} />
      ))}
    </View>
  );
}

function FloatingComment({ comment, delayMs }: { comment: ReelComment; delayMs: number }): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withDelay(delayMs, withTiming(1, { duration: durations.slow }))),
    [progress, delayMs],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: RISE_DISTANCE * (1 - progress.get()) }],
  }));
  return (
    <Animated.View style={[styles.bubble, animatedStyle]}>
      <Avatar member={comment.author} size={26} />
      <MemberName
        member={{ ...comment.author, displayName: getGivenName(comment.author.displayName) }}
        variant="caption"
        weight="bold"
        color="action"
        style={styles.name}
      />
      <Text variant="bodySmall" numberOfLines={1} style={styles.text}>
        {comment.text}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  list: { gap: spacing.xs, alignItems: 'flex-start', pointerEvents: 'none' },
  bubble: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    paddingEnd: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  name: { flexShrink: 0, maxWidth: 104 },
  text: { flexShrink: 1 },
}));
