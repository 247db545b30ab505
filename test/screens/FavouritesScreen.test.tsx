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
