import { slidCrop } from '@/poster/crop';
import { sizeOf } from '@/poster/drawing/drawBase';
import { measureLayer } from '@/poster/drawing/drawLayer';
import { addLayer, changeLayer, setCrop, type Edit } from '@/poster/edits';
import { distance, minus } from '@/poster/geometry';
import { dragged, layerAt, pinched } from '@/poster/handling';
import { newStroke } from '@/poster/layers';
import { extendStroke } from '@/poster/strokes';
import type { MovableLayer, Point } from '@/poster/types';
import type { Sitting } from '@/services/notebook/sitting';
import {
  editPoster,
  movingLayer,
  previewEdit,
  takeInHand,
  useOpenPoster,
} from '@/store/openPoster';
import { newId } from '@/utils/newId';

/** In canvas points. A finger that strays less than this has only tapped. */
const TAP_SLOP = 4;
const FINGERTIP = 44;

/** Where each finger on the canvas is, by its id, the earliest first. */
export type Fingers = ReadonlyMap<number, Point>;

/** One gesture, from the first finger down to the last one up. It is one undo step. */
export interface Grip {
  follow(fingers: Fingers): void;
  release(): void;
}

/** Only the first finger draws, so a resting palm leaves no mark. */
export function strokeGrip(): Grip {
  const { color, width, isErasing } = useOpenPoster.getState().brush;
  let stroke = newStroke(newId(), { color: isErasing ? null : color, width });
  let penId: number | undefined;
  takeInHand(stroke.id);
  return {
    follow(fingers) {
      penId ??= [...fingers.keys()][0];
      const point = fingers.get(penId ?? NaN);
      if (!point) return;
      stroke = extendStroke(stroke, point);
      previewEdit(design => ({
        ...design,
        layers: [...design.layers, stroke],
      }));
    },
    release() {
      editPoster(addLayer(stroke));
      takeInHand(null);
    },
  };
}

/**
 * One finger drags the layer under it, or else slides the picture. Two pinch
 * the selected layer from anywhere, since a small one has no room for both.
 */
export function placeGrip(
  start: Point,
  { kit, pictures }: Sitting,
  onTap: (layer: MovableLayer, wasSelected: boolean) => void,
): Grip {
  const { history, tool, inHandId } = useOpenPoster.getState();
  const { layers, picture, crop } = history.present;
  const measure = (layer: MovableLayer) => measureLayer(layer, kit);
  const touched = layerAt(layers, start, measure, FINGERTIP);
  const base = tool === 'Slideshow' ? pictures.imageOf(picture) : null;
  const baseSize = base && sizeOf(base);
  if (touched) takeInHand(touched.id);

  let held: { ids: string; from: Point[]; layer?: MovableLayer } | undefined;
  let isOnLayer = touched !== undefined;
  let isTap = true;
  let edit: Edit | undefined;

  function editFor([a, b]: Point[], [toA, toB]: Point[], layer?: MovableLayer) {
    if (!a || !toA) return undefined;
    if (layer && isOnLayer) {
      const change =
        b && toB ? pinched(layer, [a, b], [toA, toB]) : dragged(layer, a, toA);
      return changeLayer(layer.id, { ...layer, ...change });
    }
    if (!baseSize || a !== start) return undefined;
    return setCrop(slidCrop(baseSize, crop, minus(toA, a)));
  }

  return {
    follow(fingers) {
      const points = [...fingers.values()];
      const ids = [...fingers.keys()].join();
      if (held?.ids !== ids) {
        const layer = movingLayer(useOpenPoster.getState());
        held = { ids, from: points, layer };
        isOnLayer ||= points.length > 1 && !edit;
        isTap &&= points.length < 2;
        return;
      }
      isTap &&= points.every(point => distance(point, start) < TAP_SLOP);
      if (isTap) return;
      edit = editFor(held.from, points, held.layer) ?? edit;
      if (edit) previewEdit(edit);
    },
    release() {
      if (edit) editPoster(edit);
      else if (isTap && touched) onTap(touched, touched.id === inHandId);
      else if (isTap) takeInHand(null);
    },
  };
}
