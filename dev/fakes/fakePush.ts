import type {
  LocalNotification,
  PushPayload,
  PushRegistration,
  PushService,
} from '../../src/services/native/push';
import { createBufferedEmitter } from '../../src/services/native/subscription';

export interface FakePushOptions {
  /** The notification whose tap launched the app. */
  launchPayload?: PushPayload;
  /** Null, the default, behaves as Android does. */
  registration?: PushRegistration | null;
}

export interface FakePush extends PushService {
  isRegistered: boolean;
  shownNotifications: LocalNotification[];
  /** Simulates a tap on a notification. */
  emitOpen(payload: PushPayload): void;
}

export function createFakePush({ launchPayload, registration = null }: FakePushOptions = {}): FakePush {
  const taps = createBufferedEmitter<PushPayload>();
  if (launchPayload) {
    taps.emit(launchPayload);
  }
  const push: FakePush = {
    isRegistered: false,
    shownNotifications: [],
    emitOpen: taps.emit,
    onOpen: taps.subscribe,
    register: async () => {
      push.isRegistered = true;
      return registration;
    },
    unregister: async () => {
      push.isRegistered = false;
    },
    showLocalNotification: async (notification) => {
      push.shownNotifications.push(notification);
    },
  };
  return push;
}
