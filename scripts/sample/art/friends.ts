import { at, disc, fill, slab, stroke } from '../../drawing/marks';
import { every } from '../../drawing/repeats';
import { shelf } from '../grounds';
import { ground, skyline } from '../lands';
import { steam } from '../props';
import { sky } from '../skies';
import type { Artwork } from '../types';

const PURPLE = '#6B4BA1';
const PLUM = '#2E2148';
const ORANGE = '#E8802F';
const YELLOW = '#FFCE45';
const TEAL = '#33A7A0';
const CREAM = '#FFF4DE';
const BRICK = '#B5523F';
const PINK = '#F28FA8';

const MUGS = [
  [-30, 48, ORANGE],
  [0, 48, TEAL],
  [30, 48, PINK],
  [-15, 24, YELLOW],
  [15, 24, CREAM],
  [0, 0, BRICK],
] as const;
const mug = (ink: string) => [
  stroke('M10 -18 c9 -1 9 12 -1 11', ink, 2.6),
  fill('M-12 -23 H12 V-9 Q12 0 4 0 H-4 Q-12 0 -12 -9Z', ink),
  slab(-12, -19, 24, 2.4, `${PLUM}33`),
];

export const artwork: Artwork = {
  scene: [
    sky(140, PURPLE, PINK, YELLOW),
    skyline(146, 78, '#8A5BA5', 3),
    skyline(146, 46, '#523A80', 6, YELLOW),
    slab(-40, 56, 80, 92, BRICK),
    slab(-44, 52, 88, 5, PLUM),
    fill('M14 52 V36 H12 L22 28 L32 36 H30 V52 H28 V47 H16 V52Z', PLUM),
    // Six windows, with someone in each.
    [64, 90].map(y =>
      [-24, 0, 24].map(x => [
        slab(x - 8, y, 16, 18, YELLOW),
        disc(x, y + 9, 2.8, PLUM),
        fill(`M${x - 5} ${y + 18} q0 -6 5 -6 t5 6Z`, PLUM),
        slab(x - 10, y + 18, 20, 2, CREAM),
      ]),
    ),
    slab(-34, 124, 68, 22, YELLOW),
    every(10, -35, 35, (x, index) =>
      fill(`M${x - 5} 117 h10 v7 a5 5 0 0 1 -10 0Z`, index % 2 ? CREAM : TEAL),
    ),
    slab(-16, 136, 32, 10, ORANGE, 4),
    ground(145, PLUM),
  ],
  emblem: [
    shelf(PURPLE, PLUM, 48),
    disc(0, -4, 52, '#7D5CB5'),
    MUGS.map(([x, y, ink]) => at(x - 2, y, mug(ink))),
    at(-2, -27, steam(CREAM), 0.75),
  ],
  poster: { from: 'emblem', lettering: 'script', ink: YELLOW },
};
