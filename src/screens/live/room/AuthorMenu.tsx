import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useModerationActions } from '../../../components/moderation/useModerationActions';
import { ActionSheet } from '../../../components/ui/ActionSheet';
import type { Schemas } from '../../../services/api/types';
import { useRealtime } from '../../../services/realtime/RealtimeProvider';
import { useCurrentUser } from '../../../services/session/currentUser';
import type { LiveSession } from './useLiveSession';
import { useConfirmedKick } from './useStreamActions';

export interface AuthorSelection {
  author: Schemas['Member'];
  /** Absent for a gift's line, where a report names the member instead. */
  messageId?: string;
  isVisible: boolean;
}

interface AuthorMenuProps extends AuthorSelection {
  session: LiveSession;
  onClose: () => void;
}

/** What a member can do about the author of a chat line. */
export function AuthorMenu({
  session,
  author,
  messageId,
  isVisible,
  onClose,
}: AuthorMenuProps): ReactElement {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const realtime = useRealtime();
  const isSelf = useCurrentUser().id === author.id;
  const confirmKick = useConfirmedKick(session);
  const { reportAction, blockAction, reportSheet } = useModerationActions({
    target: messageId
      ? { targetType: 'chatMessage', targetId: messageId }
      : { targetType: 'user', targetId: author.id },
    author,
    // The new snapshot leaves out the blocked member's messages.
    onBlocked: () => realtime.rejoin(session.channel),
  });

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={author.displayName}
        actions={[
          {
            icon: 'account-outline',
            label: t('room.openProfile'),
            onPress: () => navigation.navigate('Profile', { userId: author.id }),
          },
          reportAction,
          session.isHost &&
            !isSelf && {
              icon: 'account-remove-outline',
              label: t('host.kick'),
              isDestructive: true,
              isDisabled: !session.isJoined,
              onPress: () => confirmKick(author),
            },
          blockAction,
        ]}
      />
      {reportSheet}
    </>
  );
}
