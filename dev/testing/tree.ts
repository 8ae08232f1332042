import type { Schemas } from '../../src/services/api/types';
import { createPage } from './fakeServer';
import type { Routes } from './fakeServer';

type TreeNode = Schemas['TreeNode'];

function createNode(id: string, parentId: string | null, name: string, level: TreeNode['level']): TreeNode {
  return { id, parentId, name, level, memberCount: 0, hasChildren: level !== 'family' };
}

/** From the root to a family. */
export const TREE_LINE = [
  createNode('root', null, 'بني سالم', 'tribe'),
  createNode('branch', 'root', 'آل راشد', 'branch'),
  createNode('subclan', 'branch', 'آل حمدان', 'subclan'),
  createNode('family', 'subclan', 'الناصر', 'family'),
];

/** Serves TREE_LINE. `detail` overrides the fields of each node's detail. */
export function createTreeRoutes(detail: Partial<Schemas['TreeNodeDetail']> = {}): Routes {
  const detailRoutes = TREE_LINE.map((node, depth) => [
    `GET /tree/nodes/${node.id}`,
    {
      node,
      ancestors: TREE_LINE.slice(0, depth),
      visibleMemberCount: 0,
      pendingLinkRequestId: null,
      ...detail,
    },
  ]);
  return {
    'GET /tree/nodes': ({ query }) =>
      createPage(TREE_LINE.filter((node) => node.parentId === (query.parentId ?? null))),
    'GET /tree/nodes/{id}/members': createPage([]),
    ...Object.fromEntries(detailRoutes),
  };
}
