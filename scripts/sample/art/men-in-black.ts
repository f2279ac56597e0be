import { oval, sparkle } from '@/poster/stickers/paths';
import { at, both, disc, fade, fill, stroke } from '../../drawing/marks';
import { every } from '../../drawing/repeats';
import { rings } from '../grounds';
import { ground, skyline } from '../lands';
import { man } from '../props';
import { sky, stars } from '../skies';
import type { Artwork } from '../types';

const COAL = '#12141F';
const INDIGO = '#28306B';
const LIME = '#B5F24A';
const PAPER = '#F2F4F0';
const GREY = '#8F9BB8';

const saucer = [
  disc(0, -4, 9, PAPER),
  fill(oval(0, 0, 27, 6), GREY),
  fill('M-27 0 Q0 13 27 0 Q0 4 -27 0Z', COAL),
  every(9, -18, 18, x => disc(x, -0.5, 1.1, LIME)),
];
const lens = 'M5 -11 H48 Q49 18 28 18 Q8 18 5 -11Z';

export const artwork: Artwork = {
  scene: [
    sky(140, COAL, INDIGO, '#4468A8'),
    stars(80, PAPER),
    skyline(142, 62, '#1C2250', 3, GREY),
    fill('M-9 46 L-40 146 H40 L9 46Z', fade(46, 146, LIME, '#5FB98A')),
    at(0, 44, saucer, 1.25, -5),
    ground(145, COAL),
    both(
      at(
        11,
        146,
        [
          man(COAL),
          fill('M-1 -15.7 H1 L0 -11Z', PAPER),
          stroke('M0 -15.3 V-12', COAL, 0.5),
        ],
        2.1,
      ),
    ),
  ],
  emblem: [
    rings(LIME, PAPER),
    stroke('M-52 -10 H52', COAL, 5),
    both([fill(lens, INDIGO), stroke(lens, COAL, 4)]),
    at(-27, 3, saucer, 0.45, -12),
    fill(sparkle(28, 1, 7), PAPER),
    fill('M-5 36 H5 L3 43 L9 78 L0 88 L-9 78 L-3 43Z', COAL),
  ],
  poster: { from: 'scene', lettering: 'plain', ink: PAPER },
};
