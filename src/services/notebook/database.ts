import { openDatabase } from '@/services/device/database';

/** Append only: notebooks on people's phones have already run these. */
const MIGRATIONS = [
  `CREATE TABLE savedFilms (
     position   INTEGER PRIMARY KEY,
     mediaType  TEXT NOT NULL,
     tmdbId     INTEGER NOT NULL,
     title      TEXT NOT NULL,
     posterPath TEXT,
     posterCopy TEXT,
     note       TEXT NOT NULL,
     savedAt    TEXT NOT NULL,
     UNIQUE (mediaType, tmdbId)
   ) STRICT;

   CREATE TABLE posters (
     position      INTEGER PRIMARY KEY,
     id            TEXT NOT NULL UNIQUE,
     mediaType     TEXT NOT NULL,
     tmdbId        INTEGER NOT NULL,
     name          TEXT NOT NULL,
     baseImagePath TEXT,
     hasOriginal   INTEGER NOT NULL,
     thumbnailUri  TEXT NOT NULL,
     createdAt     TEXT NOT NULL,
     updatedAt     TEXT NOT NULL,
     design        TEXT NOT NULL
   ) STRICT;

   CREATE VIEW picturesInUse (name) AS
     SELECT posterCopy FROM savedFilms
     UNION ALL SELECT baseImagePath FROM posters
     UNION ALL SELECT thumbnailUri FROM posters`,
];

export const notebook = openDatabase('notebook.db', MIGRATIONS);
