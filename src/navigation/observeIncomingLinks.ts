import type { Adapters } from '../services/native/adapters';
import type { Unsubscribe } from '../services/native/subscription';
import { logError } from '../utils/logError';
import { openPath, openTarget, parseLinkPath } from './links';

function openUrl(url: string | null): void {
  const path = url === null ? null : parseLinkPath(url);
  if (path !== null) {
    openPath(path);
  }
}

/** Opens the link or notification that launched the app, and each one that is tapped later. */
export function observeIncomingLinks({ links, push }: Pick<Adapters, 'links' | 'push'>): Unsubscribe {
  links.getInitialUrl().then(openUrl, (error) => logError('reading the launch URL', error));
  const subscriptions = [links.onUrl(openUrl), push.onOpen(openTarget)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
