import type { MovieDetail, MovieSummary } from '@/types/film';
import { genreNames } from '@/utils/genreNames';
import { NO_TRAILER, youTubeSearch, youTubeTrailer } from '../trailerLinks';
import { backdropPaths, posterPath } from './picturePaths';
import { reviewsOf } from './reviews';
import { invented } from './titles/invented';
import { series } from './titles/series';
import type { SampleTitle } from './types';

export const mediaTypeOf = (title: SampleTitle) =>
  series.includes(title) ? 'tv' : 'movie';

export const toSummary = (title: SampleTitle): MovieSummary => ({
  mediaType: mediaTypeOf(title),
  tmdbId: title.tmdbId,
  title: title.title,
  year: title.year,
  posterPath: posterPath(title.slug),
  backdropPath: backdropPaths(title.slug)[0],
  rating: title.rating,
  genreIds: title.genreIds,
  overview: title.overview,
  tagline: title.tagline,
});

function trailerOf(title: SampleTitle) {
  if (title.trailerKey) return youTubeTrailer(title.trailerKey);
  // A search for a film that does not exist would find someone else's.
  if (invented.includes(title)) return NO_TRAILER;
  return youTubeSearch(`${title.title} ${title.year} trailer`);
}

export const toDetail = (title: SampleTitle): MovieDetail => ({
  ...toSummary(title),
  ...trailerOf(title),
  runtime: title.runtime,
  genres: title.genreIds.flatMap(id =>
    genreNames([id]).map(name => ({ id, name })),
  ),
  cast: Object.entries(title.cast).map(([name, character]) => ({
    name,
    character,
  })),
  backdropPaths: [...backdropPaths(title.slug)],
  posterPaths: [posterPath(title.slug)],
  reviews: reviewsOf(title),
  moreReviews: null,
  fetchedAt: new Date().toISOString(),
});
