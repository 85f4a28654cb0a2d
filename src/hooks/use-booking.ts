import { api, type Booking, type BookingStatus, useGetBookingQuery } from '@/store/api';

import type { QueryResult } from './use-paged-list';

const PAYMENT_POLL_INTERVAL_MS = 2_000;
const STATUS_POLL_INTERVAL_MS = 10_000;

export type BookingRole = 'guest' | 'owner';

export interface BookingViewProps {
  booking: Booking;
  /** The side of the booking that the signed-in user is on. */
  role: BookingRole;
}

/** An unresolved booking waits for the owner's answer or the guest's payment. */
export function isUnresolved(status: BookingStatus): boolean {
  return status === 'requested' || status === 'awaiting_payment';
}

function getPollIntervalMs({ status, payment, refund }: Booking): number {
  if (status === 'awaiting_payment' && payment?.status === 'pending') {
    return PAYMENT_POLL_INTERVAL_MS;
  }
  return isUnresolved(status) || refund?.status === 'pending' ? STATUS_POLL_INTERVAL_MS : 0;
}

/** Reads a booking and polls it while a change is due, because a live update can be lost. */
export function useBooking(id: string): QueryResult<Booking> {
  const { currentData } = api.endpoints.getBooking.useQueryState({ id });
  const pollingInterval = currentData ? getPollIntervalMs(currentData) : 0;
  return useGetBookingQuery({ id }, { pollingInterval });
}
