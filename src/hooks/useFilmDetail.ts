import { useQuery } from '@tanstack/react-query';
import { DETAIL_LIFETIME_MS } from '@/services/catalogue/cache/lifetimes';
import { loadDetail } from '@/services/catalogue/load';
import { sourceOf } from '@/services/catalogue/sourceOf';
import type { FilmRef, MovieDetail } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { shareTagline } from './catalogue/listQuery';
import { CATALOGUE, lifeLeft } from './catalogue/queryClient';
import { useFailure } from './catalogue/useFailure';
import { useLocale } from './catalogue/useLocale';
import { useCatalogue } from './useCatalogue';

export function useFilmDetail(film: FilmRef) {
  const source = sourceOf(film, useCatalogue());
  const locale = useLocale();

  const query = useQuery<MovieDetail>({
    queryKey: [CATALOGUE, 'detail', locale, filmKey(film)],
    staleTime: ({ state }) =>
      lifeLeft(state.data?.fetchedAt, DETAIL_LIFETIME_MS, state.dataUpdatedAt),
    queryFn: async ({ signal, client, queryKey }) => {
      const detail = await loadDetail(source, film, {
        ...locale,
        signal,
        onStale: copy => client.setQueryData(queryKey, copy),
      });
      shareTagline(client, detail, locale);
      return detail;
    },
  });

  return {
    detail: query.data,
    failure: useFailure(query),
    retry: () => void query.refetch(),
  };
}
