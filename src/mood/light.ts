import { withAlpha } from './palette';
import type { Lamp, Mood } from './types';

function gradientOf(lamp: Lamp, lightOverlay: number) {
  const lit = (share: number) =>
    withAlpha(lamp.colour, Math.min(1, lamp.strength * lightOverlay) * share);

  switch (lamp.shape) {
    case 'glow': {
      const { reach, at } = lamp;
      return `radial-gradient(${reach[0]}% ${reach[1]}% at ${at[0]}% ${at[1]}%, ${lit(1)} 0%, ${lit(0.45)} 45%, ${lit(0)} 100%)`;
    }
    case 'shaft': {
      const { angle, from, to, softness } = lamp;
      return `linear-gradient(${angle}deg, ${lit(0)} ${from - softness}%, ${lit(1)} ${from + softness}%, ${lit(0.6)} ${to - softness}%, ${lit(0)} ${to + softness}%)`;
    }
    case 'vignette':
      return `radial-gradient(85% 70% at ${lamp.at[0]}% ${lamp.at[1]}%, ${lit(0)} 45%, ${lit(1)} 100%)`;
  }
}

/** A mood's lamps as CSS gradients, the first on top. */
export const lightOf = ({ lamps, lightOverlay }: Mood) =>
  lamps.map(lamp => gradientOf(lamp, lightOverlay));
