import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';
import { isEraser, isMovable } from '../layers';
import type { Design } from '../types';
import { drawBase } from './drawBase';
import { drawLayer } from './drawLayer';
import type { DrawingKit } from './kit';
import { createSheet } from './sheet';

/**
 * Gives `drawPoster`'s picture at a cost that does not grow with the poster:
 * only the layer in hand is drawn afresh, between sheets that hold the rest.
 */
export function createLivePainter(
  makeSheetSurface: () => SkSurface,
  kit: DrawingKit,
) {
  const under = createSheet(makeSheetSurface, kit);
  const over = createSheet(makeSheetSurface, kit);

  function paint(
    canvas: SkCanvas,
    design: Design,
    base: SkImage | null,
    inHandId: string | null,
  ) {
    const { layers } = design;
    const at = layers.findIndex(layer => layer.id === inHandId);
    const inHand = layers[at];
    drawBase(canvas, design, base);
    if (!inHand) return under.show(canvas, layers);

    const earlier = layers.slice(0, at);
    const later = layers.slice(at + 1);
    if (isEraser(inHand)) {
      // The eraser cuts through everything, down to a copy with no drawing.
      over.show(canvas, earlier.filter(isMovable));
      canvas.saveLayer();
      under.show(canvas, earlier);
      drawLayer(canvas, inHand, kit);
      return canvas.restore();
    }
    under.show(canvas, [...earlier, ...later.filter(isEraser)]);
    drawLayer(canvas, inHand, kit);
    over.show(canvas, later);
  }

  return {
    paint,
    dispose() {
      under.dispose();
      over.dispose();
    },
  };
}
