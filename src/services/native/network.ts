import type { Unsubscribe } from './subscription';

export interface Network {
  /** Calls `listener` with the current state, and again after each change. */
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
