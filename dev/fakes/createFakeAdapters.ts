import { View } from 'react-native';

import type { Adapters } from '../../src/services/native/adapters';
import type { Transport } from '../../src/services/native/transport';
import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeBilling } from './fakeBilling';
import { createFakeCallAudio } from './fakeCallAudio';
import { FakeCameraRecorder } from './FakeCameraRecorder';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeDraftFiles, createFakeFiles, createFakeMediaPicker } from './fakeFiles';
import { createFakeHaptics } from './fakeHaptics';
import { fakeKeyboard } from './fakeKeyboard';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePermissions } from './fakePermissions';
import { createFakePush } from './fakePush';
import { createFakeRealtimeMedia } from './fakeRealtimeMedia';
import { fakeScreenLock } from './fakeScreenLock';
import { createFakeShare } from './fakeShare';
import { createFakeSound } from './fakeSound';
import { createFakeKeychain, createFakeStorage } from './fakeStorage';

/** Fails each request and never opens a socket, so that no test reaches a network. */
const unreachableTransport: Transport = {
  fetch: async ({ url }) => {
    throw new TypeError(`no fake transport handles ${url}`);
  },
  uploadForm: async ({ url }) => {
    throw new TypeError(`no fake transport handles ${url}`);
  },
  createWebSocket: () => ({
    onopen: null,
    onmessage: null,
    onerror: null,
    onclose: null,
    send: () => undefined,
    close: () => undefined,
  }),
};

/** In-memory adapters for Jest. A test creates the fakes that it drives or inspects, and passes them in. */
export function createFakeAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    appleSignIn: createFakeAppleSignIn(),
    billing: createFakeBilling(),
    callAudio: createFakeCallAudio(),
    CameraRecorder: FakeCameraRecorder,
    config: { serverUrl: 'https://ezwa.test', appVersion: '1.0.0' },
    DateTimePicker: FakeDateTimePicker,
    draftFiles: createFakeDraftFiles(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    keyboard: fakeKeyboard,
    keychain: createFakeKeychain(),
    LinearGradient: View,
    links: createFakeLinks(),
    location: createFakeLocation(),
    mediaPicker: createFakeMediaPicker(),
    network: createFakeNetwork(),
    permissions: createFakePermissions(),
    push: createFakePush(),
    realtimeMedia: createFakeRealtimeMedia(),
    screenLock: fakeScreenLock,
    share: createFakeShare(),
    sound: createFakeSound(),
    storage: createFakeStorage(),
    transport: unreachableTransport,
    ...overrides,
  };
}
