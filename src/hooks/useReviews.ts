import { useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { sourceOf } from '@/services/catalogue/sourceOf';
import type { MovieDetail, ReviewPage } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { CATALOGUE } from './catalogue/queryClient';
import { useFailure } from './catalogue/useFailure';
import { useLocale } from './catalogue/useLocale';
import { useCatalogue } from './useCatalogue';

/** The reviews that came with a detail, and further pages as they are asked for. */
export function useReviews(detail: MovieDetail) {
  const source = sourceOf(detail, useCatalogue());
  const locale = useLocale();

  const later = useInfiniteQuery({
    queryKey: [CATALOGUE, 'reviews', filmKey(detail), detail.moreReviews],
    enabled: false,
    initialPageParam: detail.moreReviews,
    getNextPageParam: (last: ReviewPage) => last.moreReviews,
    queryFn: ({ pageParam: cursor, signal }) =>
      cursor
        ? source.reviews(detail, cursor, { ...locale, signal })
        : { reviews: [], moreReviews: null },
  });
  const pages = [detail, ...(later.data?.pages ?? [])];

  return {
    reviews: uniqBy(
      pages.flatMap(page => page.reviews),
      'id',
    ),
    hasMore: Boolean(pages.at(-1)?.moreReviews),
    isLoadingMore: later.isFetching,
    failure: useFailure(later),
    loadMore: () => void later.fetchNextPage({ cancelRefetch: false }),
  };
}
