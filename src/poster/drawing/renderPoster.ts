import {
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { CANVAS, EXPORT_WIDTH, INTENSITY, THUMBNAIL_WIDTH } from '../limits';
import type { Design, Filter } from '../types';
import { drawBase } from './drawBase';
import { drawPoster } from './drawPoster';
import type { DrawingKit } from './kit';
import { scoped } from './scoped';

const JPEG_QUALITY = 88;
const PREVIEW_WIDTH = 120;

export const heightAt = (width: number) =>
  Math.round((width * CANVAS.height) / CANVAS.width);

/** Null when the bytes are not a picture. */
export const decodePicture = (bytes: Uint8Array) =>
  scoped(own =>
    Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(bytes))),
  );

/** Draws in canvas points, and hands the result to `take` while it exists. */
function render<Result>(
  kit: DrawingKit,
  width: number,
  draw: (canvas: SkCanvas) => void,
  take: (image: SkImage) => Result,
) {
  return scoped(own => {
    const surface = own(kit.makeSurface(width, heightAt(width)));
    const canvas = surface.getCanvas();
    canvas.scale(width / CANVAS.width, width / CANVAS.width);
    draw(canvas);
    return take(own(surface.makeImageSnapshot()));
  });
}

export const renderExport = (
  design: Design,
  base: SkImage | null,
  kit: DrawingKit,
) =>
  render(
    kit,
    EXPORT_WIDTH,
    canvas => drawPoster(canvas, design, base, kit),
    image => image.encodeToBytes(ImageFormat.PNG),
  );

export const renderThumbnail = (
  design: Design,
  base: SkImage | null,
  kit: DrawingKit,
) =>
  render(
    kit,
    THUMBNAIL_WIDTH,
    canvas => drawPoster(canvas, design, base, kit),
    image => image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
  );

/** The base under each preset, as addresses that an image can show. */
export function renderFilterPreviews(
  presets: Filter['preset'][],
  crop: number,
  base: SkImage | null,
  kit: DrawingKit,
) {
  return presets.map(preset => {
    const filter = { preset, intensity: INTENSITY.max };
    const jpeg = render(
      kit,
      PREVIEW_WIDTH,
      canvas => drawBase(canvas, { crop, filter }, base),
      image => image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
    );
    return { preset, uri: `data:image/jpeg;base64,${jpeg}` };
  });
}
