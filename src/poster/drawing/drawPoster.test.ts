import {
  aSticker,
  aStroke,
  aText,
  designWith,
  fullDesign,
} from '@test/poster/designs';
import {
  countDifferences,
  imageOf,
  pixelsOf,
  readPng,
} from '@test/poster/drawing';
import type { SkImage } from '@shopify/react-native-skia';
import { HAND_FONT_IDS } from '@/constants/fonts';
import { loadDrawingKit } from '@/services/device/drawingKit';
import { addLayer, setCrop, setFilter } from '../edits';
import { filtersStartingWith } from '../filters';
import { STICKERS } from '../stickers';
import type { Design } from '../types';
import { measureLayer } from './drawLayer';
import { drawPoster } from './drawPoster';
import type { DrawingKit } from './kit';
import { decodePicture, renderExport } from './renderPoster';

const PAPER = [247, 240, 223, 255];
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

jest.setTimeout(60_000);

let kit: DrawingKit;
let clay: SkImage | null;

beforeAll(async () => {
  kit = await loadDrawingKit();
  clay = imageOf(16, 9, () => [190, 110, 80, 255]);
});

const drawn = (design: Design, base: SkImage | null = null) =>
  pixelsOf(kit, canvas => drawPoster(canvas, design, base, kit));

const inkOf = (design: Design) =>
  countDifferences(drawn(design).data, drawn(designWith()).data);

describe('the base', () => {
  test('is plain paper when there is no picture', () => {
    expect(drawn(designWith()).at(0, 0)).toEqual(PAPER);
  });

  test('shows the part of a wide picture that the crop names', () => {
    const halves = imageOf(160, 90, x =>
      x < 80 ? [255, 0, 0, 255] : [0, 0, 255, 255],
    );
    expect(drawn(setCrop(0)(designWith()), halves).at(359, 539)).toEqual(RED);
    expect(drawn(setCrop(1)(designWith()), halves).at(0, 0)).toEqual(BLUE);
  });

  test('is null for a file that is no picture', () => {
    expect(decodePicture(new Uint8Array(Buffer.from('<html>')))).toBeNull();
  });
});

describe('a filter', () => {
  const filtered = (filter: Design['filter'], design = designWith()) =>
    drawn(setFilter(filter)(design), clay).at(10, 10);

  test('is one of eight, and no two look alike', () => {
    const looks = filtersStartingWith('spooky').map(preset =>
      filtered({ preset, intensity: 100 }),
    );
    expect(looks).toHaveLength(8);
    looks.forEach((look, index) => {
      for (const other of looks.slice(index + 1)) {
        expect(
          Math.hypot(...look.map((value, at) => value - other[at]!)),
        ).toBeGreaterThan(20);
      }
    });
  });

  test('goes from nothing to its full look with the intensity', () => {
    expect(filtered({ preset: 'noir', intensity: 0 })).toEqual([
      190, 110, 80, 255,
    ]);
    expect(filtered({ preset: 'noir', intensity: 50 })).toEqual([
      167, 127, 112, 255,
    ]);
    expect(filtered({ preset: 'noir', intensity: 100 })).toEqual([
      143, 143, 143, 255,
    ]);
  });

  test('leaves the layers alone', () => {
    const dot = designWith(aStroke('#FF0000', 10, [10, 10]));
    expect(filtered({ preset: 'noir', intensity: 100 }, dot)).toEqual(RED);
  });
});

describe('drawing', () => {
  test('a tap is a round dot as wide as the brush', () => {
    const { at } = drawn(designWith(aStroke('#FF0000', 40, [100, 100])));
    expect([at(118, 100), at(121, 100), at(117, 117)]).toEqual([
      RED,
      PAPER,
      PAPER,
    ]);
  });

  test('layers lie in the order they were made', () => {
    const dot = () => aStroke('#FF0000', 10, [180, 270]);
    expect(drawn(designWith(aSticker(), dot())).at(180, 270)).toEqual(RED);
    expect(drawn(designWith(dot(), aSticker())).at(180, 270)).toEqual(
      drawn(designWith(aSticker())).at(180, 270),
    );
  });

  test('the eraser takes drawing from under and over a sticker, and nothing else', () => {
    const line = () => aStroke('#FF0000', 20, [0, 270], [360, 270]);
    const erased = designWith(
      line(),
      aSticker(),
      line(),
      aStroke(null, 40, [80, 270], [280, 270]),
    );
    const [got, undrawn] = [
      drawn(erased, clay),
      drawn(designWith(aSticker()), clay),
    ];
    for (const x of [90, 180, 270])
      expect(got.at(x, 270)).toEqual(undrawn.at(x, 270));
    expect(got.at(20, 270)).toEqual(RED);
    const again = addLayer(aStroke('#0000FF', 10, [90, 270]))(erased);
    expect(drawn(again, clay).at(90, 270)).toEqual(BLUE);
  });
});

test('every sticker draws', () => {
  for (const { id } of STICKERS) {
    expect(inkOf(designWith(aSticker({ stickerId: id })))).toBeGreaterThan(
      2000,
    );
  }
});

describe('text', () => {
  test.each(HAND_FONT_IDS)('in %s keeps its accents', font => {
    const ink = (text: string) =>
      inkOf(designWith(aText(text, { font, size: 80 })));
    expect(ink('é')).toBeGreaterThan(ink('e'));
    expect(ink('e')).toBeGreaterThan(100);
  });

  test('has a different look in each font', () => {
    const inks = HAND_FONT_IDS.map(font =>
      inkOf(designWith(aText('Friday', { font }))),
    );
    expect(new Set(inks).size).toBe(3);
  });

  test.each(['The night we stayed up for all three', 'W'.repeat(40)])(
    'wraps within the canvas: %s',
    text => {
      const { width, height } = measureLayer(aText(text), kit);
      expect(width).toBeLessThan(360);
      expect(height).toBeGreaterThan(80);
    },
  );
});

test('the export is a 1080×1620 PNG with no transparent pixel', () => {
  const seeThrough = imageOf(33, 17, x => [0, 0, 0, x * 7]);
  const design = addLayer(aStroke(null, 40, [0, 0], [360, 540]))(fullDesign());
  const { width, height, data } = readPng(
    renderExport(design, seeThrough, kit),
  );
  expect([width, height]).toEqual([1080, 1620]);
  expect(data.findIndex((value, at) => at % 4 === 3 && value !== 255)).toBe(-1);
});
