'worklet';

import { ARENA_SIZE, PLAYER_INDEX, type Actor, type Arena, type Food, type Point } from '../engine/arena';
import { createCamera, isInView, projectPoint, type Camera, type Viewport } from './camera';
import { drawCircle, drawRectangle, formatPoint } from './shapes';

const MAX_FOOD_RADIUS = 24;
const PELLET_LAYERS = ['ivoryFood', 'goldFood', 'mintFood'] as const;

export type LayerName =
  'wall' | 'dates' | (typeof PELLET_LAYERS)[number] | 'tongues' | 'patterns' | 'whites' | 'pupils';

/** SVG path data by layer. Each layer is one element, whatever the number of shapes in it. */
export type Layers = Record<LayerName, string>;

/** Everything that one frame shows, in viewport coordinates. */
export interface Scene {
  camera: Camera;
  layers: Layers;
  /** Indexed like `Arena.actors`. `labelPosition` is null while the actor is out of view. */
  actors: { body: string; labelPosition: Point | null }[];
}

/** What differs between the games' pictures. */
export interface ActorRenderer {
  getRadius: (actor: Actor) => number;
  /** The player's radius beyond which the camera zooms out. */
  fullZoomRadius: number;
  /** Returns the path data of the actor's body, and appends its details to `layers`. */
  drawActor: (actor: Actor, camera: Camera, layers: Layers) => string;
}

function drawFood(food: Food, index: number, camera: Camera, layers: Layers): void {
  const centre = projectPoint(camera, food);
  const moveTo = (x: number, y: number): string => `M${formatPoint({ x: centre.x + x, y: centre.y + y })}`;
  if (food.kind === 'pellet') {
    const radius = (3 + (index % 5) / 2) * Math.sqrt(camera.zoom);
    layers[PELLET_LAYERS[index % PELLET_LAYERS.length] ?? 'ivoryFood'] += drawCircle(centre, radius);
  } else if (food.kind === 'date') {
    layers.dates += `${moveTo(-7, 7)}a10 6.5 -45 1 0 14 -14a10 6.5 -45 1 0 -14 14`;
    layers.goldFood += `${moveTo(5, -8)}l3 -1l1 1l-1 3z`;
  } else {
    // A cup with a band, a saucer and two wisps of steam.
    layers.ivoryFood += `${moveTo(-13, -6)}h26q-2 15 -9 17h-8q-7 -2 -9 -17z`;
    layers.ivoryFood += `${moveTo(-3, -10)}q-4 -4 0 -9q-1 5 0 9m6 0q-4 -4 0 -9q-1 5 0 9`;
    layers.goldFood += `${moveTo(-13, -8)}h26v3h-26zm3 19h20l-3 3h-14z`;
    layers.mintFood += `${moveTo(-9, 1)}l3 -3l3 3l3 -3l3 3l3 -3l3 3l-3 3l-3 -3l-3 3l-3 -3l-3 3z`;
  }
}

/** Returns the area outside the arena, for the even-odd fill rule. */
function drawWall(camera: Camera): string {
  const from = projectPoint(camera, { x: 0, y: 0 });
  const to = projectPoint(camera, { x: ARENA_SIZE, y: ARENA_SIZE });
  if (from.x < 0 && from.y < 0 && to.x > camera.width && to.y > camera.height) {
    return '';
  }
  const outerSize = ARENA_SIZE + camera.width + camera.height;
  return (
    drawRectangle({ x: -outerSize, y: -outerSize }, { x: outerSize, y: outerSize }) + drawRectangle(from, to)
  );
}

export function drawScene(arena: Arena, renderer: ActorRenderer, viewport: Viewport): Scene {
  const player = arena.actors[PLAYER_INDEX];
  const camera = createCamera(viewport, player, renderer.getRadius(player), renderer.fullZoomRadius);
  const layers: Layers = {
    wall: drawWall(camera),
    dates: '',
    ivoryFood: '',
    goldFood: '',
    mintFood: '',
    tongues: '',
    patterns: '',
    whites: '',
    pupils: '',
  };
  arena.food.forEach((food, index) => {
    if (isInView(camera, food, MAX_FOOD_RADIUS / camera.zoom)) {
      drawFood(food, index, camera, layers);
    }
  });
  const actors = arena.actors.map((actor) => {
    if (actor.elimination) {
      return { body: '', labelPosition: null };
    }
    const radius = renderer.getRadius(actor);
    const top = { x: actor.x, y: actor.y - radius };
    return {
      body: renderer.drawActor(actor, camera, layers),
      labelPosition: isInView(camera, top, radius) ? projectPoint(camera, top) : null,
    };
  });
  return { camera, layers, actors };
}
