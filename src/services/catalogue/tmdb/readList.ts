import { fitsGenres } from '@/mood/fitsGenres';
import type { FilmList, MediaType, MovieSummary } from '@/types/film';
import type { FilmPage } from '../types';
import type { ListAnswer, ListRow, TitleFields } from './answers';
import { dayFromToday } from './questions';

/** TMDB refuses later pages, whatever `total_pages` says. */
const LAST_PAGE = 500;

export const pageAfter = (page: number, totalPages: number) =>
  page < Math.min(totalPages, LAST_PAGE) ? page + 1 : null;

export const readSummary = (
  fields: TitleFields,
  mediaType: MediaType,
  genreIds: number[],
): MovieSummary => ({
  mediaType,
  tmdbId: fields.id,
  title: fields.title || fields.name,
  year: parseInt(fields.release_date || fields.first_air_date, 10) || null,
  posterPath: fields.poster_path,
  backdropPath: fields.backdrop_path,
  rating: fields.vote_average,
  genreIds,
  overview: fields.overview,
  tagline: '',
});

const readRow = (row: ListRow) =>
  readSummary(row, row.media_type, row.genre_ids);

/** TMDB ignores a filter that it does not understand, so the answer is held to it too. */
function belongs(row: ListRow, list?: FilmList) {
  if (row.adult || row.softcore) return false;
  if (list === 'upcoming') return row.release_date > dayFromToday(0);
  return typeof list !== 'object' || fitsGenres(readRow(row), list);
}

export const readList = (
  answer: ListAnswer,
  page: number,
  list?: FilmList,
): FilmPage => ({
  films: answer.results.filter(row => belongs(row, list)).map(readRow),
  nextPage: pageAfter(page, answer.total_pages),
});
