import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { RECEIPT_PAGE_SIZE } from '@/database/receiptRepository';
import { startDispatch } from '@/services/sending/dispatches';

import {
  getButton,
  pressButtons,
  pressButtonTwice,
  renderApp,
  runStep,
} from '../support/renderApp';
import {
  addDraft,
  addSignedReceipt,
  changeSettings,
  createServices,
  readReceipts,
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
  await startDispatch(services, {
    receiptId: await addSignedReceipt(services),
    channel: 'dropbox',
  });
  services.networkMonitor.setConnected(false);
  await renderApp(services);
  expect(getButton(/^Trattoria/)).toHaveAccessibleName(/€186.40, Signed/);

  await runStep(() => services.networkMonitor.setConnected(true));

  expect(getButton(/^Trattoria/)).toHaveAccessibleName(/€186.40, Sent/);
});

test('a covered list loads no further page', async () => {
  for (let index = 0; index <= RECEIPT_PAGE_SIZE; index++) await addDraft(services);
  await renderApp(services);
  await pressButtons('New receipt');
  const list = screen.UNSAFE_getByType(FlatList);

  await runStep(list.props.onEndReached);

  expect(list.props.data).toHaveLength(RECEIPT_PAGE_SIZE);
});
