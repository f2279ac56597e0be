import { useEffect, useState } from 'react';

/** Turns true this long after mounting. */
export function useHasWaited(ms: number) {
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setHasWaited, ms, true);
    return () => clearTimeout(timer);
  }, [ms]);

  return hasWaited;
}
