import {
  infiniteQueryOptions,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { LIST_LIFETIME_MS } from '@/services/catalogue/cache/lifetimes';
import { listName, type DatedPage } from '@/services/catalogue/cache/lists';
import { fetchPage, loadPage, readPage } from '@/services/catalogue/load';
import type { Catalogue, Locale } from '@/services/catalogue/types';
import type { FilmList, MovieSummary } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import { CATALOGUE, lifeLeft } from './queryClient';
import { FILM_PAGES } from './usePaging';

type Pages = InfiniteData<DatedPage, number>;

export const listQuery = (
  catalogue: Catalogue,
  list: FilmList,
  locale: Locale,
) =>
  infiniteQueryOptions<DatedPage, Error, Pages, unknown[], number>({
    ...FILM_PAGES,
    queryKey: [CATALOGUE, 'list', locale, listName(list)],
    staleTime: ({ state }) =>
      lifeLeft(
        state.data?.pages[0]?.fetchedAt,
        LIST_LIFETIME_MS,
        state.dataUpdatedAt,
      ),
    queryFn: ({ pageParam: page, signal, client, queryKey }) =>
      loadPage(
        catalogue,
        { ...locale, list, page },
        {
          signal,
          onStale: copy =>
            client.setQueryData<Pages>(queryKey, shown =>
              shown?.pageParams.includes(page)
                ? undefined
                : {
                    pages: [...(shown?.pages ?? []), copy],
                    pageParams: [...(shown?.pageParams ?? []), page],
                  },
            ),
        },
      ),
  });

/** Starts a list from what the device holds, so that its first render already has films. */
export async function seedList(
  client: QueryClient,
  catalogue: Catalogue,
  list: FilmList,
  locale: Locale,
) {
  const { queryKey } = listQuery(catalogue, list, locale);
  const cached = await readPage(catalogue, { ...locale, list, page: 1 });
  if (!cached) return;
  client.setQueryData(queryKey, { pages: [cached.page], pageParams: [1] });
  if (!cached.isFresh) await client.invalidateQueries({ queryKey });
}

/** Starts the list again from a new first page. If that fails, what was loaded stays. */
export async function refreshList(
  client: QueryClient,
  catalogue: Catalogue,
  list: FilmList,
  locale: Locale,
) {
  const query = listQuery(catalogue, list, locale);
  await client.cancelQueries(query);
  await client.infiniteQuery({
    ...query,
    pages: 1,
    staleTime: 0,
    queryFn: ({ pageParam: page, signal }) =>
      fetchPage(catalogue, { ...locale, list, page }, signal),
  });
}

/** Lists carry no taglines, so the cards already loaded take theirs from a new detail. */
export function shareTagline(
  client: QueryClient,
  detail: MovieSummary,
  locale: Locale,
) {
  const lacksIt = (film: MovieSummary) =>
    filmKey(film) === filmKey(detail) && film.tagline !== detail.tagline;
  const withIt = (page: DatedPage) => ({
    ...page,
    films: page.films.map(film =>
      lacksIt(film) ? { ...film, tagline: detail.tagline } : film,
    ),
  });

  const queryKey = [CATALOGUE, 'list', locale];
  for (const query of client.getQueryCache().findAll({ queryKey })) {
    const data = client.getQueryData<Pages>(query.queryKey);
    if (!data?.pages.some(page => page.films.some(lacksIt))) continue;
    // setQueryData would also pass a failed list off as refreshed.
    query.setState({ data: { ...data, pages: data.pages.map(withIt) } });
  }
}
