import { z } from 'zod';

import { MAX_GUEST_COUNT } from '@/constants/limits';
import { amenities, governorates, propertyTypes } from '@/constants/vocabulary';
import { i18n } from '@/i18n';
import type { OwnerProperty, PricingUnit, PropertyInput, PropertyType } from '@/store/api';

import { normalizeDigits, parseInteger } from './digits';
import { formatPriceInput, optionalPriceSchema } from './price-schema';

export const bookingModes = ['instant', 'request'] as const;
export const cancelPolicies = ['flexible', 'moderate', 'strict'] as const;

const capacitySchema = z.string().transform((text, context) => {
  if (normalizeDigits(text) === '') {
    return undefined;
  }
  const capacity = parseInteger(text) ?? 0;
  if (capacity < 1 || capacity > MAX_GUEST_COUNT) {
    context.addIssue(i18n.t('basics.capacityError', { ns: 'editor', max: MAX_GUEST_COUNT }));
  }
  return capacity;
});

// A missing choice is null, because undefined would not survive the phone's JSON storage.
const fieldsSchema = z.object({
  type: z.enum(propertyTypes).nullable(),
  nameAr: z.string(),
  nameEn: z.string(),
  description: z.string(),
  descriptionEn: z.string(),
  capacity: capacitySchema,
  bedroomCount: z.number(),
  bathroomCount: z.number(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  governorate: z.enum(governorates).nullable(),
  wilayat: z.string().nullable(),
  address: z.string(),
  amenities: z.array(z.enum(amenities)),
  priceWeekday: optionalPriceSchema,
  priceWeekend: optionalPriceSchema,
  thursdayIsWeekend: z.boolean(),
  offersDayUse: z.boolean(),
  dayUsePriceWeekday: optionalPriceSchema,
  dayUsePriceWeekend: optionalPriceSchema,
  securityDeposit: optionalPriceSchema,
  checkInTime: z.string().nullable(),
  checkOutTime: z.string().nullable(),
  dayUseEndTime: z.string().nullable(),
  bookingMode: z.enum(bookingModes),
  cancelPolicy: z.enum(cancelPolicies),
  familiesOnly: z.boolean(),
  partiesAllowed: z.boolean(),
  houseRules: z.string(),
  licenceNumber: z.string(),
});

export type PropertyValues = z.input<typeof fieldsSchema>;

export function getPricingUnit(type: PropertyType | null): PricingUnit {
  return type === 'wedding_hall' ? 'event' : 'night';
}

export function isDayUseEnabled({ offersDayUse, type }: PropertyValues): boolean {
  return offersDayUse && getPricingUnit(type) === 'night';
}

/** Hidden fields keep their text in the form, but are neither validated nor saved. */
function clearHiddenFields(values: PropertyValues): PropertyValues {
  return isDayUseEnabled(values)
    ? values
    : { ...values, dayUsePriceWeekday: '', dayUsePriceWeekend: '', dayUseEndTime: null };
}

/** In a `PropertyInput`, undefined keeps the stored value and null clears it. */
function convertToInput({ offersDayUse, ...fields }: z.output<typeof fieldsSchema>): PropertyInput {
  return {
    ...fields,
    type: fields.type ?? undefined,
    capacity: fields.capacity ?? null,
    bedroomCount: fields.bedroomCount || null,
    bathroomCount: fields.bathroomCount || null,
    lat: fields.lat ?? undefined,
    lng: fields.lng ?? undefined,
    governorate: fields.governorate ?? undefined,
    wilayat: fields.wilayat ?? undefined,
    // Until the suggestion for a pin has arrived, the server fills in the address.
    address: fields.wilayat ? fields.address : fields.address || undefined,
    priceWeekday: fields.priceWeekday ?? null,
    priceWeekend: fields.priceWeekend ?? null,
    dayUsePriceWeekday: fields.dayUsePriceWeekday ?? null,
    dayUsePriceWeekend: fields.dayUsePriceWeekend ?? null,
    securityDeposit: fields.securityDeposit ?? 0,
    checkInTime: fields.checkInTime ?? undefined,
    checkOutTime: fields.checkOutTime ?? undefined,
  };
}

/** Parses typed numbers only. The server checks every other rule and reports it by field. */
export const propertySchema = z
  .custom<PropertyValues>()
  .transform(clearHiddenFields)
  .pipe(fieldsSchema)
  .transform(convertToInput);

export function getPropertyValues(property: Partial<OwnerProperty> = {}): PropertyValues {
  return {
    type: property.type ?? null,
    nameAr: property.nameAr ?? '',
    nameEn: property.nameEn ?? '',
    description: property.description ?? '',
    descriptionEn: property.descriptionEn ?? '',
    capacity: String(property.capacity ?? ''),
    bedroomCount: property.bedroomCount ?? 0,
    bathroomCount: property.bathroomCount ?? 0,
    lat: property.lat ?? null,
    lng: property.lng ?? null,
    governorate: property.governorate ?? null,
    wilayat: property.wilayat ?? null,
    address: property.address ?? '',
    amenities: property.amenities ?? [],
    priceWeekday: formatPriceInput(property.priceWeekday),
    priceWeekend: formatPriceInput(property.priceWeekend),
    thursdayIsWeekend: property.thursdayIsWeekend ?? false,
    offersDayUse: Boolean(property.dayUsePriceWeekday ?? property.dayUsePriceWeekend),
    dayUsePriceWeekday: formatPriceInput(property.dayUsePriceWeekday),
    dayUsePriceWeekend: formatPriceInput(property.dayUsePriceWeekend),
    securityDeposit: formatPriceInput(property.securityDeposit),
    checkInTime: property.checkInTime ?? null,
    checkOutTime: property.checkOutTime ?? null,
    dayUseEndTime: property.dayUseEndTime ?? null,
    bookingMode: property.bookingMode ?? 'instant',
    cancelPolicy: property.cancelPolicy ?? 'moderate',
    familiesOnly: property.familiesOnly ?? false,
    partiesAllowed: property.partiesAllowed ?? false,
    houseRules: property.houseRules ?? '',
    licenceNumber: property.licenceNumber ?? '',
  };
}

/** Returns the fields of `values` that differ from `savedValues`, or undefined if none does. */
export function getChangedValues(
  values: PropertyValues,
  savedValues: PropertyValues,
): Partial<PropertyValues> | undefined {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(savedValues[name as keyof PropertyValues]),
  );
  return changedEntries.length > 0 ? Object.fromEntries(changedEntries) : undefined;
}
