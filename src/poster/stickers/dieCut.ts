import groupBy from 'lodash/groupBy';
import { mapPoints } from './paths';
import type { StickerShape } from './types';

export const INK = {
  outline: '#2B2140',
  white: '#FFFFFF',
  cream: '#FFF3D6',
  red: '#F0483E',
  wine: '#BE2A3C',
  pink: '#FF9DB4',
  gold: '#FFC53D',
  amber: '#F0932B',
  wood: '#D9965B',
  teal: '#22B8A6',
  lemon: '#FFE9A0',
  sky: '#6FD0F6',
  violet: '#7C5CDB',
  slate: '#4B4670',
  silver: '#D5DAEA',
} as const;

const OUTLINE_WIDTH = 2.4;
const BORDER = 4;
/** Keeps the white border visible on a white picture. */
const CUT_EDGE = '#D6D2DC';

/** A piece of the drawing, outlined. */
export const piece = (path: string, fill: string): StickerShape => ({
  path,
  fill,
  stroke: INK.outline,
  strokeWidth: OUTLINE_WIDTH,
});

/** A flat patch of colour on a piece. */
export const patch = (path: string, fill: string): StickerShape => ({
  path,
  fill,
});

export const line = (
  path: string,
  stroke: string = INK.outline,
  strokeWidth = OUTLINE_WIDTH,
): StickerShape => ({ path, stroke, strokeWidth });

export const shine = (path: string) => line(path, '#FFFFFFCC');

/** A thick line with an outline of its own. */
export const rod = (path: string, colour: string, width: number) => [
  line(path, INK.outline, width + OUTLINE_WIDTH * 2),
  line(path, colour, width),
];

/** A piece whose markings run right up to its outline. */
export const marked = (
  path: string,
  fill: string,
  ...markings: StickerShape[]
) => [patch(path, fill), ...markings, line(path)];

/** Turns shapes clockwise about a point, by default the centre. */
export function turn(
  degrees: number,
  shapes: StickerShape[],
  [cx, cy] = [50, 50],
) {
  const angle = (degrees * Math.PI) / 180;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return shapes.map(shape => ({
    ...shape,
    path: mapPoints(shape.path, (x, y) => [
      cx + (x - cx) * cos - (y - cy) * sin,
      cy + (x - cx) * sin + (y - cy) * cos,
    ]),
  }));
}

/** Backs a drawing with the white border that a cutter would leave around it. */
export function dieCut(drawing: StickerShape[]): StickerShape[] {
  const byWidth = Object.entries(
    groupBy(drawing, shape => Math.max(shape.strokeWidth ?? 0, OUTLINE_WIDTH)),
  );
  const surround = (colour: string, reach: number) =>
    byWidth.map(([width, shapes]) =>
      line(
        shapes.map(shape => shape.path).join(' '),
        colour,
        Number(width) + reach * 2,
      ),
    );
  return [
    ...surround(CUT_EDGE, BORDER + 0.6),
    ...surround(INK.white, BORDER),
    ...drawing,
  ];
}
