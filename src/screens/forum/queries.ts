import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showErrorToast } from '../../components/form/showErrors';
import { useApi } from '../../services/api/ApiProvider';
import {
  applyCacheUpdates,
  createListItemUpdate,
  createQueryUpdate,
  type CacheUpdate,
} from '../../services/api/cacheUpdates';
import {
  useApiMutation,
  useCreateMutation,
  useOptimisticMutation,
  type Mutation,
} from '../../services/api/mutations';
import { getQueryKey, invalidateQueries, type QuerySelector } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';
import { useListedItem } from '../../services/api/useListedItem';
import { useChannelInvalidation } from '../../services/realtime/useChannel';
import type { Topic, TopicKind } from './topic';

const TOPIC_LISTS: readonly QuerySelector[] = ['/home', '/topics', '/users/{id}/topics'];

/** Describes a change to every cached copy of a topic. */
function createTopicUpdates(id: string, updateTopic: (topic: Topic) => Topic): CacheUpdate[] {
  return [
    createQueryUpdate(getQueryKey('/topics/{id}', { id }), updateTopic),
    ...createListedTopicUpdates(id, updateTopic),
  ];
}

function createListedTopicUpdates(id: string, updateTopic: (topic: Topic) => Topic): CacheUpdate[] {
  return [
    createListItemUpdate('/topics', id, updateTopic),
    createListItemUpdate('/users/{id}/topics', id, updateTopic),
    createQueryUpdate<Schemas['Home']>('/home', (home) => ({
      ...home,
      topics: home.topics.map((topic) => (topic.id === id ? updateTopic(topic) : topic)),
    })),
  ];
}

/** Returns a function that caches a changed topic in place, so that no list is reordered under the reader. */
function useStoreTopic(): (topic: Topic) => void {
  const queryClient = useQueryClient();
  return (topic) => {
    applyCacheUpdates(
      queryClient,
      createTopicUpdates(topic.id, () => topic),
    );
  };
}

export function useTopics(sort: Schemas['TopicSort'], kind: TopicKind | undefined): CursorList<Topic> {
  useChannelInvalidation('feed', { 'topic.changed': ['/topics'] });
  return useCursorList('/topics', { params: { query: { sort, kind } } });
}

export function useMemberTopics(userId: string): CursorList<Topic> {
  return useCursorList('/users/{id}/topics', { params: { path: { id: userId } } });
}

/** Loads a topic, keeps it current, and copies each version of it to the lists. */
export function useTopic(id: string): UseQueryResult<Topic> {
  const queryClient = useQueryClient();
  useChannelInvalidation(`topic:${id}`, { 'topic.changed': [getQueryKey('/topics/{id}', { id })] });
  const listedItem = useListedItem<Topic>(id, '/topics', 'topics');
  const query = useApi().useQuery('get', '/topics/{id}', { params: { path: { id } } }, listedItem);
  const fetchedTopic = query.isFetchedAfterMount ? query.data : undefined;
  useEffect(() => {
    if (fetchedTopic) {
      applyCacheUpdates(
        queryClient,
        createListedTopicUpdates(fetchedTopic.id, () => fetchedTopic),
      );
    }
  }, [queryClient, fetchedTopic]);
  return query;
}

export function useCreateTopic(): Mutation<Topic, Schemas['TopicInput']> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (body: Schemas['TopicInput'], headers) => api.request('post', '/topics', { body, headers }),
    invalidates: TOPIC_LISTS,
  });
}

export function useUpdateTopic(id: string): Mutation<Topic, Schemas['TopicEdit']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: Schemas['TopicEdit']) =>
      api.request('put', '/topics/{id}', { params: { path: { id } }, body }),
    onSuccess: useStoreTopic(),
  });
}

export function useDeleteTopic(id: string, onSuccess: () => void): Mutation {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.request('delete', '/topics/{id}', { params: { path: { id } } }),
    invalidates: TOPIC_LISTS,
    onSuccess,
    onError: showErrorToast,
  });
}

export function useModerateTopic(id: string): Mutation<Topic, Schemas['TopicModeration']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: Schemas['TopicModeration']) =>
      api.request('patch', '/admin/topics/{id}', { params: { path: { id } }, body }),
    invalidates: ['/topics'],
    onSuccess: useStoreTopic(),
    onError: showErrorToast,
  });
}

export function useSetTopicUpvote(id: string): Mutation<Topic, boolean> {
  const api = useApi();
  const options = { params: { path: { id } } };
  return useOptimisticMutation({
    mutationFn: (isUpvoted: boolean) =>
      isUpvoted
        ? api.request('put', '/topics/{id}/upvote', options)
        : api.request('delete', '/topics/{id}/upvote', options),
    getUpdates: (isUpvoted) =>
      createTopicUpdates(id, (topic) => ({
        ...topic,
        isUpvoted,
        score: topic.score + Number(isUpvoted) - Number(topic.isUpvoted),
      })),
    onSuccess: useStoreTopic(),
    onError: showErrorToast,
  });
}

/** A refusal means that the cached poll is stale, so it is fetched again, with its results if it has closed. */
export function useCastVote(id: string): Mutation<Topic, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCreateMutation({
    mutationFn: (optionId: string, headers) =>
      api.request('post', '/topics/{id}/votes', { params: { path: { id } }, body: { optionId }, headers }),
    onSuccess: useStoreTopic(),
    onError: (error) => {
      showErrorToast(error);
      invalidateQueries(queryClient, [getQueryKey('/topics/{id}', { id }), ...TOPIC_LISTS]);
    },
  });
}

export function useGuessRiddle(id: string): Mutation<Topic, Schemas['RiddleGuessInput']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: Schemas['RiddleGuessInput']) =>
      api.request('post', '/topics/{id}/guesses', { params: { path: { id } }, body }),
    onSuccess: useStoreTopic(),
  });
}

/** The variable is the reply to accept, or null to accept none. */
export function useSetAcceptedReply(id: string): Mutation<Topic, string | null> {
  const api = useApi();
  const params = { path: { id } };
  return useApiMutation({
    mutationFn: (replyId: string | null) =>
      replyId === null
        ? api.request('delete', '/topics/{id}/accepted-reply', { params })
        : api.request('put', '/topics/{id}/accepted-reply', { params, body: { id: replyId } }),
    onSuccess: useStoreTopic(),
    onError: showErrorToast,
  });
}
