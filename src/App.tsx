import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from './AppProviders';
import { LaunchScreen } from './navigation/LaunchScreen';
import { observeIncomingLinks } from './navigation/observeIncomingLinks';
import { RootNavigator } from './navigation/RootNavigator';
import { observeDeviceState } from './services/api/observeDeviceState';
import type { Adapters } from './services/native/adapters';
import { restoreSession } from './services/session/session';
import { useSessionStore } from './store/session';

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const isRestored = useSessionStore((state) => state.isRestored);

  useEffect(() => {
    observeDeviceState(adapters.network);
    restoreSession(adapters);
    return observeIncomingLinks(adapters);
  }, [adapters]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {isRestored ? (
        <AppProviders adapters={adapters}>
          <RootNavigator />
        </AppProviders>
      ) : (
        <LaunchScreen />
      )}
    </SafeAreaProvider>
  );
}
