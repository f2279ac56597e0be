import { oval, sparkle } from '@/poster/stickers/paths';
import { at, both, fill, slab, stroke, within } from '../../drawing/marks';
import { every } from '../../drawing/repeats';
import { rings } from '../grounds';
import { ground } from '../lands';
import { couple, hat, palm } from '../props';
import { sky, wisp } from '../skies';
import type { Artwork } from '../types';

const CHARCOAL = '#1D2026';
const SMOKE = '#596070';
const SILVER = '#B9BDC2';
const IVORY = '#F3EBDA';
const AMBER = '#E0A450';

const ARCH = 'M-40 146 V88 C-58 56 -26 38 0 20 C26 38 58 56 40 88 V146Z';
const aeroplane = (ink: string) => [
  fill('M-22 -1 L-25 -10 H-21 L-15 -3 L14 -4 Q24 -3 25 0 Q22 3 12 3Z', ink),
  fill(
    'M0 0 L-3 13 Q0 15 3 13 L11 0Z M2 -3 L2 -11 Q4 -12.5 6 -11 L10 -3Z',
    ink,
  ),
  stroke('M26.5 -6 V6', ink, 0.8),
];
const airfield = [
  sky(140, SMOKE, SILVER, IVORY),
  fill('M-110 146 L30 0 H74Z', `${IVORY}55`),
  fill('M120 146 L-44 0 H-14Z', `${IVORY}44`),
  at(4, 66, aeroplane(CHARCOAL), 0.9, -14),
  wisp(-20, 112, 60, IVORY),
  ground(132, SILVER),
  both([at(104, 134, palm(SMOKE), 0.9), at(118, 134, palm(SMOKE), 0.6)]),
];

export const artwork: Artwork = {
  scene: [
    ground(0, CHARCOAL),
    [-112, 0, 112].map(x => [
      at(x, 0, stroke(ARCH, AMBER, 4)),
      at(x, 0, within(ARCH, at(-x, 0, airfield))),
    ]),
    ground(145, CHARCOAL),
    at(
      0,
      146,
      [
        couple(CHARCOAL),
        at(-3.1, 0, hat(CHARCOAL)),
        at(3.1, -18.4, fill(oval(0, 0, 3, 0.6), CHARCOAL), 1, -12),
      ],
      2.2,
    ),
  ],
  // Two glasses on the piano.
  emblem: [
    rings(CHARCOAL, SMOKE),
    both(
      at(
        24,
        34,
        [
          stroke('M0 -36 V0 M-10 0 H10', IVORY, 2),
          fill('M-19 -56 H19 Q18 -36 0 -35 Q-18 -36 -19 -56Z', IVORY),
          fill('M-16.5 -51 H16.5 Q14 -38 0 -37.5 Q-14 -38 -16.5 -51Z', AMBER),
        ],
        1,
        -6,
      ),
    ),
    fill(sparkle(0, -36, 8), AMBER),
    every(14, -168, 160, (x, index) => [
      slab(x, 48, 13.2, 50, IVORY),
      index % 7 === 0 || index % 7 === 3
        ? []
        : slab(x - 4.4, 48, 8, 26, CHARCOAL),
    ]),
  ],
  poster: { from: 'scene', lettering: 'italic', ink: IVORY },
};
