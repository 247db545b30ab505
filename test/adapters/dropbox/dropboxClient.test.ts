/**
 * jsdom provides XMLHttpRequest, which axios also uses on a phone.
 *
 * @jest-environment ./test/support/JsdomEnvironment.js
 */
import { waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { randomBytes } from 'node:crypto';

import { buildErrorResponse } from '../../support/dropboxServer';
import { startDropboxServer } from '../../support/dropboxSetup';

jest.mock('expo-crypto', () => jest.requireActual('../../support/expoCrypto').expoCrypto);
jest.mock('expo-secure-store');
jest.mock('expo-web-browser');

const PATH = '/Belege/Bewirtung_2027-01-08_cafe.pdf';
const PDF_BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);
const UPLOAD_ROUTE = '/2/files/upload';

let server;
let secureItems;
let client;
let createClient;

beforeEach(async () => {
  ({ server, secureItems, createClient } = await startDropboxServer());
  client = createClient();
});

afterEach(() => server.stop());

test('linking with PKCE returns the account', async () => {
  expect(await client.linkAccount()).toEqual({
    outcome: 'linked',
    accountId: 'dbid:1',
    accountName: 'Jonas Weber',
  });
});

test('only the refresh token is stored', async () => {
  await client.linkAccount();

  expect([...secureItems.values()]).toEqual([...server.refreshTokens]);
});

test.each(['/oauth2/token', '/2/users/get_current_account'])(
  'linking fails and stores no token if %s fails',
  async (route) => {
    server.nextResponses.set(route, { status: 503 });

    expect(await client.linkAccount()).toEqual({ outcome: 'failed' });
    expect(await client.hasToken()).toBe(false);
  },
);

describe('with a linked account', () => {
  beforeEach(() => client.linkAccount());

  test.each([
    ['every byte value', PDF_BYTES],
    ['a view of a larger buffer', PDF_BYTES.subarray(10, 13)],
    ['more than one hash block', new Uint8Array(randomBytes(4 * 1024 * 1024 + 1))],
  ])('the uploaded bytes equal a file with %s', async (_description, bytes) => {
    expect(await client.uploadFile(PATH, bytes)).toEqual({ outcome: 'done', remotePath: PATH });
    expect(server.files.get(PATH).equals(Buffer.from(bytes))).toBe(true);
  });

  test('characters outside ASCII reach the path unchanged', async () => {
    const path = '/Geschäftsessen/Şirket €/Bewirtung.pdf';

    await client.uploadFile(path, PDF_BYTES);

    expect([...server.files.keys()]).toEqual([path]);
  });

  test('lunch and dinner with one file name become two files', async () => {
    await client.uploadFile(PATH, PDF_BYTES);

    const { remotePath } = await client.uploadFile(PATH, PDF_BYTES.slice(1));

    expect(remotePath).toBe('/Belege/Bewirtung_2027-01-08_cafe (2).pdf');
    expect([...server.files.keys()]).toEqual([PATH, remotePath]);
  });

  test('a valid access token is reused', async () => {
    await client.uploadFile(PATH, PDF_BYTES);
    await client.uploadFile(PATH, PDF_BYTES);

    expect(server.refreshCount).toBe(1);
  });

  test('an access token is refreshed shortly before it expires', async () => {
    await client.uploadFile(PATH, PDF_BYTES);
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 236 * 60_000);

    await client.uploadFile(PATH, PDF_BYTES);
    getNow.mockRestore();

    expect(server.refreshCount).toBe(2);
  });

  test('an upload with an expired access token is repeated after a refresh', async () => {
    await client.uploadFile(PATH, PDF_BYTES);
    server.accessTokens.clear();

    expect(await client.uploadFile(PATH, PDF_BYTES)).toMatchObject({ outcome: 'done' });
  });

  test('invalid_grant requires a relink', async () => {
    server.revokeTokens();

    expect(await client.uploadFile(PATH, PDF_BYTES)).toEqual({ outcome: 'unauthorized' });
    expect(await client.hasToken()).toBe(false);
  });

  test('a server error during a refresh keeps the link', async () => {
    server.nextResponses.set('/oauth2/token', { status: 500 });

    expect(await client.uploadFile(PATH, PDF_BYTES)).toMatchObject({ outcome: 'transientFailure' });
    expect(await client.hasToken()).toBe(true);
  });

  test.each([
    [
      '409 insufficient_space',
      buildErrorResponse(409, 'path', 'insufficient_space'),
      'insufficientSpace',
    ],
    ['409 disallowed_name', buildErrorResponse(409, 'path', 'disallowed_name'), 'invalidPath'],
    ['409 with an unknown tag', buildErrorResponse(409, 'other'), 'refused'],
    ['401 missing_scope', buildErrorResponse(401, 'missing_scope'), 'noPermission'],
    ['400 with a text body', { status: 400, body: 'Error in call' }, 'refused'],
  ])('%s is a permanent failure', async (_description, response, error) => {
    server.nextResponses.set(UPLOAD_ROUTE, response);

    expect(await client.uploadFile(PATH, PDF_BYTES)).toEqual({
      outcome: 'permanentFailure',
      error,
    });
  });

  test.each([
    [
      '429 with Retry-After',
      { status: 429, headers: { 'Retry-After': '300' }, body: 'Too many requests' },
      { error: 'rateLimited', retryAfterMs: 300_000 },
    ],
    [
      '429 with retry_after',
      { status: 429, body: { error: { retry_after: 7 } } },
      { error: 'rateLimited', retryAfterMs: 7_000 },
    ],
    [
      '409 too_many_write_operations',
      buildErrorResponse(409, 'path', 'too_many_write_operations'),
      { error: 'rateLimited' },
    ],
    ['500 without a body', { status: 500 }, { error: 'server' }],
    ['503 with an HTML body', { status: 503, body: '<html>' }, { error: 'server' }],
    ['200 with an HTML body', { status: 200, body: '<html>' }, { error: 'network' }],
  ])('%s is a transient failure', async (_description, response, expectedFailure) => {
    server.nextResponses.set(UPLOAD_ROUTE, response);

    expect(await client.uploadFile(PATH, PDF_BYTES)).toMatchObject({
      outcome: 'transientFailure',
      ...expectedFailure,
    });
  });

  test('a stalled response times out as a transient failure', async () => {
    server.nextResponses.set(UPLOAD_ROUTE, 'stall');

    expect(await createClient(500).uploadFile(PATH, PDF_BYTES)).toEqual({
      outcome: 'transientFailure',
      error: 'network',
    });
  });

  test('the timeout of a 1 MB upload allows for a connection of 32 kbit/s', async () => {
    const send = jest.spyOn(XMLHttpRequest.prototype, 'send');

    await client.uploadFile(PATH, new Uint8Array(1_000_000));

    expect(send.mock.contexts.at(-1).timeout).toBe(20_000 + 250_000);
  });

  test('unlinking revokes the token', async () => {
    await client.unlinkAccount();

    await waitFor(() => expect(server.refreshTokens.size).toBe(0), { timeout: 10_000 });
  });

  test('unlinking deletes the stored token even if Dropbox fails', async () => {
    server.nextResponses.set('/oauth2/token', { status: 503 });

    await client.unlinkAccount();
    await waitFor(() => expect(server.nextResponses.size).toBe(0), { timeout: 10_000 });

    expect(secureItems.size).toBe(0);
  });

  test('an unreadable secure store counts as no token', async () => {
    getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

    expect(await client.hasToken()).toBe(false);
  });
});
