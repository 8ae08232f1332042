import { useEffect } from 'react';

import { usePendingDestination } from '../../navigation/links';
import { useApi } from '../../services/api/ApiProvider';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useChannel, useChannelInvalidation } from '../../services/realtime/useChannel';
import { useCurrentUser } from '../../services/session/currentUser';
import { logError } from '../../utils/logError';
import { NOTIFICATION_QUERIES, useMarkRead } from './queries';
import { showLocalNotification } from './showLocalNotification';
import { usePermissionPrompt, usePushRegistration } from './usePushRegistration';

function useNotificationChannel(channel: string, isShownLocally: boolean): void {
  const api = useApi();
  const { push } = useAdapters();
  useChannelInvalidation(channel, { 'notification.created': NOTIFICATION_QUERIES });
  useChannel(channel, {
    'notification.created': ({ id }) => {
      if (isShownLocally) {
        showLocalNotification(api, push, id).catch((error) => logError('showing a notification', error));
      }
    },
  });
}

/** Marks a notification as read when its target opens, from the list or from the system's tray. */
function useReadOnOpen(): void {
  const { mutate: markRead } = useMarkRead();
  const notificationId = usePendingDestination(({ destination }) =>
    destination && 'target' in destination ? destination.target.notificationId : undefined,
  );
  useEffect(() => {
    if (notificationId !== undefined) {
      markRead(notificationId);
    }
  }, [markRead, notificationId]);
}

/** Keeps the unread count live and the device registered for a whole session. It renders nothing. */
export function NotificationListener(): null {
  const isShownLocally = usePushRegistration() === 'local';
  usePermissionPrompt();
  useNotificationChannel('feed', isShownLocally);
  useNotificationChannel(`user:${useCurrentUser().id}`, isShownLocally);
  useReadOnOpen();
  return null;
}
