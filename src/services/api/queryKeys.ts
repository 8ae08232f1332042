import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { PathWithMethod } from './types';

export type QueryPath = PathWithMethod<'get'>;

/** Selects cached queries: every query of a path, or those that match a key from `getQueryKey`. */
export type QuerySelector = QueryPath | QueryKey;

/**
 * Returns a filter key for the queries and cursor lists of `path`, narrowed by `pathParams` if given.
 * It matches by prefix, so use it with `setQueriesData` and not with `setQueryData`.
 */
export function getQueryKey(path: QueryPath, pathParams?: Record<string, string>): QueryKey {
  return pathParams ? ['get', path, { params: { path: pathParams } }] : ['get', path];
}

export function resolveQueryKey(selector: QuerySelector): QueryKey {
  return typeof selector === 'string' ? getQueryKey(selector) : selector;
}

async function invalidateKey(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const hasFirstLoad =
    queryClient.isFetching({ queryKey, predicate: ({ state }) => state.data === undefined }) > 0;
  await queryClient.invalidateQueries({ queryKey });
  // React Query does not restart a first load, whose response can predate the change.
  if (hasFirstLoad) {
    await queryClient.invalidateQueries({ queryKey });
  }
}

/** Marks the selected queries stale, and resolves when the visible ones have been refetched. */
export async function invalidateQueries(
  queryClient: QueryClient,
  selectors: readonly QuerySelector[],
): Promise<void> {
  await Promise.all(selectors.map((selector) => invalidateKey(queryClient, resolveQueryKey(selector))));
}
