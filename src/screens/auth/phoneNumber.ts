import { extractDigits } from '../../utils/numbers';

const DEFAULT_COUNTRY_PREFIX = '+966';
const SAUDI_MOBILE = /^\+9665\d{8}$/;
const E164 = /^\+[1-9]\d{7,14}$/;

/** Returns the country prefix that `text` implies, or null if it carries its own. */
export function getImpliedPrefix(text: string): string | null {
  return text.includes('+') || /^(00|966)/.test(extractDigits(text)) ? null : DEFAULT_COUNTRY_PREFIX;
}

/** Returns `text` in E.164 form, or null if it cannot be a mobile number. The server validates it again. */
export function parsePhoneNumber(text: string): string | null {
  if (/[A-Za-z\u0621-\u064A]/.test(text)) {
    return null;
  }
  const significantDigits = extractDigits(text).replace(/^0+/, '');
  const phone = `${getImpliedPrefix(text) ?? '+'}${significantDigits}`.replace(/^\+9660/, '+966');
  return (phone.startsWith(DEFAULT_COUNTRY_PREFIX) ? SAUDI_MOBILE : E164).test(phone) ? phone : null;
}

/** Groups a Saudi number's digits, and isolates any number so that it reads left to right. */
export function formatPhoneNumber(phone: string): string {
  return `\u2066${phone.replace(/^(\+966)(\d{2})(\d{3})(\d{4})$/, '$1 $2 $3 $4')}\u2069`;
}
