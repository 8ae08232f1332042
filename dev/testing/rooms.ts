import type { Schemas } from '../../src/services/api/types';
import { createMember } from './accounts';

export const ROOM_ID = '00000000-0000-4000-8000-000000000100';
export const ROOM_CHANNEL = `room:${ROOM_ID}`;

const SHARED_FIELDS = {
  id: ROOM_ID,
  owner: createMember(),
  name: 'مجلس السمر',
  visibility: 'public',
  background: 'desertNight',
  soundPack: 'heritage',
  mode: 'chat',
  subject: '',
} as const;

export function createRoom(overrides: Partial<Schemas['Room']> = {}): Schemas['Room'] {
  return {
    ...SHARED_FIELDS,
    ownerId: SHARED_FIELDS.owner.id,
    seatCount: 4,
    status: 'open',
    speakers: [],
    listenerCount: 0,
    createdAt: '2027-01-11T18:00:00Z',
    ...overrides,
  };
}

export function createRoomDetails(overrides: Partial<Schemas['RoomDetails']> = {}): Schemas['RoomDetails'] {
  return { ...SHARED_FIELDS, version: 1, moderatorIds: [], ...overrides };
}

export function createSeat(
  index: number,
  member?: Schemas['Member'],
  overrides: Partial<Schemas['RoomSeat']> = {},
): Schemas['RoomSeat'] {
  return {
    version: 1,
    index,
    member,
    userId: member?.id ?? null,
    locked: false,
    muted: false,
    selfMuted: false,
    canSpeak: member !== undefined,
    isReconnecting: false,
    ...overrides,
  };
}

/** A room of four seats, of which `speakers` hold the first. */
export function createRoomSnapshot(
  speakers: Schemas['Member'][],
  details: Partial<Schemas['RoomDetails']> = {},
): Schemas['RoomSnapshot'] {
  return {
    details: createRoomDetails(details),
    seats: [0, 1, 2, 3].map((index) => createSeat(index, speakers[index])),
    requests: [],
    messages: [],
    listenerCount: 1,
    giftCoinsByUser: {},
    serverTime: new Date().toISOString(),
  };
}

export function createChatMessage(overrides: Partial<Schemas['ChatMessage']> = {}): Schemas['ChatMessage'] {
  return {
    id: 'message-1',
    author: createMember(),
    text: 'مساكم الله بالخير',
    createdAt: '2027-01-11T18:00:00Z',
    ...overrides,
  };
}
