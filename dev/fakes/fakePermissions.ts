import type { PermissionName, Permissions, PermissionStatus } from '../../src/services/native/permissions';

export type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

export interface FakePermissions extends Permissions {
  settingsOpenCount: number;
  setStatus(name: PermissionName, status: PermissionStatus): void;
}

/** A permission starts as `undetermined`, and a request grants it unless it is `denied`. */
export function createFakePermissions(initialStatuses: PermissionStatuses = {}): FakePermissions {
  const statuses = { ...initialStatuses };
  const permissions: FakePermissions = {
    settingsOpenCount: 0,
    setStatus: (name, status) => {
      statuses[name] = status;
    },
    checkPermission: async (name) => statuses[name] ?? 'undetermined',
    requestPermission: async (name) => {
      const status = statuses[name] === 'denied' ? 'denied' : 'granted';
      statuses[name] = status;
      return status;
    },
    openSettings: async () => {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
}
