import { randomFillSync as mockRandomFill } from 'node:crypto';
import { rmSync } from 'node:fs';
import { DISK, mendDisk } from './disk';
import * as mockFileSystem from './fileSystem';
import * as mockSqlite from './sqlite';

jest.mock('expo-sqlite', () => mockSqlite);
jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-crypto', () => ({ getRandomValues: mockRandomFill }));

beforeEach(() => {
  mendDisk();
  mockSqlite.emptyDatabases();
  mockFileSystem.emptyFolders();
});

afterAll(() => {
  mockSqlite.closeDatabases();
  rmSync(DISK, { recursive: true, force: true });
});
