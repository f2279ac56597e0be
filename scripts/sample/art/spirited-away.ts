import { oval } from '@/poster/stickers/paths';
import {
  at,
  disc,
  fade,
  faint,
  fill,
  reflected,
  slab,
  stroke,
  within,
} from '../../drawing/marks';
import { every, panes, scatter } from '../../drawing/repeats';
import { rings } from '../grounds';
import { glints, ground } from '../lands';
import { bird } from '../props';
import { cloud, glow, sky, stars, sun, wisp } from '../skies';
import type { Artwork } from '../types';

const DUSK = '#27477E';
const ROSE = '#E8869A';
const PEACH = '#FFC9A0';
const LIGHT = '#FFF1C9';
const SEA = '#3E7FA6';
const NIGHT = '#172B52';
const RED = '#D8402F';

const carriage = [
  slab(-17, -13, 34, 12, RED, 2),
  slab(-17.6, -14.6, 35.2, 3, NIGHT, 1.5),
  panes(0, -10, [6, 1], [3.6, 4], 1.6, LIGHT),
  slab(-18, -2.6, 36, 2.6, NIGHT),
];
const train = [
  at(-18, 122, carriage),
  at(18, 122, carriage),
  stroke('M22 108 l4 -4 l-4 -3 m-3 0 h7', NIGHT, 0.6),
];
const pole = stroke('M0 0 V-27 M-4 -24 h8 M-3 -21 h6', NIGHT, 0.8);
const clouds = [
  cloud(-98, 108, 2.9, '#D9829F'),
  cloud(104, 108, -2.4, '#D9829F'),
  cloud(-68, 108, -1.2, '#F7AFA6'),
  cloud(140, 108, 1.4, '#F7AFA6'),
  cloud(70, 108, 0.9, '#F7AFA6'),
  cloud(-142, 108, 1.1, '#F7AFA6'),
];

export const artwork: Artwork = {
  scene: [
    sky(108, DUSK, '#8A6FA8', ROSE, PEACH),
    stars(40, LIGHT),
    sun(0, 82, 27, LIGHT),
    clouds,
    wisp(-30, 66, 34, '#F7AFA6'),
    wisp(30, 78, 26, PEACH),
    ground(108, fade(108, 172, '#B790B4', SEA, NIGHT)),
    glints(0, 111, 147, 58, LIGHT),
    faint(
      0.35,
      scatter(26, 112, 146, (x, y, size) =>
        stroke(`M${x} ${y} h${6 + size * 14}`, LIGHT, 0.6),
      ),
    ),
    // A house alone on its island.
    at(98, 112, [
      fill('M-20 0 Q0 -8 20 0Z', NIGHT),
      fill('M-8 -2 V-9 H-10 L-3 -15 L4 -9 H2 V-2Z', NIGHT),
      slab(-4.4, -9, 2.8, 3, LIGHT),
      stroke('M9 -2 V-10', NIGHT),
      disc(9, -13, 5, NIGHT),
    ]),
    faint(0.35, reflected(122, train)),
    stroke('M-160 122 H160', NIGHT, 0.8),
    [-146, -98, -50, 50, 146].map(x => at(x, 122, pole)),
    train,
    at(-24, 42, bird(LIGHT), 0.5),
    at(-36, 48, bird(LIGHT), 0.35),
  ],
  // Paper lanterns.
  emblem: [
    rings(NIGHT, ROSE),
    [-122, -74, 0, 74, 122].map((x, index) =>
      at(
        x,
        index % 2 ? -34 : x ? 12 : 0,
        [
          stroke('M0 -300 V46', PEACH, 0.8),
          fill(oval(0, 0, 30, 33), fade(-33, 33, RED, '#FF8A4C')),
          within(oval(0, 0, 30, 33), [
            glow(0, 6, 24, LIGHT),
            every(8, -28, 24, y =>
              stroke(`M-32 ${y} Q0 ${y + 6} 32 ${y}`, '#A82A28', 0.7),
            ),
          ]),
          slab(-13, -36, 26, 7, '#0D1833', 1.5),
          slab(-13, 29, 26, 7, '#0D1833', 1.5),
          fill('M-2 44 H2 L4 60 H-4Z', RED),
        ],
        x ? 0.42 : 1,
      ),
    ),
  ],
  poster: { from: 'scene', lettering: 'serif', ink: LIGHT },
};
