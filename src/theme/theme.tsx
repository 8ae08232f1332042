import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSettingsStore } from '../store/settings';
import { darkColors, darkTints, gradients, lightColors, lightTints, type Colors, type Tints } from './colors';
import { radii, shadows, spacing } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Tints;
  gradients: typeof gradients;
  spacing: typeof spacing;
  radii: typeof radii;
  shadows: typeof shadows;
}

const sharedTokens = { gradients, spacing, radii, shadows };

export const lightTheme: Theme = { ...sharedTokens, isDark: false, colors: lightColors, tints: lightTints };
export const darkTheme: Theme = { ...sharedTokens, isDark: true, colors: darkColors, tints: darkTints };

const ThemeContext = createContext<Theme>(lightTheme);

/** Provides the theme that the appearance setting, or else the system, selects. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useSettingsStore((state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

/** Forces the dark theme on a subtree: live, voice rooms, reels, stories and game tables. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
