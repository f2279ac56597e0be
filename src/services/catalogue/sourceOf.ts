import type { FilmRef } from '@/types/film';
import { sampleCatalogue } from './sample';
import type { Catalogue } from './types';

export const isSampleFilm = (film: FilmRef) => film.tmdbId < 0;

/** What was saved from the sample still opens once a token is set. */
export const sourceOf = (film: FilmRef, catalogue: Catalogue) =>
  isSampleFilm(film) ? sampleCatalogue : catalogue;
