import type { GenreRule, MovieSummary } from '@/types/film';

/**
 * The rule that picks a mood's films. Wanted genres alone are not enough:
 * they would file a horror comedy under Cosy.
 */
export const fitsGenres = (
  film: Pick<MovieSummary, 'mediaType' | 'genreIds'>,
  rule: GenreRule,
) =>
  film.mediaType === 'movie' &&
  film.genreIds.some(id => rule.genreIds.includes(id)) &&
  !film.genreIds.some(id => rule.excludedGenreIds.includes(id));
