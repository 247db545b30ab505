import { printAsync } from 'expo-print';

import { printer } from '@/adapters/printer';

import { describeOnPlatform } from '../support/platform';

jest.mock('expo-print');

const URI = 'file:///documents/Bewirtung.pdf';

function rejectWithCode(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('the dialog gets the stored file', async () => {
  await printer.printPdf(URI);

  expect(printAsync).toHaveBeenCalledWith({ uri: URI });
});

test('a printing error is passed on', async () => {
  rejectWithCode('ERR_PRINTING_JOB_FAILED');

  await expect(printer.printPdf(URI)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

describeOnPlatform('ios', () => {
  test('a finished dialog has the outcome "done"', async () => {
    expect(await printer.printPdf(URI)).toBe('done');
  });

  test('a dismissed dialog has the outcome "cancelled"', async () => {
    rejectWithCode('ERR_PRINT_INCOMPLETE');

    expect(await printer.printPdf(URI)).toBe('cancelled');
  });
});

describeOnPlatform('android', () => {
  test('an opened dialog has the outcome "unknown"', async () => {
    expect(await printer.printPdf(URI)).toBe('unknown');
  });
});
