import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { invalidateQueries } from '../api/queryKeys';
import type { QuerySelector } from '../api/queryKeys';
import { JOINING } from './Channel';
import type { ChannelState } from './Channel';
import type { ServerEvents } from './protocol';
import { useRealtime } from './RealtimeProvider';

type Events<Snapshot> = ServerEvents & { snapshot: Snapshot };

export type EventHandlers<Snapshot = null> = {
  [Type in keyof Events<Snapshot>]?: (payload: Events<Snapshot>[Type]) => void;
};

function useChannelListener(
  channel: string | null,
  onEvent: (type: string, payload: unknown) => void,
  joinPayload?: object,
): ChannelState {
  const client = useRealtime();
  const [state, setState] = useState(JOINING);
  const handleEvent = useEffectEvent(onEvent);
  const getJoinPayload = useEffectEvent(() => joinPayload);

  useEffect(() => {
    if (channel === null) {
      return undefined;
    }
    const unsubscribe = client.subscribe(
      channel,
      { onEvent: (type, payload) => handleEvent(type, payload), onStateChange: setState },
      getJoinPayload(),
    );
    return () => {
      unsubscribe();
      setState(JOINING);
    };
  }, [client, channel]);

  return state;
}

/**
 * Subscribes to `channel` while the component is mounted; null subscribes to nothing.
 * `handlers` need no memoisation. Disable writes unless the returned status is `joined`.
 */
export function useChannel<Snapshot = null>(
  channel: string | null,
  handlers: NoInfer<EventHandlers<Snapshot>>,
  joinPayload?: object,
): ChannelState {
  const handlersByType = handlers as Record<string, (payload: unknown) => void>;
  return useChannelListener(channel, (type, payload) => handlersByType[type]?.(payload), joinPayload);
}

/** Refetches the queries listed for each event type, and all of them on a snapshot. */
export function useChannelInvalidation(
  channel: string | null,
  selectorsByEventType: Partial<Record<keyof ServerEvents, readonly QuerySelector[]>>,
): ChannelState {
  const queryClient = useQueryClient();
  return useChannelListener(channel, (type) => {
    const selectors =
      type === 'snapshot'
        ? Object.values(selectorsByEventType).flat()
        : selectorsByEventType[type as keyof ServerEvents];
    invalidateQueries(queryClient, [...new Set(selectors)]);
  });
}
