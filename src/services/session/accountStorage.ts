import { createContext, useContext } from 'react';

import { useSessionStore } from '../../store/session';
import type { Session } from '../../store/session';
import type { KeyValueStorage } from '../native/storage';

const ACCOUNT_KEY_PREFIX = 'account.';

/**
 * Returns a view of `storage` that holds only the data of `session`'s member.
 * It ignores writes after the session has ended, so a late response cannot store anything.
 */
export function createAccountStorage(storage: KeyValueStorage, session: Session | null): KeyValueStorage {
  const prefix = `${ACCOUNT_KEY_PREFIX}${session?.user.id ?? 'anonymous'}.`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: async (key, value) => {
      if (useSessionStore.getState().session === session) {
        await storage.setItem(prefix + key, value);
      }
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function deleteAccountData(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

export const AccountStorageContext = createContext<KeyValueStorage | null>(null);

/** Persistent storage that belongs to the signed-in member and is erased at sign-out. */
export function useAccountStorage(): KeyValueStorage {
  const storage = useContext(AccountStorageContext);
  if (storage === null) {
    throw new Error('useAccountStorage requires a SessionProvider ancestor');
  }
  return storage;
}
