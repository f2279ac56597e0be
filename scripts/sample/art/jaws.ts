import { oval, star } from '@/poster/stickers/paths';
import { at, fill, slab, stroke } from '../../drawing/marks';
import { every, wheel } from '../../drawing/repeats';
import { plain } from '../grounds';
import { waves } from '../lands';
import { bird } from '../props';
import { cloud, sky, sun } from '../skies';
import type { Artwork } from '../types';

const SUN = '#FFE08A';
const CORAL = '#F0553D';
const SEA = '#1B8FA6';
const DEEP = '#06283D';
const CREAM = '#FFF6E0';

export const artwork: Artwork = {
  scene: [
    sky(104, '#F58B54', SUN),
    sun(0, 84, 34, CREAM),
    at(-30, 36, bird(DEEP), 0.6),
    at(-42, 44, bird(DEEP), 0.4),
    cloud(-104, 102, 1.3, CREAM),
    cloud(112, 102, -1, CREAM),
    waves(100, 16, '#55BDBD'),
    at(
      34,
      103,
      [
        fill('M-12 -5 H13 L9 1 H-11Z', CORAL),
        slab(-5, -11, 9, 6, DEEP),
        stroke('M0 -11 V-25 M-3 -21 h6', DEEP, 0.7),
      ],
      0.95,
      -5,
    ),
    waves(104, 20, SEA, 6),
    fill('M-42 128 C-32 116 -30 96 -42 78 C-16 84 0 104 10 128Z', DEEP),
    waves(118, 26, '#11688A', 12),
    waves(131, 32, '#0B4566'),
    waves(144, 40, DEEP, 20),
  ],
  // A lifebuoy, bitten.
  emblem: [
    plain(SEA),
    every(22, -80, 80, (y, index) =>
      stroke(
        `M${-190 + (index % 2) * 14} ${y}${' q14 9 28 0'.repeat(13)}`,
        '#39A6B8',
        1.4,
      ),
    ),
    stroke(oval(0, 0, 35), CREAM, 21),
    wheel(
      4,
      fill('M-11 -44.2 Q0 -47 11 -44.2 L6 -23.8 Q0 -25.2 -6 -23.800Z', CORAL),
    ),
    at(38, -34, fill(star(0, 0, 25, { tips: 14, waist: 0.78 }), SEA)),
  ],
  poster: { from: 'scene', lettering: 'marker', ink: CORAL },
};
