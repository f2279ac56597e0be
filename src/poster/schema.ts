import { z } from 'zod';
import { HAND_FONT_IDS } from '@/constants/fonts';
import {
  BRUSH_WIDTH,
  CROP,
  INTENSITY,
  STICKER_SCALE,
  TEXT_SIZE,
  type Range,
} from './limits';
import type { Poster } from './types';

const number = z.number().finite();
const inRange = ({ min, max }: Range) => z.number().min(min).max(max);
const name = z.string().min(1);
const colour = z.string().regex(/^#[0-9a-f]{6}$/i);

const baseLayer = z.object({
  id: name,
  z: z.number().int(),
  x: number,
  y: number,
  scale: inRange(STICKER_SCALE),
  rotation: number,
});

const layer = z.discriminatedUnion('type', [
  baseLayer.extend({
    type: z.literal('text'),
    text: name,
    font: z.enum(HAND_FONT_IDS),
    color: colour,
    size: inRange(TEXT_SIZE),
  }),
  baseLayer.extend({ type: z.literal('sticker'), stickerId: name }),
  baseLayer.extend({
    type: z.literal('stroke'),
    points: z
      .array(number)
      .min(2)
      .refine(points => points.length % 2 === 0),
    width: inRange(BRUSH_WIDTH),
    color: colour.nullable(),
  }),
]);

/** A stored poster. Whatever passes can be drawn. */
export const posterSchema = z.object({
  id: name,
  mediaType: z.enum(['movie', 'tv']),
  tmdbId: z.number().int(),
  name,
  picture: z
    .object({ path: name, kind: z.enum(['backdrop', 'poster']) })
    .nullable(),
  crop: inRange(CROP),
  filter: z.object({
    preset: z.enum([
      'none',
      'cosy',
      'thrilled',
      'melancholy',
      'romantic',
      'spooky',
      'dreamy',
      'noir',
      'sepia',
    ]),
    intensity: inRange(INTENSITY),
  }),
  layers: z.array(layer),
  baseImagePath: name.nullable(),
  hasOriginal: z.boolean(),
  thumbnailUri: name,
  createdAt: z.string().datetime(),
  updatedAt: z.string().datetime(),
}) satisfies z.ZodType<Poster>;
