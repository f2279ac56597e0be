import { useMemo, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { blendOf } from '../blend';
import type { Mood } from '../types';
import { BlendContext, StageContext, useLookContext } from './contexts';

interface Props {
  /** Holds the parts inside in this mood. Without it they follow the app. */
  heldIn?: Mood;
  children: ReactNode;
}

/** Keeps miniatures, and screens that are not on show, out of the fade. */
export function MoodScope({ heldIn, children }: Props) {
  const outerStage = useLookContext(StageContext);
  const outerBlend = useLookContext(BlendContext);

  const mood = heldIn ?? outerStage.mood;
  const allLayers =
    !heldIn && outerStage.layers.length > 1 ? outerStage.layers : null;
  const stage = useMemo(
    () => ({ mood, layers: allLayers ?? [mood] }),
    [mood, allLayers],
  );
  const heldBlend = heldIn && blendOf(heldIn);
  const blend = useDerivedValue(() => heldBlend ?? outerBlend.get());

  return (
    <StageContext value={stage}>
      <BlendContext value={blend}>{children}</BlendContext>
    </StageContext>
  );
}
