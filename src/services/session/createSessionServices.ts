import type { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '../../store/session';
import type { Session } from '../../store/session';
import type { ApiError } from '../api/ApiError';
import { applyCacheUpdates, createQueryUpdate } from '../api/cacheUpdates';
import { createApi } from '../api/createApi';
import type { Api } from '../api/createApi';
import { createPersistOptions, createQueryClient } from '../api/queryCache';
import { invalidateQueries } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import type { Adapters } from '../native/adapters';
import type { KeyValueStorage } from '../native/storage';
import { RealtimeClient } from '../realtime/RealtimeClient';
import { createAccountStorage } from './accountStorage';
import { endSession } from './session';

export interface SessionServices {
  accountStorage: KeyValueStorage;
  api: Api;
  persistOptions: ReturnType<typeof createPersistOptions>;
  queryClient: QueryClient;
  realtime: RealtimeClient | null;
}

/** Creates everything that holds one session's data. Two sessions share none of it. */
export function createSessionServices(adapters: Adapters, session: Session | null): SessionServices {
  const { config, storage, transport } = adapters;
  const accountStorage = createAccountStorage(storage, session);
  const queryClient = createQueryClient();

  function handleErrorResponse({ code }: ApiError): void {
    if (session === null || useSessionStore.getState().session !== session) {
      return;
    }
    if (code === 'unauthenticated') {
      endSession(adapters);
    } else if (code === 'account_banned') {
      applyCacheUpdates(queryClient, [
        createQueryUpdate<Schemas['User']>('/me', (user) => ({ ...user, status: 'banned', banned: true })),
      ]);
    }
  }

  return {
    accountStorage,
    api: createApi({ adapters, token: session?.token ?? null, onErrorResponse: handleErrorResponse }),
    persistOptions: createPersistOptions(accountStorage, config.appVersion),
    queryClient,
    realtime:
      session &&
      new RealtimeClient({
        transport,
        serverUrl: config.serverUrl,
        token: session.token,
        // The close code does not tell a ban from a sign-out; the answer to GET /me does.
        onSessionRevoked: () => invalidateQueries(queryClient, ['/me']),
      }),
  };
}
