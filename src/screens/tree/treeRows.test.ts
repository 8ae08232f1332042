import { buildTreeRows } from './treeRows';
import type { TreeRow } from './treeRows';
import type { TreeNode } from './types';

function createNode(id: string, hasChildren = false): TreeNode {
  return { id, parentId: null, name: id, level: 'branch', memberCount: 0, hasChildren };
}

function buildRows(expandedIds: string[], ownLineIds: string[] = []): TreeRow[] {
  return buildTreeRows({
    root: createNode('root', true),
    childrenByParentId: new Map([
      ['root', [createNode('a', true), createNode('b', true)]],
      ['a', [createNode('a1'), createNode('a2')]],
    ]),
    expandedIds: new Set(expandedIds),
    ownLineIds: new Set(ownLineIds),
  });
}

function getLabels(rows: TreeRow[]): string[] {
  return rows.map((row) => (row.type === 'node' ? row.node.id : row.key));
}

test('lists expanded nodes depth first', () => {
  expect(getLabels(buildRows(['root', 'a']))).toEqual(['root', 'a', 'a1', 'a2', 'b']);
});

test('hides the descendants of a collapsed node', () => {
  expect(getLabels(buildRows(['a']))).toEqual(['root']);
});

test('puts the own line before its siblings', () => {
  expect(getLabels(buildRows(['root'], ['root', 'b']))).toEqual(['root', 'b', 'a']);
});

test('adds a pending row for children that are not loaded', () => {
  expect(getLabels(buildRows(['root', 'b']))).toEqual(['root', 'a', 'b', 'pending:b']);
});

test('records the levels at which a connector continues', () => {
  const rows = buildRows(['root', 'a']);

  expect(rows.map((row) => row.hasNextSiblings)).toEqual([[], [true], [true, true], [true, false], [false]]);
});
