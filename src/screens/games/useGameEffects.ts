import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useEffectEvent, useRef } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import callSound from '../../../assets/sounds/games/call.mp3';
import cardSound from '../../../assets/sounds/games/card.mp3';
import dealSound from '../../../assets/sounds/games/deal.mp3';
import defeatSound from '../../../assets/sounds/games/defeat.mp3';
import eatSound from '../../../assets/sounds/games/eat.mp3';
import lossSound from '../../../assets/sounds/games/loss.mp3';
import turnSound from '../../../assets/sounds/games/turn.mp3';
import winSound from '../../../assets/sounds/games/win.mp3';
import { useAdapters } from '../../services/native/AdaptersProvider';
import type { HapticEffect } from '../../services/native/haptics';

export type GameEffect = 'card' | 'deal' | 'call' | 'eat' | 'defeat' | 'turn' | 'win' | 'loss';

const EFFECTS: Record<GameEffect, { sound: number; haptic?: HapticEffect }> = {
  card: { sound: cardSound },
  deal: { sound: dealSound },
  call: { sound: callSound },
  eat: { sound: eatSound, haptic: 'selection' },
  defeat: { sound: defeatSound, haptic: 'heavy' },
  turn: { sound: turnSound, haptic: 'medium' },
  win: { sound: winSound, haptic: 'success' },
  loss: { sound: lossSound, haptic: 'warning' },
};

interface GameSettings {
  isSoundEnabled: boolean;
  toggleSound: () => void;
}

/** A preference of the device that every game shares. */
export const useGameSettings = create<GameSettings>()(
  persist(
    (set) => ({
      isSoundEnabled: true,
      toggleSound: () => set((settings) => ({ isSoundEnabled: !settings.isSoundEnabled })),
    }),
    { name: 'ezwa.gameSettings', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

/** Returns a function that plays an effect's sound, unless sound is off, and its haptic. */
export function usePlayEffect(): (effect: GameEffect) => void {
  const adapters = useAdapters();
  return (effect) => {
    const { sound, haptic } = EFFECTS[effect];
    if (useGameSettings.getState().isSoundEnabled) {
      adapters.sound.playSound(sound);
    }
    if (haptic) {
      adapters.haptics.playEffect(haptic);
    }
  };
}

/** Plays `effect` whenever `trigger` changes to a value other than null, but not on the first render. */
export function useEffectOnChange(effect: GameEffect, trigger: string | number | null): void {
  const playEffect = usePlayEffect();
  const play = useEffectEvent(() => playEffect(effect));
  const previousTrigger = useRef(trigger);
  useEffect(() => {
    if (trigger !== null && trigger !== previousTrigger.current) {
      play();
    }
    previousTrigger.current = trigger;
  }, [trigger]);
}
