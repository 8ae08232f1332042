import type { ComponentType } from 'react';

import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { CallAudio } from './callAudio';
import type { CameraRecorderProps } from './cameraRecorder';
import type { AppConfig } from './config';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DraftFiles } from './draftFiles';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { KeyboardComponents } from './keyboard';
import type { Keychain } from './keychain';
import type { LinearGradientProps } from './linearGradient';
import type { Links } from './links';
import type { Location } from './location';
import type { MediaPicker } from './mediaPicker';
import type { Network } from './network';
import type { Permissions } from './permissions';
import type { PushService } from './push';
import type { RealtimeMedia } from './realtimeMedia';
import type { ScreenLock } from './screenLock';
import type { Sharing } from './share';
import type { SoundPlayer } from './sound';
import type { KeyValueStorage } from './storage';
import type { Transport } from './transport';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Adapters {
  appleSignIn: AppleSignIn;
  billing: Billing;
  callAudio: CallAudio;
  CameraRecorder: ComponentType<CameraRecorderProps>;
  config: AppConfig;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  draftFiles: DraftFiles;
  files: Files;
  haptics: Haptics;
  keyboard: KeyboardComponents;
  keychain: Keychain;
  LinearGradient: ComponentType<LinearGradientProps>;
  links: Links;
  location: Location;
  mediaPicker: MediaPicker;
  network: Network;
  permissions: Permissions;
  push: PushService;
  realtimeMedia: RealtimeMedia;
  screenLock: ScreenLock;
  share: Sharing;
  sound: SoundPlayer;
  storage: KeyValueStorage;
  transport: Transport;
}
