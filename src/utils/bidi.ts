export type Direction = 'rtl' | 'ltr';

const RTL_LETTER = /[\u0590-\u065F\u066E-\u06D3\u0750-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LTR_LETTER = /[A-Za-z\u00C0-\u024F\u0370-\u052F]/;
const BIDI_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
const DIRECTION_MARKS: Record<Direction, string> = { rtl: '\u200F', ltr: '\u200E' };

/** Removes the embedding, override and isolate characters, which can reorder the surrounding text. */
export function removeBidiControls(text: string): string {
  return text.replace(BIDI_CONTROLS, '');
}

/** Wraps `text` in U+2068…U+2069 when it has letters that run against `sentenceDirection`. */
export function isolateText(text: string, sentenceDirection: Direction): string {
  const oppositeLetter = sentenceDirection === 'rtl' ? LTR_LETTER : RTL_LETTER;
  const plainText = removeBidiControls(text);
  return oppositeLetter.test(plainText) ? `\u2068${plainText}\u2069` : plainText;
}

/**
 * Prefixes a direction mark to mixed-script `text` whose first letter runs against `direction`.
 * Android ignores `writingDirection` and takes the base direction from the first letter.
 */
export function applyBaseDirection(text: string, direction: Direction): string {
  const rtlIndex = text.search(RTL_LETTER);
  const ltrIndex = text.search(LTR_LETTER);
  if (rtlIndex < 0 || ltrIndex < 0) {
    return text;
  }
  const firstLetterDirection = rtlIndex < ltrIndex ? 'rtl' : 'ltr';
  return firstLetterDirection === direction ? text : DIRECTION_MARKS[direction] + text;
}
