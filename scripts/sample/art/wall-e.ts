import { oval } from '@/poster/stickers/paths';
import { at, fill, stroke } from '../../drawing/marks';
import { every, panes } from '../../drawing/repeats';
import { rings } from '../grounds';
import { leaf } from '../props';
import { sky, stars, sun } from '../skies';
import type { Artwork } from '../types';

const SMOG = '#F1D59A';
const OCHRE = '#D99E4E';
const RUST = '#A05A2C';
const SOOT = '#33211C';
const GREEN = '#62BD48';
const SPACE = '#1A2348';
const WHITE = '#FFFBEF';

const seedling = [
  stroke('M0 0 Q-2 -12 1 -22', GREEN, 1.8),
  at(1, -21, leaf(GREEN), 0.85, 52),
  at(0, -15, leaf('#8AD65C'), 0.75, -58),
];
const stack = (x: number, height: number, ink: string) =>
  every(8, 0, height, (rise, level) =>
    panes(
      x + (level % 2),
      138 - rise,
      [4 - Math.floor((rise / height) * 2.6), 1],
      [7.4, 7.4],
      0.6,
      ink,
    ),
  );

export const artwork: Artwork = {
  scene: [
    sky(140, OCHRE, SMOG),
    sun(0, 84, 18, WHITE),
    [-128, -72, 66, 118].map(x => stack(x, 64 + (x % 5) * 8, '#DDAA62')),
    stack(-42, 104, RUST),
    stack(44, 80, RUST),
    stack(-102, 56, RUST),
    stack(142, 96, RUST),
    fill('M-160 144 H-30 Q0 130 30 144 H160 V180 H-160Z', SOOT),
    at(0, 138, seedling, 1.1),
  ],
  // A seedling in a tin, adrift.
  emblem: [
    rings(SPACE, '#5B7BD0'),
    at(0, -90, stars(150, WHITE)),
    stroke(
      'M-60 34 C-70 4 -20 50 30 22 C70 -4 40 -30 62 -44',
      `${WHITE}66`,
      1.2,
    ),
    at(
      0,
      4,
      [
        at(0, 0, seedling, 1.6),
        fill('M-16 0 V34 Q0 41 16 34 V0Z', OCHRE),
        fill('M-16 9 Q0 15 16 9 V26 Q0 32 -16 26Z', RUST),
        fill(oval(0, 0, 16, 4), SMOG),
        fill(oval(0, 0, 13.5, 2.8), SOOT),
        stroke('M0 0 L-.8 -6', GREEN, 2.9),
      ],
      1.1,
      12,
    ),
  ],
  poster: { from: 'scene', lettering: 'plain', ink: SMOG },
};
