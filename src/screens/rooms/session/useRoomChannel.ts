import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ui/overlays';
import { ApiError } from '../../../services/api/ApiError';
import type { Schemas } from '../../../services/api/types';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useChannel } from '../../../services/realtime/useChannel';
import { useCurrentUser } from '../../../services/session/currentUser';
import { applyDetails, applySeat, applySeatRequest, applySnapshot, useRoomStore } from '../../../store/room';
import { findSeat, getRole, isHostRole } from '../roles';
import { sounds } from '../sounds';
import { applyGift } from './gifts';
import { getRoomChannel, useRoomCommand } from './hooks';
import { showReaction } from './reactions';
import { roomChat } from './roomChat';

/** Joins the room's channel and applies its events to the room's stores. */
export function useRoomChannel(roomId: string): void {
  const { t } = useTranslation('rooms');
  const { sound, haptics } = useAdapters();
  const ownId = useCurrentUser().id;
  const sendCommand = useRoomCommand();
  const hasReceivedSnapshot = useRef(false);

  const handleFirstSnapshot = ({ details, seats, messages }: Schemas['RoomSnapshot']): void => {
    if (messages.length === 0) {
      roomChat.addNotice('hand-wave-outline', t('room.welcome'));
    }
    const ownSeat = findSeat(useRoomStore.getState(), ownId);
    if (ownSeat) {
      useRoomStore.setState({ isSelfMuted: ownSeat.selfMuted });
    } else if (details.owner.id === ownId && seats.some((seat) => !seat.userId && !seat.locked)) {
      sendCommand('seat.take');
    }
  };

  const handleSeatRequest = (request: Schemas['SeatRequest']): void => {
    applySeatRequest(request);
    const isOwn = request.userId === ownId;
    const needsOwnAnswer =
      request.kind === 'invitation' ? isOwn : isHostRole(getRole(useRoomStore.getState(), ownId));
    if (request.status === 'pending' && needsOwnAnswer) {
      haptics.playEffect('light');
    } else if (request.status === 'declined' && request.kind === 'request' && isOwn) {
      showToast(t('requests.declined'), 'info');
    }
  };

  const channelState = useChannel<Schemas['RoomSnapshot']>(getRoomChannel(roomId), {
    ...roomChat.handlers,
    snapshot: (snapshot) => {
      applySnapshot(snapshot);
      roomChat.setHistory(snapshot.messages);
      if (!hasReceivedSnapshot.current) {
        hasReceivedSnapshot.current = true;
        handleFirstSnapshot(snapshot);
      }
    },
    'room.updated': applyDetails,
    'seat.updated': applySeat,
    'seatRequest.updated': handleSeatRequest,
    'gift.sent': applyGift,
    'room.reaction': showReaction,
    'room.audience': ({ listenerCount }) => useRoomStore.setState({ listenerCount }),
    'room.memberJoined': ({ id, displayName }) => {
      if (id !== ownId) {
        roomChat.addNotice('login', t('room.joined', { name: displayName }));
      }
    },
    'room.sound': (event) => sound.playSound(sounds[event.sound].source),
    'room.closed': () => {
      const error = new ApiError({ code: 'room_closed', detail: `room ${roomId} was closed` });
      useRoomStore.setState({ channelState: { status: 'closed', error } });
    },
  });

  useEffect(() => useRoomStore.setState({ channelState }), [channelState]);
  useEffect(() => () => roomChat.setHistory([]), []);
}
