import { useEffect, useState } from 'react';

import { selectClockOffsetMs } from '@/store/connection-slice';
import { useAppSelector } from '@/store/hooks';
import { getMuscatDate } from '@/utils/dates';

const MINUTE_MS = 60_000;

/** Returns the server's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useServerNow(intervalMs: number = MINUTE_MS): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceNow + clockOffsetMs;
}

/** Returns today's date in Muscat by the server's clock. */
export function useToday(): string {
  return getMuscatDate(useServerNow());
}
