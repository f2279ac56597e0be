import { oval } from '@/poster/stickers/paths';
import { disc, fill, slab, stroke, within } from '../../drawing/marks';
import { every, wheel } from '../../drawing/repeats';
import { rings } from '../grounds';
import { ground, waves } from '../lands';
import { glow, sky, sun } from '../skies';
import type { Artwork } from '../types';

const NIGHT = '#0D1B26';
const STORM = '#24485A';
const FOAM = '#A9CFCB';
const LAMP = '#FFE39A';
const RED = '#E0392F';

const TOWER = 'M-7 62 H7 L12 128 H-12Z';

export const artwork: Artwork = {
  scene: [
    sky(126, NIGHT, STORM, '#4E7F86'),
    fill('M0 54 L-160 22 V78Z', `${LAMP}55`),
    fill('M0 54 L160 40 V84Z', `${LAMP}22`),
    ground(122, STORM),
    every(32, -144, 144, x => (Math.abs(x) < 20 ? [] : sun(x, 120, 1.2, LAMP))),
    sun(36, 100, 2.4, RED),
    fill(TOWER, FOAM),
    within(TOWER, [
      slab(-14, 76, 28, 13, RED),
      slab(-14, 102, 28, 13, RED),
      slab(3, 60, 12, 70, `${NIGHT}44`),
    ]),
    glow(0, 54, 22, LAMP),
    slab(-5, 49, 10, 11, LAMP),
    fill('M-7.5 49 L0 41 L7.5 49Z', NIGHT),
    slab(-10, 59.5, 20, 3, NIGHT),
    waves(132, 24, '#183544'),
    fill('M-46 150 L-30 134 L-18 126 H16 L26 136 L36 136 L50 150Z', NIGHT),
    waves(144, 36, NIGHT, 10),
  ],
  // Eight lamps where they should be, and one that is closer.
  emblem: [
    rings(NIGHT, STORM),
    [16, 32, 48].map(radius => stroke(oval(0, 0, radius), FOAM, 0.6)),
    fill('M0 0 V-48 A48 48 0 0 1 41.6 -24Z', `${FOAM}44`),
    wheel(8, sun(0, -48, 2.8, LAMP)),
    sun(11, -19, 4, RED),
    disc(0, 0, 2, FOAM),
  ],
  poster: { from: 'scene', lettering: 'plain', ink: LAMP },
};
