import { useEffect, useState } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { createArena, PLAYER_INDEX, STEPS_PER_SECOND, type Arena, type Point } from '../engine/arena';
import { getRanking, getRunResult, splitIntoSteps, type RankingRow, type RunResult } from '../engine/run';
import { arcadeGames, type ArcadeGame } from '../games';
import type { Camera, Viewport } from '../scene/camera';
import { drawMinimap, type Minimap } from '../scene/minimap';
import { drawScene, type Scene } from '../scene/scene';

/** The HUD is rendered by React, so its values are sampled less often than frames. */
const HUD_INTERVAL_STEPS = STEPS_PER_SECOND / 2;
/** Meals within one interval share a sound. */
const EFFECT_INTERVAL_STEPS = 6;

export interface HudState {
  score: number;
  ranking: RankingRow[];
  minimap: Minimap;
}

function getHudState(arena: Arena, camera: Camera): HudState {
  'worklet';
  return {
    score: arena.actors[PLAYER_INDEX].score,
    ranking: getRanking(arena),
    minimap: drawMinimap(arena, camera),
  };
}

/** The values that the UI thread shares with the views and gestures of a run. */
export interface GameLoop {
  direction: SharedValue<Point>;
  isBoosting: SharedValue<boolean>;
  scene: SharedValue<Scene>;
  boostEnergy: SharedValue<number>;
  mealCount: SharedValue<number>;
  defeatCount: SharedValue<number>;
  hud: SharedValue<HudState>;
  initialHudState: HudState;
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
  const [initialScene] = useState(() => drawScene(initialArena, renderer, viewport));
  const scene = useSharedValue(initialScene);
  const boostEnergy = useSharedValue(1);
  const mealCount = useSharedValue(0);
  const defeatCount = useSharedValue(0);
  const initialHudState = getHudState(initialArena, initialScene.camera);
  const hud = useSharedValue(initialHudState);

  const advanceArena = (state: Arena): void => {
    'worklet';
    stepArena(state, { direction: direction.get(), isBoosting: isBoosting.get() });
    const player = state.actors[PLAYER_INDEX];
    if (state.stepCount % EFFECT_INTERVAL_STEPS === 0) {
      mealCount.set(player.mealCount);
      defeatCount.set(player.defeatCount);
    }
    if (state.stepCount % HUD_INTERVAL_STEPS === 0 || player.elimination) {
      hud.set(getHudState(state, scene.get().camera));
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

  return { direction, isBoosting, scene, boostEnergy, mealCount, defeatCount, hud, initialHudState, endRun };
}
