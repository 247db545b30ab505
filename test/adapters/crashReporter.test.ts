import Bugsnag from '@bugsnag/expo';
import { waitFor } from '@testing-library/react-native';

import { startCrashReporter } from '@/adapters/crashReporter';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Bugsnag's redelivery loop never ends.
jest.useFakeTimers();

const API_KEY = '0'.repeat(32);
const FILE_PATH = '/data/files/receipts/1/Bewirtung_2027-01-08_trattoria-da-lucia.pdf';
const PRIVATE_TEXT_PATTERN = /Müller|trattoria|Bewirtung_|receipts\//;

// Replaces the delivery: the real client builds each request, and nothing is sent.
const sendRequest = jest.fn(async () => ({ ok: true, text: async () => '' }));
let reporter;

beforeAll(() => {
  globalThis.fetch = sendRequest;
  ErrorUtils.setGlobalHandler(() => undefined);
  reporter = startCrashReporter(API_KEY);
});

function buildPrivateError() {
  return new TypeError(`Dr. Anna Müller: cannot open\n    at ${FILE_PATH}:1:1`, {
    cause: new RangeError(`${FILE_PATH} of Dr. Anna Müller is missing`),
  });
}

async function capturePayload(causeReport) {
  sendRequest.mockClear();
  causeReport();
  await waitFor(() => expect(sendRequest).toHaveBeenCalledTimes(1));
  const { body } = sendRequest.mock.lastCall[1];
  return { body, event: JSON.parse(body).events[0] };
}

test('starting sends no session request', () => {
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a report has the error classes, the stack, the receipt id and the channel', async () => {
  const context = { receiptId: 'receipt-1', channel: 'email' };

  const { event } = await capturePayload(() => reporter.reportError(buildPrivateError(), context));

  expect(event.exceptions).toMatchObject([
    { errorClass: 'TypeError' },
    { errorClass: 'RangeError' },
  ]);
  expect(event.exceptions[0].stacktrace[0].method).toBe('buildPrivateError');
  expect(event.metaData.receipt).toEqual(context);
});

test.each([
  ['an error with a cause', buildPrivateError()],
  ['a cause that is not an error', new Error('failed', { cause: { guest: 'Anna Müller' } })],
  ['a string', `Anna Müller ${FILE_PATH}`],
  ['an object', { guest: 'Anna Müller', path: FILE_PATH }],
])('the report of %s has no guest name and no file path', async (_description, error) => {
  const { body } = await capturePayload(() => reporter.reportError(error));

  expect(body).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test('the report of an unhandled error has no guest name and no file path', async () => {
  const { body, event } = await capturePayload(() =>
    ErrorUtils.getGlobalHandler()(buildPrivateError(), false),
  );

  expect(event.unhandled).toBe(true);
  expect(body).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test('a report has no device id, no user and no breadcrumbs', async () => {
  const { event } = await capturePayload(() => reporter.reportError(new Error('failed')));

  expect(event.device.id).toBeUndefined();
  expect(event.user).toEqual({});
  expect(event.breadcrumbs).toEqual([]);
});

test('without an API key Bugsnag is not started', () => {
  const startBugsnag = jest.spyOn(Bugsnag, 'start');

  startCrashReporter(undefined).reportError(new Error('failed'));

  expect(startBugsnag).not.toHaveBeenCalled();
});

test('an exception in Bugsnag.start does not reach the app', () => {
  jest.spyOn(Bugsnag, 'start').mockImplementationOnce(() => {
    throw new Error('Keystore fault');
  });

  expect(() => startCrashReporter(API_KEY).reportError(new Error('failed'))).not.toThrow();
});
