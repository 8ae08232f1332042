export const green = {
  50: '#F0F7F4',
  100: '#DCEEE5',
  200: '#B9DDCB',
  300: '#8BC4AB',
  400: '#5DA689',
  500: '#3D8B6F',
  600: '#2E6F59',
  700: '#265849',
  800: '#21463C',
  900: '#1D3A33',
  950: '#0F211D',
} as const;

export const gold = {
  50: '#FDFBF5',
  100: '#FAF6E7',
  200: '#F5ECC4',
  300: '#EEDB9C',
  400: '#E5C76A',
  500: '#D8BA61',
  600: '#B3965A',
  700: '#947744',
  800: '#7A5F3A',
  900: '#674F32',
  950: '#3A2B19',
} as const;

export const lightColors = {
  canvas: '#F7F3E9',
  surface: '#FFFDF8',
  surfaceRaised: green[50] as string,
  text: '#0F172A',
  textSecondary: '#475569',
  textTertiary: '#5D718C',
  action: green[600] as string,
  onAction: '#FFFFFF',
  actionSoft: green[100] as string,
  goldText: gold[800] as string,
  goldAccent: '#C4912F',
  onGold: green[950] as string,
  error: '#B91C1C',
  errorSoft: '#FBE4E1',
  onError: '#FFFFFF',
  warning: '#9B6306',
  warningSoft: gold[100] as string,
  success: '#16803D',
  divider: '#E7EBE6',
  outline: '#7D9378',
  skeleton: '#E7E6DA',
  live: '#D01212',
  condolence: '#1E293B',
  onCondolence: '#FFFFFF',
  /** The `onHero` roles and `translucent` are for gradients and video, which are dark in both schemes. */
  onHero: '#FFFFFF',
  onHeroSecondary: green[100] as string,
  onHeroGold: gold[300] as string,
  translucent: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  scrimStrong: 'rgba(0, 0, 0, 0.75)',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

export const darkColors: Colors = {
  ...lightColors,
  canvas: '#0A1714',
  surface: green[950],
  surfaceRaised: green[900],
  text: '#F7F3E9',
  textSecondary: '#C7D1C8',
  textTertiary: '#A3B3A5',
  action: green[300],
  onAction: green[950],
  actionSoft: green[900],
  goldText: gold[400],
  goldAccent: '#F3BB45',
  error: '#FCA5A5',
  errorSoft: '#3F1D1D',
  onError: '#3F1D1D',
  warning: '#FBBF24',
  warningSoft: '#2A2414',
  success: green[300],
  divider: green[900],
  outline: '#7F927F',
  skeleton: green[900],
  condolence: '#475569',
};

export type TintName = 'green' | 'gold' | 'clay' | 'blue' | 'plum' | 'slate';
export type Tints = Record<TintName, { fill: string; text: string }>;

export const lightTints: Tints = {
  green: { fill: green[100], text: green[700] },
  gold: { fill: gold[200], text: gold[900] },
  clay: { fill: '#F5E1D3', text: '#8A4326' },
  blue: { fill: '#DEE8F1', text: '#2F4F6F' },
  plum: { fill: '#EBE1EE', text: '#5F3F6B' },
  slate: { fill: '#E2E8F0', text: '#1E293B' },
};

export const darkTints: Tints = {
  green: { fill: green[700], text: green[100] },
  gold: { fill: gold[900], text: gold[200] },
  clay: { fill: '#6B3822', text: '#F5E1D3' },
  blue: { fill: '#2F4F6F', text: '#DEE8F1' },
  plum: { fill: '#5F3F6B', text: '#EBE1EE' },
  slate: { fill: '#334155', text: '#E2E8F0' },
};

export type GradientName = 'hero' | 'gold' | 'clay' | 'condolence';

export const gradients: Record<GradientName, [string, string]> = {
  hero: [green[600], green[800]],
  gold: ['#F3BB45', '#C4912F'],
  clay: ['#8A4326', '#5A2A1C'],
  condolence: ['#334155', '#1E293B'],
};

/** The first three ranks, for dark screens. */
export const medalColors: readonly string[] = ['#F3BB45', '#CBD5D1', '#D9926A'];
