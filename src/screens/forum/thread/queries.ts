import { useInfiniteQuery, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { showErrorToast } from '../../../components/form/showErrors';
import { useApi } from '../../../services/api/ApiProvider';
import {
  applyCacheUpdates,
  createListItemUpdate,
  createQueryUpdate,
} from '../../../services/api/cacheUpdates';
import {
  useApiMutation,
  useCreateMutation,
  useOptimisticMutation,
  type Mutation,
} from '../../../services/api/mutations';
import { getQueryKey, invalidateQueries } from '../../../services/api/queryKeys';
import type { Schemas } from '../../../services/api/types';
import type { CursorList } from '../../../services/api/useCursorList';
import { useChannel } from '../../../services/realtime/useChannel';
import type { Reply } from '../topic';
import { mergeReply, type ReplyPages } from './replyPages';

/** Where a thread opens. An empty anchor is its first reply. */
export interface ThreadAnchor {
  replyId?: string;
  isLastPage?: boolean;
}

function getRepliesKey(topicId: string): QueryKey {
  return getQueryKey('/topics/{id}/replies', { id: topicId });
}

export function getThreadKeys(topicId: string): QueryKey[] {
  return [getQueryKey('/topics/{id}', { id: topicId }), getRepliesKey(topicId)];
}

function storeReply(queryClient: QueryClient, reply: Reply): void {
  const queryKey = getRepliesKey(reply.topicId);
  applyCacheUpdates(queryClient, [
    createQueryUpdate<ReplyPages>(queryKey, (data) => mergeReply(data, reply)),
  ]);
  // A request in flight may have been answered before this change, and would overwrite it.
  if (queryClient.isFetching({ queryKey }) > 0) {
    invalidateQueries(queryClient, [queryKey]);
  }
}

function flattenPages(data: ReplyPages): Reply[] {
  return data.pages.flatMap((page) => page.items);
}

/** Loads a thread in both directions from `anchor`. A live reply costs one request, however many pages are loaded. */
export function useReplies(topicId: string, anchor: ThreadAnchor): CursorList<Reply> {
  const api = useApi();
  const queryClient = useQueryClient();
  const refetchReplies = (): Promise<void> => invalidateQueries(queryClient, [getRepliesKey(topicId)]);
  useChannel(`topic:${topicId}`, {
    snapshot: refetchReplies,
    'reply.deleted': refetchReplies,
    'reply.changed': ({ id }) =>
      api
        .request('get', '/replies/{id}', { params: { path: { id } } })
        .then((reply) => storeReply(queryClient, reply), refetchReplies),
  });
  return useInfiniteQuery({
    queryKey: [...getRepliesKey(topicId), anchor],
    queryFn: ({ pageParam, signal }) =>
      api.request('get', '/topics/{id}/replies', {
        params: { path: { id: topicId }, query: { ...anchor, cursor: pageParam ?? undefined } },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    getPreviousPageParam: (page) => page.previousCursor,
    select: flattenPages,
  });
}

export function useCreateReply(topicId: string, quotedReplyId: string | undefined): Mutation<Reply, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const topicKey = getQueryKey('/topics/{id}', { id: topicId });
  return useCreateMutation({
    mutationFn: (body: string, headers) =>
      api.request('post', '/topics/{id}/replies', {
        params: { path: { id: topicId } },
        body: { body, quotedReplyId },
        headers,
      }),
    invalidates: [topicKey],
    onSuccess: (reply) => storeReply(queryClient, reply),
    // The topic may have been locked, or another verse may have changed the letter.
    onError: () => invalidateQueries(queryClient, [topicKey]),
  });
}

export function useUpdateReply({ id, topicId }: Reply): Mutation<Reply, Schemas['ReplyEdit']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: Schemas['ReplyEdit']) =>
      api.request('put', '/replies/{id}', { params: { path: { id } }, body }),
    invalidates: getThreadKeys(topicId),
  });
}

export function useDeleteReply({ id, topicId }: Reply): Mutation {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.request('delete', '/replies/{id}', { params: { path: { id } } }),
    invalidates: getThreadKeys(topicId),
    onError: showErrorToast,
  });
}

export function useSetReplyUpvote({ id, topicId }: Reply): Mutation<Reply, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  const options = { params: { path: { id } } };
  return useOptimisticMutation({
    mutationFn: (isUpvoted: boolean) =>
      isUpvoted
        ? api.request('put', '/replies/{id}/upvote', options)
        : api.request('delete', '/replies/{id}/upvote', options),
    getUpdates: (isUpvoted) => [
      createListItemUpdate<Reply>(getRepliesKey(topicId), id, (reply) => ({
        ...reply,
        isUpvoted,
        upvotes: reply.upvotes + Number(isUpvoted) - Number(reply.isUpvoted),
      })),
    ],
    onSuccess: (reply) => storeReply(queryClient, reply),
    onError: showErrorToast,
  });
}
