import { at, both, disc, fill, slab, stroke } from '../../drawing/marks';
import { every, panes } from '../../drawing/repeats';
import { shelf } from '../grounds';
import { peaks } from '../lands';
import { cloud, sky } from '../skies';
import type { Artwork } from '../types';

const SKY = '#7CC4E0';
const CREAM = '#FFF4DC';
const NAVY = '#1A2F5A';
const RED = '#DD3B32';
const GOLD = '#F5B82E';
const BLUE = '#2D69B8';

const coach = [
  slab(-32, -19, 64, 16, CREAM, 4),
  slab(-32, -9, 64, 3.4, RED),
  panes(0, -16.5, [7, 1], [6.5, 5.5], 1.8, NAVY),
  both([disc(19, -3, 4, NAVY), disc(19, -3, 1.5, CREAM)]),
];
const ingot = [
  fill('M-15 0 L-11 -11 H11 L15 0Z', GOLD),
  fill('M7 -11 H11 L15 0 H9Z', '#D18F16'),
  stroke('M-8 -8 h8', CREAM, 1.2),
];
const car = (ink: string) => [
  fill('M-15 -3 V-9 L-11 -17 H4 L8 -10 L15 -9 V-3Z', ink),
  fill('M-11 -10 L-9 -15 H3 L5.5 -10Z', SKY),
  both([disc(9, -3, 3.4, '#0C1733'), disc(9, -3, 1.3, CREAM)]),
];

export const artwork: Artwork = {
  scene: [
    sky(150, '#3E9BD0', SKY, CREAM),
    cloud(96, 52, 0.9, CREAM),
    cloud(-92, 40, -0.7, CREAM),
    peaks(140, 40, CREAM, 5),
    peaks(152, 34, '#6FA3CF', 9),
    fill(
      'M-160 82 H2 L-3 96 L2 104 L-10 122 L-6 134 L4 148 L160 154 V180 H-160Z',
      NAVY,
    ),
    at(3, 85.5, coach, 1.2, 9),
    at(44, 101, ingot, 0.4, 40),
    at(37, 116, ingot, 0.4, -20),
    at(46, 130, ingot, 0.4, 75),
    stroke('M-160 76 H-46', NAVY, 1),
    every(12, -154, -46, x => stroke(`M${x} 75 v8`, NAVY, 1.4)),
  ],
  emblem: [
    shelf(NAVY, '#0F1E40', 44),
    disc(0, -4, 48, '#27437C'),
    at(
      0,
      44,
      [
        [-31, 0, 31].map(x => at(x, 0, ingot)),
        both(at(15.5, -11.6, ingot)),
        at(0, -23.2, ingot),
        at(0, -34.4, car(RED), 1.3),
      ],
      1.1,
    ),
    at(-96, 44, car(CREAM), 1.3),
    at(96, 44, car(BLUE), 1.3),
  ],
  poster: { from: 'scene', lettering: 'italic', ink: GOLD },
};
