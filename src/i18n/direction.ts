import { createContext, useContext } from 'react';
import { useSettingsStore, type Language } from '../store/settings';
import type { Direction } from '../utils/bidi';

export const LANGUAGE_DIRECTIONS: Record<Language, Direction> = { ar: 'rtl', en: 'ltr' };

export const DirectionContext = createContext<Direction | null>(null);

/** Returns the direction of the nearest `DirectionView`, or else of the selected language. */
export function useDirection(): Direction {
  const language = useSettingsStore((state) => state.language);
  return useContext(DirectionContext) ?? LANGUAGE_DIRECTIONS[language];
}
