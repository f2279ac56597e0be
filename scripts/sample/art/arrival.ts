import { oval } from '@/poster/stickers/paths';
import { at, disc, fill, stroke } from '../../drawing/marks';
import { rings } from '../grounds';
import { hills, peaks } from '../lands';
import { leaf, man } from '../props';
import { sky, wisp } from '../skies';
import type { Artwork } from '../types';

const FOG = '#E4E8E2';
const SAGE = '#A9B8B0';
const PINE = '#5B756B';
const SLATE = '#222D30';
const ORANGE = '#F0712C';

export const artwork: Artwork = {
  scene: [
    sky(130, '#8FA3A6', FOG),
    peaks(124, 44, '#C2CDC6', 4),
    wisp(-70, 108, 90, FOG),
    hills(134, 18, SAGE, 3),
    fill('M0 24 C30 26 32 110 2 116 C-26 112 -28 28 0 24Z', SLATE),
    fill('M0 24 C30 26 32 110 2 116 C18 100 18 42 0 24Z', '#39484B'),
    wisp(-24, 84, 46, `${FOG}CC`),
    wisp(34, 60, 34, `${FOG}CC`),
    wisp(100, 100, 60, FOG),
    hills(144, 10, PINE, 7),
    fill(oval(2, 141, 24, 1.8), '#435A52'),
    hills(154, 8, SLATE, 2),
    at(-8, 149, man(ORANGE), 0.75),
  ],
  // A sentence with no beginning or end.
  emblem: [
    rings(SAGE, FOG),
    stroke(oval(0, 0, 40), SLATE, 2.4),
    stroke(oval(1.4, 1, 39), SLATE, 2),
    [20, 28, 35, 130, 139, 215, 224, 232, 241, 300].map((turn, index) =>
      at(
        0,
        0,
        [
          disc(0, -40, 3 + (index % 3) * 1.3, SLATE),
          at(
            0,
            -40,
            leaf(SLATE),
            0.4 + (index % 4) * 0.14,
            index % 3 ? 20 : 170,
          ),
        ],
        1,
        turn,
      ),
    ),
    at(0, 14, man(ORANGE), 1.4),
  ],
  poster: { from: 'emblem', lettering: 'spaced', ink: SLATE },
};
