export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple sends the name on the first authorisation only. */
  fullName: string | null;
}

export interface AppleSignIn {
  isAvailable: boolean;
  /**
   * Returns null when the user cancels. The identity token's `nonce` claim is
   * the hexadecimal SHA-256 digest of `nonce`.
   */
  requestCredential(nonce: string): Promise<AppleCredential | null>;
}
