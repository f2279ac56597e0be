import { oval } from '@/poster/stickers/paths';
import { at, disc, fill, slab, stroke } from '../../drawing/marks';
import { every, panes } from '../../drawing/repeats';
import { rays } from '../grounds';
import { ground } from '../lands';
import { cloud, sky, sun } from '../skies';
import type { Artwork } from '../types';

const TEAL = '#127C86';
const SAND = '#F9B845';
const ORANGE = '#EB6A22';
const RUST = '#AE3517';
const SOOT = '#2A1412';
const BONE = '#FFEBC2';

const tanker = [
  slab(-34, -19, 42, 13, SOOT, 6),
  fill('M10 -5 V-20 H20 L23 -13 H33 L38 -3 H-34 V-6Z', SOOT),
  fill('M14 -18 H19 L21 -13.5 H14Z', SAND),
  stroke('M9 -10 V-27 M-26 -19 V-34', SOOT, 1.2),
  fill('M-26 -34 l-13 2 l13 4Z', RUST),
  [-27, -18, 2, 14, 29].map(x => [
    disc(x, -3, 4.2, SOOT),
    disc(x, -3, 1.3, ORANGE),
  ]),
];

export const artwork: Artwork = {
  scene: [
    sky(130, TEAL, '#7DB59B', SAND),
    sun(14, 62, 22, BONE),
    cloud(-110, 140, 6.4, RUST),
    cloud(-90, 140, -4.4, ORANGE),
    stroke('M-42 52 l8 14 l-9 3 l10 20', BONE, 1.1),
    fill(
      'M66 140 l8 -26 h18 l4 12 h8 l5 14Z M124 140 l5 -38 h16 l7 38Z',
      ORANGE,
    ),
    cloud(-62, 141, 1.5, SAND),
    ground(140, SOOT),
    at(6, 139, tanker, 1.15),
  ],
  // A rev counter, in the red.
  emblem: [
    rays(ORANGE, '#F07E2C'),
    disc(0, 0, 50, SOOT),
    stroke(oval(0, 0, 46), SAND, 1.5),
    every(20, -120, 120, turn =>
      at(0, 0, slab(-1.2, -41, 2.4, 9, turn > 50 ? ORANGE : BONE), 1, turn),
    ),
    at(0, 0, fill('M-3 10 L0 -39 L3 10Z', ORANGE), 1, 108),
    disc(0, 0, 6, BONE),
    panes(0, 24, [4, 1], [5, 7], 1.5, TEAL),
  ],
  poster: {
    from: 'scene',
    lettering: 'marker',
    ink: SAND,
    lines: ['Mad Max:', 'Fury Road'],
  },
};
