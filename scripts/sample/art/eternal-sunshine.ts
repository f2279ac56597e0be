import { at, disc, fill, slab, stroke, within } from '../../drawing/marks';
import { rings } from '../grounds';
import { ground, hills, waves } from '../lands';
import { couple, leaf } from '../props';
import { sky, snow, sun } from '../skies';
import type { Artwork } from '../types';

const ICE = '#DCEBF2';
const BLUE = '#7FAFD2';
const NAVY = '#22385C';
const ORANGE = '#F5821F';
const SAND = '#F4EDE0';
const GREEN = '#4C9A5B';

export const artwork: Artwork = {
  scene: [
    sky(104, BLUE, ICE),
    sun(-22, 62, 15, '#FFD9A8'),
    ground(100, '#5C8DB8'),
    waves(110, 40, ICE),
    hills(124, 8, SAND, 2),
    // A beach house, coming apart.
    at(4, 122, [
      stroke('M-20 0 V-10 M-6 0 V-10 M8 0 V-10', NAVY, 1.6),
      fill(
        'M-24 -9 V-36 H-28 L-4 -56 L4 -49 V-42 H10 V-30 H4 V-22 H16 V-9Z',
        NAVY,
      ),
      slab(-17, -32, 7, 9, ORANGE),
      slab(-5, -20, 6, 11, BLUE),
    ]),
    [
      [20, 76],
      [22, 90],
      [30, 82],
      [28, 64],
      [38, 71],
      [44, 54],
      [52, 66],
      [62, 48],
      [76, 54],
      [90, 36],
      [108, 40],
    ].map(([x = 0, y = 0]) =>
      at(x, y, slab(-3, -3, 6, 6, NAVY), 1.15 - x / 130, x * 7),
    ),
    at(-22, 144, [couple(NAVY, ORANGE), disc(3.4, -18, 1.6, ORANGE)], 1.1),
    snow('#FFFFFF'),
  ],
  // A clementine, being forgotten.
  emblem: [
    rings(BLUE, ICE),
    within(
      'M-60 -60 H8 V-24 H0 V-16 H16 V-8 H8 V8 H24 V16 H8 V24 H16 V60 H-60Z',
      [disc(-6, 4, 38, ORANGE), stroke('M-34 -2 q3 -16 17 -22', '#FFC58A', 3)],
    ),
    at(-8, -32, leaf(GREEN), 1.2, -52),
    stroke('M-7 -32 l2 -8', NAVY, 2.4),
    [
      [16, -24],
      [24, -6],
      [22, 28],
      [33, 10],
      [32, -20],
      [42, -6],
      [42, 22],
      [50, -26],
      [56, 4],
      [70, -16],
      [84, -34],
      [92, -6],
      [112, -28],
    ].map(([x = 0, y = 0]) =>
      at(x, y, slab(-4, -4, 8, 8, ORANGE), 1.1 - x / 150, x * 3 - 48),
    ),
  ],
  poster: {
    from: 'emblem',
    lettering: 'script',
    ink: NAVY,
    lines: ['Eternal Sunshine', 'of the Spotless Mind'],
  },
};
