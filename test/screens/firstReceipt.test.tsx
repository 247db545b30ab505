import { screen } from '@testing-library/react-native';

import { buildLibraryPicture } from '../support/fakeAdapters';
import {
  fireFieldEvent,
  getButton,
  pressButtons,
  renderApp,
  turnSwitchOn,
  typeText,
} from '../support/renderApp';
import { addFavourite, createServices, readFavourites } from '../support/services';

let services;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-08T12:00:00Z'));
  services = await createServices();
  await addFavourite(services, 'place', 'Café Morgenrot', { detail: 'Uferweg 2, 80469 München' });
  await renderApp(services);
  await pressButtons('New receipt');
});

test('a host that is corrected after a check is stored as corrected', async () => {
  await typeText('Host name', 'Sabine Webr');
  await pressButtons('Check & sign');
  await typeText('Host name', 'Sabine Weber');

  await pressButtons('Back', 'New receipt');

  expect(getButton('Host, Sabine Weber')).toBeVisible();
});

test('a guest who is corrected after a check becomes one favourite', async () => {
  await pressButtons('Add manually');
  await typeText('Name', 'Thomas Müler');
  await turnSwitchOn('Save as favourite');
  await pressButtons('Done', 'Check & sign', 'Thomas Müler');
  await typeText('Name', 'Thomas Müller');

  await pressButtons('Done', 'Back');

  expect(await readFavourites(services, 'person')).toMatchObject([{ label: 'Thomas Müller' }]);
});

test('the message about a host who is also a guest goes when the host is corrected', async () => {
  await pressButtons('Add manually');
  await typeText('Name', 'Mia');
  await pressButtons('Done');
  await typeText('Host name', 'Mia');
  await pressButtons('Check & sign');
  expect(screen.getByText(/also listed as a guest/)).toBeVisible();

  await typeText('Host name', 'Sabine');

  expect(screen.queryByText(/also listed as a guest/)).toBeNull();
});

test('after the full name of a known place, its address is offered', async () => {
  await typeText('Place name', 'cafe morgenrot ');
  await fireFieldEvent('Place address', 'focus');

  await pressButtons('Uferweg 2, 80469 München');

  expect(screen.getByLabelText('Place address')).toHaveDisplayValue('Uferweg 2, 80469 München');
});

describe('a library picture from 3 December', () => {
  beforeEach(() => {
    services.photoLibrary.pickPictures.mockResolvedValue([
      buildLibraryPicture(services.fileStore, 'bill', { takenOn: '2026-12-03' }),
    ]);
    return pressButtons('Choose from library');
  });

  test('offers its day', async () => {
    await pressButtons('Use the photo’s date: 3 Dec 2026');

    expect(getButton('Date: Thu, 3 Dec 2026')).toBeVisible();
  });

  test('offers nothing once the user has chosen a date', async () => {
    services.datePicker.openDialog.mockImplementation(({ onSelect }) => onSelect('2027-01-02'));

    await pressButtons(/^Date/);

    expect(screen.queryByText(/photo’s date/)).toBeNull();
  });
});
