import type { FeatureRoutes } from '../../navigation/types';
import { ArcadeRunScreen } from './ArcadeRunScreen';
import { ArcadeScreen } from './ArcadeScreen';
import type { ArcadeGame } from './games';
import { RunUploader } from './RunUploader';

declare module '../../navigation/types' {
  interface ScreenParams {
    Arcade: { game: ArcadeGame };
    ArcadeRun: { game: ArcadeGame };
  }
}

export const arcadeRoutes: FeatureRoutes = {
  screens: {
    Arcade: { getComponent: () => ArcadeScreen },
    // A swipe from the edge would conflict with steering.
    ArcadeRun: { getComponent: () => ArcadeRunScreen, options: { gestureEnabled: false } },
  },
  overlays: [RunUploader],
};
