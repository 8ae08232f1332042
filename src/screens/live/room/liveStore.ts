import { createStore, type StoreApi } from 'zustand';

import type { Schemas } from '../../../services/api/types';

export interface LiveRoomState {
  /** Null until the first snapshot. */
  stream: Schemas['LiveStream'] | null;
  viewerCount: number;
  status: Schemas['LiveState'];
  ranking: Schemas['LiveRanking'];
  /** The likes seen since joining. Each floats one heart. */
  likeCount: number;
  /** True once this phone has ended the stream, even if its socket is down. */
  hasEnded: boolean;
}

export type LiveStore = StoreApi<LiveRoomState>;

export function createLiveStore(): LiveStore {
  return createStore<LiveRoomState>(() => ({
    stream: null,
    viewerCount: 0,
    status: { version: 0, isChatMuted: false, hasHostMedia: true },
    ranking: { supporters: [], totalCoins: 0, diamonds: 0 },
    likeCount: 0,
    hasEnded: false,
  }));
}

export function applySnapshot(store: LiveStore, { stream, state, ranking }: Schemas['LiveSnapshot']): void {
  store.setState({ stream, viewerCount: stream.viewerCount, status: state, ranking });
}

/** Events can arrive out of order, so an older version is ignored. */
export function applyStatus(store: LiveStore, status: Schemas['LiveState']): void {
  if (status.version > store.getState().status.version) {
    store.setState({ status });
  }
}

/** `totalCoins` only grows, so a lower one marks an older ranking. */
export function applyRanking(store: LiveStore, ranking: Schemas['LiveRanking']): void {
  if (ranking.totalCoins >= store.getState().ranking.totalCoins) {
    store.setState({ ranking });
  }
}

export function addLikes(store: LiveStore, count: number): void {
  store.setState(({ likeCount }) => ({ likeCount: likeCount + count }));
}
