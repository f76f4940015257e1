import { useEffect, useState } from 'react';

/** The last `value` that stayed unchanged for `ms`. */
export function useRested(value, ms) {
  const [rested, setRested] = useState(value);
  useEffect(() => {
    if (value === rested) return;
    const timer = setTimeout(() => setRested(value), ms);
    return () => clearTimeout(timer);
  }, [value, rested, ms]);
  return rested;
}
