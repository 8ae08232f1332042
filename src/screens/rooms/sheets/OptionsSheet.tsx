import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { askConfirmation, showToast } from '../../../components/ui/overlays';
import { useShareLink } from '../../../navigation/links';
import { useApi } from '../../../services/api/ApiProvider';
import { getErrorMessage } from '../../../services/api/errorMessage';
import type { Schemas } from '../../../services/api/types';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useIsAdmin } from '../../../services/session/currentUser';
import { leaveRoom, useRoomStore } from '../../../store/room';
import { getInvitePath } from '../inviteLinks';
import { modes } from '../modes';
import { isHostRole } from '../roles';
import { useIsJoined, useOwnRole, useOwnSeat, useRoomCommand } from '../session/hooks';
import { useLeaveRoom } from '../session/useLeaveRoom';
import { RoomSheet, SheetActions } from './RoomSheet';
import { openSheet } from './sheetStore';
import { useModerationRows } from './useModerationRows';

function showError(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

export function OptionsSheet({ details }: { details: Schemas['RoomDetails'] }): ReactElement {
  const { t } = useTranslation('rooms');
  const api = useApi();
  const { share } = useAdapters();
  const buildShareLink = useShareLink();
  const sendCommand = useRoomCommand();
  const confirmLeave = useLeaveRoom();
  const role = useOwnRole();
  const isAdmin = useIsAdmin();
  const isSeated = useOwnSeat() !== undefined;
  const isOnSpeaker = useRoomStore((state) => state.audioOutput === 'speaker');
  const isDisabled = !useIsJoined();
  const { reportRow, reportSheet } = useModerationRows({
    target: { targetType: 'room', targetId: details.id },
    author: details.owner,
  });
  const isHost = isHostRole(role);
  const isOwner = role === 'owner';
  const isPrivate = details.visibility === 'private';
  const params = { path: { id: details.id } };

  // The code is fetched for each invitation, because the owner may have reset it.
  const shareInvitation = async (): Promise<void> => {
    const { inviteCode } = await api.request('get', '/rooms/{id}', { params });
    const link = buildShareLink(isPrivate && inviteCode ? getInvitePath(inviteCode) : `rooms/${details.id}`);
    await share.shareText(`${t('invite.message', { name: details.name })}\n${link}`);
  };
  const resetInviteCode = async (): Promise<void> => {
    const title = t('invite.reset');
    if (
      await askConfirmation({
        title,
        message: t('invite.resetMessage'),
        confirmLabel: title,
        icon: 'link-variant-off',
      })
    ) {
      await api.request('post', '/rooms/{id}/invite-code', { params });
      showToast(t('invite.resetDone'));
    }
  };
  const closeRoom = async (): Promise<void> => {
    const title = t('room.close');
    const isConfirmed = await askConfirmation({
      title,
      message: t('room.closeMessage'),
      confirmLabel: title,
      isDestructive: true,
      icon: 'power',
    });
    if (isConfirmed && (await sendCommand('room.close'))) {
      leaveRoom();
    }
  };

  const deferredWrite = { isDisabled, timing: 'afterClosing' } as const;
  return (
    <RoomSheet title={details.name} subtitle={t('list.hostedBy', { name: details.owner.displayName })}>
      <SheetActions
        actions={[
          (isHost || !isPrivate) && {
            ...deferredWrite,
            title: t('invite.share'),
            icon: 'share-variant-outline',
            onPress: () => shareInvitation().catch(showError),
          },
          isOwner &&
            isPrivate && {
              ...deferredWrite,
              title: t('invite.reset'),
              icon: 'link-variant-off',
              onPress: () => resetInviteCode().catch(showError),
            },
          isHost && {
            ...deferredWrite,
            title: t('form.mode'),
            icon: modes[details.mode].icon,
            value: t(`modes.${details.mode}`),
            onPress: () => openSheet({ name: 'mode' }),
          },
          isHost && {
            ...deferredWrite,
            title: t('form.background'),
            icon: 'image-outline',
            value: t(`backgrounds.${details.background}`),
            onPress: () => openSheet({ name: 'background' }),
          },
          isHost && {
            ...deferredWrite,
            title: t('form.soundPack'),
            icon: 'music-note',
            value: t(`soundPacks.${details.soundPack}`),
            onPress: () => openSheet({ name: 'sounds' }),
          },
          {
            title: t(isOnSpeaker ? 'room.useEarpiece' : 'room.useSpeaker'),
            icon: isOnSpeaker ? 'phone-in-talk-outline' : 'volume-high',
            onPress: () => useRoomStore.setState({ audioOutput: isOnSpeaker ? 'earpiece' : 'speaker' }),
          },
          isSeated && {
            isDisabled,
            title: t('seat.leave'),
            icon: 'arrow-down',
            onPress: () => sendCommand('seat.leave'),
          },
        ]}
      />
      <SheetActions
        actions={[
          reportRow && { ...reportRow, title: t('room.report') },
          {
            timing: 'afterClosing',
            isDestructive: true,
            title: t('room.leave'),
            icon: 'logout',
            onPress: confirmLeave,
          },
          (isOwner || isAdmin) && {
            ...deferredWrite,
            isDestructive: true,
            title: t('room.close'),
            icon: 'power',
            onPress: closeRoom,
          },
        ]}
      />
      {reportSheet}
    </RoomSheet>
  );
}
