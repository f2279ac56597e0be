import { oval } from '@/poster/stickers/paths';
import { at, both, disc, fade, faint, fill, stroke } from '../../drawing/marks';
import { every, wheel } from '../../drawing/repeats';
import { rings } from '../grounds';
import { hills } from '../lands';
import { fish } from '../props';
import { sky } from '../skies';
import type { Artwork } from '../types';

const AQUA = '#5FD4DC';
const BLUE = '#1683BD';
const DEEP = '#0B3568';
const ORANGE = '#FF7F2A';
const CORAL = '#F56E8E';
const FOAM = '#EAFBF6';

const coral = (ink: string) =>
  stroke(
    'M0 4 V-30 M0 -8 Q-11 -10 -11 -23 M0 -14 Q10 -16 10 -28 M-8 -12 Q-18 -12 -19 -18 M0 -3 Q16 -4 18 -16',
    ink,
    3.6,
  );
const jellyfish = [
  every(7, -14, 14, x =>
    stroke(`M${x} 0 q-5 9 0 18 t0 18 t0 ${14 - Math.abs(x)}`, '#FFC2D1', 1.4),
  ),
  fill(
    'M-25 0 C-27 -38 27 -38 25 0 q-6 6 -12.5 1 q-6 6 -12.5 0 q-6 6 -12.5 0 q-6 5 -12.5 -1Z',
    fade(-30, 4, '#FFC2D1', CORAL),
  ),
  stroke('M-16 -12 q2 -8 9 -11', FOAM, 2),
];

export const artwork: Artwork = {
  scene: [
    sky(160, AQUA, BLUE, DEEP),
    faint(
      0.13,
      [-42, -21, 0, 21, 42].map(turn =>
        at(0, -50, fill('M0 0 L-16 260 H16Z', FOAM), 1, turn),
      ),
    ),
    // A shoal wheels round one fish going the other way.
    at(0, 74, [
      wheel(11, at(0, -30, fish('#0F5C9C'), 0.8)),
      wheel(15, at(6, -42, fish('#0F5C9C'), 0.95, 8)),
      at(0, 0, [fish(ORANGE), disc(3.4, -0.5, 0.5, DEEP)], -2.3),
    ]),
    stroke(`${oval(-17, 66, 1.4)} ${oval(-14, 59, 2)}`, FOAM, 0.6),
    hills(150, 26, '#0E4A85', 3),
    both([
      at(46, 150, coral(CORAL), 0.85),
      at(92, 148, coral('#FFC857'), 1.1),
      at(134, 150, coral(CORAL), 1.5),
      [66, 72, 112].map(x =>
        stroke(`M${x} 152 q-6 -10 0 -20 t0 -20`, '#2DBFA0', 2.6),
      ),
    ]),
    hills(153, 10, DEEP, 6),
  ],
  emblem: [
    rings(DEEP, BLUE),
    at(0, -12, jellyfish, 1.15, 6),
    both([at(84, 26, jellyfish, 0.45, -10), at(126, -40, jellyfish, 0.35, 12)]),
    at(42, 34, fish(ORANGE)),
  ],
  poster: { from: 'scene', lettering: 'script', ink: FOAM },
};
