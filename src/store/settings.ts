import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Language = 'ar' | 'en';
export type Appearance = 'system' | 'light' | 'dark';
export type TextSize = 'standard' | 'large' | 'largest';

export const SETTINGS_STORAGE_KEY = 'ezwa.settings';

const TEXT_SCALES: Record<TextSize, number> = { standard: 1, large: 1.15, largest: 1.3 };

interface SettingsState {
  language: Language;
  appearance: Appearance;
  textSize: TextSize;
  setLanguage: (language: Language) => void;
  setAppearance: (appearance: Appearance) => void;
  setTextSize: (textSize: TextSize) => void;
}

/** Preferences of the device. They hold no account data, so they outlive a sign-out. */
export const useSettingsStore = create<SettingsState>()(
  persist(
    (set) => ({
      language: 'ar',
      appearance: 'system',
      textSize: 'standard',
      setLanguage: (language) => set({ language }),
      setAppearance: (appearance) => set({ appearance }),
      setTextSize: (textSize) => set({ textSize }),
    }),
    { name: SETTINGS_STORAGE_KEY, storage: createJSONStorage(() => AsyncStorage) },
  ),
);

/** Returns the factor that the text size setting applies on top of the system's font scale. */
export function useTextScale(): number {
  return useSettingsStore((state) => TEXT_SCALES[state.textSize]);
}
