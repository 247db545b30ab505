import { Directory, File, Paths } from 'expo-file-system';

import { fileStore } from '@/adapters/fileStore';

// These tests run on the in-memory file system that expo-file-system provides for Jest.
const PATH = 'receipts/1/bill.jpg';

function createCacheFile(path, content = 'photo') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

afterEach(() => fileStore.deletePath('receipts'));

test('importFile creates the directories and keeps the bytes', async () => {
  await fileStore.importFile(createCacheFile('Camera/1.jpg', 'abc'), PATH);

  expect([...(await fileStore.readBytes(PATH))]).toEqual([97, 98, 99]);
  expect(await fileStore.readBase64(PATH)).toBe('YWJj');
});

test('importFile leaves no copy in the cache', async () => {
  const temporaryUri = createCacheFile('Camera/1.jpg');

  await fileStore.importFile(temporaryUri, PATH);

  expect(new File(temporaryUri).exists).toBe(false);
});

test('findUri resolves a path against the document directory', async () => {
  await fileStore.importFile(createCacheFile('Camera/1.jpg'), PATH);

  expect(await fileStore.findUri(PATH)).toBe(Paths.document.uri + PATH);
});

test('findUri is null for a missing file', async () => {
  expect(await fileStore.findUri(PATH)).toBeNull();
});

test('findUri is null for an empty file', async () => {
  await fileStore.importFile(createCacheFile('Print/1.pdf', ''), PATH);

  expect(await fileStore.findUri(PATH)).toBeNull();
});

test.each([PATH, 'receipts/1'])('deletePath(%p) deletes the file', async (path) => {
  await fileStore.importFile(createCacheFile('Camera/1.jpg'), PATH);

  await fileStore.deletePath(path);

  expect(await fileStore.findUri(PATH)).toBeNull();
});

test('deletePath accepts a missing path', async () => {
  await expect(fileStore.deletePath('receipts/2')).resolves.toBeUndefined();
});

test('deleteTemporaryFiles keeps the cache directories of other libraries', async () => {
  for (const name of ['Camera', 'ImagePicker', 'ImageManipulator', 'Print', 'bugsnag']) {
    createCacheFile(`${name}/1`);
  }

  await fileStore.deleteTemporaryFiles();

  expect(new Directory(Paths.cache).list().map(({ name }) => name)).toEqual(['bugsnag']);
});
