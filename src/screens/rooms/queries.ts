import { useApi } from '../../services/api/ApiProvider';
import { useApiMutation, useCreateMutation, type Mutation } from '../../services/api/mutations';
import type { Schemas } from '../../services/api/types';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';
import type { RoomMode } from './modes';

export type RoomFilter = 'all' | 'mine' | RoomMode;

/** Attendance changes too often to announce to the whole tribe, so visible lists poll. */
const POLL_INTERVAL_MS = 10_000;

export function useRooms(filter: RoomFilter, isVisible: boolean): CursorList<Schemas['Room']> {
  const query = filter === 'all' ? {} : filter === 'mine' ? { mine: true } : { mode: filter };
  return useCursorList(
    '/rooms',
    { params: { query } },
    { enabled: isVisible, staleTime: 0, refetchInterval: POLL_INTERVAL_MS },
  );
}

export function useRoomListeners(roomId: string): CursorList<Schemas['Member']> {
  return useCursorList(
    '/rooms/{id}/listeners',
    { params: { path: { id: roomId } } },
    { staleTime: 0, refetchInterval: POLL_INTERVAL_MS },
  );
}

export function useCreateRoom(): Mutation<Schemas['Room'], Schemas['RoomInput']> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (body: Schemas['RoomInput'], headers) => api.request('post', '/rooms', { body, headers }),
    invalidates: ['/rooms'],
  });
}

export function useRedeemInviteCode(): Mutation<Schemas['Room'], string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (inviteCode: string) => api.request('post', '/room-admissions', { body: { inviteCode } }),
    invalidates: ['/rooms'],
  });
}
