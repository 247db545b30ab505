import { screen } from '@testing-library/react-native';

import { pressButtons, pressButtonTwice, renderReceipt, runStep } from '../support/renderApp';
import { addSignedReceipt, readDispatches, readReceipt } from '../support/services';

let services;
let receiptId;

beforeEach(async () => {
  ({ services, receiptId } = await renderReceipt(addSignedReceipt));
});

test('the PDF view shows the stored file', async () => {
  const { pdfUri } = await readReceipt(services, receiptId);

  expect(services.PdfView.mock.lastCall[0].uri).toBe(`file:///documents/${pdfUri}`);
});

test('a damaged PDF cannot be sent', async () => {
  await runStep(services.PdfView.mock.lastCall[0].onError);

  expect(screen.getByText('The PDF cannot be opened')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'E-mail' })).toBeNull();
});

test('"E-mail" tapped twice opens one composer', async () => {
  await pressButtonTwice('E-mail');

  expect(services.mailComposer.composeMail).toHaveBeenCalledTimes(1);
});

test('Retry updates the failed dispatch', async () => {
  services.printer.printPdf.mockRejectedValueOnce(new Error('printing failed'));

  await pressButtons('Print', 'Retry');

  expect(await readDispatches(services, receiptId)).toMatchObject([{ status: 'done' }]);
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
