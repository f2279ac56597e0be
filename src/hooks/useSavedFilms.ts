import { useQuery } from '@tanstack/react-query';
import { findSavedFilm } from '@/services/notebook/savedFilms';
import type { FilmRef } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { notebookQuery } from './useNotebook';
import { useStoredPicture } from './useStoredPicture';

/** The film's record in the notebook, if it has one. */
export const useSavedFilm = (film: FilmRef) =>
  useQuery({
    ...notebookQuery('film', filmKey(film)),
    queryFn: () => findSavedFilm(film),
  }).data;

/** The notebook's own copy of a film's picture, which needs no network or cache. */
export const useSavedPicture = (film: FilmRef) =>
  useStoredPicture(useSavedFilm(film)?.posterCopy ?? null);
