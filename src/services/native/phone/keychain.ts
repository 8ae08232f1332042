import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Keychain } from '../keychain';

const SERVICE = 'session';
const HAS_TOKEN_KEY = 'hasToken';

// iOS keeps keychain items after an uninstall but deletes this database, so a new installation starts signed out.
const installation = createAsyncStorage('installation');

export const keychain: Keychain = {
  getToken: async () => {
    if ((await installation.getItem(HAS_TOKEN_KEY)) === null) {
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  setToken: async (token) => {
    const result = await setGenericPassword('token', token, {
      service: SERVICE,
      // A voice room reconnects while the screen is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error('the keychain did not store the session token');
    }
    await installation.setItem(HAS_TOKEN_KEY, 'true');
  },
  deleteToken: async () => {
    await installation.removeItem(HAS_TOKEN_KEY);
    await resetGenericPassword({ service: SERVICE });
  },
};
