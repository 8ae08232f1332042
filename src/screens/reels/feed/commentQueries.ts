import { showErrorToast } from '../../../components/form/showErrors';
import { useApi } from '../../../services/api/ApiProvider';
import { useApiMutation, useCreateMutation, type Mutation } from '../../../services/api/mutations';
import { NOT_PERSISTED } from '../../../services/api/queryCache';
import { getQueryKey } from '../../../services/api/queryKeys';
import { useCursorList, type CursorList } from '../../../services/api/useCursorList';
import type { ReelComment } from '../types';

/** Not persisted: every reel that is swiped past would push a more useful query out of the offline cache. */
export function useComments(reelId: string): CursorList<ReelComment> {
  return useCursorList('/reels/{id}/comments', { params: { path: { id: reelId } } }, { meta: NOT_PERSISTED });
}

export function useCreateComment(reelId: string): Mutation<ReelComment, string> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (text: string, headers) =>
      api.request('post', '/reels/{id}/comments', {
        params: { path: { id: reelId } },
        body: { text },
        headers,
      }),
    invalidates: [getQueryKey('/reels/{id}/comments', { id: reelId })],
  });
}

export function useDeleteComment(reelId: string): Mutation<void, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (commentId: string) =>
      api.request('delete', '/reel-comments/{id}', { params: { path: { id: commentId } } }),
    invalidates: [getQueryKey('/reels/{id}/comments', { id: reelId })],
    onError: showErrorToast,
  });
}
