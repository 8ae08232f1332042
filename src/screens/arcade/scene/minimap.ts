'worklet';

import { ARENA_SIZE, PLAYER_INDEX, type Arena, type Point } from '../engine/arena';
import type { Camera } from './camera';
import { drawCircle, drawRectangle } from './shapes';

export const MINIMAP_SIZE = 72;

/** SVG path data by layer. */
export type Minimap = Record<'view' | 'bots' | 'player', string>;

function scalePoint({ x, y }: Point): Point {
  return { x: (x / ARENA_SIZE) * MINIMAP_SIZE, y: (y / ARENA_SIZE) * MINIMAP_SIZE };
}

export function drawMinimap(arena: Arena, camera: Camera): Minimap {
  const centre = scalePoint(camera);
  const extent = scalePoint({ x: camera.width / camera.zoom / 2, y: camera.height / camera.zoom / 2 });
  const bots = arena.actors.filter((actor, index) => index !== PLAYER_INDEX && !actor.elimination);
  return {
    view: drawRectangle(
      { x: centre.x - extent.x, y: centre.y - extent.y },
      { x: centre.x + extent.x, y: centre.y + extent.y },
    ),
    bots: bots.map((bot) => drawCircle(scalePoint(bot), 2)).join(''),
    player: drawCircle(centre, 3),
  };
}
