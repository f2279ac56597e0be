import type { DrawingKit } from '@/poster/drawing/kit';
import { changeLayer, type Edit } from '@/poster/edits';
import { minus, plus, times } from '@/poster/geometry';
import { pulled } from '@/poster/handling';
import type { MovableLayer } from '@/poster/types';
import { editPoster, previewEdit } from '@/store/openPoster';
import { outlineOf } from './outline';

/** The handle moves under the finger, so only places on the screen are steady. */
interface Pointer {
  absoluteX: number;
  absoluteY: number;
}

/** Lets one finger or a mouse resize and turn a layer by its handle. */
export function followHandle(
  layer: MovableLayer,
  kit: DrawingKit,
  zoom: number,
) {
  const handle = times(outlineOf(layer, layer, kit, zoom).pull, 1 / zoom);
  let start = { x: 0, y: 0 };
  let edit: Edit | undefined;

  return {
    take({ absoluteX: x, absoluteY: y }: Pointer) {
      start = { x, y };
      edit = undefined;
    },
    pull({ absoluteX: x, absoluteY: y }: Pointer) {
      const to = plus(handle, times(minus({ x, y }, start), 1 / zoom));
      edit = changeLayer(layer.id, pulled(layer, handle, to));
      previewEdit(edit);
    },
    finish() {
      if (edit) editPoster(edit);
    },
  };
}
