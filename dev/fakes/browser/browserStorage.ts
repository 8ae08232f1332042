import type { Keychain } from '../../../src/services/native/keychain';
import type { KeyValueStorage } from '../../../src/services/native/storage';
import { createStorageKeychain } from '../fakeStorage';

/** Keeps items in localStorage under `<namespace>:<key>`. */
export function createBrowserStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** `readDelayMs` simulates a slow session restoration. */
export function createBrowserKeychain(readDelayMs: number = 0): Keychain {
  const keychain = createStorageKeychain(createBrowserStorage('keychain'));
  return {
    ...keychain,
    getToken: async () => {
      if (readDelayMs > 0) {
        await new Promise<void>((resolve) => setTimeout(resolve, readDelayMs));
      }
      return keychain.getToken();
    },
  };
}
