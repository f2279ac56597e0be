import type { LayerChange } from './edits';
import {
  between,
  degreesOf,
  distance,
  minus,
  plus,
  rotate,
  type Size,
} from './geometry';
import { isMovable } from './layers';
import type { Layer, MovableLayer, Point } from './types';

/** A layer's size on the canvas, before it is rotated. */
type Measure = (layer: MovableLayer) => Size;

/** A turn that ends this close to upright is meant to be upright. */
const UPRIGHT_DEGREES = 3;

function covers(layer: MovableLayer, size: Size, point: Point) {
  const { x, y } = rotate(minus(point, layer), -layer.rotation);
  return Math.abs(x) <= size.width / 2 && Math.abs(y) <= size.height / 2;
}

/** The top layer under a point. One smaller than a `fingertip` counts as that big. */
export function layerAt(
  layers: Layer[],
  point: Point,
  measure: Measure,
  fingertip: number,
) {
  return layers
    .filter(isMovable)
    .reverse()
    .find(layer => {
      const { width, height } = measure(layer);
      const target = {
        width: Math.max(width, fingertip),
        height: Math.max(height, fingertip),
      };
      return covers(layer, target, point);
    });
}

/** Text grows by its size, which keeps it within the range of sizes. */
export const resized = (layer: MovableLayer, factor: number): LayerChange =>
  layer.type === 'text'
    ? { size: layer.size * factor }
    : { scale: layer.scale * factor };

export const dragged = (layer: MovableLayer, from: Point, to: Point) =>
  plus(layer, minus(to, from));

type Fingers = [Point, Point];

/** Follows two fingers as they move, spread and turn. */
export function pinched(
  layer: MovableLayer,
  from: Fingers,
  to: Fingers,
): LayerChange {
  const turn = degreesOf(minus(...to)) - degreesOf(minus(...from));
  const rotation = layer.rotation + turn;
  const upright = Math.round(rotation / 360) * 360;
  return {
    ...dragged(layer, between(...from), between(...to)),
    ...resized(layer, distance(...to) / Math.max(1, distance(...from))),
    rotation: Math.abs(rotation - upright) < UPRIGHT_DEGREES ? 0 : rotation,
  };
}

/** The handle is a pinch with one finger held on the layer's centre. */
export const pulled = (
  layer: MovableLayer,
  from: Point,
  to: Point,
): LayerChange => ({
  ...pinched(layer, [layer, from], [layer, to]),
  x: layer.x,
  y: layer.y,
});
