import type { ClipText } from '../types';

/** Each font's size and line height on the reference canvas, chosen so that all look equally large. */
export const TEXT_FONTS: Record<
  ClipText['font'],
  { fontFamily: string; fontSize: number; lineHeight: number }
> = {
  ruqaa: { fontFamily: 'ArefRuqaa-Bold', fontSize: 84, lineHeight: 140 },
  kufi: { fontFamily: 'ReemKufi-Bold', fontSize: 68, lineHeight: 108 },
  marhey: { fontFamily: 'Marhey-Bold', fontSize: 62, lineHeight: 108 },
  rakkas: { fontFamily: 'Rakkas-Regular', fontSize: 80, lineHeight: 120 },
  tajawal: { fontFamily: 'Tajawal-Bold', fontSize: 64, lineHeight: 100 },
};

const DARK_CONTRAST = '#0F211D';
const LIGHT_CONTRAST = '#FFFDF8';

/** These are part of the member's artwork, so they do not follow the theme. `contrast` fills labels and outlines. */
export const TEXT_COLORS: Record<ClipText['color'], { fill: string; contrast: string }> = {
  cream: { fill: '#FCEFC0', contrast: DARK_CONTRAST },
  white: { fill: '#FFFFFF', contrast: DARK_CONTRAST },
  gold: { fill: '#F3BB45', contrast: DARK_CONTRAST },
  mint: { fill: '#9FE0C2', contrast: DARK_CONTRAST },
  sky: { fill: '#9CD2F7', contrast: DARK_CONTRAST },
  rose: { fill: '#FFA9BF', contrast: DARK_CONTRAST },
  green: { fill: '#1F6B50', contrast: LIGHT_CONTRAST },
  red: { fill: '#C21F1F', contrast: LIGHT_CONTRAST },
  black: { fill: '#14110D', contrast: LIGHT_CONTRAST },
};

export const FONT_NAMES = Object.keys(TEXT_FONTS) as ClipText['font'][];
export const COLOR_NAMES = Object.keys(TEXT_COLORS) as ClipText['color'][];

export const NEXT_EFFECT: Record<ClipText['effect'], ClipText['effect']> = {
  shadow: 'label',
  label: 'outline',
  outline: 'glow',
  glow: 'shadow',
};
