import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/form/showErrors';
import { useDeleteAction } from '../../../components/form/useDeleteAction';
import { useModerationActions } from '../../../components/moderation/useModerationActions';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import { useShareLink } from '../../../navigation/links';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useCurrentUser, useIsAdmin } from '../../../services/session/currentUser';
import { getTopicPath, type Reply, type Topic } from '../topic';
import { useDeleteReply } from './queries';
import { ReplyEditSheet } from './ReplyEditSheet';

interface ReplyMenuProps {
  topic: Topic;
  reply: Reply;
  isVisible: boolean;
  onClose: () => void;
}

export function ReplyMenu({ topic, reply, isVisible, onClose }: ReplyMenuProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const { share } = useAdapters();
  const getShareLink = useShareLink();
  const isAdmin = useIsAdmin();
  const isAuthor = useCurrentUser().id === reply.userId;
  const [isEditing, setIsEditing] = useState(false);
  const deleteAction = useDeleteAction({
    label: t('deleteReply.action'),
    title: t('deleteReply.title'),
    message: t('deleteReply.message'),
    onConfirm: useDeleteReply(reply).mutate,
  });
  const { reportAction, blockAction, reportSheet } = useModerationActions({
    target: { targetType: 'reply', targetId: reply.id },
    author: reply.author,
  });

  const shareReply = (): void => {
    share.shareText(`${reply.body}\n${getShareLink(getTopicPath(topic.id, reply.id))}`).catch(showErrorToast);
  };

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={reply.author.displayName}
        actions={[
          { label: t('common:actions.share'), icon: 'share-variant-outline', onPress: shareReply },
          isAuthor &&
            !topic.isLocked && {
              label: t('thread.editReply'),
              icon: 'pencil-outline',
              onPress: () => setIsEditing(true),
            },
          reportAction,
          blockAction,
          (isAuthor || isAdmin) && deleteAction,
        ]}
      />
      {isAuthor && (
        <ReplyEditSheet
          topic={topic}
          reply={reply}
          isVisible={isEditing}
          onClose={() => setIsEditing(false)}
        />
      )}
      {reportSheet}
    </>
  );
}
