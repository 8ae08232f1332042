import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { logError } from '../../utils/logError';
import { useAdapters } from './AdaptersProvider';
import type { PermissionName, PermissionStatus } from './permissions';

/** Asks for a permission when `isNeeded` becomes true, and notices a grant made in the system's settings. */
export function usePermission(name: PermissionName, isNeeded = true): PermissionStatus {
  const { permissions } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    if (!isNeeded) {
      return undefined;
    }
    const logFailure = (error: unknown): void => logError(`reading the ${name} permission`, error);
    permissions.requestPermission(name).then(setStatus, logFailure);
    return focusManager.subscribe(() => {
      permissions
        .checkPermission(name)
        .then((current) => current === 'granted' && setStatus(current), logFailure);
    });
  }, [name, isNeeded, permissions]);

  return status;
}
