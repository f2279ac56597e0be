import { openDatabase, type Sql } from '@/services/device/database';
import type { Locale } from '../types';
import { oldestKept } from './lifetimes';

// A film's `oldest_at` dates the oldest fact in its row: a list patches a row, and a detail replaces it.
const MIGRATIONS = [
  `CREATE TABLE films (
     locale TEXT NOT NULL,
     key TEXT NOT NULL,
     summary TEXT NOT NULL,
     detail TEXT,
     oldest_at TEXT NOT NULL,
     PRIMARY KEY (locale, key)
   );
   CREATE INDEX films_by_age ON films (oldest_at);
   CREATE TABLE lists (
     locale TEXT NOT NULL,
     name TEXT NOT NULL,
     page INTEGER NOT NULL,
     items TEXT NOT NULL,
     next_page INTEGER,
     fetched_at TEXT NOT NULL,
     PRIMARY KEY (locale, name, page)
   );`,
];

const database = openDatabase('catalogue.db', MIGRATIONS);
let timesCleared = 0;

export const localeKey = ({ language, region }: Locale) =>
  `${language}/${region}`;

// A cache that fails, on a full disk for one, is only a cache that misses.
const miss = () => undefined;

export const readCache = <T>(work: (sql: Sql) => Promise<T>) =>
  database.read(work).catch(miss);

/** Lets SQLite start on its own thread while the settings are read. */
export const openCatalogueCache = () => void readCache(async () => undefined);

/** Take one before a request: it writes nothing if the cache is cleared meanwhile. */
export function cacheWriter() {
  const clearedBefore = timesCleared;
  return async <T>(work: (sql: Sql) => Promise<T>) =>
    timesCleared === clearedBefore
      ? database.write(work).catch(miss)
      : undefined;
}

export function clearCatalogueCache() {
  timesCleared += 1;
  return database.erase();
}

export const purgeCatalogueCache = () =>
  cacheWriter()(async sql => {
    await sql.runAsync('DELETE FROM films WHERE oldest_at < ?', oldestKept());
    await sql.runAsync('DELETE FROM lists WHERE fetched_at < ?', oldestKept());
  });
