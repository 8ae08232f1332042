import { useCallback } from 'react';

import { showToast } from '../../../components/ui/overlays';
import { getErrorMessage } from '../../../services/api/errorMessage';
import type { Schemas } from '../../../services/api/types';
import { useMediaState } from '../../../services/media/useMediaSession';
import type { ClientCommands } from '../../../services/realtime/protocol';
import { useRealtime } from '../../../services/realtime/RealtimeProvider';
import { useCurrentUser } from '../../../services/session/currentUser';
import { useRoomStore } from '../../../store/room';
import { useNow } from '../../../utils/useNow';
import { findRequest, findSeat, getRole, isHostRole, type RoomRole } from '../roles';

/** Resolves to false, after showing the reason, when the command is refused. */
export type SendRoomCommand = <Type extends keyof ClientCommands>(
  type: Type,
  payload?: ClientCommands[Type],
) => Promise<boolean>;

const COUNTDOWN_INTERVAL_MS = 500;

export function getRoomChannel(roomId: string): string {
  return `room:${roomId}`;
}

export function useRoomCommand(): SendRoomCommand {
  const realtime = useRealtime();
  const roomId = useRoomStore((state) => state.roomId);
  return useCallback(
    async (type, payload) => {
      if (roomId === null) {
        return false;
      }
      try {
        await realtime.sendCommand(getRoomChannel(roomId), type, payload);
        return true;
      } catch (error) {
        showToast(getErrorMessage(error), 'error');
        return false;
      }
    },
    [realtime, roomId],
  );
}

/** False while disconnected, when every write is disabled. */
export function useIsJoined(): boolean {
  return useRoomStore((state) => state.channelState.status === 'joined');
}

export function useOwnRole(): RoomRole {
  const { id } = useCurrentUser();
  return useRoomStore((state) => getRole(state, id));
}

export function useIsHost(): boolean {
  return isHostRole(useOwnRole());
}

export function useOwnSeat(): Schemas['RoomSeat'] | undefined {
  const { id } = useCurrentUser();
  return useRoomStore((state) => findSeat(state, id));
}

export function useOwnRequest(): Schemas['SeatRequest'] | undefined {
  const { id } = useCurrentUser();
  return useRoomStore((state) => findRequest(state, id));
}

export type VoiceState = 'speaking' | 'open' | 'muted' | 'reconnecting';

export function useVoiceState(userId: string): VoiceState {
  const seat = useRoomStore((state) => findSeat(state, userId));
  const client = useRoomStore((state) => state.mediaClient);
  const isSpeaking = useMediaState(client, (state) => state.speakingUserIds.includes(userId));
  if (seat?.isReconnecting) {
    return 'reconnecting';
  }
  if (!seat?.canSpeak) {
    return 'muted';
  }
  return isSpeaking ? 'speaking' : 'open';
}

/** Counts down to `deadline` by the server's clock. */
export function useSecondsUntil(deadline: string): number {
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const clockOffsetMs = useRoomStore((state) => state.clockOffsetMs);
  return Math.max(0, (Date.parse(deadline) - now.getTime() - clockOffsetMs) / 1000);
}
