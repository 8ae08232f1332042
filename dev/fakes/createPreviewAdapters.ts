import type { Adapters } from '../../src/services/native/adapters';
import type { AppConfig } from '../../src/services/native/config';
import { systemTransport } from '../../src/services/native/systemTransport';
import { BrowserCameraRecorder } from './browser/BrowserCameraRecorder';
import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserDraftFiles } from './browser/browserDraftFiles';
import { browserFiles } from './browser/browserFiles';
import { BrowserLinearGradient } from './browser/BrowserLinearGradient';
import { browserMediaPicker } from './browser/browserMediaPicker';
import { browserNetwork } from './browser/browserNetwork';
import { browserSound } from './browser/browserSound';
import { createBrowserKeychain, createBrowserStorage } from './browser/browserStorage';
import { browserRealtimeMedia } from './browserRealtimeMedia';
import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeBilling } from './fakeBilling';
import { createFakeCallAudio } from './fakeCallAudio';
import { createFakeHaptics } from './fakeHaptics';
import { fakeKeyboard } from './fakeKeyboard';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { createFakePermissions } from './fakePermissions';
import { createFakePush } from './fakePush';
import { fakeScreenLock } from './fakeScreenLock';
import { createFakeShare } from './fakeShare';
import { createFakeSound } from './fakeSound';
import type { PreviewDevice, PreviewLaunchOptions } from './previewDevice';

function createPreviewDevice(options: PreviewLaunchOptions): PreviewDevice {
  return {
    appleSignIn: createFakeAppleSignIn(),
    billing: createFakeBilling({ outcome: options.billingOutcome, storage: createBrowserStorage('store') }),
    callAudio: createFakeCallAudio(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(options.initialUrl ?? new URLSearchParams(window.location.search).get('link')),
    location: createFakeLocation(),
    permissions: createFakePermissions(options.permissions),
    push: createFakePush({ launchPayload: options.pushPayload }),
    share: createFakeShare(),
    sound: createFakeSound(browserSound),
  };
}

/** Adapters for the browser preview. Exposes their fakes as `globalThis.ezwaDevice`. */
export function createPreviewAdapters(config: AppConfig): Adapters {
  const options = globalThis.ezwaLaunchOptions ?? {};
  globalThis.ezwaDevice = createPreviewDevice(options);
  return {
    ...globalThis.ezwaDevice,
    CameraRecorder: BrowserCameraRecorder,
    config,
    DateTimePicker: BrowserDateTimePicker,
    draftFiles: browserDraftFiles,
    files: browserFiles,
    keyboard: fakeKeyboard,
    keychain: createBrowserKeychain(options.keychainDelayMs),
    LinearGradient: BrowserLinearGradient,
    mediaPicker: browserMediaPicker,
    network: browserNetwork,
    realtimeMedia: browserRealtimeMedia,
    screenLock: fakeScreenLock,
    storage: createBrowserStorage('storage'),
    transport: systemTransport,
  };
}
