import { at, disc, reflected, slab } from '../../drawing/marks';
import { plain } from '../grounds';
import { ground, skyline } from '../lands';
import { flungMan, man } from '../props';
import type { Artwork } from '../types';

const SLATE = '#1B2B3F';
const STEEL = '#4A6C8A';
const MIST = '#A9C4D2';
const PALE = '#F1E9DA';
const RED = '#D9533F';

const city = [
  skyline(132, 42, MIST, 2),
  skyline(142, 36, STEEL, 7, PALE),
  skyline(152, 22, SLATE, 4),
];

export const artwork: Artwork = {
  scene: [
    ground(0, PALE),
    disc(0, 80, 19, RED),
    reflected(76, at(26, 6, city)),
    reflected(76, at(-26, 6, city)),
    at(0, 4, city),
    at(-7, 72, flungMan(SLATE), 1.1, 140),
  ],
  // Doors within doors, each a little more askew.
  emblem: [
    plain(SLATE),
    [150, 108, 77, 55, 39, 27].map((size, depth) =>
      at(
        0,
        0,
        slab(
          -size,
          -size,
          size * 2,
          size * 2,
          `${MIST}${depth > 3 ? '88' : '30'}`,
        ),
        1,
        depth * 11,
      ),
    ),
    at(0, 0, slab(-18, -18, 36, 36, PALE), 1, 66),
    at(0, 12, man(RED), 1.2),
  ],
  poster: { from: 'scene', lettering: 'spaced', ink: PALE },
};
