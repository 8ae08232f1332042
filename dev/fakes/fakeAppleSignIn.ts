import type { AppleCredential, AppleSignIn } from '../../src/services/native/appleSignIn';

export interface FakeAppleSignIn extends AppleSignIn {
  /** The next result. Null simulates a cancellation. */
  credential: AppleCredential | null;
  receivedNonces: string[];
}

export function createFakeAppleSignIn(credential: AppleCredential | null = null): FakeAppleSignIn {
  const appleSignIn: FakeAppleSignIn = {
    isAvailable: true,
    credential,
    receivedNonces: [],
    requestCredential: async (nonce) => {
      appleSignIn.receivedNonces.push(nonce);
      return appleSignIn.credential;
    },
  };
  return appleSignIn;
}
