import { cutAtWord } from '@/utils/text';
import { STICKERS } from './stickers';
import type { MovableLayer } from './types';

const SPOKEN_LENGTH = 30;

export function nameOfLayer(layer: MovableLayer) {
  if (layer.type === 'text') return `“${cutAtWord(layer.text, SPOKEN_LENGTH)}”`;
  return (
    STICKERS.find(({ id }) => id === layer.stickerId)?.name ?? 'this layer'
  );
}
