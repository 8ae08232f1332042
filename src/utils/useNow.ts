import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
