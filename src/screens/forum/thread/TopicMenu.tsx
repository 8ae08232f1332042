import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAction } from '../../../components/form/useDeleteAction';
import { useModerationActions } from '../../../components/moderation/useModerationActions';
import { OverflowMenu } from '../../../components/ui/OverflowMenu';
import { showToast } from '../../../components/ui/overlays';
import { useCurrentUser, useIsAdmin } from '../../../services/session/currentUser';
import { useIsOnline } from '../../../utils/useIsOnline';
import { useDeleteTopic, useModerateTopic } from '../queries';
import type { Topic } from '../topic';

export function TopicMenu({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const isAuthor = useCurrentUser().id === topic.authorId;
  const moderateTopic = useModerateTopic(topic.id);
  const deleteTopic = useDeleteTopic(topic.id, () => {
    showToast(t('deleteTopic.done'));
    navigation.goBack();
  });
  const deleteAction = useDeleteAction({
    label: t('deleteTopic.action'),
    title: t('deleteTopic.title'),
    message: t('deleteTopic.message'),
    onConfirm: deleteTopic.mutate,
  });
  const { reportAction, blockAction, reportSheet } = useModerationActions({
    target: { targetType: 'topic', targetId: topic.id },
    author: topic.author,
    onBlocked: navigation.goBack,
  });

  return (
    <>
      <OverflowMenu
        actions={[
          isAuthor &&
            !topic.isLocked && {
              label: t('form.editTitle'),
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('TopicEdit', { topicId: topic.id }),
            },
          isAdmin && {
            label: t(topic.isPinned ? 'moderation.unpin' : 'moderation.pin'),
            icon: topic.isPinned ? 'pin-off-outline' : 'pin-outline',
            isDisabled: !isOnline,
            onPress: () => moderateTopic.mutate({ isPinned: !topic.isPinned }),
          },
          isAdmin && {
            label: t(topic.isLocked ? 'moderation.unlock' : 'moderation.lock'),
            icon: topic.isLocked ? 'lock-open-variant-outline' : 'lock-outline',
            isDisabled: !isOnline,
            onPress: () => moderateTopic.mutate({ isLocked: !topic.isLocked }),
          },
          reportAction,
          blockAction,
          (isAuthor || isAdmin) && deleteAction,
        ]}
      />
      {reportSheet}
    </>
  );
}
