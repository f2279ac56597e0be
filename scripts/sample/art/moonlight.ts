import { oval } from '@/poster/stickers/paths';
import { at, both, disc, fade, fill, stroke } from '../../drawing/marks';
import { rings } from '../grounds';
import { glints, ground, hills, waves } from '../lands';
import { man, palm } from '../props';
import { crescent, sky, stars, sun } from '../skies';
import type { Artwork } from '../types';

const NIGHT = '#151447';
const VIOLET = '#5436A3';
const MAGENTA = '#C65BB5';
const CYAN = '#4FD3E0';
const MOON = '#EAF7FF';

export const artwork: Artwork = {
  scene: [
    sky(108, NIGHT, VIOLET, MAGENTA),
    stars(60, MOON),
    sun(0, 62, 21, MOON),
    ground(108, fade(108, 150, '#2D7FC0', NIGHT)),
    glints(0, 111, 146, 62, CYAN),
    hills(150, 8, NIGHT, 3),
    at(0, 147, man(NIGHT), 1.7),
    both([at(88, 150, palm(NIGHT), 1.7), at(124, 150, palm(NIGHT), 2.1)]),
  ],
  // One moon at three ages.
  emblem: [
    rings(NIGHT, VIOLET),
    crescent(0, -56, 13, MAGENTA),
    fill('M0 -36 a16 16 0 0 0 0 32Z', CYAN),
    stroke(oval(0, -20, 15.6), CYAN, 0.8),
    disc(0, 24, 20, MOON),
    waves(52, 32, VIOLET, 8),
    waves(64, 32, '#2D7FC0', 24),
    waves(76, 32, NIGHT, 8),
  ],
  poster: { from: 'scene', lettering: 'spaced', ink: CYAN },
};
