import type {
  FilmRef,
  GenreRule,
  ListName,
  MovieDetail,
  MovieSummary,
  ReviewCursor,
  ReviewPage,
} from '@/types/film';

export const PAGE_SIZE = 20;

export interface Locale {
  /** A language tag, such as `de-DE`. */
  language: string;
  /** A country code, such as `DE`. */
  region: string;
}

export interface RequestOptions extends Locale {
  signal?: AbortSignal;
}

export interface FilmPage {
  films: MovieSummary[];
  /** Pages start at 1. The last one has no next. */
  nextPage: number | null;
}

/** A source of films. Every call fails with a `CatalogueError`. */
export interface Catalogue {
  isSample: boolean;
  /** A named list, or the films that fit a mood's rule, most popular first. */
  list(
    list: ListName | GenreRule,
    page: number,
    options: RequestOptions,
  ): Promise<FilmPage>;
  search(
    query: string,
    page: number,
    options: RequestOptions,
  ): Promise<FilmPage>;
  detail(film: FilmRef, options: RequestOptions): Promise<MovieDetail>;
  /** The reviews beyond those that came with the detail. */
  reviews(
    film: FilmRef,
    cursor: ReviewCursor,
    options: RequestOptions,
  ): Promise<ReviewPage>;
}

export type FailureKind =
  | 'offline'
  /** The phone is online, but the catalogue cannot be reached from it. */
  | 'unreachable'
  | 'timeout'
  | 'unauthorised'
  | 'rateLimited'
  | 'notFound'
  /** A fault at the catalogue's end, or an answer that cannot be read. */
  | 'server';

export class CatalogueError extends Error {
  name = 'CatalogueError';

  constructor(readonly kind: FailureKind) {
    super(`The catalogue failed: ${kind}`);
  }
}
