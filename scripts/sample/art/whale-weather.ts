import { at, disc, faint, fill, stroke, within } from '../../drawing/marks';
import { rays } from '../grounds';
import { rooftops } from '../lands';
import { cloud, sky } from '../skies';
import type { Artwork } from '../types';

const SKY = '#8CCBE0';
const CREAM = '#FFF5DF';
const BLUE = '#2F5F9E';
const NAVY = '#1B2F55';
const YELLOW = '#FFC93C';
const RED = '#E4573D';

const BODY =
  'M-48 -4 C-48 -24 -20 -24 4 -16 C22 -10 32 -6 38 -18 Q30 -24 31 -32 Q39 -30 42 -24 Q48 -29 55 -27 Q52 -19 44 -16 C40 10 10 20 -18 17 C-38 15 -48 8 -48 -4Z';
const whale = (ink: string) => [
  fill(BODY, ink),
  within(BODY, fill('M-50 2 Q-20 6 -8 10 Q10 14 30 6 V24 H-50Z', CREAM)),
  fill('M-12 6 Q-8 22 8 26 Q6 12 0 5Z', NAVY),
  disc(-27, -1, 1.4, CREAM),
];

export const artwork: Artwork = {
  scene: [
    sky(140, '#5FAFD6', SKY, CREAM),
    faint(0.4, [at(-108, 44, whale(BLUE), 0.5), at(112, 76, whale(BLUE), 0.4)]),
    cloud(30, 60, 1, CREAM),
    at(-2, 72, whale(BLUE), 1, 4),
    cloud(-34, 100, 0.8, '#FFFFFF'),
    cloud(-112, 104, 1, '#FFFFFF'),
    cloud(104, 40, 0.8, '#FFFFFF'),
    rooftops(138, '#6C93BE', CREAM, 7),
    rooftops(152, NAVY, YELLOW, 2),
  ],
  // A weathervane.
  emblem: [
    rays(YELLOW, '#FFD563'),
    fill('M-70 90 L0 50 L70 90Z', RED),
    stroke('M0 52 V-10 M-30 22 H30', NAVY, 2.4),
    fill('M-40 22 l12 -6 v12Z M26 22 l6 -6 h8 l-6 6 l6 6 h-8Z', NAVY),
    disc(0, 38, 4.4, NAVY),
    at(-2, -16, whale(BLUE), 0.9),
  ],
  poster: { from: 'scene', lettering: 'script', ink: CREAM },
};
