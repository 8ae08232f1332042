import { create } from 'zustand';

import type { Schemas } from '../services/api/types';
import type { AudioOutput } from '../services/native/callAudio';
import type { MediaClient } from '../services/native/realtimeMedia';
import { JOINING } from '../services/realtime/Channel';
import type { ChannelState } from '../services/realtime/Channel';
import { onSessionEnd } from './session';

/** The one voice room that the member is in. It outlives the room's screen, which can be minimised. */
export interface RoomState {
  roomId: string | null;
  channelState: ChannelState;
  /** Null until the first snapshot. */
  details: Schemas['RoomDetails'] | null;
  seats: readonly Schemas['RoomSeat'][];
  /** Pending requests and invitations, oldest first. */
  requests: readonly Schemas['SeatRequest'][];
  listenerCount: number;
  /** The coins that each member was given in this room. */
  giftCoinsByUser: Readonly<Record<string, number>>;
  votedForId: string | null;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** Takes effect at once and while disconnected; the server is told afterwards. */
  isSelfMuted: boolean;
  isMicrophoneDenied: boolean;
  audioOutput: AudioOutput;
  mediaClient: MediaClient | null;
}

const initialState: RoomState = {
  roomId: null,
  channelState: JOINING,
  details: null,
  seats: [],
  requests: [],
  listenerCount: 0,
  giftCoinsByUser: {},
  votedForId: null,
  clockOffsetMs: 0,
  isSelfMuted: false,
  isMicrophoneDenied: false,
  audioOutput: 'speaker',
  mediaClient: null,
};

export const useRoomStore = create<RoomState>(() => initialState);

let snapshotVersion = 0;
const versionsByPart = new Map<string, number>();

onSessionEnd(leaveRoom);

/** Leaves any other room. Entering the current room again keeps its state. */
export function enterRoom(roomId: string): void {
  if (useRoomStore.getState().roomId !== roomId) {
    useRoomStore.setState({ ...initialState, roomId });
  }
}

export function leaveRoom(): void {
  useRoomStore.setState(initialState);
}

export function applySnapshot(snapshot: Schemas['RoomSnapshot']): void {
  const {
    details,
    seats,
    requests,
    listenerCount,
    giftCoinsByUser,
    votedForId = null,
    serverTime,
  } = snapshot;
  const clockOffsetMs = Date.parse(serverTime) - Date.now();
  snapshotVersion = details.version;
  versionsByPart.clear();
  useRoomStore.setState({
    details,
    seats,
    requests,
    listenerCount,
    giftCoinsByUser,
    votedForId,
    clockOffsetMs,
  });
}

/** Returns false for an event that a snapshot or a later event of the same part has superseded. */
function claimVersion(part: string, version: number): boolean {
  const isNewer = version > (versionsByPart.get(part) ?? snapshotVersion);
  if (isNewer) {
    versionsByPart.set(part, version);
  }
  return isNewer;
}

export function applyDetails(details: Schemas['RoomDetails']): void {
  if (claimVersion('details', details.version)) {
    useRoomStore.setState((state) => ({
      details,
      votedForId: details.contest?.id === state.details?.contest?.id ? state.votedForId : null,
    }));
  }
}

export function applySeat(updatedSeat: Schemas['RoomSeat']): void {
  if (claimVersion(`seat:${updatedSeat.index}`, updatedSeat.version)) {
    useRoomStore.setState(({ seats }) => ({
      seats: seats.map((seat) => (seat.index === updatedSeat.index ? updatedSeat : seat)),
    }));
  }
}

export function applySeatRequest(updatedRequest: Schemas['SeatRequest']): void {
  if (claimVersion(`request:${updatedRequest.id}`, updatedRequest.version)) {
    useRoomStore.setState(({ requests }) => {
      const isKnown = requests.some(({ id }) => id === updatedRequest.id);
      const merged = isKnown
        ? requests.map((request) => (request.id === updatedRequest.id ? updatedRequest : request))
        : [...requests, updatedRequest];
      return { requests: merged.filter(({ status }) => status === 'pending') };
    });
  }
}
