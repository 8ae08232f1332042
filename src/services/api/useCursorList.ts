import { useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryOptions, UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import type { QueryPath } from './queryKeys';
import type { RequestOptions, ResponseBody } from './types';

export interface CursorPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** What the query cache holds for a cursor list. */
export type CursorListData<Item> = InfiniteData<CursorPage<Item>, string | null>;

/** A cursor list whose `data` is the items of all loaded pages. */
export type CursorList<Item> = UseInfiniteQueryResult<Item[]>;

type ListPath = {
  [Path in QueryPath]: ResponseBody<'get', Path> extends CursorPage<unknown> ? Path : never;
}[QueryPath];

type ListItem<Path extends ListPath> =
  ResponseBody<'get', Path> extends CursorPage<infer Item> ? Item : never;

type ListOptions = Pick<UseInfiniteQueryOptions, 'meta'> & {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
};

interface PageOptions {
  params?: { query?: object };
  signal?: AbortSignal;
}

type PageRequest<Item> = (method: 'get', path: string, options: PageOptions) => Promise<CursorPage<Item>>;

function flattenPages<Item>(data: CursorListData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Loads a route that answers `{items, nextCursor}`, one page for each `fetchNextPage` call. */
export function useCursorList<Path extends ListPath>(
  path: Path,
  requestOptions?: RequestOptions<'get', Path>,
  listOptions?: ListOptions,
): CursorList<ListItem<Path>> {
  const requestPage = useApi().request as PageRequest<ListItem<Path>>;
  const { params } = (requestOptions ?? {}) as PageOptions;
  return useInfiniteQuery({
    // The last element keeps the pages apart from a plain query of the same route.
    queryKey: ['get', path, { params }, 'pages'],
    queryFn: ({ pageParam, signal }) =>
      requestPage('get', path, {
        params: { ...params, query: { ...params?.query, cursor: pageParam ?? undefined } },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...listOptions,
  });
}
