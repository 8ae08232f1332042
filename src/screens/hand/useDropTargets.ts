import { useRef, type ComponentRef, type RefCallback } from 'react';
import type { View } from 'react-native';
import type { Point } from './types';

type ViewInstance = ComponentRef<typeof View>;

/** A number is the index of a table meld. */
type DropTarget = 'piles' | 'melds' | number;

export interface DropTargets {
  register: (target: DropTarget) => RefCallback<ViewInstance>;
  /** `point` is in window coordinates. */
  containsPoint: (target: DropTarget, point: Point) => boolean;
}

/** The parts of the table on which a card can be dropped. They are measured at the drop, since melds scroll. */
export function useDropTargets(): DropTargets {
  const views = useRef(new Map<DropTarget, ViewInstance | null>());
  return {
    register: (target) => (view) => {
      views.current.set(target, view);
    },
    containsPoint: (target, { x, y }) => {
      const bounds = views.current.get(target)?.getBoundingClientRect();
      return !!bounds && x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
    },
  };
}
