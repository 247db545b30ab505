import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { FlatList } from 'react-native';

import { RECEIPT_PAGE_SIZE } from '@/database/receiptListRepository';
import { linkDropbox } from '@/services/sending/dropboxAccount';
import { changeSettings } from '@/services/settings';

import {
  getButton,
  pressButtons,
  pressButtonTwice,
  renderApp,
  runStep,
} from '../support/renderApp';
import {
  addCorrection,
  addDraft,
  addSignedReceipt,
  createServices,
  readReceipts,
  sendReceipts,
} from '../support/services';

let services;

beforeEach(async () => {
  services = await createServices();
});

test('"+" tapped twice creates one draft', async () => {
  await renderApp(services);

  await pressButtonTwice('New receipt');

  expect(await readReceipts(services)).toHaveLength(1);
});

test('a new draft that is left untouched is discarded', async () => {
  await renderApp(services);

  await pressButtons('New receipt', 'Back');

  expect(await readReceipts(services)).toEqual([]);
});

test("a draft's row says what is missing", async () => {
  await addDraft(services, { guests: [] });

  await renderApp(services);

  expect(screen.getByText('Missing: bill photo, guests')).toBeVisible();
});

test('a row becomes Sent when a queued upload finishes', async () => {
  await changeSettings(services, { dropboxLinked: true });
  await sendReceipts(services, 'dropbox', await addSignedReceipt(services));
  services.networkMonitor.setConnected(false);
  await renderApp(services);
  expect(getButton(/^Trattoria/)).toHaveAccessibleName(/€186.40, Signed/);

  await runStep(() => services.networkMonitor.setConnected(true));

  expect(getButton(/^Trattoria/)).toHaveAccessibleName(/€186.40, Sent/);
});

test('the row of a draft under correction says so', async () => {
  await addCorrection(services);

  await renderApp(services);

  expect(getButton(/^Trattoria/)).toHaveAccessibleName(/Draft.*Correction/);
});

describe.each([
  [
    { outcome: 'permanentFailure', error: 'insufficientSpace' },
    '1 upload failed. Your Dropbox is full.',
    'Retry',
  ],
  [
    { outcome: 'unauthorized' },
    'Your Dropbox sign-in has expired. 1 upload is waiting.',
    'Link again',
  ],
])('after the upload result %j', (result, expectedNotice, actionName) => {
  beforeEach(async () => {
    await linkDropbox(services);
    await sendReceipts(services, 'dropbox', await addSignedReceipt(services));
    services.dropbox.uploadFile.mockResolvedValueOnce(result);
    services.networkMonitor.setConnected(false);
    await renderApp(services);
    await runStep(() => services.networkMonitor.setConnected(true));
  });

  test('a notice stays until it is dismissed', async () => {
    expect(screen.getByText(expectedNotice)).toBeVisible();

    await pressButtons('Dismiss');

    expect(screen.queryByText(expectedNotice)).toBeNull();
  });

  test("the notice's action finishes the upload", async () => {
    await pressButtons(actionName);

    expect(getButton(/^Trattoria/)).toHaveAccessibleName(/Sent/);
  });
});

test('200 commits in a row reload the list twice at most', async () => {
  await linkDropbox(services);
  await sendReceipts(
    services,
    'dropbox',
    ...(await Promise.all(times(200, () => addSignedReceipt(services)))),
  );
  services.networkMonitor.setConnected(false);
  await renderApp(services);
  const getAllAsync = jest.spyOn(services.sql, 'getAllAsync');

  await runStep(() => services.networkMonitor.setConnected(true));

  expect(services.dropbox.uploadFile).toHaveBeenCalledTimes(200);
  expect(
    getAllAsync.mock.calls.filter(([query]) => query.includes('AS pageStates')).length,
  ).toBeLessThanOrEqual(2);
});

test('a covered list loads no further page', async () => {
  for (let index = 0; index <= RECEIPT_PAGE_SIZE; index++) await addDraft(services);
  await renderApp(services);
  await pressButtons('New receipt');
  const list = screen.UNSAFE_getByType(FlatList);

  await runStep(list.props.onEndReached);

  expect(list.props.data).toHaveLength(RECEIPT_PAGE_SIZE);
});
