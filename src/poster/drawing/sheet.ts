import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import { isEraser } from '../layers';
import { CANVAS } from '../limits';
import type { Layer } from '../types';
import { sizeOf, WHOLE_CANVAS } from './drawBase';
import { drawLayers } from './drawPoster';
import type { DrawingKit } from './kit';

/** Layers drawn once onto a clear sheet, which then costs one picture to show. */
export function createSheet(makeSurface: () => SkSurface, kit: DrawingKit) {
  let surface: SkSurface | undefined;
  let image: SkImage | undefined;
  let held: Layer[] = [];

  function hold(layers: Layer[]) {
    const added = layers.slice(held.length);
    const onlyGrew =
      held.every((layer, index) => layer === layers[index]) &&
      !added.some(isEraser);
    if (image && onlyGrew && added.length === 0) return image;

    image?.dispose();
    surface ??= makeSurface();
    const canvas = surface.getCanvas();
    if (!image || !onlyGrew) canvas.clear(Skia.Color('transparent'));
    canvas.save();
    canvas.scale(
      surface.width() / CANVAS.width,
      surface.height() / CANVAS.height,
    );
    drawLayers(canvas, onlyGrew ? added : layers, kit);
    canvas.restore();
    held = layers;
    image = surface.makeImageSnapshot();
    return image;
  }

  return {
    show(canvas: SkCanvas, layers: Layer[]) {
      if (layers.length === 0) return;
      const sheet = hold(layers);
      canvas.drawImageRectOptions(
        sheet,
        { x: 0, y: 0, ...sizeOf(sheet) },
        WHOLE_CANVAS,
        FilterMode.Linear,
        MipmapMode.None,
      );
    },
    dispose() {
      image?.dispose();
      surface?.dispose();
    },
  };
}
