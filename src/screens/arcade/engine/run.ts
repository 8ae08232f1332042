'worklet';

import { PLAYER_INDEX, STEPS_PER_SECOND, type Actor, type Arena } from './arena';

const STEP_MS = 1000 / STEPS_PER_SECOND;
/** A longer frame slows the game down, so that a stall cannot end a run unseen. */
const MAX_FRAME_MS = 100;
const RANKING_ROW_COUNT = 4;

export interface RankingRow {
  rank: number;
  actorIndex: number;
  score: number;
}

export interface RunResult extends Pick<Actor, 'score' | 'defeatCount' | 'elimination'> {
  durationMs: number;
}

/**
 * Splits elapsed time into whole steps and a remainder for the next frame. Rounding to the nearest
 * step keeps a 60 Hz display with jitter at one step per frame.
 */
export function splitIntoSteps(
  frameMs: number,
  previousRemainderMs: number,
): { stepCount: number; remainderMs: number } {
  const elapsedMs = previousRemainderMs + Math.min(frameMs, MAX_FRAME_MS);
  const stepCount = Math.max(0, Math.round(elapsedMs / STEP_MS));
  return { stepCount, remainderMs: elapsedMs - stepCount * STEP_MS };
}

/** Returns the leading actors. The player takes the last row if ranked below it. */
export function getRanking(arena: Arena): RankingRow[] {
  const rows = arena.actors
    .flatMap(({ score, elimination }, actorIndex) =>
      elimination && actorIndex !== PLAYER_INDEX ? [] : [{ actorIndex, score }],
    )
    .sort((first, second) => second.score - first.score)
    .map((row, index) => ({ ...row, rank: index + 1 }));
  const playerRank = rows.findIndex((row) => row.actorIndex === PLAYER_INDEX) + 1;
  return rows.filter(
    ({ rank }) => rank < RANKING_ROW_COUNT || rank === Math.max(playerRank, RANKING_ROW_COUNT),
  );
}

export function getRunResult(arena: Arena): RunResult {
  const { score, defeatCount, elimination } = arena.actors[PLAYER_INDEX];
  return { score, defeatCount, elimination, durationMs: Math.ceil(arena.stepCount * STEP_MS) };
}
