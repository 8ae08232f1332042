import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Network } from '../native/network';

/** Feeds connectivity and foreground state to React Query, from which the rest of the app reads them. */
export function observeDeviceState(network: Network): void {
  onlineManager.setEventListener((setOnline) => network.onChange(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}
