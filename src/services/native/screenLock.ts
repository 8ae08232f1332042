export interface ScreenLock {
  /** Stops the phone from locking itself, until the returned function is called. */
  preventLock(): () => void;
}
