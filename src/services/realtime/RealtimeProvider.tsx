import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import type { RealtimeClient } from './RealtimeClient';

const RealtimeContext = createContext<RealtimeClient | null>(null);

interface Props {
  client: RealtimeClient;
  isEnabled: boolean;
}

/** Keeps `client` connected while it is enabled and the device is online. */
export function RealtimeProvider({ client, isEnabled, children }: PropsWithChildren<Props>): ReactElement {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const updateConnection = (): void => (onlineManager.isOnline() ? client.connect() : client.disconnect());
    // A return to the foreground skips the pending backoff.
    const subscriptions = [
      onlineManager.subscribe(updateConnection),
      focusManager.subscribe(updateConnection),
    ];
    updateConnection();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      client.disconnect();
    };
  }, [client, isEnabled]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}

export function useRealtime(): RealtimeClient {
  const client = useContext(RealtimeContext);
  if (client === null) {
    throw new Error('useRealtime requires a RealtimeProvider ancestor');
  }
  return client;
}

export function useIsConnected(): boolean {
  const client = useRealtime();
  const subscribe = useCallback((listener: () => void) => client.onConnectionChange(listener), [client]);
  return useSyncExternalStore(subscribe, () => client.isConnected);
}
