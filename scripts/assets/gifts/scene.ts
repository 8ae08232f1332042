import type { Contour, Point } from './contours';

/** Values by time in seconds. Each segment eases in and out. */
export type Track<Value> = [seconds: number, value: Value][];

/** Scale and opacity are percentages, and rotation is in degrees. */
export interface Motion {
  pivot?: Point;
  offset?: Track<Point>;
  scale?: Track<number | Point>;
  rotation?: Track<number>;
  opacity?: Track<number>;
  easing?: 'linear' | 'out';
}

export interface GradientStop {
  offset: number;
  color: string;
  opacity: number;
}

/** Coordinates are fractions of the shape's bounds. */
export interface Gradient {
  isRadial: boolean;
  start: Point;
  end: Point;
  stops: GradientStop[];
}

export interface Shape {
  contours: Contour[];
  fill?: string | Gradient;
  fillOpacity?: number;
  stroke?: string | Gradient;
  strokeWidth?: number;
  dashes?: number[];
  /** The visible range of the stroke, as percentages of its length. */
  trim?: { start: Track<number>; end: Track<number> };
}

export interface Group {
  id?: string;
  motion?: Motion;
  /** Ordered back to front. */
  children: SceneNode[];
}

export type SceneNode = Group | Shape;

export function isGroup(node: SceneNode): node is Group {
  return 'children' in node;
}

export function applyMotion(motion: Motion, ...children: SceneNode[]): Group {
  return { motion, children };
}

/** One motion for a named group, or a function that returns the motion of each of its members. */
export type PartMotion = Motion | ((index: number, member: SceneNode) => Motion);

/** A group that holds a single shape is split into that shape's contours. */
function listMembers({ children }: Group): SceneNode[] {
  const [first] = children;
  if (children.length > 1 || isGroup(first)) {
    return children;
  }
  return first.contours.map((contour) => ({ ...first, contours: [contour] }));
}

/** Returns node with parts applied to its named groups. A pivot is in the coordinates of the moved node's parent. */
export function animateParts(node: SceneNode, parts: Record<string, PartMotion | undefined>): SceneNode {
  if (!isGroup(node)) {
    return node;
  }
  const group: Group = { ...node, children: node.children.map((child) => animateParts(child, parts)) };
  const motion = group.id === undefined ? undefined : parts[group.id];
  if (typeof motion === 'function') {
    return {
      ...group,
      children: listMembers(group).map((member, index) => applyMotion(motion(index, member), member)),
    };
  }
  return motion ? applyMotion(motion, group) : group;
}

export function listContours(node: SceneNode): Contour[] {
  return isGroup(node) ? node.children.flatMap(listContours) : node.contours;
}
