import startCase from 'lodash/startCase';
import { GENRE } from '@/constants/genres';

const NAMES = new Map<number, string>(
  Object.entries(GENRE).map(([key, id]) => [id, startCase(key)]),
).set(GENRE.tvMovie, 'TV Movie');

/** English names for the genre ids on a list row. Unknown ids are left out. */
export const genreNames = (genreIds: readonly number[]) =>
  genreIds.flatMap(id => NAMES.get(id) ?? []);
