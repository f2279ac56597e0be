import { useEffect, useEffectEvent, useState } from 'react';
import { useLookOptions, useMood } from '@/mood/look/useMood';
import { penColours } from '@/poster/colours';
import { explainFailure } from '@/services/notebook/failures';
import {
  reopenPoster,
  startPoster,
  type Sitting,
} from '@/services/notebook/sitting';
import { openPoster, pensOf } from '@/store/openPoster';
import { notify } from '@/store/overlays';
import type { StackRoutes } from '@/types/routes';

/** Opens a new or saved poster for editing, with Skia and its picture loaded. */
export function useSitting(wanted: StackRoutes['Editor']) {
  const mood = useMood();
  const { handFont } = useLookOptions();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<{
    sitting?: Sitting;
    failure?: string;
  }>({});

  const begin = useEffectEvent((sitting: Sitting) => {
    const [{ color }] = penColours(mood, sitting.start.picture !== null);
    openPoster(sitting.start, pensOf(color, handFont));
    setOutcome({ sitting });
    if (sitting.lacksPicture) {
      notify(
        'The picture did not load. Choose one in Slideshow when you are online.',
      );
    }
  });

  useEffect(() => {
    let isWanted = true;
    const opening =
      'film' in wanted
        ? startPoster(wanted.film)
        : reopenPoster(wanted.posterId);
    opening.then(
      sitting => isWanted && begin(sitting),
      error => isWanted && setOutcome({ failure: explainFailure(error) }),
    );
    return () => {
      isWanted = false;
    };
  }, [wanted, attempt]);

  useEffect(() => outcome.sitting?.pictures.release, [outcome]);

  function retry() {
    setOutcome({});
    setAttempt(attempt + 1);
  }

  return { ...outcome, retry };
}
