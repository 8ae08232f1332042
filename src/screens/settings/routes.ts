import type { FeatureRoutes } from '../../navigation/types';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { ContactScreen } from './ContactScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Settings: undefined;
    EditProfile: undefined;
    Privacy: undefined;
    BlockedMembers: undefined;
    Contact: undefined;
  }
}

export const settingsRoutes: FeatureRoutes = {
  screens: {
    Settings: { getComponent: () => SettingsScreen, path: 'settings' },
    EditProfile: { getComponent: () => EditProfileScreen, path: 'settings/profile' },
    Privacy: { getComponent: () => PrivacyScreen, path: 'settings/privacy' },
    BlockedMembers: { getComponent: () => BlockedMembersScreen, path: 'settings/blocked' },
    Contact: { getComponent: () => ContactScreen, path: 'settings/contact' },
  },
};
