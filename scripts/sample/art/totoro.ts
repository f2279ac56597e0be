import { at, both, disc, fill, slab, stroke } from '../../drawing/marks';
import { panes } from '../../drawing/repeats';
import { rings } from '../grounds';
import { hills } from '../lands';
import { leaf, umbrella, woman } from '../props';
import { cloud, sky } from '../skies';
import type { Artwork } from '../types';

const SKY = '#8FD0D0';
const CREAM = '#FBF3CF';
const LIME = '#A9CB5F';
const GREEN = '#4E9A57';
const MOSS = '#2A6B4B';
const PINE = '#17443A';
const RED = '#E2513B';
const BARK = '#7A4E32';

const crown = (ink: string) => [
  disc(0, -12, 27, ink),
  both([disc(26, 2, 21, ink), disc(42, 18, 14, ink), disc(16, 18, 18, ink)]),
];
const acorn = [
  fill('M-20 -8 C-22 18 -8 30 0 35 C8 30 22 18 20 -8Z', '#D9964A'),
  fill('M8 -8 C10 14 6 26 0 35 C8 30 22 18 20 -8Z', '#BC7838'),
  fill('M-24 -5 C-26 -30 26 -30 24 -5 Q0 1 -24 -5Z', BARK),
  stroke('M0 -22 Q0 -32 5 -36', BARK, 3),
  at(4, -33, leaf(GREEN), 1.2, 70),
  at(1, -30, leaf(MOSS), 0.9, -55),
];

export const artwork: Artwork = {
  scene: [
    sky(125, SKY, CREAM),
    cloud(-100, 112, 2.2, '#FFFFFF'),
    cloud(108, 112, -1.7, '#FFFFFF'),
    cloud(84, 44, 0.6, '#FFFFFF'),
    hills(122, 20, '#93C3A0', 2),
    hills(136, 16, LIME, 4),
    fill('M-18 140 Q-6 124 -8 84 H8 Q6 124 20 140Z', PINE),
    at(0, 68, crown(PINE), 1.02),
    at(-1, 62, crown(MOSS), 0.9),
    at(-6, 52, crown(GREEN), 0.6),
    at(-12, 41, crown(LIME), 0.26),
    at(86, 128, [
      slab(-11, -10, 22, 12, CREAM),
      fill('M-15 -9 L-8 -18 H8 L15 -9Z', RED),
      panes(0, -7, [3, 1], [3, 4], 3, PINE),
    ]),
    fill(
      'M-160 150 Q-60 152 -30 140 Q0 131 30 140 Q70 152 160 146 V180 H-160Z',
      PINE,
    ),
    at(34, 142, woman(PINE, '#F5C242'), 0.9),
    at(43, 144.5, woman(PINE, RED), 0.62),
    at(37, 131, umbrella(RED, PINE), 0.5, 8),
  ],
  emblem: [
    rings(LIME, CREAM),
    at(0, 4, acorn, 1.1, 12),
    both([at(88, 24, acorn, 0.4, -24), at(128, -34, acorn, 0.3, 30)]),
  ],
  poster: {
    from: 'scene',
    lettering: 'script',
    ink: CREAM,
    lines: ['My Neighbor', 'Totoro'],
  },
};
