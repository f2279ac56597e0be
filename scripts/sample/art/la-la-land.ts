import { sparkle, star } from '@/poster/stickers/paths';
import { at, both, disc, fill, slab } from '../../drawing/marks';
import { every, panes, scatter } from '../../drawing/repeats';
import { rings } from '../grounds';
import { ground, hills } from '../lands';
import { couple, palm } from '../props';
import { crescent, sky, stars } from '../skies';
import type { Artwork } from '../types';

const INDIGO = '#1E1A5E';
const VIOLET = '#5B3BB0';
const PINK = '#F070A8';
const APRICOT = '#FFB68A';
const YELLOW = '#FFD83D';
const WHITE = '#FFF8EE';

export const artwork: Artwork = {
  scene: [
    sky(132, INDIGO, VIOLET, PINK, APRICOT),
    stars(84, WHITE),
    crescent(-26, 40, 10, YELLOW),
    hills(136, 14, '#7A45A8', 2),
    scatter(60, 133, 142, (x, y) => disc(x, y, 0.5, YELLOW)),
    both([
      at(40, 150, palm(INDIGO), 1.25),
      at(84, 150, palm(INDIGO), 1.9),
      at(122, 150, palm(INDIGO), 1.5),
    ]),
    // The observatory on its hill.
    fill('M-110 160 Q-40 128 0 128 Q40 128 110 160Z', INDIGO),
    ground(146, INDIGO),
    slab(-28, 118, 56, 12, WHITE),
    fill('M-13 112 a13 13 0 0 1 26 0Z', INDIGO),
    slab(-14, 112, 28, 7, WHITE),
    both(fill('M17 118 a5.5 5.5 0 0 1 11 0Z', INDIGO)),
    panes(0, 121, [7, 1], [2.4, 6], 4.6, VIOLET),
    at(2, 88, couple(WHITE, YELLOW), 1.3, 14),
  ],
  // A keyboard that curls up into the stars.
  emblem: [
    rings(INDIGO, VIOLET),
    at(0, -90, stars(178, WHITE)),
    every(10, -130, 130, turn =>
      at(0, 0, fill('M-4 -50 H4 L2.2 -28 H-2.200Z', WHITE), 1, turn + 150),
    ),
    every(10, -125, 125, (turn, index) =>
      index % 7 === 2 || index % 7 === 6
        ? []
        : at(0, 0, slab(-1.9, -50.5, 3.8, 13, INDIGO), 1, turn + 150),
    ),
    fill(star(0, 0, 17), YELLOW),
    fill(sparkle(-22, -38, 7), PINK),
  ],
  poster: { from: 'scene', lettering: 'spaced', ink: YELLOW },
};
