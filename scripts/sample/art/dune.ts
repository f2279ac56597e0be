import { oval } from '@/poster/stickers/paths';
import { at, disc, fade, fill, stroke } from '../../drawing/marks';
import { every } from '../../drawing/repeats';
import { plain } from '../grounds';
import { hills } from '../lands';
import { man } from '../props';
import { sky, sun } from '../skies';
import type { Artwork } from '../types';

const HAZE = '#F9DFAE';
const GOLD = '#F0A94E';
const SPICE = '#D96C2C';
const RUST = '#9C3D22';
const UMBER = '#4A1F1C';
const BLUE = '#2F8FD8';

export const artwork: Artwork = {
  scene: [
    sky(110, '#C9683C', GOLD, HAZE),
    sun(-8, 58, 25, '#FFF3D6'),
    disc(32, 40, 7, HAZE),
    hills(108, 12, '#EDB56A', 2),
    fill(
      'M-160 128 Q-100 120 -64 96 Q-20 118 40 122 L104 98 Q134 114 160 116 V180 H-160Z',
      GOLD,
    ),
    fill(
      'M-64 96 Q-58 112 -84 150 L-20 150 L40 122 Q-20 118 -64 96Z M104 98 Q112 114 96 142 H160 V116 Q134 114 104 98Z',
      SPICE,
    ),
    fill('M-160 156 Q-40 142 12 104 Q70 136 160 142 V180 H-160Z', SPICE),
    fill('M12 104 Q70 136 160 142 V180 H-30 C30 152 -6 134 12 104Z', RUST),
    at(
      12,
      105,
      [man(UMBER), fill('M-2 -16 Q-6 -8 -13 -6 Q-6 -3 2 -5Z', UMBER)],
      0.8,
    ),
    every(5, -30, 5, (x, index) =>
      fill(oval(x, 114 - x * 0.56 + (index % 2) * 1.4, 1, 0.5), RUST),
    ),
    fill('M-160 150 Q-80 138 -10 148 Q80 160 160 148 V180 H-160Z', UMBER),
  ],
  // A drop of water, worth more than all the sand around it.
  emblem: [
    plain(SPICE),
    every(13, 54, 184, radius => stroke(oval(0, 6, radius), '#E4823A', 5)),
    disc(0, 6, 44, UMBER),
    fill(
      'M0 -30 C10 -12 21 -2 21 13 a21 21 0 0 1 -42 0 C-21 -2 -10 -12 0 -30Z',
      fade(-30, 34, '#9FDCFF', BLUE),
    ),
    stroke('M-13 14 q1 10 10 13', '#FFF3D6', 2.2),
  ],
  poster: { from: 'scene', lettering: 'spaced', ink: HAZE },
};
