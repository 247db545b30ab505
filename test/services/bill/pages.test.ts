import times from 'lodash/times';

import { listCheckedPages, movePage, removePage, undoPageRemoval } from '@/services/bill/pages';
import { editPicture } from '@/services/bill/preparePages';
import { finishEditing } from '@/services/receipts/drafts';
import { signReceipt } from '@/services/receipts/signing';
import { NO_EDIT, rotateEdit } from '@/utils/pictureEdit';

import { SIGNATURE } from '../../support/builders';
import { addDraft, addPreparedPhoto, createServices, readPageLabels } from '../../support/services';

let services;
let receiptId;
let pages;

beforeEach(async () => {
  services = await createServices();
  receiptId = await addDraft(services);
  for (const label of ['a', 'b', 'c']) await addPreparedPhoto(services, receiptId, label);
  pages = await listCheckedPages(services, receiptId);
});

async function readOrder() {
  return (await readPageLabels(services, receiptId)).map(([letter]) => letter).join('');
}

test.each([
  [1, -1, 'bac'],
  [1, 1, 'acb'],
  [0, -1, 'abc'],
])('moving the page at index %d by %d gives the order %s', async (index, offset, expectedOrder) => {
  await movePage(services, pages[index], offset);

  expect(await readOrder()).toBe(expectedOrder);
});

test('Undo restores a removed page at its position, also after another was added', async () => {
  await removePage(services, pages[2]);
  await addPreparedPhoto(services, receiptId, 'd');

  await undoPageRemoval(services, pages[2]);

  expect(await readOrder()).toBe('abcd');
});

test('Undo is refused once the bill has ten other pages', async () => {
  await removePage(services, pages[0]);
  for (let count = 0; count < 8; count++) await addPreparedPhoto(services, receiptId);

  expect(await undoPageRemoval(services, pages[0])).toBe('tooManyPages');
});

test("leaving the editor deletes a removed page's file", async () => {
  await removePage(services, pages[0]);

  await finishEditing(services, receiptId, null);

  expect([...services.fileStore.files.keys()]).toEqual([pages[1].path, pages[2].path]);
});

test('two rotations at once both apply', async () => {
  await Promise.all(times(2, () => editPicture(services, pages[0].id, rotateEdit(NO_EDIT))));

  expect((await readPageLabels(services, receiptId))[0]).toBe('a 0° 90° 90°');
});

test('a page of a signed receipt cannot be changed', async () => {
  await signReceipt(services, receiptId, SIGNATURE);

  await expect(editPicture(services, pages[0].id, rotateEdit(NO_EDIT))).rejects.toThrow(
    'got "signed"',
  );
  expect((await readPageLabels(services, receiptId))[0]).toBe('a 0°');
});
