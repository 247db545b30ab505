import { Directory, File, Paths } from 'expo-file-system';

import { fileStore } from '@/adapters/fileStore';

// These tests run on the in-memory file system that expo-file-system provides for Jest.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PATH = 'receipts/1/bill.jpg';

function writeCacheFile(path, content = 'photo') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

afterEach(() => fileStore.deletePath('receipts'));

test('importFile creates the directories and keeps the bytes', async () => {
  await fileStore.importFile(writeCacheFile('Camera/1.jpg', 'abc'), PATH);

  const { uri } = await fileStore.findFile(PATH);
  expect([...(await fileStore.readBytes(uri))]).toEqual([97, 98, 99]);
});

test('importFile leaves no copy in the cache', async () => {
  const temporaryUri = writeCacheFile('Camera/1.jpg');

  await fileStore.importFile(temporaryUri, PATH);

  expect(new File(temporaryUri).exists).toBe(false);
});

test('findFile resolves a path against the document directory', async () => {
  await fileStore.importFile(writeCacheFile('Camera/1.jpg'), PATH);

  expect(await fileStore.findFile(PATH)).toEqual({ uri: Paths.document.uri + PATH, size: 5 });
});

test('findFile is null for a missing file', async () => {
  expect(await fileStore.findFile(PATH)).toBeNull();
});

test('findFile is null for an empty file', async () => {
  await fileStore.importFile(writeCacheFile('Print/1.pdf', ''), PATH);

  expect(await fileStore.findFile(PATH)).toBeNull();
});

test.each([PATH, 'receipts/1'])('deletePath(%p) deletes the file', async (path) => {
  await fileStore.importFile(writeCacheFile('Camera/1.jpg'), PATH);

  await fileStore.deletePath(path);

  expect(await fileStore.findFile(PATH)).toBeNull();
});

test('deletePath accepts a missing path', async () => {
  await expect(fileStore.deletePath('receipts/2')).resolves.toBeUndefined();
});

test('listFiles descends into subdirectories', async () => {
  await fileStore.importFile(writeCacheFile('Camera/1.jpg'), PATH);

  expect(await fileStore.listFiles('receipts')).toEqual([PATH]);
});

test('listFiles accepts a missing directory', async () => {
  expect(await fileStore.listFiles('overflow')).toEqual([]);
});

test('a writer appends its chunks to a file with the given name', async () => {
  const writer = await fileStore.createTemporaryFile('a.tar');
  await writer.writeBytes(Uint8Array.of(1, 2));
  await writer.writeBytes(Uint8Array.of(3));

  const uri = writer.close();

  expect(uri).toMatch(/\/a\.tar$/);
  expect([...(await fileStore.readBytes(uri))]).toEqual([1, 2, 3]);
});

test('a reader ends with a short chunk and then an empty one', async () => {
  const reader = await fileStore.openFile(writeCacheFile('Camera/1.jpg', 'abc'));

  const chunks = [await reader.readBytes(2), await reader.readBytes(2), await reader.readBytes(2)];

  expect(chunks.map((bytes) => [...bytes])).toEqual([[97, 98], [99], []]);
});

test('deleteTemporaryFiles keeps the cache directories of other libraries', async () => {
  for (const name of [
    'Camera',
    'DocumentPicker',
    'ImagePicker',
    'ImageManipulator',
    'Print',
    'bugsnag',
  ]) {
    writeCacheFile(`${name}/1`);
  }

  await fileStore.deleteTemporaryFiles();

  expect(new Directory(Paths.cache).list().map(({ name }) => name)).toEqual(['bugsnag']);
});
