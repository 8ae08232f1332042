import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { MemberName } from '../../../components/ui/MemberName';
import { PagedList } from '../../../components/ui/PagedList';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useCursorList } from '../../../services/api/useCursorList';
import { spacing } from '../../../theme/tokens';
import { formatTimeAgo } from '../../../utils/relativeTime';

interface StoryViewersSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  storyId: string;
}

export function StoryViewersSheet({ storyId, isVisible, onClose }: StoryViewersSheetProps): ReactElement {
  const { t } = useTranslation('reels');
  const viewers = useCursorList(
    '/stories/{id}/viewers',
    { params: { path: { id: storyId } } },
    { enabled: isVisible },
  );
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('story.viewersTitle')}
      subtitle={t('story.viewersSubtitle')}
      heightFraction={0.6}
    >
      <PagedList
        query={viewers}
        getKey={(viewer) => viewer.id}
        renderItem={({ member, viewedAt }) => (
          <View style={styles.row}>
            <Avatar member={member} size={44} />
            <MemberName member={member} variant="body" style={styles.name} />
            <Text variant="caption" color="textTertiary">
              {formatTimeAgo(viewedAt)}
            </Text>
          </View>
        )}
        empty={{
          icon: 'eye-outline',
          title: t('story.noViewersTitle'),
          message: t('story.noViewersMessage'),
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
