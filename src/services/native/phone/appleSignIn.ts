import { appleAuth } from '@invertase/react-native-apple-authentication';

import type { AppleCredential, AppleSignIn } from '../appleSignIn';
import { hasErrorCode } from './hasErrorCode';

async function performRequest(nonce: string): Promise<AppleCredential> {
  const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME],
    nonce,
  });
  if (!identityToken || !authorizationCode) {
    throw new Error('the Apple credential lacks identityToken or authorizationCode');
  }
  const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
  return { identityToken, authorizationCode, fullName: nameParts.join(' ') || null };
}

export const appleSignIn: AppleSignIn = {
  isAvailable: appleAuth.isSupported,
  requestCredential: async (nonce) => {
    try {
      return await performRequest(nonce);
    } catch (error) {
      if (hasErrorCode(error, appleAuth.Error.CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};
