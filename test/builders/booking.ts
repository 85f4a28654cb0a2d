import type { Booking, BookingSummary, PropertySummary, Quote } from '@/store/api';

import { buildHouseRules, buildProperty } from './property';
import { buildUser } from './user';

/** Thursday to Saturday: one weekday night and one weekend night. */
export const STAY_DATES = { startDate: '2027-04-15', endDate: '2027-04-17' };

export function buildPropertySummary(overrides: Partial<PropertySummary> = {}): PropertySummary {
  const { id, type, nameAr, nameEn, governorate, wilayat, lat, lng } = buildProperty();
  return {
    id,
    type,
    nameAr,
    nameEn,
    governorate,
    wilayat,
    lat,
    lng,
    isPublished: true,
    ...overrides,
  };
}

export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  return {
    stayType: 'overnight',
    nightlyPrices: [
      { date: '2027-04-15', price: 40_000, kind: 'weekday' },
      { date: '2027-04-16', price: 60_000, kind: 'weekend' },
    ],
    subtotal: 100_000,
    serviceFee: 5_000,
    total: 105_000,
    checkInAt: '2027-04-15T11:00:00Z',
    checkOutAt: '2027-04-17T07:00:00Z',
    cancelPolicy: 'moderate',
    refundTiers: [
      { until: '2027-04-10T11:00:00Z', refundAmount: 100_000 },
      { until: '2027-04-15T11:00:00Z', refundAmount: 50_000 },
    ],
    ...overrides,
  };
}

/** A confirmed booking whose guest is `buildUser()`. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  const guest = buildUser();
  const property = buildProperty();
  return {
    ...buildQuote(),
    ...STAY_DATES,
    id: 'booking-1',
    ref: '7KQ4M2XD',
    status: 'confirmed',
    propertyId: property.id,
    property: buildPropertySummary(),
    guestId: guest.id,
    guest: { id: guest.id, displayName: guest.displayName },
    owner: { id: property.ownerId, displayName: property.ownerName },
    guests: 6,
    note: '',
    ownerEarnings: 100_000,
    rules: buildHouseRules(),
    timeline: [{ kind: 'held', createdAt: '2027-04-01T06:00:00Z' }],
    allowedActions: [],
    createdAt: '2027-04-01T06:00:00Z',
    ...overrides,
  };
}

export function buildBookingSummary(overrides: Partial<BookingSummary> = {}): BookingSummary {
  const booking = buildBooking();
  return { ...booking, guestName: booking.guest.displayName, ...overrides };
}
