import type { PushPayload } from '../../src/services/native/push';
import type { FakeAppleSignIn } from './fakeAppleSignIn';
import type { BillingOutcome, FakeBilling } from './fakeBilling';
import type { FakeCallAudio } from './fakeCallAudio';
import type { FakeHaptics } from './fakeHaptics';
import type { FakeLinks } from './fakeLinks';
import type { FakeLocation } from './fakeLocation';
import type { FakePermissions, PermissionStatuses } from './fakePermissions';
import type { FakePush } from './fakePush';
import type { FakeShare } from './fakeShare';
import type { FakeSound } from './fakeSound';

/** The fakes that an end-to-end test drives and inspects with `page.evaluate`. */
export interface PreviewDevice {
  appleSignIn: FakeAppleSignIn;
  billing: FakeBilling;
  callAudio: FakeCallAudio;
  haptics: FakeHaptics;
  links: FakeLinks;
  location: FakeLocation;
  permissions: FakePermissions;
  push: FakePush;
  share: FakeShare;
  sound: FakeSound;
}

/** The device's state before the app mounts, set with `page.addInitScript`. */
export interface PreviewLaunchOptions {
  billingOutcome?: BillingOutcome;
  initialUrl?: string;
  keychainDelayMs?: number;
  permissions?: PermissionStatuses;
  pushPayload?: PushPayload;
}

declare global {
  var ezwaDevice: PreviewDevice;
  var ezwaLaunchOptions: PreviewLaunchOptions | undefined;
}
