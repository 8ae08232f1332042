import type { Actor, Arena, PlayerInput, StepArena } from '../../src/screens/arcade/engine/arena';

export const NO_INPUT: PlayerInput = { direction: { x: 0, y: 0 }, isBoosting: false };
export const STEER_RIGHT: PlayerInput = { direction: { x: 1, y: 0 }, isBoosting: false };

/** An arena without food. The first actor is the player. */
export function createEmptyArena(...actors: Arena['actors']): Arena {
  return { randomState: 1, stepCount: 0, food: [], actors };
}

/** Steps `arena` until `stepCount` steps have run or the player is eliminated. Returns the player. */
export function runSteps(stepArena: StepArena, arena: Arena, stepCount: number, input = NO_INPUT): Actor {
  const [player] = arena.actors;
  for (let index = 0; index < stepCount && !player.elimination; index += 1) {
    stepArena(arena, input);
  }
  return player;
}
