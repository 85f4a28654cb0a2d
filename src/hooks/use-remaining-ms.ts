import { HOUR_MS } from '@/constants/time';

import { useServerNow } from './use-server-time';

/** The longest time that the server gives an owner to answer a request. */
const REQUEST_PERIOD_MS = 24 * HOUR_MS;

/**
 * Returns the time until the instant `deadline` by the server's clock, from 0 to `periodMs`. The upper
 * bound hides the lag of the clock's estimate. The calling component re-renders every `tickMs`.
 */
export function useRemainingMs(deadline: string, periodMs: number, tickMs?: number): number {
  const remainingMs = Date.parse(deadline) - useServerNow(tickMs);
  return Math.min(Math.max(remainingMs, 0), periodMs);
}

export function useRequestRemainingMs(expiresAt: string): number {
  return useRemainingMs(expiresAt, REQUEST_PERIOD_MS);
}
