import { screen } from '@testing-library/react-native';

import {
  getButton,
  pressButtons,
  pressButtonTwice,
  pressTab,
  renderReceipt,
  runStep,
} from '../support/renderApp';
import {
  addSignedReceipt,
  correctReceipt,
  readDispatches,
  readLatestRevision,
} from '../support/services';

let services;
let receiptId;

beforeEach(async () => {
  ({ services, receiptId } = await renderReceipt(addSignedReceipt));
});

/** Changes the data while the screen is closed. */
async function reopenAfter(changeData) {
  await pressButtons('Back');
  await changeData();
  await pressButtons(/^Trattoria/);
}

test('the PDF view shows the stored file', async () => {
  const { pdfUri } = await readLatestRevision(services, receiptId);

  expect(services.PdfView.mock.lastCall[0].uri).toBe(`file:///documents/${pdfUri}`);
});

test('a damaged PDF cannot be sent', async () => {
  await runStep(services.PdfView.mock.lastCall[0].onError);

  expect(screen.getByText('The PDF cannot be opened')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'E-mail' })).toBeNull();
});

test('without its PDF the screen still shows the facts and the history', async () => {
  await pressButtons('E-mail');

  await reopenAfter(() => services.fileStore.files.clear());

  for (const text of [/^The PDF file is missing/, '€205.00', 'Abstimmung Rahmenvertrag', 'Done'])
    expect(screen.getByText(text)).toBeVisible();
});

test('Share is offered although a mail account exists', async () => {
  await pressButtons('Share', 'Yes, sent');

  expect(await readDispatches(services, receiptId)).toMatchObject([
    { channel: 'share', status: 'done' },
  ]);
});

test('"Save to Dropbox" without an account asks to link one and queues nothing', async () => {
  await pressButtons('Save to Dropbox');

  expect(screen.getByText('Link your Dropbox')).toBeOnTheScreen();
  expect(await readDispatches(services, receiptId)).toEqual([]);
});

test('Delete has no warning for a receipt that was sent', async () => {
  await pressButtons('E-mail', 'Delete');

  expect(screen.getByText('Delete this receipt?')).toBeOnTheScreen();
  expect(screen.queryByText(/has not been sent/)).toBeNull();
});

describe('with a pending upload', () => {
  beforeEach(() => {
    services.networkMonitor.isConnected = async () => false;
    return pressButtons('Save to Dropbox', 'Link Dropbox');
  });

  test.each(['Delete', 'Edit'])(
    '%s says that nothing was sent and the upload is cancelled',
    async (name) => {
      await pressButtons(name);

      expect(screen.getByText(/has not been sent or filed yet/)).toBeOnTheScreen();
      expect(screen.getByText(/upload will be cancelled/)).toBeOnTheScreen();
    },
  );

  test('unlinking leads to "Link your Dropbox" and not to an expired sign-in', async () => {
    await reopenAfter(async () => {
      await pressTab('Settings');
      await pressButtons('Unlink', 'Unlink');
      await pressTab('Receipts');
    });

    expect(getButton('Link your Dropbox')).toBeVisible();
    expect(screen.queryByText(/expired/)).toBeNull();
  });
});

describe.each([
  ['the editor', () => pressButtons('Edit', 'Edit')],
  ['the detail screen of version 2', () => reopenAfter(() => correctReceipt(services, receiptId))],
])('from %s, version 1', (_description, openScreen) => {
  beforeEach(async () => {
    await pressButtons('E-mail');
    await openScreen();
  });

  test('has its history', () => {
    expect(screen.getByText('E-mail · Version 1')).toBeVisible();
  });

  test('opens, marked as replaced', async () => {
    await pressButtons(/^Version 1, Signed/);

    expect(screen.getByText('This version has been replaced.')).toBeVisible();
    expect(services.PdfView.mock.lastCall[0].uri).toMatch(/da-lucia\.pdf$/);
  });

  test('can be shared', async () => {
    await pressButtons(/^Version 1, Signed/, 'Share');

    expect(services.shareSheet.shareFile.mock.lastCall[0]).toMatch(/da-lucia\.pdf$/);
  });
});

test('"E-mail" tapped twice opens one composer', async () => {
  await pressButtonTwice('E-mail');

  expect(services.mailComposer.composeMail).toHaveBeenCalledTimes(1);
});

test('Retry repeats the failed dispatch', async () => {
  services.printer.printPdf.mockRejectedValueOnce(new Error('printing failed'));

  await pressButtons('Print', 'Retry');

  expect(await readDispatches(services, receiptId)).toMatchObject([
    { status: 'done' },
    { status: 'failed' },
  ]);
});

describe('when the system does not report the outcome', () => {
  beforeEach(async () => {
    services.mailComposer.composeMail.mockResolvedValue('unknown');
    await pressButtons('E-mail');
  });

  test.each([
    ['Yes, sent', 'Done', 'Sent'],
    ['No, not sent', 'Cancelled', 'Signed'],
  ])(
    'the answer %p makes the dispatch %s and the receipt %s',
    async (answer, dispatchBadge, receiptBadge) => {
      await pressButtons(answer);

      expect(screen.getByText(dispatchBadge)).toBeVisible();
      expect(screen.getByText(receiptBadge)).toBeVisible();
    },
  );

  test('a dismissed question can be answered from the history', async () => {
    await runStep(services.system.pressBackButton);

    await pressButtons('Confirm', 'Yes, sent');

    expect(await readDispatches(services, receiptId)).toMatchObject([{ status: 'done' }]);
  });
});
