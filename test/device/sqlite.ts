import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Database, type BindValues } from 'node-sqlite3-wasm';
import { beforeChange, DISK } from './disk';

// Stands in for expo-sqlite, with real SQLite on real files.

const FOLDER = join(DISK, 'SQLite');
const open = new Map<Database, string>();

export const databasePath = (name: string) => join(FOLDER, name);

/** expo-sqlite takes values as one array, one object or several arguments. */
const bind = (values: unknown[]) =>
  (values.length === 1 ? values[0] : values) as BindValues;

export async function openDatabaseAsync(name: string) {
  mkdirSync(FOLDER, { recursive: true });
  const database = new Database(databasePath(name));
  open.set(database, name);
  return {
    execAsync: async (sql: string) => {
      beforeChange();
      database.exec(sql);
    },
    runAsync: async (sql: string, ...values: unknown[]) => {
      beforeChange();
      const { changes, lastInsertRowid } = database.run(sql, bind(values));
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    getAllAsync: async (sql: string, ...values: unknown[]) =>
      database.all(sql, bind(values)),
    getFirstAsync: async (sql: string, ...values: unknown[]) =>
      database.get(sql, bind(values)),
    closeAsync: async () => close(database),
  };
}

export async function deleteDatabaseAsync(name: string) {
  if ([...open.values()].includes(name)) throw new Error(`${name} is open`);
  beforeChange();
  rmSync(databasePath(name));
}

function close(database: Database) {
  if (open.delete(database)) database.close();
}

/** What the end of the process does: an unfinished transaction is lost. */
export const closeDatabases = () => [...open.keys()].forEach(close);

/** Leaves the tables, since the app's connections outlive a test. */
export function emptyDatabases() {
  for (const database of open.keys()) {
    const tables = database.all(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    for (const { name } of tables) database.exec(`DELETE FROM "${name}"`);
  }
}
