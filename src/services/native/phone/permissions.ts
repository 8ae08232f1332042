import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { Permission, PermissionStatus as SystemStatus } from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

interface PermissionHandler {
  checkStatus(): Promise<SystemStatus>;
  requestStatus(): Promise<SystemStatus>;
}

const STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  // The library's `denied` means that the permission can still be requested.
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

function createHandler(iosPermission: Permission, androidPermission: Permission): PermissionHandler {
  const permission = Platform.OS === 'ios' ? iosPermission : androidPermission;
  return { checkStatus: () => check(permission), requestStatus: () => request(permission) };
}

const HANDLERS: Record<PermissionName, PermissionHandler> = {
  camera: createHandler(PERMISSIONS.IOS.CAMERA, PERMISSIONS.ANDROID.CAMERA),
  microphone: createHandler(PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.ANDROID.RECORD_AUDIO),
  location: createHandler(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION),
  notifications: {
    checkStatus: async () => (await checkNotifications()).status,
    requestStatus: async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
  },
  // The system photo pickers return only the chosen items, and need no permission.
  photos: { checkStatus: async () => 'granted', requestStatus: async () => 'granted' },
};

export const permissions: Permissions = {
  checkPermission: async (name) => STATUSES[await HANDLERS[name].checkStatus()],
  requestPermission: async (name) =>
    STATUSES[await HANDLERS[name].requestStatus()] === 'granted' ? 'granted' : 'denied',
  openSettings: () => openSettings('application'),
};
