import { at, both, disc, fill, slab, stroke } from '../../drawing/marks';
import { every } from '../../drawing/repeats';
import { shelf } from '../grounds';
import { rooftops } from '../lands';
import { eiffelTower, leaf } from '../props';
import { sky, stars, sun } from '../skies';
import type { Artwork } from '../types';

const NAVY = '#1F2F57';
const BLUE = '#35528C';
const CREAM = '#FFF0D2';
const COPPER = '#DB7B3C';
const RUST = '#B45628';
const GOLD = '#FFC75E';

export const artwork: Artwork = {
  scene: [
    sky(135, BLUE, '#C77C88', GOLD),
    stars(50, CREAM),
    sun(0, 104, 26, CREAM),
    at(0, 132, eiffelTower('#6B4468'), 1.3),
    rooftops(138, '#6B4468', GOLD, 3),
    rooftops(160, NAVY, GOLD, 5),
  ],
  // A pot on the boil, and the tail of its cook.
  emblem: [
    shelf(BLUE, NAVY, 52),
    disc(0, -4, 52, '#4465A3'),
    both([
      stroke('M92 -100 V-34 M126 -100 V-10', NAVY, 3),
      disc(92, -20, 17, COPPER),
      disc(92, -20, 12, RUST),
      disc(126, 0, 12, COPPER),
      disc(126, 0, 8, RUST),
    ]),
    stroke('M14 -4 C34 -2 30 -30 44 -28 C54 -26 48 -14 43 -19', '#F5A3A8', 2),
    at(
      -2,
      -2,
      [
        slab(-15, -30, 30, 32, CREAM),
        disc(-15, -28, 12, CREAM),
        disc(0, -36, 14, CREAM),
        disc(15, -28, 12, CREAM),
        stroke('M-7 -10 v-12 M0 -10 v-15 M7 -10 v-12', '#E3CBA4', 1.2),
      ],
      1,
      -8,
    ),
    every(11, -22, 22, x => at(x, 52, leaf(GOLD), 0.6)),
    both(stroke('M32 10 h10 v7 h-10', GOLD, 2.6)),
    fill('M-33 2 H33 V32 q0 10 -10 10 H-23 q-10 0 -10 -10Z', COPPER),
    fill('M18 2 H33 V32 q0 10 -10 10 H12 q6 -2 6 -10Z', RUST),
    slab(-37, -2, 74, 5.5, GOLD, 2.5),
    stroke('M-25 11 v19', '#F5AD72', 3),
  ],
  poster: { from: 'emblem', lettering: 'italic', ink: CREAM },
};
