'worklet';

import type { Point } from '../engine/arena';

export interface Viewport {
  width: number;
  height: number;
}

/** `x` and `y` are the arena point in the viewport's centre. */
export interface Camera extends Point, Viewport {
  zoom: number;
}

/** Follows `target`, and zooms out as `targetRadius` grows beyond `fullZoomRadius`. */
export function createCamera(
  viewport: Viewport,
  target: Point,
  targetRadius: number,
  fullZoomRadius: number,
): Camera {
  const zoom = Math.min(1, (fullZoomRadius / targetRadius) ** 0.6);
  return { x: target.x, y: target.y, width: viewport.width, height: viewport.height, zoom };
}

/** Converts an arena point to viewport coordinates. */
export function projectPoint(camera: Camera, point: Point): Point {
  return {
    x: (point.x - camera.x) * camera.zoom + camera.width / 2,
    y: (point.y - camera.y) * camera.zoom + camera.height / 2,
  };
}

/** Reports whether a circle around an arena point can overlap the viewport. */
export function isInView(camera: Camera, point: Point, radius: number): boolean {
  return (
    (Math.abs(point.x - camera.x) - radius) * camera.zoom < camera.width / 2 &&
    (Math.abs(point.y - camera.y) - radius) * camera.zoom < camera.height / 2
  );
}
