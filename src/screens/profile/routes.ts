import type { FeatureRoutes } from '../../navigation/types';
import { FollowsScreen } from './FollowsScreen';
import { ProfileScreen } from './ProfileScreen';
import { getProfilePath, type FollowListName } from './queries';

declare module '../../navigation/types' {
  interface ScreenParams {
    Profile: { userId: string };
    Follows: { userId: string; list: FollowListName };
  }
}

export const profileRoutes: FeatureRoutes = {
  screens: {
    Profile: { getComponent: () => ProfileScreen, path: 'members/:userId' },
    Follows: { getComponent: () => FollowsScreen },
  },
  targets: { user: ({ targetId }) => getProfilePath(targetId) },
};
