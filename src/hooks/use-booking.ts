import { api, type Booking, type BookingStatus, useGetBookingQuery } from '@/store/api';

import type { QueryResult } from './use-paged-list';

const PENDING_PAYMENT_POLL_INTERVAL_MS = 2_000;
const UNRESOLVED_POLL_INTERVAL_MS = 10_000;

export type BookingRole = 'guest' | 'owner';

/** An unresolved booking waits for the owner's answer or the guest's payment. */
export function isUnresolved(status: BookingStatus): boolean {
  return status === 'requested' || status === 'awaiting_payment';
}

function getPollIntervalMs(booking?: Booking): number {
  if (!booking || !isUnresolved(booking.status)) {
    return 0;
  }
  return booking.payment?.status === 'pending'
    ? PENDING_PAYMENT_POLL_INTERVAL_MS
    : UNRESOLVED_POLL_INTERVAL_MS;
}

/** Reads a booking and polls it while it is unresolved, because a live update can be lost. */
export function useBooking(id: string): QueryResult<Booking> {
  const { currentData } = api.endpoints.getBooking.useQueryState({ id });
  return useGetBookingQuery({ id }, { pollingInterval: getPollIntervalMs(currentData) });
}
