/** A bundled asset (`require('….mp3')`) or an absolute URL. */
export type SoundSource = number | string;

export interface SoundOptions {
  /** From 0 to 1. Default: 1. */
  volume?: number;
  isLooping?: boolean;
  /** Called when playback reaches its end or fails, but not after `stop`. */
  onEnd?: () => void;
}

export interface SoundPlayback {
  stop(): void;
}

export interface SoundPlayer {
  /** Mixes with other audio. A sound that fails to load is logged and skipped. */
  playSound(source: SoundSource, options?: SoundOptions): SoundPlayback;
}
