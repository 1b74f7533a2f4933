import {useEffect, useState} from 'react';
import {SECOND_MS} from '../../../domain/time';

/** Returns the current epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs: number = 30 * SECOND_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  return now;
}
