import { oval } from '@/poster/stickers/paths';
import { at, disc, fade, fill, slab, stroke } from '../../drawing/marks';
import { wheel } from '../../drawing/repeats';
import { plain } from '../grounds';
import { ground } from '../lands';
import { man } from '../props';
import { crescent, sky, stars, sun } from '../skies';
import type { Artwork } from '../types';

const VOID = '#08080F';
const RED = '#D8321F';
const ORANGE = '#F58B2E';
const WHITE = '#F7F3EA';
const BLUE = '#4C7FD0';

export const artwork: Artwork = {
  scene: [
    sky(140, VOID, '#4A1420', RED, ORANGE),
    stars(60, WHITE),
    at(0, 32, crescent(0, 0, 9, WHITE), 1, -45),
    sun(0, 68, 11, WHITE),
    fill(
      'M-160 140 V122 H-126 L-118 132 H-84 L-78 140 H70 L80 126 H104 L110 116 H140 L148 130 H160 V140Z',
      '#6B1A1A',
    ),
    ground(140, VOID),
    fill('M-15 68 H15 L18 141 H-18Z', VOID),
    at(-34, 140.5, man(VOID), 0.7),
  ],
  // The wheel in orbit.
  emblem: [
    plain(VOID),
    at(0, -90, stars(150, WHITE)),
    disc(0, 330, 284, `${BLUE}55`),
    disc(0, 330, 280, fade(50, 100, BLUE, VOID)),
    at(
      0,
      -8,
      [
        wheel(4, slab(-2, -40, 4, 40, '#A9ADB8')),
        stroke(oval(0, 0, 40), WHITE, 9),
        wheel(24, slab(-1.6, -41.2, 3.2, 2.4, VOID)),
        disc(0, 0, 10, WHITE),
        slab(-5, -2, 10, 4, RED),
      ],
      1,
      20,
    ),
  ],
  poster: {
    from: 'scene',
    lettering: 'plain',
    ink: WHITE,
    lines: ['2001:', 'A Space Odyssey'],
  },
};
