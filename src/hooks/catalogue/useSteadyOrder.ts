import { useState } from 'react';
import type { MovieSummary } from '@/types/film';
import { withoutRepeats } from './usePaging';

/** Once a list is held, its titles keep their places, and those that a refresh brings join the end. */
export function useSteadyOrder(latest: MovieSummary[], id: string) {
  const [held, setHeld] = useState<{
    id: string;
    source?: MovieSummary[];
    films: MovieSummary[];
  }>();

  if (held && held.id !== id) {
    setHeld(undefined);
  } else if (held && held.source !== latest) {
    const films = withoutRepeats([...held.films, ...latest]);
    setHeld({ id, source: latest, films });
  }

  return {
    films: held?.id === id ? held.films : latest,
    // The next render fills it in: a scroll handler may still know an older list.
    hold: () => setHeld(now => now ?? { id, films: [] }),
    release: () => setHeld(undefined),
  };
}
