import { useEffect, useState } from 'react';

/** Whole seconds since `startTime`, in epoch milliseconds, updated once a second. */
export function useElapsedSeconds(startTime: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return Math.max(0, Math.floor((now - startTime) / 1000));
}
