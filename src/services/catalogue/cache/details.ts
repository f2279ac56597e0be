import type { Sql } from '@/services/device/database';
import type { FilmRef, MovieDetail } from '@/types/film';
import { filmKey } from '@/utils/filmKey';
import type { Locale } from '../types';
import { localeKey } from './database';
import { oldestKept } from './lifetimes';
import { packExtras, packSummary, unpackDetail } from './records';

export async function selectDetail(sql: Sql, film: FilmRef, locale: Locale) {
  const row = await sql.getFirstAsync<{ summary: string; detail: string }>(
    `SELECT summary, detail FROM films
     WHERE locale = ? AND key = ? AND detail NOT NULL AND oldest_at >= ?`,
    [localeKey(locale), filmKey(film), oldestKept()],
  );
  return row ? unpackDetail(row.summary, row.detail) : undefined;
}

export const storeDetail = (sql: Sql, detail: MovieDetail, locale: Locale) =>
  sql.runAsync(
    `INSERT INTO films VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET
       summary = excluded.summary, detail = excluded.detail, oldest_at = excluded.oldest_at`,
    [
      localeKey(locale),
      filmKey(detail),
      JSON.stringify(packSummary(detail)),
      JSON.stringify(packExtras(detail)),
      detail.fetchedAt,
    ],
  );
