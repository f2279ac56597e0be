import type { Sql } from '@/services/device/database';
import type { FilmList, GenreRule } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import type { FilmPage, Locale } from '../types';
import { localeKey } from './database';
import { isFresh, LIST_LIFETIME_MS, oldestKept } from './lifetimes';
import { packSummary, unpackSummary } from './records';

export interface DatedPage extends FilmPage {
  fetchedAt: string;
}

export interface PageRef extends Locale {
  list: FilmList;
  page: number;
}

export const listName = (list: FilmList) =>
  typeof list === 'string'
    ? list
    : `genres ${list.genreIds.join()} without ${list.excludedGenreIds.join()}`;

interface PageRow {
  summaries: string;
  size: number;
  nextPage: number | null;
  fetchedAt: string;
  firstFetchedAt: string;
}

// One statement, since on a relaunch each is a round trip before the first card.
const SELECT_PAGE = `
  SELECT
    (SELECT json_group_array(summary) FROM (
       SELECT films.summary FROM json_each(lists.items) AS item
       CROSS JOIN films ON films.locale = lists.locale AND films.key = item.value
       WHERE films.oldest_at >= $oldest ORDER BY item.key)) AS summaries,
    json_array_length(items) AS size,
    next_page AS nextPage,
    fetched_at AS fetchedAt,
    (SELECT fetched_at FROM lists
     WHERE locale = $locale AND name = $name AND page = 1) AS firstFetchedAt
  FROM lists
  WHERE locale = $locale AND name = $name AND page = $page AND fetched_at >= $oldest`;

export async function selectPage(sql: Sql, ref: PageRef) {
  const row = await sql.getFirstAsync<PageRow>(SELECT_PAGE, {
    $locale: localeKey(ref),
    $name: listName(ref.list),
    $page: ref.page,
    $oldest: oldestKept(),
  });
  if (!row) return undefined;

  const { size, nextPage, fetchedAt, firstFetchedAt } = row;
  const films = (JSON.parse(row.summaries) as string[]).map(unpackSummary);
  const page: DatedPage = { films, nextPage, fetchedAt };
  return {
    page,
    isFresh:
      isFresh(fetchedAt, LIST_LIFETIME_MS) &&
      films.length === size &&
      // Titles move between pages, so one older than the first would skip some.
      fetchedAt >= firstFetchedAt,
  };
}

export async function storePage(sql: Sql, ref: PageRef, page: DatedPage) {
  const $locale = localeKey(ref);
  const summaries = Object.fromEntries(
    page.films.map(film => [filmKey(film), packSummary(film)]),
  );
  const $summaries = JSON.stringify(summaries);
  // What is too old to keep, or damaged, must not live on under the patch below.
  await sql.runAsync(
    `DELETE FROM films
     WHERE locale = $locale AND key IN (SELECT key FROM json_each($summaries))
       AND (+oldest_at < $oldest OR NOT json_valid(summary))`,
    { $locale, $summaries, $oldest: oldestKept() },
  );
  await sql.runAsync(
    `INSERT INTO films (locale, key, summary, oldest_at)
     SELECT $locale, key, value, $now FROM json_each($summaries) WHERE true
     ON CONFLICT DO UPDATE SET summary = json_patch(summary, excluded.summary)`,
    { $locale, $summaries, $now: page.fetchedAt },
  );
  await sql.runAsync('REPLACE INTO lists VALUES (?, ?, ?, ?, ?, ?)', [
    $locale,
    listName(ref.list),
    ref.page,
    JSON.stringify(Object.keys(summaries)),
    page.nextPage,
    page.fetchedAt,
  ]);
}

const hasGenreIn = (ids: string) => `EXISTS (
  SELECT 1 FROM json_each(summary, '$.genreIds')
  WHERE value IN (SELECT value FROM json_each(${ids})))`;

/** Films in the order first seen. The `+` keeps SQLite on that order, so it stops at the limit. */
export async function selectFitting(
  sql: Sql,
  rule: GenreRule,
  locale: Locale,
  limit: number,
) {
  const rows = await sql.getAllAsync<{ summary: string }>(
    `SELECT summary FROM films
     WHERE +locale = $locale AND +oldest_at >= $oldest AND key LIKE 'movie:%'
       AND ${hasGenreIn('$wanted')} AND NOT ${hasGenreIn('$excluded')}
     ORDER BY rowid LIMIT $limit`,
    {
      $locale: localeKey(locale),
      $oldest: oldestKept(),
      $wanted: JSON.stringify(rule.genreIds),
      $excluded: JSON.stringify(rule.excludedGenreIds),
      $limit: limit,
    },
  );
  return rows.map(row => unpackSummary(row.summary));
}
