import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DirectionView } from './components/ui/DirectionView';
import { OverlayHost } from './components/ui/OverlayHost';
import './i18n/i18n';
import type { Adapters } from './services/native/adapters';
import { AdaptersProvider } from './services/native/AdaptersProvider';
import { SessionProvider } from './services/session/SessionProvider';
import { useSessionStore } from './store/session';
import { ThemeProvider } from './theme/theme';

/** Everything that a screen needs above it, apart from safe-area insets and a navigator. */
export function AppProviders({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>): ReactElement {
  const session = useSessionStore((state) => state.session);
  return (
    <AdaptersProvider adapters={adapters}>
      <GestureHandlerRootView style={styles.root}>
        <adapters.keyboard.Provider>
          <ThemeProvider>
            <DirectionView style={styles.root}>
              <SessionProvider session={session}>{children}</SessionProvider>
              <OverlayHost />
            </DirectionView>
          </ThemeProvider>
        </adapters.keyboard.Provider>
      </GestureHandlerRootView>
    </AdaptersProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
