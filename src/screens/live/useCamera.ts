import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../components/ui/EmptyState';
import type { MediaClient } from '../../services/native/realtimeMedia';
import { usePermission } from '../../services/native/usePermission';
import { logError } from '../../utils/logError';

export type CapturePermission = 'camera' | 'microphone';

export interface CaptureAccess {
  isGranted: boolean;
  deniedPermission: CapturePermission | null;
}

/** Asks for the camera and then for the microphone, because a phone shows one prompt at a time. */
export function useCaptureAccess(isNeeded: boolean): CaptureAccess {
  const camera = usePermission('camera', isNeeded);
  const microphone = usePermission('microphone', isNeeded && camera === 'granted');
  return {
    isGranted: camera === 'granted' && microphone === 'granted',
    deniedPermission: camera === 'denied' ? 'camera' : microphone === 'denied' ? 'microphone' : null,
  };
}

/** Starts the client's camera when `isGranted`. Returns what to show if that failed. */
export function useCameraStart(client: MediaClient | null, isGranted: boolean): EmptyStateProps | null {
  const { t } = useTranslation('live');
  const [hasFailed, setHasFailed] = useState(false);
  const startCamera = useCallback(() => {
    client?.startCamera().then(
      () => setHasFailed(false),
      (error: unknown) => {
        logError('Starting the camera', error);
        setHasFailed(true);
      },
    );
  }, [client]);

  useEffect(() => {
    if (isGranted) {
      startCamera();
    }
  }, [isGranted, startCamera]);

  return hasFailed
    ? {
        icon: 'camera-off-outline',
        title: t('setup.cameraFailedTitle'),
        message: t('setup.cameraFailedMessage'),
        action: { label: t('setup.retryCamera'), icon: 'refresh', onPress: startCamera },
      }
    : null;
}
