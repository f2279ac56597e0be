import type { FilmRef } from '@/types/film';

export const filmKey = ({ mediaType, tmdbId }: FilmRef) =>
  `${mediaType}:${tmdbId}`;
