import { MAX_PRICE } from '@/constants/limits';

import { formatCompactAmount, parsePrice } from './money';

export type PriceRangeText = Record<'minPrice' | 'maxPrice', string>;

interface ParsedLimit {
  baisa?: number;
  error?: 'invalid' | 'ambiguous' | 'tooHigh' | 'belowMinimum';
}

export function formatPriceLimit(baisa: number | undefined): string {
  return baisa === undefined ? '' : formatCompactAmount(baisa);
}

function parsePriceLimit(text: string): ParsedLimit {
  if (text.trim() === '') {
    return {};
  }
  const price = parsePrice(text);
  return 'baisa' in price && price.baisa > MAX_PRICE ? { error: 'tooHigh' } : price;
}

/** Parses both typed limits. An empty limit has neither `baisa` nor `error`. */
export function parsePriceRange(text: PriceRangeText): Record<keyof PriceRangeText, ParsedLimit> {
  const minPrice = parsePriceLimit(text.minPrice);
  const maxPrice = parsePriceLimit(text.maxPrice);
  const isReversed = (maxPrice.baisa ?? Infinity) < (minPrice.baisa ?? 0);
  return { minPrice, maxPrice: isReversed ? { error: 'belowMinimum' } : maxPrice };
}
