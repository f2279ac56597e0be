import { withAlpha } from './palette';
import type { Cast, Mood, Place } from './types';

/** A mood's glows and vignettes as CSS gradients, the first on top. */
export const glowsOf = ({ lamps, lightOverlay }: Mood) =>
  lamps.flatMap(lamp => {
    const lit = (share: number) =>
      withAlpha(lamp.colour, Math.min(1, lamp.strength * lightOverlay) * share);
    const [x, y] = lamp.at;

    switch (lamp.shape) {
      case 'glow':
        return `radial-gradient(${lamp.reach[0]}% ${lamp.reach[1]}% at ${x}% ${y}%, ${lit(1)} 0%, ${lit(0.45)} 45%, ${lit(0)} 100%)`;
      case 'vignette':
        return `radial-gradient(85% 70% at ${x}% ${y}%, ${lit(0)} 45%, ${lit(1)} 100%)`;
      case 'cast':
        return [];
    }
  });

export const castsOf = ({ lamps, lightOverlay }: Mood): Cast[] =>
  lamps
    .filter(lamp => lamp.shape === 'cast')
    .map(lamp => ({ ...lamp, strength: lamp.strength * lightOverlay }));

/** The widths of a beam's layers. They pile up towards its middle, which softens its edges. */
const PENUMBRA = [1, 0.92, 0.84, 0.76, 0.68, 0.6];

/** A beam that widens from `at` until it lies between two far points. */
export function cone(at: Place, [x1, y1]: Place, [x2, y2]: Place) {
  const across = (share: number) =>
    `${x1 + (x2 - x1) * share} ${y1 + (y2 - y1) * share}`;
  const outlines = PENUMBRA.map(
    width =>
      `M${at.join(' ')} ${across(0.5 - width / 2)} ${across(0.5 + width / 2)}z`,
  );
  return { at, outlines };
}
