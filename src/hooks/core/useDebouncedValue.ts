import {useEffect, useState} from 'react';

const DEBOUNCE_MS = 250;

/** Returns `value` once it has stopped changing, for a search that calls the server. */
export function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
