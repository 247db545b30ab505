import { screen } from '@testing-library/react-native';

import { fireFieldEvent, pressButtons, renderReceipt, typeText } from '../support/renderApp';
import { addCompleteReceipt, readReceipt } from '../support/services';

let services;
let receiptId;

beforeEach(async () => {
  ({ services, receiptId } = await renderReceipt((context) =>
    addCompleteReceipt(context, { totalText: '109,40', tipText: '' }),
  ));
});

async function enterText(label, text) {
  await typeText(label, text);
  await fireFieldEvent(label, 'blur');
}

test('the amount paid gives the tip', async () => {
  await typeText('Paid incl. tip', '120');

  expect(screen.getByLabelText('Tip')).toHaveDisplayValue('10.60');
});

test('the tip gives the amount paid', async () => {
  await typeText('Tip', '20,-');

  expect(screen.getByLabelText('Paid incl. tip')).toHaveDisplayValue('129.40');
});

test.each([
  ['Bill total', 'The maximum is €99,999.99.', '100000'],
  ['Occasion', 'Use at most 500 characters.', 'x'.repeat(501)],
])(
  '%s over its limit gets the message %p and is not truncated',
  async (label, expectedMessage, text) => {
    await enterText(label, text);

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  },
);

test('a round amount is stored as its tip', async () => {
  await pressButtons('Paid €120, 10% tip', 'Back');

  expect((await readReceipt(services, receiptId)).tipCents).toBe(1_060);
});

test('no round amount is offered once there is a tip', async () => {
  await typeText('Tip', '5');

  expect(screen.queryByRole('button', { name: /^Paid/ })).toBeNull();
});

test.each([
  ['Bill total', '84,505', '84,50'],
  ['Paid incl. tip', '100', '120'],
  ['Tip', '8,505', '8,50'],
  ['Occasion', 'Me', 'Messe'],
])('the message for %s %p goes when it becomes %p', async (label, invalidText, validText) => {
  await enterText(label, invalidText);
  expect(screen.getByRole('alert')).toBeVisible();

  await typeText(label, validText);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the message about paying too little goes when the total is corrected', async () => {
  await enterText('Paid incl. tip', '100');
  expect(screen.getByText(/cannot be less than the bill total/)).toBeVisible();

  await typeText('Bill total', '90');

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('another currency', () => {
  beforeEach(async () => {
    await pressButtons('Other currency');
    await typeText('Amount on the bill', '102,50');
    await typeText('Currency', 'chf');
  });

  test.each([
    [[], 'CHF'],
    [['Euros only'], ''],
    [['Euros only', 'Undo'], 'CHF'],
  ])('followed by %j is stored as %p', async (buttonNames, foreignCurrency) => {
    await pressButtons(...buttonNames, 'Back');

    expect(await readReceipt(services, receiptId)).toMatchObject({
      status: 'complete',
      foreignCurrency,
    });
  });
});
