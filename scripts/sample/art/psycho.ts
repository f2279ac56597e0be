import { at, disc, fill, slab, stroke } from '../../drawing/marks';
import { every, panes } from '../../drawing/repeats';
import { plain } from '../grounds';
import { sky, sun, wisp } from '../skies';
import type { Artwork } from '../types';

const SOOT = '#15151A';
const ASH = '#565A63';
const TILE = '#E6E4DA';
const YELLOW = '#F2D24B';
const RED = '#C8252C';

export const artwork: Artwork = {
  scene: [
    sky(130, SOOT, ASH),
    sun(0, 62, 34, TILE),
    wisp(-36, 50, 40, ASH),
    wisp(44, 76, 40, ASH),
    fill('M-160 150 Q-60 148 -30 106 H30 Q60 148 160 150 V180 H-160Z', SOOT),
    fill(
      'M-22 107 V76 H-25 L-20 64 H-8 V56 H-10 L-6 42 H6 L10 56 H8 V64 H20 L25 76 H22 V107Z',
      SOOT,
    ),
    slab(13, 58, 4, 8, SOOT),
    stroke('M0 42 v-6', SOOT, 0.8),
    slab(-17, 79, 8, 11, YELLOW),
    disc(-13, 84, 1.5, SOOT),
    slab(-15.2, 85.6, 4.4, 5, SOOT, 1.5),
    slab(9, 79, 8, 11, ASH),
    disc(0, 54, 2.4, ASH),
    every(4, 109, 141, (y, step) =>
      slab(-4 - step * 2.8, y, 9 + step, 1.2, ASH),
    ),
    slab(70, 130, 90, 22, SOOT),
    slab(66, 128, 94, 3, SOOT),
    panes(116, 135, [6, 1], [6, 9], 8, '#2C2E36'),
    slab(78, 135, 6, 9, RED),
  ],
  emblem: [
    plain(TILE),
    every(24, -156, 160, x => stroke(`M${x} -90 V110`, '#D0CEC4', 0.7)),
    every(24, -84, 60, y => stroke(`M-160 ${y} H160`, '#D0CEC4', 0.7)),
    stroke('M-70 -62 H-26 Q-14 -62 -10 -46', SOOT, 4),
    slab(-74, -69, 5, 14, SOOT, 1.5),
    at(
      -10,
      -46,
      [
        every(6, -15, 15, (x, index) =>
          [22, 44, 66].map(y =>
            stroke(
              `M${x * (0.8 + y / 50)} ${y + (index % 2) * 8} l${x * 0.28} 14`,
              x === 3 && y > 60 ? RED : ASH,
              x === 3 && y > 60 ? 2.6 : 1.3,
            ),
          ),
        ),
        fill('M-19 16 Q-16 -2 0 -2 Q16 -2 19 16Z', SOOT),
      ],
      1,
      -14,
    ),
  ],
  poster: { from: 'scene', lettering: 'marker', ink: YELLOW },
};
