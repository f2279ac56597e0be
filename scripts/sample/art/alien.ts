import { at, both, disc, fade, fill, slab, stroke } from '../../drawing/marks';
import { plain } from '../grounds';
import { ground, peaks } from '../lands';
import { man } from '../props';
import { sky, stars, wisp } from '../skies';
import type { Artwork } from '../types';

const VOID = '#050B0E';
const SLATE = '#12292E';
const TEAL = '#1F5A5A';
const ACID = '#C8F04A';
const BONE = '#DDE8DC';

const CORRIDOR = 'M-22 -40 H22 L40 -20 V20 L22 40 H-22 L-40 20 V-20Z';

export const artwork: Artwork = {
  scene: [
    sky(140, VOID, SLATE, TEAL),
    stars(90, BONE),
    at(
      0,
      66,
      [
        disc(0, 0, 36, fade(-36, 36, '#7FB58A', SLATE)),
        stroke('M-33 -8 C-76 2 -60 12 0 8 C60 4 76 -8 33 -11', ACID, 1.2),
      ],
      1,
      -16,
    ),
    disc(-46, 28, 4, BONE),
    disc(84, 52, 7, TEAL),
    peaks(146, 40, SLATE, 6),
    wisp(-70, 132, 70, TEAL),
    wisp(70, 128, 60, TEAL),
    peaks(156, 18, VOID, 3),
    ground(146, VOID),
    [-16, 0, 14].map(x =>
      at(
        x,
        146,
        [
          fill('M0 -18 L44 -30 V-10Z', `${ACID}33`),
          man(VOID),
          disc(0, -18, 2.6, VOID),
          disc(0.8, -18, 1.2, ACID),
        ],
        x < 0 ? -0.95 : 0.95,
      ),
    ),
  ],
  emblem: [
    plain(VOID),
    [3.6, 2.7, 1.9, 1.3, 0.92].map(scale =>
      at(0, 0, [fill(CORRIDOR, `${TEAL}38`), stroke(CORRIDOR, VOID, 3)], scale),
    ),
    slab(-160, 40, 320, 60, fade(40, 70, `${VOID}00`, VOID)),
    at(0, 0, fill(CORRIDOR, fade(-40, 40, '#F0FFC0', ACID)), 0.66),
    fill('M-14 26.4 H14 L34 62 H-34Z', fade(26, 62, `${ACID}88`, `${ACID}00`)),
    // Too many fingers, closing round the door.
    both(
      [-16, -6, 4].map(y =>
        fill(
          `M27 ${y} L17 ${y - 3.5} L7 ${y + 5} L17 ${y - 0.5} L27 ${y + 4.5}Z`,
          VOID,
        ),
      ),
    ),
    at(0, 27, man(VOID), 1.1),
  ],
  poster: { from: 'emblem', lettering: 'spaced', ink: ACID },
};
