import { oval } from '@/poster/stickers/paths';
import {
  at,
  both,
  disc,
  fade,
  faint,
  fill,
  reflected,
  stroke,
} from '../../drawing/marks';
import { scatter } from '../../drawing/repeats';
import { rings } from '../grounds';
import { ground } from '../lands';
import { man } from '../props';
import { cloud, sky, sun } from '../skies';
import type { Artwork } from '../types';

const GOLD = '#FFC65C';
const PEACH = '#F78F57';
const TEAL = '#0F8A96';
const DEEP = '#07364F';
const FOAM = '#C9FFF0';
const CREAM = '#FFF6DF';

const lifeboat = [
  fill('M-27 -9 Q0 -5 27 -9 Q23 0 18 0 H-18 Q-23 0 -27 -9Z', DEEP),
  stroke('M-27 -9 Q0 -5 27 -9', '#C9402A', 1.4),
];
const tiger = [
  fill(
    'M-7 0 Q-8 -10 1 -13 L1 -19 L3 -17.5 H6 L8 -19 V-14 L9.5 -12 L6.5 -10 V0Z',
    '#D9561C',
  ),
  stroke('M-6 -2 q-7 0 -6 -8', '#D9561C', 1.4),
  stroke('M-5 -7 l3 1.5 M-3 -10 l3 2 M0 -12 l2 2', DEEP, 0.8),
];
const crew = [at(-10, -6, tiger), at(18, -6, man(DEEP), 0.85), lifeboat];

export const artwork: Artwork = {
  scene: [
    sky(100, PEACH, GOLD, CREAM),
    sun(0, 76, 30, CREAM),
    both([cloud(92, 100, 1.7, '#FBAA62'), cloud(142, 100, 1, PEACH)]),
    ground(100, fade(100, 160, '#4FC2B4', TEAL, DEEP)),
    faint(0.3, reflected(101, at(0, 101, crew, 1.3))),
    at(0, 101, crew, 1.3),
    scatter(34, 112, 150, (x, y, size) => disc(x, y, 0.3 + size * 0.7, FOAM)),
  ],
  // The boat from above, and what passes beneath it.
  emblem: [
    rings(DEEP, TEAL),
    scatter(50, -88, 60, (x, y, size) => disc(x, y, 0.3 + size, FOAM)),
    at(
      0,
      -4,
      both(
        fill(
          'M-.1 -58 C20 -58 21 -34 19 -20 L42 4 Q26 2 17 -6 Q12 22 4 40 Q18 42 23 56 Q8 54 -.1 49Z',
          fade(-58, 56, '#5FE3D2', TEAL),
        ),
      ),
      1,
      24,
    ),
    at(
      -34,
      -38,
      [
        fill('M0 -17 C9 -8 8 10 0 17 C-8 10 -9 -8 0 -17Z', CREAM),
        fill('M0 -14 C6.5 -7 6 8 0 14 C-6 8 -6.5 -7 0 -14Z', '#C9402A'),
        fill(oval(0, -4, 2.4, 5), GOLD),
        disc(0, 8, 1.8, DEEP),
      ],
      0.8,
      40,
    ),
  ],
  poster: { from: 'scene', lettering: 'italic', ink: GOLD },
};
