'worklet';

import {
  ARENA_SIZE,
  clamp,
  eliminateActor,
  feedActor,
  findBestFood,
  getHeading,
  getSquaredDistance,
  isDecisionDue,
  offsetPoint,
  PLAYER_INDEX,
  respawnBots,
  STEPS_PER_SECOND,
  turnActor,
  type Actor,
  type Arena,
  type PlayerInput,
} from './arena';

const MIN_RADIUS = 20;
const MAX_RADIUS = 260;
/** Arena units per step, at MIN_RADIUS. */
const MAX_SPEED = 3.2;
const MAX_TURN_RADIANS = 0.25;
/** A cell eats another only if its radius is this many times larger. */
const MIN_RADIUS_RATIO = 1.1;
/** Bots are slower than the player, who could otherwise never catch a smaller cell. */
const BOT_THROTTLE = 0.72;
/** The gaps between two cells' edges at which a bot reacts. */
const FLEE_GAP = 110;
const CHASE_GAP = 220;
/** From HUNT_START_STEP, this bot chases a smaller player at any distance, so that hiding is not safe. */
const HUNTER_INDEX = 1;
const HUNT_START_STEP = 10 * STEPS_PER_SECOND;

export function getCellRadius(cell: Actor): number {
  return Math.min(MAX_RADIUS, Math.sqrt(MIN_RADIUS * MIN_RADIUS + 2.5 * cell.score));
}

function canEat(cell: Actor, other: Actor): boolean {
  return (
    !cell.elimination && !other.elimination && getCellRadius(cell) >= getCellRadius(other) * MIN_RADIUS_RATIO
  );
}

function getGap(cell: Actor, other: Actor): number {
  return Math.sqrt(getSquaredDistance(cell, other)) - getCellRadius(cell) - getCellRadius(other);
}

function chooseBotHeading(arena: Arena, bot: Actor, botIndex: number): number {
  const nearestFirst = [...arena.actors].sort((first, second) => getGap(bot, first) - getGap(bot, second));
  const predator = nearestFirst.find((other) => canEat(other, bot) && getGap(bot, other) < FLEE_GAP);
  if (predator) {
    return getHeading(predator, bot);
  }
  const player = arena.actors[PLAYER_INDEX];
  if (botIndex === HUNTER_INDEX && arena.stepCount >= HUNT_START_STEP && canEat(bot, player)) {
    return getHeading(bot, player);
  }
  const prey = nearestFirst.find((other) => canEat(bot, other) && getGap(bot, other) < CHASE_GAP);
  const target = prey ?? findBestFood(arena, bot, 0);
  return target ? getHeading(bot, target) : bot.heading;
}

function moveCell(cell: Actor, throttle: number): void {
  turnActor(cell, MAX_TURN_RADIANS);
  const speed = MAX_SPEED * (MIN_RADIUS / getCellRadius(cell)) ** 0.35;
  const { x, y } = offsetPoint(cell, cell.heading, speed * throttle);
  cell.x = clamp(x, MIN_RADIUS, ARENA_SIZE - MIN_RADIUS);
  cell.y = clamp(y, MIN_RADIUS, ARENA_SIZE - MIN_RADIUS);
}

/** A cell eats each smaller cell whose centre it covers, and gains half of that cell's score. */
function eatSmallerCells(arena: Arena, cell: Actor): void {
  const radius = getCellRadius(cell);
  for (const other of arena.actors) {
    if (getSquaredDistance(cell, other) < radius * radius && canEat(cell, other)) {
      cell.pendingPoints += 50 + Math.floor(other.score / 2);
      eliminateActor(arena, other, cell);
    }
  }
}

export function stepCells(arena: Arena, { direction }: PlayerInput): void {
  arena.stepCount += 1;
  const player = arena.actors[PLAYER_INDEX];
  const playerThrottle = Math.min(1, Math.hypot(direction.x, direction.y));
  if (playerThrottle > 0) {
    player.targetHeading = Math.atan2(direction.y, direction.x);
  }
  arena.actors.forEach((cell, index) => {
    if (cell.elimination) {
      return;
    }
    if (cell !== player && isDecisionDue(arena, index)) {
      cell.targetHeading = chooseBotHeading(arena, cell, index);
    }
    moveCell(cell, cell === player ? playerThrottle : BOT_THROTTLE);
    feedActor(arena, cell, getCellRadius(cell) + 4);
    eatSmallerCells(arena, cell);
    if (cell !== player) {
      // Without a ceiling, one bot outgrows every other cell within a minute.
      cell.score = Math.min(cell.score, Math.max(cell.score - 5, player.score * 2 + 1200));
    }
  });
  respawnBots(arena);
}
