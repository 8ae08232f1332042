import { useEffect } from 'react';

import { useSettingsStore } from '../../store/settings';
import { logError } from '../../utils/logError';
import { useApi } from '../api/ApiProvider';
import { useApiMutation } from '../api/mutations';
import type { Schemas } from '../api/types';
import { useAdapters } from '../native/AdaptersProvider';
import { useIsConnected } from '../realtime/RealtimeProvider';
import { useChannelInvalidation } from '../realtime/useChannel';
import { useCurrentUser } from './currentUser';

/** Refreshes the account when it changes, and tells the server the app's version and language. */
export function useAccountSync(): void {
  const api = useApi();
  const { appVersion } = useAdapters().config;
  const language = useSettingsStore((state) => state.language);
  const isConnected = useIsConnected();
  useChannelInvalidation(`user:${useCurrentUser().id}`, { 'me.changed': ['/me'] });

  const { mutate: reportDevice } = useApiMutation({
    mutationFn: (body: Schemas['UserUpdate']) => api.request('patch', '/me', { body }),
    // The server writes notifications in the account's language.
    invalidates: ['/notifications'],
    onError: (error) => logError('reporting the language and app version', error),
  });

  useEffect(() => {
    if (isConnected) {
      reportDevice({ language, appVersion });
    }
  }, [appVersion, isConnected, language, reportDevice]);
}
