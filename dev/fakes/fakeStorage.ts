import type { Keychain } from '../../src/services/native/keychain';
import type { KeyValueStorage } from '../../src/services/native/storage';

const TOKEN_KEY = 'token';

export function createFakeStorage(initialItems: Record<string, string> = {}): KeyValueStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async (key) => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}

export function createStorageKeychain(storage: KeyValueStorage): Keychain {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: (token) => storage.setItem(TOKEN_KEY, token),
    deleteToken: () => storage.removeItem(TOKEN_KEY),
  };
}

export function createFakeKeychain(token?: string): Keychain {
  return createStorageKeychain(createFakeStorage(token === undefined ? {} : { [TOKEN_KEY]: token }));
}
