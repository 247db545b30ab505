import { screen } from '@testing-library/react-native';

import { createDeferred } from '../support/deferred';
import { PHONE_SCREEN, setScreenSize } from '../support/platform';
import {
  drawStroke,
  getButton,
  pressButtons,
  pressButtonTwice,
  renderReceipt,
  typeText,
} from '../support/renderApp';
import { readReceipt } from '../support/services';

let services;
let receiptId;

beforeEach(async () => {
  setScreenSize(PHONE_SCREEN);
  ({ services, receiptId } = await renderReceipt());
  await pressButtons('Check & sign');
});

test('a single dot leaves Confirm disabled', async () => {
  await drawStroke([{ x: 20, y: 20 }]);

  expect(getButton('Clear')).toBeEnabled();
  expect(getButton('Confirm')).toBeDisabled();
});

describe('with a signature', () => {
  beforeEach(() => drawStroke());

  test('Clear disables Confirm', async () => {
    await pressButtons('Clear');

    expect(getButton('Confirm')).toBeDisabled();
  });

  test('Confirm gives haptic feedback', async () => {
    await pressButtons('Confirm');

    expect(services.system.playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  test('Confirm tapped twice creates one PDF', async () => {
    await pressButtonTwice('Confirm');

    expect(services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
  });

  test('the typed town is stored', async () => {
    await typeText('Signed in (town)', ' Augsburg ');

    await pressButtons('Confirm');

    expect((await readReceipt(services, receiptId)).signingCity).toBe('Augsburg');
  });

  test('Back from the detail screen leads to the list', async () => {
    await pressButtons('Confirm', 'Back');

    expect(getButton(/^Trattoria/)).toHaveAccessibleName(/Signed/);
  });

  test('Back is ignored while the PDF is being created', async () => {
    services.pdfRenderer.renderPdf.mockReturnValue(createDeferred().promise);

    await pressButtons('Confirm', 'Back');

    expect(getButton('Creating the PDF…')).toBeBusy();
  });

  test('after a failure the same strokes can be confirmed again', async () => {
    services.pdfRenderer.renderPdf.mockRejectedValueOnce(new Error('disk is full'));
    await pressButtons('Confirm');
    expect(screen.getByText(/could not be created/)).toBeVisible();

    await pressButtons('Confirm');

    expect((await readReceipt(services, receiptId)).status).toBe('signed');
  });
});

test('the typed town is still there after going back', async () => {
  await typeText('Signed in (town)', 'Augsburg');

  await pressButtons('Back', 'Check & sign');

  expect(screen.getByLabelText('Signed in (town)')).toHaveDisplayValue('Augsburg');
});

test('the note about a vague occasion leads to its field', async () => {
  await pressButtons('Back');
  await typeText('Occasion', 'Kundengespräch');

  await pressButtons('Check & sign', 'Edit');

  expect(screen.getByLabelText('Occasion')).toBeVisible();
});

test('the occasion is shown beside a note about the amount', async () => {
  await pressButtons('Back');
  await typeText('Bill total', '300');

  await pressButtons('Check & sign');

  expect(screen.getByText('1 note before you sign')).toBeOnTheScreen();
  expect(screen.getByText('Abstimmung Rahmenvertrag')).toBeOnTheScreen();
});
