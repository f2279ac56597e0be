import { at, disc, fill, slab, type Mark } from '../drawing/marks';
import { every, wheel } from '../drawing/repeats';

// Patterns to set an emblem on, centred on the origin.

export const plain = (ink: string) => slab(-160, -100, 320, 200, ink);

export const rays = (ink: string, tint: string): Mark => [
  plain(ink),
  wheel(12, fill('M0 0 L-26 -200 H26Z', tint)),
];

/** Rings that grow lighter towards the middle. */
export const rings = (ink: string, light: string): Mark => [
  plain(ink),
  [140, 104, 75, 52].map(radius => disc(0, 0, radius, `${light}24`)),
];

export const stripes = (ink: string, tint: string, turn = 0): Mark => [
  plain(ink),
  at(
    0,
    0,
    every(32, -200, 200, x => slab(x, -200, 16, 400, tint)),
    1,
    turn,
  ),
];

/** A plain wall above a table or floor at height `y`. */
export const shelf = (ink: string, top: string, y: number): Mark => [
  plain(ink),
  slab(-160, y, 320, 100, top),
];
