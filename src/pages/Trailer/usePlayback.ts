import { useEffect, useState } from 'react';
import { useIsOnline } from '@/hooks/catalogue/useFailure';
import type { TrailerLinks } from '@/types/film';
import type { PlayerEvent } from './playerPage';

const READY_WITHIN_MS = 10_000;

const trying = (attempt: number) => ({ attempt, isReady: false });

/** Tries each trailer in turn. `trailerUrl` is undefined while offline, and once none is left. */
export function usePlayback({
  trailerUrl: best,
  spareTrailerUrls,
}: TrailerLinks) {
  const [{ attempt, isReady }, setState] = useState(trying(0));
  // A trailer that has started is left to ride out a gap in the signal.
  const isOffline = !useIsOnline() && best !== null && !isReady;
  const trailerUrl =
    best && !isOffline ? [best, ...spareTrailerUrls][attempt] : undefined;

  useEffect(() => {
    if (!trailerUrl || isReady) return;
    const timer = setTimeout(setState, READY_WITHIN_MS, trying(attempt + 1));
    return () => clearTimeout(timer);
  }, [trailerUrl, attempt, isReady]);

  return {
    trailerUrl,
    isOffline,
    onEvent: (event: PlayerEvent) =>
      setState(
        event === 'ready' ? { attempt, isReady: true } : trying(attempt + 1),
      ),
    retry: () => setState(trying(0)),
  };
}
