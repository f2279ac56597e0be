import { readFileSync } from 'node:fs';
import { closeDatabases, databasePath } from '@test/device/sqlite';
import { NewerDatabaseError, openDatabase, type Database } from './database';

const FIRST = 'CREATE TABLE words (word TEXT)';
const SECOND = "ALTER TABLE words ADD COLUMN language TEXT DEFAULT 'en'";

let name: string;
let count = 0;
beforeEach(() => {
  name = `test-${(count += 1)}.db`;
});
afterEach(closeDatabases);

const add = (database: Database, word: string) =>
  database.write(sql =>
    sql.runAsync('INSERT INTO words (word) VALUES (?)', word),
  );
const rows = (database: Database) =>
  database.read(sql => sql.getAllAsync('SELECT * FROM words'));

function reopen(...migrations: string[]) {
  closeDatabases();
  return openDatabase(name, migrations);
}

it('runs only the migrations that a file lacks, and keeps its rows', async () => {
  await add(reopen(FIRST), 'reel');
  expect(await rows(reopen(FIRST, SECOND))).toEqual([
    { word: 'reel', language: 'en' },
  ]);
});

it('leaves the old format whole when a migration fails', async () => {
  await add(reopen(FIRST), 'reel');
  await expect(rows(reopen(FIRST, SECOND, 'NONSENSE'))).rejects.toThrow();
  expect(await rows(reopen(FIRST))).toEqual([{ word: 'reel' }]);
});

it('leaves a file from a newer version untouched', async () => {
  await add(reopen(FIRST, SECOND), 'reel');
  const before = readFileSync(databasePath(name));
  await expect(add(reopen(FIRST), 'take')).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(databasePath(name))).toEqual(before);
});

it('keeps a failed write from harming the one beside it', async () => {
  const database = reopen(FIRST);
  const failing = database.write(async sql => {
    await sql.runAsync("INSERT INTO words VALUES ('lost')");
    throw new Error('Cut');
  });
  const working = add(database, 'kept');
  await expect(failing).rejects.toThrow('Cut');
  await working;
  expect(await rows(database)).toEqual([{ word: 'kept' }]);
});

it('names a full disk as the cause, and works again afterwards', async () => {
  const database = reopen(FIRST);
  await database.read(sql => sql.execAsync('PRAGMA max_page_count = 2'));
  await expect(add(database, 'x'.repeat(9000))).rejects.toThrow('disk is full');
  await add(database, 'small');
  expect(await rows(database)).toEqual([{ word: 'small' }]);
});

it('erases a file, even a newer or a missing one, and starts again', async () => {
  await reopen(FIRST).erase();
  await add(reopen(FIRST, SECOND), 'secret');
  const database = reopen(FIRST);
  await database.erase();
  expect(await rows(database)).toEqual([]);
  expect(readFileSync(databasePath(name)).includes('secret')).toBe(false);
});
