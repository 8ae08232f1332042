'worklet';

import {
  ARENA_SIZE,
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
  type Point,
} from './arena';

/** The distance between trail points. A snake advances one point per step, or two while boosting. */
const TRAIL_SPACING = 2.5;
const POINTS_PER_SEGMENT = 4;
const MAX_TURN_RADIANS = 0.07;
const TURN_DIAMETER = (2 * TRAIL_SPACING) / MAX_TURN_RADIANS;
const MAX_SEGMENT_COUNT = 140;
const BOOST_DRAIN_PER_STEP = 1 / (2.5 * STEPS_PER_SECOND);
const BOOST_REFILL_PER_STEP = 1 / (6 * STEPS_PER_SECOND);
const JOYSTICK_DEAD_ZONE = 0.15;
const MAX_FOOD_COUNT = 480;
/** The deviations from a bot's preferred heading that it tries, in radians. */
const DETOURS = [0, 0.7, -0.7, 1.4, -1.4, 2.2, -2.2];
const LOOKAHEAD_DISTANCES = [40, 90];

export function getSnakeRadius(snake: Actor): number {
  return 12 + Math.min(10, Math.sqrt(snake.score) / 7);
}

/** Returns the centres of the body's segments, head first. */
export function getSegments(snake: Actor): Point[] {
  return snake.trail.filter((_, index) => index % POINTS_PER_SEGMENT === 0);
}

function isNearWall({ x, y }: Point, distance: number): boolean {
  return Math.min(x, y, ARENA_SIZE - x, ARENA_SIZE - y) < distance;
}

function isNearBody(snake: Actor, point: Point, distance: number): boolean {
  const reach = distance + getSnakeRadius(snake);
  for (let index = 0; index < snake.trail.length; index += POINTS_PER_SEGMENT) {
    const segment = snake.trail[index];
    if (segment && getSquaredDistance(point, segment) < reach * reach) {
      return true;
    }
  }
  return false;
}

/** Returns another snake whose body is within `distance` of `point`. A snake may cross itself. */
function findObstacle(arena: Arena, snake: Actor, point: Point, distance: number): Actor | undefined {
  return arena.actors.find(
    (other) => other !== snake && !other.elimination && isNearBody(other, point, distance),
  );
}

function chooseBotHeading(arena: Arena, bot: Actor): number {
  // A bot would circle forever around food that is inside its turning circle.
  const food = findBestFood(arena, bot, TURN_DIAMETER / 2);
  const margin = getSnakeRadius(bot) + 10;
  const isClear = (heading: number): boolean =>
    LOOKAHEAD_DISTANCES.every((distance) => {
      const point = offsetPoint(bot, heading, distance);
      return !isNearWall(point, margin) && !findObstacle(arena, bot, point, margin);
    });
  const preferredHeading = food && isClear(bot.heading) ? getHeading(bot, food) : bot.heading;
  return preferredHeading + (DETOURS.find((detour) => isClear(preferredHeading + detour)) ?? Math.PI);
}

function advanceSnake(snake: Actor): void {
  turnActor(snake, MAX_TURN_RADIANS);
  const head = offsetPoint(snake, snake.heading, TRAIL_SPACING);
  snake.x = head.x;
  snake.y = head.y;
  snake.trail.unshift(head);
  const segmentCount = Math.min(MAX_SEGMENT_COUNT, 18 + Math.floor(snake.score / 30));
  snake.trail.splice(segmentCount * POINTS_PER_SEGMENT);
}

function applyInput(player: Actor, { direction, isBoosting }: PlayerInput): void {
  if (Math.hypot(direction.x, direction.y) > JOYSTICK_DEAD_ZONE) {
    player.targetHeading = Math.atan2(direction.y, direction.x);
  }
  if (!isBoosting) {
    player.boostEnergy = Math.min(1, player.boostEnergy + BOOST_REFILL_PER_STEP);
  } else if (player.boostEnergy > 0) {
    player.boostEnergy = Math.max(0, player.boostEnergy - BOOST_DRAIN_PER_STEP);
    advanceSnake(player);
  }
}

function dropFood(arena: Arena, snake: Actor): void {
  getSegments(snake).forEach(({ x, y }, index) => {
    if (index % 2 === 0 && arena.food.length < MAX_FOOD_COUNT) {
      arena.food.push({ x, y, kind: 'date', isRenewable: false });
    }
  });
}

export function stepSnake(arena: Arena, input: PlayerInput): void {
  arena.stepCount += 1;
  arena.actors.forEach((snake, index) => {
    if (snake.elimination) {
      return;
    }
    if (index === PLAYER_INDEX) {
      applyInput(snake, input);
    } else if (isDecisionDue(arena, index)) {
      snake.targetHeading = chooseBotHeading(arena, snake);
    }
    advanceSnake(snake);
    const radius = getSnakeRadius(snake);
    feedActor(arena, snake, radius + 16);
    // Half of the head's radius, so that a graze does not count as a hit.
    const obstacle = findObstacle(arena, snake, snake, radius / 2);
    if (obstacle || isNearWall(snake, radius / 2)) {
      eliminateActor(arena, snake, obstacle ?? null);
      dropFood(arena, snake);
    }
  });
  respawnBots(arena);
}
