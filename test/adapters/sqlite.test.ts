import { openDatabaseAsync } from 'expo-sqlite';

import { sqlSnapshots } from '@/adapters/sqlite';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('createSnapshot passes SQLite a path and not a URI', async () => {
  const sql = { runAsync: jest.fn() };

  const uri = await sqlSnapshots.createSnapshot(sql);

  expect(sql.runAsync).toHaveBeenCalledWith('VACUUM INTO ?', [new URL(uri).pathname]);
});

test('openSnapshot opens the file in its own directory', async () => {
  await sqlSnapshots.openSnapshot('file:///App%20Data/cache/staged');

  expect(openDatabaseAsync).toHaveBeenCalledWith('staged', {}, '/App Data/cache/');
});
