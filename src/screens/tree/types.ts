import type { Schemas } from '../../services/api/types';

export type TreeLevel = Schemas['TreeLevel'];
export type TreeNode = Schemas['TreeNode'];
export type TreeNodeDetail = Schemas['TreeNodeDetail'];
export type TreePathNode = Schemas['TreePathNode'];
export type TreeRequest = Schemas['TreeRequest'];
export type TreeImportResult = Schemas['TreeImportResult'];

export const CHILD_LEVELS = ['branch', 'subclan', 'family'] as const;
export const TREE_LEVELS: readonly TreeLevel[] = ['tribe', ...CHILD_LEVELS];

/** Returns undefined for a family. */
export function getChildLevel(level: TreeLevel): (typeof CHILD_LEVELS)[number] | undefined {
  return CHILD_LEVELS[TREE_LEVELS.indexOf(level)];
}
