import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { TreeRow } from './treeRows';
import { useEffectEvent, type RefObject } from 'react';

interface SelectionScroll {
  listRef: RefObject<FlashListRef<TreeRow> | null>;
  /** Call it when the list has loaded or changed its size. */
  revealSelection: () => void;
}

/** Scrolls to the selected node when it first has a row, unless that row is fully visible. */
export function useSelectionScroll(
  rows: readonly TreeRow[],
  selectedId: string | undefined,
): SelectionScroll {
  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const index = rows.findIndex((row) => row.type === 'node' && row.node.id === selectedId);
  const hasRow = index >= 0;

  const revealSelection = (): void => {
    const list = listRef.current;
    if (!list || !hasRow) {
      return;
    }
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index >= endIndex) {
      list.scrollToIndex({ index, viewPosition: 0.6 });
    }
  };

  // The index is no dependency: expanding a node above the selection must not scroll back to it.
  const onSelectionListed = useEffectEvent(revealSelection);
  useEffect(() => onSelectionListed(), [selectedId, hasRow]);
  return { listRef, revealSelection };
}
