import { oval, sparkle } from '@/poster/stickers/paths';
import { at, both, disc, fade, fill, slab, stroke } from '../../drawing/marks';
import { every } from '../../drawing/repeats';
import { shelf } from '../grounds';
import { man } from '../props';
import { sky, sun } from '../skies';
import type { Artwork } from '../types';

const WINE = '#5E0F1C';
const RED = '#B81F27';
const EMBER = '#F0622F';
const GOLD = '#F7C66B';
const SOOT = '#1E0A10';
const JADE = '#2E8B6E';

export const artwork: Artwork = {
  scene: [
    sky(150, WINE, RED),
    both(every(22, 66, 160, x => slab(x, 0, 11, 180, `${SOOT}44`))),
    fill('M-4 38 L-58 150 H58 L4 38Z', fade(38, 150, EMBER, `${EMBER}22`)),
    stroke('M0 0 V32', SOOT, 0.8),
    sun(0, 39, 5, GOLD),
    fill('M-11 38 Q0 26 11 38Z', SOOT),
    fill(`M-160 180 V148 H-45${' v-5 h13'.repeat(8)} H160 V180Z`, SOOT),
    at(-24, 138.5, man(SOOT), -2.3),
    at(
      26,
      118.5,
      [
        fill(oval(0, -17.4, 1.35, 1.6), SOOT),
        disc(0.9, -18.6, 1.4, SOOT),
        both(stroke('M.6 -5 L.5 -.3 M1.7 -14.3 L2.4 -9', SOOT, 0.75)),
        both(
          fill(
            'M-.1 -16 H.7 V-15.3 L1.9 -14.6 L1.2 -11.4 Q2.6 -9 1.5 -4.4 H-.1Z',
            JADE,
          ),
        ),
      ],
      2.3,
    ),
  ],
  // Noodles for one, twice.
  emblem: [
    shelf(RED, SOOT, 46),
    disc(0, -4, 50, WINE),
    both([
      stroke('M24 12 C40 -6 44 -40 20 -42 C8 -42 2 -34 0 -26', GOLD, 1.6),
      fill('M4 18 H48 Q47 38 34 42 V46 H18 V42 Q5 38 4 18Z', JADE),
      slab(3, 16, 46, 3, GOLD, 1.5),
      fill(sparkle(26, 30, 6), GOLD),
    ]),
  ],
  poster: {
    from: 'scene',
    lettering: 'italic',
    ink: GOLD,
    lines: ['In the Mood', 'for Love'],
  },
};
