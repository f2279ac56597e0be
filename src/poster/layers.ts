import { CANVAS, MAX_MOVABLE_LAYERS, MAX_STROKES } from './limits';
import type {
  Layer,
  MovableLayer,
  Point,
  StickerLayer,
  StrokeLayer,
  TextLayer,
} from './types';

type Brush = Pick<StrokeLayer, 'width' | 'color'>;
export type TextStyle = Pick<TextLayer, 'font' | 'color' | 'size'>;

export const isMovable = (layer: Layer): layer is MovableLayer =>
  layer.type !== 'stroke';

type Eraser = StrokeLayer & { color: null };

export const isEraser = (layer: Layer): layer is Eraser =>
  layer.type === 'stroke' && layer.color === null;

export const isBrushStroke = (layer: Layer) =>
  layer.type === 'stroke' && layer.color !== null;

export const hasRoomForMovable = (layers: Layer[]) =>
  layers.filter(isMovable).length < MAX_MOVABLE_LAYERS;

export const hasRoomForStroke = (layers: Layer[]) =>
  layers.filter(isBrushStroke).length < MAX_STROKES;

const placedAt = (id: string, { x, y }: Point) => ({
  id,
  z: 0,
  x,
  y,
  scale: 1,
  rotation: 0,
});

const GOLDEN_ANGLE = 2.39996;
const STICKER_SPOTS = 12;
const TEXT_ROWS = [90, 450, 180, 360, 270];

const countOf = (type: Layer['type'], layers: Layer[]) =>
  layers.filter(layer => layer.type === type).length;

/** Stickers land along a spiral, so that a new one never hides the last. */
export function newSticker(
  id: string,
  stickerId: string,
  among: Layer[],
): StickerLayer {
  const turn = countOf('sticker', among) % STICKER_SPOTS;
  const reach = Math.sqrt(turn);
  const spot = {
    x: CANVAS.width / 2 + 38 * reach * Math.cos(turn * GOLDEN_ANGLE),
    y: CANVAS.height / 2 + 64 * reach * Math.sin(turn * GOLDEN_ANGLE),
  };
  return { ...placedAt(id, spot), type: 'sticker', stickerId };
}

export function newText(
  id: string,
  text: string,
  style: TextStyle,
  among: Layer[],
): TextLayer {
  const y = TEXT_ROWS[countOf('text', among) % TEXT_ROWS.length] ?? 0;
  return {
    ...placedAt(id, { x: CANVAS.width / 2, y }),
    type: 'text',
    text,
    ...style,
  };
}

export const newStroke = (id: string, brush: Brush): StrokeLayer => ({
  ...placedAt(id, { x: 0, y: 0 }),
  type: 'stroke',
  points: [],
  ...brush,
});
