import { sparkle } from '@/poster/stickers/paths';
import { at, both, disc, fill, slab, stroke } from '../../drawing/marks';
import { every } from '../../drawing/repeats';
import { plain } from '../grounds';
import { ground, hills, peaks } from '../lands';
import { leaf } from '../props';
import { wisp } from '../skies';
import type { Artwork } from '../types';

const PAPER = '#EFE3C8';
const RED = '#C9332B';
const SUMI = '#1E1B1A';
const ASH = '#B3A890';
const STRAW = '#D9A441';

const samurai = [
  disc(0, -17.6, 1.8, SUMI),
  disc(0.5, -19.8, 0.8, SUMI),
  fill(
    'M-3.4 -14.6 Q0 -16.4 3.4 -14.6 L4.6 -9.5 H2.4 L4 1 H.8 L0 -4 L-.8 1 H-4 L-2.4 -9.5 H-4.600Z',
    SUMI,
  ),
  stroke('M-2 -11 L7 -6.5', SUMI, 0.6),
];
const riceStalk = [
  stroke('M0 0 Q-2 -50 14 -66', STRAW, 1),
  every(5, 0, 25, down =>
    [-30, 70].map(turn =>
      at(
        13 - down * 0.56 + down * down * 0.006,
        down - 65,
        leaf(STRAW),
        0.4,
        turn - down,
      ),
    ),
  ),
];

export const artwork: Artwork = {
  scene: [
    ground(0, PAPER),
    disc(0, 84, 47, RED),
    wisp(-58, 62, 44, PAPER),
    wisp(40, 76, 34, PAPER),
    peaks(142, 46, '#D3C7AC', 6),
    hills(148, 18, ASH, 2),
    fill(
      'M-160 160 Q-90 154 -56 134 Q0 112 56 134 Q90 154 160 158 V180 H-160Z',
      SUMI,
    ),
    every(14.5, -43.5, 43.5, (x, index) =>
      at(x, 123.5 + (x * x) / 290, samurai, index % 3 ? 1.25 : -1.45),
    ),
  ],
  emblem: [
    plain(SUMI),
    disc(0, 0, 48, RED),
    both([78, 104, 130].map(x => at(x, 92, riceStalk, 2.4 - x / 110))),
    at(
      0,
      0,
      [
        fill('M-2 20 Q-4 -30 4 -64 Q7 -58 5 -50 Q1 -20 3 20Z', PAPER),
        slab(-7, 20, 15, 3, STRAW, 1.5),
        slab(-2.4, 23, 5.8, 28, SUMI, 1.5),
        every(6, 28, 46, y => fill(sparkle(0.5, y, 2.4), PAPER)),
      ],
      1,
      24,
    ),
  ],
  poster: { from: 'scene', lettering: 'marker', ink: PAPER },
};
