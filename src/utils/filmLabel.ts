import type { MovieSummary } from '@/types/film';

export const formatRating = (rating: number) => rating.toFixed(1);

/** A film card's accessible name. */
export const filmLabel = ({ title, year, rating }: MovieSummary) =>
  [title, year, rating > 0 && `rated ${formatRating(rating)}`]
    .filter(Boolean)
    .join(', ');
