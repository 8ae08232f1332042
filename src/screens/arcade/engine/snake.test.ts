import { createEmptyArena, NO_INPUT, runSteps, STEER_RIGHT } from '../../../../dev/testing/arcade';
import { createActor, type Actor } from './arena';
import { stepSnake } from './snake';

const BOOST = { ...NO_INPUT, isBoosting: true };
const UP = -Math.PI / 2;

/** A snake that faces right, with a straight body behind it. */
function createSnake(x: number, y: number, score = 0): Actor {
  const trail = Array.from({ length: 72 }, (_, index) => ({ x: x - 2.5 * index, y }));
  return { ...createActor({ x, y }, 0, score), trail };
}

/** A snake that hits the body of `createSnake(900, 900)` on its first step. */
function createCollidingSnake(): Actor {
  return { ...createSnake(820, 915), heading: UP, targetHeading: UP, trail: [{ x: 820, y: 940 }] };
}

test('a snake keeps its heading without input', () => {
  expect(runSteps(stepSnake, createEmptyArena(createSnake(900, 900)), 40)).toMatchObject({ x: 1000, y: 900 });
});

test('a snake turns gradually towards the joystick', () => {
  const arena = createEmptyArena(createActor({ x: 900, y: 900 }, UP, 0));

  expect(runSteps(stepSnake, arena, 10, STEER_RIGHT).heading).toBeCloseTo(UP + 0.7);
  expect(runSteps(stepSnake, arena, 30, STEER_RIGHT).heading).toBeCloseTo(0);
});

test('boosting doubles the speed', () => {
  expect(runSteps(stepSnake, createEmptyArena(createSnake(900, 900)), 40, BOOST).x).toBe(1100);
});

test('boosting has no effect without energy', () => {
  const arena = createEmptyArena({ ...createSnake(900, 900), boostEnergy: 0 });

  expect(runSteps(stepSnake, arena, 40, BOOST).x).toBe(1000);
});

test('energy refills while the boost is released', () => {
  const arena = createEmptyArena({ ...createSnake(900, 900), boostEnergy: 0 });

  expect(runSteps(stepSnake, arena, 180).boostEnergy).toBeCloseTo(0.5);
});

test('a higher score gives a longer body', () => {
  const short = runSteps(stepSnake, createEmptyArena(createSnake(900, 900)), 100);
  const long = runSteps(stepSnake, createEmptyArena(createSnake(900, 900, 600)), 100);

  expect(long.trail.length).toBeGreaterThan(short.trail.length);
});

test('the player is eliminated by hitting another snake', () => {
  const arena = createEmptyArena(createCollidingSnake(), createSnake(900, 900));

  expect(runSteps(stepSnake, arena, 1).elimination).toEqual({ step: 1, winnerIndex: 1 });
});

test('a bot that hits the player leaves food', () => {
  const arena = createEmptyArena(createSnake(900, 900), createCollidingSnake());

  expect(runSteps(stepSnake, arena, 1).defeatCount).toBe(1);
  expect(arena.food).toContainEqual(expect.objectContaining({ kind: 'date', isRenewable: false }));
});

test('the wall eliminates a snake', () => {
  const player = runSteps(stepSnake, createEmptyArena(createSnake(1750, 900)), 60);

  expect(player.elimination).toMatchObject({ winnerIndex: null });
});

test('a snake may cross its own body', () => {
  const snake = { ...createCollidingSnake(), trail: createSnake(900, 900).trail };

  expect(runSteps(stepSnake, createEmptyArena(snake), 10).elimination).toBeNull();
});

test('a bot steers away from the wall', () => {
  const bot = createSnake(1600, 300);

  runSteps(stepSnake, createEmptyArena(createSnake(300, 1500), bot), 200);

  expect(bot.elimination).toBeNull();
});
