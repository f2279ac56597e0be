import { heart, oval, sparkle } from '@/poster/stickers/paths';
import {
  at,
  both,
  disc,
  fade,
  fill,
  slab,
  stroke,
  within,
} from '../../drawing/marks';
import { every, panes } from '../../drawing/repeats';
import { rings } from '../grounds';
import { glints, ground } from '../lands';
import { crescent, sky, stars } from '../skies';
import type { Artwork } from '../types';

const NIGHT = '#0A1633';
const NAVY = '#1B3A6B';
const ICE = '#BFE3F2';
const BLUE = '#4C8FC7';
const GOLD = '#F7C873';
const WHITE = '#F6FAFF';

const liner = [
  every(13, -20, 19, x => [
    fill(`M${x - 3} -17 l-1.5 -13 h6 l1.5 13Z`, GOLD),
    fill(`M${x - 4.1} -27 l-.4 -3.4 h6 l.4 3.400Z`, NIGHT),
  ]),
  slab(-31, -18, 60, 8, WHITE),
  panes(-1, -15.5, [14, 1], [1.8, 2], 2.2, NAVY),
  stroke('M38 -11 L36 -36 M-40 -11 L-42 -33', ICE, 0.5),
  fill('M-48 -11 H49 L46 0 H-42 Q-48 -5 -48 -11Z', '#050B1C'),
  every(5, -38, 40, x => disc(x, -7, 0.7, GOLD)),
];
const facets = 'M0 -20 L-16 -8 L0 22 L16 -8Z';

export const artwork: Artwork = {
  scene: [
    sky(112, NIGHT, NAVY, BLUE),
    stars(90, WHITE),
    crescent(-22, 38, 9, WHITE),
    ground(112, fade(112, 160, NAVY, NIGHT)),
    at(-26, 0, [
      fill(
        'M44 112 H100 L118 128 L92 150 L64 144 L34 126Z',
        fade(112, 150, BLUE, NIGHT),
      ),
      fill('M44 112 L52 84 L59 88 L68 62 L82 92 L90 86 L100 112Z', ICE),
      fill('M68 62 L82 92 L90 86 L100 112 H72 L75 94Z', '#86BBDF'),
    ]),
    glints(-16, 120, 146, 60, GOLD),
    at(-16, 116, liner, 0.8),
  ],
  // A blue stone, sinking.
  emblem: [
    rings(NIGHT, BLUE),
    both(stroke('M0 -16 C30 -40 10 -66 40 -94', ICE, 1.2)),
    at(0, 10, [
      fill(heart(0, 0, 38), ICE),
      fill(heart(0, 0, 33), '#2559B8'),
      within(heart(0, 0, 33), [
        fill(facets, BLUE),
        both(fill('M16 -8 L34 -30 L36 4Z M0 22 L16 -8 L22 20Z', '#1A3F8F')),
      ]),
      fill(sparkle(-17, -15, 8), WHITE),
    ]),
    stroke(
      `${oval(46, -20, 3)} ${oval(52, -38, 2)} ${oval(-48, -6, 2.4)}`,
      ICE,
      0.7,
    ),
  ],
  poster: { from: 'scene', lettering: 'spaced', ink: GOLD },
};
