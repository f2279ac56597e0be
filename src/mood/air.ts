import { cone } from './light';
import { withAlpha } from './palette';
import { scatter, type Speck } from './scatter';
import type { AirKind, Cast, Place } from './types';

/** Particles are drawn on a tile of this size, repeated down the sheet. */
export const AIR_TILE = { width: 400, height: 800 };

export type Drift = 'fall' | 'rise' | 'sway' | 'sweep' | 'twinkle';

/** One of the two sheets that slide over each other to make a mood's air. */
export type AirSheet = { drift: Drift; seconds: number } & (
  { path: string; colour: string } | { gradients: string[] } | { beam: Cast }
);

type Particle = (size: number, turn: number) => string;

const mote: Particle = size =>
  `m${-size} 0a${size} ${size} 0 1 0 ${size * 2} 0a${size} ${size} 0 1 0 ${-size * 2} 0`;

const raindrop: Particle = size => `l${-size / 7} ${size}h1.9z`;

const star: Particle = size =>
  `m0 ${-size}q0 ${size} ${size} ${size}q${-size} 0 ${-size} ${size}q0 ${-size} ${-size} ${-size}q${size} 0 ${size} ${-size}`;

const petal: Particle = (size, turn) => {
  const x = Math.round(Math.cos(turn * 2 * Math.PI) * size);
  const y = Math.round(Math.sin(turn * 2 * Math.PI) * size);
  return `c${x / 4 - y * 0.7} ${y / 4 + x * 0.7} ${x - y / 2} ${y + x / 2} ${x} ${y}c${y / 2} ${-x / 2} ${-x / 2 + y / 2} ${-y / 2 - x / 2} ${-x} ${-y}`;
};

/** Draws each particle on three tiles, so that a sheet loops without a seam. */
function particles(
  draw: Particle,
  specks: Speck[],
  smallest: number,
  largest: number,
) {
  return specks
    .flatMap(({ x, y, size, turn }) => {
      const shape = draw(
        Math.round((smallest + size * (largest - smallest)) * 4) / 4,
        turn,
      );
      return [-1, 0, 1].map(
        tile =>
          `M${Math.round(x * AIR_TILE.width)} ${Math.round((y + tile) * AIR_TILE.height)}${shape}`,
      );
    })
    .join('');
}

/** Where a sheet turns, which is the page's top right corner. */
export const PIVOT: Place = [80, 7.5];

const beam = (colour: string, from: Place, to: Place): Cast => ({
  ...cone(PIVOT, from, to),
  colour,
  strength: 0.2,
  reach: 85,
});

const cloud = (x: number, y: number, height: number) =>
  `radial-gradient(42% ${height}% at ${x}% ${y}%, ${withAlpha('#C9D6C4', 0.08)} 0%, ${withAlpha('#C9D6C4', 0)} 100%)`;

export const AIRS: Record<AirKind, () => [AirSheet, AirSheet]> = {
  dust: () => [
    {
      drift: 'rise',
      seconds: 90,
      colour: withAlpha('#FFFDF2', 0.95),
      path: particles(mote, scatter(20, 1), 1.5, 3),
    },
    {
      drift: 'fall',
      seconds: 140,
      colour: withAlpha('#FFBE45', 0.55),
      path: particles(mote, scatter(24, 2), 1, 2.2),
    },
  ],
  beams: () => [
    { drift: 'sweep', seconds: 11, beam: beam('#FF9A62', [0, 82], [0, 93]) },
    {
      drift: 'sweep',
      seconds: 17,
      beam: beam('#6FB4FF', [72, 100], [83, 100]),
    },
  ],
  rain: () => [
    {
      drift: 'fall',
      seconds: 5,
      colour: withAlpha('#FFFFFF', 0.85),
      path: particles(raindrop, scatter(46, 3), 28, 48),
    },
    {
      drift: 'fall',
      seconds: 9,
      colour: withAlpha('#FFFFFF', 0.5),
      path: particles(raindrop, scatter(44, 4), 16, 28),
    },
  ],
  petals: () => [
    {
      drift: 'fall',
      seconds: 36,
      colour: withAlpha('#FF7FA3', 0.34),
      path: particles(petal, scatter(16, 5), 14, 20),
    },
    {
      drift: 'fall',
      seconds: 58,
      colour: withAlpha('#FFFFFF', 0.65),
      path: particles(petal, scatter(12, 6), 9, 13),
    },
  ],
  fog: () => [
    {
      drift: 'sway',
      seconds: 19,
      gradients: [cloud(42, 12, 6), cloud(56, 50, 8), cloud(10, 86, 9)],
    },
    {
      drift: 'sway',
      seconds: 29,
      gradients: [cloud(57, 30, 6), cloud(43, 70, 5)],
    },
  ],
  stars: () => [
    {
      drift: 'twinkle',
      seconds: 2.6,
      colour: '#FFFFFF',
      path: particles(star, scatter(26, 7), 6, 12),
    },
    {
      drift: 'twinkle',
      seconds: 3.9,
      colour: withAlpha('#B79FFF', 0.4),
      path: particles(star, scatter(16, 8), 3.5, 7),
    },
  ],
};
