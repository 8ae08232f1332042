import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { DehydratedState } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../native/storage';
import { isClientError } from './ApiError';
import type { CursorListData } from './useCursorList';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;
/** Bounds the size of the stored cache, which a cold start parses before it shows data. */
const MAX_PERSISTED_QUERY_COUNT = 80;

/** The `meta` of a query that must not be shown from an earlier run, such as a live game's state. */
export const NOT_PERSISTED = { isPersisted: false };

type DehydratedQuery = DehydratedState['queries'][number];

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: DAY_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isClientError(error),
      },
      // An offline write fails at once instead of being sent later, when the member no longer expects it.
      mutations: { networkMode: 'always' },
    },
  });
}

function isCursorListData(data: unknown): data is CursorListData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps a query's data without its last error, and only the first page of a list. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isCursorListData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(trimQuery);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** A new `appVersion` discards the stored cache, whose shapes may follow an older contract. */
export function createPersistOptions(
  storage: KeyValueStorage,
  appVersion: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize: serializeCache }),
    buster: appVersion,
    maxAge: 30 * DAY_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.isPersisted !== false && !isClientError(state.error),
    },
  };
}
