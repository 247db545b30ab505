import { screen } from '@testing-library/react-native';

import { startDispatch } from '@/services/sending/dispatches';

import { pressButtons, pressTab, renderApp } from '../support/renderApp';
import {
  addSignedReceipt,
  changeSettings,
  createServices,
  readDispatches,
} from '../support/services';

let services;

beforeEach(async () => {
  services = await createServices();
});

async function renderSettings() {
  await renderApp(services);
  await pressTab('Settings');
}

test('the app version is shown', async () => {
  await renderSettings();

  expect(screen.getByText('Tischbeleg 1.2.3')).toBeVisible();
});

test('a failed Dropbox sign-in shows a message', async () => {
  services.dropbox.linkAccount.mockResolvedValue({ outcome: 'failed' });
  await renderSettings();

  await pressButtons('Link Dropbox');

  expect(screen.getByText(/could not be linked/)).toBeOnTheScreen();
});

test('"Retry now" skips the backoff', async () => {
  const receiptId = await addSignedReceipt(services);
  await changeSettings(services, { dropboxLinked: true });
  await startDispatch(services, { receiptId, channel: 'dropbox' });
  services.dropbox.uploadFile.mockResolvedValueOnce({
    outcome: 'transientFailure',
    error: 'server',
  });
  await renderSettings();

  await pressButtons('Retry now');

  expect(await readDispatches(services, receiptId)).toMatchObject([{ status: 'done' }]);
});
