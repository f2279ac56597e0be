import { heart } from '@/poster/stickers/paths';
import { at, both, fill, slab, stroke } from '../../drawing/marks';
import { stripes } from '../grounds';
import { peaks, pines } from '../lands';
import { woman } from '../props';
import { cloud, sky } from '../skies';
import type { Artwork } from '../types';

const CREAM = '#FFF3DB';
const APRICOT = '#FBC687';
const TEAL = '#2B8C8A';
const PINE = '#17494F';
const RED = '#E2483A';
const YELLOW = '#FFC53D';

const kite = [
  stroke('M0 22 q-10 8 -2 16 t-8 16', PINE, 0.7),
  [
    [-4.5, 29],
    [0, 42],
    [-6, 51],
  ].map(([x = 0, y = 0]) => fill(`M${x - 3.5} ${y - 2} l7 4 v-4 l-7 4Z`, RED)),
  fill('M0 -22 L17 -5 L0 22 L-17 -5Z', YELLOW),
  fill('M0 -22 L17 -5 H-17 L0 22Z', RED),
];
const cottage = [
  slab(-5, -8, 10, 9, CREAM),
  fill('M-7 -8 L0 -14 L7 -8Z', RED),
  slab(-1.4, -5.5, 2.8, 3.2, PINE),
];

export const artwork: Artwork = {
  scene: [
    sky(140, '#7CC7C9', CREAM, APRICOT),
    peaks(140, 50, '#A9D2C2', 2),
    cloud(-70, 50, 0.9, '#FFFFFF'),
    cloud(92, 60, -0.7, '#FFFFFF'),
    cloud(0, 148, 1.3, '#FFFFFF'),
    both([
      fill('M160 92 L96 100 L60 110 H30 L34 124 L22 150 H160Z', TEAL),
      at(46, 110, cottage),
      at(70, 107, cottage, 1.2),
      at(102, 99, cottage),
      at(128, 96, cottage, 1.3),
    ]),
    stroke('M-33 102 Q-4 92 8 52', PINE, 0.5),
    at(-34, 110, woman(PINE, RED), 0.7),
    at(8, 54, kite, 1.1, 20),
    pines(152, 14, PINE, 5),
  ],
  emblem: [
    stripes(TEAL, '#319795', 60),
    at(
      0,
      0,
      [
        slab(-44, -29, 88, 58, CREAM, 2),
        stroke(
          'M-43 28 L-10 2 M43 28 L10 2 M-43 -28 L0 8 L43 -28',
          APRICOT,
          1.4,
        ),
        fill(heart(0, 7, 9), RED),
      ],
      1,
      -8,
    ),
    at(-96, -22, kite, 0.9, -20),
    at(98, -8, kite, 0.75, 24),
  ],
  poster: { from: 'scene', lettering: 'plain', ink: CREAM },
};
