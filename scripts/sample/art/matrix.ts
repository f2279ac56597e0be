import { at, fade, fill, slab, stroke } from '../../drawing/marks';
import { scatter } from '../../drawing/repeats';
import { rings } from '../grounds';
import { ground } from '../lands';
import { man } from '../props';
import { glow, sky } from '../skies';
import type { Artwork } from '../types';

const VOID = '#04120C';
const FOREST = '#0B3A24';
const GREEN = '#2FD673';
const MINT = '#D5FFE3';

const drizzle = scatter(44, -30, 90, (x, y, size) =>
  stroke(`M${x} ${y} v${24 + size * 30}`, fade(y, y + 54, FOREST, GREEN), 1.2),
);

export const artwork: Artwork = {
  scene: [
    sky(140, VOID, FOREST),
    drizzle,
    glow(0, 96, 64, GREEN),
    ground(134, VOID),
    slab(-19, 60, 38, 74, fade(60, 134, MINT, GREEN)),
    fill('M-19 134 H19 L62 180 H-62Z', fade(134, 162, '#1C9A52', VOID)),
    at(
      0,
      134,
      [man(VOID), fill('M-2.6 -14 L-2.8 -4 L4.6 -4.6 L2.6 -14Z', VOID)],
      2.3,
    ),
  ],
  // A telephone, off the hook.
  emblem: [
    rings(VOID, '#1C9A52'),
    stroke(
      `M0 -92${' c9 1 9 7 0 7 c-6 0 -6 -3 0 -2'.repeat(11)} v8`,
      GREEN,
      1.2,
    ),
    fill(
      'M-4 -32 C-20 -28 -20 42 -4 46 L10 44 Q14 34 8 25 L-3 26 Q-8 7 -3 -12 L8 -11 Q14 -20 10 -30Z',
      GREEN,
    ),
    stroke('M20 27 q5 7 2 16 M27 22 q8 11 3 25 M34 17 q11 15 4 34', MINT, 1.4),
  ],
  poster: { from: 'scene', lettering: 'spaced', ink: MINT },
};
