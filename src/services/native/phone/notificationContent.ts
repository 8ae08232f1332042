import type { NotificationAndroid } from 'react-native-notify-kit';

import type { PushPayload } from '../push';

export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#2E6F59',
  pressAction: { id: 'default' },
};

/** Android notifications interpret their title and body as HTML. */
export function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** Returns the string fields of a notification's data, or null if it names no target. */
export function parsePushPayload(data: Record<string, unknown> = {}): PushPayload | null {
  const stringFields: Record<string, string> = {};
  for (const [name, value] of Object.entries(data)) {
    if (typeof value === 'string') {
      stringFields[name] = value;
    }
  }
  const { targetType, targetId } = stringFields;
  return targetType && targetId ? { ...stringFields, targetType, targetId } : null;
}
