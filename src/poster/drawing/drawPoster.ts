import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { overlaps } from '../geometry';
import { isBrushStroke, isEraser, isMovable } from '../layers';
import { boundsOf } from '../strokes';
import type { Design, Layer, StrokeLayer } from '../types';
import { drawBase } from './drawBase';
import { drawLayer } from './drawLayer';
import type { DrawingKit } from './kit';

/** The one routine behind the editor's picture, the thumbnail and the export. */
export function drawPoster(
  canvas: SkCanvas,
  design: Design,
  base: SkImage | null,
  kit: DrawingKit,
) {
  drawBase(canvas, design, base);
  drawLayers(canvas, design.layers, kit);
}

/** Layers lie in the order they were made. An eraser rubs out only earlier strokes. */
export function drawLayers(canvas: SkCanvas, layers: Layer[], kit: DrawingKit) {
  let run: StrokeLayer[] = [];
  const endRun = (at: number) => {
    drawStrokes(canvas, run, layers.slice(at).filter(isEraser), kit);
    run = [];
  };
  layers.forEach((layer, index) => {
    if (!isMovable(layer)) return run.push(layer);
    endRun(index);
    drawLayer(canvas, layer, kit);
  });
  endRun(layers.length);
}

/** Erased strokes get a sheet of their own, or the eraser would cut through the poster. */
function drawStrokes(
  canvas: SkCanvas,
  run: StrokeLayer[],
  laterErasers: StrokeLayer[],
  kit: DrawingKit,
) {
  const inked = run.filter(isBrushStroke);
  if (inked.length === 0) return;
  const bounds = boundsOf(inked);
  const strokes = [...run, ...laterErasers].filter(
    stroke => !isEraser(stroke) || overlaps(boundsOf([stroke]), bounds),
  );
  if (strokes.length > inked.length) canvas.saveLayer(undefined, bounds);
  else canvas.save();
  for (const stroke of strokes) drawLayer(canvas, stroke, kit);
  canvas.restore();
}
