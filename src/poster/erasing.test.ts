import {
  aSticker,
  aStroke,
  designWith,
  fullDesign,
} from '@test/poster/designs';
import { addLayer } from './edits';
import { hasRoomForStroke } from './layers';

const line = () => aStroke('#111111', 10, [100, 100], [200, 100]);
const idsOf = (...layers: { id: string }[]) => layers.map(({ id }) => id);

test('an eraser that crosses a stroke is kept with it', () => {
  const layers = [line(), aStroke(null, 10, [150, 50], [150, 150])];
  expect(idsOf(...designWith(...layers).layers)).toEqual(idsOf(...layers));
});

test('an eraser that meets no drawing is no edit', () => {
  const design = designWith(line(), aSticker({ x: 180, y: 400 }));
  expect(addLayer(aStroke(null, 40, [180, 400]))(design)).toBe(design);
});

test('a stroke rubbed out in several passes goes, and its erasers with it', () => {
  const half = designWith(line(), aStroke(null, 14, [90, 95], [210, 95]));
  expect(half.layers).toHaveLength(2);
  const rest = aStroke(null, 14, [90, 105], [210, 105]);
  expect(addLayer(rest)(half).layers).toEqual([]);
});

test('a stroke drawn after an eraser is not rubbed out by it', () => {
  const later = aStroke('#111111', 2, [150, 100]);
  const { layers } = designWith(
    line(),
    aStroke(null, 40, [150, 100]),
    later,
    aStroke(null, 4, [100, 100]),
  );
  expect(idsOf(...layers)).toContain(later.id);
});

test('the eraser works at the limit, and makes room', () => {
  const full = fullDesign();
  expect(hasRoomForStroke(full.layers)).toBe(false);
  const erased = addLayer(aStroke(null, 40, [0, 20], [130, 20]))(full);
  expect(hasRoomForStroke(erased.layers)).toBe(true);
});
