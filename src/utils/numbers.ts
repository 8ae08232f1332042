const NON_WESTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Converts Arabic-Indic and Persian digits to Western digits. */
export function normalizeDigits(text: string): string {
  // Both ranges start at a multiple of 16, so the low four bits are the digit's value.
  return text.replace(NON_WESTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns only the digits of `text`, as Western digits. */
export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

const numberFormat = new Intl.NumberFormat('en-US');

/** Formats with Western digits and thousands separators in both languages: 1,250. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats a timer as m:ss, or h:mm:ss from one hour. A negative duration shows as 0:00. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationSeconds));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
