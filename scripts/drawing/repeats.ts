import range from 'lodash/range';
import { at, slab, type Mark } from './marks';

/** Numbers from 0 to 1 that depend only on the seed, so a redraw changes nothing. */
export function dice(seed: number) {
  let throws = 0;
  return () =>
    Math.abs(Math.sin(seed * 78.233 + ++throws * 12.9898) * 43758.5453) % 1;
}

/** One mark for every `step` from `first` to `last`, inclusive. */
export const every = (
  step: number,
  first: number,
  last: number,
  draw: (value: number, index: number) => Mark,
): Mark => range(first, last + step / 2, step).map(draw);

/** `count` copies, turned evenly about the origin. */
export const wheel = (count: number, marks: Mark): Mark =>
  range(count).map(index => at(0, 0, marks, 1, (index * 360) / count));

/** Strews marks across the whole width, each with a size from 0 to 1. */
export function scatter(
  count: number,
  top: number,
  foot: number,
  draw: (x: number, y: number, size: number) => Mark,
): Mark {
  const roll = dice(count + top + foot);
  return range(count).map(index =>
    draw(
      ((index + roll()) / count) * 320 - 160,
      top + roll() * (foot - top),
      roll(),
    ),
  );
}

/** A block of windows hung from `y` and centred on `x`. */
export const panes = (
  x: number,
  y: number,
  [columns, rows]: [number, number],
  [width, height]: [number, number],
  gap: number,
  ink: string,
): Mark =>
  range(rows).map(row =>
    range(columns).map(column =>
      slab(
        x + (column - columns / 2) * (width + gap) + gap / 2,
        y + row * (height + gap),
        width,
        height,
        ink,
      ),
    ),
  );
