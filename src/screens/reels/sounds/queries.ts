import { useEffect } from 'react';
import { useFileUrl } from '../../../services/api/useFileUrl';
import { useCursorList, type CursorList } from '../../../services/api/useCursorList';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useSettingsStore } from '../../../store/settings';
import type { Sound } from '../types';

export function useSounds(): CursorList<Sound> {
  return useCursorList('/sounds');
}

/** Returns a function that picks a sound's name in the app's language. */
export function useSoundName(): (name: Sound['name']) => string {
  const language = useSettingsStore((state) => state.language);
  return (name) => name[language];
}

/** Loops `sound` while it is defined. A new `restartKey` plays it from the start. */
export function useSoundLoop(sound: Sound | undefined, { volume = 1, restartKey = 0 } = {}): void {
  const player = useAdapters().sound;
  const resolveUrl = useFileUrl();
  const url = sound && resolveUrl(sound.url);
  useEffect(() => {
    const playback = url ? player.playSound(url, { isLooping: true, volume }) : undefined;
    return () => playback?.stop();
  }, [player, url, volume, restartKey]);
}
