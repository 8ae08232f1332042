import type { Links } from '../../src/services/native/links';
import { createEmitter } from '../../src/services/native/subscription';

export interface FakeLinks extends Links {
  openedUrls: string[];
  /** Simulates a tap on a link while the app is running. */
  emitUrl(url: string): void;
}

export function createFakeLinks(initialUrl: string | null = null): FakeLinks {
  const incomingUrls = createEmitter<string>();
  const openedUrls: string[] = [];
  return {
    openedUrls,
    emitUrl: incomingUrls.emit,
    onUrl: incomingUrls.subscribe,
    getInitialUrl: async () => initialUrl,
    openUrl: async (url) => {
      openedUrls.push(url);
    },
  };
}
