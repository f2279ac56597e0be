import { produce } from 'immer';
import { sweepErased } from './erasing';
import { toHundredths } from './geometry';
import {
  hasRoomForMovable,
  hasRoomForStroke,
  isEraser,
  isMovable,
  type TextStyle,
} from './layers';
import {
  CANVAS,
  CROP,
  INTENSITY,
  STICKER_SCALE,
  TEXT_SIZE,
  within,
} from './limits';
import type {
  Design,
  FilmPicture,
  Filter,
  Layer,
  MovableLayer,
  Placement,
} from './types';

/** An edit that changes nothing returns the very design that it was given. */
export type Edit = (design: Design) => Design;

export type LayerChange = Partial<Placement & TextStyle & { text: string }>;

const CENTRED = 0.5;

export const blankDesign = (picture: FilmPicture | null): Design => ({
  picture,
  crop: CENTRED,
  filter: { preset: 'none', intensity: INTENSITY.max },
  layers: [],
});

export const choosePicture = (picture: FilmPicture): Edit =>
  produce((design: Design) => {
    if (design.picture?.path === picture.path) return;
    design.picture = picture;
    design.crop = CENTRED;
  });

export const setCrop = (crop: number): Edit =>
  produce((design: Design) => {
    design.crop = Math.round(within(crop, CROP) * 1000) / 1000;
  });

export const setFilter = (change: Partial<Filter>): Edit =>
  produce(({ filter }: Design) => {
    Object.assign(filter, change);
    filter.intensity = Math.round(within(filter.intensity, INTENSITY));
  });

/** The centre stays on the canvas, so part of a layer is always in reach. */
function keepInBounds(layer: MovableLayer) {
  layer.x = toHundredths(within(layer.x, { min: 0, max: CANVAS.width }));
  layer.y = toHundredths(within(layer.y, { min: 0, max: CANVAS.height }));
  layer.scale = toHundredths(within(layer.scale, STICKER_SCALE));
  layer.rotation = toHundredths(toHundredths(layer.rotation) % 360);
  if (layer.type === 'text') {
    layer.size = Math.round(within(layer.size, TEXT_SIZE));
  }
  return layer;
}

/** Past a limit the design stays as it is. An eraser is never refused. */
export const addLayer =
  (layer: Layer): Edit =>
  design => {
    const { layers } = design;
    const added = { ...layer, z: (layers.at(-1)?.z ?? -1) + 1 };
    const withLayers = (next: Layer[]) => ({ ...design, layers: next });
    if (isMovable(added)) {
      return hasRoomForMovable(layers)
        ? withLayers([...layers, keepInBounds(added)])
        : design;
    }
    if (!isEraser(added)) {
      return hasRoomForStroke(layers) ? withLayers([...layers, added]) : design;
    }
    const swept = sweepErased([...layers, added]);
    const erasedNothing =
      swept.length === layers.length && !swept.includes(added);
    return erasedNothing ? design : withLayers(swept);
  };

export const changeLayer =
  (id: string, change: LayerChange): Edit =>
  design =>
    produce(design, ({ layers }) => {
      const layer = layers[design.layers.findIndex(each => each.id === id)];
      if (!layer || !isMovable(layer)) return;
      Object.assign(layer, keepInBounds({ ...layer, ...change }));
    });

export const removeLayer =
  (id: string): Edit =>
  design => {
    const layers = design.layers.filter(layer => layer.id !== id);
    return layers.length < design.layers.length
      ? { ...design, layers }
      : design;
  };
