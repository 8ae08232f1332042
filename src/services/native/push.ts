import type { Unsubscribe } from './subscription';

export interface PushPayload {
  targetType: string;
  targetId: string;
  /** Further string fields of the notification, such as its id. */
  [field: string]: string;
}

export interface PushRegistration {
  platform: 'ios' | 'android';
  token: string;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The category name that Android's settings show, in the user's language. */
  channelName: string;
  payload: PushPayload;
}

export interface PushService {
  /**
   * Call once the `notifications` permission is granted.
   *
   * Returns the device token to send to the server. Returns null where remote
   * push does not exist (Android), and the app calls `showLocalNotification`
   * for notifications that arrive on its own socket.
   */
  register(): Promise<PushRegistration | null>;
  /** Stops remote delivery and removes the notifications on display. */
  unregister(): Promise<void>;
  /**
   * Reports each tap on a notification. A tap that precedes the first listener,
   * such as the one that launched the app, is delivered to that listener once.
   */
  onOpen(listener: (payload: PushPayload) => void): Unsubscribe;
  showLocalNotification(notification: LocalNotification): Promise<void>;
}
