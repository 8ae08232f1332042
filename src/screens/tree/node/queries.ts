import { showErrorToast } from '../../../components/form/showErrors';
import { useApi } from '../../../services/api/ApiProvider';
import { useApiMutation, useCreateMutation, type Mutation } from '../../../services/api/mutations';
import type { Schemas } from '../../../services/api/types';
import { useIsAdmin } from '../../../services/session/currentUser';
import { TREE_QUERIES } from '../queries';

type NodeChange = Schemas['TreeProposalInput'];

/** Applies an admin's change at once, and sends another member's to the admins. */
export function useSaveNodeChange(onSuccess: () => void): Mutation<void, NodeChange> {
  const api = useApi();
  const isAdmin = useIsAdmin();
  return useCreateMutation({
    mutationFn: async (change: NodeChange, headers) => {
      const { nodeId, name, parentId } = change;
      if (!isAdmin) {
        await api.request('post', '/tree/proposals', { body: change, headers });
      } else if (change.kind === 'addition') {
        await api.request('post', '/admin/tree/nodes', { body: { parentId: nodeId, name }, headers });
      } else {
        await api.request('patch', '/admin/tree/nodes/{id}', {
          params: { path: { id: nodeId } },
          body: { name, parentId },
        });
      }
    },
    invalidates: [...TREE_QUERIES, '/me/tree-requests', '/tribe'],
    onSuccess,
  });
}

export function useDeleteNode(nodeId: string, onSuccess: () => void): Mutation {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.request('delete', '/admin/tree/nodes/{id}', { params: { path: { id: nodeId } } }),
    invalidates: ['/tree/nodes'],
    onSuccess,
    onError: showErrorToast,
  });
}
