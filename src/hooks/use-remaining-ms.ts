import { useServerNow } from './use-server-time';

/**
 * Returns the time until the instant `deadline` by the server's clock, or 0 once it has passed.
 * The calling component re-renders every `tickMs`.
 */
export function useRemainingMs(deadline: string, tickMs?: number): number {
  return Math.max(Date.parse(deadline) - useServerNow(tickMs), 0);
}
