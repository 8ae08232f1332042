/** Holds the session token in the iOS Keychain or the Android Keystore. */
export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
