import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface GiftEffectsState {
  areEffectsEnabled: boolean;
  setEffectsEnabled: (areEffectsEnabled: boolean) => void;
}

/** A preference of the device, so it outlives a sign-out. */
export const useGiftEffectsStore = create<GiftEffectsState>()(
  persist(
    (set) => ({
      areEffectsEnabled: true,
      setEffectsEnabled: (areEffectsEnabled) => set({ areEffectsEnabled }),
    }),
    { name: 'ezwa.giftEffects', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
