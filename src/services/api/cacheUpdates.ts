import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { resolveQueryKey } from './queryKeys';
import type { QuerySelector } from './queryKeys';
import type { CursorListData } from './useCursorList';

/** A change to cached responses, for optimistic mutations and realtime events. */
export interface CacheUpdate {
  queryKey: QueryKey;
  updateData(data: unknown): unknown;
}

/** Describes a change to the selected plain queries. */
export function createQueryUpdate<Data>(
  selector: QuerySelector,
  updateData: (data: Data) => Data,
): CacheUpdate {
  return { queryKey: resolveQueryKey(selector), updateData };
}

/** Describes a change to each loaded page of the selected cursor lists. */
export function createListUpdate<Item>(
  selector: QuerySelector,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): CacheUpdate {
  return createQueryUpdate<CursorListData<Item>>(selector, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) })),
  }));
}

/** Describes a change to the item with id `itemId` in the selected cursor lists. */
export function createListItemUpdate<Item extends { id: string }>(
  selector: QuerySelector,
  itemId: string,
  updateItem: (item: Item) => Item,
): CacheUpdate {
  return createListUpdate<Item>(selector, (items) =>
    items.map((item) => (item.id === itemId ? updateItem(item) : item)),
  );
}

/** Applies `updates` to the queries that have data, and returns a function that restores that data. */
export function applyCacheUpdates(queryClient: QueryClient, updates: readonly CacheUpdate[]): () => void {
  const previousEntries = updates.flatMap(({ queryKey }) => queryClient.getQueriesData({ queryKey }));
  for (const { queryKey, updateData } of updates) {
    queryClient.setQueriesData({ queryKey }, (data) => (data === undefined ? undefined : updateData(data)));
  }
  return () => previousEntries.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
}
