import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openTarget } from '../../navigation/links';
import { useCurrentUser, useIsAdmin } from '../../services/session/currentUser';
import { useIsOnline } from '../../utils/useIsOnline';
import { ActionSheet } from '../ui/ActionSheet';
import { askConfirmation } from '../ui/overlays';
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
  const { t } = useTranslation(['thread', 'common']);
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const isAuthor = useCurrentUser().id === message.userId;
  const deleteMessage = useDeleteThreadMessage(subject);

  const confirmDeletion = async (): Promise<void> => {
    if (
      await askConfirmation({
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      })
    ) {
      deleteMessage.mutate(message.id);
    }
  };

  return (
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
        (isAuthor || isAdmin) && {
          label: t('delete.action'),
          icon: 'trash-can-outline',
          isDestructive: true,
          isDisabled: !isOnline,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
