import { useEffect, useState } from 'react';
import type { TrailerLinks } from '@/types/film';
import type { PlayerEvent } from './playerPage';

const READY_WITHIN_MS = 10_000;

/** Tries each trailer in turn. `trailerUrl` is undefined once none is left. */
export function usePlayback(links: TrailerLinks) {
  const [{ attempt, isReady }, setState] = useState({
    attempt: 0,
    isReady: false,
  });
  const candidates = links.trailerUrl
    ? [links.trailerUrl, ...links.spareTrailerUrls]
    : [];
  const trailerUrl = candidates[attempt];

  useEffect(() => {
    if (!trailerUrl || isReady) return;
    const moveOn = () => setState({ attempt: attempt + 1, isReady: false });
    const timer = setTimeout(moveOn, READY_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [trailerUrl, attempt, isReady]);

  return {
    trailerUrl,
    onEvent: (event: PlayerEvent) =>
      setState(
        event === 'ready'
          ? { attempt, isReady: true }
          : { attempt: attempt + 1, isReady: false },
      ),
    retry: () => setState({ attempt: 0, isReady: false }),
  };
}
