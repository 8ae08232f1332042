import type { TreeLevel, TreeNode } from './types';

export interface RowPosition {
  /** One entry for each level below the root: whether a later sibling follows at that level. */
  hasNextSiblings: readonly boolean[];
}

export interface NodeRow extends RowPosition {
  type: 'node';
  key: string;
  node: TreeNode;
  isExpandable: boolean;
  isExpanded: boolean;
  isOnOwnLine: boolean;
}

/** Stands for the children of `parentId` while they are loading or failed to load. */
export interface PendingRow extends RowPosition {
  type: 'pending';
  key: string;
  parentId: string;
}

export type TreeRow = NodeRow | PendingRow;

interface TreeState {
  root: TreeNode;
  childrenByParentId: ReadonlyMap<string, readonly TreeNode[] | undefined>;
  expandedIds: ReadonlySet<string>;
  ownLineIds: ReadonlySet<string>;
  /** Nodes of this level cannot be expanded. */
  deepestLevel?: TreeLevel;
}

/** Flattens the expanded part of the tree for a virtualised list, with the member's own line first. */
export function buildTreeRows({
  root,
  childrenByParentId,
  expandedIds,
  ownLineIds,
  deepestLevel,
}: TreeState): TreeRow[] {
  const rows: TreeRow[] = [];

  function appendSubtree(node: TreeNode, hasNextSiblings: readonly boolean[]): void {
    const isExpandable = node.hasChildren && node.level !== deepestLevel;
    const isExpanded = isExpandable && expandedIds.has(node.id);
    rows.push({
      type: 'node',
      key: `${node.parentId}:${node.id}`,
      node,
      hasNextSiblings,
      isExpandable,
      isExpanded,
      isOnOwnLine: ownLineIds.has(node.id),
    });
    if (!isExpanded) {
      return;
    }
    const children = childrenByParentId.get(node.id);
    if (children === undefined) {
      rows.push({
        type: 'pending',
        key: `pending:${node.id}`,
        parentId: node.id,
        hasNextSiblings: [...hasNextSiblings, false],
      });
      return;
    }
    const orderedChildren = [
      ...children.filter((child) => ownLineIds.has(child.id)),
      ...children.filter((child) => !ownLineIds.has(child.id)),
    ];
    orderedChildren.forEach((child, index) => {
      appendSubtree(child, [...hasNextSiblings, index < children.length - 1]);
    });
  }

  appendSubtree(root, []);
  return rows;
}
