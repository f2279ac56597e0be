import { box, oval } from '@/poster/stickers/paths';

/** Colours that run evenly from one height down to another. */
interface Fade {
  top: number;
  foot: number;
  colours: string[];
}

export interface Shape {
  path: string;
  ink: string | Fade;
  /** A shape with a width is a line, with round ends. */
  width?: number;
}

export interface Group {
  marks: Mark;
  place?: {
    x: number;
    y: number;
    scaleX: number;
    scaleY: number;
    turn: number;
  };
  clip?: string;
  opacity?: number;
}

/** A drawing is plain data, from back to front. */
export type Mark = Shape | Group | Mark[];

export const fill = (path: string, ink: Shape['ink']): Mark => ({ path, ink });

export const stroke = (path: string, ink: Shape['ink'], width = 1): Mark => ({
  path,
  ink,
  width,
});

export const disc = (x: number, y: number, radius: number, ink: Shape['ink']) =>
  fill(oval(x, y, radius), ink);

export const slab = (
  x: number,
  y: number,
  width: number,
  height: number,
  ink: Shape['ink'],
  radius = 0,
) => fill(box(x, y, width, height, radius), ink);

export const fade = (
  top: number,
  foot: number,
  ...colours: string[]
): Fade => ({ top, foot, colours });

/** Moves marks drawn about the origin. A negative scale faces them the other way. */
export const at = (
  x: number,
  y: number,
  marks: Mark,
  scale = 1,
  turn = 0,
): Mark => ({
  marks,
  place: { x, y, scaleX: scale, scaleY: Math.abs(scale), turn },
});

/** The marks, and their mirror image on the other side of the centre line. */
export const both = (marks: Mark): Mark => [marks, at(0, 0, marks, -1)];

/** The marks as still water at height `y` would show them. */
export const reflected = (y: number, marks: Mark): Mark => ({
  marks,
  place: { x: 0, y: y * 2, scaleX: 1, scaleY: -1, turn: 0 },
});

export const within = (clip: string, marks: Mark): Mark => ({ marks, clip });

export const faint = (opacity: number, marks: Mark): Mark => ({
  marks,
  opacity,
});
