import type { FilmRef } from '@/types/film';
import { sampleCatalogue } from './sample';
import type { Catalogue } from './types';

/** The sample's ids are negative, so what was saved from it still opens once a token is set. */
export const sourceOf = (film: FilmRef, catalogue: Catalogue) =>
  film.tmdbId < 0 ? sampleCatalogue : catalogue;
