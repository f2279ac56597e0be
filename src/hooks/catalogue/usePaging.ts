import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import type { FilmPage } from '@/services/catalogue/types';
import type { MovieSummary } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { useFailure } from './useFailure';

export const FILM_PAGES = {
  initialPageParam: 1,
  getNextPageParam: (last: FilmPage) => last.nextPage,
};

/** The same title can come on two pages. It keeps its first place, and its latest facts. */
export const withoutRepeats = (films: MovieSummary[]) => [
  ...new Map(films.map(film => [filmKey(film), film])).values(),
];

/** The same array for as long as the pages are the same, which `useSteadyOrder` relies on. */
export const useJoinedPages = (data?: InfiniteData<FilmPage>) =>
  useMemo(
    () => data && withoutRepeats(data.pages.flatMap(page => page.films)),
    [data],
  );

interface Paging {
  /** Names the list, so that another one starts from its beginning. */
  id: string;
  /** How many titles are on hand. */
  count: number;
  /** How many more each ask must bring. */
  step: number;
}

/** Reads on past pages that come out short, which filters and repeats can make empty. */
export function usePaging(
  query: UseInfiniteQueryResult<unknown>,
  { id, count, step }: Paging,
) {
  const { data, hasNextPage, isFetching, fetchNextPage } = query;
  const failure = useFailure(query);
  const [lastAsk, setAsk] = useState({ id, wanted: step, failuresBefore: 0 });
  const ask = lastAsk.id === id ? lastAsk : { wanted: step, failuresBefore: 0 };

  const gaveUp =
    query.isFetchNextPageError && query.errorUpdateCount > ask.failuresBefore;
  const isShort = count < ask.wanted && hasNextPage && !gaveUp;

  useEffect(() => {
    if (isShort && !isFetching) void fetchNextPage({ cancelRefetch: false });
  }, [isShort, isFetching, fetchNextPage, data]);

  const want = (wanted: number) =>
    setAsk({ id, wanted, failuresBefore: query.errorUpdateCount });

  return {
    wanted: ask.wanted,
    failure,
    isLoading: count === 0 && (isFetching || isShort),
    isLoadingMore: count > 0 && (query.isFetchingNextPage || isShort),
    isComplete: data !== undefined && !hasNextPage,
    /** Asks for `step` more than the `shown` ones. Asking twice is asking once. */
    loadAfter(shown: number) {
      if (shown >= ask.wanted) want(shown + step);
    },
    rewind: () => want(step),
    retry: () =>
      void (count < ask.wanted && gaveUp ? fetchNextPage() : query.refetch()),
  };
}
