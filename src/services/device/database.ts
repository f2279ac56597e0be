import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { createQueue } from '@/utils/createQueue';

export type Sql = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'
>;

/** `work` must not wait on another `read` or `write` of the same database: they take turns. */
export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** One transaction: all of `work` is kept, or none. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Deletes the file, whatever is in it. The next use starts an empty one. */
  erase(): Promise<void>;
}

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

// In a browser, two first calls at once each start SQLite, and both then fail.
const oneFileAtATime = createQueue();

/** Opens on first use. Migration N is `migrations[N - 1]`: append, never edit. */
export function openDatabase(
  name: string,
  migrations: readonly string[],
): Database {
  const inTurn = createQueue();
  let connection: SQLiteDatabase | undefined;

  const read: Database['read'] = work =>
    inTurn(async () => work((connection ??= await connect(name, migrations))));

  return {
    read,
    write: work => read(sql => inTransaction(sql, work)),
    erase: () =>
      inTurn(async () => {
        // A phone refuses to delete a file that is missing, or open.
        const closing = connection ?? (await openFile(name));
        connection = undefined;
        await closing.closeAsync();
        await deleteDatabaseAsync(name);
      }),
  };
}

const openFile = (name: string) =>
  oneFileAtATime(() => openDatabaseAsync(name));

async function connect(name: string, migrations: readonly string[]) {
  const connection = await openFile(name);
  try {
    await connection.execAsync(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
    await migrate(connection, migrations);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

async function migrate(sql: Sql, migrations: readonly string[]) {
  const row = await sql.getFirstAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(`The database has format ${version}.`);
  }
  if (version === migrations.length) return;
  await inTransaction(sql, async () => {
    for (const step of migrations.slice(version)) await sql.execAsync(step);
    await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** expo-sqlite's own version hides a full disk behind the failed rollback that follows it. */
async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>) {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
