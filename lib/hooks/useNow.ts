import { useEffect, useState } from 'react';

/** The current time in epoch milliseconds. The default `intervalMs` suits a display of minutes. */
export function useNow(intervalMs = 10_000): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
