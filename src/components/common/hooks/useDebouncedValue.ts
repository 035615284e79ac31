import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** Returns `value` once the user has stopped changing it. */
export function useDebouncedValue<Value extends string | number>(
  value: Value
): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(setDebouncedValue, DEBOUNCE_DELAY_MS, value);
    return () => clearTimeout(timer);
  }, [value]);

  return debouncedValue;
}
