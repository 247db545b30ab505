/**
 * The upload queue with the real client. jsdom provides XMLHttpRequest.
 *
 * @jest-environment ./test/support/JsdomEnvironment.js
 */
import { waitFor } from '@testing-library/react-native';

import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { linkDropbox, unlinkDropbox } from '@/services/sending/dropboxAccount';
import {
  dismissUploadNotice,
  resolveAccountChange,
  retryUploads,
} from '@/services/sending/uploads';
import { startServices } from '@/services/startServices';

import { buildErrorResponse } from '../../support/dropboxServer';
import { startDropboxServer } from '../../support/dropboxSetup';
import { createFakeAdapters } from '../../support/fakeAdapters';
import {
  addSignedReceipt,
  readDispatches,
  readUploadSummary,
  restartServices,
  sendReceipts,
} from '../../support/services';

jest.mock('expo-crypto', () => jest.requireActual('../../support/expoCrypto').expoCrypto);
jest.mock('expo-secure-store');
jest.mock('expo-web-browser');

const PATH = '/Bewirtungsbelege/Bewirtung_2025-03-07_trattoria-da-lucia';
const UPLOAD_ROUTE = '/2/files/upload';

let server;
let services;
let receiptId;
let stopProcessing;

beforeEach(async () => {
  const setup = await startDropboxServer();
  server = setup.server;
  services = await startServices({
    ...(await createFakeAdapters()),
    dropbox: setup.createClient(),
  });
  receiptId = await addSignedReceipt(services);
  await linkDropbox(services);
  stopProcessing = services.uploadQueue.startProcessing();
});

/** Unlinking revokes the token in the background. */
function waitForRevocation() {
  return waitFor(() => expect(server.refreshTokens.size).toBe(0), { timeout: 10_000 });
}

afterEach(async () => {
  stopProcessing();
  if (!(await services.dropbox.hasToken())) await waitForRevocation();
  server.stop();
  jest.restoreAllMocks();
});

async function saveToDropbox(id = receiptId) {
  await sendReceipts(services, 'dropbox', id);
  await services.uploadQueue.processUploads();
}

function saveOffline() {
  services.networkMonitor.setConnected(false);
  return saveToDropbox();
}

function goOnline() {
  services.networkMonitor.setConnected(true);
  return services.uploadQueue.processUploads();
}

/** Moves the clock instead of faking the timers, which the HTTP requests need. */
function skipBackoff(durationMs) {
  const nowMs = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  return services.uploadQueue.processUploads();
}

function answerAllUploads(response) {
  server.onRequest = async () => server.nextResponses.set(UPLOAD_ROUTE, response);
}

describe('an upload that meets a full Dropbox after a restart', () => {
  beforeEach(async () => {
    await saveOffline();
    stopProcessing();
    services = await restartServices(services);
    stopProcessing = services.uploadQueue.startProcessing();
    server.nextResponses.set(UPLOAD_ROUTE, buildErrorResponse(409, 'path', 'insufficient_space'));
    await goOnline();
  });

  test('is reported with its cause', async () => {
    expect(await readUploadSummary(services)).toMatchObject({
      failedCount: 1,
      latestFailure: 'insufficientSpace',
    });
  });

  test('is included in "Retry now"', async () => {
    await retryUploads(services);

    expect([...server.files.keys()]).toEqual([`${PATH}.pdf`]);
  });

  test.each([
    ['a dismissal', () => dismissUploadNotice(services, 'failed')],
    ['saving again', () => saveToDropbox()],
    ['Edit', () => revertReceiptToDraft(services, receiptId)],
  ])('is no longer reported after %s', async (_description, runAction) => {
    await runAction();

    expect((await readUploadSummary(services)).failedCount).toBe(0);
  });
});

test("155 s behind a network's login page is reported as a failure", async () => {
  answerAllUploads({ status: 200, body: '<html>Login</html>' });
  await saveToDropbox();

  for (const delayMs of [5_000, 30_000, 120_000]) await skipBackoff(delayMs);

  expect(await readUploadSummary(services)).toMatchObject({
    failedCount: 1,
    latestFailure: 'network',
  });
});

test('"Retry now" three times during an outage leaves the upload pending', async () => {
  answerAllUploads({ status: 503 });
  await saveToDropbox();

  for (let count = 0; count < 3; count++) await retryUploads(services);

  expect(await readDispatches(services, receiptId)).toMatchObject([
    { status: 'pending', attemptCount: 1 },
  ]);
});

test('saving three times offline uploads once', async () => {
  for (let count = 0; count < 3; count++) await saveOffline();

  await goOnline();

  expect(server.uploadCount).toBe(1);
});

test('saving twice at once uploads once', async () => {
  await Promise.all([saveToDropbox(), saveToDropbox()]);

  expect(server.uploadCount).toBe(1);
});

describe('a retry after a lost response', () => {
  // jsdom logs the closed connection.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation());

  test('leaves one file for each of two meals at one place', async () => {
    await saveToDropbox();
    server.lostResponseCount = 1;
    await saveToDropbox(await addSignedReceipt(services, { totalText: '50' }));

    await skipBackoff(5_000);

    expect([...server.files.keys()]).toEqual([`${PATH}.pdf`, `${PATH}_2.pdf`]);
    expect(server.uploadCount).toBe(3);
  });

  test('files no second copy although a foreign file has the path', async () => {
    server.files.set(`${PATH}.pdf`, Buffer.from('foreign'));
    server.lostResponseCount = 1;
    await saveToDropbox();

    await skipBackoff(5_000);

    expect([...server.files.keys()]).toEqual([`${PATH}.pdf`, `${PATH} (2).pdf`]);
    expect(server.uploadCount).toBe(2);
  });
});

test.each([
  ['Delete', deleteReceipt],
  ['Edit', revertReceiptToDraft],
  ['Unlink', unlinkDropbox],
])('%s during the token refresh prevents the upload', async (_description, runAction) => {
  server.onRequest = jest.fn().mockImplementationOnce(() => runAction(services, receiptId));

  await saveToDropbox();

  expect(server.onRequest).toHaveBeenNthCalledWith(1, '/oauth2/token');
  expect(server.uploadCount).toBe(0);
});

describe('after unlinking with a queued upload', () => {
  async function linkAccount(accountId) {
    await saveOffline();
    await unlinkDropbox(services);
    await waitForRevocation();
    server.accountId = accountId;
    await linkDropbox(services);
    await goOnline();
  }

  test('the same account gets it at once', async () => {
    await linkAccount('dbid:1');

    expect(server.uploadCount).toBe(1);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('the answer %p gives another account %d upload(s)', async (isAgreed, expectedCount) => {
    await linkAccount('dbid:2');
    expect(server.uploadCount).toBe(0);

    await resolveAccountChange(services, isAgreed);
    await services.uploadQueue.processUploads();

    expect(server.uploadCount).toBe(expectedCount);
  });
});
