import type { FeatureRoutes } from '../../navigation/types';
import { AuditLogScreen } from './AuditLogScreen';
import { BlockedWordsScreen } from './BlockedWordsScreen';
import { MembersScreen } from './MembersScreen';
import type { MemberFilter } from './queries';
import { TribeSettingsScreen } from './TribeSettingsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    AdminMembers: { filter?: MemberFilter } | undefined;
    BlockedWords: undefined;
    AuditLog: undefined;
    TribeSettings: undefined;
  }
}

export const moderationRoutes: FeatureRoutes = {
  screens: {
    AdminMembers: { getComponent: () => MembersScreen, path: 'admin/members' },
    BlockedWords: { getComponent: () => BlockedWordsScreen, path: 'admin/blocked-words' },
    AuditLog: { getComponent: () => AuditLogScreen, path: 'admin/audit-log' },
    TribeSettings: { getComponent: () => TribeSettingsScreen, path: 'admin/tribe' },
  },
};
