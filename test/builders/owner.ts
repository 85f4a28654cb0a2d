import type {
  CalendarBooking,
  ExternalBooking,
  OwnerCalendar,
  OwnerDashboard,
  OwnerProperty,
  SeasonalRate,
} from '@/store/api';

import { buildProperty } from './property';

/** A published property, with the values of `buildProperty()`. */
export function buildOwnerProperty(overrides: Partial<OwnerProperty> = {}): OwnerProperty {
  return {
    ...buildProperty(),
    familiesOnly: false,
    partiesAllowed: false,
    houseRules: '',
    securityDeposit: 0,
    licenceNumber: '',
    publishErrors: [],
    isDeletable: true,
    ...overrides,
  };
}

export function buildOwnerDashboard(overrides: Partial<OwnerDashboard> = {}): OwnerDashboard {
  return {
    today: '2027-04-08',
    pendingRequests: [],
    arrivals: [],
    externalArrivals: [],
    ...overrides,
  };
}

export function buildOwnerCalendar(overrides: Partial<OwnerCalendar> = {}): OwnerCalendar {
  return {
    prices: [],
    blockedDates: [],
    bookings: [],
    externalBookings: [],
    seasonalRates: [],
    ...overrides,
  };
}

export function buildCalendarBooking(overrides: Partial<CalendarBooking> = {}): CalendarBooking {
  return {
    id: 'booking-1',
    status: 'confirmed',
    guestName: 'Maryam Al Harthi',
    fromDate: '2027-04-15',
    toDate: '2027-04-16',
    ...overrides,
  };
}

export function buildExternalBooking(overrides: Partial<ExternalBooking> = {}): ExternalBooking {
  return {
    id: 'external-1',
    propertyId: 'property-1',
    guestName: 'Abu Khalid',
    fromDate: '2027-04-22',
    toDate: '2027-04-23',
    note: '',
    ...overrides,
  };
}

export function buildSeasonalRate(overrides: Partial<SeasonalRate> = {}): SeasonalRate {
  return {
    id: 'rate-1',
    label: 'Spring break',
    fromDate: '2027-04-19',
    toDate: '2027-04-20',
    price: 90_000,
    ...overrides,
  };
}
