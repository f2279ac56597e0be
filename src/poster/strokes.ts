import { between, distance, toHundredths, type Box } from './geometry';
import type { Point, StrokeLayer } from './types';

/** A finger's tremor is smaller than this. */
const MIN_STEP = 1.5;

function pointsOf({ points }: StrokeLayer): Point[] {
  return Array.from({ length: points.length / 2 }, (_, index) => ({
    x: points[index * 2] ?? 0,
    y: points[index * 2 + 1] ?? 0,
  }));
}

export function extendStroke(stroke: StrokeLayer, to: Point): StrokeLayer {
  const [x, y] = stroke.points.slice(-2);
  const hasMoved =
    x === undefined || y === undefined || distance({ x, y }, to) >= MIN_STEP;
  if (!hasMoved) return stroke;
  const points = [...stroke.points, toHundredths(to.x), toHundredths(to.y)];
  return { ...stroke, points };
}

interface Curve {
  from: Point;
  control: Point;
  to: Point;
}

/** Curves that meet halfway between the points, so the line has no corners. */
export const curvesOf = (stroke: StrokeLayer): Curve[] =>
  pointsOf(stroke).map((control, index, points) => ({
    from: between(points[index - 1] ?? control, control),
    control,
    to: between(control, points[index + 1] ?? control),
  }));

/** A box that holds the strokes, with a point to spare for their soft edges. */
export function boundsOf(strokes: StrokeLayer[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const stroke of strokes) {
    const reach = stroke.width / 2 + 1;
    for (const { x, y } of pointsOf(stroke)) {
      left = Math.min(left, x - reach);
      top = Math.min(top, y - reach);
      right = Math.max(right, x + reach);
      bottom = Math.max(bottom, y + reach);
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
