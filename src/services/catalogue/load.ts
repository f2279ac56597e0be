import type { FilmRef, GenreRule, MovieDetail } from '@/types/film';
import { cacheWriter, readCache } from './cache/database';
import { selectDetail, storeDetail } from './cache/details';
import { DETAIL_LIFETIME_MS, isFresh } from './cache/lifetimes';
import {
  selectFitting,
  selectPage,
  storePage,
  type DatedPage,
  type PageRef,
} from './cache/lists';
import type { Catalogue, Locale, RequestOptions } from './types';

// The sample is already on the device, so nothing here lets it into the cache.

interface LoadOptions<T> {
  signal: AbortSignal;
  /** Handed the expired copy, if there is one, before the catalogue is asked. */
  onStale: (copy: T) => void;
}

/** Asks the catalogue whatever the cache holds, and stores the answer. */
export async function fetchPage(
  catalogue: Catalogue,
  ref: PageRef,
  signal?: AbortSignal,
): Promise<DatedPage> {
  const { list, page, ...locale } = ref;
  const write = cacheWriter();
  const answer = await catalogue.list(list, page, { ...locale, signal });
  const fetched = { ...answer, fetchedAt: new Date().toISOString() };
  if (catalogue.isSample) return fetched;

  // Read back, the rows also carry what their details filled in.
  const stored = await write(async sql => {
    await storePage(sql, ref, fetched);
    return selectPage(sql, ref);
  });
  return stored?.page ?? fetched;
}

/** The page as the device holds it, fresh or not. It never makes a request. */
export async function readPage(catalogue: Catalogue, ref: PageRef) {
  if (!catalogue.isSample) return readCache(sql => selectPage(sql, ref));
  return { page: await fetchPage(catalogue, ref), isFresh: true };
}

export async function loadPage(
  catalogue: Catalogue,
  ref: PageRef,
  { signal, onStale }: LoadOptions<DatedPage>,
) {
  const cached = await readPage(catalogue, ref);
  if (cached?.isFresh) return cached.page;
  if (cached) onStale(cached.page);
  return fetchPage(catalogue, ref, signal);
}

export async function loadDetail(
  catalogue: Catalogue,
  film: FilmRef,
  { onStale, ...options }: LoadOptions<MovieDetail> & RequestOptions,
) {
  if (catalogue.isSample) return catalogue.detail(film, options);

  const write = cacheWriter();
  const cached = await readCache(sql => selectDetail(sql, film, options));
  if (cached && isFresh(cached.fetchedAt, DETAIL_LIFETIME_MS)) return cached;
  if (cached) onStale(cached);

  const detail = await catalogue.detail(film, options);
  void write(sql => storeDetail(sql, detail, options));
  return detail;
}

/** Films already on the device that fit a rule. It never makes a request. */
export async function loadFitting(
  catalogue: Catalogue,
  rule: GenreRule,
  locale: Locale,
  limit: number,
) {
  const films = catalogue.isSample
    ? (await catalogue.list(rule, 1, locale)).films.slice(0, limit)
    : await readCache(sql => selectFitting(sql, rule, locale, limit));
  return films ?? [];
}
