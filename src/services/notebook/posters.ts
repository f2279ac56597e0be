import type { Design, Poster } from '@/poster/types';
import type { Sql } from '@/services/device/database';
import type { FilmRef } from '@/types/film';
import { newId } from '@/utils/newId';
import { notebook } from './database';
import { changeWithPictures } from './pictures';
import { uniquePosterName } from './posterName';
import { findPosterRow, getPosterRow, putPoster, toPoster } from './posterRows';

/** Saving the same `id` again edits that poster, which then keeps its name. */
export type PosterDraft = Design & FilmRef & Pick<Poster, 'id' | 'name'>;

export interface PosterPictures {
  thumbnail: Uint8Array;
  /** The draft's picture. It is stored only if the poster has no copy as good. */
  base?: { bytes: Uint8Array; isOriginal: boolean };
}

export type PosterEntry = Pick<Poster, 'id' | 'name' | 'thumbnailUri'>;

/** Newest first. It reads no design, so a damaged one hides nothing. */
export const listPosters = (offset: number, limit: number) =>
  notebook.read(sql =>
    sql.getAllAsync<PosterEntry>(
      'SELECT id, name, thumbnailUri FROM posters ORDER BY position DESC LIMIT ? OFFSET ?',
      limit,
      offset,
    ),
  );

export const loadPoster = (id: string) =>
  notebook.read(async sql => toPoster(await getPosterRow(sql, id)));

export const savePoster = (
  draft: PosterDraft,
  { thumbnail, base }: PosterPictures,
) =>
  changeWithPictures(async (sql, pictures) => {
    const row = await findPosterRow(sql, draft.id);
    const before = row && toPoster(row);
    const now = new Date().toISOString();

    const kept = before?.picture?.path === draft.picture?.path ? before : null;
    let { baseImagePath = null, hasOriginal = false } = kept ?? {};
    const isBetter = !baseImagePath || (base?.isOriginal && !hasOriginal);
    if (draft.picture && base && isBetter) {
      baseImagePath = await pictures.store(base.bytes);
      hasOriginal = base.isOriginal;
    }

    if (before) pictures.release(before.baseImagePath, before.thumbnailUri);
    return putPoster(sql, {
      ...draft,
      name: before?.name ?? (await freeName(sql, draft.name, draft.id)),
      baseImagePath,
      hasOriginal,
      thumbnailUri: await pictures.store(thumbnail),
      createdAt: before?.createdAt ?? now,
      updatedAt: now,
    });
  });

/** Swaps the copy that `saved` had for the original, unless the poster has moved on or gone. */
export const keepOriginal = (saved: Poster, bytes: Uint8Array) =>
  changeWithPictures(async (sql, pictures) => {
    const row = await findPosterRow(sql, saved.id);
    const poster = row && toPoster(row);
    if (
      poster?.baseImagePath !== saved.baseImagePath ||
      poster.picture?.path !== saved.picture?.path
    )
      return;
    pictures.release(poster.baseImagePath);
    const baseImagePath = await pictures.store(bytes);
    await putPoster(sql, { ...poster, baseImagePath, hasOriginal: true });
  });

/** Gives the name that the poster ends up with. */
export const renamePoster = (id: string, wanted: string) =>
  notebook.write(async sql => {
    await getPosterRow(sql, id);
    const name = await freeName(sql, wanted, id);
    await sql.runAsync(
      'UPDATE posters SET name = ?, updatedAt = ? WHERE id = ?',
      name,
      new Date().toISOString(),
      id,
    );
    return name;
  });

export const duplicatePoster = (id: string) =>
  notebook.write(async sql => {
    const poster = toPoster(await getPosterRow(sql, id));
    const copyId = newId();
    const now = new Date().toISOString();
    return putPoster(sql, {
      ...poster,
      id: copyId,
      name: await freeName(sql, poster.name, copyId),
      createdAt: now,
      updatedAt: now,
    });
  });

export const deletePoster = (id: string) =>
  changeWithPictures(async (sql, pictures) => {
    const row = await findPosterRow(sql, id);
    if (!row) return;
    pictures.release(row.baseImagePath, row.thumbnailUri);
    await sql.runAsync('DELETE FROM posters WHERE id = ?', id);
  });

async function freeName(sql: Sql, wanted: string, id: string) {
  const others = await sql.getAllAsync<{ name: string }>(
    'SELECT name FROM posters WHERE id != ?',
    id,
  );
  return uniquePosterName(
    wanted,
    others.map(other => other.name),
  );
}
