import type { SoundPlayer, SoundSource } from '../../src/services/native/sound';

export interface FakeSound extends SoundPlayer {
  playedSources: SoundSource[];
}

const silentPlayer: SoundPlayer = { playSound: () => ({ stop: () => undefined }) };

/** Records each source, then passes it to `player`. */
export function createFakeSound(player: SoundPlayer = silentPlayer): FakeSound {
  const playedSources: SoundSource[] = [];
  return {
    playedSources,
    playSound: (source, options) => {
      playedSources.push(source);
      return player.playSound(source, options);
    },
  };
}
