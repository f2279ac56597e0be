import { between, distance } from './geometry';
import { isEraser } from './layers';
import { CANVAS } from './limits';
import { curvesOf } from './strokes';
import type { Layer, Point, StrokeLayer } from './types';

/** Coverage is worked out on a grid of squares this many points wide. */
const CELL = 2;
const COLUMNS = CANVAS.width / CELL;
const ROWS = CANVAS.height / CELL;

function* pointsAlong(stroke: StrokeLayer, spacing: number): Iterable<Point> {
  for (const { from, control, to } of curvesOf(stroke)) {
    const length = distance(from, control) + distance(control, to);
    const steps = Math.max(1, Math.ceil(length / spacing));
    for (let step = 0; step <= steps; step++) {
      const part = step / steps;
      const near = between(from, control, part);
      yield between(near, between(control, to, part), part);
    }
  }
}

/** Visits the cells under a stroke until `test` passes for one. */
function someCell(
  stroke: StrokeLayer,
  test: (cell: number) => boolean,
  margin = 0,
) {
  const radius = Math.max(0.75, (stroke.width / 2 + margin) / CELL);
  for (const point of pointsAlong(stroke, Math.max(1, stroke.width / 4))) {
    const x = point.x / CELL - 0.5;
    const y = point.y / CELL - 0.5;
    const lastRow = Math.min(ROWS - 1, y + radius);
    for (let row = Math.max(0, Math.ceil(y - radius)); row <= lastRow; row++) {
      const reach = Math.sqrt(radius ** 2 - (row - y) ** 2);
      const last = Math.min(COLUMNS - 1, x + reach);
      for (let at = Math.max(0, Math.ceil(x - reach)); at <= last; at++) {
        if (test(row * COLUMNS + at)) return true;
      }
    }
  }
  return false;
}

const emptyGrid = () => new Uint8Array(COLUMNS * ROWS);

const mark = (grid: Uint8Array, stroke: StrokeLayer) =>
  someCell(stroke, cell => {
    grid[cell] = 1;
    return false;
  });

function withoutHiddenStrokes(layers: Layer[]) {
  const rubbed = emptyGrid();
  const shows = (layer: Layer) => {
    if (layer.type !== 'stroke') return true;
    if (!isEraser(layer)) return someCell(layer, cell => !rubbed[cell]);
    mark(rubbed, layer);
    return true;
  };
  return [...layers].reverse().filter(shows).reverse();
}

function withoutIdleErasers(layers: Layer[]) {
  const inked = emptyGrid();
  return layers.filter(layer => {
    if (layer.type !== 'stroke') return true;
    if (isEraser(layer)) return someCell(layer, cell => !!inked[cell], CELL);
    mark(inked, layer);
    return true;
  });
}

/**
 * Drops the strokes that are wholly rubbed out, and the erasers left with
 * nothing to rub. So erasing makes room under the limit on strokes.
 */
export const sweepErased = (layers: Layer[]) =>
  withoutIdleErasers(withoutHiddenStrokes(layers));
