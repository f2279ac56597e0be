import { hashKey, skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { LIST_LIFETIME_MS } from '@/services/catalogue/cache/lifetimes';
import { PAGE_SIZE } from '@/services/catalogue/types';
import {
  countCharacters,
  cutToCharacters,
  foldCase,
  tidySpaces,
} from '@/utils/text';
import { CATALOGUE } from './catalogue/queryClient';
import { useLocale } from './catalogue/useLocale';
import { FILM_PAGES, useJoinedPages, usePaging } from './catalogue/usePaging';
import { useCatalogue } from './useCatalogue';

const DEBOUNCE_MS = 300;
export const MIN_QUERY_LENGTH = 2;
/** Longer than any title, and short enough for any address. */
const MAX_QUERY_LENGTH = 200;

/** The words to look for, or '' when there are too few. */
function toQuery(typed: string) {
  const query = cutToCharacters(tidySpaces(typed), MAX_QUERY_LENGTH);
  return countCharacters(query) < MIN_QUERY_LENGTH ? '' : query.normalize();
}

function useAfterPause(query: string) {
  const [settled, setSettled] = useState(query);
  if (!query && settled) setSettled('');
  useEffect(() => {
    const timer = setTimeout(setSettled, DEBOUNCE_MS, query);
    return () => clearTimeout(timer);
  }, [query]);
  return settled;
}

/** Films and series that match what is being typed, twenty at a time. */
export function useFilmSearch(typed: string) {
  const catalogue = useCatalogue();
  const locale = useLocale();
  const wanted = toQuery(typed);
  const query = useAfterPause(wanted);

  const queryKey = [CATALOGUE, 'search', locale, foldCase(query)];
  const search = useInfiniteQuery({
    ...FILM_PAGES,
    queryKey,
    queryFn: query
      ? ({ pageParam, signal }) =>
          catalogue.search(query, pageParam, { ...locale, signal })
      : skipToken,
    staleTime: LIST_LIFETIME_MS,
  });
  const found = useJoinedPages(search.data) ?? [];
  const paging = usePaging(search, {
    id: hashKey(queryKey),
    count: found.length,
    step: PAGE_SIZE,
  });
  const films = found.slice(0, paging.wanted);

  return {
    /** What `films` answer, which trails what is typed. */
    query,
    films,
    failure: paging.failure,
    isLoading: paging.isLoading || (wanted !== query && films.length === 0),
    isLoadingMore: paging.isLoadingMore,
    isTooShort: wanted === '' && typed.trim() !== '',
    loadMore: () => paging.loadAfter(films.length),
    retry: paging.retry,
  };
}
