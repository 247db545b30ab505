import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createDeferred } from '../support/deferred';
import { advanceTime, pressButtons, renderReceipt, runStep, typeText } from '../support/renderApp';
import { readReceipt } from '../support/services';

let services;
let receiptId;

beforeEach(async () => {
  ({ services, receiptId } = await renderReceipt());
});

async function readOccasion() {
  return (await readReceipt(services, receiptId)).occasion;
}

test.each([
  ['a pause in typing', () => advanceTime(1_000)],
  ['going to the background', () => runStep(services.system.enterBackground, 0)],
  ['leaving the editor', () => pressButtons('Back')],
])('%s saves the latest change', async (_description, causeSave) => {
  await typeText('Occasion', 'Messe');
  expect(await readOccasion()).not.toBe('Messe');

  await causeSave();

  expect(await readOccasion()).toBe('Messe');
});

test.each([
  ['Place name', { autoCapitalize: 'words', autoCorrect: false, returnKeyType: 'next' }],
  ['Place address', { autoCapitalize: 'words', submitBehavior: 'submit', returnKeyType: 'next' }],
  ['Occasion', { autoCapitalize: 'sentences', submitBehavior: 'blurAndSubmit' }],
  ['Bill total', { inputMode: 'decimal', returnKeyType: 'next' }],
  ['Tip', { inputMode: 'decimal', returnKeyType: 'done' }],
])('the field %p has its keyboard', (label, expectedProps) => {
  expect(screen.getByLabelText(label).props).toMatchObject(expectedProps);
});

test('a failed check is announced to the screen reader', async () => {
  await typeText('Bill total', '');

  await pressButtons('Check & sign');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Missing: amount');
});

test('the date that is chosen in a system dialog is shown', async () => {
  services.datePicker.openDialog.mockImplementation(({ onSelect }) => onSelect('2025-02-14'));

  await pressButtons(/^Date/);

  expect(screen.getByText('Fri, 14 Feb 2025')).toBeVisible();
});

test('"Saved automatically" is absent until the change is stored', async () => {
  const pendingWrite = createDeferred();
  const { execAsync } = services.sql;
  jest
    .spyOn(services.sql, 'execAsync')
    .mockImplementationOnce((statement) => pendingWrite.promise.then(() => execAsync(statement)));
  await typeText('Occasion', 'Messe');
  await advanceTime(5_000);
  expect(screen.queryByText('Saved automatically')).toBeNull();

  await runStep(pendingWrite.resolve);

  expect(screen.getByText('Saved automatically')).toBeVisible();
});

test('continuous typing is saved within two seconds', async () => {
  for (let length = 1; length <= 11; length++) await typeText('Occasion', 'x'.repeat(length));

  expect(await readOccasion()).toMatch(/^x+$/);
});

test('a save that fails on leaving can be repeated from the list', async () => {
  await typeText('Occasion', 'Messe');
  jest.spyOn(services.sql, 'runAsync').mockRejectedValueOnce(new Error('disk is full'));

  await pressButtons('Back', 'Retry');

  expect(await readOccasion()).toBe('Messe');
});

describe('when saving fails', () => {
  let runStatement;

  beforeEach(async () => {
    runStatement = jest
      .spyOn(services.sql, 'runAsync')
      .mockRejectedValue(new Error('disk is full'));
    await typeText('Occasion', 'Messe');
    await advanceTime(1_000);
  });

  test('a message is shown and the text stays in its field', () => {
    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(screen.getByLabelText('Occasion')).toHaveDisplayValue('Messe');
  });

  test('Retry saves the text', async () => {
    runStatement.mockRestore();

    await pressButtons('Retry');

    expect(await readOccasion()).toBe('Messe');
  });

  test('leaving asks first', async () => {
    await pressButtons('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('discarding the change leads to the list', async () => {
    await pressButtons('Back', 'Discard');

    expect(screen.getByRole('tab', { name: 'Receipts' })).toBeSelected();
  });
});

describe('the back button', () => {
  beforeEach(() => pressButtons('Add manually'));

  test('closes a sheet and not the editor', async () => {
    await runStep(services.system.pressBackButton);

    expect(screen.queryByText('Add guest')).toBeNull();
    expect(screen.getByText('Edit receipt')).toBeVisible();
  });

  test('asks before it discards typed text', async () => {
    await typeText('Name', 'Lena');

    await runStep(services.system.pressBackButton);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes only the topmost sheet', async () => {
    await typeText('Name', 'Lena');
    await pressButtons('Close');

    await runStep(services.system.pressBackButton);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lena');
  });
});
