import type { Network } from '../../src/services/native/network';
import { createEmitter } from '../../src/services/native/subscription';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork({ isOnline = true }: { isOnline?: boolean } = {}): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = isOnline;
  return {
    onChange: (listener) => {
      listener(isCurrentlyOnline);
      return changes.subscribe(listener);
    },
    setOnline: (value) => {
      isCurrentlyOnline = value;
      changes.emit(value);
    },
  };
}
