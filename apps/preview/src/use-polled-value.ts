import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 200;

/** Returns the latest result of `readValue`, or null before the first one. `readValue` must be stable. */
export function usePolledValue<Value>(readValue: () => Promise<Value | null>): Value | null {
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    const updateValue = (): void => void readValue().then(setValue);
    updateValue();
    const timer = setInterval(updateValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [readValue]);

  return value;
}
