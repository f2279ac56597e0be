import type {
  FilmList,
  FilmRef,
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
  /** A mood's films come most popular first. */
  list(
    list: FilmList,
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
  /** Something else answered in the catalogue's place, such as a Wi-Fi sign-in page. */
  | 'intercepted'
  | 'server';

export class CatalogueError extends Error {
  override name = 'CatalogueError';

  constructor(readonly kind: FailureKind) {
    super(`The catalogue failed: ${kind}`);
  }
}
