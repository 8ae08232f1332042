import { useEffect, useState } from 'react';

/** Returns `value` once it has stayed the same for `delayMs`, such as a search text between keystrokes. */
export function useDebouncedValue<Value>(value: Value, delayMs: number = 300): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, value]);
  return debouncedValue;
}
