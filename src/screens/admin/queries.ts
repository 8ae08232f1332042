import { useApi } from '../../services/api/ApiProvider';
import type { Schemas } from '../../services/api/types';
import { useChannelInvalidation } from '../../services/realtime/useChannel';
import { useCurrentUser, useIsAdmin } from '../../services/session/currentUser';

/** Returns the number of waiting items by queue name. It requests nothing for a member who is no admin. */
export function useQueueCounts(): Schemas['QueueCounts'] {
  const { id } = useCurrentUser();
  const isAdmin = useIsAdmin();
  useChannelInvalidation(isAdmin ? `user:${id}` : null, { 'queues.changed': ['/admin/queues'] });
  return useApi().useQuery('get', '/admin/queues', undefined, { enabled: isAdmin }).data ?? {};
}

export function sumQueueCounts(counts: Schemas['QueueCounts']): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}
