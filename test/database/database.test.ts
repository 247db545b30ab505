import { NewerFormatError, openDatabase } from '@/database/database';
import { MIGRATIONS } from '@/database/migrations/migrations';
import { getSettings, updateSettings } from '@/database/settingsRepository';

import { createFakeFileStore } from '../support/fakeFileStore';
import { openSqlite } from '../support/sqlite';

let connection;
let database;

function openWithScripts(...scripts) {
  const migrations = scripts.map((script) => (sql) => sql.execAsync(script));
  return openDatabase(connection, createFakeFileStore(), [...MIGRATIONS, ...migrations]);
}

beforeEach(async () => {
  connection = await openSqlite();
  database = await openWithScripts();
});

function writeAndFail() {
  return database.write(async (sql) => {
    await updateSettings(sql, { hostName: 'Uncommitted' });
    throw new Error('injected fault');
  });
}

test('a failing write does not roll back a write that overlaps it', async () => {
  await Promise.allSettled([
    writeAndFail(),
    database.write((sql) => updateSettings(sql, { hostCompany: 'Committed' })),
  ]);
  expect(await database.read(getSettings)).toMatchObject({
    hostName: '',
    hostCompany: 'Committed',
  });
});

test('a read does not see an uncommitted write', async () => {
  const [, read] = await Promise.allSettled([writeAndFail(), database.read(getSettings)]);
  expect(read.value.hostName).toBe('');
});

test('listeners are notified of commits only', async () => {
  const listener = jest.fn();
  database.subscribeToChanges(listener);
  await Promise.allSettled([writeAndFail(), database.write((sql) => updateSettings(sql, {}))]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a full disk rejects the write and keeps the stored value', async () => {
  await database.write((sql) => updateSettings(sql, { hostName: 'Jonas Weber' }));
  await connection.execAsync('PRAGMA max_page_count = 1');
  const write = database.write((sql) => updateSettings(sql, { hostName: 'x'.repeat(50_000) }));
  await expect(write).rejects.toThrow('disk is full');
  expect((await database.read(getSettings)).hostName).toBe('Jonas Weber');
});

test('a pending migration is applied once', async () => {
  const script = "UPDATE settings SET hostName = hostName || 'x'";

  await openWithScripts(script);
  await openWithScripts(script);
  expect((await database.read(getSettings)).hostName).toBe('x');
});

test('a failed migration leaves the file unchanged', async () => {
  const originalBytes = connection.exportFile();
  const scripts = ['DROP TABLE favourites', 'DELETE FROM settings; INVALID SQL'];
  await expect(openWithScripts(...scripts)).rejects.toThrow('syntax error');
  expect(Buffer.compare(connection.exportFile(), originalBytes)).toBe(0);
});

test('a database from a newer version is refused and left unchanged', async () => {
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const originalBytes = connection.exportFile();
  await expect(openWithScripts()).rejects.toThrow(NewerFormatError);
  expect(Buffer.compare(connection.exportFile(), originalBytes)).toBe(0);
});
