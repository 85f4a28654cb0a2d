import { z } from 'zod';

import { i18n } from '@/i18n';
import type { ExternalBooking, SeasonalRate } from '@/store/api';

import { countDates, createRange, type InclusiveRange } from './owner-calendar';
import { formatPriceInput, optionalPriceSchema, requiredPriceSchema } from './price-schema';

/** An existing rate, or only the dates of a new one. */
export type SeasonalRateDraft = InclusiveRange & Partial<SeasonalRate>;

/** An existing external booking, or only the property and dates of a new one. */
export type ExternalBookingDraft = InclusiveRange &
  Partial<ExternalBooking> & { propertyId: string };

export const seasonalRateSchema = z.object({
  label: z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('rate.labelRequired', { ns: 'calendar' }) }),
  price: requiredPriceSchema,
  dayUsePrice: optionalPriceSchema,
  minimumNights: z.number(),
});

export function getSeasonalRateValues(rate: SeasonalRateDraft): z.input<typeof seasonalRateSchema> {
  return {
    label: rate.label ?? '',
    price: formatPriceInput(rate.price),
    dayUsePrice: formatPriceInput(rate.dayUsePrice),
    minimumNights: rate.minimumNights ?? 1,
  };
}

export const externalBookingSchema = z
  .object({
    guestName: z
      .string()
      .trim()
      .min(1, { error: () => i18n.t('external.guestNameRequired', { ns: 'calendar' }) }),
    phone: z.string(),
    amount: optionalPriceSchema,
    note: z.string(),
    fromDate: z.string(),
    dateCount: z.number(),
  })
  .transform(({ fromDate, dateCount, ...details }) => ({
    ...details,
    ...createRange(fromDate, dateCount),
  }));

type ExternalBookingValues = z.input<typeof externalBookingSchema>;

export function getExternalBookingValues(booking: ExternalBookingDraft): ExternalBookingValues {
  return {
    guestName: booking.guestName ?? '',
    phone: booking.phone ?? '',
    amount: formatPriceInput(booking.amount),
    note: booking.note ?? '',
    fromDate: booking.fromDate,
    dateCount: countDates(booking),
  };
}
