import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../services/api/ApiProvider';
import type { Schemas } from '../../services/api/types';
import { useChannelInvalidation } from '../../services/realtime/useChannel';

export type Home = Schemas['Home'];

/** Loads every section with one request, and again when the feed reports a change. */
export function useHome(): UseQueryResult<Home> {
  useChannelInvalidation('feed', {
    'topic.changed': ['/home'],
    'news.changed': ['/home'],
    'occasion.changed': ['/home'],
  });
  return useApi().useQuery('get', '/home');
}
