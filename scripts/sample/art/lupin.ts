import { sparkle } from '@/poster/stickers/paths';
import {
  at,
  both,
  disc,
  fade,
  fill,
  slab,
  stroke,
  within,
} from '../../drawing/marks';
import { every, panes } from '../../drawing/repeats';
import { stripes } from '../grounds';
import { glints, ground } from '../lands';
import { man } from '../props';
import { sky, stars, sun } from '../skies';
import type { Artwork } from '../types';

const NIGHT = '#11142B';
const BLUE = '#27346B';
const GOLD = '#EBB54A';
const CREAM = '#FFF2D0';
const RED = '#C9372F';

const PYRAMID = 'M-54 132 L0 66 L54 132Z';

export const artwork: Artwork = {
  scene: [
    sky(132, NIGHT, BLUE),
    stars(70, CREAM),
    sun(0, 52, 22, CREAM),
    both([
      slab(30, 106, 130, 27, '#1A2148'),
      fill('M84 107 V96 L90 86 H110 L116 96 V107Z', '#1A2148'),
      panes(114, 112, [10, 1], [3, 9], 7, '#8A7448'),
    ]),
    fill(PYRAMID, fade(66, 132, CREAM, GOLD)),
    within(
      PYRAMID,
      both(every(13.5, -54, 54, x => stroke(`M${x} 132 l54 -66`, NIGHT, 0.6))),
    ),
    ground(132, NIGHT),
    glints(0, 136, 148, 84, GOLD),
    at(
      0,
      68,
      [
        man(NIGHT),
        fill(
          'M-2.6 -19 h1.2 v-3.4 h2.8 v3.4 h1.2 v.6 h-5.200Z M-2 -16 Q-6 -9 -11 -7 Q-5 -4 2 -6Z',
          NIGHT,
        ),
      ],
      1.25,
    ),
  ],
  // A top hat, with the necklace for a band.
  emblem: [
    stripes(RED, '#BB2F2A', 45),
    disc(0, 0, 51, GOLD),
    fill('M-25 -34 Q0 -40 25 -34 L21 18 H-21Z', NIGHT),
    fill('M-42 12 Q0 26 42 12 Q40 30 0 31 Q-40 30 -42 12Z', NIGHT),
    stroke('M-17 -28 L-15 -4', BLUE, 2.4),
    every(6, -18, 18, x => disc(x, 11 - (x * x) / 70, 2.4, CREAM)),
    fill('M0 13 l5 7 l-5 8 l-5 -8Z', CREAM),
    fill(sparkle(31, -22, 6), CREAM),
  ],
  poster: { from: 'scene', lettering: 'spaced', ink: GOLD },
};
