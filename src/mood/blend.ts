import { colord } from 'colord';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { paletteOf, type Palette, type Role } from './palette';
import type { Mood } from './types';

/** How much of each mood is on screen, by mood id. The weights add up to 1. */
export type Weights = Record<string, number>;

/** The look at one instant of a fade. */
export interface Blend {
  weights: Weights;
  colours: Palette;
  shadow: { offsetX: number; offsetY: number; blurRadius: number };
  grain: number;
}

/** A mood as plain numbers, which a phone's UI thread can mix. */
interface Pigments {
  id: string;
  colours: Record<Role, { r: number; g: number; b: number; a: number }>;
  shadow: Mood['shadow'];
  grain: number;
}

export const pigmentsOf = (mood: Mood): Pigments => ({
  id: mood.id,
  colours: mapValues(paletteOf(mood), colour => colord(colour).toRgb()),
  shadow: mood.shadow,
  grain: mood.grain,
});

/** The weights part of the way from any mixture to one mood. */
export function weightsTowards(
  from: Weights,
  moodId: string,
  progress: number,
) {
  'worklet';
  // A frame's timestamp can precede the start of its animation.
  const share = Math.min(1, Math.max(0, progress));
  const weights: Weights = { [moodId]: share };
  for (const [id, weight] of Object.entries(from)) {
    weights[id] = (weights[id] ?? 0) + weight * (1 - share);
  }
  return weights;
}

export function blendPigments(
  all: readonly Pigments[],
  weights: Weights,
): Blend {
  'worklet';
  const present = all.filter(({ id }) => weights[id]);
  const average = (read: (pigments: Pigments) => number) =>
    present.reduce((sum, one) => sum + read(one) * (weights[one.id] ?? 0), 0);

  const colours = {} as Palette;
  for (const role of Object.keys(present[0]?.colours ?? {}) as Role[]) {
    const r = Math.round(average(one => one.colours[role].r));
    const g = Math.round(average(one => one.colours[role].g));
    const b = Math.round(average(one => one.colours[role].b));
    const a = average(one => one.colours[role].a).toFixed(3);
    colours[role] = `rgba(${r}, ${g}, ${b}, ${a})`;
  }

  return {
    weights,
    colours,
    shadow: {
      offsetX: average(one => one.shadow.x),
      offsetY: average(one => one.shadow.y),
      blurRadius: average(one => one.shadow.blur),
    },
    grain: average(one => one.grain),
  };
}

export const blendOf = memoize((mood: Mood) =>
  blendPigments([pigmentsOf(mood)], { [mood.id]: 1 }),
);
