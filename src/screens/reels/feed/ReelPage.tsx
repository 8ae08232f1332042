import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useExclusiveGestures, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { IconButton } from '../../../components/ui/IconButton';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { spacing } from '../../../theme/tokens';
import { ClipPlayer, type PlaybackState } from '../ClipPlayer';
import { PlaybackBar } from '../PlaybackBar';
import { useSetLiked } from '../queries';
import { Scrim } from '../Scrim';
import type { Clip } from '../types';
import { FloatingComments } from './FloatingComments';
import { HeartBurst, type Point } from './HeartBurst';
import { ReelActions } from './ReelActions';
import { ReelActivity } from './ReelActivity';
import { ReelDetails } from './ReelDetails';

export type PagePosition = 'visible' | 'adjacent' | 'distant';

const PLAYBACK_STATES: Record<PagePosition, PlaybackState> = {
  visible: 'playing',
  adjacent: 'preloading',
  distant: 'poster',
};

/** A finger that moves further than this, in dp, is scrolling. */
const MAX_TAP_DISTANCE = 12;

interface ReelPageProps {
  reel: Clip;
  position: PagePosition;
  height: number;
}

export const ReelPage = memo(function ReelPageContent({
  reel,
  position,
  height,
}: ReelPageProps): ReactElement {
  const { t } = useTranslation('reels');
  const { haptics } = useAdapters();
  const isVisible = position === 'visible';
  const progress = useSharedValue(0);
  const [isPaused, setIsPaused] = useState(false);
  const [isGiftTrayVisible, setIsGiftTrayVisible] = useState(false);
  const [burst, setBurst] = useState<Point & { id: number }>();
  const likeMutation = useSetLiked(reel);

  useEffect(() => {
    setIsPaused(false);
    setIsGiftTrayVisible(false);
    progress.set(0);
  }, [isVisible, progress]);

  const setLiked = (isLiked: boolean): void => {
    haptics.playEffect('light');
    // Two requests in flight could reach the server in either order.
    if (isLiked !== reel.isLiked && !likeMutation.isPending) {
      likeMutation.mutate(isLiked);
    }
  };
  const doubleTap = useTapGesture({
    testID: `double-tap-${reel.id}`,
    numberOfTaps: 2,
    maxDelay: 250,
    maxDistance: 3 * MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: ({ x, y }) => {
      setBurst((previous) => ({ x, y, id: (previous?.id ?? 0) + 1 }));
      setLiked(true);
    },
  });
  const togglePause = (): void => setIsPaused((wasPaused) => !wasPaused);
  const singleTap = useTapGesture({ maxDistance: MAX_TAP_DISTANCE, runOnJS: true, onActivate: togglePause });
  const tapGesture = useExclusiveGestures(doubleTap, singleTap);

  return (
    <View aria-hidden={!isVisible} style={{ height }}>
      <ClipPlayer clip={reel} state={isPaused ? 'paused' : PLAYBACK_STATES[position]} progress={progress} />
      <GestureDetector gesture={tapGesture} touchAction="pan-y">
        <View
          accessible
          role="button"
          aria-label={t('reel.by', { name: reel.author.displayName })}
          onAccessibilityTap={togglePause}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {isPaused && (
        <View style={styles.center}>
          <IconButton icon="play" variant="scrim" size={72} label={t('play')} onPress={togglePause} />
        </View>
      )}
      <Scrim edge="bottom" style={styles.bottom}>
        <View style={styles.columns}>
          <View style={styles.details}>
            {isVisible && reel.commentCount > 0 && <FloatingComments reelId={reel.id} />}
            <ReelDetails reel={reel} isNearby={position !== 'distant'} />
          </View>
          <ReelActions
            reel={reel}
            isVisible={isVisible}
            onSetLiked={setLiked}
            onOpenGifts={() => setIsGiftTrayVisible(true)}
          />
        </View>
        <PlaybackBar progress={progress} />
      </Scrim>
      {burst && <HeartBurst key={burst.id} x={burst.x} y={burst.y} />}
      {isVisible && (
        <ReelActivity
          reel={reel}
          isGiftTrayVisible={isGiftTrayVisible}
          onCloseGiftTray={() => setIsGiftTrayVisible(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bottom: { gap: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.gutter },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, pointerEvents: 'box-none' },
  details: { flex: 1, gap: spacing.md, pointerEvents: 'box-none' },
});
