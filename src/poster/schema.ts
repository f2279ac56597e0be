import { z } from 'zod';
import { HAND_FONT_IDS } from '@/constants/fonts';
import {
  BRUSH_WIDTH,
  INTENSITY,
  STICKER_SCALE,
  TEXT_SIZE,
  type Range,
} from './limits';
import type { Poster } from './types';

const number = z.number().finite();
const within = ({ min, max }: Range) => z.number().min(min).max(max);
const name = z.string().min(1);
const colour = z.string().regex(/^#[0-9a-f]{6}$/i);

const baseLayer = z.object({
  id: name,
  z: z.number().int(),
  x: number,
  y: number,
  scale: within(STICKER_SCALE),
  rotation: number,
});

const layer = z.discriminatedUnion('type', [
  baseLayer.extend({
    type: z.literal('text'),
    text: name,
    font: z.enum(HAND_FONT_IDS),
    color: colour,
    size: within(TEXT_SIZE),
  }),
  baseLayer.extend({ type: z.literal('sticker'), stickerId: name }),
  baseLayer.extend({
    type: z.literal('stroke'),
    points: z
      .array(number)
      .min(2)
      .refine(points => points.length % 2 === 0),
    width: within(BRUSH_WIDTH),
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
  crop: within({ min: 0, max: 1 }),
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
    intensity: within(INTENSITY),
  }),
  layers: z.array(layer),
  baseImagePath: name.nullable(),
  hasOriginal: z.boolean(),
  thumbnailUri: name,
  createdAt: z.string().datetime(),
  updatedAt: z.string().datetime(),
}) satisfies z.ZodType<Poster>;
