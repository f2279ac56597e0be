import { INTENSITY } from './limits';
import type { Filter, FilterId } from './types';

type Rgb = readonly [number, number, number];

/** Colour is drained or deepened, then black and white are moved to two tints. */
interface Look {
  name: string;
  saturation: number;
  black: Rgb;
  white: Rgb;
}

/** Saved posters name these, so changing a look changes people's work. */
export const FILTERS: Record<FilterId, Look> = {
  cosy: {
    name: 'Cosy',
    saturation: 0.7,
    black: [0.17, 0.05, 0.01],
    white: [1.14, 0.98, 0.76],
  },
  thrilled: {
    name: 'Thrilled',
    saturation: 1.3,
    black: [-0.16, -0.02, 0.1],
    white: [1.3, 1.08, 0.88],
  },
  melancholy: {
    name: 'Melancholy',
    saturation: 0.3,
    black: [0.04, 0.08, 0.15],
    white: [0.76, 0.88, 1],
  },
  romantic: {
    name: 'Romantic',
    saturation: 0.7,
    black: [0.24, 0.03, 0.11],
    white: [1.14, 0.88, 0.94],
  },
  spooky: {
    name: 'Spooky',
    saturation: 0.15,
    black: [0.02, -0.06, 0.06],
    white: [0.68, 1.08, 0.5],
  },
  dreamy: {
    name: 'Dreamy',
    saturation: 0.75,
    black: [0.24, 0.17, 0.42],
    white: [1.06, 0.98, 1.12],
  },
  noir: {
    name: 'Noir',
    saturation: 0,
    black: [-0.1, -0.1, -0.1],
    white: [1.25, 1.25, 1.25],
  },
  sepia: {
    name: 'Sepia',
    saturation: 0,
    black: [0.13, 0.07, 0.02],
    white: [1.1, 0.96, 0.74],
  },
};

const LUMA: Rgb = [0.2126, 0.7152, 0.0722];
const CHANNELS = [0, 1, 2] as const;

export const filtersStartingWith = (first: FilterId) => [
  first,
  ...(Object.keys(FILTERS) as FilterId[]).filter(id => id !== first),
];

/** Skia's 4×5 colour matrix for a filter, or null where it would change nothing. */
export function colourMatrix({ preset, intensity }: Filter) {
  if (preset === 'none' || intensity === 0) return null;
  const { saturation, black, white } = FILTERS[preset];
  const strength = intensity / INTENSITY.max;
  const rows = CHANNELS.flatMap(row => [
    ...CHANNELS.map(column => {
      const same = row === column ? 1 : 0;
      const drained = same * saturation + LUMA[column] * (1 - saturation);
      return same + (drained * (white[row] - black[row]) - same) * strength;
    }),
    0,
    black[row] * strength,
  ]);
  return [...rows, 0, 0, 0, 1, 0];
}
