import { listDispatches } from '@/database/dispatchRepository';
import { listFavourites, saveFavourite } from '@/database/favouriteRepository';
import { findReceipt, listReceipts } from '@/database/receiptRepository';
import { updateSettings } from '@/database/settingsRepository';
import { attachPhoto } from '@/services/bill/photos';
import { buildFavourite } from '@/services/favourites/favourites';
import { createDraft, saveEntry } from '@/services/receipts/drafts';
import { signReceipt } from '@/services/receipts/signing';
import { startServices } from '@/services/startServices';

import { buildEntry, PHOTO, SIGNATURE } from './builders';
import { createFakeAdapters } from './fakeAdapters';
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

export async function addCompleteReceipt(services, overrides?) {
  const receiptId = await addDraft(services, overrides);
  await attachPhoto(services, receiptId, PHOTO);
  return receiptId;
}

export async function addSignedReceipt(services, overrides?) {
  const receiptId = await addCompleteReceipt(services, overrides);
  await signReceipt(services, receiptId, SIGNATURE);
  return receiptId;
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

export function changeSettings({ database }, changes) {
  return database.write((sql) => updateSettings(sql, changes));
}

export function readReceipt({ database }, receiptId) {
  return database.read((sql) => findReceipt(sql, receiptId));
}

export function readReceipts({ database }, { query = '', status = null, cursor = null } = {}) {
  return database.read((sql) => listReceipts(sql, { query, status }, cursor));
}

export function readDispatches({ database }, receiptId) {
  return database.read((sql) => listDispatches(sql, receiptId));
}

export function readFavourites({ database }, kind, query = '') {
  return database.read((sql) => listFavourites(sql, kind, query, 0));
}
