import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PlusBadge } from '../../../components/ui/MemberName';
import { MenuRow } from '../../../components/ui/Menu';
import { showToast } from '../../../components/ui/overlays';
import { PagedList } from '../../../components/ui/PagedList';
import type { Schemas } from '../../../services/api/types';
import { useRoomStore } from '../../../store/room';
import { useRoomListeners } from '../queries';
import { RequestRow } from '../room/RequestRow';
import { useRoomCommand } from '../session/hooks';
import { RoomSheet, SheetActions } from './RoomSheet';
import { closeSheet, openSheet } from './sheetStore';

/** Returns a function that invites a listener to the seat at `index`, or to any seat. */
export function useInviteToSeat(): (userId: string, index?: number) => Promise<void> {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  return async (userId, index) => {
    if (await sendCommand('seat.invite', { userId, index })) {
      showToast(t('requests.invitationSent'));
    }
  };
}

export function ListenersSheet({ roomId, seatIndex }: { roomId: string; seatIndex?: number }): ReactElement {
  const { t } = useTranslation('rooms');
  const listeners = useRoomListeners(roomId);
  const inviteToSeat = useInviteToSeat();
  const listenerCount = useRoomStore((state) => state.listenerCount);

  const chooseListener = (member: Schemas['Member']): void =>
    seatIndex === undefined
      ? openSheet({ name: 'member', member })
      : closeSheet(() => inviteToSeat(member.id, seatIndex));

  return (
    <RoomSheet
      title={t(seatIndex === undefined ? 'room.listeners' : 'seat.inviteListener')}
      subtitle={t('counts.listeners', { count: listenerCount })}
      heightFraction={0.6}
    >
      <PagedList
        isInline
        query={listeners}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <MenuRow
            title={member.displayName}
            leading={<Avatar member={member} size={44} />}
            trailing={member.isPlus && <PlusBadge />}
            onPress={() => chooseListener(member)}
          />
        )}
        empty={{ icon: 'headphones', title: t('room.noListeners') }}
        contentContainerStyle={listStyle}
      />
    </RoomSheet>
  );
}

const listStyle = { gap: 0, paddingTop: 0 };

export function RequestsSheet(): ReactElement {
  const { t } = useTranslation('rooms');
  const requests = useRoomStore((state) => state.requests).filter(({ kind }) => kind === 'request');
  return (
    <RoomSheet
      title={t('requests.title')}
      footer={
        <Button
          variant="soft"
          icon="account-plus-outline"
          label={t('seat.inviteListener')}
          onPress={() => openSheet({ name: 'listeners' })}
        />
      }
    >
      {requests.length === 0 && (
        <EmptyState isInline icon="hand-back-right-outline" title={t('requests.empty')} />
      )}
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </RoomSheet>
  );
}

/** What a host can do with a seat that nobody holds. */
export function EmptySeatSheet({ index }: { index: number }): ReactElement {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  const isLocked = useRoomStore((state) => state.seats[index]?.locked ?? false);
  return (
    <RoomSheet title={t('seat.name', { number: index + 1 })}>
      <SheetActions
        actions={[
          !isLocked && {
            title: t('seat.take'),
            icon: 'microphone-outline',
            onPress: () => sendCommand('seat.take', { index }),
          },
          !isLocked && {
            title: t('seat.inviteListener'),
            icon: 'account-plus-outline',
            timing: 'afterClosing',
            onPress: () => openSheet({ name: 'listeners', seatIndex: index }),
          },
          {
            title: t(isLocked ? 'seat.unlock' : 'seat.lock'),
            icon: isLocked ? 'lock-open-outline' : 'lock-outline',
            onPress: () => sendCommand('seat.lock', { index, locked: !isLocked }),
          },
        ]}
      />
    </RoomSheet>
  );
}
