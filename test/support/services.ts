import { listDispatches } from '@/database/dispatchRepository';
import { listFavourites, saveFavourite } from '@/database/favouriteRepository';
import { listReceipts } from '@/database/receiptListRepository';
import { findReceipt } from '@/database/receiptRepository';
import { listRevisions } from '@/database/revisionRepository';
import { getSettings } from '@/database/settingsRepository';
import { getUploadSummary } from '@/database/uploadRepository';
import { addPhoto } from '@/services/bill/addPages';
import { listCheckedPages, waitForPages } from '@/services/bill/pages';
import { buildFavourite } from '@/services/favourites/favourites';
import { createDraft, saveEntry } from '@/services/receipts/drafts';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt } from '@/services/receipts/signing';
import { sendThroughDialog } from '@/services/sending/systemDialogs';
import { queueUploads } from '@/services/sending/uploads';
import { startServices } from '@/services/startServices';

import { buildEntry, SIGNATURE } from './builders';
import { buildPhoto, createFakeAdapters } from './fakeAdapters';
import { readJpegLabel } from './sampleFiles';
import { openSqlite } from './sqlite';

export async function createServices() {
  return startServices(await createFakeAdapters());
}

/** Starts again from the committed database and the stored files. */
export async function restartServices(services) {
  const sql = await openSqlite(services.sql.exportFile());
  return startServices({ ...services, sql, openSqlConnection: async () => sql });
}

/** The draft lacks only its photo, unless `overrides` remove more. */
export async function addDraft(services, overrides?) {
  const receiptId = await createDraft(services);
  await saveEntry(services, receiptId, buildEntry(overrides));
  return receiptId;
}

export async function addPreparedPhoto(services, receiptId, label?) {
  await addPhoto(services, receiptId, buildPhoto(services.fileStore, label));
  await waitForPages(services);
}

export async function addCompleteReceipt(services, overrides?) {
  const receiptId = await addDraft(services, overrides);
  await addPreparedPhoto(services, receiptId);
  return receiptId;
}

export async function addSignedReceipt(services, overrides?) {
  const receiptId = await addCompleteReceipt(services, overrides);
  await signReceipt(services, receiptId, SIGNATURE);
  return receiptId;
}

/** Adds a signed receipt and returns it to draft. */
export async function addCorrection(services, overrides?) {
  const receiptId = await addSignedReceipt(services, overrides);
  await revertReceiptToDraft(services, receiptId);
  return receiptId;
}

/** Edits a signed receipt and signs it again. */
export async function correctReceipt(services, receiptId, changes = {}) {
  await revertReceiptToDraft(services, receiptId);
  await saveEntry(services, receiptId, { ...(await readReceipt(services, receiptId)), ...changes });
  await signReceipt(services, receiptId, SIGNATURE);
}

/** Sends the latest revision of each receipt. */
export async function sendReceipts(services, channel, ...receiptIds) {
  const revisions = await Promise.all(receiptIds.map((id) => readLatestRevision(services, id)));
  return channel === 'dropbox'
    ? queueUploads(services, revisions)
    : sendThroughDialog(services, channel, revisions);
}

/** Makes the file picker return a file with `content`. */
export function offerFile({ filePicker, fileStore }, content, name = 'Rechnung.pdf') {
  filePicker.pickFile.mockImplementation(async () => ({
    uri: fileStore.addTemporaryFile(content, name),
    name,
  }));
}

export function addFavourite(
  { database, system },
  kind,
  label,
  { detail = '', useCount = 0 } = {},
) {
  const favourite = { ...buildFavourite(system, { kind, label, detail }), useCount };
  return database.write((sql) => saveFavourite(sql, favourite));
}

export function readSettings({ database }) {
  return database.read(getSettings);
}

export function readRevisions({ database }, receiptId) {
  return database.read((sql) => listRevisions(sql, [receiptId]));
}

export async function readLatestRevision(services, receiptId) {
  return (await readRevisions(services, receiptId))[0];
}

export async function readPageLabels(services, receiptId) {
  const pages = await listCheckedPages(services, receiptId);
  return pages.map(({ path }) => readJpegLabel(services.fileStore.files.get(path)));
}

export function readUploadSummary({ database }) {
  return database.read(getUploadSummary);
}

export function readReceipt({ database }, receiptId) {
  return database.read((sql) => findReceipt(sql, receiptId));
}

export async function readReceipts(
  { database },
  { query = '', status = null, cursor = null } = {},
) {
  return (await database.read((sql) => listReceipts(sql, { query, status }, cursor))).items;
}

export function readDispatches({ database }, receiptId) {
  return database.read((sql) => listDispatches(sql, [receiptId]));
}

export function readFavourites({ database }, kind, query = '') {
  return database.read((sql) => listFavourites(sql, kind, query, 0));
}
