import type { Schemas } from '../../services/api/types';
import type { StepArena } from './engine/arena';
import { getCellRadius, stepCells } from './engine/cells';
import { getSnakeRadius, stepSnake } from './engine/snake';
import { drawCell } from './scene/drawCell';
import { drawSnake } from './scene/drawSnake';
import type { ActorRenderer } from './scene/scene';

export type ArcadeGame = Schemas['ArcadeGame'];

interface ArcadeGameDefinition {
  stepArena: StepArena;
  renderer: ActorRenderer;
  hasBoost: boolean;
}

export const arcadeGames: Record<ArcadeGame, ArcadeGameDefinition> = {
  cells: {
    stepArena: stepCells,
    renderer: { getRadius: getCellRadius, fullZoomRadius: 30, drawActor: drawCell },
    hasBoost: false,
  },
  snake: {
    stepArena: stepSnake,
    renderer: { getRadius: getSnakeRadius, fullZoomRadius: 15, drawActor: drawSnake },
    hasBoost: true,
  },
};
