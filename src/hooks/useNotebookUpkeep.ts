import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { sweepStrayPictures } from '@/services/notebook/pictures';
import { copyMissingPictures } from '@/services/notebook/savedFilms';
import { useNotebookChange } from './useNotebook';

/** Upkeep waits until the first screen has had the device to itself. */
const AFTER_LAUNCH_MS = 5000;

/** Sweeps up after a save that was cut short, and fetches the pictures of films saved offline. */
export function useNotebookUpkeep() {
  const copyPictures = useNotebookChange(copyMissingPictures);

  // Notebook reports its own failures, and upkeep runs again at the next launch.
  const tidy = useEffectEvent(() =>
    Promise.allSettled([sweepStrayPictures(), copyPictures()]),
  );

  useEffect(() => {
    const timer = setTimeout(() => tidy(), AFTER_LAUNCH_MS);
    const stopListening = onlineManager.subscribe(
      isOnline => isOnline && tidy(),
    );
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, []);
}
