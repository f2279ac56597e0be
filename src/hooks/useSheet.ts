import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useReducer, useRef, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { onDismissKey } from '@/services/device/keys';

const OUT_OF_SIGHT = -1;

/** Presents a BottomSheetModal, and dismisses it on `close`, Escape or Android's Back. */
export function useSheet() {
  const ref = useRef<BottomSheetModal>(null);
  const animatedIndex = useSharedValue(OUT_OF_SIGHT);
  const [isInSight, setInSight] = useState(false);
  // Counted, as a finger can catch a closing sheet and keep it open.
  const [closings, close] = useReducer(count => count + 1, 0);

  useEffect(() => {
    ref.current?.present();
    return onDismissKey(close);
  }, []);

  useAnimatedReaction(
    () => animatedIndex.get() > OUT_OF_SIGHT,
    (now, before) => {
      if (now !== before) scheduleOnRN(setInSight, now);
    },
  );

  // Dismissed before it has begun to rise, the modal stays open or never shows.
  useEffect(() => {
    if (isInSight && closings > 0) ref.current?.dismiss();
  }, [isInSight, closings]);

  return { ref, animatedIndex, close };
}
