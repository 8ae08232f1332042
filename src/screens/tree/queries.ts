import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { showErrorToast } from '../../components/form/showErrors';
import { useApi } from '../../services/api/ApiProvider';
import type { Api } from '../../services/api/createApi';
import { useApiMutation, type Mutation } from '../../services/api/mutations';
import { getQueryKey } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';
import { useCursorList, type CursorList } from '../../services/api/useCursorList';
import { useSetCurrentUser, type User } from '../../services/session/currentUser';
import type { TreeNode, TreeNodeDetail } from './types';

/** The queries that show the tree's shape or its counts. */
export const TREE_QUERIES = [
  '/tree/nodes',
  '/tree/nodes/{id}',
  '/tree/nodes/{id}/members',
  '/users/{id}',
] as const;

export function useRootNode({ enabled = true } = {}): UseQueryResult<TreeNode | undefined> {
  return useApi().useQuery('get', '/tree/nodes', undefined, { enabled, select: (page) => page.items[0] });
}

async function fetchChildren(api: Api, parentId: string, signal: AbortSignal): Promise<TreeNode[]> {
  const children: TreeNode[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.request('get', '/tree/nodes', { params: { query: { parentId, cursor } }, signal });
    children.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return children;
}

/** Loads every child of each parent, and returns the queries by parent id. */
export function useChildNodes(
  parentIds: readonly string[],
): Map<string, UseQueryResult<TreeNode[]> | undefined> {
  const api = useApi();
  const queries = useQueries({
    queries: parentIds.map((parentId) => ({
      queryKey: [...getQueryKey('/tree/nodes'), { parentId }],
      queryFn: ({ signal }: { signal: AbortSignal }) => fetchChildren(api, parentId, signal),
    })),
  });
  return new Map(parentIds.map((parentId, index) => [parentId, queries[index]]));
}

/** Requests nothing without a `nodeId`. */
export function useNodeDetail(nodeId: string | null | undefined): UseQueryResult<TreeNodeDetail> {
  return useApi().useQuery(
    'get',
    '/tree/nodes/{id}',
    { params: { path: { id: nodeId ?? '' } } },
    { enabled: !!nodeId },
  );
}

export function useNodeMembers(nodeId: string): CursorList<Schemas['ListedMember']> {
  return useCursorList('/tree/nodes/{id}/members', { params: { path: { id: nodeId } } });
}

export function useUnlink(): Mutation {
  const api = useApi();
  return useApiMutation({
    mutationFn: () => api.request('delete', '/me/tree-link'),
    invalidates: ['/me', ...TREE_QUERIES],
    onError: showErrorToast,
  });
}

export function useSetShowInTree(): Mutation<User, boolean> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (showInTree: boolean) => api.request('patch', '/me', { body: { showInTree } }),
    onSuccess: useSetCurrentUser(),
    invalidates: TREE_QUERIES,
    onError: showErrorToast,
  });
}
