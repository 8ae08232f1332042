import { useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { createArena, PLAYER_INDEX, STEPS_PER_SECOND, type Arena, type Point } from '../engine/arena';
import { getRanking, getRunResult, splitIntoSteps, type RankingRow, type RunResult } from '../engine/run';
import { arcadeGames, type ArcadeGame } from '../games';
import type { Viewport } from '../scene/camera';
import { drawScene, type Scene } from '../scene/scene';

/** Text is rendered by React, so its values are sampled less often than frames. */
const PROGRESS_INTERVAL_STEPS = 12;
const RANKING_INTERVAL_STEPS = STEPS_PER_SECOND;

/** The values that the UI thread shares with the views and gestures of a run. */
export interface GameLoop {
  direction: SharedValue<Point>;
  isBoosting: SharedValue<boolean>;
  scene: SharedValue<Scene>;
  boostEnergy: SharedValue<number>;
  score: SharedValue<number>;
  mealCount: SharedValue<number>;
  defeatCount: SharedValue<number>;
  ranking: SharedValue<RankingRow[]>;
  /** Calls `onEnd` with the result so far. */
  endRun: () => void;
}

interface GameLoopOptions {
  game: ArcadeGame;
  viewport: Viewport;
  isRunning: boolean;
  onEnd: (result: RunResult) => void;
}

/** Steps a new arena on the UI thread while `isRunning`, and calls `onEnd` once the player is eliminated. */
export function useGameLoop({ game, viewport, isRunning, onEnd }: GameLoopOptions): GameLoop {
  const { stepArena, renderer } = arcadeGames[game];
  const [initialArena] = useState(() => createArena(Math.floor(Math.random() * 2 ** 32)));
  const arena = useSharedValue(initialArena);
  const remainderMs = useSharedValue(0);
  const direction = useSharedValue<Point>({ x: 0, y: 0 });
  const isBoosting = useSharedValue(false);
  const scene = useSharedValue(drawScene(initialArena, renderer, viewport));
  const boostEnergy = useSharedValue(1);
  const score = useSharedValue(0);
  const mealCount = useSharedValue(0);
  const defeatCount = useSharedValue(0);
  const ranking = useSharedValue(getRanking(initialArena));

  const advanceArena = (state: Arena): void => {
    'worklet';
    stepArena(state, { direction: direction.get(), isBoosting: isBoosting.get() });
    const player = state.actors[PLAYER_INDEX];
    if (state.stepCount % PROGRESS_INTERVAL_STEPS === 0 || player.elimination) {
      score.set(player.score);
      mealCount.set(player.mealCount);
      defeatCount.set(player.defeatCount);
    }
    if (state.stepCount % RANKING_INTERVAL_STEPS === 0 || player.elimination) {
      ranking.set(getRanking(state));
    }
    if (player.elimination) {
      scheduleOnRN(onEnd, getRunResult(state));
    }
  };

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const steps = splitIntoSteps(timeSincePreviousFrame ?? 0, remainderMs.get());
    remainderMs.set(steps.remainderMs);
    if (steps.stepCount === 0) {
      return;
    }
    const state = arena.get();
    const player = state.actors[PLAYER_INDEX];
    for (let index = 0; index < steps.stepCount && !player.elimination; index += 1) {
      advanceArena(state);
    }
    boostEnergy.set(player.boostEnergy);
    scene.set(drawScene(state, renderer, viewport));
  }, false);

  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  const endRun = (): void =>
    scheduleOnUI(() => {
      'worklet';
      scheduleOnRN(onEnd, getRunResult(arena.get()));
    });

  return { direction, isBoosting, scene, boostEnergy, score, mealCount, defeatCount, ranking, endRun };
}

/** Mirrors a shared value in React state, so that only the calling component renders when it changes. */
export function useSharedState<Value>(sharedValue: SharedValue<Value>, initialValue: Value): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(
    () => sharedValue.get(),
    (current) => scheduleOnRN(setValue, current),
  );
  return value;
}
