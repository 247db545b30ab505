import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { toCalendarDate } from '@/utils/calendarDate';

import { getButton, pressButtons, renderApp, renderRoot } from '../support/renderApp';
import {
  addDraft,
  addSignedReceipt,
  correctReceipt,
  createServices,
  readReceipts,
  sendReceipts,
} from '../support/services';

let services;

beforeEach(async () => {
  services = await createServices();
});

async function renderMonth() {
  await renderApp(services);
  await pressButtons('Send March 2025');
}

/** Returns the days of the meals that each mail carried. */
function listMailedDays() {
  return services.mailComposer.composeMail.mock.calls.map(([{ attachmentUris }]) =>
    attachmentUris.map((uri) => Number(/2025-03-(\d\d)/.exec(uri)[1])),
  );
}

test('what bookkeeping has not received is selected', async () => {
  await sendReceipts(services, 'email', await addSignedReceipt(services, { placeName: 'Mailed' }));
  await sendReceipts(services, 'print', await addSignedReceipt(services, { placeName: 'Printed' }));
  const correctedId = await addSignedReceipt(services, { placeName: 'Corrected' });
  await sendReceipts(services, 'email', correctedId);
  await correctReceipt(services, correctedId);

  await renderMonth();

  expect(
    screen.getAllByRole('checkbox', { checked: true }).map(({ props }) => props.accessibilityLabel),
  ).toEqual([
    'Corrected, 7 Mar · Version 2 not sent yet, €186.40',
    'Printed, 7 Mar · Printed only, €186.40',
  ]);
});

test('an unsigned receipt of the month is named', async () => {
  await addSignedReceipt(services);
  await addDraft(services, { placeName: 'Kaito' });

  await renderMonth();

  expect(screen.getByText('1 receipt is not signed yet: Kaito (7 Mar).')).toBeVisible();
});

test('a receipt without its PDF cannot be sent', async () => {
  await addSignedReceipt(services);
  services.fileStore.files.clear();

  await renderMonth();

  expect(screen.getByText(/The PDF file is missing/)).toBeVisible();
  expect(getButton('E-mail')).toBeDisabled();
});

describe('with 23 receipts', () => {
  beforeEach(async () => {
    for (const day of range(1, 24))
      await addSignedReceipt(services, { mealDate: toCalendarDate(new Date(2025, 2, day)) });
    await renderMonth();
    await pressButtons('E-mail');
  });

  test('the app first says that three mails are needed', () => {
    expect(screen.getByText('This takes 3 e-mails')).toBeOnTheScreen();
    expect(listMailedDays()).toEqual([]);
  });

  test('three mails carry each PDF exactly once', async () => {
    await pressButtons('Open the first e-mail');

    expect(listMailedDays()).toEqual([range(1, 11), range(11, 21), range(21, 24)]);
  });

  test('cancelling the second mail leaves exactly the unsent ones selected', async () => {
    const { composeMail } = services.mailComposer;
    composeMail.mockResolvedValueOnce('done').mockResolvedValueOnce('cancelled');
    await pressButtons('Open the first e-mail');
    composeMail.mockClear();

    await pressButtons('E-mail', 'Open the first e-mail');

    expect(listMailedDays().flat()).toEqual(range(11, 24));
  });

  test('the question about a mail is asked once after a restart', async () => {
    services.mailComposer.composeMail.mockResolvedValue('unknown');
    await pressButtons('Open the first e-mail');
    screen.unmount();

    await renderRoot(services);
    await pressButtons('Yes, sent');

    expect(await readReceipts(services, { status: 'sent' })).toHaveLength(10);
    expect(screen.queryByText('Were they sent?')).toBeNull();
  });
});
