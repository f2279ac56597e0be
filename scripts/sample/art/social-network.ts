import { oval } from '@/poster/stickers/paths';
import {
  at,
  both,
  disc,
  fill,
  slab,
  stroke,
  within,
} from '../../drawing/marks';
import { panes } from '../../drawing/repeats';
import { plain } from '../grounds';
import { hills } from '../lands';
import { crescent, glow, sky, snow } from '../skies';
import type { Artwork } from '../types';

const NAVY = '#14213F';
const BLUE = '#33539B';
const FROST = '#C9D8F2';
const GLOW = '#FFE9A8';
const BRICK = '#22335F';

const FRIENDS = [
  [-38, -34],
  [4, -48],
  [0, 46],
  [40, -28],
  [44, 18],
  [-42, 14],
  [-84, -52],
  [-96, 22],
  [88, -46],
  [98, 30],
  [-136, -16],
  [138, -8],
] as const;
const profile = (ink: string, face: string) => [
  disc(0, 0, 10, ink),
  within(oval(0, 0, 10), [disc(0, -2.5, 3.6, face), disc(0, 10, 7.4, face)]),
];

export const artwork: Artwork = {
  scene: [
    sky(140, NAVY, BLUE, '#7F9BD1'),
    crescent(-34, 34, 8, FROST),
    // A college hall at four in the morning.
    both([
      slab(44, 104, 116, 46, '#2B4277'),
      fill('M44 104 l6 -9 H160 v9Z', BRICK),
      panes(104, 110, [8, 2], [5, 8], 8, BRICK),
    ]),
    slab(-46, 84, 92, 66, BRICK),
    fill('M-50 84 L-40 72 H40 L50 84Z', FROST),
    slab(-7, 54, 14, 19, BRICK),
    fill('M-9 54 Q-7 44 0 42 Q7 44 9 54Z', FROST),
    stroke('M0 42 v-9', FROST, 0.8),
    disc(0, 62, 3.6, FROST),
    panes(0, 91, [6, 3], [6, 9], 8, NAVY),
    glow(21, 112.5, 20, GLOW),
    slab(18, 108, 6, 9, GLOW),
    disc(21, 113, 1.3, NAVY),
    slab(19, 114.5, 4, 2.5, NAVY, 1),
    hills(148, 7, FROST, 2),
    snow(FROST),
  ],
  // Everyone is connected, but for the one in the middle.
  emblem: [
    plain(NAVY),
    stroke(
      'M-38 -34 L4 -48 L40 -28 L44 18 L98 30 L138 -8 L88 -46 L40 -28 L98 30 M4 -48 L88 -46 M-38 -34 L-42 14 L-96 22 L-136 -16 L-84 -52 L-38 -34 L-96 22 M-42 14 L0 46 L44 18',
      BLUE,
      1.4,
    ),
    FRIENDS.map(([x, y]) => at(x, y, profile(BLUE, FROST), 0.9)),
    glow(0, -2, 34, GLOW),
    at(0, -2, profile(GLOW, NAVY), 1.6),
  ],
  poster: {
    from: 'scene',
    lettering: 'serif',
    ink: NAVY,
    lines: ['The Social', 'Network'],
  },
};
