import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeAdapters } from '../support/fakeAdapters';
import { advanceTime, pressButtons, renderApp } from '../support/renderApp';
import { addSignedReceipt, createServices } from '../support/services';

let adapters;

beforeEach(async () => {
  adapters = await createFakeAdapters();
});

async function startApp() {
  render(<App adapters={adapters} />);
  await advanceTime();
}

test('the splash screen is hidden when the list is ready', async () => {
  await startApp();

  expect(screen.getByText('No receipts yet')).toBeVisible();
  expect(adapters.system.hideSplashScreen).toHaveBeenCalled();
});

test('a German device gets the German interface', async () => {
  adapters.system.language = 'de';

  await startApp();

  expect(screen.getByRole('tab', { name: 'Belege' })).toBeSelected();
});

test('after a database error the start can be repeated', async () => {
  adapters.openSqlConnection.mockRejectedValueOnce(new Error('disk I/O error'));
  await startApp();
  expect(screen.getByText('Could not open your receipts')).toBeVisible();

  await pressButtons('Restart');

  expect(screen.getByText('No receipts yet')).toBeVisible();
});

test('a database from a newer version asks for an update', async () => {
  await adapters.sql.execAsync('PRAGMA user_version = 99');

  await startApp();

  expect(screen.getByText('Please update Tischbeleg')).toBeVisible();
});

describe('a render error', () => {
  let services;

  beforeEach(async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    services = await createServices();
    await addSignedReceipt(services);
    services.PdfView.mockImplementation(() => {
      throw new RangeError('injected fault');
    });
    await renderApp(services);
    await pressButtons(/^Trattoria/);
    logError.mockRestore();
  });

  test('is reported', () => {
    expect(services.crashReporter.reports).toEqual([{ error: expect.any(RangeError) }]);
  });

  test('shows a screen from which a restart leads to the list', async () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();

    await pressButtons('Restart');

    expect(screen.getByRole('tab', { name: 'Receipts' })).toBeSelected();
  });
});
