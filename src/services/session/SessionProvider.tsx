import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Session } from '../../store/session';
import { logError } from '../../utils/logError';
import { ApiProvider, useApi } from '../api/ApiProvider';
import { NOT_PERSISTED } from '../api/queryCache';
import { useAdapters } from '../native/AdaptersProvider';
import type { RealtimeClient } from '../realtime/RealtimeClient';
import { RealtimeProvider } from '../realtime/RealtimeProvider';
import { AccountStorageContext } from './accountStorage';
import { createSessionServices } from './createSessionServices';
import { CurrentUserContext } from './currentUser';
import { saveUser } from './session';

/** A member who is pending or banned has no socket on which to learn of a change. */
const INACTIVE_POLL_INTERVAL_MS = 10_000;

interface MemberProviderProps extends PropsWithChildren {
  session: Session;
  realtime: RealtimeClient;
}

function MemberProvider({ session, realtime, children }: MemberProviderProps): ReactElement {
  const adapters = useAdapters();
  const { data: user = session.user } = useApi().useQuery('get', '/me', undefined, {
    initialData: session.user,
    meta: NOT_PERSISTED,
    refetchInterval: ({ state }) => state.data?.status !== 'active' && INACTIVE_POLL_INTERVAL_MS,
  });

  useEffect(() => {
    saveUser(adapters, user).catch((error) => logError('saving the user', error));
  }, [adapters, user]);

  return (
    <CurrentUserContext value={user}>
      <RealtimeProvider client={realtime} isEnabled={user.status === 'active'}>
        {children}
      </RealtimeProvider>
    </CurrentUserContext>
  );
}

function SessionScope({ session, children }: PropsWithChildren<{ session: Session | null }>): ReactElement {
  const adapters = useAdapters();
  const [{ accountStorage, api, persistOptions, queryClient, realtime }] = useState(() =>
    createSessionServices(adapters, session),
  );
  return (
    <AccountStorageContext value={accountStorage}>
      <ApiProvider api={api}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          {session && realtime ? (
            <MemberProvider session={session} realtime={realtime}>
              {children}
            </MemberProvider>
          ) : (
            children
          )}
        </PersistQueryClientProvider>
      </ApiProvider>
    </AccountStorageContext>
  );
}

/**
 * Provides the API client, query cache, account storage, socket and current user of `session`.
 * Another session remounts the subtree, which aborts its requests and discards its state.
 */
export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session | null }>): ReactElement {
  return (
    <SessionScope key={session?.token} session={session}>
      {children}
    </SessionScope>
  );
}
