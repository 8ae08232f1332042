import type { UseQueryResult } from '@tanstack/react-query';

import { useApi } from './ApiProvider';
import type { Schemas } from './types';

const STALE_TIME_MS = 5 * 60 * 1000;

/** The deployment's public settings: the tribe's name, contact details, time zone and link origin. */
export function useTribe(): UseQueryResult<Schemas['Tribe']> {
  return useApi().useQuery('get', '/tribe', undefined, { staleTime: STALE_TIME_MS });
}
