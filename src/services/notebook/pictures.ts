import type { Sql } from '@/services/device/database';
import { deleteFile, listFiles, writeFile } from '@/services/device/files';
import { newId } from '@/utils/newId';
import { notebook } from './database';

interface Pictures {
  /** Writes a new file and gives its name. A stored file is never rewritten. */
  store(bytes: Uint8Array): Promise<string>;
  /** Marks files to go, unless a record still uses them: duplicates share theirs. */
  release(...names: (string | null)[]): void;
}

/**
 * Changes records and their pictures as one. New files are written before the
 * commit and old ones deleted after it, so a failure at any step leaves the
 * old notebook or the new, and at worst a stray file for the next sweep.
 */
export async function changeWithPictures<T>(
  work: (sql: Sql, pictures: Pictures) => Promise<T>,
) {
  const touched: string[] = [];
  const pictures: Pictures = {
    async store(bytes) {
      const name = newId();
      touched.push(name);
      await writeFile(name, bytes);
      return name;
    },
    release: (...names) => touched.push(...names.filter(name => name !== null)),
  };
  try {
    return await notebook.write(sql => work(sql, pictures));
  } finally {
    await notebook
      .read(sql => deleteUnused(sql, touched))
      .catch(() => undefined);
  }
}

/** Takes its turn on the database, so it never meets a save that is half done. */
export const sweepStrayPictures = () =>
  notebook.read(async sql => deleteUnused(sql, await listFiles()));

async function deleteUnused(sql: Sql, names: string[]) {
  if (names.length === 0) return;
  const unused = await sql.getAllAsync<{ value: string }>(
    'SELECT value FROM json_each(?) EXCEPT SELECT name FROM picturesInUse',
    JSON.stringify(names),
  );
  for (const { value } of unused) await deleteFile(value);
}
