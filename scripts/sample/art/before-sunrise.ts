import { around, oval } from '@/poster/stickers/paths';
import {
  at,
  both,
  disc,
  fill,
  slab,
  stroke,
  within,
} from '../../drawing/marks';
import { panes, wheel } from '../../drawing/repeats';
import { rays } from '../grounds';
import { ground, rooftops } from '../lands';
import { couple } from '../props';
import { sky, sun, wisp } from '../skies';
import type { Artwork } from '../types';

const BLUE = '#4A6FA5';
const BLUSH = '#F5B5A8';
const DAWN = '#FFE3A8';
const PLUM = '#3B2B4F';
const RED = '#D2493F';
const CREAM = '#FFF7E6';

const cabin = [
  slab(-4.5, 0, 9, 6, RED, 1.2),
  panes(0, 1.2, [3, 1], [1.6, 2.2], 0.9, CREAM),
];

export const artwork: Artwork = {
  scene: [
    sky(136, BLUE, BLUSH, DAWN),
    sun(0, 134, 24, CREAM),
    wisp(-84, 66, 44, BLUSH),
    wisp(92, 84, 50, DAWN),
    rooftops(148, '#B5809A', DAWN, 2),
    fill('M78 140 V104 L84 62 L90 104 V140Z', '#B5809A'),
    at(0, 74, [
      wheel(24, stroke('M0 0 V-44', PLUM, 0.4)),
      stroke(oval(0, 0, 44), PLUM, 1.4),
      stroke(oval(0, 0, 38), PLUM, 0.7),
      disc(0, 0, 3.6, PLUM),
      both(stroke('M0 0 L26 74', PLUM, 2.2)),
    ]),
    around(0, 74, 44, 12).map(([x, y]) => at(x, y, cabin)),
    ground(146, PLUM),
    at(0, 146.5, couple(PLUM), 1.05),
  ],
  // A record whose label is the rising sun.
  emblem: [
    rays(BLUSH, '#F8C6B0'),
    disc(0, 0, 50, PLUM),
    [26, 32, 38, 44].map(radius => stroke(oval(0, 0, radius), '#5A4672', 0.7)),
    within(oval(0, 0, 19), [
      disc(0, 0, 20, DAWN),
      disc(0, 4, 10, RED),
      slab(-20, 4, 40, 20, BLUE),
    ]),
    stroke('M52 -52 L46 2 L32 20', CREAM, 2.4),
    disc(52, -52, 6, CREAM),
    at(31, 21, slab(-3, -4, 6, 10, RED, 1), 1, 38),
  ],
  poster: { from: 'scene', lettering: 'script', ink: DAWN },
};
