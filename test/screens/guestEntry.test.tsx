import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { buildGuests } from '../support/builders';
import { getButton, pressButtons, renderReceipt, tapElement, typeText } from '../support/renderApp';
import { addCompleteReceipt, addFavourite } from '../support/services';

let services;

function listGuestNames() {
  return screen
    .queryAllByRole('button', { name: /^Remove / })
    .map(({ props }) => props.accessibilityLabel.replace('Remove ', ''));
}

function getBackdrop() {
  return screen.getByTestId('backdrop', { includeHiddenElements: true });
}

beforeEach(async () => {
  ({ services } = await renderReceipt((context) =>
    addCompleteReceipt(context, { guests: buildGuests(3) }),
  ));
});

test.each([
  ['at the same position after 250 ms is ignored', { delayMs: 250 }, ['Gast 2', 'Gast 3']],
  ['at the same position after 500 ms counts', { delayMs: 500 }, ['Gast 3']],
  ['on the neighbouring row after 100 ms counts', { delayMs: 100, pageY: 44 }, ['Gast 3']],
])('a second tap on an X %s', async (_description, tap, expectedNames) => {
  await pressButtons('Remove Gast 1');

  await tapElement(getButton('Remove Gast 2'), tap);

  expect(listGuestNames()).toEqual(expectedNames);
});

test('a double tap does not close the sheet that it opened', async () => {
  await pressButtons('Add manually');

  await tapElement(getBackdrop(), { delayMs: 250 });

  expect(screen.getByText('Add guest')).toBeOnTheScreen();
});

test("a double tap on a sheet's button does not reach the control below it", async () => {
  await pressButtons('Add manually', 'Close');

  await tapElement(getButton('Remove Gast 1'), { delayMs: 300 });

  expect(listGuestNames()).toHaveLength(3);
});

test('two removals in a row can both be undone', async () => {
  await pressButtons('Remove Gast 1', 'Remove Gast 2', 'Undo', 'Undo');

  expect(listGuestNames()).toEqual(['Gast 1', 'Gast 2', 'Gast 3']);
});

test('the backdrop asks before it discards ticked favourites', async () => {
  await addFavourite(services, 'person', 'Emre Yılmaz');
  await pressButtons('From favourites');
  await tapElement(screen.getByRole('checkbox'));

  await tapElement(getBackdrop());

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('manual entry', () => {
  async function addGuest(name, company) {
    await pressButtons('Add manually');
    await typeText('Name', name);
    await typeText('Company', company);
    await pressButtons('Done');
  }

  test.each([
    ['a guest', ' gast 1', ''],
    ['the host', 'Jonas Weber', 'WEBER CONSULTING'],
  ])('refuses %s as a further guest', async (_description, name, company) => {
    await addGuest(name, company);

    expect(screen.getByText('This person is already on the receipt.')).toBeOnTheScreen();
  });

  test("accepts a guest's name with another company", async () => {
    await addGuest('Gast 1', 'Helio AG');

    expect(listGuestNames()).toHaveLength(4);
  });
});

describe('a list that is pasted as the name', () => {
  beforeEach(() => pressButtons('Add manually'));

  test('adds one guest for each new line', async () => {
    await typeText('Name', 'Mia Schneider\tHelio AG\nGast 1\nEmre Yılmaz');

    await pressButtons('Add 3 guests');

    expect(listGuestNames().slice(3)).toEqual(['Mia Schneider', 'Emre Yılmaz']);
    expect(getButton('Mia Schneider, Helio AG')).toBeVisible();
  });

  test('stays in its field if it exceeds the limit', async () => {
    const text = times(98, (index) => `Person ${index}`).join('\n');
    await typeText('Name', text);

    await pressButtons('Add 98 guests');

    expect(screen.getByText(/at most 100 guests/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', text);
  });
});
