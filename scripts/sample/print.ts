import { ImageFormat } from '@shopify/react-native-skia/lib/commonjs/headless';
import { at, type Mark } from '../drawing/marks';
import { makeSurface, paint } from '../drawing/paint';
import type { Skia } from '../drawing/skia';
import { letter } from './lettering';
import type { Artwork } from './types';

const DRAWING_HEIGHT = 180;
const POSTER = { width: 600, height: 900, quality: 74 };
const BACKDROP = { width: 1600, height: 900, quality: 66 };

function print(
  skia: Skia,
  { width, height, quality }: typeof POSTER,
  drawing: Mark,
  title?: Parameters<typeof letter>[3],
) {
  const surface = makeSurface(skia, width, height);
  const canvas = surface.getCanvas();
  paint(skia, canvas, at(width / 2, 0, drawing, height / DRAWING_HEIGHT));
  if (title) letter(skia, canvas, width, title);
  const snapshot = surface.makeImageSnapshot();
  const bytes = snapshot.encodeToBytes(ImageFormat.WEBP, quality);
  snapshot.dispose();
  surface.dispose();
  return bytes;
}

/** A title's three pictures, as WebP. */
export function printArtwork(
  skia: Skia,
  title: string,
  { scene, emblem, poster }: Artwork,
) {
  // On a poster the emblem sits high, to leave room for the title.
  const drawing = poster.from === 'scene' ? scene : at(0, 80, emblem);
  return {
    poster: print(skia, POSTER, drawing, { lines: [title], ...poster }),
    scene: print(skia, BACKDROP, scene),
    emblem: print(skia, BACKDROP, at(0, 90, emblem)),
  };
}
