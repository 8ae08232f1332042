import { AssetRegistry } from 'react-native';

import type { SoundPlayer, SoundSource } from '../../../src/services/native/sound';

function resolveUrl(source: SoundSource): string {
  if (typeof source === 'string') {
    return source;
  }
  const { httpServerLocation, name, type } = AssetRegistry.getAssetByID(source);
  return `${httpServerLocation}/${name}.${type}`;
}

export const browserSound: SoundPlayer = {
  playSound: (source, { volume = 1, isLooping = false, onEnd } = {}) => {
    const audio = Object.assign(new Audio(resolveUrl(source)), { volume, loop: isLooping });
    let isStopped = false;
    audio.onended = () => onEnd?.();
    audio.play().catch((error: unknown) => {
      // Pausing a sound that is still loading rejects its play().
      if (!isStopped) {
        console.warn(`playing ${audio.src} failed`, error);
        onEnd?.();
      }
    });
    return {
      stop: () => {
        isStopped = true;
        audio.pause();
      },
    };
  },
};
