import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { logError } from '../../utils/logError';
import { useAdapters } from '../native/AdaptersProvider';
import type { PermissionStatus } from '../native/permissions';

function logPermissionError(error: unknown): void {
  logError('Reading the microphone permission', error);
}

/** Asks for the microphone when `isNeeded` becomes true, and notices a grant made in the system's settings. */
export function useMicrophonePermission(isNeeded: boolean): PermissionStatus {
  const { permissions } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    if (!isNeeded) {
      return undefined;
    }
    permissions.requestPermission('microphone').then(setStatus, logPermissionError);
    return focusManager.subscribe(() => {
      permissions
        .checkPermission('microphone')
        .then((current) => current === 'granted' && setStatus(current), logPermissionError);
    });
  }, [isNeeded, permissions]);

  return status;
}
