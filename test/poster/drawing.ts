import type { SkCanvas } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';
import type { DrawingKit } from '@/poster/drawing/kit';
import { decodePicture } from '@/poster/drawing/renderPoster';
import { CANVAS } from '@/poster/limits';

type Rgba = [number, number, number, number];

export function pngOf(
  width: number,
  height: number,
  colourAt: (x: number, y: number) => Rgba,
) {
  const png = new PNG({ width, height });
  for (let at = 0; at < width * height; at++) {
    png.data.set(colourAt(at % width, Math.floor(at / width)), at * 4);
  }
  return new Uint8Array(PNG.sync.write(png));
}

export const imageOf = (...args: Parameters<typeof pngOf>) =>
  decodePicture(pngOf(...args));

export const readPng = (bytes: Uint8Array) => PNG.sync.read(Buffer.from(bytes));

/** What `draw` leaves on a canvas of one pixel to the point. */
export function pixelsOf(kit: DrawingKit, draw: (canvas: SkCanvas) => void) {
  const surface = kit.makeSurface(CANVAS.width, CANVAS.height);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const data = Buffer.from(image.readPixels() as Uint8Array);
  image.dispose();
  surface.dispose();
  const at = (x: number, y: number) => {
    const start = (y * CANVAS.width + x) * 4;
    return [...data.subarray(start, start + 4)];
  };
  return { data, at };
}

/** How many pixels differ by more than `tolerance` in some channel. */
export function countDifferences(a: Buffer, b: Buffer, tolerance = 0) {
  let count = 0;
  for (let at = 0; at < a.length; at += 4) {
    for (let channel = at; channel < at + 4; channel++) {
      const gap = a[channel]! - b[channel]!;
      if (gap > tolerance || -gap > tolerance) {
        count += 1;
        break;
      }
    }
  }
  return count;
}
