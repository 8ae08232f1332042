import { useCallback } from 'react';
import { create } from 'zustand';

import { useTribe } from '../services/api/useTribe';
import { onSessionEnd } from '../store/session';
import type { Target } from './types';

/** Separates the app's links from API routes when both share an origin. */
const LINK_PATH_PREFIX = '/app/';
const APP_URL = /^ezwa:\/\/(.*)$/i;
const WEB_URL = /^https?:\/\/[^/]+\/app\/(.*)$/i;

export type Destination = { path: string } | { target: Target };

/** Holds the latest destination until an active member's navigator is ready to open it. */
export const usePendingDestination = create<{ destination: Destination | null }>(() => ({
  destination: null,
}));

onSessionEnd(() => usePendingDestination.setState({ destination: null }));

/** Opens the screen of a link path, such as `news/42`. */
export function openPath(path: string): void {
  usePendingDestination.setState({ destination: { path } });
}

/** Opens the screen that the target's feature has registered for its type. */
export function openTarget(target: Target): void {
  usePendingDestination.setState({ destination: { target } });
}

/** Returns the link path of a deep link or universal link, or null for any other URL. */
export function parseLinkPath(url: string): string | null {
  const match = APP_URL.exec(url) ?? WEB_URL.exec(url);
  return match?.[1] ?? null;
}

/** Falls back to the app's own scheme while `linkBaseUrl` is unknown. */
export function buildShareLink(linkBaseUrl: string | undefined, path: string): string {
  return linkBaseUrl ? linkBaseUrl + LINK_PATH_PREFIX + path : `ezwa://${path}`;
}

/** Returns a function that turns a link path into the URL to share. */
export function useShareLink(): (path: string) => string {
  const linkBaseUrl = useTribe().data?.linkBaseUrl;
  return useCallback((path) => buildShareLink(linkBaseUrl, path), [linkBaseUrl]);
}
