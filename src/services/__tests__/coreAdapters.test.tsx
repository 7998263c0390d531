import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform, Share } from 'react-native';

import { parseAppConfig } from '../config';
import { nativeContentSharer } from '../native/contentSharer';
import { secureAuthStorage } from '../native/secureAuthStorage';
import { createNetInfoMonitor } from '../shared/netInfoMonitor';
import { openSqliteDatabase } from '../shared/sqliteDatabase';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///print/1.pdf' })) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/private/tmp/1.png' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    create: jest.fn(),
    write: jest.fn(),
    move: jest.fn(),
  })),
}));

beforeEach(jest.clearAllMocks);
afterEach(() => jest.useRealTimers());

test("Firebase's keys are encoded for SecureStore and stay readable under a locked screen", async () => {
  const key = 'firebase:authUser:api_key:[DEFAULT]';
  await secureAuthStorage.setItem(key, 'session');
  await secureAuthStorage.getItem(key);
  const [encodedKey, value, options] = SecureStore.setItemAsync.mock.calls[0];
  expect([encodedKey, value, options]).toEqual([
    expect.stringMatching(/^[\w.-]+$/),
    'session',
    { keychainAccessible: 1 },
  ]);
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith(encodedKey, options);
});

test('NetInfo runs no reachability check, and an unknown state counts as connected', () => {
  const listener = jest.fn();
  createNetInfoMonitor().observeConnection(listener);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  for (const isConnected of [null, false, true]) NetInfo.addEventListener.mock.calls[0][0]({ isConnected });
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('SQLite uses its own connection in WAL mode, and a query waits for an open transaction', async () => {
  const statements = [];
  const recordStatement = async (sql) => statements.push(sql);
  openDatabaseAsync.mockResolvedValue({
    execAsync: recordStatement,
    runAsync: recordStatement,
    getAllAsync: recordStatement,
    withTransactionAsync: (operation) =>
      recordStatement('BEGIN')
        .then(operation)
        .then(() => recordStatement('COMMIT')),
  });
  const database = await openSqliteDatabase();
  await Promise.all([database.runStatements([{ sql: 'A' }, { sql: 'B' }]), database.selectRows('SELECT')]);
  expect(openDatabaseAsync).toHaveBeenCalledWith('homestretch.db', { useNewConnection: true });
  expect(statements).toEqual([
    expect.stringContaining('journal_mode = WAL'),
    'BEGIN',
    'A',
    'B',
    'COMMIT',
    'SELECT',
  ]);
});

test('text, files, PDFs and pictures reach the share sheet under their own names', async () => {
  const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await nativeContentSharer.shareText('Join U17');
  await nativeContentSharer.shareTextFile({ fileName: 'results.csv', mimeType: 'text/csv', content: 'a,b' });
  await nativeContentSharer.sharePdf({ fileName: 'results.pdf', html: '<p>' });
  await nativeContentSharer.shareViewImage({ current: null }, 'card.png');

  expect(shareText).toHaveBeenCalledWith({ message: 'Join U17' });
  expect(File.mock.results[0].value.write).toHaveBeenCalledWith('a,b');
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842 });
  expect(File).toHaveBeenCalledWith('file:///private/tmp/1.png');
  expect(shareAsync.mock.calls).toEqual([
    ['file:///cache/results.csv', { mimeType: 'text/csv' }],
    ['file:///cache/results.pdf', { mimeType: 'application/pdf' }],
    ['file:///cache/card.png', { mimeType: 'image/png' }],
  ]);
});

test('on iOS the share sheet waits until the menu that opened it has closed', async () => {
  jest.useFakeTimers();
  void nativeContentSharer.shareTextFile({ fileName: 'run.gpx', mimeType: 'text/xml', content: '<gpx/>' });
  await jest.advanceTimersByTimeAsync(100);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.runAllTimersAsync();
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a missing or malformed setting is reported by its variable name', () => {
  expect(() =>
    parseAppConfig({ EXPO_PUBLIC_FIREBASE_API_KEY: '', EXPO_PUBLIC_LINK_ORIGIN: 'example.com' }),
  ).toThrow(/EXPO_PUBLIC_FIREBASE_API_KEY is required.*EXPO_PUBLIC_LINK_ORIGIN must be an http or https URL/);
});
