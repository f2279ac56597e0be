import { useLayoutEffect } from 'react';
import { useMood } from '@/mood/look/useMood';
import {
  paintSystemBars,
  statusBarOptions,
} from '@/services/device/systemBars';

/** Keeps all that surrounds the page in the mood. Returns the navigator's share of that. */
export function useSystemBars() {
  const mood = useMood();
  useLayoutEffect(() => paintSystemBars(mood), [mood]);
  return statusBarOptions(mood);
}
