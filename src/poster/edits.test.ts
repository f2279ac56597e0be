import {
  aSticker,
  aStroke,
  aText,
  designWith,
  fullDesign,
} from '@test/poster/designs';
import {
  addLayer,
  blankDesign,
  changeLayer,
  choosePicture,
  removeLayer,
  setCrop,
  setFilter,
} from './edits';
import { newSticker } from './layers';

const backdrop = { path: '/a.jpg', kind: 'backdrop' } as const;

test('a new poster is unfiltered and centred', () => {
  expect(blankDesign(backdrop)).toMatchObject({
    crop: 0.5,
    filter: { preset: 'none' },
    layers: [],
  });
});

test('another picture starts centred, and keeps the filter and layers', () => {
  const before = setFilter({ preset: 'noir' })(
    setCrop(1)(designWith(aSticker())),
  );
  expect(choosePicture(backdrop)(before)).toEqual({
    ...before,
    picture: backdrop,
    crop: 0.5,
  });
});

test('an edit that changes nothing gives back the same design', () => {
  const sticker = aSticker();
  const design = choosePicture(backdrop)(designWith(sticker));
  for (const edit of [
    choosePicture({ ...backdrop }),
    setCrop(0.5),
    setFilter({ preset: 'none' }),
    changeLayer(sticker.id, { x: sticker.x }),
    changeLayer('gone', { x: 1 }),
    removeLayer('gone'),
  ]) {
    expect(edit(design)).toBe(design);
  }
});

test('a layer cannot leave the canvas, nor its range of sizes', () => {
  const [sticker, text] = [aSticker(), aText('Hello')];
  const change = (id: string, to: object) =>
    changeLayer(
      id,
      to,
    )(designWith(sticker, text)).layers.find(layer => layer.id === id);
  expect(change(sticker.id, { x: -50, y: 900, scale: 9 })).toMatchObject({
    x: 0,
    y: 540,
    scale: 3,
  });
  expect(change(sticker.id, { scale: 0.01 })).toMatchObject({ scale: 0.3 });
  expect(change(text.id, { size: 500 })).toMatchObject({ size: 96 });
  expect(change(text.id, { size: 1 })).toMatchObject({ size: 12 });
});

test('a full poster refuses more, and keeps what it has', () => {
  const full = fullDesign();
  expect(full.layers).toHaveLength(260);
  for (const layer of [
    aSticker(),
    aText('More'),
    aStroke('#111111', 8, [1, 1]),
  ]) {
    expect(addLayer(layer)(full)).toBe(full);
  }
});

test('a new sticker does not land on the one before', () => {
  const first = newSticker('a', 'popcorn', []);
  const second = newSticker('b', 'popcorn', [first]);
  expect(Math.hypot(second.x - first.x, second.y - first.y)).toBeGreaterThan(
    45,
  );
});
