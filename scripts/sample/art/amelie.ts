import { heart, oval } from '@/poster/stickers/paths';
import { at, both, disc, fill, slab, stroke } from '../../drawing/marks';
import { panes, wheel } from '../../drawing/repeats';
import { stripes } from '../grounds';
import { rooftops } from '../lands';
import { sky } from '../skies';
import type { Artwork } from '../types';

const GREEN = '#1F5C3A';
const LEAF = '#2F7A49';
const RED = '#CF2E2A';
const GOLD = '#F6C445';
const CREAM = '#FFF3D2';
const TOFFEE = '#C9772A';

const dome = [
  slab(-9, -14, 18, 60, CREAM),
  fill('M-10 -14 C-11 -28 -4 -34 0 -38 C4 -34 11 -28 10 -14Z', CREAM),
  stroke('M0 -38 v-6', CREAM, 1.4),
  panes(0, -11, [3, 1], [2.2, 7], 2.6, TOFFEE),
];

export const artwork: Artwork = {
  scene: [
    sky(130, LEAF, '#A9B348', GOLD),
    disc(0, 72, 44, RED),
    both(at(24, 92, dome, 0.65)),
    at(0, 76, dome, 1.15),
    slab(-34, 96, 68, 26, CREAM),
    [-11, 0, 11].map(x =>
      fill(`M${x - 3.5} 118 v-10 a3.5 3.5 0 0 1 7 0 v10Z`, TOFFEE),
    ),
    fill('M-110 160 Q-50 116 0 117 Q50 116 110 160Z', LEAF),
    fill('M-7 117 H7 L18 150 H-18Z', GOLD),
    rooftops(162, GREEN, GOLD, 4),
  ],
  // A crème brûlée, cracked in the shape of a heart.
  emblem: [
    stripes(GREEN, '#246742'),
    disc(0, 0, 51, RED),
    at(0, 0, wheel(16, disc(0, -45, 1.8, CREAM))),
    wheel(28, disc(0, -35, 4.2, CREAM)),
    disc(0, 0, 35, CREAM),
    disc(0, 0, 31, TOFFEE),
    disc(-2, -2, 25, '#DE9636'),
    fill(heart(-2, 0, 14), CREAM),
    stroke(
      'M-14 -9 l-7 -5 l-2 -6 M10 -9 l7 -8 M-2 12 l-3 8 l3 7 M-12 4 l-10 5',
      '#8F4A18',
      0.9,
    ),
    at(
      18,
      12,
      [
        fill(oval(0, 0, 6, 9), GOLD),
        fill('M-1.3 6 H1.3 L3 46 a3 3 0 0 1 -6 0Z', GOLD),
        fill(oval(-1, -1, 2.6, 5), CREAM),
      ],
      1,
      -42,
    ),
  ],
  poster: { from: 'emblem', lettering: 'script', ink: GOLD },
};
