import { MIN_TARGET } from '@/components/Touchable';
import { measureLayer } from '@/poster/drawing/drawLayer';
import type { DrawingKit } from '@/poster/drawing/kit';
import { times } from '@/poster/geometry';
import { handleCorners, handleSpot } from '@/poster/handles';
import type { MovableLayer } from '@/poster/types';

/** In screen points. The least frame keeps both handles clear of a small layer. */
const MARGIN = 12;
const LEAST_FRAME = MIN_TARGET * 1.7;

/**
 * The frame and handles of a layer, in screen points. The handles keep the
 * corners that they had `atRest`, so neither jumps from under a finger.
 */
export function outlineOf(
  layer: MovableLayer,
  atRest: MovableLayer,
  kit: DrawingKit,
  zoom: number,
) {
  const frameOf = (framed: MovableLayer) => {
    const { width, height } = measureLayer(framed, kit);
    const around = (length: number) =>
      Math.max(length + MARGIN / zoom, LEAST_FRAME / zoom);
    return { width: around(width), height: around(height) };
  };
  const frame = frameOf(layer);
  const corners = handleCorners(atRest, frameOf(atRest));
  const spotAt = (corner: keyof typeof corners) =>
    times(
      handleSpot(layer, frame, corners[corner], MIN_TARGET / 2 / zoom),
      zoom,
    );
  return {
    ...times(layer, zoom),
    width: frame.width * zoom,
    height: frame.height * zoom,
    rotation: layer.rotation,
    pull: spotAt('pull'),
    bin: spotAt('bin'),
  };
}
