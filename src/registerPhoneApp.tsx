// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { registerGlobals } from '@livekit/react-native';
import { useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import type { Adapters } from './services/native/adapters';
import type { AppConfig } from './services/native/config';
import { registerCallService } from './services/native/phone/callAudio';
import { registerNotificationHandlers } from './services/native/phone/push';

/** Call at the top level of an entry point: Android can deliver a notification tap before any view exists. */
export function registerPhoneApp(
  App: ComponentType<{ adapters: Adapters }>,
  createAdapters: (config: AppConfig) => Adapters,
): void {
  registerGlobals();
  registerNotificationHandlers();
  registerCallService();

  /** Receives the build settings as initial props from MainActivity or SceneDelegate. */
  function Root({ serverUrl, appVersion }: AppConfig): ReactElement {
    const [adapters] = useState(() => createAdapters({ serverUrl, appVersion }));
    return <App adapters={adapters} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
