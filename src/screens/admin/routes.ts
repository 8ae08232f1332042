import type { FeatureRoutes } from '../../navigation/types';
import { AdminScreen } from './AdminScreen';
import { AdminToolsScreen } from './AdminToolsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    /** `queue` is the name of the queue to open first. */
    Admin: { queue?: string } | undefined;
    AdminTools: undefined;
  }
}

export const adminRoutes: FeatureRoutes = {
  screens: {
    Admin: { getComponent: () => AdminScreen, path: 'admin' },
    AdminTools: { getComponent: () => AdminToolsScreen, path: 'admin/tools' },
  },
};
