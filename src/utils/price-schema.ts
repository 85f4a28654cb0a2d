import { z } from 'zod';

import { MAX_PRICE } from '@/constants/limits';
import { i18n } from '@/i18n';

import { normalizeDigits } from './digits';
import { formatAmount, formatCompactAmount, parsePrice } from './money';

/** Parses a typed amount in rials to baisa, and an empty field to undefined. */
export const optionalPriceSchema = z.string().transform((text, context) => {
  if (normalizeDigits(text) === '') {
    return undefined;
  }
  const price = parsePrice(text);
  if ('error' in price) {
    context.addIssue(i18n.t(`priceError.${price.error}`));
    return z.NEVER;
  }
  if (price.baisa > MAX_PRICE) {
    context.addIssue(i18n.t('price.tooHigh', { ns: 'owner', amount: formatAmount(MAX_PRICE) }));
  }
  return price.baisa;
});

export const requiredPriceSchema = optionalPriceSchema.pipe(
  z.number({ error: () => i18n.t('priceError.invalid') }),
);

/** Returns the text of a price field that holds `baisa`. */
export function formatPriceInput(baisa: number | undefined): string {
  return baisa ? formatCompactAmount(baisa) : '';
}
