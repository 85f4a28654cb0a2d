const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;
const WHITESPACE_AND_DIRECTION_MARKS = /[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Converts Arabic-Indic and Persian digits to Latin, and strips whitespace and direction marks. */
export function normalizeDigits(text: string): string {
  return text
    .replace(WHITESPACE_AND_DIRECTION_MARKS, '')
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO));
}

/** Returns null unless `text` is a non-negative integer of at most nine digits. */
export function parseInteger(text: string): number | null {
  const digits = normalizeDigits(text);
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
