import type { Size } from './geometry';
import { CANVAS } from './limits';
import type { Point } from './types';

/** The largest 2:3 part of a picture, in its pixels, at `crop` along its spare length. */
export function cropRect(picture: Size, crop: number) {
  const pixelsPerPoint = Math.min(
    picture.width / CANVAS.width,
    picture.height / CANVAS.height,
  );
  const width = CANVAS.width * pixelsPerPoint;
  const height = CANVAS.height * pixelsPerPoint;
  return {
    x: (picture.width - width) * crop,
    y: (picture.height - height) * crop,
    width,
    height,
  };
}

/** The crop after the picture is slid by `shift` points under the canvas. */
export function slidCrop(picture: Size, crop: number, shift: Point) {
  const end = cropRect(picture, 1);
  const [spare, along] = end.x > end.y ? [end.x, shift.x] : [end.y, shift.y];
  const sparePoints = (spare * CANVAS.width) / end.width;
  return sparePoints < 1 ? crop : crop - along / sparePoints;
}
