import { normalizeDigits } from './digits';
import { isolateLtr } from './text';

export const OMAN_CALLING_CODE = '+968';

const PUNCTUATION = /[-.()]/g;
const MOBILE_NUMBER = /^(?:(?:\+|00)?968)?([79]\d{7})$/;

/** Returns the E.164 form of an Omani mobile number, or null for any other text. */
export function parseMobileNumber(text: string): string | null {
  const match = MOBILE_NUMBER.exec(normalizeDigits(text).replace(PUNCTUATION, ''));
  return match ? OMAN_CALLING_CODE + match[1] : null;
}

/** Formats an Omani E.164 number as `+968 9212 3456`, left to right in both languages. */
export function formatPhone(phone: string): string {
  return isolateLtr(phone.replace(/^(\+968)(\d{4})(\d{4})$/, '$1\u00a0$2\u00a0$3'));
}
