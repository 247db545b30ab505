import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { pdfRenderer } from '@/adapters/pdfRenderer';

import { createDeferred } from '../support/deferred';

jest.mock('expo-print');
jest.useFakeTimers();

const RESULT = { uri: 'file:///cache/Print/1.pdf' };

beforeEach(() => printToFileAsync.mockReset().mockResolvedValue(RESULT));

test('the page is A4, independent of the system font scale', async () => {
  await pdfRenderer.renderPdf('<p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842, textZoom: 100 }),
  );
});

test('the margins are an option on iOS and CSS on Android', async () => {
  await pdfRenderer.renderPdf('<p>');

  const [{ margins }] = printToFileAsync.mock.lastCall;
  expect(margins !== undefined).toBe(Platform.OS === 'ios');
  expect(pdfRenderer.usesCssPageMargins).toBe(Platform.OS === 'android');
});

test('a second call waits for the first', async () => {
  const firstResult = createDeferred();
  printToFileAsync.mockReturnValueOnce(firstResult.promise);

  const uris = Promise.all([pdfRenderer.renderPdf('1'), pdfRenderer.renderPdf('2')]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  firstResult.resolve(RESULT);
  expect(await uris).toEqual([RESULT.uri, RESULT.uri]);
});

test('a stalled call times out and unblocks the next one', async () => {
  printToFileAsync.mockReturnValueOnce(createDeferred().promise);

  const results = Promise.allSettled([pdfRenderer.renderPdf('1'), pdfRenderer.renderPdf('2')]);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await results).toMatchObject([{ status: 'rejected' }, { value: RESULT.uri }]);
});
