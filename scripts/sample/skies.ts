import { box, sparkle } from '@/poster/stickers/paths';
import {
  at,
  disc,
  fade,
  faint,
  fill,
  slab,
  stroke,
  within,
  type Mark,
} from '../drawing/marks';
import { scatter } from '../drawing/repeats';

export const sky = (horizon: number, ...colours: string[]) =>
  slab(-160, 0, 320, 180, fade(0, horizon, ...colours));

/** Rings of light around a point. */
export const glow = (x: number, y: number, radius: number, ink: string): Mark =>
  [1, 0.78, 0.58].map(share => disc(x, y, radius * share, `${ink}22`));

export const sun = (
  x: number,
  y: number,
  radius: number,
  ink: string,
): Mark => [glow(x, y, radius * 2.2, ink), disc(x, y, radius, ink)];

export const crescent = (x: number, y: number, radius: number, ink: string) =>
  at(
    x,
    y,
    fill('M-2 -9.8 A10 10 0 1 0 9.8 2 A8.6 8.6 0 0 1 -2 -9.8Z', ink),
    radius / 10,
  );

export const stars = (foot: number, ink: string, top = 2) =>
  scatter(46, top, foot, (x, y, size) =>
    size > 0.88
      ? fill(sparkle(x, y, 2), ink)
      : disc(x, y, 0.25 + size * 0.45, ink),
  );

/** A heaped cloud on a flat base, 60 wide before scaling. */
export const cloud = (x: number, y: number, scale: number, ink: string) =>
  at(
    x,
    y,
    within(box(-40, -40, 80, 40), [
      disc(-23, 0, 7, ink),
      disc(-13, -4, 9, ink),
      disc(1, -9, 12, ink),
      disc(14, -3, 9, ink),
      disc(24, 1, 6, ink),
      slab(-20, -4, 40, 5, ink),
    ]),
    scale,
  );

/** A long thin cloud, or a bank of mist. */
export const wisp = (
  x: number,
  y: number,
  length: number,
  ink: string,
): Mark => [
  stroke(`M${x - length / 2} ${y} h${length}`, ink, 3),
  stroke(`M${x - length / 8} ${y + 2.8} h${length * 0.8}`, ink, 3),
];

export const rain = (ink: string) =>
  faint(
    0.45,
    scatter(70, -5, 135, (x, y, size) =>
      stroke(`M${x} ${y} l${-1.5 - size * 2} ${6 + size * 8}`, ink, 0.5),
    ),
  );

export const snow = (ink: string) =>
  scatter(64, 2, 140, (x, y, size) => disc(x, y, 0.4 + size * 0.7, ink));
