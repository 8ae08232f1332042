import { useCallback, useEffect, useRef, useState } from 'react';

import { useApi } from './ApiProvider';
import type { Api } from './createApi';

export interface Upload {
  /** `api.upload` with this hook's progress and cancellation. */
  uploadFile: Api['upload'];
  /** The fraction sent, from 0 to 1, or null while no upload is running. */
  progress: number | null;
  cancelUpload: () => void;
}

/** Tracks one upload at a time, and cancels it when the component unmounts. */
export function useUpload(): Upload {
  const api = useApi();
  const [progress, setProgress] = useState<number | null>(null);
  const abortController = useRef<AbortController | null>(null);

  const cancelUpload = useCallback(() => abortController.current?.abort(), []);
  useEffect(() => cancelUpload, [cancelUpload]);

  const uploadFile: Api['upload'] = useCallback(
    async (method, path, options) => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      setProgress(0);
      try {
        return await api.upload(method, path, { ...options, signal, onProgress: setProgress });
      } finally {
        setProgress(null);
      }
    },
    [api],
  );

  return { uploadFile, progress, cancelUpload };
}
