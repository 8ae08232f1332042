import type { QueryKey } from '@tanstack/react-query';
import { useApi } from '../../services/api/ApiProvider';
import { useApiMutation, useCreateMutation, type Mutation } from '../../services/api/mutations';
import { getQueryKey } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';
import { showErrorToast } from '../form/showErrors';

export type ThreadMessage = Schemas['ThreadMessage'];

/** What a thread belongs to. */
export interface ThreadSubject {
  kind: 'occasion' | 'news';
  id: string;
}

const ROUTES = {
  occasion: { messages: '/occasions/{id}/congratulations', subject: '/occasions/{id}' },
  news: { messages: '/news/{id}/condolences', subject: '/news/{id}' },
} as const;

/** Returns the keys of the messages and of the subject, which holds their count. */
export function getThreadQueryKeys({ kind, id }: ThreadSubject): QueryKey[] {
  return [getQueryKey(ROUTES[kind].messages, { id }), getQueryKey(ROUTES[kind].subject, { id })];
}

export function useThreadMessages({ kind, id }: ThreadSubject): CursorList<ThreadMessage> {
  return useCursorList(ROUTES[kind].messages, { params: { path: { id } } });
}

export function useSendThreadMessage(subject: ThreadSubject): Mutation<ThreadMessage, string> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (text: string, headers) =>
      api.request('post', ROUTES[subject.kind].messages, {
        params: { path: { id: subject.id } },
        body: { text },
        headers,
      }),
    invalidates: getThreadQueryKeys(subject),
  });
}

export function useDeleteThreadMessage(subject: ThreadSubject): Mutation<void, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (id: string) => api.request('delete', '/thread-messages/{id}', { params: { path: { id } } }),
    invalidates: getThreadQueryKeys(subject),
    onError: showErrorToast,
  });
}
