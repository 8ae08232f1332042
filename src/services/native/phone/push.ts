import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';
import type { Event } from 'react-native-notify-kit';

import type { LocalNotification, PushPayload, PushService } from '../push';
import { createBufferedEmitter } from '../subscription';
import { ANDROID_NOTIFICATION_DEFAULTS, escapeHtml, parsePushPayload } from './notificationContent';

const taps = createBufferedEmitter<PushPayload>();

async function handleNotificationEvent({ type, detail }: Event): Promise<void> {
  const payload = parsePushPayload(detail.notification?.data);
  if (type === EventType.PRESS && payload !== null) {
    taps.emit(payload);
  }
}

/**
 * The library reports taps on local and remote notifications, and queues the tap that launched the app
 * until these handlers exist. Reading `getInitialNotification` as well would report that tap twice.
 */
export function registerNotificationHandlers(): void {
  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(handleNotificationEvent);
}

async function requestApnsToken(): Promise<string> {
  try {
    return await new Promise<string>((resolve, reject) => {
      PushNotificationIOS.addEventListener('register', resolve);
      PushNotificationIOS.addEventListener('registrationError', ({ message }) =>
        reject(new Error(`APNs registration failed: ${message}`)),
      );
      PushNotificationIOS.requestPermissions().catch(reject);
    });
  } finally {
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('registrationError');
  }
}

async function showAndroidNotification({
  id,
  title,
  body,
  channelName,
  payload,
}: LocalNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'general',
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: payload,
    android: { ...ANDROID_NOTIFICATION_DEFAULTS, channelId },
  });
}

const iosPush: PushService = {
  register: async () => ({ platform: 'ios', token: await requestApnsToken() }),
  unregister: async () => {
    PushNotificationIOS.abandonPermissions();
    await notifee.cancelDisplayedNotifications();
    await notifee.setBadgeCount(0);
  },
  onOpen: taps.subscribe,
  showLocalNotification: async ({ id, title, body, payload }) => {
    await notifee.displayNotification({ id, title, body, data: payload });
  },
};

const androidPush: PushService = {
  register: async () => null,
  unregister: () => notifee.cancelDisplayedNotifications(),
  onOpen: taps.subscribe,
  showLocalNotification: showAndroidNotification,
};

export const push: PushService = Platform.OS === 'ios' ? iosPush : androidPush;
