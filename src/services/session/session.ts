import { useSessionStore } from '../../store/session';
import type { Session } from '../../store/session';
import { logError } from '../../utils/logError';
import type { Schemas } from '../api/types';
import type { Adapters } from '../native/adapters';
import { deleteAccountData } from './accountStorage';

/** Holds the last known account, so that a cold start needs no request. */
export const USER_STORAGE_KEY = 'session.user';

type SessionAdapters = Pick<Adapters, 'draftFiles' | 'keychain' | 'push' | 'storage'>;

async function readSession({ keychain, storage }: SessionAdapters): Promise<Session | null> {
  const [token, storedUser] = await Promise.all([keychain.getToken(), storage.getItem(USER_STORAGE_KEY)]);
  // The iOS keychain outlives an uninstall, so a token without a stored user is from an earlier install.
  return token === null || storedUser === null ? null : { token, user: JSON.parse(storedUser) };
}

/** Android can mount the app again in a running process, which keeps the session that it already has. */
export async function restoreSession(adapters: SessionAdapters): Promise<void> {
  if (useSessionStore.getState().isRestored) {
    return;
  }
  let session: Session | null = null;
  try {
    session = await readSession(adapters);
  } catch (error) {
    logError('restoring the session', error);
  }
  useSessionStore.setState({ isRestored: true, session });
}

export async function saveUser({ storage }: SessionAdapters, user: Schemas['User']): Promise<void> {
  if (useSessionStore.getState().session?.user.id === user.id) {
    await storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  }
}

export async function startSession(adapters: SessionAdapters, session: Session): Promise<void> {
  await adapters.keychain.setToken(session.token);
  await adapters.storage.setItem(USER_STORAGE_KEY, JSON.stringify(session.user));
  useSessionStore.setState({ session });
}

/** Signs out on this phone and erases the account's data. A step that fails does not stop the others. */
export async function endSession({ draftFiles, keychain, push, storage }: SessionAdapters): Promise<void> {
  useSessionStore.setState({ session: null });
  const steps = [
    keychain.deleteToken(),
    storage.removeItem(USER_STORAGE_KEY),
    deleteAccountData(storage),
    draftFiles.deleteAllFiles(),
    push.unregister(),
  ];
  await Promise.all(steps.map((step) => step.catch((error) => logError('erasing account data', error))));
}
