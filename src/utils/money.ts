import { normalizeDigits } from './digits';

export const BAISA_PER_RIAL = 1000;
const FRACTION_DIGIT_COUNT = 3;
const MAX_SHORT_AMOUNT_LENGTH = 5;

type ParsedPrice = { baisa: number } | { error: 'invalid' | 'ambiguous' };

/** Formats integer baisa as rials with three decimals. There is no grouping, so `parsePrice` reverses it. */
export function formatAmount(baisa: number): string {
  return (baisa / BAISA_PER_RIAL).toFixed(FRACTION_DIGIT_COUNT);
}

/** Like `formatAmount`, without the fraction when it is zero. */
export function formatCompactAmount(baisa: number): string {
  return formatAmount(baisa).replace(/\.000$/, '');
}

/** Fits a calendar cell: no trailing zeros, and a plus sign replaces a fraction that is too long. */
export function formatShortAmount(baisa: number): string {
  const rials = baisa / BAISA_PER_RIAL;
  const isExact = Number.isInteger(rials) || String(rials).length <= MAX_SHORT_AMOUNT_LENGTH;
  return isExact ? String(rials) : `${Math.floor(rials)}+`;
}

/** Inserts thousands separators into a formatted `amount`, for display only. */
export function groupThousands(amount: string): string {
  return amount.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Parses a typed price in rials into integer baisa. */
export function parsePrice(text: string): ParsedPrice {
  const normalized = normalizeDigits(text).replace(/٫/g, '.').replace(/[،٬]/g, ',');
  // The rial has three decimals, so "1,500" can mean 1.500 or 1500.
  if (/^\d+,\d{3}$/.test(normalized)) {
    return { error: 'ambiguous' };
  }
  const [, rials = '', fraction = ''] = /^(\d{0,9})(?:[.,](\d{0,3}))?$/.exec(normalized) ?? [];
  if (rials === '' && fraction === '') {
    return { error: 'invalid' };
  }
  return { baisa: Number(rials + fraction.padEnd(FRACTION_DIGIT_COUNT, '0')) };
}
