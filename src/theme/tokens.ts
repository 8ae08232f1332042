export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
  listGap: 12,
  sectionGap: 24,
} as const;

export const radii = { tag: 8, input: 12, row: 16, card: 20, sheet: 24, pill: 999 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  sm: '0 1px 2px rgba(15, 23, 42, 0.05)',
  md: '0 4px 6px rgba(15, 23, 42, 0.1)',
  lg: '0 10px 15px rgba(15, 23, 42, 0.1)',
  docked: '0 -4px 15px rgba(15, 23, 42, 0.08)',
} as const;

/** Animation durations in milliseconds. */
export const durations = { fast: 150, normal: 220, slow: 300 } as const;

export const MIN_TOUCH_TARGET = 44;

/** PostScript names of the files in assets/fonts. */
export const fonts = {
  regular: 'Tajawal-Regular',
  medium: 'Tajawal-Medium',
  bold: 'Tajawal-Bold',
  calligraphy: 'ArefRuqaa-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  display: { fontSize: 30, lineHeight: 40, weight: 'bold' },
  headline: { fontSize: 24, lineHeight: 34, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 30, weight: 'bold' },
  subtitle: { fontSize: 18, lineHeight: 28, weight: 'bold' },
  reading: { fontSize: 18, lineHeight: 32, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  bodySmall: { fontSize: 14, lineHeight: 22, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 18, weight: 'regular' },
  micro: { fontSize: 11, lineHeight: 16, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof typography;
