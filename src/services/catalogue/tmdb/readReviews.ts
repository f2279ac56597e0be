import type { FilmRef, ReviewCursor, ReviewPage } from '@/types/film';
import type { ReviewsAnswer } from './answers';
import { ENGLISH, isEnglish } from './language';
import { pageAfter } from './readList';

function cursorAfter({ language, page }: ReviewCursor, totalPages: number) {
  const next = pageAfter(page, totalPages);
  if (next) return { language, page: next };
  return isEnglish(language) ? null : { language: ENGLISH, page: 1 };
}

export const readReviews = (
  answer: ReviewsAnswer,
  { tmdbId }: FilmRef,
  cursor: ReviewCursor,
): ReviewPage => ({
  reviews: answer.results.map(review => ({
    id: review.id,
    tmdbId,
    author: review.author_details.username || review.author,
    rating: review.author_details.rating || null,
    content: review.content,
    createdAt: review.created_at,
  })),
  moreReviews: cursorAfter(cursor, answer.total_pages),
});
