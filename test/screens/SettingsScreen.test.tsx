import { screen } from '@testing-library/react-native';

import { linkDropbox } from '@/services/sending/dropboxAccount';
import { changeSettings } from '@/services/settings';

import { pressButtons, pressTab, renderApp, typeText } from '../support/renderApp';
import {
  addSignedReceipt,
  createServices,
  readDispatches,
  sendReceipts,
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
  await sendReceipts(services, 'dropbox', receiptId);
  services.dropbox.uploadFile.mockResolvedValueOnce({
    outcome: 'transientFailure',
    error: 'server',
  });
  await renderSettings();

  await pressButtons('Retry now');

  expect(await readDispatches(services, receiptId)).toMatchObject([{ status: 'done' }]);
});

test('a failed upload is counted', async () => {
  await linkDropbox(services);
  await sendReceipts(services, 'dropbox', await addSignedReceipt(services));
  services.dropbox.uploadFile.mockResolvedValue({ outcome: 'permanentFailure', error: 'refused' });

  await renderSettings();

  expect(screen.getByText('1 failed')).toBeVisible();
});

test('without an account, neither the folder nor the uploads are shown', async () => {
  await renderSettings();

  expect(screen.getByText('Not linked')).toBeVisible();
  expect(screen.queryByText(/^(Folder|Pending uploads)$/)).toBeNull();
});

test.each([
  [/^Default recipient/, 'Default recipient', 'belege@kanzlei', /Enter one e-mail address/],
  [/^Folder/, 'Dropbox folder', 'Belege: 2027', /A folder name cannot contain/],
])(
  'an invalid value for %s gets a message and stays in its field',
  async (rowName, label, text, expectedMessage) => {
    await linkDropbox(services);
    await renderSettings();
    await pressButtons(rowName);
    await typeText(label, text);

    await pressButtons('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  },
);
