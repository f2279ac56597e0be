import { oval } from '@/poster/stickers/paths';
import { at, both, disc, fill, slab, stroke } from '../../drawing/marks';
import { scatter } from '../../drawing/repeats';
import { plain } from '../grounds';
import { ground, hills } from '../lands';
import { bird, leaf, woman } from '../props';
import { sky } from '../skies';
import type { Artwork } from '../types';

const MINT = '#BCD5B0';
const CREAM = '#F4EFD3';
const CROW = '#16191C';
const RED = '#D8432E';
const BAY = '#6E9C94';

const crow = [
  fill(
    'M-9 5 L-4 -4 Q-3 -9 1 -10 Q1 -14 4 -13.5 L9 -12 L5.5 -10.5 Q6 -3 0 -1.5 L-3 -1 L-7 6Z',
    CROW,
  ),
  stroke('M0 -2 V0 M2 -2.5 V0', CROW, 0.6),
  disc(3.8, -12, 0.5, RED),
];
const wire = (y: number, perches: number[]) => [
  stroke(`M-160 ${y} H160`, CROW, 0.7),
  perches.map(x => at(x, y, crow, x % 2 ? -1.05 : 1.2)),
];

export const artwork: Artwork = {
  scene: [
    sky(140, MINT, CREAM),
    disc(0, 78, 42, RED),
    wire(56, [-131, -88, -35, -14, 76, 121]),
    wire(82, [-110, -67, -40, 5, 22, 43, 98, 141]),
    wire(108, [-144, -123, -84, -43, -26, -7, 14, 37, 82, 103]),
    hills(142, 14, BAY, 4),
    ground(146, CROW),
    at(0, 146.5, woman(CROW, '#6FA05B'), 1.25),
  ],
  // An open cage.
  emblem: [
    plain(CREAM),
    disc(0, 0, 52, MINT),
    scatter(22, -80, 70, (x, y, size) =>
      Math.abs(x) < 48
        ? []
        : at(x, y, bird(CROW), 0.8 + size * 1.4, size * 50 - 25),
    ),
    both(
      stroke(
        'M0 -38 Q30 -36 30 -4 V38 M0 -38 Q20 -34 20 -4 V38 M0 -38 Q10 -32 10 -4 V4',
        RED,
        1.4,
      ),
    ),
    stroke(
      'M0 -38 V4 M-30 4 H30 M10 4 V38 M-10 4 V38 L-24 46 V12 L-10 4',
      RED,
      1.4,
    ),
    stroke(oval(0, -43, 5), RED, 1.4),
    slab(-34, 37, 68, 5, RED, 2),
    at(4, 32, leaf(CROW), 0.9, 30),
  ],
  poster: { from: 'scene', lettering: 'marker', ink: CREAM },
};
