import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 10_000;

/** The current time in epoch milliseconds, recent enough for a display of minutes. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
