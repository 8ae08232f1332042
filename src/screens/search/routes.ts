import type { FeatureRoutes } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { SearchScreen } from './SearchScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    /** `type` is the filter to select first. */
    Search: { type?: Schemas['TargetType'] } | undefined;
  }
}

export const searchRoutes: FeatureRoutes = {
  screens: { Search: { getComponent: () => SearchScreen, path: 'search' } },
};
