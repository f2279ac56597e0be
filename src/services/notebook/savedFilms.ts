import { pictureUri } from '@/services/catalogue/pictures';
import type { Sql } from '@/services/device/database';
import { pictureBytes } from '@/services/device/pictureBytes';
import type { FilmRef, MovieSummary } from '@/types/film';
import { countCharacters } from '@/utils/text';
import { notebook } from './database';
import { NotebookError } from './failures';
import { changeWithPictures } from './pictures';

export const MAX_NOTE_LENGTH = 280;

/** Sharp enough for half of a phone's width. */
const COPY_WIDTH = 500;

export interface SavedFilm extends FilmRef {
  title: string;
  posterPath: string | null;
  /** The notebook's own copy of that picture, by its name in the pictures folder. */
  posterCopy: string | null;
  note: string;
  savedAt: string;
}

type Film = FilmRef & Pick<MovieSummary, 'title' | 'posterPath'>;

/** All that Detail can show of a saved film before the catalogue answers. */
export const toSummary = ({
  mediaType,
  tmdbId,
  title,
  posterPath,
}: SavedFilm): MovieSummary => ({
  mediaType,
  tmdbId,
  title,
  posterPath,
  year: null,
  backdropPath: null,
  rating: 0,
  genreIds: [],
  overview: '',
  tagline: '',
});

const SELECT =
  'SELECT mediaType, tmdbId, title, posterPath, posterCopy, note, savedAt FROM savedFilms';
const THIS_FILM = 'WHERE mediaType = ? AND tmdbId = ?';

const keyOf = (film: FilmRef) => [film.mediaType, film.tmdbId];
const find = (sql: Sql, film: FilmRef) =>
  sql.getFirstAsync<SavedFilm>(`${SELECT} ${THIS_FILM}`, keyOf(film));

export const findSavedFilm = (film: FilmRef) =>
  notebook.read(sql => find(sql, film));

/** Newest first. */
export const listSavedFilms = (offset: number, limit: number) =>
  notebook.read(sql =>
    sql.getAllAsync<SavedFilm>(
      `${SELECT} ORDER BY position DESC LIMIT ? OFFSET ?`,
      limit,
      offset,
    ),
  );

/** A film that is already saved keeps its note and its place. */
export const saveFilm = (film: Film) =>
  notebook.write(async sql => {
    await sql.runAsync(
      `INSERT INTO savedFilms (mediaType, tmdbId, title, posterPath, note, savedAt)
       VALUES (?, ?, ?, ?, '', ?) ON CONFLICT DO NOTHING`,
      [...keyOf(film), film.title, film.posterPath, new Date().toISOString()],
    );
  });

export const removeSavedFilm = (film: FilmRef) =>
  changeWithPictures(async (sql, pictures) => {
    pictures.release((await find(sql, film))?.posterCopy ?? null);
    await sql.runAsync(`DELETE FROM savedFilms ${THIS_FILM}`, keyOf(film));
  });

export const writeNote = (film: FilmRef, text: string) =>
  notebook.write(async sql => {
    const note = text.trim();
    if (countCharacters(note) > MAX_NOTE_LENGTH) {
      throw new NotebookError(
        `A note holds ${MAX_NOTE_LENGTH} characters at most.`,
      );
    }
    const { changes } = await sql.runAsync(
      `UPDATE savedFilms SET note = ? ${THIS_FILM}`,
      [note, ...keyOf(film)],
    );
    if (changes === 0) {
      throw new NotebookError('This film is no longer in your notebook.');
    }
  });

/** Copies the pictures that saved films still lack. One that fails waits for the next call. */
export async function copyMissingPictures() {
  const films = await notebook.read(sql =>
    sql.getAllAsync<FilmRef & { posterPath: string }>(
      `${SELECT} WHERE posterCopy IS NULL AND posterPath IS NOT NULL ORDER BY position DESC`,
    ),
  );
  for (const film of films) await copyPicture(film).catch(() => undefined);
}

async function copyPicture(film: FilmRef & { posterPath: string }) {
  const bytes = await pictureBytes(
    pictureUri(film.posterPath, 'poster', COPY_WIDTH),
  );
  await changeWithPictures(async (sql, pictures) => {
    const saved = await find(sql, film);
    if (!saved || saved.posterCopy) return;
    await sql.runAsync(`UPDATE savedFilms SET posterCopy = ? ${THIS_FILM}`, [
      await pictures.store(bytes),
      ...keyOf(film),
    ]);
  });
}
