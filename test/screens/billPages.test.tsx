import { screen } from '@testing-library/react-native';

import { createDeferred } from '../support/deferred';
import { buildPhoto } from '../support/fakeAdapters';
import { getButton, pressButtons, renderReceipt, runStep, tapElement } from '../support/renderApp';
import { offerFile, readPageLabels } from '../support/services';

let services;
let receiptId;

beforeEach(async () => {
  ({ services, receiptId } = await renderReceipt());
});

function addLibraryPage() {
  return pressButtons('Add page', /^Choose from library/);
}

test('the check waits for a page that is being prepared', async () => {
  const conversion = createDeferred();
  services.imageProcessor.preparePicture.mockReturnValueOnce(conversion.promise);
  await addLibraryPage();
  await pressButtons('Check & sign');
  expect(getButton('Preparing the bill…')).toBeBusy();

  await runStep(() => conversion.resolve({ ...buildPhoto(services.fileStore), extension: 'jpg' }));

  expect(screen.getByLabelText('Signature pad')).toBeVisible();
});

describe('a page that fails to convert', () => {
  beforeEach(() => {
    services.imageProcessor.preparePicture.mockRejectedValueOnce(new Error('out of memory'));
    return addLibraryPage();
  });

  test('stops the check at its message', async () => {
    await pressButtons('Check & sign');

    expect(screen.getByText(/^Page 2 could not be prepared/)).toBeVisible();
    expect(screen.queryByLabelText('Signature pad')).toBeNull();
  });

  test('is prepared by Retry', async () => {
    await pressButtons('Retry');

    expect(await readPageLabels(services, receiptId)).toEqual(['camera 0°', 'library 0°']);
  });
});

test('a refused PDF gets a message with its cause', async () => {
  offerFile(services, 'text');

  await pressButtons('Add page', /^Choose a PDF/);

  expect(screen.getByText('This file is not a PDF.')).toBeVisible();
});

test('Rotate tapped twice within 200 ms turns by 180°', async () => {
  await pressButtons('View page 1', 'Rotate');

  await tapElement(getButton('Rotate'), { delayMs: 200 });

  expect(await readPageLabels(services, receiptId)).toEqual(['camera 0° 90° 90°']);
});

test('the viewer follows a page that is moved', async () => {
  await addLibraryPage();

  await pressButtons('View page 2', 'Move left');

  expect(screen.getByRole('heading', { name: 'Page 1 of 2' })).toBeVisible();
});

test('a removed page comes back with Undo', async () => {
  await pressButtons('View page 1', 'Remove page');
  expect(getButton('Photograph the bill')).toBeVisible();

  await pressButtons('Undo');

  expect(getButton('View page 1')).toBeVisible();
});
