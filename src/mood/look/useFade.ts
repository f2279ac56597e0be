import { startTransition, useLayoutEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { blendPigments, pigmentsOf, weightsTowards } from '../blend';
import { MOODS } from '../moods';
import type { Mood } from '../types';

const FADE_MS = 250;
/** The fade starts one frame in, so that the first frame after a pick already shows it. */
const FIRST_FRAME = 1 / 15;
/** Quickest halfway, where a pale mood and a dark one mix to grey on grey. */
const PACE = Easing.bezier(0.5, 0.2, 0.5, 0.85);

const PIGMENTS = MOODS.map(pigmentsOf);

/** Runs the one fade that every part follows, without rendering any of them. */
export function useFade(mood: Mood, isInstant: boolean) {
  const [settled, setSettled] = useState(mood);
  const course = useSharedValue({ from: { [mood.id]: 1 }, to: mood.id });
  const progress = useSharedValue(1);
  const blend = useDerivedValue(() => {
    const { from, to } = course.get();
    return blendPigments(PIGMENTS, weightsTowards(from, to, progress.get()));
  });

  useLayoutEffect(() => {
    const { id } = mood;
    const settle = () => startTransition(() => setSettled(mood));

    scheduleOnUI(() => {
      'worklet';
      if (course.get().to === id) return;
      course.set({ from: blend.get().weights, to: id });
      progress.set(FIRST_FRAME);
      progress.set(
        withTiming(
          1,
          {
            duration: FADE_MS,
            easing: PACE,
            // Reanimated reads the system's setting only once, at start.
            reduceMotion: isInstant ? ReduceMotion.Always : ReduceMotion.Never,
          },
          finished => {
            if (finished) scheduleOnRN(settle);
          },
        ),
      );
    });
  }, [mood, isInstant, blend, course, progress]);

  return { blend, settled };
}
