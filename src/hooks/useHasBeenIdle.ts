import { useEffect, useState } from 'react';

/** Long enough for the first cards to be drawn, and too short for a first tap. Safari has no idle callback. */
const START_UP_MS = 700;

/** Turns true once start-up is over. */
export function useHasBeenIdle() {
  const [hasBeenIdle, setHasBeenIdle] = useState(false);

  useEffect(() => {
    const timer = setTimeout(setHasBeenIdle, START_UP_MS, true);
    return () => clearTimeout(timer);
  }, []);

  return hasBeenIdle;
}
