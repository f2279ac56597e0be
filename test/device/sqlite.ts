import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Database, type BindValues } from 'node-sqlite3-wasm';
import { beforeChange, DISK } from './disk';

// Stands in for expo-sqlite, with real SQLite on real files.

const FOLDER = join(DISK, 'SQLite');
const open = new Set<{ name: string; database: Database }>();

export const databasePath = (name: string) => join(FOLDER, name);

/** expo-sqlite takes values as one array, one object or several arguments. */
const bind = (values: unknown[]) =>
  (values.length === 1 ? values[0] : values) as BindValues;

function openFile(name: string) {
  mkdirSync(FOLDER, { recursive: true });
  return new Database(databasePath(name));
}

export async function openDatabaseAsync(name: string) {
  const file = { name, database: openFile(name) };
  open.add(file);
  return {
    execAsync: async (sql: string) => {
      beforeChange();
      // No test cuts the power, and waiting for the disk is most of the time taken.
      if (sql.startsWith('BEGIN'))
        file.database.exec('PRAGMA synchronous = OFF');
      file.database.exec(sql);
    },
    runAsync: async (sql: string, ...values: unknown[]) => {
      beforeChange();
      const { changes, lastInsertRowid } = file.database.run(sql, bind(values));
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    getAllAsync: async (sql: string, ...values: unknown[]) =>
      file.database.all(sql, bind(values)),
    getFirstAsync: async (sql: string, ...values: unknown[]) =>
      file.database.get(sql, bind(values)),
    closeAsync: async () => {
      if (open.delete(file)) file.database.close();
    },
  };
}

export async function deleteDatabaseAsync(name: string) {
  if ([...open].some(file => file.name === name))
    throw new Error(`${name} is open`);
  beforeChange();
  rmSync(databasePath(name));
}

export function closeDatabases() {
  for (const { database } of open) database.close();
  open.clear();
}

/** What a relaunch does to the files: only what was committed is left. */
export function reopenDatabases() {
  for (const file of open) {
    file.database.close();
    file.database = openFile(file.name);
  }
}

/** Leaves the tables, since the app's connections outlive a test. */
export function emptyDatabases() {
  for (const { database } of open) {
    const tables = database.all(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    for (const { name } of tables) database.exec(`DELETE FROM "${name}"`);
  }
}
