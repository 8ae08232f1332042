import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReportSheet } from '../../../components/moderation/ReportSheet';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { IconLabel } from '../../../components/ui/IconLabel';
import { useCurrentUser } from '../../../services/session/currentUser';
import { spacing } from '../../../theme/tokens';
import { formatTimeUntil } from '../../../utils/relativeTime';
import { useDeleteClipAction, useRecordView } from '../queries';
import { useSoundName } from '../sounds/queries';
import type { Clip } from '../types';
import { StoryViewersSheet } from './StoryViewersSheet';

export type StorySheet = 'viewers' | 'report';

interface StoryFooterProps {
  story: Clip;
  openSheet: StorySheet | undefined;
  onOpenSheet: (sheet: StorySheet | undefined) => void;
}

/** Mounted only for the visible story, whose view it records. */
export function StoryFooter({ story, openSheet, onOpenSheet }: StoryFooterProps): ReactElement {
  const { t } = useTranslation('reels');
  const insets = useSafeAreaInsets();
  const isAuthor = useCurrentUser().id === story.authorId;
  const getSoundName = useSoundName();
  const deleteAction = useDeleteClipAction(story);
  const closeSheet = (): void => onOpenSheet(undefined);
  useRecordView(story);

  return (
    <View style={[styles.footer, { marginBottom: insets.bottom }]}>
      {isAuthor && (
        <Button
          variant="soft"
          size="small"
          icon="eye-outline"
          label={t('story.viewCount', { count: story.viewCount })}
          onPress={() => onOpenSheet('viewers')}
        />
      )}
      <View style={styles.details}>
        {story.soundName && (
          <IconLabel
            icon="music-note"
            variant="bodySmall"
            numberOfLines={1}
            label={getSoundName(story.soundName)}
          />
        )}
        {story.expiresAt && (
          <IconLabel
            icon="timer-sand"
            variant="caption"
            numberOfLines={2}
            label={t('story.expiry', { time: formatTimeUntil(story.expiresAt) })}
          />
        )}
      </View>
      {isAuthor ? (
        <>
          <IconButton {...deleteAction} variant="raised" />
          <StoryViewersSheet storyId={story.id} isVisible={openSheet === 'viewers'} onClose={closeSheet} />
        </>
      ) : (
        <>
          <IconButton
            icon="flag-outline"
            variant="raised"
            label={t('story.report')}
            onPress={() => onOpenSheet('report')}
          />
          <ReportSheet
            target={{ targetType: 'story', targetId: story.id }}
            isVisible={openSheet === 'report'}
            onClose={closeSheet}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  details: { flex: 1 },
});
