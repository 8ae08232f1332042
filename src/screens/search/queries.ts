import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../services/api/ApiProvider';
import { NOT_PERSISTED } from '../../services/api/queryCache';
import type { Schemas } from '../../services/api/types';
import { cleanText, countCharacters } from '../../utils/text';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useIsOnline } from '../../utils/useIsOnline';

export const MIN_QUERY_LENGTH = 2;
/** The contract's limit for `q`, in code points. */
const MAX_QUERY_LENGTH = 200;

/** Keeps the previous results on the screen while the member types. */
export function useSearch(
  text: string,
  type: Schemas['TargetType'] | undefined,
): UseQueryResult<Schemas['SearchResults']> {
  const q = [...useDebouncedValue(cleanText(text))].slice(0, MAX_QUERY_LENGTH).join('');
  const isEnabled = countCharacters(q) >= MIN_QUERY_LENGTH;
  const isOnline = useIsOnline();
  return useApi().useQuery(
    'get',
    '/search',
    { params: { query: { q, type } } },
    {
      enabled: isEnabled,
      placeholderData: isEnabled && isOnline ? keepPreviousData : undefined,
      meta: NOT_PERSISTED,
    },
  );
}
