import { XML } from 'expo/config-plugins';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { getDatabaseBytes } from '@/database/recordedFileRepository';
import { createBackup } from '@/services/backup/createBackup';
import { limitCloudBackup } from '@/services/files/limitCloudBackup';
import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt } from '@/services/receipts/signing';
import { createServiceLoader } from '@/services/startServices';
import { toCalendarDate } from '@/utils/calendarDate';
import { parseReceiptId } from '@/utils/receiptPaths';

import { buildBackupOptions } from '../../support/backups';
import { SIGNATURE } from '../../support/builders';
import { addDraft, addPreparedPhoto, createServices, sendReceipts } from '../../support/services';

const QUOTA_BYTES = 25_000_000;

let services;

async function createAndroidServices() {
  services = await createServices();
  services.system.cloudBackupQuotaBytes = QUOTA_BYTES;
}

/** The photo and the PDF each take half of `byteCount`. */
async function addReceipt(dayIndex, byteCount) {
  const receiptId = await addDraft(services, {
    mealDate: toCalendarDate(new Date(2024, 0, 1 + dayIndex)),
  });
  await addPreparedPhoto(services, receiptId, 'x'.repeat(byteCount / 2));
  await signReceipt(services, receiptId, SIGNATURE);
  return receiptId;
}

/** Applies the app's rules for Android 12 and later to the stored files. */
async function listIncludedFiles() {
  const rules = await XML.readXMLAsync({ path: 'plugins/res/xml/data_extraction_rules.xml' });
  const exclusions = rules['data-extraction-rules']['cloud-backup'][0].exclude.map(({ $ }) => $);
  return [...services.fileStore.files].filter(
    ([path]) =>
      !exclusions.some((rule) => rule.domain === 'file' && path.startsWith(`${rule.path}/`)),
  );
}

async function listIncludedIds() {
  return uniq((await listIncludedFiles()).map(([path]) => parseReceiptId(path))).sort();
}

describe('with 5 old unsent and 200 sent receipts of 0.5 MB', () => {
  const receiptIds = [];

  beforeAll(async () => {
    await createAndroidServices();
    for (let dayIndex = 0; dayIndex < 205; dayIndex++)
      receiptIds.push(await addReceipt(dayIndex, 500_000));
    await sendReceipts(services, 'email', ...receiptIds.slice(5));
    await limitCloudBackup(services);
  }, 120_000);

  test('the included files and the database use most of the quota, and no more', async () => {
    const includedBytes =
      sumBy(await listIncludedFiles(), ([, content]) => content.length) +
      (await services.database.read(getDatabaseBytes));

    expect(includedBytes).toBeGreaterThan(0.9 * QUOTA_BYTES);
    expect(includedBytes).toBeLessThan(QUOTA_BYTES);
  });

  test('the unsent and the newest sent receipts are included', async () => {
    const includedIds = await listIncludedIds();

    expect(includedIds).toEqual([
      ...receiptIds.slice(0, 5),
      ...receiptIds.slice(5 - includedIds.length),
    ]);
  });

  test('a backup archive omits no file', async () => {
    expect((await createBackup(services, buildBackupOptions())).omittedFileCount).toBe(0);
  });

  test('each can be sent, corrected and deleted', async () => {
    for (const receiptId of receiptIds) {
      expect((await sendReceipts(services, 'email', receiptId)).status).toBe('done');
      await revertReceiptToDraft(services, receiptId);
      expect(await signReceipt(services, receiptId, SIGNATURE)).toBe('signed');
      await deleteReceipt(services, receiptId);
    }

    expect(services.fileStore.files.size).toBe(0);
  }, 120_000);
});

describe('with room for one of two sent receipts', () => {
  let oldId;
  let newId;

  beforeEach(async () => {
    await createAndroidServices();
    services.system.cloudBackupQuotaBytes = 2_000_000;
    [oldId, newId] = [await addReceipt(0, 500_000), await addReceipt(1, 500_000)];
    await sendReceipts(services, 'email', oldId, newId);
  });

  test('a correction of the excluded one takes its place', async () => {
    await limitCloudBackup(services);
    await revertReceiptToDraft(services, oldId);

    await limitCloudBackup(services);

    expect(await listIncludedIds()).toEqual([oldId]);
  });

  test('a move that fails halfway loses no file and is finished by the next run', async () => {
    const { importFile } = services.fileStore;
    jest
      .spyOn(services.fileStore, 'importFile')
      .mockImplementationOnce(importFile)
      .mockRejectedValueOnce(new Error('injected fault'));
    await expect(limitCloudBackup(services)).rejects.toThrow('injected fault');

    await limitCloudBackup(services);

    expect(await listIncludedIds()).toEqual([newId]);
    expect(services.fileStore.files.size).toBe(4);
  });

  test('going to the background applies the limit', async () => {
    const { receiptMutex } = await createServiceLoader(services)();

    services.system.enterBackground();
    await receiptMutex.waitForUnlock();

    expect(await listIncludedIds()).toEqual([newId]);
  });

  test('a system without a quota moves nothing', async () => {
    services.system.cloudBackupQuotaBytes = null;

    await limitCloudBackup(services);

    expect(await listIncludedIds()).toEqual([oldId, newId]);
  });
});
