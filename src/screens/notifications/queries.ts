import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

import { showErrorToast } from '../../components/form/showErrors';
import { useApi } from '../../services/api/ApiProvider';
import { createListItemUpdate, createListUpdate, createQueryUpdate } from '../../services/api/cacheUpdates';
import { useApiMutation, useOptimisticMutation } from '../../services/api/mutations';
import type { Mutation } from '../../services/api/mutations';
import { NOT_PERSISTED } from '../../services/api/queryCache';
import type { Schemas } from '../../services/api/types';
import { useCursorList } from '../../services/api/useCursorList';
import type { CursorList } from '../../services/api/useCursorList';
import { useAdapters } from '../../services/native/AdaptersProvider';
import type { PermissionStatus } from '../../services/native/permissions';
import { logError } from '../../utils/logError';

export type Notification = Schemas['Notification'];
type Settings = Schemas['NotificationSettings'];

export const NOTIFICATION_QUERIES = ['/notifications', '/notifications/unread-count'] as const;
const PERMISSION_QUERY_KEY = ['permissions', 'notifications'];

export function useNotifications(): CursorList<Notification> {
  return useCursorList('/notifications');
}

export function useUnreadCount(): number {
  return useApi().useQuery('get', '/notifications/unread-count').data?.count ?? 0;
}

function markAsRead(notification: Notification): Notification {
  return { ...notification, read: true };
}

export function useMarkRead(): Mutation<void, string> {
  const api = useApi();
  return useOptimisticMutation({
    mutationFn: (id: string) => api.request('post', '/notifications/{id}/read', { params: { path: { id } } }),
    getUpdates: (id) => [createListItemUpdate('/notifications', id, markAsRead)],
    invalidates: ['/notifications/unread-count'],
    // The member is already on the notification's target, where an error message would make no sense.
    onError: (error) => logError('marking a notification as read', error),
  });
}

export function useMarkAllRead(): Mutation {
  const api = useApi();
  return useOptimisticMutation({
    mutationFn: () => api.request('post', '/notifications/read'),
    getUpdates: () => [
      createListUpdate<Notification>('/notifications', (items) => items.map(markAsRead)),
      createQueryUpdate('/notifications/unread-count', () => ({ count: 0 })),
    ],
    invalidates: NOTIFICATION_QUERIES,
    onError: showErrorToast,
  });
}

export function useNotificationSettings(): UseQueryResult<Settings> {
  return useApi().useQuery('get', '/me/notification-settings');
}

export function useSaveNotificationSettings(): Mutation<Settings, Settings> {
  const api = useApi();
  return useOptimisticMutation({
    mutationFn: (body: Settings) => api.request('put', '/me/notification-settings', { body }),
    getUpdates: (settings) => [createQueryUpdate('/me/notification-settings', () => settings)],
    onError: showErrorToast,
  });
}

/** Checked again whenever the app returns to the foreground, such as from the system's settings. */
export function useNotificationPermission(): PermissionStatus | undefined {
  const { permissions } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => permissions.checkPermission('notifications'),
    networkMode: 'always',
    meta: NOT_PERSISTED,
  }).data;
}

export function useRequestNotificationPermission(): Mutation<PermissionStatus> {
  const { permissions } = useAdapters();
  return useApiMutation({
    mutationFn: () => permissions.requestPermission('notifications'),
    invalidates: [PERMISSION_QUERY_KEY],
    onError: (error) => logError('requesting the notifications permission', error),
  });
}
