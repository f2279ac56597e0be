import { hasRoomForMovable, hasRoomForStroke } from '@/poster/layers';
import { MAX_MOVABLE_LAYERS, MAX_STROKES } from '@/poster/limits';
import { presentDesign, useOpenPoster } from '@/store/openPoster';
import { notify } from '@/store/overlays';

const LIMITS = {
  movable: {
    hasRoom: hasRoomForMovable,
    refusal: `A poster holds ${MAX_MOVABLE_LAYERS} texts and stickers. Delete one to add another.`,
  },
  stroke: {
    hasRoom: hasRoomForStroke,
    refusal: `A poster holds ${MAX_STROKES} strokes. Erase one to draw another.`,
  },
};

/** Whether one more fits. If not, it tells the user why. */
export function checkRoom(kind: keyof typeof LIMITS) {
  const { hasRoom, refusal } = LIMITS[kind];
  const fits = hasRoom(presentDesign(useOpenPoster.getState()).layers);
  if (!fits) notify(refusal);
  return fits;
}
