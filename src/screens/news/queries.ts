import type { UseQueryResult } from '@tanstack/react-query';
import { showErrorToast } from '../../components/form/showErrors';
import { getThreadQueryKeys } from '../../components/thread/queries';
import { useApi } from '../../services/api/ApiProvider';
import { useApiMutation, useCreateMutation, type Mutation } from '../../services/api/mutations';
import { getQueryKey, type QuerySelector } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';
import { useListedItem } from '../../services/api/useListedItem';
import { useChannelInvalidation } from '../../services/realtime/useChannel';
import type { NewsItem, NewsType } from './news';

type NewsInput = Schemas['NewsInput'];

/** Every query that can show a news item. */
const NEWS_QUERIES: readonly QuerySelector[] = ['/home', '/news', '/news/{id}'];

export function useNewsList(type: NewsType | undefined): CursorList<NewsItem> {
  useChannelInvalidation('feed', { 'news.changed': ['/news'] });
  return useCursorList('/news', { params: { query: { type } } });
}

/** Loads a news item, and keeps it and its thread current. */
export function useNewsItem(id: string): UseQueryResult<NewsItem> {
  useChannelInvalidation(`news:${id}`, {
    'news.changed': [getQueryKey('/news/{id}', { id })],
    'thread.changed': getThreadQueryKeys({ kind: 'news', id }),
  });
  const listedItem = useListedItem<NewsItem>(id, '/news', 'news');
  return useApi().useQuery('get', '/news/{id}', { params: { path: { id } } }, listedItem);
}

export function useCreateNews(): Mutation<NewsItem, NewsInput> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (body: NewsInput, headers) => api.request('post', '/news', { body, headers }),
    invalidates: NEWS_QUERIES,
  });
}

export function useUpdateNews(id: string): Mutation<NewsItem, NewsInput> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: NewsInput) => api.request('put', '/news/{id}', { params: { path: { id } }, body }),
    invalidates: NEWS_QUERIES,
  });
}

export function useDeleteNews(id: string, onSuccess: () => void): Mutation {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.request('delete', '/news/{id}', { params: { path: { id } } }),
    invalidates: NEWS_QUERIES,
    onSuccess,
    onError: showErrorToast,
  });
}
