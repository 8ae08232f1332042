import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/form/showErrors';
import { useDeleteAction } from '../../components/form/useDeleteAction';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { showToast } from '../../components/ui/overlays';
import { useApi } from '../../services/api/ApiProvider';
import {
  applyCacheUpdates,
  createListItemUpdate,
  createListUpdate,
  createQueryUpdate,
  type CacheUpdate,
} from '../../services/api/cacheUpdates';
import { useApiMutation, useOptimisticMutation, type Mutation } from '../../services/api/mutations';
import { getQueryKey, type QuerySelector } from '../../services/api/queryKeys';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';
import { useListedItem } from '../../services/api/useListedItem';
import { logError } from '../../utils/logError';
import type { Clip, StoryGroup } from './types';

/** The lists that a published or removed clip changes. */
export const CLIP_LISTS: readonly QuerySelector[] = ['/reels', '/stories', '/home'];

export function useReels(filter: { authorId?: string; following?: boolean }): CursorList<Clip> {
  return useCursorList('/reels', { params: { query: filter } });
}

export function useClip(clipId: string): UseQueryResult<Clip> {
  const listedClip = useListedItem<Clip>(clipId, '/reels', 'reels');
  return useApi().useQuery('get', '/clips/{id}', { params: { path: { id: clipId } } }, listedClip);
}

/** Describes a change to one clip in every query that holds it. */
export function createClipUpdates(clipId: string, change: Partial<Clip>): CacheUpdate[] {
  const updateClip = (clip: Clip): Clip => (clip.id === clipId ? { ...clip, ...change } : clip);
  return [
    createListItemUpdate('/reels', clipId, updateClip),
    createListUpdate<StoryGroup>('/stories', (groups) =>
      groups.map((group) => ({ ...group, stories: group.stories.map(updateClip) })),
    ),
    createQueryUpdate(getQueryKey('/clips/{id}', { id: clipId }), updateClip),
  ];
}

export function useSetLiked(reel: Clip): Mutation<void, boolean> {
  const api = useApi();
  return useOptimisticMutation({
    getUpdates: (isLiked: boolean) =>
      createClipUpdates(reel.id, { isLiked, likeCount: Math.max(0, reel.likeCount + (isLiked ? 1 : -1)) }),
    mutationFn: (isLiked) =>
      api.request(isLiked ? 'put' : 'delete', '/reels/{id}/like', { params: { path: { id: reel.id } } }),
    onError: showErrorToast,
  });
}

/** Records that the member is watching `clip`. A failure only leaves the clip unseen. */
export function useRecordView(clip: Clip): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const recordView = useEffectEvent((clipId: string) => {
    if (!clip.isViewed) {
      api
        .request('put', '/clips/{id}/view', { params: { path: { id: clipId } } })
        .then(() => applyCacheUpdates(queryClient, createClipUpdates(clipId, { isViewed: true })))
        .catch((error) => logError(`recording a view of clip ${clipId}`, error));
    }
  });
  useEffect(() => recordView(clip.id), [clip.id]);
}

export function useDeleteClipAction(clip: Clip): SheetAction {
  const { t } = useTranslation('reels');
  const api = useApi();
  const deleteClip = useApiMutation({
    mutationFn: () => api.request('delete', '/clips/{id}', { params: { path: { id: clip.id } } }),
    invalidates: [...CLIP_LISTS, '/clips/{id}'],
    onSuccess: () => showToast(t(`${clip.kind}.deleted`)),
    onError: showErrorToast,
  });
  return useDeleteAction({
    label: t(`${clip.kind}.delete`),
    title: t(`${clip.kind}.deleteTitle`),
    message: t('deleteMessage'),
    onConfirm: deleteClip.mutate,
  });
}
