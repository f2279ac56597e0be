import type { Point } from './types';

export interface Size {
  width: number;
  height: number;
}

export const minus = (a: Point, b: Point) => ({ x: a.x - b.x, y: a.y - b.y });

export const plus = (a: Point, b: Point) => ({ x: a.x + b.x, y: a.y + b.y });

export const times = ({ x, y }: Point, factor: number) => ({
  x: x * factor,
  y: y * factor,
});

export const distance = (a: Point, b: Point) =>
  Math.hypot(a.x - b.x, a.y - b.y);

export const between = (a: Point, b: Point, part = 0.5) => ({
  x: a.x + (b.x - a.x) * part,
  y: a.y + (b.y - a.y) * part,
});

export const degreesOf = ({ x, y }: Point) =>
  (Math.atan2(y, x) * 180) / Math.PI;

export function rotate({ x, y }: Point, degrees: number) {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Keeps records short. Adding zero turns -0, which JSON cannot hold, into 0. */
export const toHundredths = (value: number) =>
  Math.round(value * 100) / 100 + 0;

export type Box = Point & Size;

export const overlaps = (a: Box, b: Box) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;
