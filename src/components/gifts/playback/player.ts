import { useEffect, useEffectEvent } from 'react';

import type { Playback } from './queueState';

export interface PlayerProps {
  playback: Playback;
  onFinish: () => void;
}

/** Calls `onTimeout` once `delayMs` has passed since mounting or since `delayMs` last changed. */
export function useTimeout(onTimeout: () => void, delayMs: number): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
