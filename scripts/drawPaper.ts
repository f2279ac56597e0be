// Draws the six tapes and the paper's grain into src/assets/paper/.
import { writeFileSync } from 'node:fs';
import { colord } from 'colord';
import { PNG } from 'pngjs';
import { noise } from '../src/mood/scatter';
import type { TapeKind } from '../src/mood/types';

/** Red, green and blue from 0 to 255, then opacity from 0 to 1. */
type Pixel = [number, number, number, number];
type Painter = (x: number, y: number) => Pixel;

const TAPE = { width: 198, height: 66 };
const GRAIN_SIZE = 128;
const SAMPLES = [1 / 6, 3 / 6, 5 / 6];

function paint(hex: string, opacity: number): Pixel {
  const { r, g, b } = colord(hex).toRgb();
  return [r, g, b, opacity];
}

const speckle = (x: number, y: number) =>
  noise(Math.floor(x) * 7919 + Math.floor(y) * 104729 + 17);
const inBand = (at: number, period: number, share = 0.5) =>
  at % period < period * share;

const TAPES: Record<TapeKind, Painter> = {
  gingham: (x, y) => {
    const threads = Number(inBand(x, 24)) + Number(inBand(y + 9, 24));
    return paint(['#FBEFD9', '#E2A877', '#C0652F'][threads] ?? '', 0.9);
  },
  hazard: (x, y) =>
    paint(inBand(x + y * 0.8, 44) ? '#FF9A62' : '#0A1320', 0.98),
  masking: x => {
    const crepe = colord('#8EA6BE').lighten((speckle(x / 3, 0) - 0.5) * 0.07);
    return paint(crepe.toHex(), 0.8);
  },
  polka: (x, y) => {
    const row = Math.floor(y / 22);
    const distance = Math.hypot(((x + row * 13) % 26) - 13, (y % 22) - 11);
    return distance < 5.2 ? paint('#FFF7F5', 0.96) : paint('#E86F93', 0.88);
  },
  gauze: (x, y) => {
    const isThread =
      inBand(x + 20 + Math.sin(y / 9) * 1.6, 9, 0.36) ||
      inBand(y + 20 + Math.sin(x / 15) * 2, 9, 0.36);
    return isThread ? paint('#DDE0C6', 0.86) : paint('#8F987A', 0.5);
  },
  iridescent: (x, y) => {
    const sheen = Math.sin((x - y) / 13) * 5;
    return paint(
      colord({
        h: (170 + x * 1.5 + y * 0.9) % 360,
        s: 85,
        l: 84 + sheen,
      }).toHex(),
      0.9,
    );
  },
};

/** How far the torn end bites into the strip at this height. */
function tear(y: number, end: number) {
  const tooth = y / 6.6;
  const depth = (index: number) =>
    (index % 2) * 5 + noise(index * 31 + end) * 5;
  const index = Math.floor(tooth);
  return depth(index) + (depth(index + 1) - depth(index)) * (tooth - index);
}

const torn =
  (pattern: Painter): Painter =>
  (x, y) => {
    const [r, g, b, opacity] = pattern(x, y);
    const isTape = x > tear(y, 1) && x < TAPE.width - tear(y, 2);
    return [r, g, b, isTape ? opacity : 0];
  };

/** Light and dark flecks together, so that one tile serves light and dark paper. */
const grain: Painter = (x, y) => {
  const fleck = speckle(x, y) - 0.5;
  return fleck > 0 ? [255, 255, 255, fleck * 0.085] : [0, 0, 0, -fleck * 0.16];
};

function write(name: string, width: number, height: number, painter: Painter) {
  const png = new PNG({ width, height });
  for (let index = 0; index < width * height; index++) {
    const samples = SAMPLES.flatMap(dx =>
      SAMPLES.map(dy =>
        painter((index % width) + dx, Math.floor(index / width) + dy),
      ),
    );
    const mean = (channel: 0 | 1 | 2 | 3) =>
      samples.reduce((sum, pixel) => sum + pixel[channel], 0) / samples.length;
    png.data.set(
      [mean(0), mean(1), mean(2), mean(3) * 255].map(Math.round),
      index * 4,
    );
  }
  writeFileSync(`src/assets/paper/${name}.png`, PNG.sync.write(png));
}

for (const [name, pattern] of Object.entries(TAPES))
  write(name, TAPE.width, TAPE.height, torn(pattern));
write('grain', GRAIN_SIZE, GRAIN_SIZE, grain);
