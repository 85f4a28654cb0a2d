import { useEffect, useState } from 'react';

/** Returns the phone's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useDeviceNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
