import { star } from '@/poster/stickers/paths';
import { at, disc, fill, stroke } from '../../drawing/marks';
import { every, wheel } from '../../drawing/repeats';
import { rays } from '../grounds';
import { waves } from '../lands';
import { cloud, sky, stars, sun } from '../skies';
import type { Artwork } from '../types';

const DAWN = '#FFD98A';
const ROSE = '#F2917A';
const PURPLE = '#5E2F8A';
const TEAL = '#1C8C96';
const DEEP = '#0D3450';
const GOLD = '#E8A92E';
const CREAM = '#FFF6E0';

const ship = [
  stroke('M0 -8 V-68 M0 -64 L36 -16 M0 -64 L-34 -18', DEEP, 0.9),
  fill('M0 -69 l-15 2 l15 4Z', '#D8432E'),
  fill('M-19 -58 H21 Q31 -40 22 -20 Q2 -25 -19 -20 Q-11 -40 -19 -58Z', PURPLE),
  fill(star(5, -40, 9, { tips: 8 }), GOLD),
  fill(
    'M-38 -22 H-24 L-21 -12 H24 Q33 -14 32 -28 Q32 -37 41 -35 L46 -31 L38 -30 Q44 2 20 4 H-22 Q-36 0 -38 -22Z',
    DEEP,
  ),
  every(8, -20, 20, x => disc(x, -7, 2.4, GOLD)),
];

export const artwork: Artwork = {
  scene: [
    sky(122, '#7B6BB5', ROSE, DAWN),
    stars(30, CREAM),
    sun(0, 92, 42, CREAM),
    cloud(-104, 120, 1.7, '#FBBF94'),
    cloud(112, 120, -1.4, '#FBBF94'),
    fill('M84 122 l10 -16 l6 5 l8 -13 l16 24Z', '#A8679A'),
    waves(119, 18, '#63C2B5'),
    at(-2, 124, ship, 1.08, -5),
    waves(123, 26, TEAL, 9),
    waves(133, 34, '#136580', 20),
    waves(142, 44, DEEP, 2),
  ],
  // A compass that knows only east.
  emblem: [
    rays(DEEP, '#11405F'),
    disc(0, 0, 50, GOLD),
    disc(0, 0, 46, CREAM),
    wheel(32, stroke('M0 -44 v3.5', DEEP, 0.7)),
    at(0, 0, fill(star(0, 0, 28, { tips: 4, waist: 0.3 }), TEAL), 1, 45),
    wheel(4, [
      fill('M0 0 L-7 -7 L0 -39Z', PURPLE),
      fill('M0 0 L7 -7 L0 -39Z', DEEP),
    ]),
    fill('M0 0 L7 -7 L39 0 L7 7Z', '#D8432E'),
    disc(0, 0, 3.6, GOLD),
  ],
  poster: {
    from: 'scene',
    lettering: 'serif',
    ink: DAWN,
    lines: ['The Voyage of', 'the Dawn Treader'],
  },
};
