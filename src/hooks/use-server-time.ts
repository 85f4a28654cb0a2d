import { MINUTE_MS } from '@/constants/time';
import { selectClockOffsetMs } from '@/store/connection-slice';
import { useAppSelector } from '@/store/hooks';
import { getMuscatDate } from '@/utils/dates';

import { useDeviceNow } from './use-device-now';

/** Returns the server's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useServerNow(intervalMs: number = MINUTE_MS): number {
  return useDeviceNow(intervalMs) + useAppSelector(selectClockOffsetMs);
}

/** Returns today's date in Muscat by the server's clock. */
export function useToday(): string {
  return getMuscatDate(useServerNow());
}
