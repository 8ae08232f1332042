import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDirection } from '../../../i18n/direction';
import { durations } from '../../../theme/tokens';
import type { Clip } from '../types';
import { StoryPage } from './StoryPage';

/** In dp. */
const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 70;

interface StoryGroupPlayerProps {
  /** One author's stories, oldest first. */
  stories: Clip[];
  onNextGroup: () => void;
  onPreviousGroup?: () => void;
  onClose: () => void;
}

/** Starts at the first unseen story. A sideways swipe changes the author, and a downward one closes. */
export function StoryGroupPlayer({
  stories,
  onNextGroup,
  onPreviousGroup,
  onClose,
}: StoryGroupPlayerProps): ReactElement {
  const forwardSign = useDirection() === 'rtl' ? 1 : -1;
  const [chosenIndex, setChosenIndex] = useState(() =>
    Math.max(
      0,
      stories.findIndex((story) => !story.isViewed),
    ),
  );
  const index = Math.min(chosenIndex, stories.length - 1);
  const drag = useSharedValue({ x: 0, y: 0 });

  const finishSwipe = (x: number, y: number): void => {
    if (y > Math.max(SWIPE_DISTANCE, Math.abs(x))) {
      onClose();
    } else if (x * forwardSign > SWIPE_DISTANCE) {
      onNextGroup();
    } else if (x * forwardSign < -SWIPE_DISTANCE) {
      onPreviousGroup?.();
    }
  };
  const swipeGesture = usePanGesture({
    testID: 'story-swipe',
    minDistance: SWIPE_START_DISTANCE,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const isDownward = translationY > Math.abs(translationX);
      drag.set(isDownward ? { x: 0, y: translationY } : { x: translationX, y: 0 });
    },
    onDeactivate: ({ translationX, translationY }) => {
      'worklet';
      drag.set(withTiming({ x: 0, y: 0 }, { duration: durations.fast }));
      scheduleOnRN(finishSwipe, translationX, translationY);
    },
  });
  const dragStyle = useAnimatedStyle(() => {
    const { x, y } = drag.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 1 - Math.hypot(x, y) / 2000 }] };
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={[styles.fill, dragStyle]}>
        {/* The following story is mounted too, so that it has buffered when its turn comes. */}
        {stories.slice(index, index + 2).map((story, offset) => (
          <StoryPage
            key={story.id}
            story={story}
            index={index + offset}
            storyCount={stories.length}
            isVisible={offset === 0}
            onNext={() => (index + 1 < stories.length ? setChosenIndex(index + 1) : onNextGroup())}
            onPrevious={() => (index > 0 ? setChosenIndex(index - 1) : onPreviousGroup?.())}
            onClose={onClose}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
