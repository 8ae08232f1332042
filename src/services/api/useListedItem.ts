import { useQueryClient } from '@tanstack/react-query';
import { getQueryKey, type QueryPath } from './queryKeys';
import type { Schemas } from './types';
import type { CursorListData } from './useCursorList';

interface InitialDataOptions<Item> {
  initialData: () => Item | undefined;
  initialDataUpdatedAt: number;
}

/**
 * Returns query options that start a detail query from the copy in Home or in a cursor list, so that
 * the detail opens at once, also offline. The copy counts as stale and is refetched.
 */
export function useListedItem<Item extends { id: string }>(
  id: string,
  listPath: QueryPath,
  homeSection: keyof Schemas['Home'],
): InitialDataOptions<Item> {
  const queryClient = useQueryClient();
  const findItem = (): Item | undefined => {
    const homeItems = queryClient
      .getQueriesData<Record<string, Item[]>>({ queryKey: getQueryKey('/home') })
      .flatMap(([, home]) => home?.[homeSection] ?? []);
    const listItems = queryClient
      .getQueriesData<CursorListData<Item>>({ queryKey: getQueryKey(listPath) })
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? []);
    return [...homeItems, ...listItems].find((item) => item.id === id);
  };
  return { initialData: findItem, initialDataUpdatedAt: 0 };
}
