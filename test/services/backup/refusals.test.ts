import { packTar, unpackTar } from 'modern-tar';

import { createArchive, restoreArchive } from '../../support/backups';
import { readStorage } from '../../support/faults';
import { buildPdf } from '../../support/sampleFiles';
import { addSignedReceipt, createServices } from '../../support/services';

let source;
let target;

beforeEach(async () => {
  [source, target] = [await createServices(), await createServices()];
  await addSignedReceipt(source);
  await addSignedReceipt(target, { placeName: 'Kaito' });
});

async function expectRefusal(archive, failure) {
  const expectedState = await readStorage(target);

  await expect(restoreArchive(target, archive)).rejects.toMatchObject({ failure });

  expect(await readStorage(target)).toEqual(expectedState);
  expect(target.fileStore.temporaryFiles.size).toBe(0);
}

async function repackArchive(changeMembers) {
  return packTar(changeMembers(await unpackTar(new Uint8Array(await createArchive(source)))));
}

test.each([0.01, 0.5, 0.99])(
  'an archive truncated to %p of its length is damaged',
  async (fraction) => {
    const archive = await createArchive(source);

    await expectRefusal(archive.subarray(0, archive.length * fraction), 'damaged');
  },
);

test.each([
  ['a picture', '<camera'],
  ['the database', 'Trattoria da Lucia'],
  ['a header', 'tischbeleg.db'],
  ['the manifest', '"tischbeleg.db":'],
])('an archive with one changed byte in %s is damaged', async (_description, marker) => {
  const archive = await createArchive(source);
  archive[archive.indexOf(marker) + 2] ^= 1;

  await expectRefusal(archive, 'damaged');
});

test.each([1, 2, 4])('an archive without its member at index %d is damaged', async (index) => {
  await expectRefusal(await repackArchive((members) => members.toSpliced(index, 1)), 'damaged');
});

test.each([
  ['a PDF', () => buildPdf()],
  ['an empty file', () => ''],
  ['another tar file', () => packTar([{ header: { name: 'a.txt', size: 1 }, body: 'a' }])],
])('%s is no backup', async (_description, buildContent) => {
  await expectRefusal(await buildContent(), 'notBackup');
});

test.each([
  'receipts/a/../../SQLite/tischbeleg.db',
  '/receipts/a/b.pdf',
  'SQLite/a/b',
  'receipts/a',
])('the member path "%s" is unsafe', async (name) => {
  const member = { header: { name, size: 1 }, body: 'a' };

  await expectRefusal(
    await repackArchive((members) => members.toSpliced(1, 0, member)),
    'unsafePath',
  );
});

test('an archive of a newer format asks for an update', async () => {
  const archive = await createArchive(source);
  archive.write('"formatVersion":9', archive.indexOf('"formatVersion"'));

  await expectRefusal(archive, 'newerFormat');
});

test.each([
  "UPDATE billPages SET path = 'SQLite/tischbeleg.db'",
  "UPDATE receipts SET guests = '{'",
  "UPDATE receipts SET guests = '[1]'",
  "UPDATE receipts SET mealDate = 'invalid'",
])('an archive whose database was changed with "%s" is damaged', async (statement) => {
  await source.sql.execAsync(statement);

  await expectRefusal(await createArchive(source), 'damaged');
});

test('a restore without enough free space says so', async () => {
  target.fileStore.freeBytes = 1_000;

  await expectRefusal(await createArchive(source), 'noSpace');
});
