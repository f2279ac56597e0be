import { colord } from 'colord';
import fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';
import {
  blendOf,
  blendPigments,
  pigmentsOf,
  weightsTowards,
  type Weights,
} from './blend';
import { MOODS } from './moods';
import { paletteOf } from './palette';
import { cosy } from './records/cosy';
import { spooky } from './records/spooky';

const hex = (colour: string) => colord(colour).toHex();

it.each(MOODS)('is exactly $name at rest', mood => {
  expect(mapValues(blendOf(mood).colours, hex)).toEqual(
    mapValues(paletteOf(mood), hex),
  );
});

it('mixes colours, shadow and grain by weight', () => {
  const half = blendPigments([cosy, spooky].map(pigmentsOf), {
    cosy: 0.5,
    spooky: 0.5,
  });
  expect(hex(half.colours.paper)).toBe('#867e79');
  expect(half.shadow.offsetY).toBe((cosy.shadow.y + spooky.shadow.y) / 2);
  expect(half.grain).toBeCloseTo(0.65);
});

it('keeps the weights adding up to 1 through any run of interrupted picks', () => {
  const pick = fc.tuple(
    fc.constantFrom(...MOODS),
    fc.double({ min: -0.5, max: 1.5, noNaN: true }),
  );
  fc.assert(
    fc.property(fc.array(pick), picks => {
      const weights = picks.reduce<Weights>(
        (from, [mood, progress]) => weightsTowards(from, mood.id, progress),
        { cosy: 1 },
      );
      expect(sum(Object.values(weights))).toBeCloseTo(1);
      expect(Math.min(...Object.values(weights))).toBeGreaterThanOrEqual(0);
    }),
    { seed: 6 },
  );
});
