import type { Unsubscribe } from './subscription';

export interface Links {
  /** Returns the deep link or universal link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports links that arrive while the app is running. */
  onUrl(listener: (url: string) => void): Unsubscribe;
  /** Opens an `https:`, `mailto:` or `tel:` URL in another app. */
  openUrl(url: string): Promise<void>;
}
