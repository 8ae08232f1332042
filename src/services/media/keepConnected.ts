import { logError } from '../../utils/logError';
import type { Unsubscribe } from '../native/subscription';
import type { MediaClient } from '../native/realtimeMedia';
import { getBackoffMs } from '../realtime/Connection';

/**
 * Connects `client`, and connects it again with a new token whenever an attempt fails or the
 * client's own reconnection gives up. The returned function disconnects.
 */
export function keepConnected(
  client: MediaClient,
  serverUrl: string,
  fetchToken: () => Promise<string>,
): Unsubscribe {
  let isStopped = false;
  let isConnecting = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(connect, getBackoffMs(failureCount++));
  }

  async function connect(): Promise<void> {
    isConnecting = true;
    try {
      const token = await fetchToken();
      if (!isStopped) {
        await client.connect(serverUrl, token);
      }
      failureCount = 0;
    } catch {
      if (!isStopped) {
        client.store.setState({ status: 'disconnected' });
        scheduleRetry();
      }
    } finally {
      isConnecting = false;
    }
  }

  client.store.setState({ status: 'connecting' });
  const unsubscribe = client.store.subscribe((state, previous) => {
    if (state.status === 'disconnected' && previous.status !== 'disconnected' && !isConnecting) {
      scheduleRetry();
    }
  });
  connect();

  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(retryTimer);
    client.disconnect().catch((error: unknown) => logError('Disconnecting media', error));
  };
}
