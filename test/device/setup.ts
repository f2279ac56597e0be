import { randomFillSync as mockRandomFill } from 'node:crypto';
import { rmSync } from 'node:fs';
import { DISK, mendDisk } from './disk';
import * as mockFileSystem from './fileSystem';
import * as mockNetwork from './network';
import * as mockSqlite from './sqlite';

jest.mock('expo-sqlite', () => mockSqlite);
jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-network', () => mockNetwork);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => ({ getRandomValues: mockRandomFill }));

beforeEach(() => {
  mendDisk();
  mockNetwork.setConnected(true);
  mockSqlite.emptyDatabases();
  mockFileSystem.emptyFolders();
});

afterAll(() => {
  mockSqlite.closeDatabases();
  rmSync(DISK, { recursive: true, force: true });
});
