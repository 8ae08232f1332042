import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/ui/IconButton';
import { useOverlayStore } from '../../../components/ui/overlays';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { formatTimeAgo } from '../../../utils/relativeTime';
import { AuthorLink } from '../AuthorLink';
import { ClipPlayer, type PlaybackState } from '../ClipPlayer';
import { PlaybackBar } from '../PlaybackBar';
import { Scrim } from '../Scrim';
import type { Clip } from '../types';
import { StoryFooter, type StorySheet } from './StoryFooter';

/** A press that lasts longer is a hold, and does not change the story. */
const HOLD_DELAY_MS = 250;

interface StoryPageProps {
  story: Clip;
  index: number;
  storyCount: number;
  isVisible: boolean;
  onNext: () => void;
  onPrevious: () => void;
  onClose: () => void;
}

export function StoryPage({
  story,
  index,
  storyCount,
  isVisible,
  onNext,
  onPrevious,
  onClose,
}: StoryPageProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasDialog = useOverlayStore((state) => state.dialog !== null);
  const progress = useSharedValue(0);
  const [isHeld, setIsHeld] = useState(false);
  const [openSheet, setOpenSheet] = useState<StorySheet>();

  useEffect(() => progress.set(0), [isVisible, progress]);

  const getPlaybackState = (): PlaybackState => {
    if (!isFocused) {
      return 'poster';
    }
    if (!isVisible) {
      return 'preloading';
    }
    return isHeld || hasDialog || openSheet ? 'paused' : 'playing';
  };
  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };

  return (
    <View aria-hidden={!isVisible} style={[styles.page, !isVisible && styles.hidden]}>
      <View style={styles.stage}>
        <ClipPlayer clip={story} state={getPlaybackState()} progress={progress} onEnd={onNext} />
        {isVisible && (
          <>
            <Pressable
              role="button"
              aria-label={t('story.previous')}
              {...holdProps}
              onPress={onPrevious}
              style={styles.previous}
            />
            <Pressable
              role="button"
              aria-label={t('story.next')}
              {...holdProps}
              onPress={onNext}
              style={styles.next}
            />
            <Scrim
              edge="top"
              style={[styles.header, { paddingTop: insets.top + spacing.sm }, isHeld && styles.hidden]}
            >
              <View
                accessible
                aria-label={t('story.position', { number: index + 1, total: storyCount })}
                style={styles.bars}
              >
                {Array.from({ length: storyCount }, (_, barIndex) => (
                  <PlaybackBar
                    key={barIndex}
                    progress={barIndex === index ? progress : Number(barIndex < index)}
                  />
                ))}
              </View>
              <View style={styles.authorRow}>
                <AuthorLink author={story.author} />
                <Text variant="caption" color="onHeroSecondary" style={styles.time}>
                  {formatTimeAgo(story.createdAt)}
                </Text>
                <IconButton
                  icon="close"
                  variant="scrim"
                  label={t('common:actions.close')}
                  onPress={onClose}
                />
              </View>
            </Scrim>
          </>
        )}
      </View>
      {isVisible && <StoryFooter story={story} openSheet={openSheet} onOpenSheet={setOpenSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0 },
  hidden: { opacity: 0, zIndex: -1 },
  stage: { flex: 1, flexDirection: 'row' },
  previous: { flex: 1 },
  next: { flex: 2 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxxl },
  bars: { flexDirection: 'row', gap: spacing.xs },
  authorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flexGrow: 1, flexShrink: 0 },
});
