import { i18n } from '../../i18n/i18n';
import type { Api } from '../../services/api/createApi';
import type { PushService } from '../../services/native/push';

/** Shows the notification that a socket event announced, unless it is muted, read or not for this member. */
export async function showLocalNotification(
  api: Api,
  push: PushService,
  notificationId: string,
): Promise<void> {
  const [{ items }, { mutedCategories }] = await Promise.all([
    api.request('get', '/notifications'),
    api.request('get', '/me/notification-settings'),
  ]);
  const notification = items.find(({ id }) => id === notificationId);
  if (notification === undefined || notification.read || mutedCategories.includes(notification.category)) {
    return;
  }
  const { category, title, body, targetType, targetId, itemId } = notification;
  await push.showLocalNotification({
    id: notificationId,
    title,
    body,
    channelName: i18n.t(`categories.${category}.title`, { ns: 'notifications', defaultValue: category }),
    payload: { targetType, targetId, notificationId, ...(itemId && { itemId }) },
  });
}
