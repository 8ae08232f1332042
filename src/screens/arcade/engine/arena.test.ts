import { createEmptyArena, runSteps, STEER_RIGHT } from '../../../../dev/testing/arcade';
import { createActor, createArena, eliminateActor, STEPS_PER_SECOND, type Arena } from './arena';
import { stepCells } from './cells';
import { getRanking, getRunResult, splitIntoSteps } from './run';
import { stepSnake } from './snake';

const CENTRE = { x: 900, y: 900 };
const SERVER_MAX_POINTS_PER_SECOND = 240;

describe.each([
  ['cells', stepCells],
  ['snake', stepSnake],
])('%s', (_name, stepArena) => {
  function playSeed(seed: number): Arena {
    const arena = createArena(seed);
    runSteps(stepArena, arena, 200, STEER_RIGHT);
    return arena;
  }

  test('equal seeds and inputs give equal runs', () => {
    expect(playSeed(7)).toEqual(playSeed(7));
  });

  test('different seeds give different runs', () => {
    expect(playSeed(7).actors).not.toEqual(playSeed(8).actors);
  });

  test('eaten food adds its points and reappears elsewhere', () => {
    const arena = createEmptyArena(createActor(CENTRE, 0, 0));
    arena.food.push({ ...CENTRE, kind: 'date', isRenewable: true });

    expect(runSteps(stepArena, arena, 10).score).toBe(15);
    expect(arena.food).toEqual([expect.not.objectContaining(CENTRE)]);
  });

  test('unlimited food raises the score at exactly the rate that the server accepts', () => {
    const arena = createEmptyArena({ ...createActor(CENTRE, 0, 0), pendingPoints: 1_000_000 });

    runSteps(stepArena, arena, STEPS_PER_SECOND);

    const { score, durationMs } = getRunResult(arena);
    expect(score).toBe(Math.floor((durationMs * SERVER_MAX_POINTS_PER_SECOND) / 1000));
  });

  test('an eliminated bot returns after three seconds', () => {
    const bot = createActor({ x: 200, y: 200 }, 0, 0);
    const arena = createEmptyArena(createActor(CENTRE, 0, 0), bot);
    eliminateActor(arena, bot, null);

    runSteps(stepArena, arena, 3 * STEPS_PER_SECOND);

    expect(arena.actors[1]?.elimination).toBeNull();
  });

  test.each([1, 2, 3])('a run without input ends within a minute (seed %i)', (seed) => {
    expect(runSteps(stepArena, createArena(seed), 60 * STEPS_PER_SECOND).elimination).not.toBeNull();
  });
});

test.each([30, 60, 90, 120])('one second at %i frames per second is 60 steps', (frameRate) => {
  let remainderMs = 0;
  let totalStepCount = 0;
  for (let frame = 0; frame < frameRate; frame += 1) {
    const steps = splitIntoSteps(1000 / frameRate, remainderMs);
    remainderMs = steps.remainderMs;
    totalStepCount += steps.stepCount;
  }

  expect(totalStepCount).toBe(60);
});

test('a stalled frame advances the game by at most a tenth of a second', () => {
  expect(splitIntoSteps(5000, 0).stepCount).toBe(6);
});

test('the ranking ends with the player when the player is below its rows', () => {
  const bots = [100, 500, 300, 400, 200].map((score) => createActor(CENTRE, 0, score));

  const ranking = getRanking(createEmptyArena(createActor(CENTRE, 0, 50), ...bots));

  expect(ranking.map(({ rank, score }) => [rank, score])).toEqual([
    [1, 500],
    [2, 400],
    [3, 300],
    [6, 50],
  ]);
});
