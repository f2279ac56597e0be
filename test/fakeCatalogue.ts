import range from 'lodash/range';
import { GENRE } from '@/constants/genres';
import { fitsGenres } from '@/mood/fitsGenres';
import { youTubeTrailer } from '@/services/catalogue/trailerLinks';
import {
  CatalogueError,
  PAGE_SIZE,
  type Catalogue,
  type FailureKind,
  type FilmPage,
} from '@/services/catalogue/types';
import type { MovieDetail, MovieSummary, Review } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { foldCase } from '@/utils/text';

const GENRES_IN_TURN = [
  GENRE.comedy,
  GENRE.action,
  GENRE.drama,
  GENRE.romance,
  GENRE.horror,
  GENRE.fantasy,
];

export const aFilm = (
  tmdbId: number,
  change: Partial<MovieSummary> = {},
): MovieSummary => ({
  mediaType: 'movie',
  tmdbId,
  title: `Film ${tmdbId}`,
  year: 1999,
  posterPath: `/poster${tmdbId}.jpg`,
  backdropPath: `/backdrop${tmdbId}.jpg`,
  rating: 7.5,
  genreIds: GENRES_IN_TURN.filter((_, index) => index === tmdbId % 6),
  overview: `The story of film ${tmdbId}.`,
  tagline: '',
  ...change,
});

export const aReview = (id: string, change: Partial<Review> = {}): Review => ({
  id,
  tmdbId: 1,
  author: `reader${id}`,
  rating: 8,
  content: `Review ${id}.`,
  createdAt: '2020-01-01T00:00:00.000Z',
  ...change,
});

const aDetail = (
  film: MovieSummary,
  change: Partial<MovieDetail> = {},
): MovieDetail => ({
  ...film,
  ...youTubeTrailer('trailer0001'),
  tagline: `Tagline ${film.tmdbId}`,
  runtime: 112,
  genres: [{ id: GENRE.drama, name: 'Drama' }],
  cast: [{ name: 'First Actor', character: 'The conductor' }],
  backdropPaths: ['/backdropA.jpg', '/backdropB.jpg'],
  posterPaths: ['/posterA.jpg'],
  reviews: [aReview('1')],
  moreReviews: null,
  fetchedAt: new Date().toISOString(),
  ...change,
});

const pageOf = (films: MovieSummary[], page: number): FilmPage => ({
  films: films.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
  nextPage: page * PAGE_SIZE < films.length ? page + 1 : null,
});

/** Canned answers behind the app's own interface. Each call is a Jest mock, to count or override. */
export function createFakeCatalogue(
  films = range(1, 51).map(id => aFilm(id)),
  detailChange: Partial<MovieDetail> = {},
) {
  let failure: FailureKind | null = null;

  const answering = <Question extends unknown[], Answer>(
    answer: (...question: Question) => Answer,
  ) =>
    jest.fn(async (...question: Question) => {
      if (failure) throw new CatalogueError(failure);
      return answer(...question);
    });

  return {
    isSample: false,
    list: answering<Parameters<Catalogue['list']>, FilmPage>((list, page) =>
      pageOf(
        films.filter(
          film => typeof list === 'string' || fitsGenres(film, list),
        ),
        page,
      ),
    ),
    search: answering<Parameters<Catalogue['search']>, FilmPage>(
      (query, page) =>
        pageOf(
          films.filter(film => foldCase(film.title).includes(foldCase(query))),
          page,
        ),
    ),
    detail: answering((...[ref]: Parameters<Catalogue['detail']>) => {
      const film = films.find(each => filmKey(each) === filmKey(ref));
      if (!film) throw new CatalogueError('notFound');
      return aDetail(film, detailChange);
    }),
    reviews: answering((...[, { page }]: Parameters<Catalogue['reviews']>) => ({
      reviews: [aReview(`${page}`)],
      moreReviews: page < 3 ? { language: 'en-US', page: page + 1 } : null,
    })),
    /** 'unauthorised' is a 401, 'rateLimited' a 429, 'unreachable' a network error. Null recovers. */
    failWith(kind: FailureKind | null) {
      failure = kind;
    },
  };
}
