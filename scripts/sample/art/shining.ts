import { at, both, disc, fill, stroke } from '../../drawing/marks';
import { panes } from '../../drawing/repeats';
import { plain } from '../grounds';
import { ground, pines } from '../lands';
import { sky } from '../skies';
import type { Artwork } from '../types';

const SNOW = '#EDF1F5';
const FROST = '#B7C6D6';
const HEDGE = '#15262B';
const RED = '#C1201F';
const AMBER = '#F5B041';

const MAZE =
  'M-6 48 H-48 V-48 H48 V48 H6 V36 H24 M36 48 V12 M36 0 V-36 H12 M0 -48 V-24 M-12 -36 H-36 V-12 M-48 0 H-36 V36 H-6 V24 M-24 24 V-24 H24 V24 H-12 M24 -12 H36 M-12 12 V-12 H12 V12 H4 M-36 12 H-24';

export const artwork: Artwork = {
  scene: [
    sky(130, '#22303F', '#6F8499', FROST),
    fill('M-130 130 L-50 62 L-30 70 L4 26 L44 72 L60 66 L140 130Z', SNOW),
    fill('M4 26 L44 72 L60 66 L140 130 H20 L24 84 L8 62Z', FROST),
    pines(130, 22, '#4D6272', 3),
    ground(130, SNOW),
    both(fill('M-1 132 V92 L0 90 L14 108 H32 L40 99 L50 111 V132Z', HEDGE)),
    panes(0, 114, [13, 2], [2.4, 3.6], 4.6, AMBER),
    disc(0, 103, 2.4, RED),
    fill(
      'M-2 132 H2 C4 142 26 146 18 158 C12 168 30 172 34 180 H-12 C-18 168 4 160 2 152 C0 144 -3 140 -2 132Z',
      RED,
    ),
  ],
  emblem: [
    plain(SNOW),
    both(at(114, 0, stroke(MAZE, '#DCE4EC', 5.6))),
    at(1.6, 2, stroke(MAZE, FROST, 5.6)),
    stroke(MAZE, HEDGE, 5.6),
    stroke('M0 60 V30 H30 V-6', RED, 1.4),
    disc(0, 0, 4, RED),
  ],
  poster: { from: 'emblem', lettering: 'spaced', ink: RED },
};
