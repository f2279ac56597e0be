import { posterSchema } from '@/poster/schema';
import type { Design, Poster } from '@/poster/types';
import type { Sql } from '@/services/device/database';
import { NotebookError } from './failures';

type PosterRow = Omit<Poster, keyof Design | 'hasOriginal'> & {
  hasOriginal: number;
  design: string;
};

export const findPosterRow = (sql: Sql, id: string) =>
  sql.getFirstAsync<PosterRow>('SELECT * FROM posters WHERE id = ?', id);

export async function getPosterRow(sql: Sql, id: string) {
  const row = await findPosterRow(sql, id);
  if (row) return row;
  throw new NotebookError('This poster is no longer in your notebook.');
}

export function toPoster({
  design,
  hasOriginal,
  ...columns
}: PosterRow): Poster {
  try {
    return posterSchema.parse({
      ...JSON.parse(design),
      ...columns,
      hasOriginal: hasOriginal === 1,
    });
  } catch {
    throw new NotebookError(
      'This poster is damaged and cannot be opened. It has been left as it is.',
    );
  }
}

/** Checks the poster first, so that whatever is stored can be opened again. */
export async function putPoster(sql: Sql, unchecked: Poster): Promise<Poster> {
  const poster = posterSchema.parse(unchecked);
  const { picture, crop, filter, layers } = poster;
  await sql.runAsync(
    `INSERT INTO posters (id, mediaType, tmdbId, name, baseImagePath,
       hasOriginal, thumbnailUri, createdAt, updatedAt, design)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
     ON CONFLICT (id) DO UPDATE SET baseImagePath = ?5, hasOriginal = ?6,
       thumbnailUri = ?7, updatedAt = ?9, design = ?10`,
    poster.id,
    poster.mediaType,
    poster.tmdbId,
    poster.name,
    poster.baseImagePath,
    Number(poster.hasOriginal),
    poster.thumbnailUri,
    poster.createdAt,
    poster.updatedAt,
    JSON.stringify({ picture, crop, filter, layers }),
  );
  return poster;
}
