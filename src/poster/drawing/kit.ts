import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import type { Size } from '../geometry';
import type { TextLayer } from '../types';

/** Text, laid out and ready to be drawn centred on the origin. */
export interface Lettering extends Size {
  draw(canvas: SkCanvas): void;
  dispose(): void;
}

export type Letter = (layer: TextLayer) => Lettering;

/** What drawing needs from the device. */
export interface DrawingKit {
  letter: Letter;
  /** A surface in ordinary memory, whose pixels are the same on every screen. */
  makeSurface(width: number, height: number): SkSurface;
}
