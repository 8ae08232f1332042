import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../../components/ui/overlays';
import { leaveRoom, useRoomStore } from '../../../store/room';
import { useOwnRole } from './hooks';

/** Returns a function that leaves the room. It first warns the owner, whose absence closes the room. */
export function useLeaveRoom(): () => Promise<void> {
  const { t } = useTranslation('rooms');
  const isOwner = useOwnRole() === 'owner';
  return async () => {
    const needsWarning = isOwner && useRoomStore.getState().channelState.status !== 'closed';
    const title = t('room.leave');
    if (
      !needsWarning ||
      (await askConfirmation({
        title,
        message: t('room.ownerLeaveMessage'),
        confirmLabel: title,
        icon: 'logout',
      }))
    ) {
      leaveRoom();
    }
  };
}
