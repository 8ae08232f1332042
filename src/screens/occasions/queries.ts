import type { UseQueryResult } from '@tanstack/react-query';
import { showErrorToast } from '../../components/form/showErrors';
import { getThreadQueryKeys } from '../../components/thread/queries';
import { useApi } from '../../services/api/ApiProvider';
import { createQueryUpdate } from '../../services/api/cacheUpdates';
import {
  useApiMutation,
  useCreateMutation,
  useOptimisticMutation,
  type Mutation,
} from '../../services/api/mutations';
import { getQueryKey, type QuerySelector } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';
import { useListedItem } from '../../services/api/useListedItem';
import { useChannelInvalidation } from '../../services/realtime/useChannel';
import { useCurrentUser } from '../../services/session/currentUser';
import type { Occasion, OccasionType } from './occasion';

type OccasionInput = Schemas['OccasionInput'];

/** Every query that can show an occasion. */
const OCCASION_QUERIES: readonly QuerySelector[] = [
  '/home',
  '/occasions',
  '/occasions/{id}',
  '/me/occasions',
  '/admin/occasions',
  '/admin/queues',
];

export function useUpcomingOccasions(type: OccasionType | undefined): CursorList<Occasion> {
  useChannelInvalidation('feed', { 'occasion.changed': ['/occasions'] });
  return useCursorList('/occasions', { params: { query: { type } } });
}

export function useMyOccasions(): CursorList<Occasion> {
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'occasion.changed': ['/me/occasions'] });
  return useCursorList('/me/occasions');
}

export function usePendingOccasions(): CursorList<Occasion> {
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'queues.changed': ['/admin/occasions'] });
  return useCursorList('/admin/occasions');
}

/** Loads an occasion, and keeps it and its thread current. */
export function useOccasion(id: string): UseQueryResult<Occasion> {
  useChannelInvalidation(`occasion:${id}`, {
    'occasion.changed': [getQueryKey('/occasions/{id}', { id })],
    'thread.changed': getThreadQueryKeys({ kind: 'occasion', id }),
  });
  const listedItem = useListedItem<Occasion>(id, '/occasions', 'occasions');
  return useApi().useQuery('get', '/occasions/{id}', { params: { path: { id } } }, listedItem);
}

export function useCreateOccasion(): Mutation<Occasion, OccasionInput> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (body: OccasionInput, headers) => api.request('post', '/occasions', { body, headers }),
    invalidates: OCCASION_QUERIES,
  });
}

export function useUpdateOccasion(id: string): Mutation<Occasion, OccasionInput> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: OccasionInput) =>
      api.request('put', '/occasions/{id}', { params: { path: { id } }, body }),
    invalidates: OCCASION_QUERIES,
  });
}

export function useDeleteOccasion(id: string, onSuccess: () => void): Mutation {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.request('delete', '/occasions/{id}', { params: { path: { id } } }),
    invalidates: OCCASION_QUERIES,
    onSuccess,
    onError: showErrorToast,
  });
}

export function useSetAttendance(id: string): Mutation<Occasion, Schemas['Attendance']> {
  const api = useApi();
  return useOptimisticMutation({
    mutationFn: (attendance: Schemas['Attendance']) =>
      api.request('put', '/occasions/{id}/attendance', { params: { path: { id } }, body: { attendance } }),
    getUpdates: (attendance) => [
      createQueryUpdate<Occasion>(getQueryKey('/occasions/{id}', { id }), (occasion) => ({
        ...occasion,
        attendance,
        goingCount:
          occasion.goingCount + Number(attendance === 'going') - Number(occasion.attendance === 'going'),
      })),
    ],
    invalidates: OCCASION_QUERIES,
    onError: showErrorToast,
  });
}

export function useApproveOccasion(id: string, onSuccess: () => void): Mutation<Occasion> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.request('post', '/admin/occasions/{id}/approve', { params: { path: { id } } }),
    invalidates: OCCASION_QUERIES,
    onSuccess,
    onError: showErrorToast,
  });
}

export function useRejectOccasion(
  id: string,
  onSuccess: () => void,
): Mutation<Occasion, Schemas['OccasionRejection']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: Schemas['OccasionRejection']) =>
      api.request('post', '/admin/occasions/{id}/reject', { params: { path: { id } }, body }),
    invalidates: OCCASION_QUERIES,
    onSuccess,
  });
}
