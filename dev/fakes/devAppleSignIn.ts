import type { AppleSignIn } from '../../src/services/native/appleSignIn';

const APPLE_SUBJECT = 'dev-apple-account';

/** Stands in for Apple's dialog: the dev server's local issuer signs the token of one test account. */
export function createDevAppleSignIn(serverUrl: string): AppleSignIn {
  return {
    isAvailable: true,
    requestCredential: async (nonce) => {
      const response = await fetch(`${serverUrl}/dev/apple-authorizations`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ subject: APPLE_SUBJECT, nonce }),
      });
      if (!response.ok) {
        throw new Error(`POST /dev/apple-authorizations answered ${response.status}`);
      }
      const { identityToken, authorizationCode } = await response.json();
      return { identityToken, authorizationCode, fullName: 'سعود بن ناصر' };
    },
  };
}
