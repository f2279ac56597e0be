import { createHash } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { colord } from 'colord';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

// Paletted PNGs: all pictures of one size and layout share their pixels, and differ in colours.

const SKY_BANDS = 64;
const [SUN, FAR_HILL, NEAR_HILL] = [64, 65, 66];
const LAYOUTS = 3;
const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

function chunk(type: string, data: Buffer) {
  const whole = Buffer.alloc(data.length + 12);
  whole.writeUInt32BE(data.length);
  whole.write(type, 4);
  data.copy(whole, 8);
  whole.writeUInt32BE(crc32(whole.subarray(4, -4)), whole.length - 4);
  return whole;
}

function header(width: number, height: number) {
  const data = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 3, 0, 0, 0]);
  data.writeUInt32BE(width);
  data.writeUInt32BE(height, 4);
  return chunk('IHDR', data);
}

/** A sun above two hills. */
const landscape = memoize(
  (width: number, height: number, layout: number) => {
    const rows = range(height).map(y => {
      const line = Buffer.alloc(width + 1, (y / height) * SKY_BANDS);
      const span = (colour: number, centre: number, halfSquared: number) => {
        if (halfSquared <= 0) return;
        const half = Math.sqrt(halfSquared);
        const from = Math.max(0, Math.round(centre * width - half));
        const to = Math.min(width + 1, Math.round(centre * width + half));
        line.fill(colour, from, to);
      };
      const radius = Math.min(width, height) / 5;
      span(SUN, 0.4 + layout / 10, radius ** 2 - (y - height * 0.38) ** 2);
      span(FAR_HILL, 0.2 + layout / 4, (y / height - 0.55) * 2 * width ** 2);
      span(NEAR_HILL, 0.9 - layout / 3, (y / height - 0.74) * 4 * width ** 2);
      line[0] = 0;
      return line;
    });
    return chunk('IDAT', deflateSync(Buffer.concat(rows), { level: 1 }));
  },
  (...size) => size.join(),
);

function palette(hue: number) {
  const colours = [
    ...range(SKY_BANDS).map(band => [hue + band, 55, 22 + band]),
    [hue + 160, 85, 72],
    [hue + 20, 40, 26],
    [hue + 10, 45, 12],
  ].flatMap(([h = 0, s = 0, l = 0]) => {
    const { r, g, b } = colord({ h, s, l }).toRgb();
    return [r, g, b];
  });
  return chunk('PLTE', Buffer.from(colours));
}

/** The picture at an address such as /t/p/w342/movie7poster0.jpg, if there is one. */
export function drawPicture(pathname: string) {
  const [, size, name] = /^\/t\/p\/(w\d+|original)\/(.+)$/.exec(pathname) ?? [];
  if (!size || !name) return undefined;

  const isWide = name.includes('backdrop');
  const fullWidth = isWide ? 3840 : 2000;
  const width = size === 'original' ? fullWidth : Number(size.slice(1));
  const height = Math.round(width * (isWide ? 9 / 16 : 3 / 2));
  const seed = createHash('sha1').update(name).digest().readUInt32BE();
  return Buffer.concat([
    SIGNATURE,
    header(width, height),
    palette((seed >>> 8) % 360),
    landscape(width, height, seed % LAYOUTS),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
