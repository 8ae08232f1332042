import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { i18n } from '../i18n/i18n';
import { removeBidiControls } from './bidi';

/** Cleans text as the server does: bidi overrides and NUL removed, NFC, trimmed. */
export function cleanText(text: string): string {
  return removeBidiControls(text).replaceAll('\0', '').normalize('NFC').trim();
}

/** Counts the graphemes of the cleaned text, which is what every length limit measures. */
export function countCharacters(text: string): number {
  return countGraphemes(cleanText(text));
}

interface TextLimits {
  /** Default: 1. Pass 0 for an optional field. */
  minLength?: number;
  maxLength: number;
}

/** Returns the schema of a text field. It outputs cleaned text and translated messages. */
export function createTextSchema({ minLength = 1, maxLength }: TextLimits): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => countGraphemes(text) >= minLength, {
      error: ({ input }) =>
        input === '' ? i18n.t('validation.required') : i18n.t('validation.tooShort', { count: minLength }),
    })
    .refine((text) => countGraphemes(text) <= maxLength, {
      error: () => i18n.t('validation.tooLong', { count: maxLength }),
    });
}

const NAME_PARTICLES: ReadonlySet<string> = new Set(['بن', 'ابن', 'بنت', 'آل', 'ال', 'bin', 'bint', 'al']);
const DEFINITE_ARTICLE = /^ال(?=..)/;

/** Returns the initials of the first and last name, skipping particles and the definite article. */
export function getInitials(name: string): string[] {
  const words = cleanText(name)
    .split(/\s+/)
    .filter((word) => word !== '' && !NAME_PARTICLES.has(word.toLowerCase()));
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords.map((word) => {
    const [initial = ''] = splitGraphemes(word.replace(DEFINITE_ARTICLE, ''));
    return initial.toUpperCase();
  });
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | undefined | null | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins lines into paragraphs, skipping the lines and paragraphs that are empty. */
export function joinParagraphs(paragraphs: readonly (readonly (string | undefined)[])[]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

/** Shortens `text` to at most `maxLength` graphemes, the ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  const graphemes = [...splitGraphemes(text)];
  return graphemes.length <= maxLength ? text : `${graphemes.slice(0, maxLength - 1).join('')}…`;
}

const COMPOUND_NAME_PREFIXES: ReadonlySet<string> = new Set(['أبو', 'ابو', 'أم', 'ام', 'عبد', 'abu', 'umm']);

/** Returns the first word of a name, or the first two of a compound such as أبو مشعل. */
export function getGivenName(name: string): string {
  const words = cleanText(name).split(/\s+/);
  return words.slice(0, COMPOUND_NAME_PREFIXES.has(words[0]?.toLowerCase() ?? '') ? 2 : 1).join(' ');
}
