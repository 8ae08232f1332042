import { NavigationContainer } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, renderHook } from '@testing-library/react-native';
import { isValidElement } from 'react';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '../../src/AppProviders';
import { observeDeviceState } from '../../src/services/api/observeDeviceState';
import type { Adapters } from '../../src/services/native/adapters';
import type { User } from '../../src/services/session/currentUser';
import { useSessionStore } from '../../src/store/session';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { PHONE_METRICS } from '../phoneMetrics';
import { createUser, TRIBE } from './accounts';
import { FakeServer } from './fakeServer';
import type { Routes } from './fakeServer';

export const TEST_TOKEN = 'test-token';

export interface RenderOptions extends Partial<Adapters> {
  /** The server's answers. `GET /me` and `GET /tribe` have defaults. */
  routes?: Routes;
  /** A server to use in place of a new one, when its socket needs a script before the first render. */
  server?: FakeServer;
  /** Fields of the signed-in member, or null for no session. */
  user?: Partial<User> | null;
  /** The screen's route params. */
  params?: object;
}

interface TestEnvironment {
  adapters: Adapters;
  server: FakeServer;
}

export interface RenderedScreen extends TestEnvironment {
  /** What the screen asked of the navigator, such as `{type: 'NAVIGATE', payload: {name, params}}`. */
  navigationActions: NavigationAction[];
  unmount: () => Promise<void>;
}

const Stack = createNativeStackNavigator();

function createEnvironment(options: RenderOptions): TestEnvironment {
  const { routes = {}, server = new FakeServer(), user: userFields, params, ...adapterOverrides } = options;
  const user = userFields === null ? null : createUser(userFields);
  server.setRoutes(routes);
  server.setDefaultRoutes({ 'GET /me': user, 'GET /tribe': TRIBE });
  const adapters = createFakeAdapters({ transport: server, ...adapterOverrides });
  observeDeviceState(adapters.network);
  useSessionStore.setState({ isRestored: true, session: user && { token: TEST_TOKEN, user } });
  return { adapters, server };
}

function Providers({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <AppProviders adapters={adapters}>{children}</AppProviders>
    </SafeAreaProvider>
  );
}

/** Renders an element, or a screen component with its route props, inside the app's real providers. */
export async function renderScreen<Props>(
  content: ReactElement | ComponentType<Props>,
  options: RenderOptions = {},
): Promise<RenderedScreen> {
  const environment = createEnvironment(options);
  const navigationActions: NavigationAction[] = [];
  const component = (isValidElement(content) ? () => content : content) as ComponentType;
  const { unmount } = await render(
    <Providers adapters={environment.adapters}>
      <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test" component={component} initialParams={options.params} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  return { ...environment, navigationActions, unmount };
}

/** Renders a hook inside the app's real providers. */
export async function renderAppHook<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
): Promise<TestEnvironment & { result: { current: Result }; unmount: () => Promise<void> }> {
  const environment = createEnvironment(options);
  const { result, unmount } = await renderHook(useHook, {
    wrapper: ({ children }: PropsWithChildren) => (
      <Providers adapters={environment.adapters}>{children}</Providers>
    ),
  });
  return { ...environment, result, unmount };
}
