import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openTarget } from '../../navigation/links';
import { useCurrentUser, useIsAdmin } from '../../services/session/currentUser';
import { useDeleteAction } from '../form/useDeleteAction';
import { useModerationActions } from '../moderation/useModerationActions';
import { ActionSheet } from '../ui/ActionSheet';
import { useDeleteThreadMessage, type ThreadMessage, type ThreadSubject } from './queries';

interface ThreadMessageMenuProps {
  subject: ThreadSubject;
  message: ThreadMessage;
  isVisible: boolean;
  onClose: () => void;
}

export function ThreadMessageMenu({
  subject,
  message,
  isVisible,
  onClose,
}: ThreadMessageMenuProps): ReactElement {
  const { t } = useTranslation('thread');
  const isAdmin = useIsAdmin();
  const isAuthor = useCurrentUser().id === message.userId;
  const deleteMessage = useDeleteThreadMessage(subject);
  const { reportAction, blockAction, reportSheet } = useModerationActions({
    target: { targetType: 'threadMessage', targetId: message.id },
    author: message.author,
  });
  const deleteAction = useDeleteAction({
    label: t('delete.action'),
    title: t('delete.title'),
    message: t('delete.message'),
    onConfirm: () => deleteMessage.mutate(message.id),
  });

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={message.author.displayName}
        actions={[
          {
            label: t('viewProfile'),
            icon: 'account-outline',
            onPress: () => openTarget({ targetType: 'user', targetId: message.userId }),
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
