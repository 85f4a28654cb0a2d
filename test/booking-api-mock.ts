import type { Availability, Booking, Property } from '@/store/api';

import { apiMock } from './api-mock';
import { buildBooking, buildQuote } from './builders/booking';
import { buildProperty } from './builders/property';

export const PROPERTY_PATH = '/properties/property-1';
export const BOOKING_PATH = '/bookings/booking-1';

/** 10:00 in Muscat, two weeks before `STAY_DATES`. */
export const BOOKING_TIME = Date.parse('2027-04-01T06:00:00Z');

/** The fields of a hold that started at `BOOKING_TIME`. */
export const HOLD_FIELDS = {
  status: 'awaiting_payment',
  holdStartedAt: '2027-04-01T06:00:00Z',
  holdExpiresAt: '2027-04-01T06:15:00Z',
  allowedActions: ['pay', 'cancel'],
} satisfies Partial<Booking>;

/** Serves a property, its availability and a quote. */
export function mockProperty(
  overrides: Partial<Property> = {},
  availability: Availability = { unavailableDates: [], prices: [] },
): void {
  apiMock.onGet(PROPERTY_PATH).reply(200, buildProperty(overrides));
  apiMock.onGet(`${PROPERTY_PATH}/availability`).reply(200, availability);
  apiMock.onGet(`${PROPERTY_PATH}/quote`).reply(200, buildQuote());
}

export function mockBooking(overrides: Partial<Booking> = {}): void {
  apiMock.onGet(BOOKING_PATH).reply(200, buildBooking(overrides));
}
