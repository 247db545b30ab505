import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createArchive } from '../support/backups';
import { createDeferred } from '../support/deferred';
import { pressButtons, pressTab, renderApp, runStep } from '../support/renderApp';
import { addSignedReceipt, createServices, offerFile } from '../support/services';

let services;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-08T12:00:00Z'));
  services = await createServices();
});

describe('in Settings', () => {
  beforeEach(async () => {
    await addSignedReceipt(services);
    await renderApp(services);
    await pressTab('Settings');
  });

  test.each([
    ['Yes, saved', 'Last: 8 Jan 2027'],
    ['No, not saved', 'No backup yet'],
  ])('the answer %p after sharing the archive gives %p', async (answer, expectedText) => {
    await pressButtons(/^Create backup/, answer);

    expect(services.shareSheet.shareFile.mock.lastCall[0]).toMatch(/\/Tischbeleg_2027-01-08\.tar$/);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('Cancel ends a backup without sharing it', async () => {
    const pendingWrite = createDeferred();
    services.fileStore.onWrite = () => pendingWrite.promise;
    await pressButtons(/^Create backup/, 'Cancel');

    await runStep(pendingWrite.resolve);

    expect(screen.queryByText('Creating the backup…')).toBeNull();
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  test('a refused archive gets a message with its cause', async () => {
    offerFile(services, 'text');

    await pressButtons(/^Restore backup/);

    expect(screen.getByText(/^This file is not a Tischbeleg backup/)).toBeOnTheScreen();
  });
});

test('a restore from the empty list reports what it added', async () => {
  const source = await createServices();
  await addSignedReceipt(source);
  offerFile(services, await createArchive(source));
  await renderApp(services);

  await pressButtons('Restore backup');

  expect(screen.getByLabelText('Backup restored')).toHaveTextContent(/Receipts added1Files added2/);
});

test('the reminder after ten signed receipts can be dismissed', async () => {
  await Promise.all(times(10, () => addSignedReceipt(services)));
  await renderApp(services);
  expect(screen.getByText('10 signed receipts are in no backup.')).toBeVisible();

  await pressButtons('Dismiss');

  expect(screen.queryByText(/in no backup/)).toBeNull();
});
