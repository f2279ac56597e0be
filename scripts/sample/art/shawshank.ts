import { at, fade, fill, slab, stroke, within } from '../../drawing/marks';
import { every } from '../../drawing/repeats';
import { plain } from '../grounds';
import { glints, ground, hills } from '../lands';
import { bird, man } from '../props';
import { cloud, sky, sun } from '../skies';
import type { Artwork } from '../types';

const STONE = '#4B5560';
const IRON = '#20272F';
const GOLD = '#EFB752';
const CREAM = '#FBEFD0';
const OLIVE = '#6D7434';
const SEA = '#3BA7C4';

const WINDOW = 'M-30 40 V-22 a30 30 0 0 1 60 0 V40Z';

export const artwork: Artwork = {
  scene: [
    sky(130, '#86B4BC', CREAM, GOLD),
    sun(-30, 108, 14, CREAM),
    hills(128, 14, '#C7A249', 1),
    hills(140, 10, OLIVE, 5),
    // The oak at the end of the wall.
    fill(
      'M0 144 Q7 124 4 104 L-10 88 L8 98 L11 82 L15 99 L32 88 L16 106 Q14 126 22 144Z',
      IRON,
    ),
    [
      cloud(10, 94, 1.5, IRON),
      cloud(10, 76, -1.15, IRON),
      cloud(-14, 104, 0.6, IRON),
      cloud(38, 103, 0.55, IRON),
    ],
    every(9, -162, -9, (x, index) => [
      slab(x, 137, 8.4, 5, STONE, 2),
      slab(x + 4, 132.5, 8.4, 4.4, index % 2 ? STONE : '#7A8088', 2),
    ]),
    ground(142, IRON),
    at(36, 142, man(IRON), 0.9),
  ],
  // The Pacific, through bars.
  emblem: [
    plain(IRON),
    every(18, -90, 36, (y, course) =>
      every(44, -180, 180, x =>
        slab(x + (course % 2) * 22, y, 42, 16, '#2A333D', 1),
      ),
    ),
    stroke(WINDOW, STONE, 8),
    within(WINDOW, [
      slab(-30, -60, 60, 100, fade(-50, 20, '#9FD8DD', CREAM)),
      sun(0, 12, 14, GOLD),
      slab(-30, 14, 60, 30, SEA),
      glints(0, 18, 36, 26, CREAM),
      stroke(
        'M-18 -60 V44 M18 -60 V44 M-6 -60 V-36 Q-20 -6 -6 26 V44 M6 -60 V-36 Q20 -6 6 26 V44',
        IRON,
        2.6,
      ),
      at(0, -14, bird(IRON), 0.9),
    ]),
    slab(-38, 40, 76, 6, STONE, 1),
  ],
  poster: {
    from: 'emblem',
    lettering: 'serif',
    ink: CREAM,
    lines: ['The Shawshank', 'Redemption'],
  },
};
