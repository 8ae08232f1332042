import type { HapticEffect, Haptics } from '../../src/services/native/haptics';

export interface FakeHaptics extends Haptics {
  playedEffects: HapticEffect[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return {
    playedEffects,
    playEffect: (effect) => {
      playedEffects.push(effect);
    },
  };
}
