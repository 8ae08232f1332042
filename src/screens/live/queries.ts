import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../services/api/ApiProvider';
import { applyCacheUpdates, createListItemUpdate } from '../../services/api/cacheUpdates';
import { useApiMutation, useCreateMutation, type Mutation } from '../../services/api/mutations';
import type { Schemas } from '../../services/api/types';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';
import { useChannel, useChannelInvalidation } from '../../services/realtime/useChannel';

export type LiveStream = Schemas['LiveStream'];

const VIEWER_POLL_INTERVAL_MS = 5000;

/** While `isVisible`, streams that start or end and their viewer counts arrive through the feed. */
export function useLiveStreams(isVisible: boolean): CursorList<LiveStream> {
  const queryClient = useQueryClient();
  const channel = isVisible ? 'feed' : null;
  useChannelInvalidation(channel, { 'live.changed': ['/live-streams'] });
  useChannel(channel, {
    'live.audience': ({ id, viewerCount }) =>
      applyCacheUpdates(queryClient, [
        createListItemUpdate<LiveStream>('/live-streams', id, (stream) => ({ ...stream, viewerCount })),
      ]),
  });
  return useCursorList('/live-streams', {}, { enabled: isVisible, staleTime: 0 });
}

export function useLiveViewers(id: string): CursorList<Schemas['Member']> {
  return useCursorList(
    '/live-streams/{id}/viewers',
    { params: { path: { id } } },
    { staleTime: 0, refetchInterval: VIEWER_POLL_INTERVAL_MS },
  );
}

export function useLiveSummary(id: string): UseQueryResult<Schemas['LiveSummary']> {
  return useApi().useQuery('get', '/live-streams/{id}/summary', { params: { path: { id } } });
}

export function useOwnSupport(id: string): UseQueryResult<Schemas['OwnLiveSupport']> {
  return useApi().useQuery(
    'get',
    '/live-streams/{id}/my-support',
    { params: { path: { id } } },
    { staleTime: 0 },
  );
}

export function useCreateStream(): Mutation<LiveStream, Schemas['LiveStreamInput']> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (body: Schemas['LiveStreamInput'], headers) =>
      api.request('post', '/live-streams', { body, headers }),
    invalidates: ['/live-streams'],
  });
}

export function useEndStream(id: string): Mutation<unknown, void> {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.request('post', '/live-streams/{id}/end', { params: { path: { id } } }),
    invalidates: ['/live-streams'],
  });
}
