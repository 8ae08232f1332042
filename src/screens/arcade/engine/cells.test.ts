import { createEmptyArena, runSteps, STEER_RIGHT } from '../../../../dev/testing/arcade';
import { ARENA_SIZE, createActor, type Actor } from './arena';
import { stepCells } from './cells';

function createCell(x: number, score: number): Actor {
  return createActor({ x, y: 900 }, 0, score);
}

test('a larger cell eats a smaller one and gains half of its score plus 50', () => {
  const player = runSteps(stepCells, createEmptyArena(createCell(900, 500), createCell(910, 100)), 60);

  expect(player).toMatchObject({ score: 600, defeatCount: 1 });
});

test('the player is eliminated by a larger cell', () => {
  const player = runSteps(stepCells, createEmptyArena(createCell(900, 0), createCell(910, 500)), 1);

  expect(player.elimination).toEqual({ step: 1, winnerIndex: 1 });
});

test('cells of similar size pass over each other', () => {
  const arena = createEmptyArena(createCell(900, 110), createCell(900, 100));

  runSteps(stepCells, arena, 5);

  expect(arena.actors.map((cell) => cell.elimination)).toEqual([null, null]);
});

test('a larger cell moves more slowly', () => {
  const small = runSteps(stepCells, createEmptyArena(createCell(900, 0)), 30, STEER_RIGHT);
  const large = runSteps(stepCells, createEmptyArena(createCell(900, 2000)), 30, STEER_RIGHT);

  expect(large.x).toBeLessThan(small.x);
});

test('the player stands still without input', () => {
  expect(runSteps(stepCells, createEmptyArena(createCell(900, 0)), 30)).toMatchObject({ x: 900, y: 900 });
});

test('a cell stops at the wall', () => {
  const player = runSteps(stepCells, createEmptyArena(createCell(1700, 0)), 200, STEER_RIGHT);

  expect(player.x).toBeLessThan(ARENA_SIZE);
});

test('a bot turns to chase a smaller cell', () => {
  const bot = createCell(1100, 500);

  runSteps(stepCells, createEmptyArena(createCell(900, 0), bot), 60);

  expect(bot.x).toBeLessThan(1100);
});

test('a bot turns to flee from a larger cell', () => {
  const bot = createCell(780, 0);

  runSteps(stepCells, createEmptyArena(createCell(900, 500), bot), 60);

  expect(bot.x).toBeLessThan(780);
});
