import type { LocalFile } from './files';

/**
 * Keeps files across restarts. Persist the key and never the URI, because iOS
 * moves the app's directory on each update.
 */
export interface DraftFiles {
  /** Copies `file` into permanent storage and returns its key. */
  saveFile(file: LocalFile): Promise<string>;
  /** Returns the current URI of a saved file, or null if it no longer exists. */
  getFileUri(key: string): Promise<string | null>;
  /** Succeeds also when no file has this key. */
  deleteFile(key: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
