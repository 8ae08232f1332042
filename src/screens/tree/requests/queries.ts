import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../../components/form/showErrors';
import { askConfirmation, showToast } from '../../../components/ui/overlays';
import { useApi } from '../../../services/api/ApiProvider';
import { useApiMutation, useCreateMutation, type Mutation } from '../../../services/api/mutations';
import type { Schemas } from '../../../services/api/types';
import { useCursorList, type CursorList } from '../../../services/api/useCursorList';
import { useChannelInvalidation } from '../../../services/realtime/useChannel';
import { useCurrentUser } from '../../../services/session/currentUser';
import { TREE_QUERIES } from '../queries';
import type { TreeRequest } from '../types';

const OWN_REQUEST_QUERIES = ['/me/tree-requests', '/tree/nodes/{id}'] as const;
const REVIEW_QUERIES = [
  '/admin/tree/requests',
  '/admin/queues',
  '/me/tree-requests',
  ...TREE_QUERIES,
] as const;

/** Takes the id of the node to be linked to. */
export function useRequestLink(): Mutation<TreeRequest, string> {
  const { t } = useTranslation('tree');
  const api = useApi();
  return useCreateMutation({
    mutationFn: (nodeId: string, headers) =>
      api.request('post', '/tree/link-requests', { body: { nodeId }, headers }),
    invalidates: OWN_REQUEST_QUERIES,
    onSuccess: () => showToast(t('link.sent')),
    onError: showErrorToast,
  });
}

/** Returns a function that asks for confirmation and withdraws a request. */
export function useWithdrawRequest(): (requestId: string) => Promise<void> {
  const { t } = useTranslation('tree');
  const api = useApi();
  const withdraw = useApiMutation({
    mutationFn: (id: string) => api.request('delete', '/tree/requests/{id}', { params: { path: { id } } }),
    invalidates: OWN_REQUEST_QUERIES,
    onError: showErrorToast,
  });
  return async (requestId) => {
    const isConfirmed = await askConfirmation({
      icon: 'undo',
      title: t('requests.withdrawTitle'),
      confirmLabel: t('requests.confirmWithdrawal'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdraw.mutate(requestId);
    }
  };
}

export function useMyRequests(): CursorList<TreeRequest> {
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'notification.created': ['/me/tree-requests'] });
  return useCursorList('/me/tree-requests');
}

export function usePendingRequests(): CursorList<TreeRequest> {
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'queues.changed': ['/admin/tree/requests'] });
  return useCursorList('/admin/tree/requests');
}

export function useApproveRequest(id: string): Mutation {
  const { t } = useTranslation('tree');
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.request('post', '/admin/tree/requests/{id}/approve', { params: { path: { id } } }),
    invalidates: REVIEW_QUERIES,
    onSuccess: () => showToast(t('review.approved')),
    onError: showErrorToast,
  });
}

export function useRejectRequest(
  id: string,
  onSuccess: () => void,
): Mutation<void, Schemas['TreeRequestRejection']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: Schemas['TreeRequestRejection']) =>
      api.request('post', '/admin/tree/requests/{id}/reject', { params: { path: { id } }, body }),
    invalidates: REVIEW_QUERIES,
    onSuccess,
  });
}
