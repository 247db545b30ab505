import { screen } from '@testing-library/react-native';

import { getButton, pressButtons, pressTab, renderApp, typeText } from '../support/renderApp';
import { addFavourite, createServices } from '../support/services';

beforeEach(async () => {
  const services = await createServices();
  await addFavourite(services, 'person', 'Emre Yılmaz');
  await renderApp(services);
  await pressTab('Favourites');
});

test('a favourite can be deleted without swiping', async () => {
  await pressButtons('Emre Yılmaz', 'Delete');

  expect(screen.getByText('No persons yet')).toBeVisible();
});

test('Undo restores a deleted favourite', async () => {
  await pressButtons('Emre Yılmaz', 'Delete', 'Undo');

  expect(getButton('Emre Yılmaz')).toBeVisible();
});

test('a place needs an address', async () => {
  await pressTab('Places');
  await pressButtons('Add place');
  await typeText('Place name', 'Café Morgenrot');

  await pressButtons('Save');

  expect(screen.getByText('Enter the address.')).toBeOnTheScreen();
});

async function addPerson(name) {
  await pressButtons('Add person');
  await typeText('Name', name);
  await pressButtons('Save');
}

test('a new favourite is confirmed', async () => {
  await addPerson('Mia');

  expect(screen.getByText('Mia added to your favourites')).toBeOnTheScreen();
});

test('two deletions in a row can both be undone', async () => {
  await addPerson('Mia');

  await pressButtons('Mia', 'Delete', 'Emre Yılmaz', 'Delete', 'Undo', 'Undo');

  expect(screen.getAllByRole('button', { name: /^(Mia|Emre Yılmaz)$/ })).toHaveLength(2);
});
