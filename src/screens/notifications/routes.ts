import type { FeatureRoutes } from '../../navigation/types';
import { NotificationListener } from './NotificationListener';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationRoutes: FeatureRoutes = {
  screens: {
    Notifications: { getComponent: () => NotificationsScreen, path: 'notifications' },
    NotificationSettings: { getComponent: () => NotificationSettingsScreen, path: 'settings/notifications' },
  },
  overlays: [NotificationListener],
};
