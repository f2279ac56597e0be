import sortBy from 'lodash/sortBy';
import { fitsGenres } from '@/mood/fitsGenres';
import type { FilmRef, GenreRule, ListName, MovieSummary } from '@/types/film';
import {
  CatalogueError,
  PAGE_SIZE,
  type Catalogue,
  type FilmPage,
} from '../types';
import { LISTS, TITLES } from './lists';
import { mediaTypeOf, toDetail, toSummary } from './records';
import { searchTitles } from './searchTitles';

const pageOf = (films: MovieSummary[], page: number): FilmPage => ({
  films: films.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
  nextPage: page * PAGE_SIZE < films.length ? page + 1 : null,
});

const filmsIn = (list: ListName | GenreRule) =>
  typeof list === 'string'
    ? LISTS[list].map(toSummary)
    : sortBy(
        LISTS.popular.map(toSummary).filter(film => fitsGenres(film, list)),
        // So few titles fit several moods each. Leading with the closest keeps the moods apart.
        film => film.genreIds.findIndex(id => list.genreIds.includes(id)),
      );

function findTitle({ mediaType, tmdbId }: FilmRef) {
  const found = TITLES.find(
    title => title.tmdbId === tmdbId && mediaTypeOf(title) === mediaType,
  );
  if (!found) throw new CatalogueError('notFound');
  return found;
}

/** What the app shows when it has no token. It is the same in every language and region. */
export const sampleCatalogue: Catalogue = {
  isSample: true,
  list: async (list, page) => pageOf(filmsIn(list), page),
  search: async (query, page) =>
    pageOf(searchTitles(query).map(toSummary), page),
  detail: async film => toDetail(findTitle(film)),
  // A sample title's reviews all come with its detail.
  reviews: async () => ({ reviews: [], moreReviews: null }),
};
