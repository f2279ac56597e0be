import { useEffect, useState } from 'react';
import { claimStorage } from '@/services/device/singleTab';
import { finishInterruptedWipe, useIsWiping } from '@/store/wipe';

export type Phase = 'launching' | 'otherTab' | 'wiping' | 'ready';

/** Does what must come before any screen, and tells whether the screens may show. */
export function useLaunchChores(): Phase {
  const [phase, setPhase] = useState<Phase>('launching');
  const isWiping = useIsWiping();

  useEffect(() => {
    void claimStorage(() => setPhase('otherTab'))
      .then(finishInterruptedWipe)
      .then(() => setPhase('ready'));
  }, []);

  return isWiping ? 'wiping' : phase;
}
