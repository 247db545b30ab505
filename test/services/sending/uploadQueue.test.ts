import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt } from '@/services/receipts/signing';
import { linkDropbox } from '@/services/sending/dropboxAccount';
import { retryUploads } from '@/services/sending/uploads';
import { changeSettings } from '@/services/settings';

import { SIGNATURE } from '../../support/builders';
import { createDeferred } from '../../support/deferred';
import {
  addSignedReceipt,
  createServices,
  readDispatches,
  readLatestRevision,
  readReceipt,
  restartServices,
  sendReceipts,
} from '../../support/services';

const HOUR_MS = 3_600_000;
const SERVER_FAILURE = { outcome: 'transientFailure', error: 'server' };
const SUCCESS = { outcome: 'done', remotePath: '/Belege/a (2).pdf' };

let services;
let receiptId;
let uploadFile;
let stopProcessing;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createServices();
  ({ uploadFile } = services.dropbox);
  receiptId = await addSignedReceipt(services);
  await linkDropbox(services);
  stopProcessing = services.uploadQueue.startProcessing();
});

afterEach(() => stopProcessing());

async function queueUpload(id = receiptId) {
  await sendReceipts(services, 'dropbox', id);
  await jest.advanceTimersByTimeAsync(0);
}

/** Resolves to a function that ends the upload with the given result. */
async function startSlowUpload() {
  const upload = createDeferred();
  uploadFile.mockReturnValueOnce(upload.promise);
  await queueUpload();
  return (result) => {
    upload.resolve(result);
    return jest.advanceTimersByTimeAsync(0);
  };
}

async function restartApp() {
  stopProcessing();
  services = await restartServices(services);
  stopProcessing = services.uploadQueue.startProcessing();
}

async function readDispatch() {
  return (await readDispatches(services, receiptId))[0];
}

function recordFailingAttempts(result = SERVER_FAILURE) {
  const startMs = Date.now();
  const elapsedSeconds = [];
  uploadFile.mockImplementation(async () => {
    elapsedSeconds.push((Date.now() - startMs) / 1000);
    return result;
  });
  return elapsedSeconds;
}

describe('upload', () => {
  test('sends the stored bytes to the configured folder', async () => {
    await changeSettings(services, { dropboxFolder: 'Geschäftsessen/2027' });
    await queueUpload();
    const { pdfUri } = await readLatestRevision(services, receiptId);
    expect(uploadFile).toHaveBeenCalledWith(
      '/Geschäftsessen/2027/Bewirtung_2025-03-07_trattoria-da-lucia.pdf',
      new Uint8Array(services.fileStore.files.get(pdfUri)),
      expect.any(AbortSignal),
    );
  });

  test('stores the path that Dropbox returned', async () => {
    uploadFile.mockResolvedValue(SUCCESS);
    await queueUpload();
    expect(await readDispatch()).toMatchObject({ status: 'done', remotePath: SUCCESS.remotePath });
  });

  test('starts only after the previous one has ended', async () => {
    const finishUpload = await startSlowUpload();
    await queueUpload(await addSignedReceipt(services));
    expect(uploadFile).toHaveBeenCalledTimes(1);
    await finishUpload(SUCCESS);
    expect(uploadFile).toHaveBeenCalledTimes(2);
  });

  test('runs in the order of queueing', async () => {
    services.networkMonitor.setConnected(false);
    for (const placeName of ['b', 'a', 'c'])
      await queueUpload(await addSignedReceipt(services, { placeName }));

    services.networkMonitor.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(uploadFile.mock.calls.map(([path]) => path.slice(-5))).toEqual([
      'b.pdf',
      'a.pdf',
      'c.pdf',
    ]);
  });

  test('of several receipts is queued in one commit', async () => {
    const otherId = await addSignedReceipt(services);
    const listener = jest.fn();
    services.networkMonitor.setConnected(false);
    services.database.subscribeToChanges(listener);

    await sendReceipts(services, 'dropbox', receiptId, otherId);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('of a PDF that was truncated in the queue fails without a request', async () => {
    services.fileStore.truncateFile((await readLatestRevision(services, receiptId)).pdfUri);

    await queueUpload();

    expect(await readDispatch()).toMatchObject({ status: 'failed', error: 'fileDamaged' });
    expect(uploadFile).not.toHaveBeenCalled();
  });

  test('fails at once on a refusal', async () => {
    uploadFile.mockResolvedValue({ outcome: 'permanentFailure', error: 'insufficientSpace' });
    await queueUpload();
    expect(await readDispatch()).toMatchObject({ status: 'failed', error: 'insufficientSpace' });
  });

  test('stays pending after a refused token until the account is linked again', async () => {
    uploadFile.mockResolvedValueOnce({ outcome: 'unauthorized' });
    await queueUpload();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(await readDispatch()).toMatchObject({ status: 'pending', attemptCount: 0 });

    await linkDropbox(services);
    await jest.advanceTimersByTimeAsync(0);
    expect((await readDispatch()).status).toBe('done');
  });
});

describe('backoff', () => {
  test('retries after 5 s, 30 s and 2 min, then fails', async () => {
    const elapsedSeconds = recordFailingAttempts();
    await queueUpload();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(elapsedSeconds).toEqual([0, 5, 35, 155]);
    expect(await readDispatches(services, receiptId)).toMatchObject([
      { status: 'failed', error: 'server' },
    ]);
  });

  test('waits for the longer of Retry-After and its own delay', async () => {
    const elapsedSeconds = recordFailingAttempts({ ...SERVER_FAILURE, retryAfterMs: 20_000 });
    await queueUpload();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(elapsedSeconds).toEqual([0, 20, 50, 170]);
  });

  test('continues after a restart', async () => {
    const elapsedSeconds = recordFailingAttempts();
    await queueUpload();
    await jest.advanceTimersByTimeAsync(10_000);
    await restartApp();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(elapsedSeconds).toEqual([0, 5, 35, 155]);
  });

  test('starts over on "Retry"', async () => {
    recordFailingAttempts();
    await queueUpload();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    await retryUploads(services);
    expect(await readDispatches(services, receiptId)).toMatchObject([
      { status: 'pending', attemptCount: 1 },
    ]);
  });

  test('is skipped by "Retry now"', async () => {
    uploadFile.mockResolvedValueOnce(SERVER_FAILURE);
    await queueUpload();
    await retryUploads(services);
    expect((await readDispatch()).status).toBe('done');
  });

  test('still takes 5 s after the clock was set back a day', async () => {
    uploadFile.mockResolvedValueOnce(SERVER_FAILURE);
    await queueUpload();

    jest.setSystemTime(Date.now() - 24 * HOUR_MS);
    await jest.advanceTimersByTimeAsync(5_000);

    expect((await readDispatch()).status).toBe('done');
  });

  test('ends on return to the foreground if the timer was suspended', async () => {
    uploadFile.mockResolvedValueOnce(SERVER_FAILURE);
    await queueUpload();
    jest.setSystemTime(Date.now() + HOUR_MS);
    services.system.enterForeground();
    await jest.advanceTimersByTimeAsync(0);
    expect((await readDispatch()).status).toBe('done');
  });
});

describe('offline', () => {
  test('an hour uses no retry', async () => {
    services.networkMonitor.setConnected(false);
    await queueUpload();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(await readDispatch()).toMatchObject({ status: 'pending', attemptCount: 0 });
  });

  test('losing the connection during an upload uses no retry', async () => {
    const finishUpload = await startSlowUpload();
    services.networkMonitor.setConnected(false);
    await finishUpload({ outcome: 'transientFailure', error: 'network' });
    expect(await readDispatch()).toMatchObject({ status: 'pending', attemptCount: 0 });
  });

  test('a queued upload runs once after a restart, when the network returns', async () => {
    services.networkMonitor.setConnected(false);
    await queueUpload();
    await restartApp();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    services.networkMonitor.setConnected(true);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(uploadFile).toHaveBeenCalledTimes(1);
    expect((await readReceipt(services, receiptId)).status).toBe('sent');
  });
});

describe('during an upload', () => {
  test('an edit keeps the receipt a draft although the upload succeeds', async () => {
    const finishUpload = await startSlowUpload();
    await revertReceiptToDraft(services, receiptId);
    await finishUpload(SUCCESS);
    expect((await readReceipt(services, receiptId)).status).toBe('draft');
  });

  test('a success after the cancel by an edit is recorded', async () => {
    const finishUpload = await startSlowUpload();
    await revertReceiptToDraft(services, receiptId);

    await finishUpload(SUCCESS);

    expect(await readDispatch()).toMatchObject({ status: 'done', error: null });
  });

  test('a new revision is not marked as sent by the upload of the old one', async () => {
    const finishUpload = await startSlowUpload();
    await revertReceiptToDraft(services, receiptId);
    await signReceipt(services, receiptId, SIGNATURE);
    await finishUpload(SUCCESS);
    expect((await readReceipt(services, receiptId)).status).toBe('signed');
  });

  test('an edit cancels the retries', async () => {
    const finishUpload = await startSlowUpload();
    await revertReceiptToDraft(services, receiptId);
    await finishUpload(SERVER_FAILURE);
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(await readDispatch()).toMatchObject({ status: 'failed', error: 'cancelled' });
  });

  test('a deletion leaves no dispatch and causes no error', async () => {
    const finishUpload = await startSlowUpload();
    await deleteReceipt(services, receiptId);
    await finishUpload(SUCCESS);
    expect(await readDispatch()).toBeUndefined();
    expect(services.crashReporter.reports).toEqual([]);
  });
});
