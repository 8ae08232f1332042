import { useCallback } from 'react';

import { useAdapters } from '../native/AdaptersProvider';

/** Returns a function that makes a file URL absolute. The server's own files have relative URLs. */
export function useFileUrl(): (url: string) => string {
  const { serverUrl } = useAdapters().config;
  return useCallback((url) => (url.startsWith('/') ? serverUrl + url : url), [serverUrl]);
}
