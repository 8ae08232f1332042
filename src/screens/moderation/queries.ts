import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form/showErrors';
import { showToast } from '../../components/ui/overlays';
import { useApi } from '../../services/api/ApiProvider';
import { createListUpdate } from '../../services/api/cacheUpdates';
import type { Api } from '../../services/api/createApi';
import { useApiMutation, useCreateMutation, useOptimisticMutation } from '../../services/api/mutations';
import type { Mutation } from '../../services/api/mutations';
import { NOT_PERSISTED } from '../../services/api/queryCache';
import type { Schemas } from '../../services/api/types';
import { useCursorList } from '../../services/api/useCursorList';
import type { CursorList } from '../../services/api/useCursorList';
import { useChannelInvalidation } from '../../services/realtime/useChannel';
import { useCurrentUser } from '../../services/session/currentUser';

export type Report = Schemas['Report'];
export type ManagedMember = Schemas['ManagedMember'];
export type BlockedWord = Schemas['BlockedWord'];
export type MemberFilter = 'pending' | 'banned' | 'admins';
export type MemberAction = 'admit' | 'refuse' | 'ban' | 'unban' | 'appoint' | 'demote';

export function useOpenReports(): CursorList<Report> {
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'queues.changed': ['/admin/reports'] });
  return useCursorList('/admin/reports');
}

export function useResolveReport(id: string): Mutation<void, 'uphold' | 'dismiss'> {
  const { t } = useTranslation('moderation');
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (decision: 'uphold' | 'dismiss') =>
      api.request('post', `/admin/reports/{id}/${decision}`, { params: { path: { id } } }),
    onSuccess: (_data, decision) => {
      showToast(t(decision === 'uphold' ? 'reports.upheld' : 'reports.dismissed'));
      // The removed content can be in the cache of any feature.
      queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });
}

export function useManagedMembers(
  filter: MemberFilter | undefined,
  searchText: string,
): CursorList<ManagedMember> {
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'queues.changed': ['/admin/members'] });
  return useCursorList(
    '/admin/members',
    { params: { query: { filter, q: searchText || undefined } } },
    // A search text can be a phone number, which would be stored with the query's key.
    { meta: searchText === '' ? undefined : NOT_PERSISTED },
  );
}

function requestMemberAction(api: Api, id: string, action: MemberAction): Promise<void> {
  const params = { path: { id } };
  switch (action) {
    case 'admit':
      return api.request('post', '/admin/members/{id}/admit', { params });
    case 'refuse':
    case 'ban':
      return api.request('put', '/admin/members/{id}/ban', { params });
    case 'unban':
      return api.request('delete', '/admin/members/{id}/ban', { params });
    case 'appoint':
      return api.request('put', '/admin/members/{id}/role', { params, body: { role: 'admin' } });
    case 'demote':
      return api.request('put', '/admin/members/{id}/role', { params, body: { role: 'member' } });
  }
}

export function useMemberMutation(memberId: string): Mutation<void, MemberAction> {
  const { t } = useTranslation('moderation');
  const api = useApi();
  return useApiMutation({
    mutationFn: (action: MemberAction) => requestMemberAction(api, memberId, action),
    invalidates: ['/admin/members', '/admin/queues', '/me'],
    onSuccess: (_data, action) => showToast(t(`members.${action}.done`)),
    onError: showErrorToast,
  });
}

export function useAddBlockedWord(): Mutation<BlockedWord, Schemas['BlockedWordInput']> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (body: Schemas['BlockedWordInput'], headers) =>
      api.request('post', '/admin/blocked-words', { body, headers }),
    invalidates: ['/admin/blocked-words'],
  });
}

export function useDeleteBlockedWord(): Mutation<void, string> {
  const api = useApi();
  return useOptimisticMutation({
    mutationFn: (id: string) =>
      api.request('delete', '/admin/blocked-words/{id}', { params: { path: { id } } }),
    getUpdates: (id) => [
      createListUpdate<BlockedWord>('/admin/blocked-words', (words) =>
        words.filter((word) => word.id !== id),
      ),
    ],
    onError: showErrorToast,
  });
}

export function useUpdateTribe(): Mutation<Schemas['Tribe'], Schemas['TribeUpdate']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: Schemas['TribeUpdate']) => api.request('put', '/admin/tribe', { body }),
    invalidates: ['/tribe'],
  });
}
