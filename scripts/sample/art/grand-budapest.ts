import { oval } from '@/poster/stickers/paths';
import { at, both, disc, fill, slab, stroke } from '../../drawing/marks';
import { panes } from '../../drawing/repeats';
import { stripes } from '../grounds';
import { peaks, pines } from '../lands';
import { sky, snow } from '../skies';
import type { Artwork } from '../types';

const ICE = '#B9D3EA';
const BLUSH = '#FBE3E0';
const PINK = '#F29CB0';
const ROSE = '#D8627F';
const PLUM = '#55245A';
const SNOW = '#FFF8F0';
const GOLD = '#F2BE4E';

const tower = [
  slab(-6, -34, 12, 34, ROSE),
  fill('M-7.5 -34 L0 -50 L7.5 -34Z', PLUM),
  panes(0, -30, [1, 4], [3.4, 4.4], 3, SNOW),
  stroke('M0 -50 v-5', PLUM, 0.6),
  fill('M0 -55 l5 1.5 l-5 1.5Z', GOLD),
];
const key = [
  stroke(oval(0, -28, 11), GOLD, 5),
  both(disc(13, -33, 4, GOLD)),
  disc(0, -42, 4, GOLD),
  slab(-2.6, -17, 5.2, 60, GOLD, 2),
  slab(-6, -13, 12, 3.4, GOLD, 1.5),
  fill('M0 24 H15 V29 H10 V33 H15 V39 H0Z', GOLD),
];

export const artwork: Artwork = {
  scene: [
    sky(120, ICE, BLUSH),
    disc(0, 62, 44, SNOW),
    peaks(122, 62, '#C9B6DC', 3),
    peaks(138, 44, '#A98BC4', 8),
    fill('M-78 180 L-56 118 L-46 102 H46 L58 122 L80 180Z', SNOW),
    fill('M46 102 L58 122 L80 180 H40 L46 130 L36 116Z', '#E4D5EA'),
    slab(-36, 74, 72, 28, PINK),
    fill('M-37 74 l4 -8 H33 l4 8Z', PLUM),
    both(panes(23, 78, [3, 3], [3, 4.4], 3.2, SNOW)),
    both(at(39, 102, tower)),
    slab(-12, 58, 24, 44, '#F8BCC8'),
    fill('M-14 58 Q-12 42 0 38 Q12 42 14 58Z', PLUM),
    disc(0, 50, 3.4, GOLD),
    stroke('M0 38 v-6', PLUM, 0.8),
    panes(0, 63, [3, 3], [3.4, 5], 3.2, ROSE),
    fill('M-5 102 V95 a5 5 0 0 1 10 0 V102Z', PLUM),
    // The funicular.
    stroke('M-1 103 L-36 150 M3 103 L-30 150', PLUM, 0.7),
    at(-13, 121, [
      fill('M-6 8 V-4 L6 -10 V0Z', GOLD),
      stroke('M-7 -4 L7 -11', PLUM, 1.4),
      slab(-4, -2, 3, 4, PLUM),
      slab(1, -5, 3, 4, PLUM),
    ]),
    pines(149, 17, PLUM, 2),
    snow(SNOW),
  ],
  emblem: [
    stripes(PINK, '#F5AEBE'),
    disc(0, 0, 53, SNOW),
    disc(0, 0, 50, PLUM),
    at(0, 2, key, 0.92, 28),
  ],
  poster: {
    from: 'scene',
    lettering: 'serif',
    ink: BLUSH,
    lines: ['The Grand', 'Budapest Hotel'],
  },
};
