import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../network';

export function createNetwork(): Network {
  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that requests are attempted.
    onChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
