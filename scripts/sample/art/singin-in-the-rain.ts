import { oval } from '@/poster/stickers/paths';
import { at, disc, fill, stroke } from '../../drawing/marks';
import { scatter } from '../../drawing/repeats';
import { plain } from '../grounds';
import { glints, ground, skyline } from '../lands';
import { flungMan, hat, streetLamp, umbrella } from '../props';
import { rain, sky } from '../skies';
import type { Artwork } from '../types';

const TEAL = '#16707F';
const NIGHT = '#0E3345';
const YELLOW = '#FFD23F';
const CREAM = '#FFF6DA';
const RED = '#E8503A';

const drop = (ink: string) => fill('M0 -4 C4 2 2 4 0 4 C-2 4 -4 2 0 -4Z', ink);

export const artwork: Artwork = {
  scene: [
    sky(140, NIGHT, TEAL),
    skyline(140, 70, '#104558', 4),
    ground(140, NIGHT),
    fill('M-14 52 L-62 142 H48 L-6 52Z', `${YELLOW}30`),
    at(-10, 142, streetLamp(NIGHT, YELLOW), 2),
    glints(-4, 146, 172, 70, YELLOW),
    at(
      18,
      142,
      [flungMan(NIGHT), hat(NIGHT), at(7, -18, umbrella(RED, NIGHT), 0.42, 24)],
      2.1,
      6,
    ),
    rain(CREAM),
  ],
  // Rain that lands as music.
  emblem: [
    plain(YELLOW),
    disc(0, 0, 52, '#FFE27E'),
    scatter(40, -88, 50, (x, y, size) =>
      Math.abs(x) < 44 && y > -50 ? [] : at(x, y, drop(TEAL), 0.5 + size * 0.4),
    ),
    at(-6, 34, umbrella(RED, NIGHT), 2.3, 12),
    [-30, 24].map(x =>
      at(
        x,
        26 + x / 4,
        [
          fill(oval(0, 0, 4, 3), NIGHT),
          stroke('M3.4 0 V-14 q1 4 6 5', NIGHT, 1.3),
        ],
        1,
        x / 3,
      ),
    ),
    fill(oval(0, 53, 42, 4), TEAL),
  ],
  poster: { from: 'emblem', lettering: 'script', ink: NIGHT },
};
