import { anyEdit, aStroke, designWith, fullDesign } from '@test/poster/designs';
import { countDifferences, pixelsOf } from '@test/poster/drawing';
import * as fc from 'fast-check';
import { loadDrawingKit } from '@/services/device/drawingKit';
import { changeLayer } from '../edits';
import { isMovable } from '../layers';
import { CANVAS } from '../limits';
import type { Design } from '../types';
import { drawPoster } from './drawPoster';
import type { DrawingKit } from './kit';
import { createLivePainter } from './livePainter';

/** Soft edges round differently on a clear sheet. */
const TOLERANCE = 24;

jest.setTimeout(60_000);

let kit: DrawingKit;

beforeAll(async () => {
  kit = await loadDrawingKit();
});

function aPainter(itsKit = kit) {
  const painter = createLivePainter(
    () => kit.makeSurface(CANVAS.width, CANVAS.height),
    itsKit,
  );
  return (design: Design, inHandId: string | null) =>
    pixelsOf(kit, canvas => painter.paint(canvas, design, null, inHandId)).data;
}

const exact = (design: Design) =>
  pixelsOf(kit, canvas => drawPoster(canvas, design, null, kit)).data;

test('after any edits, with any layer in hand, it shows what the one routine draws', () => {
  const paint = aPainter();
  let design = designWith();
  fc.sample(anyEdit, { seed: 4, numRuns: 50 }).forEach((edit, step) => {
    design = edit(design);
    const movable = design.layers.filter(isMovable);
    const inHandId = movable[(step >> 1) % (movable.length + 1)]?.id ?? null;
    expect(
      countDifferences(paint(design, inHandId), exact(design), TOLERANCE),
    ).toBeLessThan(40);
  });
});

test('an eraser in mid-stroke shows what it will leave', () => {
  const eraser = aStroke(null, 40, [0, 0], [360, 540]);
  const full = fullDesign();
  const design = { ...full, layers: [...full.layers, eraser] };
  const left = countDifferences(
    aPainter()(design, eraser.id),
    exact(design),
    70,
  );
  expect(countDifferences(exact(full), exact(design), 70)).toBeGreaterThan(
    2000,
  );
  expect(left).toBeLessThan(40);
});

test('moving one layer of a full poster draws no other', () => {
  const letter = jest.fn(kit.letter);
  const paint = aPainter({ ...kit, letter });
  const full = fullDesign();
  const { id } = full.layers.filter(layer => layer.type === 'text')[5]!;
  paint(full, id);
  letter.mockClear();
  paint(changeLayer(id, { x: 5 })(full), id);
  expect(letter.mock.calls.map(([layer]) => layer.id)).toEqual([id]);
});
