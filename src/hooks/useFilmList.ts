import {
  hashKey,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { PAGE_SIZE } from '@/services/catalogue/types';
import type { FilmList } from '@/types/film';
import { listQuery, refreshList } from './catalogue/listQuery';
import { OFFLINE, useIsOnline } from './catalogue/useFailure';
import { useLocale } from './catalogue/useLocale';
import { useJoinedPages, usePaging } from './catalogue/usePaging';
import { useSteadyOrder } from './catalogue/useSteadyOrder';
import { useCachedFilms } from './useCachedFilms';
import { useCatalogue } from './useCatalogue';

/** An endless list: cached titles first, then the catalogue's. */
export function useFilmList(list: FilmList) {
  const client = useQueryClient();
  const catalogue = useCatalogue();
  const locale = useLocale();
  const isOffline = !useIsOnline() && !catalogue.isSample;

  const options = listQuery(catalogue, list, locale);
  const id = hashKey(options.queryKey);
  const query = useInfiniteQuery(options);
  const loaded = useJoinedPages(query.data);
  const fitting = useCachedFilms(
    typeof list === 'object' && !loaded ? list : undefined,
    PAGE_SIZE,
  );
  const { films, hold, release } = useSteadyOrder(loaded ?? fitting, id);
  const paging = usePaging(query, { id, count: films.length, step: 1 });

  const refreshing = useMutation({
    // Another list starts with no refresh under way, and none that failed.
    mutationKey: options.queryKey,
    mutationFn: () => refreshList(client, catalogue, list, locale),
    onMutate: paging.rewind,
    onSuccess: release,
  });
  const refresh = () => refreshing.mutate();

  return {
    films,
    failure: isOffline && films.length > 0 ? OFFLINE : paging.failure,
    isLoading: paging.isLoading,
    isRefreshing: refreshing.isPending,
    isComplete: paging.isComplete,
    loadMore: () => paging.loadAfter(films.length),
    refresh,
    retry: refreshing.isError && query.isRefetchError ? refresh : paging.retry,
    /** Call when the reader starts to scroll: from then on, no background refresh moves a title. */
    holdOrder: hold,
  };
}
