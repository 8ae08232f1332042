'worklet';
// The state and rules that both games share. The directive above makes every function a worklet.
// Worklets are not hoisted, so each function is declared before its callers.

export const STEPS_PER_SECOND = 60;
/** Limits how fast a score rises. The server's maxPointsPerSecond is derived from it. */
export const MAX_POINTS_PER_STEP = 4;
export const ARENA_SIZE = 1800;
export const PLAYER_INDEX = 0;
export const FOOD_POINTS = { pellet: 5, date: 15, coffee: 50 } as const;

const INITIAL_BOT_SCORES = [600, 320, 180, 90, 40, 0, 0];
const FOOD_COUNT = 320;
const FOOD_MARGIN = 24;
const SPAWN_MARGIN = 200;
const SPAWN_CANDIDATE_COUNT = 12;
const RESPAWN_DELAY_STEPS = 3 * STEPS_PER_SECOND;
const BOT_DECISION_INTERVAL_STEPS = 6;

export interface Point {
  x: number;
  y: number;
}

export interface Food extends Point {
  kind: keyof typeof FOOD_POINTS;
  /** Renewable food reappears elsewhere when eaten. The food that a snake leaves does not. */
  isRenewable: boolean;
}

export interface Actor extends Point {
  /** Radians, clockwise from the positive x axis. */
  heading: number;
  /** The heading that the actor is turning towards. */
  targetHeading: number;
  score: number;
  /** Points eaten but not yet added to `score`. */
  pendingPoints: number;
  mealCount: number;
  defeatCount: number;
  /** Null while the actor is alive. `winnerIndex` is null if it hit the wall. */
  elimination: { step: number; winnerIndex: number | null } | null;
  /** Snakes only: earlier positions of the head, newest first. */
  trail: Point[];
  /** Snakes only: from 0 to 1. */
  boostEnergy: number;
}

export interface Arena {
  randomState: number;
  stepCount: number;
  food: Food[];
  actors: [Actor, ...Actor[]];
}

export interface PlayerInput {
  /** The joystick's deflection, at most 1 in length. */
  direction: Point;
  isBoosting: boolean;
}

/** Advances `arena` by one step, in place. Its only other input is `input`. */
export type StepArena = (arena: Arena, input: PlayerInput) => void;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getSquaredDistance(from: Point, to: Point): number {
  return (to.x - from.x) * (to.x - from.x) + (to.y - from.y) * (to.y - from.y);
}

export function getHeading(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function offsetPoint(origin: Point, heading: number, distance: number): Point {
  return { x: origin.x + Math.cos(heading) * distance, y: origin.y + Math.sin(heading) * distance };
}

/** Returns a number in [0, 1) from the arena's linear congruential generator. */
export function drawRandom(arena: Arena): number {
  arena.randomState = (arena.randomState * 1664525 + 1013904223) % 2 ** 32;
  return arena.randomState / 2 ** 32;
}

function drawPoint(arena: Arena, margin: number): Point {
  const range = ARENA_SIZE - 2 * margin;
  return { x: margin + drawRandom(arena) * range, y: margin + drawRandom(arena) * range };
}

/** Returns the random candidate that is farthest from its nearest actor. */
function drawSpawnPoint(arena: Arena): Point {
  const candidates = Array.from({ length: SPAWN_CANDIDATE_COUNT }, () => {
    const point = drawPoint(arena, SPAWN_MARGIN);
    return { point, clearance: Math.min(...arena.actors.map((actor) => getSquaredDistance(point, actor))) };
  });
  return candidates.reduce((best, candidate) => (candidate.clearance > best.clearance ? candidate : best))
    .point;
}

export function createActor({ x, y }: Point, heading: number, score: number): Actor {
  return {
    x,
    y,
    heading,
    targetHeading: heading,
    score,
    pendingPoints: 0,
    mealCount: 0,
    defeatCount: 0,
    elimination: null,
    trail: [],
    boostEnergy: 1,
  };
}

function createBot(arena: Arena, score: number): Actor {
  return createActor(drawSpawnPoint(arena), drawRandom(arena) * 2 * Math.PI, score);
}

function getFoodKind(index: number): Food['kind'] {
  if (index % 40 === 0) {
    return 'coffee';
  }
  return index % 7 === 0 ? 'date' : 'pellet';
}

/** `seed` is an integer from 0 to 2^32 - 1. Equal seeds and inputs give equal runs. */
export function createArena(seed: number): Arena {
  const player = createActor({ x: ARENA_SIZE / 2, y: ARENA_SIZE / 2 }, -Math.PI / 2, 0);
  const arena: Arena = { randomState: seed, stepCount: 0, food: [], actors: [player] };
  for (const score of INITIAL_BOT_SCORES) {
    arena.actors.push(createBot(arena, score));
  }
  for (let index = 0; index < FOOD_COUNT; index += 1) {
    const { x, y } = drawPoint(arena, FOOD_MARGIN);
    arena.food.push({ x, y, kind: getFoodKind(index), isRenewable: true });
  }
  return arena;
}

/** Bots decide on different steps, which spreads their cost over frames. */
export function isDecisionDue(arena: Arena, actorIndex: number): boolean {
  return (arena.stepCount + actorIndex) % BOT_DECISION_INTERVAL_STEPS === 0;
}

/** Returns the food with the most points per distance, ignoring any within `minDistance`. */
export function findBestFood(arena: Arena, actor: Actor, minDistance: number): Food | undefined {
  let bestFood: Food | undefined;
  let lowestCost = Infinity;
  for (const food of arena.food) {
    const squaredDistance = getSquaredDistance(actor, food);
    const cost = squaredDistance / FOOD_POINTS[food.kind];
    if (cost < lowestCost && squaredDistance > minDistance * minDistance) {
      bestFood = food;
      lowestCost = cost;
    }
  }
  return bestFood;
}

export function turnActor(actor: Actor, maxRadians: number): void {
  const difference = actor.targetHeading - actor.heading;
  actor.heading += clamp(Math.atan2(Math.sin(difference), Math.cos(difference)), -maxRadians, maxRadians);
}

/** Eats the food within `reach` of the actor, then moves pending points to its score. */
export function feedActor(arena: Arena, actor: Actor, reach: number): void {
  for (const food of arena.food.filter((item) => getSquaredDistance(actor, item) < reach * reach)) {
    actor.pendingPoints += FOOD_POINTS[food.kind];
    actor.mealCount += 1;
    if (food.isRenewable) {
      Object.assign(food, drawPoint(arena, FOOD_MARGIN));
    } else {
      arena.food.splice(arena.food.indexOf(food), 1);
    }
  }
  const points = Math.min(actor.pendingPoints, MAX_POINTS_PER_STEP);
  actor.pendingPoints -= points;
  actor.score += points;
}

export function eliminateActor(arena: Arena, actor: Actor, winner: Actor | null): void {
  actor.elimination = { step: arena.stepCount, winnerIndex: winner && arena.actors.indexOf(winner) };
  if (winner) {
    winner.defeatCount += 1;
  }
}

/** Replaces eliminated bots with ones sized around the player, so that a run stays contested. */
export function respawnBots(arena: Arena): void {
  arena.actors.forEach(({ elimination }, index) => {
    if (index !== PLAYER_INDEX && elimination && arena.stepCount - elimination.step >= RESPAWN_DELAY_STEPS) {
      const maxScore = arena.actors[PLAYER_INDEX].score * 1.5 + 100;
      arena.actors[index] = createBot(arena, Math.floor(drawRandom(arena) * maxScore));
    }
  });
}
