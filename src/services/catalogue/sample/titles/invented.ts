import { GENRE } from '@/constants/genres';
import type { SampleTitle } from '../types';

const NEXT_YEAR = new Date().getFullYear() + 1;

/** Films that do not exist, so that Upcoming is never out of date. */
export const invented: SampleTitle[] = [
  {
    tmdbId: -39,
    slug: 'whale-weather',
    title: 'Whale Weather',
    year: NEXT_YEAR,
    runtime: 104,
    rating: 0,
    genreIds: [GENRE.fantasy, GENRE.family],
    tagline: 'Cloudy, with a chance of song.',
    overview:
      'Every ninety years the whales migrate over the town instead of past it. This time the only person who believes the forecast is the girl who made it.',
    cast: {},
  },
  {
    tmdbId: -40,
    slug: 'kite-post',
    title: 'The Kite Post',
    year: NEXT_YEAR,
    runtime: 96,
    rating: 0,
    genreIds: [GENRE.adventure, GENRE.comedy],
    tagline: 'Delivery depends on the wind.',
    overview:
      'When the only bridge comes down, two mountain villages that have not spoken in years start sending their complaints across by kite. Then somebody sends a love letter.',
    cast: {},
  },
  {
    tmdbId: -41,
    slug: 'ninth-signal',
    title: 'The Ninth Signal',
    year: NEXT_YEAR,
    runtime: 112,
    rating: 0,
    genreIds: [GENRE.mystery, GENRE.thriller],
    tagline: 'The station has only eight.',
    overview:
      'A relief keeper spends the winter alone at a lighthouse, logging the lamps along the coast each night. In her third week, she counts one too many.',
    cast: {},
  },
];
