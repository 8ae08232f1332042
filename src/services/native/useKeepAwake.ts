import { useEffect } from 'react';

import { useAdapters } from './AdaptersProvider';

/** Keeps the screen on while the component is mounted. Locking would stop a camera or drop a player. */
export function useKeepAwake(): void {
  const { screenLock } = useAdapters();
  useEffect(() => screenLock.preventLock(), [screenLock]);
}
