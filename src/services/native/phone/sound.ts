import { Image } from 'react-native';
import Sound from 'react-native-sound';

import type { SoundOptions, SoundPlayback, SoundPlayer, SoundSource } from '../sound';

const LOOP_FOREVER = -1;

/** An asset resolves to a Metro URL, a file in the iOS bundle or the name of an Android raw resource. */
function resolveUri(source: SoundSource): string {
  const uri = typeof source === 'string' ? source : Image.resolveAssetSource(source)?.uri;
  if (!uri) {
    throw new Error(`sound source ${source} is neither a bundled asset nor a URL`);
  }
  return uri;
}

function playSound(
  source: SoundSource,
  { volume = 1, isLooping = false, onEnd }: SoundOptions = {},
): SoundPlayback {
  let isStopped = false;
  const player = new Sound(resolveUri(source), '', (error) => {
    if (isStopped) {
      player.release();
    } else if (error) {
      console.warn(`loading sound ${source} failed`, error);
      onEnd?.();
    } else {
      player.setVolume(volume).setNumberOfLoops(isLooping ? LOOP_FOREVER : 0);
      player.play(() => {
        player.release();
        onEnd?.();
      });
    }
  });
  return {
    stop: () => {
      isStopped = true;
      player.release();
    },
  };
}

export const sound: SoundPlayer = { playSound };
