import { oval, sparkle } from '@/poster/stickers/paths';
import { at, both, disc, fill, slab, stroke } from '../../drawing/marks';
import { every, wheel } from '../../drawing/repeats';
import { rings } from '../grounds';
import { ground } from '../lands';
import { leaf } from '../props';
import { glow, sky, stars, sun } from '../skies';
import type { Artwork } from '../types';

const SPACE = '#0B0F22';
const DUSK = '#28345F';
const AMBER = '#F2A444';
const CREAM = '#FFF0CF';
const RUST = '#B65F2C';

const maize = [
  stroke('M0 0 V-22', SPACE, 0.9),
  at(0, -4, leaf(SPACE), 0.55, 48),
  at(0, -9, leaf(SPACE), 0.55, -44),
  at(0, -15, leaf(SPACE), 0.45, 34),
];

export const artwork: Artwork = {
  scene: [
    sky(140, SPACE, DUSK, '#9A6460', AMBER),
    stars(96, CREAM),
    at(
      0,
      58,
      [
        glow(0, 0, 52, AMBER),
        disc(0, 0, 27, AMBER),
        disc(0, 0, 24.5, CREAM),
        disc(0, 0, 22, SPACE),
        fill('M-58 0 Q0 -4 58 0 Q0 7 -58 0Z', CREAM),
      ],
      1,
      -12,
    ),
    ground(138, SPACE),
    stroke('M22 138 Q24 108 12 88', CREAM, 0.8),
    fill(sparkle(12, 88, 3), CREAM),
    at(-20, 139, [
      fill('M-14 0 V-14 H-16 L-6 -24 L4 -14 H2 V-10 H14 L17 -6 H15 V0Z', SPACE),
      slab(-8, -14, 3.4, 4.4, AMBER),
      slab(5, -6, 3.4, 3.6, AMBER),
    ]),
    both(
      every(13, 46, 160, (x, index) =>
        at(x, 142, maize, 0.8 + x / 200 + (index % 2) * 0.15),
      ),
    ),
  ],
  // A wristwatch whose face is an orbit.
  emblem: [
    rings(SPACE, DUSK),
    at(0, -90, stars(178, CREAM)),
    slab(-15, -100, 30, 200, RUST),
    slab(38, -5, 8, 10, AMBER, 2),
    disc(0, 0, 40, AMBER),
    disc(0, 0, 35, SPACE),
    wheel(12, slab(-0.7, -32, 1.4, 4, CREAM)),
    stroke(oval(0, 0, 22), DUSK, 1),
    stroke('M-14 -8 L0 0 L11 -19', CREAM, 1.4),
    sun(0, 0, 5, AMBER),
    disc(11, -19, 3.4, '#7FB2E0'),
  ],
  poster: { from: 'scene', lettering: 'spaced', ink: CREAM },
};
