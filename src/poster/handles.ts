import sortBy from 'lodash/sortBy';
import { distance, plus, rotate, type Size } from './geometry';
import { CANVAS, within } from './limits';
import type { MovableLayer, Point } from './types';

/** Bottom right, top left, then the other two. */
const CORNERS = [
  { x: 1, y: 1 },
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: -1, y: 1 },
] as const;

const cornerOf = (layer: MovableLayer, frame: Size, { x, y }: Point) =>
  plus(
    layer,
    rotate(
      { x: (x * frame.width) / 2, y: (y * frame.height) / 2 },
      layer.rotation,
    ),
  );

const ontoCanvas = ({ x, y }: Point, margin: number) => ({
  x: within(x, { min: margin, max: CANVAS.width - margin }),
  y: within(y, { min: margin, max: CANVAS.height - margin }),
});

/** The corners of a layer's frame for its two handles: those that stray least from the canvas. */
export function handleCorners(layer: MovableLayer, frame: Size) {
  const [pull = CORNERS[0], bin = CORNERS[1]] = sortBy(CORNERS, corner => {
    const spot = cornerOf(layer, frame, corner);
    return distance(spot, ontoCanvas(spot, 0));
  });
  return { pull, bin };
}

/** Where a handle of this `radius` sits. It stays on the canvas, however large the layer. */
export const handleSpot = (
  layer: MovableLayer,
  frame: Size,
  corner: Point,
  radius: number,
) => ontoCanvas(cornerOf(layer, frame, corner), radius);
