import { oval } from '@/poster/stickers/paths';
import { at, disc, fade, fill, slab, stroke } from '../../drawing/marks';
import { panes, scatter, wheel } from '../../drawing/repeats';
import { rings } from '../grounds';
import { ground } from '../lands';
import { flungMan, leaf } from '../props';
import type { Artwork } from '../types';

const VOID = '#0C0D12';
const PINE = '#17302B';
const CHINA = '#F2EFE6';
const BLUE = '#3C62A8';
const TEA = '#A3561F';
const AMBER = '#F0B35A';

export const artwork: Artwork = {
  scene: [
    ground(0, VOID),
    fill('M-24 44 H24 L66 170 H-66Z', fade(44, 160, '#2D4270', VOID)),
    scatter(36, 50, 176, (x, y, size) => disc(x, y, 0.25 + size * 0.4, BLUE)),
    // The lawn and the house, as far off as a screen.
    slab(-24, 16, 48, 28, AMBER),
    slab(-24, 38, 48, 6, PINE),
    slab(-13, 28, 26, 10, CHINA),
    fill('M-16 28 L0 20 L16 28Z', PINE),
    panes(0, 30, [4, 1], [2.4, 8], 3.4, PINE),
    at(-18, 94, flungMan(CHINA), 2, 116),
  ],
  // A cup of tea, stirred and stirred.
  emblem: [
    rings(VOID, PINE),
    disc(0, 0, 50, CHINA),
    stroke(oval(0, 0, 46), BLUE, 1.2),
    wheel(18, at(0, -37.5, leaf(BLUE), 0.32, 50)),
    disc(2, 3, 34, '#CFCBC0'),
    slab(28, -4.5, 18, 9, '#FFFFFF', 4.5),
    disc(0, 0, 33, '#FFFFFF'),
    disc(0, 0, 29, TEA),
    stroke(
      'M0 0 a2.5 2.5 0 0 1 5 0 a5.5 5.5 0 0 1 -11 0 a8.5 8.5 0 0 1 17 0 a11.5 11.5 0 0 1 -23 0 a14.5 14.5 0 0 1 29 0 a17.5 17.5 0 0 1 -35 0 a20.5 20.5 0 0 1 41 0 a23.5 23.5 0 0 1 -23 23.5',
      VOID,
      2.6,
    ),
    at(
      -19,
      19,
      [fill(oval(0, 0, 4.5, 7), AMBER), slab(-1.3, 4, 2.6, 42, AMBER, 1.3)],
      1,
      42,
    ),
  ],
  poster: { from: 'emblem', lettering: 'spaced', ink: CHINA },
};
