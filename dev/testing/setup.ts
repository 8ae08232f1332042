import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { useOverlayStore } from '../../src/components/ui/overlays';
import { useSessionStore } from '../../src/store/session';
import { useSettingsStore } from '../../src/store/settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// React Query's garbage collection timers last a day, and must not keep the Jest process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => Object(setTimeout(callback, delayMs)).unref(),
  clearTimeout: (timer: number | undefined) => clearTimeout(timer),
  setInterval: (callback, delayMs) => Object(setInterval(callback, delayMs)).unref(),
  clearInterval: (timer: number | undefined) => clearInterval(timer),
});

beforeEach(() => {
  clearAllMockStorages();
  useOverlayStore.setState(useOverlayStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
  useSettingsStore.setState(useSettingsStore.getInitialState());
});
