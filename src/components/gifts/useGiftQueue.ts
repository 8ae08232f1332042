import { useMemo } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useCurrentUser } from '../../services/session/currentUser';
import type { GiftSend } from './gift';
import { addGift, EMPTY_QUEUE, finishPlayback, type QueueState } from './playback/queueState';

export interface GiftQueue {
  /** Plays a gift once, however often it is passed. */
  enqueue: (send: GiftSend) => void;
  finish: (playbackId: string) => void;
  store: StoreApi<QueueState>;
}

/** Returns the queue that a `GiftOverlay` plays. A gift renders only that overlay, not the caller. */
export function useGiftQueue(): GiftQueue {
  const viewerId = useCurrentUser().id;
  return useMemo(() => {
    const store = createStore<QueueState>(() => EMPTY_QUEUE);
    return {
      store,
      enqueue: (send) => store.setState((state) => addGift(state, send, viewerId)),
      finish: (playbackId) => store.setState((state) => finishPlayback(state, playbackId)),
    };
  }, [viewerId]);
}
