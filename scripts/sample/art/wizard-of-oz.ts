import { oval } from '@/poster/stickers/paths';
import { at, both, disc, fill, slab, stroke } from '../../drawing/marks';
import { every, panes, scatter } from '../../drawing/repeats';
import { shelf } from '../grounds';
import { hills } from '../lands';
import { cloud, sky } from '../skies';
import type { Artwork } from '../types';

const SKY = '#BFE6E0';
const EMERALD = '#12A06A';
const JADE = '#5FD39A';
const FOREST = '#0C4A3A';
const YELLOW = '#FFCF33';
const POPPY = '#E23B35';
const SEPIA = '#6B4F38';
const CREAM = '#FBEFD5';

const spire = (x: number, height: number, ink: string) => [
  slab(x - 4, 100 - height, 8, height + 8, ink, 4),
  stroke(`M${x} ${100 - height} v-6`, ink, 0.8),
  stroke(`M${x - 1.5} ${105 - height} v${height / 3}`, CREAM, 0.7),
];

export const artwork: Artwork = {
  scene: [
    sky(104, '#6FC0D8', SKY, CREAM),
    [POPPY, '#F78F3A', YELLOW, JADE, '#5B8FD8'].map((ink, band) =>
      stroke(oval(0, 104, 78 - band * 4), ink, 4.2),
    ),
    both(cloud(76, 108, 1.3, '#FFFFFF')),
    both([spire(21, 20, JADE), spire(14, 32, EMERALD), spire(7, 42, JADE)]),
    spire(0, 52, EMERALD),
    hills(106, 8, '#86C860', 3),
    hills(126, 12, '#3F9B52', 6),
    fill(
      'M-2 101 H2 C30 108 -8 114 14 122 C44 132 30 142 22 152 H-34 C-6 140 14 134 -4 126 C-26 114 16 108 -2 101Z',
      YELLOW,
    ),
    scatter(46, 126, 144, (x, y, size) =>
      Math.abs(x - 6) < 28
        ? []
        : [disc(x, y, 1.4 + size * 1.2, POPPY), disc(x, y, 0.6, FOREST)],
    ),
    hills(151, 6, FOREST, 1),
  ],
  // Kansas, in sepia.
  emblem: [
    shelf('#DCC39A', SEPIA, 58),
    disc(0, -6, 54, CREAM),
    every(9, -44, 55, (y, index) =>
      stroke(
        `M${Math.sin(index / 1.9) * 9 - (58 - y) * 0.4} ${y} h${(58 - y) * 0.8}`,
        index % 2 ? SEPIA : '#96744F',
        7,
      ),
    ),
    at(
      36,
      8,
      [
        slab(-9, -6, 18, 13, POPPY),
        fill('M-12 -6 L0 -16 L12 -6Z', FOREST),
        panes(0, -3, [2, 1], [3.6, 4.6], 3, CREAM),
      ],
      1,
      28,
    ),
    both(every(14, 52, 160, x => stroke(`M${x} 58 v-9 m-7 3 h14`, SEPIA, 1.4))),
  ],
  poster: { from: 'scene', lettering: 'serif', ink: YELLOW },
};
