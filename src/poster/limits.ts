/** Every position and size in a poster is in points on this canvas. */
export const CANVAS = { width: 360, height: 540 } as const;

export const EXPORT_WIDTH = 1080;
export const THUMBNAIL_WIDTH = 360;

export const MAX_MOVABLE_LAYERS = 60;
export const MAX_STROKES = 200;
export const MAX_UNDO_STEPS = 50;
export const MAX_TEXT_LENGTH = 200;

export interface Range {
  min: number;
  max: number;
}

export const TEXT_SIZE: Range = { min: 12, max: 96 };
export const BRUSH_WIDTH: Range = { min: 2, max: 40 };
export const STICKER_SCALE: Range = { min: 0.3, max: 3 };
export const INTENSITY: Range = { min: 0, max: 100 };
export const CROP: Range = { min: 0, max: 1 };

export const within = (value: number, { min, max }: Range) =>
  Math.min(max, Math.max(min, value));
