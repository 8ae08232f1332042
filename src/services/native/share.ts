export interface Sharing {
  /** Opens the share sheet. Resolves also when the user dismisses it. */
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
