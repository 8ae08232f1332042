import { useEffect, useState } from 'react';

import { useApi } from '../../services/api/ApiProvider';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useIsConnected } from '../../services/realtime/RealtimeProvider';
import { useAccountStorage } from '../../services/session/accountStorage';
import { logError } from '../../utils/logError';
import { useNotificationPermission, useRequestNotificationPermission } from './queries';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

/** Prompts once after sign-in. Android would allow a second prompt, which is left to the member to ask for. */
export function usePermissionPrompt(): void {
  const storage = useAccountStorage();
  const permission = useNotificationPermission();
  const { mutate: requestPermission } = useRequestNotificationPermission();

  useEffect(() => {
    async function promptOnce(): Promise<void> {
      if ((await storage.getItem(HAS_PROMPTED_KEY)) === null) {
        await storage.setItem(HAS_PROMPTED_KEY, 'true');
        requestPermission();
      }
    }
    if (permission === 'undetermined') {
      promptOnce().catch((error) => logError('prompting for notifications', error));
    }
  }, [permission, requestPermission, storage]);
}

/**
 * Sends the device token to the server on each connection, which also repeats a failed attempt.
 * Returns `local` where the device has no token, so that the app must show notifications itself.
 */
export function usePushRegistration(): 'none' | 'remote' | 'local' {
  const api = useApi();
  const { push } = useAdapters();
  const isConnected = useIsConnected();
  const isGranted = useNotificationPermission() === 'granted';
  const [delivery, setDelivery] = useState<'none' | 'remote' | 'local'>('none');

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      const registration = await push.register();
      setDelivery(registration === null ? 'local' : 'remote');
      if (registration !== null) {
        await api.request('put', '/me/push-token', { body: registration });
      }
    }
    if (isGranted && isConnected) {
      registerDevice().catch((error) => logError('registering for push notifications', error));
    }
  }, [api, isConnected, isGranted, push]);

  return isGranted ? delivery : 'none';
}
