export type MediaType = 'movie' | 'tv';

/** A film and a series can share an id, so the two travel together. */
export interface FilmRef {
  mediaType: MediaType;
  tmdbId: number;
}

export interface MovieSummary extends FilmRef {
  title: string;
  year: number | null;
  posterPath: string | null;
  backdropPath: string | null;
  /** Out of 10. An unrated title has 0. */
  rating: number;
  genreIds: number[];
  overview: string;
  /** Lists carry none, so it is empty until the detail is known. */
  tagline: string;
}

export interface Review {
  id: string;
  tmdbId: number;
  author: string;
  rating: number | null;
  /** As its author wrote it: Markdown, perhaps with HTML in it. */
  content: string;
  createdAt: string;
}

/** Where a title's reviews go on: those in the reader's language, then the English ones. */
export interface ReviewCursor {
  language: string;
  page: number;
}

export interface ReviewPage {
  reviews: Review[];
  moreReviews: ReviewCursor | null;
}

export interface TrailerLinks {
  /** The embed page, which plays inside the app. */
  trailerUrl: string | null;
  /** Embed pages to try, in order, when that one will not play. */
  spareTrailerUrls: string[];
  /** A page on the video site. */
  trailerExternalUrl: string | null;
}

export interface MovieDetail extends MovieSummary, TrailerLinks, ReviewPage {
  runtime: number | null;
  genres: { id: number; name: string }[];
  cast: { name: string; character: string }[];
  /** The pictures that a poster can start from. */
  backdropPaths: string[];
  posterPaths: string[];
  fetchedAt: string;
}

export type ListName = 'trending' | 'nowPlaying' | 'popular' | 'upcoming';

/** A named list, or the films that fit a mood. */
export type FilmList = ListName | GenreRule;

/** Films with any of `genreIds` and none of `excludedGenreIds`. */
export interface GenreRule {
  genreIds: readonly number[];
  excludedGenreIds: readonly number[];
}
