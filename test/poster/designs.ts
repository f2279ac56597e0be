import * as fc from 'fast-check';
import { HAND_FONT_IDS } from '@/constants/fonts';
import {
  addLayer,
  blankDesign,
  changeLayer,
  choosePicture,
  removeLayer,
  setCrop,
  setFilter,
  type Edit,
} from '@/poster/edits';
import { filtersStartingWith } from '@/poster/filters';
import { newSticker, newStroke, newText } from '@/poster/layers';
import { MAX_MOVABLE_LAYERS, MAX_STROKES } from '@/poster/limits';
import { STICKERS } from '@/poster/stickers';
import { extendStroke } from '@/poster/strokes';
import type { Design, Layer, StickerLayer, TextLayer } from '@/poster/types';

let lastId = 0;
const nextId = () => `layer-${++lastId}`;

export const aSticker = (change: Partial<StickerLayer> = {}) => ({
  ...newSticker(nextId(), 'popcorn', []),
  ...change,
});

export const aText = (text: string, change: Partial<TextLayer> = {}) => ({
  ...newText(
    nextId(),
    text,
    { font: 'caveat', color: '#FF0000', size: 40 },
    [],
  ),
  ...change,
});

type Spot = [x: number, y: number];

export const aStroke = (
  color: string | null,
  width: number,
  ...spots: Spot[]
) =>
  spots.reduce(
    (stroke, [x, y]) => extendStroke(stroke, { x, y }),
    newStroke(nextId(), { color, width }),
  );

export const designWith = (...layers: Layer[]) =>
  layers.reduce((design, layer) => addLayer(layer)(design), blankDesign(null));

/** At both limits, with strokes under, between and over the other layers. */
export function fullDesign() {
  const layers: Layer[] = [];
  for (let n = 0; n < MAX_STROKES; n++) {
    const [x, y] = [10 + ((n * 53) % 260), 20 + ((n * 97) % 500)];
    const wave = Array.from({ length: 24 }, (_, step): Spot => [
      x + step * 4,
      y + 14 * Math.sin(n + step / 3),
    ]);
    layers.push(aStroke(n % 2 ? '#FFD43B' : '#339AF0', 2 + (n % 10), ...wave));
    if (n % 3 || n / 3 >= MAX_MOVABLE_LAYERS) continue;
    const place = { x: x + 40, y, rotation: n };
    const stickerId = STICKERS[(n / 3) % STICKERS.length]!.id;
    layers.push(
      n % 5
        ? aSticker({ ...place, stickerId, scale: 0.7 })
        : aText(`Take ${n}`, place),
    );
  }
  return designWith(...layers);
}

const wild = (reach: number) =>
  fc.double({ min: -reach, max: reach, noNaN: true });
const colour = fc.constantFrom('#FFFFFF', '#111111', '#E5383B');
const spots = fc.array(
  fc.tuple(
    fc.integer({ min: -20, max: 380 }),
    fc.integer({ min: -20, max: 560 }),
  ),
  { minLength: 1, maxLength: 4 },
);
const onSomeLayer =
  (index: number, edit: (id: string) => Edit): Edit =>
  design =>
    edit(design.layers[index % design.layers.length]?.id ?? '')(design);

/** Any edit, with numbers well outside what is allowed. */
export const anyEdit: fc.Arbitrary<(design: Design) => Design> = fc.oneof(
  fc
    .constantFrom(...STICKERS)
    .map(({ id }) => addLayer(aSticker({ stickerId: id }))),
  fc
    .tuple(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.constantFrom(...HAND_FONT_IDS),
      wild(200),
    )
    .map(([text, font, size]) => addLayer(aText(text, { font, size }))),
  fc
    .tuple(
      fc.option(colour, { freq: 3 }),
      fc.integer({ min: 2, max: 40 }),
      spots,
    )
    .map(([color, width, path]) => addLayer(aStroke(color, width, ...path))),
  fc
    .tuple(
      fc.nat(),
      fc.record({
        x: wild(900),
        y: wild(900),
        scale: wild(9),
        rotation: wild(900),
      }),
    )
    .map(([index, change]) =>
      onSomeLayer(index, id => changeLayer(id, change)),
    ),
  fc.nat().map(index => onSomeLayer(index, removeLayer)),
  fc.oneof(
    wild(2).map(setCrop),
    fc
      .record({
        preset: fc.constantFrom(...filtersStartingWith('noir')),
        intensity: wild(200),
      })
      .map(setFilter),
    fc.nat(3).map(n => choosePicture({ path: `/${n}.jpg`, kind: 'backdrop' })),
  ),
);
