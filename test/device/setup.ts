import { rmSync } from 'node:fs';
import { DISK, mendDisk } from './disk';
import * as mockSqlite from './sqlite';

jest.mock('expo-sqlite', () => mockSqlite);

beforeEach(() => {
  mendDisk();
  mockSqlite.emptyDatabases();
});

afterAll(() => {
  mockSqlite.closeDatabases();
  rmSync(DISK, { recursive: true, force: true });
});
