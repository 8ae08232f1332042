import { useTranslation } from 'react-i18next';

import { askConfirmation } from '../../components/ui/overlays';
import { useApi } from '../../services/api/ApiProvider';
import { useApiMutation } from '../../services/api/mutations';
import type { Mutation } from '../../services/api/mutations';
import type { Schemas } from '../../services/api/types';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useSetCurrentUser } from '../../services/session/currentUser';
import type { User } from '../../services/session/currentUser';
import { endSession, startSession } from '../../services/session/session';
import { logError } from '../../utils/logError';

/** Holds the name that Apple sends on the first authorisation only, until profile setup uses it. */
export const APPLE_NAME_STORAGE_KEY = 'account.appleName';

export function useSendOtp(): Mutation<Schemas['OtpChallenge'], string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (phone: string) => api.request('post', '/auth/otp', { body: { phone } }),
  });
}

export function useVerifyOtp(): Mutation<void, Schemas['OtpVerification']> {
  const api = useApi();
  const adapters = useAdapters();
  return useApiMutation({
    mutationFn: async (body: Schemas['OtpVerification']) =>
      startSession(adapters, await api.request('post', '/auth/otp/verify', { body })),
  });
}

/** Resolves without a session when the member cancels Apple's dialog. */
export function useAppleSignIn(): Mutation {
  const api = useApi();
  const adapters = useAdapters();
  return useApiMutation({
    mutationFn: async () => {
      const { nonce } = await api.request('post', '/auth/apple/nonce');
      const credential = await adapters.appleSignIn.requestCredential(nonce);
      if (credential === null) {
        return;
      }
      const { fullName, ...tokens } = credential;
      if (fullName !== null) {
        await adapters.storage.setItem(APPLE_NAME_STORAGE_KEY, fullName);
      }
      await startSession(adapters, await api.request('post', '/auth/apple', { body: { ...tokens, nonce } }));
    },
  });
}

export function useUpdateUser(): Mutation<User, Schemas['UserUpdate']> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (body: Schemas['UserUpdate']) => api.request('patch', '/me', { body }),
    onSuccess: useSetCurrentUser(),
  });
}

/** Returns a function that asks for confirmation and signs out. It works offline too. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const api = useApi();
  const adapters = useAdapters();
  return async () => {
    const isConfirmed = await askConfirmation({
      icon: 'logout',
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      api.request('post', '/auth/sign-out').catch((error) => logError('revoking the session', error));
      await endSession(adapters);
    }
  };
}
