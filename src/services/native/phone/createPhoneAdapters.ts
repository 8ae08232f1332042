import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { Adapters } from '../adapters';
import type { AppConfig } from '../config';
import { systemTransport } from '../systemTransport';
import { appleSignIn } from './appleSignIn';
import { createBilling } from './billing';
import { callAudio } from './callAudio';
import { CameraRecorder } from './CameraRecorder';
import { DateTimePicker } from './DateTimePicker';
import { draftFiles } from './draftFiles';
import { files } from './files';
import { haptics } from './haptics';
import { keyboard } from './keyboard';
import { keychain } from './keychain';
import { LinearGradient } from './LinearGradient';
import { links } from './links';
import { location } from './location';
import { mediaPicker } from './mediaPicker';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { push } from './push';
import { realtimeMedia } from './realtimeMedia';
import { screenLock } from './screenLock';
import { share } from './share';
import { sound } from './sound';
import storeKit from './specs/NativeStoreKit';

export function createPhoneAdapters(config: AppConfig): Adapters {
  return {
    appleSignIn,
    billing: createBilling(storeKit),
    callAudio,
    CameraRecorder,
    config,
    DateTimePicker,
    draftFiles,
    files,
    haptics,
    keyboard,
    keychain,
    LinearGradient,
    links,
    location,
    mediaPicker,
    network: createNetwork(),
    permissions,
    push,
    realtimeMedia,
    screenLock,
    share,
    sound,
    storage: createAsyncStorage('app'),
    transport: systemTransport,
  };
}
